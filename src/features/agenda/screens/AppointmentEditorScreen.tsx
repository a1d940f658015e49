import { skipToken } from '@reduxjs/toolkit/query';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAppointmentQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { AppointmentForm } from '../components/AppointmentForm';

export const AppointmentEditorScreen: React.FC<ScreenProps<'AppointmentEditor'>> = ({
  route: { params },
}) => {
  const { t } = useTranslation('agenda');
  const appointmentQuery = useGetAppointmentQuery(
    params.appointmentId ? { id: params.appointmentId } : skipToken,
  );
  return (
    <ScreenContainer
      header={
        <AppBar title={params.appointmentId ? t('editor.editTitle') : t('editor.newTitle')} />
      }>
      {params.appointmentId ? (
        <QueryBoundary query={appointmentQuery} skeleton={<FormSkeleton />}>
          {appointment => <AppointmentForm appointment={appointment} params={params} />}
        </QueryBoundary>
      ) : (
        <AppointmentForm params={params} />
      )}
    </ScreenContainer>
  );
};
