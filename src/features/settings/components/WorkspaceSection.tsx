import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '@core/session/sessionHooks';
import { SubscriptionSettingsItem } from '@features/billing';
import { useSeatUsage } from '@features/team';
import { IconTile, ListGroup, ListItem, SectionHeader } from '@shared/components';

export const WorkspaceSection: React.FC = () => {
  const { t } = useTranslation(['team', 'account']);
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { usedSeats, planSeats } = useSeatUsage();
  return (
    <>
      <SectionHeader title={t('account:workspace')} />
      <ListGroup>
        <ListItem
          title={t('title')}
          value={
            isOwner && usedSeats > 0 && planSeats > 0
              ? t('seats', { used: usedSeats, count: planSeats })
              : undefined
          }
          leading={<IconTile icon="account-multiple-outline" tone="cold" />}
          onPress={() => navigation.navigate('Team')}
        />
        {isOwner && (
          <ListItem
            title={t('departments.settingsTitle')}
            leading={<IconTile icon="shield-account-outline" tone="accent" />}
            onPress={() => navigation.navigate('Departments')}
          />
        )}
        {isOwner && <SubscriptionSettingsItem />}
      </ListGroup>
    </>
  );
};
