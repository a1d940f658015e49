import { useState } from 'react';

import { useListDepartmentsQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useAccount } from '@core/session/sessionHooks';
import { useCurrentTime } from '@shared/hooks';

import { formatIsoDate, resolvePreset } from '../services/dateRange';
import type { DateRange, RangePreset } from '../services/dateRange';

export function useReportFilters() {
  const { user } = useAccount();
  const { toWorkspaceTime } = useFormatters();
  const today = formatIsoDate(toWorkspaceTime(useCurrentTime()));
  const [period, setPeriod] = useState<RangePreset | DateRange>('last30Days');
  const [departmentId, setDepartmentId] = useState<string>();
  const departments = (useListDepartmentsQuery().data?.items ?? []).filter(
    ({ id }) => user.role === 'owner' || user.departmentIds.includes(id),
  );

  return {
    today,
    preset: typeof period === 'string' ? period : undefined,
    range: typeof period === 'string' ? resolvePreset(period, today) : period,
    setPeriod,
    departments,
    // Undefined once the selected department is deleted or the member has left it.
    department: departments.find(({ id }) => id === departmentId),
    setDepartmentId,
  };
}

export type ReportFilters = ReturnType<typeof useReportFilters>;
