import React from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  isRequired?: boolean;
  /** Returns an error message, or true. It is not called for an empty field. */
  validateText?(text: string): string | true;
}

/** A `TextField` bound to a react-hook-form field. The server declares the other rules. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isRequired,
  validateText,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();

  const validateValue = (text = '') => {
    if (text.trim() === '') {
      return isRequired ? t('rules.required') : true;
    }
    return validateText?.(text) ?? true;
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateValue },
  });

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
