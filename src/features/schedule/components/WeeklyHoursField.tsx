import React from 'react';

import type { WorkingInterval } from '@core/api';
import { Banner, ListGroup } from '@shared/components';
import { SPACING } from '@shared/constants';

import { DEFAULT_SHIFT } from '../services/shifts';
import { WeekdayHours } from './WeekdayHours';

interface WeeklyHoursFieldProps {
  value: WorkingInterval[];
  errorMessage?: string;
  onChange(value: WorkingInterval[]): void;
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** What a new workspace is asked to confirm. */
export const DEFAULT_WORKING_HOURS: WorkingInterval[] = WEEKDAYS.slice(0, 5).map(weekday => ({
  weekday,
  ...DEFAULT_SHIFT,
}));

export const WeeklyHoursField: React.FC<WeeklyHoursFieldProps> = ({
  value,
  errorMessage,
  onChange,
}) => (
  <>
    {errorMessage ? <Banner tone="error" icon="alert-circle" title={errorMessage} /> : null}
    <ListGroup dividerInset={SPACING.lg}>
      {WEEKDAYS.map(weekday => (
        <WeekdayHours
          key={weekday}
          weekday={weekday}
          shifts={value.filter(shift => shift.weekday === weekday)}
          onChange={shifts =>
            onChange([...value.filter(shift => shift.weekday !== weekday), ...shifts])
          }
        />
      ))}
    </ListGroup>
  </>
);
