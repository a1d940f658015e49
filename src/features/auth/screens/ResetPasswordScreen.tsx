import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordResetMutation, useResetPasswordMutation } from '@core/api';
import { beginSession } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { Button, Card } from '@shared/components';
import { useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { EmailCodeField } from '../components/EmailCodeField';
import { NewPasswordField } from '../components/NewPasswordField';
import { OnboardingLayout } from '../components/OnboardingLayout';

export const ResetPasswordScreen: React.FC<ScreenProps<'ResetPassword'>> = ({ route }) => {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [requestReset] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const handleSubmit = useFormSubmit(form, async values =>
    dispatch(
      beginSession(await resetPassword({ resetPasswordRequest: { email, ...values } }).unwrap()),
    ),
  );

  return (
    <OnboardingLayout
      title={t('code.title')}
      introduction={t('reset.introduction', { email })}
      footer={
        <Button
          label={t('reset.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <Card isPadded>
        <EmailCodeField
          control={form.control}
          onResend={() => requestReset({ forgotPasswordRequest: { email } }).unwrap()}
        />
        <NewPasswordField control={form.control} onSubmit={handleSubmit} />
      </Card>
    </OnboardingLayout>
  );
};
