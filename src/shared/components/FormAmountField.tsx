import React from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '../utils';
import { FormTextField } from './FormTextField';
import { Text } from './Text';

interface FormAmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  currency: string;
  hint?: string;
  isRequired?: boolean;
}

/** Accepts either decimal separator. Read its text with `parseAmount`. */
export function FormAmountField<Values extends FieldValues>({
  currency,
  ...fieldProps
}: FormAmountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      selectTextOnFocus
      inputMode="decimal"
      maxLength={18}
      trailing={
        <Text variant="label" color="textTertiary">
          {currency}
        </Text>
      }
      validateText={text => parseAmount(text) !== null || t('rules.amount')}
    />
  );
}
