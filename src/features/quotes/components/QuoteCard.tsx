import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetQuoteQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { IconTile, RecordCard } from '@shared/components';

import { QuoteStatusTag } from './QuoteStatusTag';

interface QuoteCardProps {
  quoteId: string;
}

export const QuoteCard: React.FC<QuoteCardProps> = ({ quoteId }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { currentData: quote } = useGetQuoteQuery({ id: quoteId });
  return (
    <RecordCard
      leading={<IconTile icon="file-document-outline" tone="primary" size={40} />}
      title={quote ? formatMoney(quote.total) : t('quote')}
      subtitle={quote && t('numberedQuote', { number: quote.number })}
      tag={quote && <QuoteStatusTag quote={quote} />}
      actionLabel={t('view')}
      onPress={() => navigation.navigate('Quote', { quoteId })}
    />
  );
};
