import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner, useWorkspace } from '@core/session/sessionHooks';
import { Banner } from '@shared/components';

/** Explains a failed renewal or the read-only state without a plan; otherwise empty. */
export const PlanBanner: React.FC = () => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { planStatus } = useWorkspace();
  if (planStatus === 'active') {
    return null;
  }
  const isExpired = planStatus === 'expired';
  const handlePress = () => navigation.navigate(isExpired ? 'Paywall' : 'Subscription');
  return (
    <Banner
      tone="warning"
      icon={isExpired ? 'lock-outline' : 'credit-card-clock-outline'}
      title={isOwner ? t(`${planStatus}.title`) : t('askOwner')}
      message={t(`${planStatus}.message`)}
      action={isOwner ? { label: t(`${planStatus}.action`), onPress: handlePress } : undefined}
    />
  );
};
