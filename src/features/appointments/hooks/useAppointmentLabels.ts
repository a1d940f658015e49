import { useTranslation } from 'react-i18next';

import type { Appointment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMember, useWorkspace } from '@core/session/sessionHooks';
import { getFirstName, getLocalizedText } from '@shared/utils';

export function isActiveAppointment({ status }: Appointment): boolean {
  return status === 'booked' || status === 'rescheduled';
}

export function useAppointmentLabels(appointment: Appointment) {
  const { t } = useTranslation('agenda');
  const { formatTime } = useFormatters();
  const { defaultLang } = useWorkspace();
  const owner = useMember(appointment.ownerId);
  return {
    owner,
    ownerName: getFirstName(owner?.name ?? ''),
    serviceName: getLocalizedText(appointment.serviceName, defaultLang) || t('appointment'),
    timeRange: `${formatTime(appointment.start)}–${formatTime(appointment.end)}`,
  };
}
