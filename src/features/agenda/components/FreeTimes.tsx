import { skipToken } from '@reduxjs/toolkit/query';
import React from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useListFreeSlotsQuery } from '@core/api';
import type { Slot } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { TIME_FORMAT } from '@core/services/dateTimePicker';
import { Text } from '@shared/components';
import { useErrorMessages } from '@shared/hooks';

import type { AppointmentFormValues } from '../hooks/useAppointmentForm';
import { SlotGrid } from './SlotGrid';

interface FreeTimesProps {
  values: AppointmentFormValues;
  movedAppointmentId: string | undefined;
  onSelect(time: string, ownerId: string): void;
}

/** The free slots for the form's current day, owner and service. */
export const FreeTimes: React.FC<FreeTimesProps> = ({ values, movedAppointmentId, onSelect }) => {
  const { toWorkspaceTime } = useFormatters();
  const { describeError } = useErrorMessages();
  const durationMin = Number(values.durationMin);
  const { currentData, error, isFetching } = useListFreeSlotsQuery(
    durationMin
      ? {
          from: values.date,
          dayCount: 1,
          ownerId: values.ownerId || undefined,
          catalogItemId: values.catalogItemId ?? undefined,
          durationMin,
          movedAppointmentId,
        }
      : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const getTime = (slot: Slot) => toWorkspaceTime(slot.start).format(TIME_FORMAT);
  const day = currentData?.days[0];

  if (day) {
    return (
      <SlotGrid
        day={day}
        isSelected={slot => values.ownerId !== '' && getTime(slot) === values.start}
        onSelect={slot => onSelect(getTime(slot), slot.ownerId)}
      />
    );
  }
  if (error) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {describeError(error)}
      </Text>
    );
  }
  return isFetching && <ActivityIndicator />;
};
