import React from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useListCatalogItemsQuery } from '@core/api';
import type { Appointment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useWorkspace } from '@core/session/sessionHooks';
import { DateTimeField } from '@features/appointments';
import { CustomerField } from '@features/customers';
import {
  Banner,
  Button,
  Card,
  FieldRow,
  FormIntegerField,
  FormTextField,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  SelectField,
} from '@shared/components';
import type { AgendaRoutes } from '@shared/types/agendaRoutes';
import { getLocalizedText } from '@shared/utils';

import { useAppointmentForm } from '../hooks/useAppointmentForm';
import { useOwnerOptions } from '../hooks/useOwnerOptions';
import { FreeTimes } from './FreeTimes';
import { NotifyCustomerCard } from './NotifyCustomerCard';

interface AppointmentFormProps {
  appointment?: Appointment;
  params: AgendaRoutes['AppointmentEditor'];
}

export const AppointmentForm: React.FC<AppointmentFormProps> = ({ appointment, params }) => {
  const { t } = useTranslation(['agenda', 'common']);
  const { formatTime, formatMoney } = useFormatters();
  const { defaultLang } = useWorkspace();
  const ownerOptions = useOwnerOptions();
  const anyOwnerOption = { value: '', label: t('editor.anyOwner') };
  const services =
    useListCatalogItemsQuery().data?.items.filter(
      item => item.active || item.id === appointment?.catalogItemId,
    ) ?? [];
  const { form, handleSubmit, overlap, clearOverlap } = useAppointmentForm(appointment, params);
  const { control } = form;
  const customerId = form.watch('customerId');
  const serviceOptions = [
    { value: null, label: t('editor.noService') },
    ...services.map(item => ({
      value: item.id,
      label: getLocalizedText(item.name, defaultLang),
      description: formatMoney(item.price),
    })),
  ];

  const handleServiceChange = (catalogItemId: string | null) => {
    const durationMin = services.find(item => item.id === catalogItemId)?.durationMin;
    form.setValue('catalogItemId', catalogItemId, { shouldDirty: true });
    if (durationMin) {
      form.setValue('durationMin', String(durationMin));
    }
  };

  const handleTimeChange = (time: string) => {
    clearOverlap();
    form.setValue('start', time, { shouldDirty: true, shouldValidate: true });
  };

  const handleSlotSelect = (time: string, ownerId: string) => {
    form.setValue('ownerId', ownerId, { shouldDirty: true, shouldValidate: true });
    handleTimeChange(time);
  };

  return (
    <>
      <ScreenScrollView>
        <Card isPadded>
          <Controller
            control={control}
            name="customerId"
            rules={{ required: t('editor.customerRequired') }}
            render={({ field, fieldState }) => (
              <CustomerField
                label={t('editor.customer')}
                value={field.value}
                errorMessage={fieldState.error?.message}
                onChange={customer => field.onChange(customer.id)}
              />
            )}
          />
          <Controller
            control={control}
            name="catalogItemId"
            render={({ field, fieldState }) => (
              <SelectField
                label={t('editor.service')}
                options={serviceOptions}
                value={field.value}
                errorMessage={fieldState.error?.message}
                onChange={handleServiceChange}
              />
            )}
          />
          <FieldRow minWidths={[150, 80]}>
            <Controller
              control={control}
              name="ownerId"
              rules={{ required: t('editor.ownerRequired') }}
              render={({ field, fieldState }) => (
                <SelectField
                  label={t('editor.owner')}
                  options={
                    ownerOptions.length > 1 ? [anyOwnerOption, ...ownerOptions] : ownerOptions
                  }
                  value={field.value}
                  errorMessage={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />

            <FormIntegerField
              isRequired
              control={control}
              name="durationMin"
              label={t('editor.duration')}
            />
          </FieldRow>
        </Card>
        <SectionHeader title={t('editor.when')} />
        <Card isPadded>
          <FieldRow minWidths={[150, 80]}>
            <Controller
              control={control}
              name="date"
              render={({ field }) => (
                <DateTimeField
                  mode="date"
                  label={t('editor.date')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <Controller
              control={control}
              name="start"
              render={({ field, fieldState }) => (
                <DateTimeField
                  mode="time"
                  label={t('editor.start')}
                  value={field.value}
                  errorMessage={fieldState.error?.message}
                  onChange={handleTimeChange}
                />
              )}
            />
          </FieldRow>
          <FreeTimes
            values={form.watch()}
            movedAppointmentId={appointment?.id}
            onSelect={handleSlotSelect}
          />
        </Card>
        <Card isPadded>
          <FormTextField
            multiline
            control={control}
            name="note"
            label={t('editor.note')}
            maxLength={2000}
          />
        </Card>
        {customerId !== '' && (
          <Controller
            control={control}
            name="notifyCustomer"
            render={({ field }) => (
              <NotifyCustomerCard
                customerId={customerId}
                title={t('editor.notify')}
                hint={appointment ? t('reschedule.notifyHint') : t('editor.notifyHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {overlap && (
          <Banner
            tone="error"
            icon="calendar-alert"
            title={t('editor.overlapTitle', {
              name: overlap.customerName,
              start: formatTime(overlap.start),
              end: formatTime(overlap.end),
            })}
            message={t('editor.overlapMessage')}
          />
        )}
        <Button
          label={appointment ? t('common:save') : t('editor.book')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </>
  );
};
