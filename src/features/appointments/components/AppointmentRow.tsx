import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Appointment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';

import { useAppointmentLabels } from '../hooks/useAppointmentLabels';
import { AppointmentStatusTag } from './AppointmentStatusTag';
import { DateTile } from './DateTile';

interface AppointmentRowProps {
  appointment: Appointment;
  hasCustomerName?: boolean;
}

export const AppointmentRow: React.FC<AppointmentRowProps> = ({ appointment, hasCustomerName }) => {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { serviceName, timeRange, ownerName } = useAppointmentLabels(appointment);
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}>
      <Row gap="md" style={styles.row}>
        <DateTile time={appointment.start} />
        <View style={styles.fill}>
          <Row>
            <Text variant="titleSmall" numberOfLines={1} style={styles.fill}>
              {hasCustomerName ? appointment.customerName : serviceName}
            </Text>
            <AppointmentStatusTag appointment={appointment} />
          </Row>
          <Text
            variant="label"
            color="textSecondary">{`${formatDate(appointment.start)}, ${timeRange} · ${ownerName}`}</Text>
        </View>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  fill: { flex: 1 },
});
