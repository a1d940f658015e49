import { useMemo, useState } from 'react';

import { useGetAgendaQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT } from '@core/services/dateTimePicker';
import { useAccount, useMembers, useWorkspace } from '@core/session/sessionHooks';

import { addDays, buildGridColumn, getWeekStart, listWeekDates } from '../services/gridLayout';
import { useToday } from './useToday';
import { useUnbookableMemberIds } from './useUnbookableMemberIds';

export type AgendaView = 'day' | 'week';

const MAX_DAY_COLUMN_COUNT = 3;

function useWeekQuery(date: string) {
  return useGetAgendaQuery({ from: getWeekStart(date), dayCount: 7 });
}

/** Keeps this week, the next and the working hours in the cache, so that they are readable offline. */
export function useAgendaPrefetch() {
  const today = useFormatters().toWorkspaceTime(Date.now()).format(DATE_FORMAT);
  useWeekQuery(today);
  useWeekQuery(addDays(today, 7));
  useUnbookableMemberIds();
}

export function useAgenda() {
  const { timeZone } = useWorkspace();
  const [view, setView] = useState<AgendaView>('day');
  const [date, setDate] = useState(useToday());
  const [selectedOwnerId, setOwnerId] = useState(useAccount().user.id);
  const weekQuery = useWeekQuery(date);
  const agenda = weekQuery.currentData;
  const allMembers = useMembers();
  const unbookableIds = useUnbookableMemberIds();

  const members = useMemo(() => {
    const owners = allMembers.filter(
      ({ id, active }) =>
        (active && !unbookableIds.includes(id)) ||
        agenda?.appointments.some(appointment => appointment.ownerId === id),
    );
    return owners.length > 0 ? owners : allMembers.filter(({ active }) => active);
  }, [agenda, allMembers, unbookableIds]);
  const ownerIndex = Math.max(
    0,
    members.findIndex(member => member.id === selectedOwnerId),
  );
  const ownerId = members[ownerIndex]?.id ?? selectedOwnerId;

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
    const firstIndex = ownerIndex - (ownerIndex % MAX_DAY_COLUMN_COUNT);
    return members
      .slice(firstIndex, firstIndex + MAX_DAY_COLUMN_COUNT)
      .map(member => buildGridColumn(agenda, date, member.id, timeZone));
  }, [agenda, date, members, ownerId, ownerIndex, timeZone, view]);

  return {
    view,
    setView,
    date,
    setDate,
    ownerId,
    /** Differs from `ownerId` while it is a member who has no column. */
    selectedOwnerId,
    setOwnerId,
    members,
    hasMemberChips: members.length > (view === 'week' ? 1 : MAX_DAY_COLUMN_COUNT),
    columnsQuery: { ...weekQuery, data: columns },
  };
}
