import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@core/session/sessionHooks';
import { IconTile, ListGroup, ListItem, SectionHeader } from '@shared/components';

export const ScheduleSettingsSection: React.FC = () => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { user, permissions } = useAccount();
  return (
    <>
      <SectionHeader title={t('section')} />
      <ListGroup>
        <ListItem
          title={t('hours.title')}
          leading={<IconTile icon="clock-outline" tone="primary" />}
          onPress={() =>
            navigation.navigate('WorkingHours', {
              userId: user.role === 'agent' ? user.id : undefined,
            })
          }
        />
        <ListItem
          title={t('timeOff.title')}
          leading={<IconTile icon="beach" tone="hot" />}
          onPress={() => navigation.navigate('TimeOff')}
        />
        {permissions.editCatalog && (
          <ListItem
            title={t('bookingRules.title')}
            leading={<IconTile icon="account-clock-outline" tone="accent" />}
            onPress={() => navigation.navigate('BookingRules')}
          />
        )}
      </ListGroup>
    </>
  );
};
