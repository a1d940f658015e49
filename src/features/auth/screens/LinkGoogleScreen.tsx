import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignInWithGoogleMutation } from '@core/api';
import { beginSession } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { Button, Card } from '@shared/components';
import { useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';
import { parseApiError } from '@shared/utils';

import { EmailCodeField } from '../components/EmailCodeField';
import { OnboardingLayout } from '../components/OnboardingLayout';

export const LinkGoogleScreen: React.FC<ScreenProps<'LinkGoogle'>> = ({ route }) => {
  const { t } = useTranslation('auth');
  const { email, idToken } = route.params;
  const dispatch = useAppDispatch();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const form = useForm({ defaultValues: { code: '' } });
  const submitCode = (code?: string) =>
    signInWithGoogle({ googleSignInRequest: { idToken, code } }).unwrap();
  const handleSubmit = useFormSubmit(form, async ({ code }) =>
    dispatch(beginSession(await submitCode(code))),
  );

  // The server mails a new code whenever it refuses a request that has none.
  const handleResend = () =>
    submitCode().catch(error => {
      if (parseApiError(error).code !== 'link_code_required') {
        throw error;
      }
    });

  return (
    <OnboardingLayout
      title={t('code.title')}
      introduction={t('google.linkIntroduction', { email })}
      footer={
        <Button
          label={t('google.link')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <Card isPadded>
        <EmailCodeField control={form.control} onResend={handleResend} />
      </Card>
    </OnboardingLayout>
  );
};
