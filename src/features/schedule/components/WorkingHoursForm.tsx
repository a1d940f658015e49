import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetWorkingHoursMutation } from '@core/api';
import type { WorkingHours } from '@core/api';
import { useMembers } from '@core/session/sessionHooks';
import {
  Button,
  Card,
  ListGroup,
  ListItem,
  MemberAvatar,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  Switch,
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
  const members = useMembers().filter(member => member.active);
  const [setWorkingHours] = useSetWorkingHoursMutation();
  const findOwnIntervals = (memberId: string | undefined) =>
    hours.members.find(member => member.userId === memberId)?.intervals;
  const form = useForm({
    defaultValues: {
      intervals: findOwnIntervals(userId) ?? hours.intervals,
      isInherited: userId !== undefined && !findOwnIntervals(userId),
    },
  });
  useDiscardGuard(form.formState);

  const handleSave = useFormSubmit(form, async ({ intervals, isInherited }) => {
    await setWorkingHours({
      setWorkingHoursRequest: { userId, intervals: isInherited ? null : intervals },
    }).unwrap();
    navigation.goBack();
  });

  return (
    <>
      <ScreenScrollView>
        <Text variant="bodySmall" color="textSecondary">
          {t('hours.introduction')}
        </Text>
        {userId ? (
          <Card>
            <Controller
              control={form.control}
              name="isInherited"
              render={({ field }) => (
                <ListItem
                  title={t('hours.inherited')}
                  trailing={
                    <Switch
                      label={t('hours.inherited')}
                      value={field.value}
                      onValueChange={field.onChange}
                    />
                  }
                />
              )}
            />
          </Card>
        ) : null}
        {!form.watch('isInherited') && (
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
                  subtitle={findOwnIntervals(member.id) ? t('hours.own') : t('hours.inherited')}
                  leading={<MemberAvatar member={member} size={32} />}
                  onPress={() =>
                    navigation.dispatch(StackActions.push('WorkingHours', { userId: member.id }))
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSave}
        />
      </ScreenFooter>
    </>
  );
};
