import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMemberWorkloadQuery } from '@core/api';
import { QueryBoundary } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { DeactivationForm } from '../components/DeactivationForm';
import { MemberScreenFrame } from '../components/MemberScreenFrame';

export const DeactivateMemberScreen: React.FC<ScreenProps<'DeactivateMember'>> = ({ route }) => {
  const { t } = useTranslation('team');
  const { userId } = route.params;
  const workloadQuery = useGetMemberWorkloadQuery(
    { id: userId },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <MemberScreenFrame title={t('deactivation.title')} userId={userId}>
      {member => (
        <QueryBoundary query={workloadQuery}>
          {workload => <DeactivationForm member={member} workload={workload} />}
        </QueryBoundary>
      )}
    </MemberScreenFrame>
  );
};
