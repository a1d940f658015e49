import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateCustomerMutation } from '@core/api';
import type { Customer } from '@core/api';
import { Button, FormTextField, SheetScrollView } from '@shared/components';
import { useFormSubmit, useSheetDiscardGuard } from '@shared/hooks';

interface QuickAddFormProps {
  /** The search that found nobody: a name or a phone number. */
  initialText: string;
  onAdd(customer: Customer): void;
  onCancel(): void;
}

export const QuickAddForm: React.FC<QuickAddFormProps> = ({ initialText, onAdd, onCancel }) => {
  const { t } = useTranslation('customers');
  const [createCustomer] = useCreateCustomerMutation();
  const isPhone = /^[\d\s+()/-]+$/.test(initialText);
  const form = useForm({
    defaultValues: { name: isPhone ? '' : initialText, phone: isPhone ? initialText : '' },
  });
  useSheetDiscardGuard(form.formState.isDirty);
  const handleAdd = useFormSubmit(form, async createCustomerRequest =>
    onAdd(await createCustomer({ createCustomerRequest }).unwrap()),
  );
  return (
    <SheetScrollView>
      <FormTextField
        isRequired
        autoFocus
        control={form.control}
        name="name"
        label={t('editor.name')}
        autoCapitalize="words"
        maxLength={120}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('editor.phone')}
        inputMode="tel"
        maxLength={40}
      />
      <Button
        label={t('picker.confirmAdd')}
        isLoading={form.formState.isSubmitting}
        onPress={handleAdd}
      />
      <Button isCompact variant="text" label={t('picker.backToSearch')} onPress={onCancel} />
    </SheetScrollView>
  );
};
