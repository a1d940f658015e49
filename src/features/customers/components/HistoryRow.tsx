import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEventKind, ListCustomerHistoryApiResponse } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { IconTile, ListItem, PlatformIcon, Text } from '@shared/components';
import type { IconName } from '@shared/components';
import { PLATFORMS } from '@shared/constants';
import type { Tone } from '@shared/constants';

interface HistoryRowProps {
  event: ListCustomerHistoryApiResponse['items'][number];
}

export const HistoryRow: React.FC<HistoryRowProps> = ({ event }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatTime, formatTimeOrDate } = useFormatters();
  const { kind, platform, recordId, appointmentStart } = event;
  const description = t(`history.kinds.${kind}`, { amount: formatMoney(event.amount ?? 0) });
  const time = (
    <Text variant="caption" color="textTertiary">
      {formatTimeOrDate(event.occurredAt)}
    </Text>
  );

  if (platform) {
    return (
      <ListItem
        title={event.text || t('history.attachment')}
        subtitle={`${PLATFORMS[platform].name} · ${description}`}
        leading={<PlatformIcon platform={platform} />}
        trailing={time}
        hasChevron={false}
        onPress={() => navigation.navigate('Conversation', { conversationId: recordId })}
      />
    );
  }
  const openQuote = () => navigation.navigate('Quote', { quoteId: recordId });
  const appearances: {
    [Kind in HistoryEventKind]?: { icon: IconName; tone: Tone; onPress?(): void };
  } = {
    quote_sent: { icon: 'file-document-outline', tone: 'primary', onPress: openQuote },
    quote_accepted: { icon: 'file-check-outline', tone: 'success', onPress: openQuote },
    quote_rejected: { icon: 'file-remove-outline', tone: 'error', onPress: openQuote },
    payment_received: {
      icon: 'check',
      tone: 'success',
      onPress: () => navigation.navigate('PaymentLink', { paymentLinkId: recordId }),
    },
    deal_won: { icon: 'trophy-outline', tone: 'success' },
    deal_lost: { icon: 'close-circle-outline', tone: 'error' },
    appointment_booked: {
      icon: 'calendar-blank-outline',
      tone: 'accent',
      onPress: () => navigation.navigate('Appointment', { appointmentId: recordId }),
    },
  };
  const appearance = appearances[kind];
  return (
    <ListItem
      title={description}
      subtitle={
        appointmentStart
          ? `${formatDate(appointmentStart)}, ${formatTime(appointmentStart)}`
          : event.text
      }
      leading={appearance && <IconTile icon={appearance.icon} tone={appearance.tone} />}
      trailing={time}
      hasChevron={false}
      onPress={appearance?.onPress}
    />
  );
};
