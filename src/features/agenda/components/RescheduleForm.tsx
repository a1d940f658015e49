import { useNavigation } from '@react-navigation/native';
import moment from 'moment-timezone';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListFreeSlotsQuery } from '@core/api';
import type { Appointment, Slot } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT } from '@core/services/dateTimePicker';
import { DateTile, useAppointmentLabels, useDateTimePicker } from '@features/appointments';
import {
  Button,
  Card,
  ListItem,
  QueryBoundary,
  Row,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@shared/components';
import { getFirstName } from '@shared/utils';

import { useToday } from '../hooks/useToday';
import { useAppointmentActions } from '../hooks/useAppointmentActions';
import { addDays } from '../services/gridLayout';
import { DayPicker } from './DayPicker';
import { NotifyCustomerCard } from './NotifyCustomerCard';
import { OwnerChip } from './OwnerChip';
import { SlotGrid } from './SlotGrid';

interface RescheduleFormProps {
  appointment: Appointment;
}

const DAY_COUNT = 21;
const DAYS_BEFORE_ANCHOR = 7;

export const RescheduleForm: React.FC<RescheduleFormProps> = ({ appointment }) => {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const today = useToday();
  const { toWorkspaceTime, formatDuration } = useFormatters();
  const { serviceName, timeRange } = useAppointmentLabels(appointment);
  const { moveAppointment, cancelAppointment, pendingUpdate } = useAppointmentActions(appointment);
  const clampToToday = (value: string) => (value < today ? today : value);
  const [anchorDate, setAnchorDate] = useState(
    clampToToday(toWorkspaceTime(appointment.start).format(DATE_FORMAT)),
  );
  const [date, setDate] = useState(anchorDate);
  const [ownerId, setOwnerId] = useState(appointment.ownerId);
  const [notifyCustomer, setNotifyCustomer] = useState(true);

  const from = clampToToday(addDays(anchorDate, -DAYS_BEFORE_ANCHOR));
  const slotsQuery = useListFreeSlotsQuery(
    {
      from,
      dayCount: DAY_COUNT,
      ownerId,
      durationMin: appointment.durationMin,
      catalogItemId: appointment.catalogItemId ?? undefined,
      movedAppointmentId: appointment.id,
    },
    { refetchOnMountOrArgChange: true },
  );

  const handleDatePick = (pickedDate: string) => {
    setAnchorDate(clampToToday(pickedDate));
    setDate(clampToToday(pickedDate));
  };
  const { picker, openPicker } = useDateTimePicker({
    mode: 'date',
    title: t('goToDate'),
    value: date,
    onConfirm: handleDatePick,
  });

  const handleSlotSelect = async (slot: Slot) =>
    (await moveAppointment(slot, notifyCustomer)) ? navigation.goBack() : slotsQuery.refetch();
  const handleCancel = async () => (await cancelAppointment()) && navigation.goBack();
  const isNewSlot = (slot: Slot) =>
    slot.start !== appointment.start || slot.ownerId !== appointment.ownerId;
  const days = slotsQuery.currentData?.days.map(day => ({
    ...day,
    slots: day.slots.filter(isNewSlot),
  }));
  const selectedDay = days?.find(day => day.date === date);
  const notifyLabel = t('reschedule.notify', { name: getFirstName(appointment.customerName) });

  return (
    <QueryBoundary query={{ ...slotsQuery, data: days }}>
      {loadedDays => (
        <ScreenScrollView>
          <Card>
            <ListItem
              title={`${appointment.customerName} · ${serviceName}`}
              subtitle={t('reschedule.currently', { timeRange })}
              leading={<DateTile time={appointment.start} />}
              trailing={<OwnerChip ownerId={ownerId} onChange={setOwnerId} />}
            />
          </Card>
          <NotifyCustomerCard
            customerId={appointment.customerId}
            title={notifyLabel}
            hint={t('reschedule.notifyHint')}
            value={notifyCustomer}
            onChange={setNotifyCustomer}
          />
          <SectionHeader
            title={t('reschedule.pickTime')}
            trailing={
              <Button
                isCompact
                variant="text"
                label={moment.utc(date).format('MMMM YYYY')}
                onPress={openPicker}
                style={styles.monthButton}
              />
            }
          />
          <DayPicker days={loadedDays} date={date} onSelect={setDate} />
          <Card isPadded>
            <Row>
              <Text variant="title" style={styles.dayTitle}>
                {moment.utc(date).format('dddd D MMMM')}
              </Text>
              <Text variant="label" color="textTertiary">
                {t('reschedule.durationEach', {
                  duration: formatDuration(appointment.durationMin),
                })}
              </Text>
            </Row>
            {selectedDay && (
              <SlotGrid
                day={selectedDay}
                isSelected={slot => slot.start === pendingUpdate?.start}
                isDisabled={pendingUpdate !== undefined}
                onSelect={handleSlotSelect}
              />
            )}
          </Card>
          <Button variant="destructiveText" label={t('cancel.confirm')} onPress={handleCancel} />
          {picker}
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  dayTitle: { flex: 1 },
  monthButton: { marginVertical: -8, marginRight: -14 },
});
