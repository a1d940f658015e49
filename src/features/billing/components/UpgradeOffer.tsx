import React from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@core/session/sessionHooks';
import { Button } from '@shared/components';

import { usePlans } from '../hooks/usePlans';
import { usePurchase } from '../hooks/usePurchase';
import { PlanCard } from './PlanCard';

interface UpgradeOfferProps {
  onUpgraded(): void;
}

/** Offers the next larger plan, if there is one. */
export const UpgradeOffer: React.FC<UpgradeOfferProps> = ({ onUpgraded }) => {
  const { t } = useTranslation('billing');
  const { planSeats } = useWorkspace();
  const plan = usePlans().plans.find(({ seats }) => seats > planSeats);
  const { purchasePlan, pendingAction } = usePurchase();
  if (!plan) {
    return null;
  }

  const handleUpgrade = async () => {
    if (await purchasePlan(plan.seats)) {
      onUpgraded();
    }
  };
  return (
    <>
      <PlanCard isSelected plan={plan} />
      <Button
        label={t('upgrade', { count: plan.seats })}
        isLoading={pendingAction === 'purchase'}
        onPress={handleUpgrade}
      />
    </>
  );
};
