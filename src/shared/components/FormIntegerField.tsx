import React from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';

/** A whole number of up to three digits, such as minutes or a percentage. */
export function FormIntegerField<Values extends FieldValues>(
  props: React.ComponentProps<typeof FormTextField<Values>>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      inputMode="numeric"
      maxLength={3}
      validateText={text => Number.isInteger(Number(text)) || t('rules.integer')}
    />
  );
}
