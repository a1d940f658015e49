import React from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@core/services/ServicesContext';
import { useAccount } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import { Banner } from '@shared/components';

/** Appears while the system blocks notifications that the user has left on; otherwise empty. */
export const NotificationPermissionBanner: React.FC = () => {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const { pushEnabled } = useAccount().user;
  const isDenied = useAppSelector(state => state.session.isNotificationPermissionGranted === false);
  return pushEnabled && isDenied ? (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('denied.title')}
      message={t('denied.message')}
      action={{ label: t('openSettings'), onPress: notifications.openSettings }}
    />
  ) : null;
};
