import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListAppointmentsQuery } from '@core/api';
import { Button, ContentPlaceholder, ListGroup, QueryBoundary } from '@shared/components';
import { SPACING } from '@shared/constants';

import { AppointmentRow } from './AppointmentRow';

interface CustomerAppointmentsProps {
  customerId: string;
  cursor?: string;
}

/** A customer's appointments, latest first. Each page renders the next one on request. */
export const CustomerAppointments: React.FC<CustomerAppointmentsProps> = ({
  customerId,
  cursor,
}) => {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const appointmentsQuery = useListAppointmentsQuery({ customerId, cursor });
  const [isExpanded, setIsExpanded] = useState(false);
  const bookAction = {
    label: t('editor.book'),
    onPress: () => navigation.navigate('AppointmentEditor', { customerId }),
  };

  return (
    <QueryBoundary query={appointmentsQuery}>
      {({ items, nextCursor }) =>
        items.length === 0 ? (
          <ContentPlaceholder
            illustration="calendar-blank-outline"
            title={t('noVisits.title')}
            message={t('noVisits.message')}
            action={bookAction}
          />
        ) : (
          <View style={styles.pages}>
            <ListGroup dividerInset={68}>
              {items.map(appointment => (
                <AppointmentRow key={appointment.id} appointment={appointment} />
              ))}
            </ListGroup>
            {nextCursor && !isExpanded ? (
              <Button variant="text" label={t('showEarlier')} onPress={() => setIsExpanded(true)} />
            ) : null}
            {nextCursor && isExpanded ? (
              <CustomerAppointments customerId={customerId} cursor={nextCursor} />
            ) : null}
          </View>
        )
      }
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({ pages: { gap: SPACING.md } });
