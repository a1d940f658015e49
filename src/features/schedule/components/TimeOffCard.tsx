import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteTimeOffMutation } from '@core/api';
import type { TimeOffWithConflicts } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useAccount, useMember } from '@core/session/sessionHooks';
import { AppointmentRow } from '@features/appointments';
import { IconButton, IconTile, ListGroup, ListItem, MemberAvatar } from '@shared/components';
import { useConfirmation, useToast } from '@shared/hooks';

interface TimeOffCardProps {
  timeOff: TimeOffWithConflicts;
}

export const TimeOffCard: React.FC<TimeOffCardProps> = ({
  timeOff: { id, userId, start, end, note, affectedAppointments },
}) => {
  const { t } = useTranslation(['schedule', 'common']);
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const { toWorkspaceTime, formatDate, formatTime } = useFormatters();
  const { user } = useAccount();
  const member = useMember(userId);
  const [deleteTimeOff] = useDeleteTimeOffMutation();

  const isAllDay = [start, end].every(time => toWorkspaceTime(time).startOf('day').isSame(time));
  const bounds = isAllDay
    ? [start, Date.parse(end) - 1].map(time => formatDate(time, 'ddd D MMM'))
    : [start, end].map(time => `${formatDate(time)}, ${formatTime(time)}`);

  const handleDelete = async () => {
    if (
      await requestConfirmation({
        title: t('timeOff.deleteTitle'),
        message: t('timeOff.deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      await deleteTimeOff({ id }).unwrap().catch(showApiError);
    }
  };

  return (
    <ListGroup dividerInset={0}>
      <ListItem
        title={[...new Set(bounds)].join(' – ')}
        subtitle={[member?.name ?? t('timeOff.everyone'), note].filter(Boolean).join(' · ')}
        leading={
          member ? (
            <MemberAvatar member={member} size={32} />
          ) : (
            <IconTile icon="storefront-outline" tone="hot" />
          )
        }
        trailing={
          (user.role !== 'agent' || userId === user.id) && (
            <IconButton
              icon="trash-can-outline"
              label={t('common:delete')}
              onPress={handleDelete}
            />
          )
        }
      />
      {affectedAppointments.length > 0 && (
        <ListItem
          title={t('timeOff.affected', { count: affectedAppointments.length })}
          titleColor="warning"
          subtitle={t('timeOff.affectedHint')}
          leading={<IconTile icon="alert" tone="warning" />}
        />
      )}
      {affectedAppointments.map(appointment => (
        <AppointmentRow key={appointment.id} hasCustomerName appointment={appointment} />
      ))}
    </ListGroup>
  );
};
