import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@core/api';
import { Tag } from '@shared/components';

import { isActiveAppointment } from '../hooks/useAppointmentLabels';

interface AppointmentStatusTagProps {
  appointment: Appointment;
}

const TAG_STYLES = {
  booked: { tone: 'success', icon: 'check' },
  rescheduled: { tone: 'success', icon: 'calendar-arrow-right' },
  confirmed: { tone: 'success', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'close' },
  done: { tone: 'primary', icon: 'check-all' },
  paid: { tone: 'primary', icon: 'cash-check' },
  noshow: { tone: 'error', icon: 'account-off-outline' },
} as const;

function getDisplayStatus(appointment: Appointment): keyof typeof TAG_STYLES {
  if (isActiveAppointment(appointment) && appointment.confirmedAt) {
    return 'confirmed';
  }
  return appointment.status === 'done' && appointment.isPaid ? 'paid' : appointment.status;
}

export const AppointmentStatusTag: React.FC<AppointmentStatusTagProps> = ({ appointment }) => {
  const { t } = useTranslation('agenda');
  const status = getDisplayStatus(appointment);
  return <Tag label={t(`status.${status}`)} {...TAG_STYLES[status]} />;
};
