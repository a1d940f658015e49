import moment from 'moment-timezone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkingInterval } from '@core/api';
import { IconButton, Row, Switch, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';

import { addShift, DEFAULT_SHIFT, END_OF_DAY } from '../services/shifts';
import { TimeChip } from './TimeChip';

interface WeekdayHoursProps {
  weekday: number;
  shifts: WorkingInterval[];
  onChange(shifts: WorkingInterval[]): void;
}

const MIDNIGHT = '00:00';

export const WeekdayHours: React.FC<WeekdayHoursProps> = ({ weekday, shifts, onChange }) => {
  const { t } = useTranslation('schedule');
  const date = moment.utc().isoWeekday(weekday);
  const day = date.format('dddd');
  const updateShift = (index: number, fields: Partial<WorkingInterval>) =>
    onChange(
      shifts.map((shift, shiftIndex) => (shiftIndex === index ? { ...shift, ...fields } : shift)),
    );

  return (
    <Row style={styles.day}>
      <Row style={styles.line}>
        <Switch
          label={day}
          value={shifts.length > 0}
          onValueChange={isOpen => onChange(isOpen ? [{ weekday, ...DEFAULT_SHIFT }] : [])}
        />
        <Text weight="600" style={styles.dayName}>
          {date.format('ddd')}
        </Text>
      </Row>
      <View style={styles.shifts}>
        {shifts.length === 0 && (
          <Row style={[styles.line, styles.closed]}>
            <Text color="textTertiary">{t('hours.closed')}</Text>
          </Row>
        )}
        {shifts.map(({ start, end }, index) => (
          <Row key={index} gap="xs">
            <TimeChip
              label={t('hours.start', { day })}
              value={start}
              onChange={time => updateShift(index, { start: time })}
            />
            <Text color="textTertiary">–</Text>
            <TimeChip
              label={t('hours.end', { day })}
              value={end === END_OF_DAY ? MIDNIGHT : end}
              onChange={time => updateShift(index, { end: time === MIDNIGHT ? END_OF_DAY : time })}
            />
            {index === 0 ? (
              <IconButton
                icon="plus"
                label={t('hours.addShift', { day })}
                onPress={() => onChange(addShift(shifts))}
              />
            ) : (
              <IconButton
                icon="close"
                label={t('hours.removeShift', { day })}
                onPress={() => onChange(shifts.filter((_, shiftIndex) => shiftIndex !== index))}
              />
            )}
          </Row>
        ))}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  day: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 0,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // Equal widths make all days wrap alike.
  dayName: { minWidth: 34 },
  line: { minHeight: MIN_TOUCH_TARGET },
  closed: { paddingRight: SPACING.md },
  shifts: { marginLeft: 'auto' },
});
