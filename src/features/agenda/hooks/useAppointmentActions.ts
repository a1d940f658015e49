import { useTranslation } from 'react-i18next';

import { useUpdateAppointmentMutation } from '@core/api';
import type { Appointment, Slot, UpdateAppointmentRequest } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useConfirmation, useToast } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

/** Each action resolves with whether it succeeded; an error is shown as a toast. */
export function useAppointmentActions(appointment: Appointment) {
  const { t } = useTranslation('agenda');
  const requestConfirmation = useConfirmation();
  const { showSuccess, showApiError } = useToast();
  const { formatDate, formatTime } = useFormatters();
  const [sendUpdate, { isLoading, originalArgs }] = useUpdateAppointmentMutation();

  const updateAppointment = async (updateAppointmentRequest: UpdateAppointmentRequest) => {
    const { error } = await sendUpdate({ id: appointment.id, updateAppointmentRequest });
    if (error) {
      showApiError(error);
    }
    return !error;
  };

  const moveAppointment = async (slot: Slot, notifyCustomer: boolean) => {
    const isMoved = await updateAppointment({ ...slot, notifyCustomer, checkAvailability: true });
    if (isMoved) {
      const { start, ownerId, status } = appointment;
      showSuccess(
        t('reschedule.moved', {
          date: formatDate(slot.start, 'ddd D MMM'),
          time: formatTime(slot.start),
        }),
        {
          label: t('reschedule.undo'),
          onPress: () => updateAppointment({ start, ownerId, status, notifyCustomer }),
        },
      );
    }
    return isMoved;
  };

  const cancelAppointment = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title'),
      message: t('cancel.message', { name: getFirstName(appointment.customerName) }),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    return isConfirmed && updateAppointment({ status: 'cancelled' });
  };

  const markAppointmentPaid = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('payment.title', { name: getFirstName(appointment.customerName) }),
      message: appointment.catalogItemId ? t('payment.message') : t('payment.noServiceMessage'),
      confirmLabel: t('payment.confirm'),
    });
    return isConfirmed && updateAppointment({ status: 'done', isPaid: true });
  };

  return {
    updateAppointment,
    markAppointmentPaid,
    moveAppointment,
    cancelAppointment,
    pendingUpdate: isLoading ? originalArgs?.updateAppointmentRequest : undefined,
  };
}
