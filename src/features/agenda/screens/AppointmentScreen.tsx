import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAppointmentQuery } from '@core/api';
import { AppBar, Button, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { AppointmentDetails } from '../components/AppointmentDetails';

export const AppointmentScreen: React.FC<ScreenProps<'Appointment'>> = ({ navigation, route }) => {
  const { t } = useTranslation(['agenda', 'common']);
  const { appointmentId } = route.params;
  const appointmentQuery = useGetAppointmentQuery({ id: appointmentId });
  const editButton = appointmentQuery.data && (
    <Button
      variant="text"
      label={t('common:edit')}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
    />
  );
  return (
    <ScreenContainer header={<AppBar title={t('appointment')} trailing={editButton} />}>
      <QueryBoundary query={appointmentQuery}>
        {appointment => <AppointmentDetails appointment={appointment} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
