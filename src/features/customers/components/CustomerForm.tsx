import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateCustomerMutation, useUpdateCustomerMutation } from '@core/api';
import type { Customer } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { Card, FormBody, FormTextField, SelectField } from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS, EMAIL_INPUT_PROPS } from '@shared/constants';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';

import { CustomerPhotoCard } from './CustomerPhotoCard';

interface CustomerFormProps {
  /** Undefined adds a customer. */
  customer?: Customer;
}

export const CustomerForm: React.FC<CustomerFormProps> = ({ customer }) => {
  const { t } = useTranslation(['customers', 'common']);
  const navigation = useNavigation();
  const { defaultLang } = useWorkspace();
  const [createCustomer] = useCreateCustomerMutation();
  const [updateCustomer] = useUpdateCustomerMutation();
  const form = useForm({
    defaultValues: {
      name: customer?.name ?? '',
      phone: customer?.formattedPhone ?? '',
      email: customer?.email ?? '',
      language: customer?.language ?? defaultLang,
    },
  });
  const { control } = form;
  const { dirtyFields, isSubmitting } = form.formState;
  useDiscardGuard(form.formState);

  const handleSave = useFormSubmit(form, async values => {
    // A platform's number is kept as it is, even if it would fail validation.
    const fields = {
      ...values,
      phone: dirtyFields.phone ? values.phone : undefined,
      email: values.email.trim() || null,
    };
    if (customer) {
      await updateCustomer({ id: customer.id, updateCustomerRequest: fields }).unwrap();
      navigation.goBack();
    } else {
      const { id } = await createCustomer({ createCustomerRequest: fields }).unwrap();
      navigation.dispatch(StackActions.replace('Customer', { customerId: id }));
    }
  });

  return (
    <FormBody submitLabel={t('common:save')} isSubmitting={isSubmitting} onSubmit={handleSave}>
      {customer && <CustomerPhotoCard customer={customer} />}
      <Card isPadded>
        <FormTextField
          isRequired
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
          maxLength={120}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('editor.phone')}
          hint={t('editor.phoneHint')}
          inputMode="tel"
          maxLength={40}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          control={control}
          name="email"
          label={t('editor.email')}
        />
        <Controller
          control={control}
          name="language"
          render={({ field }) => (
            <SelectField
              label={t('editor.language')}
              options={CUSTOMER_LANGUAGE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </FormBody>
  );
};
