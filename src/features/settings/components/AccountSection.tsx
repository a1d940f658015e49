import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@core/session/sessionHooks';
import { useSignOut } from '@features/auth';
import { IconTile, ListGroup, ListItem, SectionHeader, Tag } from '@shared/components';

import { LanguageItem } from './LanguageItem';

export const AccountSection: React.FC = () => {
  const { t } = useTranslation(['settings', 'account', 'auth', 'notifications']);
  const navigation = useNavigation();
  const { user, isEmailVerified } = useAccount();
  const { confirmSignOut } = useSignOut();
  return (
    <>
      <SectionHeader title={t('you')} />
      <ListGroup>
        <ListItem
          title={t('account:profile.title')}
          leading={<IconTile icon="account-outline" tone="primary" />}
          trailing={
            !isEmailVerified && <Tag tone="primary" label={t('account:verification.submit')} />
          }
          onPress={() => navigation.navigate('Profile')}
        />
        <ListItem
          title={t('notifications:title')}
          value={user.pushEnabled ? t('notifications:on') : t('notifications:off')}
          leading={<IconTile icon="bell-outline" tone="warning" />}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageItem />
        <ListItem
          title={t('signOut')}
          leading={<IconTile icon="logout" tone="neutral" />}
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <ListItem
          title={t('auth:deletion.action')}
          titleColor="error"
          leading={<IconTile icon="trash-can-outline" tone="error" />}
          hasChevron={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
};
