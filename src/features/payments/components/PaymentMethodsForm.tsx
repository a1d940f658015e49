import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReplacePaymentMethodsMutation } from '@core/api';
import type { PaymentMethods } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { Banner, Card, FormBody, FormTextField, SectionHeader } from '@shared/components';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';

import { CallbackCard } from './CallbackCard';

interface PaymentMethodsFormProps {
  methods: PaymentMethods;
}

export const PaymentMethodsForm: React.FC<PaymentMethodsFormProps> = ({ methods }) => {
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const { currency } = useWorkspace();
  const { showSuccess } = useToast();
  const [replaceMethods] = useReplacePaymentMethodsMutation();
  const form = useForm({ defaultValues: methods });
  const { control } = form;
  useDiscardGuard(form.formState);
  const handleSave = useFormSubmit(form, async paymentMethods => {
    await replaceMethods({ paymentMethods }).unwrap();
    showSuccess(t('methods.saved'));
    navigation.goBack();
  });
  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSave}>
      <Banner
        tone="primary"
        icon="shield-check-outline"
        title={t('methods.introductionTitle')}
        message={t('methods.introduction')}
      />
      {currency === 'BRL' && (
        <>
          <SectionHeader title={t('codes.pix')} />
          <Card isPadded>
            <FormTextField
              control={control}
              name="pixKey"
              label={t('methods.pixKey')}
              hint={t('rules.pix_key')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name="pixCity"
              label={t('methods.pixCity')}
              autoCapitalize="words"
              maxLength={60}
            />
          </Card>
        </>
      )}
      <SectionHeader title={t('methods.online')} />
      <Card isPadded>
        <FormTextField
          control={control}
          name="paymentUrl"
          label={t('methods.paymentUrl')}
          hint={t('methods.paymentUrlHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <SectionHeader title={t('methods.bankTransfer')} />
      <Card isPadded>
        <FormTextField
          control={control}
          name="accountHolder"
          label={t('methods.accountHolder')}
          autoCapitalize="words"
          maxLength={70}
        />
        <FormTextField
          control={control}
          name="iban"
          label={t('methods.iban')}
          hint={currency === 'EUR' ? t('methods.ibanHint') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="bic"
          label={t('methods.bic')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <SectionHeader title={t('callback.heading')} />
      <CallbackCard />
    </FormBody>
  );
};
