import React from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@shared/components';

interface NewPasswordFieldProps<Values extends { password: string }> {
  control: Control<Values>;
  label?: string;
  onSubmit(): void;
}

export function NewPasswordField<Values extends { password: string }>({
  control,
  label,
  onSubmit,
}: NewPasswordFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isRequired
      secureTextEntry
      control={control}
      name={'password' as Path<Values>}
      label={label ?? t('newPassword')}
      hint={t('account.passwordHint')}
      icon="lock-outline"
      autoCapitalize="none"
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
