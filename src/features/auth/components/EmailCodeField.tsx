import React from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@shared/components';
import { useToast } from '@shared/hooks';

interface EmailCodeFieldProps<Values extends { code: string }> {
  control: Control<Values>;
  onResend(): Promise<unknown>;
}

const CODE_LENGTH = 6;

export function EmailCodeField<Values extends { code: string }>({
  control,
  onResend,
}: EmailCodeFieldProps<Values>) {
  const { t } = useTranslation('auth');
  const { showApiError, showSuccess } = useToast();
  const handleResend = () => onResend().then(() => showSuccess(t('code.resent')), showApiError);
  return (
    <FormTextField
      isRequired
      control={control}
      name={'code' as Path<Values>}
      label={t('code.label')}
      hint={t('code.hint')}
      icon="email-check-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      maxLength={CODE_LENGTH}
      trailing={<Button isCompact variant="text" label={t('code.resend')} onPress={handleResend} />}
    />
  );
}
