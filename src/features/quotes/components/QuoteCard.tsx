import { useNavigation, useRoute } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetQuoteQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { IconTile, RecordCard } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { QuoteStatusTag } from './QuoteStatusTag';

interface QuoteCardProps {
  quoteId: string;
}

/** For the Conversation screen, to which the quote's actions then send and return. */
export const QuoteCard: React.FC<QuoteCardProps> = ({ quoteId }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { conversationId } = useRoute<ScreenProps<'Conversation'>['route']>().params;
  const { formatMoney } = useFormatters();
  const { currentData: quote } = useGetQuoteQuery({ id: quoteId });
  return (
    <RecordCard
      leading={<IconTile icon="file-document-outline" tone="primary" size={40} />}
      title={quote ? formatMoney(quote.total) : t('quote')}
      subtitle={quote && t('numberedQuote', { number: quote.number })}
      tag={quote && <QuoteStatusTag quote={quote} />}
      actionLabel={t('view')}
      onPress={() => navigation.navigate('Quote', { quoteId, conversationId })}
    />
  );
};
