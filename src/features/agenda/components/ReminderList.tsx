import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { isActiveAppointment } from '@features/appointments';
import { IconTile, ListGroup, ListItem, Tag } from '@shared/components';

interface ReminderListProps {
  appointment: Appointment;
}

const STATUS_STYLES = {
  scheduled: { tone: 'neutral', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'check' },
  skipped: { tone: 'neutral', icon: 'minus' },
  manual: { tone: 'warning', icon: 'alert' },
} as const;

export const ReminderList: React.FC<ReminderListProps> = ({ appointment }) => {
  const { reminders, confirmedAt } = appointment;
  const { t } = useTranslation('agenda');
  const { formatDay, formatTime } = useFormatters();
  const formatDayAndTime = (time: string) => `${formatDay(time)}, ${formatTime(time)}`;
  return (
    <ListGroup>
      {reminders.map(({ leadHours, status, dueAt, sentAt }) => (
        <ListItem
          key={leadHours}
          title={t('reminders.before', { hours: leadHours })}
          subtitle={
            status === 'manual' ? t('reminders.manualHint') : formatDayAndTime(sentAt ?? dueAt)
          }
          leading={<IconTile icon="bell-outline" tone="warning" />}
          trailing={<Tag label={t(`reminders.${status}`)} {...STATUS_STYLES[status]} />}
        />
      ))}
      {(confirmedAt || isActiveAppointment(appointment)) && (
        <ListItem
          title={confirmedAt ? t('reminders.confirmed') : t('reminders.unconfirmed')}
          subtitle={confirmedAt ? formatDayAndTime(confirmedAt) : undefined}
          leading={
            confirmedAt ? (
              <IconTile icon="check-circle" tone="success" />
            ) : (
              <IconTile icon="help-circle-outline" tone="neutral" />
            )
          }
        />
      )}
    </ListGroup>
  );
};
