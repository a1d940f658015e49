import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWorkingHoursQuery } from '@core/api';
import { useMember } from '@core/session/sessionHooks';
import { ExpiredPlanBanner } from '@features/planStatus';
import { AppBar, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';
import { getFirstName } from '@shared/utils';

import { WorkingHoursForm } from '../components/WorkingHoursForm';

export const WorkingHoursScreen: React.FC<ScreenProps<'WorkingHours'>> = ({ route }) => {
  const { t } = useTranslation('schedule');
  const { userId } = route.params;
  const member = useMember(userId);
  const hoursQuery = useGetWorkingHoursQuery();
  return (
    <ScreenContainer
      header={
        <AppBar
          title={
            member ? t('hours.memberTitle', { name: getFirstName(member.name) }) : t('hours.title')
          }
        />
      }>
      <ExpiredPlanBanner />
      <QueryBoundary query={hoursQuery}>
        {hours => <WorkingHoursForm hours={hours} userId={userId} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
