import { useNavigation } from '@react-navigation/native';
import React from 'react';

import { QueryBoundary, ScreenContainer } from '@shared/components';
import { useHaptics } from '@shared/hooks';

import { AgendaActions } from '../components/AgendaActions';
import { AgendaHeader } from '../components/AgendaHeader';
import { GridSkeleton } from '../components/GridSkeleton';
import { OwnerHeadings } from '../components/OwnerHeadings';
import { TimeGrid } from '../components/TimeGrid';
import { useAgenda } from '../hooks/useAgenda';
import { useToday } from '../hooks/useToday';
import { addDays } from '../services/gridLayout';

export const AgendaScreen: React.FC = () => {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const today = useToday();
  const agenda = useAgenda();
  const { view, date, setDate, selectedOwnerId } = agenda;

  const handleSwipe = (direction: number) => {
    haptics.playSelection();
    setDate(addDays(date, direction * (view === 'week' ? 7 : 1)));
  };

  const handleDayPress = (pressedDate: string) => {
    setDate(pressedDate);
    agenda.setView('day');
  };

  return (
    <ScreenContainer header={<AgendaHeader agenda={agenda} />}>
      <QueryBoundary query={agenda.columnsQuery} skeleton={<GridSkeleton />}>
        {columns => (
          <>
            {view === 'day' && <OwnerHeadings columns={columns} />}
            <TimeGrid
              view={view}
              columns={columns}
              onSwipe={handleSwipe}
              onDayPress={handleDayPress}
              onTimePress={(column, time) =>
                navigation.navigate('AppointmentEditor', {
                  date: column.date,
                  time,
                  ownerId: column.ownerId,
                })
              }
            />
          </>
        )}
      </QueryBoundary>
      <AgendaActions
        onTodayPress={date === today ? undefined : () => setDate(today)}
        onAddPress={() =>
          navigation.navigate('AppointmentEditor', {
            date: date < today ? today : date,
            ownerId: selectedOwnerId,
          })
        }
      />
    </ScreenContainer>
  );
};
