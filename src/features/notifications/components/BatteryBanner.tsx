import React, { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@core/services/ServicesContext';
import { Banner } from '@shared/components';

import { useForegroundEffect } from '../hooks/useForegroundEffect';

/** Appears while Android may suspend the connection that delivers notifications. */
export const BatteryBanner: React.FC = () => {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const [isRestricted, setIsRestricted] = useState(false);
  const checkRestriction = useCallback(() => {
    notifications.isBatteryRestricted().then(setIsRestricted);
  }, [notifications]);
  useEffect(checkRestriction, [checkRestriction]);
  useForegroundEffect(checkRestriction);

  return isRestricted ? (
    <Banner
      tone="warning"
      icon="battery-alert-variant-outline"
      title={t('battery.title')}
      message={t('battery.message')}
      action={{ label: t('openSettings'), onPress: notifications.openBatterySettings }}
    />
  ) : null;
};
