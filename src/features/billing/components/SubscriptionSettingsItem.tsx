import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSubscriptionQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useWorkspace } from '@core/session/sessionHooks';
import { IconTile, ListItem, Tag } from '@shared/components';

export const SubscriptionSettingsItem: React.FC = () => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { planStatus, planRenewsAt } = useWorkspace();
  const { data: subscription } = useGetSubscriptionQuery();
  const isActive = planStatus === 'active';
  return (
    <ListItem
      title={t('title')}
      leading={<IconTile icon="credit-card-outline" tone="success" />}
      value={
        isActive && subscription
          ? t(subscription.willRenew ? 'renews' : 'ends', { date: formatDate(planRenewsAt) })
          : undefined
      }
      trailing={!isActive && <Tag tone="warning" label={t(`statuses.${planStatus}`)} />}
      onPress={() => navigation.navigate(planStatus === 'expired' ? 'Paywall' : 'Subscription')}
    />
  );
};
