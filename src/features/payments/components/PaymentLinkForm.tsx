import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetCustomerQuery } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { DealField } from '@features/pipeline';
import {
  Avatar,
  Button,
  Card,
  Chip,
  FormAmountField,
  FormSwitchItem,
  FormTextField,
  ListItem,
  Row,
  ScreenFooter,
  ScreenScrollView,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { parseAmount } from '@shared/utils';

import { usePaymentLinkForm } from '../hooks/usePaymentLinkForm';
import type { PaymentLinkFormOptions } from '../hooks/usePaymentLinkForm';
import { MissingMethodBanner } from './MissingMethodBanner';
import { SendDestinationField } from './SendDestinationField';

const PRESET_PERCENTAGES = [100, 50, 25];

export const PaymentLinkForm: React.FC<PaymentLinkFormOptions> = props => {
  const { customerId, deals, quote } = props;
  const { t } = useTranslation('payments');
  const { currency } = useWorkspace();
  const { data: customer } = useGetCustomerQuery({ id: customerId });
  const { form, destination, balance, handleCreate, handleSend } = usePaymentLinkForm(props);
  const { control } = form;

  const renderPreset = (percentage: number) => {
    const amount = (Math.round(balance * percentage) / 100).toFixed(2);
    const isDeposit = percentage < 100;
    const handlePress = () => {
      form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true });
      form.setValue('isDeposit', isDeposit);
    };
    return (
      <Chip
        key={percentage}
        label={isDeposit ? t('editor.share', { percentage }) : t('editor.fullAmount')}
        isSelected={parseAmount(form.watch('amount')) === amount}
        onPress={handlePress}
      />
    );
  };

  return (
    <>
      <ScreenScrollView>
        <MissingMethodBanner />
        {customer && (
          <Card style={styles.customer}>
            <ListItem
              title={customer.name}
              subtitle={t('editor.validity')}
              leading={
                <Avatar
                  customerId={customerId}
                  name={customer.name}
                  platform={destination.conversation?.platform}
                  size={40}
                />
              }
            />
          </Card>
        )}
        <Card isPadded>
          <FormAmountField
            isRequired
            control={control}
            name="amount"
            label={t('editor.amount')}
            currency={currency}
          />
          {balance > 0 && (
            <Row style={styles.wrappingRow}>{PRESET_PERCENTAGES.map(renderPreset)}</Row>
          )}
          <FormTextField
            control={control}
            name="description"
            label={t('editor.description')}
            placeholder={quote?.number ?? undefined}
            maxLength={200}
          />
          <DealField
            control={control}
            name="dealId"
            deals={deals}
            emptyLabel={t('editor.noDeal')}
            hint={t('editor.dealHint')}
          />
          <SendDestinationField destination={destination} />
        </Card>
        <Card>
          <FormSwitchItem
            control={control}
            name="isDeposit"
            title={t('deposit')}
            subtitle={t('editor.depositHint')}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        {destination.conversation ? (
          <Row style={styles.wrappingRow}>
            <Button
              variant="tonal"
              icon="qrcode"
              label={t('editor.showCode')}
              onPress={handleCreate}
            />
            <Button
              icon="send"
              label={t('editor.send')}
              isLoading={form.formState.isSubmitting}
              onPress={handleSend}
              style={styles.sendButton}
            />
          </Row>
        ) : (
          <Button
            icon="link-variant"
            label={t('editor.create')}
            isLoading={form.formState.isSubmitting}
            onPress={handleCreate}
          />
        )}
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  customer: { paddingVertical: SPACING.xs },
  wrappingRow: { flexWrap: 'wrap' },
  sendButton: { flexGrow: 1 },
});
