import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListAppointmentsQuery } from '@core/api';
import type { Deal } from '@core/api';
import {
  useCustomerNotePagesInfiniteQuery,
  useDealPagesInfiniteQuery,
  usePaymentLinkPagesInfiniteQuery,
  useQuotePagesInfiniteQuery,
} from '@core/api/pagedEndpoints';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMember } from '@core/session/sessionHooks';
import { AppointmentRow, isActiveAppointment } from '@features/appointments';
import { PaymentLinkRow } from '@features/payments';
import { DealRow, DealSheet } from '@features/pipeline';
import { QuoteRow } from '@features/quotes';
import {
  Button,
  Icon,
  ListGroup,
  PressableSurface,
  Row,
  SectionHeader,
  Text,
} from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors, useSheetState } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { CustomerHistory } from './CustomerHistory';

interface CustomerOverviewProps {
  customerId: string;
  onTabChange(tab: 'history' | 'notes'): void;
}

/** What is still open with a customer, the latest note and the latest events. */
export const CustomerOverview: React.FC<CustomerOverviewProps> = ({ customerId, onTabChange }) => {
  const { t } = useTranslation('customers');
  const colors = useColors();
  const { formatDate } = useFormatters();
  const dealSheet = useSheetState<Deal>();
  const appointments = useListAppointmentsQuery({ customerId }).data?.items ?? [];
  const quotes = useQuotePagesInfiniteQuery({ customerId }).data?.pages[0]?.items ?? [];
  const links = usePaymentLinkPagesInfiniteQuery({ customerId }).data?.pages[0]?.items ?? [];
  const deals = useDealPagesInfiniteQuery({ customerId }).data?.pages[0]?.items ?? [];
  const note = useCustomerNotePagesInfiniteQuery(customerId).data?.pages[0]?.items[0];
  const noteAuthor = useMember(note?.authorId);
  const openRows = [
    ...appointments
      .filter(isActiveAppointment)
      .reverse()
      .map(appointment => <AppointmentRow key={appointment.id} appointment={appointment} />),
    ...quotes
      .filter(quote => !quote.respondedAt && !quote.isExpired)
      .map(quote => <QuoteRow key={quote.id} quote={quote} />),
    ...links
      .filter(link => link.status === 'created')
      .map(link => <PaymentLinkRow key={link.id} link={link} />),
    ...deals
      .filter(deal => deal.status === 'open')
      .map(deal => <DealRow key={deal.id} deal={deal} onPress={dealSheet.openSheet} />),
  ];
  return (
    <>
      {openRows.length > 0 && <ListGroup>{openRows}</ListGroup>}
      {note && (
        <PressableSurface
          onPress={() => onTabChange('notes')}
          style={[styles.note, { backgroundColor: colors.warningContainer }]}>
          <Row gap="xs">
            <Icon name="note-text-outline" size={14} color="warning" />
            <Text variant="caption" weight="600" color="warning">
              {t('notes.latest', {
                author: getFirstName(noteAuthor?.name ?? ''),
                date: formatDate(note.createdAt),
              })}
            </Text>
          </Row>
          <Text variant="bodySmall" numberOfLines={3}>
            {note.text}
          </Text>
        </PressableSurface>
      )}
      <SectionHeader
        title={t('history.recent')}
        trailing={
          <Button
            isCompact
            variant="text"
            label={t('history.seeAll')}
            onPress={() => onTabChange('history')}
            style={styles.sectionAction}
          />
        }
      />
      <CustomerHistory customerId={customerId} maxEventCount={4} />
      {dealSheet.subject && (
        <DealSheet key={dealSheet.key} {...dealSheet.sheetProps} deal={dealSheet.subject} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  sectionAction: { margin: -SPACING.sm },
});
