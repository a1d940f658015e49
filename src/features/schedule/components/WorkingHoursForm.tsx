import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetWorkingHoursMutation } from '@core/api';
import type { WorkingHours } from '@core/api';
import { useActiveMembers } from '@core/session/sessionHooks';
import {
  Card,
  FormBody,
  FormSwitchItem,
  ListGroup,
  ListItem,
  MemberAvatar,
  SectionHeader,
  Text,
} from '@shared/components';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';

import { WeeklyHoursField } from './WeeklyHoursField';

interface WorkingHoursFormProps {
  hours: WorkingHours;
  userId: string | undefined;
}

export const WorkingHoursForm: React.FC<WorkingHoursFormProps> = ({ hours, userId }) => {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const members = useActiveMembers();
  const [setWorkingHours] = useSetWorkingHoursMutation();
  const findOwnIntervals = (memberId: string | undefined) =>
    hours.members.find(member => member.userId === memberId)?.intervals;
  const describeHours = (memberId: string) => {
    const intervals = findOwnIntervals(memberId);
    if (!intervals) {
      return t('hours.inherited');
    }
    return intervals.length > 0 ? t('hours.own') : t('hours.unbookable');
  };
  const ownIntervals = findOwnIntervals(userId);
  const hasOwnShifts = ownIntervals !== undefined && ownIntervals.length > 0;
  const form = useForm({
    defaultValues: {
      intervals: hasOwnShifts ? ownIntervals : hours.intervals,
      isBookable: ownIntervals?.length !== 0,
      isInherited: userId !== undefined && !hasOwnShifts,
    },
  });
  const values = form.watch();
  useDiscardGuard(form.formState);

  const handleSave = useFormSubmit(form, async ({ intervals, isBookable, isInherited }) => {
    const bookableIntervals = isInherited ? null : intervals;
    await setWorkingHours({
      setWorkingHoursRequest: { userId, intervals: isBookable ? bookableIntervals : [] },
    }).unwrap();
    navigation.goBack();
  });

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSave}>
      <Text variant="bodySmall" color="textSecondary">
        {t('hours.introduction')}
      </Text>
      {userId ? (
        <Card>
          <FormSwitchItem
            control={form.control}
            name="isBookable"
            title={t('hours.bookable')}
            subtitle={t('hours.bookableHint')}
          />
          {values.isBookable && (
            <FormSwitchItem
              control={form.control}
              name="isInherited"
              title={t('hours.inherited')}
            />
          )}
        </Card>
      ) : null}
      {values.isBookable && !values.isInherited && (
        <Controller
          control={form.control}
          name="intervals"
          render={({ field, fieldState }) => (
            <WeeklyHoursField
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {!userId && (
        <>
          <SectionHeader title={t('hours.team')} />
          <ListGroup>
            {members.map(member => (
              <ListItem
                key={member.id}
                title={member.name}
                subtitle={describeHours(member.id)}
                leading={<MemberAvatar member={member} size={32} />}
                onPress={() =>
                  navigation.dispatch(StackActions.push('WorkingHours', { userId: member.id }))
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </FormBody>
  );
};
