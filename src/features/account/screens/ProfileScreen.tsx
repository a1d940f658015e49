import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendVerificationCodeMutation, useUpdateProfileMutation } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import {
  AppBar,
  Banner,
  Card,
  FormBody,
  FormTextField,
  IconTile,
  ListGroup,
  ListItem,
  ScreenContainer,
  SectionHeader,
  Tag,
} from '@shared/components';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { useAccountChange } from '../hooks/useAccountChange';

export const ProfileScreen: React.FC<ScreenProps<'Profile'>> = ({ navigation }) => {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { user, isEmailVerified, hasPassword } = useAccount();
  const { showApiError } = useToast();
  const { completeChange } = useAccountChange();
  const [updateProfile] = useUpdateProfileMutation();
  const [sendVerificationCode] = useSendVerificationCodeMutation();
  const form = useForm({ defaultValues: { name: user.name } });
  useDiscardGuard(form.formState);
  const handleSubmit = useFormSubmit(form, updateProfileRequest =>
    completeChange(updateProfile({ updateProfileRequest }), t('saved')),
  );
  const handleVerify = () =>
    sendVerificationCode()
      .unwrap()
      .then(() => navigation.navigate('VerifyEmail'), showApiError);

  return (
    <ScreenContainer header={<AppBar title={t('profile.title')} />}>
      <FormBody
        submitLabel={t('common:save')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSubmit}>
        {!isEmailVerified && (
          <Banner
            tone="primary"
            icon="email-alert-outline"
            title={t('verification.title')}
            message={t('verification.reason')}
            action={{ label: t('verification.sendCode'), onPress: handleVerify }}
          />
        )}
        <Card isPadded>
          <FormTextField
            isRequired
            control={form.control}
            name="name"
            label={t('auth:account.name')}
            icon="account-outline"
            autoCapitalize="words"
            autoComplete="name"
            maxLength={100}
          />
        </Card>
        <SectionHeader title={t('profile.signIn')} />
        <ListGroup>
          <ListItem
            title={t('auth:email')}
            subtitle={user.email}
            leading={<IconTile icon="email-outline" tone="primary" />}
            trailing={
              isEmailVerified && (
                <Tag tone="success" icon="check" label={t('verification.confirmed')} />
              )
            }
          />
          <ListItem
            title={hasPassword ? t('password.change') : t('password.add')}
            leading={<IconTile icon="lock-outline" tone="neutral" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListGroup>
      </FormBody>
    </ScreenContainer>
  );
};
