import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegisterUserMutation } from '@core/api';
import type { RegisterRequest } from '@core/api';
import { beginSession } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { Button, Card, FormTextField } from '@shared/components';
import { EMAIL_INPUT_PROPS } from '@shared/constants';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { GoogleButton } from '../components/GoogleButton';
import { NewPasswordField } from '../components/NewPasswordField';
import { OnboardingLayout } from '../components/OnboardingLayout';

export const CreateAccountScreen: React.FC<ScreenProps<'CreateAccount'>> = ({ route }) => {
  const { t } = useTranslation('auth');
  const isJoining = route.params?.isJoining;
  const dispatch = useAppDispatch();
  const [registerUser] = useRegisterUserMutation();
  const form = useForm<RegisterRequest>({ defaultValues: { name: '', email: '', password: '' } });
  const handleSubmit = useFormSubmit(form, async registerRequest =>
    dispatch(beginSession(await registerUser({ registerRequest }).unwrap())),
  );
  useDiscardGuard(form.formState);

  return (
    <OnboardingLayout
      stepNumber={isJoining ? undefined : 1}
      title={t('account.title')}
      introduction={isJoining ? t('account.joinIntroduction') : t('account.introduction')}
      footer={
        <Button
          label={t('account.create')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <Card isPadded>
        <GoogleButton />
        <FormTextField
          isRequired
          control={form.control}
          name="name"
          label={t('account.name')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="name"
          maxLength={100}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          isRequired
          control={form.control}
          name="email"
          label={t('email')}
          icon="email-outline"
        />
        <NewPasswordField control={form.control} label={t('password')} onSubmit={handleSubmit} />
      </Card>
    </OnboardingLayout>
  );
};
