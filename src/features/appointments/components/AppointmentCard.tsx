import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useGetAppointmentQuery } from '@core/api';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { AppointmentRow } from './AppointmentRow';

interface AppointmentCardProps {
  appointmentId: string;
}

/** An appointment inside a message bubble. The message's text stands alone until it has loaded. */
export const AppointmentCard: React.FC<AppointmentCardProps> = ({ appointmentId }) => {
  const colors = useColors();
  const { data: appointment } = useGetAppointmentQuery({ id: appointmentId });
  return appointment ? (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <AppointmentRow appointment={appointment} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  card: { minWidth: 220, borderRadius: RADII.field, overflow: 'hidden' },
});
