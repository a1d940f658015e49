import React, { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAcceptInviteMutation } from '@core/api';
import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { Button, Card, FormTextField, IconButton } from '@shared/components';
import { useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { OnboardingLayout } from '../components/OnboardingLayout';

/** Stays in the stack while a signed-out user creates an account, then submits the typed code. */
export const JoinWorkspaceScreen: React.FC<ScreenProps<'JoinWorkspace'>> = ({ navigation }) => {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(state => state.session.status === 'signedIn');
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useForm({ defaultValues: { code: '' } });

  const handleSubmit = useFormSubmit(form, async acceptInviteRequest =>
    isSignedIn
      ? acceptInvite({ acceptInviteRequest })
          .unwrap()
          .finally(() => dispatch(refreshAccount()))
      : navigation.navigate('CreateAccount', { isJoining: true }),
  );

  const submitTypedCode = useEffectEvent(() => form.getValues('code') && handleSubmit());
  useEffect(() => {
    if (isSignedIn) {
      submitTypedCode();
    }
  }, [isSignedIn]);

  const handleBack = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(isSignedIn ? 'CreateWorkspace' : 'SignIn');

  return (
    <OnboardingLayout
      title={t('join.title')}
      introduction={t('join.introduction')}
      backButton={<IconButton icon="chevron-left" label={t('common:back')} onPress={handleBack} />}
      footer={
        <Button
          label={isSignedIn ? t('join.submit') : t('join.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <Card isPadded>
        <FormTextField
          isRequired
          control={form.control}
          name="code"
          label={t('join.code')}
          hint={t('join.hint')}
          icon="ticket-confirmation-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={32}
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
      </Card>
    </OnboardingLayout>
  );
};
