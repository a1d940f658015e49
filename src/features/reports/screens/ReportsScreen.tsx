import React from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@core/session/sessionHooks';
import { LargeHeader, NoPermission, ScreenContainer } from '@shared/components';

import { ReportDashboard } from '../components/ReportDashboard';

export const ReportsScreen: React.FC = () => {
  const { t } = useTranslation('reports');
  return useAccount().permissions.viewReports ? (
    <ReportDashboard />
  ) : (
    <ScreenContainer header={<LargeHeader title={t('title')} />}>
      <NoPermission />
    </ScreenContainer>
  );
};
