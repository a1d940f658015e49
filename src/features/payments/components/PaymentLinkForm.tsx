import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCreatePaymentLinkMutation, useGetCustomerQuery } from '@core/api';
import type { Deal, Quote } from '@core/api';
import { useSendDestination } from '@core/conversations/useSendDestination';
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
  SelectField,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';
import { parseAmount } from '@shared/utils';

import { MissingMethodBanner } from './MissingMethodBanner';

interface PaymentLinkFormProps {
  customerId: string;
  conversationId: string | undefined;
  deals: Deal[];
  quote: Quote | undefined;
}

const PRESET_PERCENTAGES = [100, 50, 25];

export const PaymentLinkForm: React.FC<PaymentLinkFormProps> = ({
  customerId,
  conversationId,
  deals,
  quote,
}) => {
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const { currency } = useWorkspace();
  const { showSuccess } = useToast();
  const destination = useSendDestination(customerId, conversationId);
  const { data: customer } = useGetCustomerQuery({ id: customerId });
  const [createLink] = useCreatePaymentLinkMutation();

  const computeBalance = (deal?: Deal) =>
    Math.max(
      0,
      Number(quote?.total ?? deal?.value ?? 0) - Number((quote ?? deal)?.paidAmount ?? 0),
    );
  const initialDeal = deals.find(deal =>
    quote ? deal.id === quote.dealId : deal.status === 'open',
  );
  const initialBalance = computeBalance(initialDeal);
  const form = useForm({
    defaultValues: {
      amount: initialBalance > 0 ? initialBalance.toFixed(2) : '',
      description: quote ? '' : (initialDeal?.title ?? ''),
      isDeposit: false,
      dealId: initialDeal?.id ?? null,
    },
  });
  const { control } = form;
  const values = form.watch();
  const balance = computeBalance(deals.find(deal => deal.id === values.dealId));
  useDiscardGuard(form.formState);

  const submitLink = (destinationId?: string) =>
    createLink({
      createPaymentLinkRequest: {
        ...values,
        customerId,
        quoteId: quote?.id,
        amount: parseAmount(values.amount),
        description: values.description || undefined,
        conversationId: destinationId,
      },
    }).unwrap();
  const handleCreate = useFormSubmit(form, async () => {
    const { id } = await submitLink();
    navigation.dispatch(StackActions.replace('PaymentLink', { paymentLinkId: id }));
  });
  const handleSend = useFormSubmit(form, async () => {
    const { id } = await submitLink(destination.conversation?.id);
    showSuccess(t('sentToast'));
    navigation.dispatch(
      conversationId
        ? StackActions.popTo('Conversation', { conversationId })
        : StackActions.replace('PaymentLink', { paymentLinkId: id }),
    );
  });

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
        isSelected={parseAmount(values.amount) === amount}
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
          {destination.options.length > 1 && (
            <SelectField
              label={t('common:sendOn')}
              options={destination.options}
              value={destination.conversation?.id}
              onChange={destination.selectConversation}
            />
          )}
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
