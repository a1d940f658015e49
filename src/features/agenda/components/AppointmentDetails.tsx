import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Appointment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMember } from '@core/session/sessionHooks';
import {
  AppointmentStatusTag,
  DateTile,
  isActiveAppointment,
  useAppointmentLabels,
} from '@features/appointments';
import { useCustomerConversation } from '@features/customers';
import {
  Avatar,
  Button,
  Card,
  IconTile,
  ListGroup,
  ListItem,
  MemberAvatar,
  Row,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@shared/components';

import { useAppointmentActions } from '../hooks/useAppointmentActions';
import { ReminderList } from './ReminderList';

interface AppointmentDetailsProps {
  appointment: Appointment;
}

const OUTCOMES = [
  { name: 'paid', icon: 'cash-check', tone: 'success' },
  { name: 'done', icon: 'check-all', tone: 'primary' },
  { name: 'noshow', icon: 'account-off-outline', tone: 'error' },
] as const;

export const AppointmentDetails: React.FC<AppointmentDetailsProps> = ({ appointment }) => {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const { formatDay, formatDuration } = useFormatters();
  const { serviceName, timeRange, owner } = useAppointmentLabels(appointment);
  const { updateAppointment, markAppointmentPaid, cancelAppointment } =
    useAppointmentActions(appointment);
  const {
    id: appointmentId,
    customerId,
    customerName,
    status,
    ownerId,
    catalogItemId,
    durationMin,
  } = appointment;
  const { openConversation, conversationSheet } = useCustomerConversation(customerId);
  const bookerName = useMember(appointment.bookedBy)?.name;
  const isActive = isActiveAppointment(appointment);
  const outcomes =
    status === 'cancelled' || appointment.isPaid
      ? []
      : OUTCOMES.filter(({ name }) => name !== status);

  return (
    <>
      <ScreenScrollView>
        <Card isPadded>
          <Row gap="md">
            <DateTile time={appointment.start} />
            <View style={styles.fill}>
              <Text variant="titleLarge">{timeRange}</Text>
              <Text variant="label" color="textSecondary">
                {formatDay(appointment.start)}
              </Text>
            </View>
            <AppointmentStatusTag appointment={appointment} />
          </Row>
          {appointment.note ? (
            <Text selectable color="textSecondary">
              {appointment.note}
            </Text>
          ) : null}
        </Card>
        <ListGroup>
          <ListItem
            title={customerName}
            leading={<Avatar customerId={customerId} name={customerName} size={32} />}
            onPress={() => navigation.navigate('Customer', { customerId })}
          />
          <ListItem
            title={t('messageCustomer')}
            leading={<IconTile icon="message-text-outline" tone="primary" />}
            onPress={openConversation}
          />
          <ListItem
            title={serviceName}
            value={formatDuration(durationMin)}
            leading={<IconTile icon="tag-outline" tone="accent" />}
          />
          <ListItem
            title={t('withOwner', { name: owner?.name })}
            subtitle={
              appointment.bookedBy === 'ai' ? t('bookedByAi') : t('bookedBy', { name: bookerName })
            }
            leading={<MemberAvatar member={owner} size={32} />}
          />
        </ListGroup>
        <SectionHeader title={t('reminders.title')} />
        <ReminderList appointment={appointment} />
        {outcomes.length > 0 && (
          <>
            <SectionHeader title={t('markAs')} />
            <ListGroup>
              {outcomes.map(({ name, icon, tone }) => (
                <ListItem
                  key={name}
                  title={t(`status.${name}`)}
                  leading={<IconTile icon={icon} tone={tone} />}
                  hasChevron={false}
                  onPress={() =>
                    name === 'paid' ? markAppointmentPaid() : updateAppointment({ status: name })
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
        {isActive && (
          <Button
            variant="destructiveText"
            label={t('cancel.confirm')}
            onPress={cancelAppointment}
          />
        )}
        {!isActive && !appointment.isPaid && (
          <Button
            variant="text"
            label={t('restore')}
            onPress={() => updateAppointment({ status: 'booked' })}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isActive ? (
          <Button
            label={t('reschedule.title')}
            icon="calendar-arrow-right"
            onPress={() => navigation.navigate('Reschedule', { appointmentId })}
          />
        ) : (
          <Button
            label={t('bookAgain')}
            icon="calendar-plus"
            onPress={() =>
              navigation.navigate('AppointmentEditor', {
                customerId,
                ownerId,
                catalogItemId,
                durationMin,
              })
            }
          />
        )}
      </ScreenFooter>
      {conversationSheet}
    </>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
