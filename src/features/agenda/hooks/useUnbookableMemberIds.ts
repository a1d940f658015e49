import { useMemo } from 'react';

import { useGetWorkingHoursQuery } from '@core/api';

/** The members who take no appointments: their own working hours are empty. */
export function useUnbookableMemberIds(): string[] {
  const members = useGetWorkingHoursQuery().data?.members;
  return useMemo(
    () =>
      members?.filter(({ intervals }) => intervals.length === 0).map(({ userId }) => userId) ?? [],
    [members],
  );
}
