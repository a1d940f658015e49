import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordResetMutation } from '@core/api';
import { Button, Card, FormTextField } from '@shared/components';
import { EMAIL_INPUT_PROPS } from '@shared/constants';
import { useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { OnboardingLayout } from '../components/OnboardingLayout';

export const ForgotPasswordScreen: React.FC<ScreenProps<'ForgotPassword'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation('auth');
  const [requestReset, { isLoading }] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const handleSubmit = useFormSubmit(form, async ({ email }) => {
    await requestReset({ forgotPasswordRequest: { email } }).unwrap();
    navigation.navigate('ResetPassword', { email: email.trim() });
  });

  return (
    <OnboardingLayout
      title={t('forgot.title')}
      introduction={t('forgot.introduction')}
      footer={<Button label={t('forgot.send')} isLoading={isLoading} onPress={handleSubmit} />}>
      <Card isPadded>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          isRequired
          control={form.control}
          name="email"
          label={t('email')}
          icon="email-outline"
          returnKeyType="send"
          onSubmitEditing={handleSubmit}
        />
      </Card>
    </OnboardingLayout>
  );
};
