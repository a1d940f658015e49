import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { NewPasswordField } from '@features/auth';
import {
  AppBar,
  Card,
  FormBody,
  FormTextField,
  HelperText,
  ScreenContainer,
} from '@shared/components';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';

import { useAccountChange } from '../hooks/useAccountChange';

export const ChangePasswordScreen: React.FC = () => {
  const { t } = useTranslation(['account', 'common']);
  const { hasPassword } = useAccount();
  const { completeChange } = useAccountChange();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  useDiscardGuard(form.formState);
  const handleSubmit = useFormSubmit(form, changePasswordRequest =>
    completeChange(changePassword({ changePasswordRequest }), t('password.done')),
  );

  return (
    <ScreenContainer
      header={<AppBar title={hasPassword ? t('password.change') : t('password.add')} />}>
      <FormBody
        submitLabel={t('common:save')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSubmit}>
        <Card isPadded>
          {hasPassword && (
            <FormTextField
              isRequired
              secureTextEntry
              control={form.control}
              name="currentPassword"
              label={t('password.current')}
              icon="lock-open-variant-outline"
              autoCapitalize="none"
              autoComplete="current-password"
            />
          )}
          <NewPasswordField control={form.control} onSubmit={handleSubmit} />
        </Card>
        <HelperText>{t('password.hint')}</HelperText>
      </FormBody>
    </ScreenContainer>
  );
};
