import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreatePaymentLinkMutation } from '@core/api';
import type { Deal, Quote } from '@core/api';
import { useSendDestination } from '@core/conversations/useSendDestination';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';
import { parseAmount } from '@shared/utils';

export interface PaymentLinkFormOptions {
  customerId: string;
  conversationId: string | undefined;
  deals: Deal[];
  quote: Quote | undefined;
}

export function usePaymentLinkForm({
  customerId,
  conversationId,
  deals,
  quote,
}: PaymentLinkFormOptions) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const destination = useSendDestination(customerId, conversationId);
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

  return { form, destination, balance, handleCreate, handleSend };
}
