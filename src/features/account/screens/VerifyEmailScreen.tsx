import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendVerificationCodeMutation, useVerifyEmailMutation } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { EmailCodeField } from '@features/auth';
import { AppBar, Card, FormBody, HelperText, ScreenContainer } from '@shared/components';
import { useFormSubmit } from '@shared/hooks';

import { useAccountChange } from '../hooks/useAccountChange';

export const VerifyEmailScreen: React.FC = () => {
  const { t } = useTranslation('account');
  const { email } = useAccount().user;
  const { completeChange } = useAccountChange();
  const [sendVerificationCode] = useSendVerificationCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const form = useForm({ defaultValues: { code: '' } });
  const handleSubmit = useFormSubmit(form, verifyEmailRequest =>
    completeChange(verifyEmail({ verifyEmailRequest }), t('verification.done')),
  );

  return (
    <ScreenContainer header={<AppBar title={t('verification.title')} />}>
      <FormBody
        submitLabel={t('verification.submit')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSubmit}>
        <HelperText>{t('verification.sentTo', { email })}</HelperText>
        <Card isPadded>
          <EmailCodeField control={form.control} onResend={() => sendVerificationCode().unwrap()} />
        </Card>
      </FormBody>
    </ScreenContainer>
  );
};
