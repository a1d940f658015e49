import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListPaymentLinksQuery, useSendQuoteMutation, useUpdateQuoteMutation } from '@core/api';
import type { Quote, QuoteStatus } from '@core/api';
import { useShareFile } from '@core/api/useShareFile';
import { useSendDestination } from '@core/conversations/useSendDestination';
import { useFormatters } from '@core/i18n/useFormatters';
import { useLinkActions } from '@core/services/useLinkActions';
import { PaymentLinkRow } from '@features/payments';
import {
  ActionItem,
  Avatar,
  Button,
  Card,
  Divider,
  ListGroup,
  ListItem,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@shared/components';
import { useToast } from '@shared/hooks';

import { QuoteStatusTag } from './QuoteStatusTag';
import { QuoteTotals } from './QuoteTotals';

interface QuoteDetailsProps {
  quote: Quote;
  conversationId: string | undefined;
}

export const QuoteDetails: React.FC<QuoteDetailsProps> = ({ quote, conversationId }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { id: quoteId, customerId, status } = quote;
  const { formatDate, formatMoney } = useFormatters();
  const { showApiError, showSuccess } = useToast();
  const { copyText, openLink } = useLinkActions();
  const { shareFile, isSharing } = useShareFile();
  const { canSend } = useSendDestination(customerId);
  const paymentLinks = useListPaymentLinksQuery({ quoteId }).data?.items ?? [];
  const [updateQuote] = useUpdateQuoteMutation();
  const [sendQuote, { isLoading: isSending }] = useSendQuoteMutation();
  const isOpen = status === 'sent' && !quote.isExpired;
  const isPayable =
    (isOpen || status === 'accepted') && Number(quote.paidAmount) < Number(quote.total);

  const changeStatus = (nextStatus: QuoteStatus) =>
    updateQuote({ id: quoteId, quoteRequest: { status: nextStatus } })
      .unwrap()
      .catch(showApiError);
  const handleSent = () => {
    showSuccess(t('sentToast'));
    if (conversationId) {
      navigation.dispatch(StackActions.popTo('Conversation', { conversationId }));
    }
  };

  return (
    <>
      <ScreenScrollView>
        <ListGroup dividerInset={0}>
          <ListItem
            title={quote.customerName}
            subtitle={t('sentOn', { date: formatDate(quote.sentAt) })}
            leading={<Avatar customerId={customerId} name={quote.customerName} size={40} />}
            onPress={() => navigation.navigate('Customer', { customerId })}
          />
          <ListItem
            title={
              quote.respondedAt
                ? t('answeredOn', { date: formatDate(quote.respondedAt) })
                : t('validUntil', { date: formatDate(quote.expiresAt) })
            }
            titleColor="textSecondary"
            trailing={<QuoteStatusTag quote={quote} />}
          />
        </ListGroup>
        <SectionHeader title={t('items')} />
        <Card>
          {quote.lines.map((line, index) => (
            <ListItem
              key={index}
              title={line.label}
              subtitle={`${line.qty} × ${formatMoney(line.unitPrice)}`}
              trailing={
                <Text variant="titleSmall">{formatMoney(line.qty * Number(line.unitPrice))}</Text>
              }
            />
          ))}
          <Divider />
          <QuoteTotals {...quote} />
        </Card>
        {quote.note !== '' && (
          <Card isPadded>
            <Text>{quote.note}</Text>
          </Card>
        )}
        {paymentLinks.length > 0 && (
          <ListGroup>
            {paymentLinks.map(link => (
              <PaymentLinkRow key={link.id} link={link} />
            ))}
          </ListGroup>
        )}
        <ListGroup>
          {isOpen && canSend && (
            <ActionItem
              icon="send-outline"
              title={t('actions.sendAgain')}
              isLoading={isSending}
              onPress={() =>
                sendQuote({ id: quoteId, sendQuoteRequest: { conversationId } })
                  .unwrap()
                  .then(handleSent, showApiError)
              }
            />
          )}
          <ActionItem
            icon="file-pdf-box"
            title={t('actions.sharePdf')}
            isLoading={isSharing}
            onPress={() => shareFile(`/quotes/${quoteId}/pdf`, `${quote.number}.pdf`)}
          />
          <ActionItem
            icon="link-variant"
            title={t('actions.copyLink')}
            onPress={() => copyText(quote.url)}
          />
          <ActionItem
            icon="open-in-new"
            title={t('actions.openPage')}
            onPress={() => openLink(quote.url)}
          />
          <ActionItem
            icon="content-copy"
            title={t('actions.duplicate')}
            onPress={() =>
              navigation.navigate('QuoteEditor', { customerId, conversationId, quoteId })
            }
          />
        </ListGroup>
        <ListGroup>
          {status !== 'accepted' && (
            <ActionItem
              icon="check"
              tone="success"
              title={t('actions.markAccepted')}
              onPress={() => changeStatus('accepted')}
            />
          )}
          {status !== 'rejected' && (
            <ActionItem
              icon="close"
              tone="error"
              title={t('actions.markRejected')}
              onPress={() => changeStatus('rejected')}
            />
          )}
        </ListGroup>
      </ScreenScrollView>
      {isPayable && (
        <ScreenFooter>
          <Button
            icon="credit-card-outline"
            label={t('actions.requestPayment')}
            onPress={() =>
              navigation.navigate('PaymentLinkEditor', { customerId, conversationId, quoteId })
            }
          />
        </ScreenFooter>
      )}
    </>
  );
};
