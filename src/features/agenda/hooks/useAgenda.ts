import { useMemo, useState } from 'react';

import { useGetAgendaQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT } from '@core/services/dateTimePicker';
import { useAccount, useMembers, useWorkspace } from '@core/session/sessionHooks';
import { useCurrentTime } from '@shared/hooks';

import { addDays, buildGridColumn, getWeekStart, listWeekDates } from '../services/gridLayout';

export type AgendaView = 'day' | 'week';

const MAX_DAY_COLUMN_COUNT = 3;

export function useToday(): string {
  return useFormatters().toWorkspaceTime(useCurrentTime()).format(DATE_FORMAT);
}

function useWeekQuery(date: string) {
  return useGetAgendaQuery({ from: getWeekStart(date), dayCount: 7 });
}

/** Keeps this week and the next in the cache, so that they are readable offline. */
export function useAgendaPrefetch() {
  const today = useFormatters().toWorkspaceTime(Date.now()).format(DATE_FORMAT);
  useWeekQuery(today);
  useWeekQuery(addDays(today, 7));
}

export function useAgenda() {
  const { timeZone } = useWorkspace();
  const [view, setView] = useState<AgendaView>('day');
  const [date, setDate] = useState(useToday());
  const [ownerId, setOwnerId] = useState(useAccount().user.id);
  const weekQuery = useWeekQuery(date);
  const agenda = weekQuery.currentData;
  const allMembers = useMembers();

  const members = useMemo(
    () =>
      allMembers.filter(
        member =>
          member.active ||
          agenda?.appointments.some(appointment => appointment.ownerId === member.id),
      ),
    [agenda, allMembers],
  );

  const columns = useMemo(() => {
    if (!agenda) {
      return undefined;
    }
    if (view === 'week') {
      return listWeekDates(date).map(weekDate =>
        buildGridColumn(agenda, weekDate, ownerId, timeZone),
      );
    }
    // A larger team is shown in groups; the selected member's group is the visible one.
    const ownerIndex = Math.max(
      0,
      members.findIndex(member => member.id === ownerId),
    );
    const firstIndex = ownerIndex - (ownerIndex % MAX_DAY_COLUMN_COUNT);
    return members
      .slice(firstIndex, firstIndex + MAX_DAY_COLUMN_COUNT)
      .map(member => buildGridColumn(agenda, date, member.id, timeZone));
  }, [agenda, date, members, ownerId, timeZone, view]);

  return {
    view,
    setView,
    date,
    setDate,
    ownerId,
    setOwnerId,
    members,
    hasMemberChips: members.length > (view === 'week' ? 1 : MAX_DAY_COLUMN_COUNT),
    columnsQuery: { ...weekQuery, data: columns },
  };
}
