import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAppointmentQuery } from '@core/api';
import { AppBar, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { RescheduleForm } from '../components/RescheduleForm';

export const RescheduleScreen: React.FC<ScreenProps<'Reschedule'>> = ({ route }) => {
  const { t } = useTranslation('agenda');
  const appointmentQuery = useGetAppointmentQuery({ id: route.params.appointmentId });
  return (
    <ScreenContainer header={<AppBar title={t('reschedule.title')} />}>
      {appointmentQuery.data ? (
        <RescheduleForm appointment={appointmentQuery.data} />
      ) : (
        <QueryBoundary query={appointmentQuery}>{() => null}</QueryBoundary>
      )}
    </ScreenContainer>
  );
};
