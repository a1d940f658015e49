import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateAppointmentMutation, useUpdateAppointmentMutation } from '@core/api';
import type { Appointment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT, TIME_FORMAT } from '@core/services/dateTimePicker';
import { useAccount } from '@core/session/sessionHooks';
import {
  useConfirmation,
  useDiscardGuard,
  useErrorMessages,
  useFormSubmit,
  useHaptics,
  useToast,
} from '@shared/hooks';
import type { AgendaRoutes } from '@shared/types/agendaRoutes';
import { parseApiError } from '@shared/utils';

import { useUnbookableMemberIds } from './useUnbookableMemberIds';

export interface AppointmentFormValues {
  customerId: string;
  catalogItemId: string | null;
  /** Empty while the form lists every member's free times. */
  ownerId: string;
  date: string;
  /** The time of day. It has the API's field name, so that the server's error appears beside it. */
  start: string;
  durationMin: string;
  note: string;
  notifyCustomer: boolean;
}

/** Conflicts that staff may override after a warning. */
const WARNING_CODES = ['outside_working_hours', 'time_off', 'not_performer', 'buffer'];

export function useAppointmentForm(
  appointment: Appointment | undefined,
  params: AgendaRoutes['AppointmentEditor'],
) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const haptics = useHaptics();
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useToast();
  const { describeError } = useErrorMessages();
  const { toWorkspaceTime } = useFormatters();
  const userId = useAccount().user.id;
  const preferredOwnerId = params.ownerId ?? userId;
  const isUnbookable = useUnbookableMemberIds().includes(preferredOwnerId);
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const [overlap, setOverlap] = useState<Record<string, string> | null>(null);

  const initialStart = appointment
    ? toWorkspaceTime(appointment.start)
    : toWorkspaceTime(Date.now()).startOf('hour').add(1, 'hour');
  const form = useForm<AppointmentFormValues>({
    defaultValues: {
      customerId: appointment?.customerId ?? params.customerId ?? '',
      catalogItemId: appointment?.catalogItemId ?? params.catalogItemId ?? null,
      ownerId: appointment?.ownerId ?? (isUnbookable ? '' : preferredOwnerId),
      date: params.date ?? initialStart.format(DATE_FORMAT),
      start: params.time ?? initialStart.format(TIME_FORMAT),
      durationMin: String(appointment?.durationMin ?? params.durationMin ?? 30),
      note: appointment?.note ?? '',
      notifyCustomer: true,
    },
  });
  useDiscardGuard(form.formState);

  const sendAppointment = (
    { date, start, durationMin, ...values }: AppointmentFormValues,
    checkAvailability: boolean,
  ) => {
    const fields = {
      ...values,
      start: `${date}T${start}`,
      durationMin: Number(durationMin),
      checkAvailability,
    };
    return appointment
      ? updateAppointment({ id: appointment.id, updateAppointmentRequest: fields })
      : createAppointment({
          createAppointmentRequest: { ...fields, conversationId: params.conversationId },
        });
  };

  const handleSubmit = useFormSubmit(form, async values => {
    setOverlap(null);
    let { error } = await sendAppointment(values, true);
    if (error && WARNING_CODES.includes(parseApiError(error).code)) {
      const isOverridden = await requestConfirmation({
        title: t('editor.overrideTitle'),
        message: describeError(error),
        confirmLabel: t('editor.override'),
        cancelLabel: t('editor.chooseAnotherTime'),
      });
      if (!isOverridden) {
        return;
      }
      ({ error } = await sendAppointment(values, false));
    }

    if (!error) {
      showSuccess(appointment ? t('editor.saved') : t('editor.booked'));
      navigation.goBack();
    } else if (parseApiError(error).code === 'appointment_overlap') {
      haptics.playError();
      setOverlap(parseApiError(error).details);
    } else {
      throw error;
    }
  });

  return { form, handleSubmit, overlap, clearOverlap: () => setOverlap(null) };
}
