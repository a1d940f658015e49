import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBusinessProfileQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';

import { BusinessProfileForm } from '../components/BusinessProfileForm';

export const BusinessProfileScreen: React.FC = () => {
  const { t } = useTranslation('account');
  const profileQuery = useGetBusinessProfileQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <ScreenContainer header={<AppBar title={t('business.title')} />}>
      <QueryBoundary query={profileQuery} skeleton={<FormSkeleton />}>
        {profile => <BusinessProfileForm profile={profile} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
