import moment from 'moment-timezone';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCreateTimeOffMutation } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT } from '@core/services/dateTimePicker';
import { useAccount, useActiveMembers } from '@core/session/sessionHooks';
import { DateTimeField } from '@features/appointments';
import {
  AppBar,
  Card,
  FieldRow,
  FormBody,
  FormTextField,
  Row,
  ScreenContainer,
  SelectField,
  Switch,
  Text,
} from '@shared/components';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { DEFAULT_SHIFT } from '../services/shifts';

const BOUNDS = ['start', 'end'] as const;

export const TimeOffEditorScreen: React.FC<ScreenProps<'TimeOffEditor'>> = ({ navigation }) => {
  const { t } = useTranslation(['schedule', 'common']);
  const { user } = useAccount();
  const members = useActiveMembers();
  const [createTimeOff] = useCreateTimeOffMutation();
  const tomorrow = useFormatters().toWorkspaceTime(Date.now()).add(1, 'day').format(DATE_FORMAT);
  const form = useForm({
    defaultValues: {
      userId: user.id as string | null,
      isAllDay: true,
      start: tomorrow,
      startTime: DEFAULT_SHIFT.start,
      end: tomorrow,
      endTime: DEFAULT_SHIFT.end,
      note: '',
    },
  });
  const { control } = form;
  useDiscardGuard(form.formState);

  const handleDateChange = (bound: 'start' | 'end', date: string) => {
    form.setValue(bound, date, { shouldDirty: true });
    if (form.getValues('end') < form.getValues('start')) {
      form.setValue(bound === 'start' ? 'end' : 'start', date);
    }
  };

  const handleSave = useFormSubmit(
    form,
    async ({ userId, note, isAllDay, start, startTime, end, endTime }) => {
      const period = isAllDay
        ? {
            start: `${start}T00:00`,
            end: `${moment.utc(end).add(1, 'day').format(DATE_FORMAT)}T00:00`,
          }
        : { start: `${start}T${startTime}`, end: `${end}T${endTime}` };
      await createTimeOff({ createTimeOffRequest: { userId, note, ...period } }).unwrap();
      navigation.goBack();
    },
  );

  return (
    <ScreenContainer header={<AppBar title={t('timeOff.add')} />}>
      <FormBody
        submitLabel={t('common:save')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSave}>
        <Card isPadded>
          {user.role !== 'agent' && (
            <Controller
              control={control}
              name="userId"
              render={({ field, fieldState }) => (
                <SelectField
                  label={t('timeOff.who')}
                  options={[
                    { value: null, label: t('timeOff.everyone') },
                    ...members.map(member => ({ value: member.id, label: member.name })),
                  ]}
                  value={field.value}
                  errorMessage={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          )}
          <Row>
            <Text variant="titleSmall" weight="500" style={styles.switchLabel}>
              {t('timeOff.allDay')}
            </Text>
            <Controller
              control={control}
              name="isAllDay"
              render={({ field }) => (
                <Switch
                  label={t('timeOff.allDay')}
                  value={field.value}
                  onValueChange={field.onChange}
                />
              )}
            />
          </Row>
          {BOUNDS.map(bound => (
            <FieldRow key={bound} minWidths={[150, 80]}>
              <Controller
                control={control}
                name={bound}
                render={({ field, fieldState }) => (
                  <DateTimeField
                    mode="date"
                    label={t(`timeOff.${bound}`)}
                    value={field.value}
                    errorMessage={fieldState.error?.message}
                    onChange={date => handleDateChange(bound, date)}
                  />
                )}
              />
              {!form.watch('isAllDay') && (
                <Controller
                  control={control}
                  name={`${bound}Time`}
                  render={({ field }) => (
                    <DateTimeField
                      mode="time"
                      label={t('timeOff.time')}
                      value={field.value}
                      onChange={field.onChange}
                    />
                  )}
                />
              )}
            </FieldRow>
          ))}
          <FormTextField control={control} name="note" label={t('timeOff.note')} maxLength={200} />
        </Card>
      </FormBody>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({ switchLabel: { flex: 1 } });
