import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { IconTile, ListItem } from '@shared/components';

import { QuoteStatusTag } from './QuoteStatusTag';

interface QuoteRowProps {
  quote: Quote;
  showsCustomer?: boolean;
  conversationId?: string;
}

export const QuoteRow: React.FC<QuoteRowProps> = ({ quote, showsCustomer, conversationId }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { id: quoteId, customerId } = quote;
  const date =
    quote.status === 'sent'
      ? t('validUntil', { date: formatDate(quote.expiresAt) })
      : formatDate(quote.respondedAt ?? quote.createdAt);
  return (
    <ListItem
      title={`${quote.number ?? t('quote')} · ${formatMoney(quote.total)}`}
      subtitle={showsCustomer ? `${quote.customerName} · ${date}` : date}
      leading={<IconTile icon="file-document-outline" tone="primary" />}
      trailing={<QuoteStatusTag quote={quote} />}
      onPress={() =>
        quote.status === 'draft'
          ? navigation.navigate('QuoteEditor', { customerId, conversationId, quoteId })
          : navigation.navigate('Quote', { quoteId, conversationId })
      }
    />
  );
};
