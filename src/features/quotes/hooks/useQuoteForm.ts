import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateQuoteMutation,
  useDeleteQuoteMutation,
  useSendQuoteMutation,
  useUpdateQuoteMutation,
} from '@core/api';
import type { QuoteLine, QuoteRequest, QuoteStatus } from '@core/api';
import { useSendDestination } from '@core/conversations/useSendDestination';
import { useLinkActions } from '@core/services/useLinkActions';
import { useConfirmedDeletion, useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';
import { parseAmount } from '@shared/utils';

import { parsePercentage } from '../services/quoteTotals';

export interface QuoteFormValues {
  language: string;
  lines: QuoteLine[];
  discountPct: string;
  taxPct: string;
  note: string;
  validityDays: number;
  dealId: string | null;
  includePaymentLink: boolean;
}

export interface QuoteFormOptions {
  customerId: string;
  conversationId: string | undefined;
  draftId: string | undefined;
  defaultValues: QuoteFormValues;
}

function buildQuoteRequest(values: QuoteFormValues): QuoteRequest {
  return {
    language: values.language,
    lines: values.lines.map(line => ({
      ...line,
      unitPrice: parseAmount(line.unitPrice) ?? line.unitPrice,
    })),
    discountPct: parsePercentage(values.discountPct),
    taxPct: parsePercentage(values.taxPct),
    note: values.note,
    validityDays: values.validityDays,
    dealId: values.dealId,
  };
}

export function useQuoteForm({
  customerId,
  conversationId,
  draftId: initialDraftId,
  defaultValues,
}: QuoteFormOptions) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion(t('editor.deleteTitle'), t('editor.deleteMessage'));
  const { showSuccess } = useToast();
  const { openLink } = useLinkActions();
  const destination = useSendDestination(customerId, conversationId);
  const [createQuote] = useCreateQuoteMutation();
  const [updateQuote] = useUpdateQuoteMutation();
  const [sendQuote] = useSendQuoteMutation();
  const [deleteQuote] = useDeleteQuoteMutation();
  const [draftId, setDraftId] = useState(initialDraftId);
  const form = useForm({ defaultValues });
  useDiscardGuard(form.formState);

  const saveQuote = async (values: QuoteFormValues, status?: QuoteStatus) => {
    const quoteRequest = { ...buildQuoteRequest(values), customerId, status };
    const quote = await (
      draftId ? updateQuote({ id: draftId, quoteRequest }) : createQuote({ quoteRequest })
    ).unwrap();
    setDraftId(quote.id);
    return quote;
  };

  const handleSaveDraft = useFormSubmit(form, async values => {
    await saveQuote(values);
    showSuccess(t('draftSaved'));
    navigation.goBack();
  });

  const handlePreview = useFormSubmit(form, async values => {
    const { url } = await saveQuote(values);
    form.reset(values);
    await openLink(url);
  });

  /** Without a conversation, the quote is only numbered, and its link is shared by hand. */
  const handleSend = useFormSubmit(form, async values => {
    const { id } = await saveQuote(values, destination.canSend ? undefined : 'sent');
    if (destination.canSend) {
      await sendQuote({
        id,
        sendQuoteRequest: {
          conversationId: destination.conversation?.id ?? conversationId,
          includePaymentLink: values.includePaymentLink,
        },
      }).unwrap();
      showSuccess(t('sentToast'));
    }
    navigation.dispatch(
      conversationId
        ? StackActions.popTo('Conversation', { conversationId })
        : StackActions.replace('Quote', { quoteId: id }),
    );
  });

  const handleDelete = () =>
    draftId &&
    confirmDeletion(() => {
      form.reset(form.getValues());
      return deleteQuote({ id: draftId }).unwrap().then(navigation.goBack);
    });

  return {
    form,
    destination,
    isSaved: draftId !== undefined,
    handleSaveDraft,
    handlePreview,
    handleSend,
    handleDelete,
  };
}
