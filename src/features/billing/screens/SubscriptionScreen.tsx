import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSubscriptionQuery } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import {
  AppBar,
  Button,
  QueryBoundary,
  ScreenContainer,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
} from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { PlanPicker } from '../components/PlanPicker';
import { StoreLinks } from '../components/StoreLinks';
import { SubscriptionSummary } from '../components/SubscriptionSummary';
import { usePlans } from '../hooks/usePlans';
import { usePurchase } from '../hooks/usePurchase';

export const SubscriptionScreen: React.FC<ScreenProps<'Subscription'>> = ({ navigation }) => {
  const { t } = useTranslation('billing');
  const { planSeats, planStatus } = useWorkspace();
  const subscriptionQuery = useGetSubscriptionQuery();
  const plansQuery = usePlans();
  const { purchasePlan, pendingAction } = usePurchase();
  const [selectedSeats, setSelectedSeats] = useState(planSeats);

  const handlePurchase = async () => {
    const subscription = await purchasePlan(selectedSeats);
    if (subscription?.renewalSeats) {
      navigation.navigate('Downgrade');
    }
  };
  const changeKey = selectedSeats > planSeats ? 'upgrade' : 'switch';

  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      <QueryBoundary query={subscriptionQuery}>
        {subscription => {
          const isSubscribed =
            planStatus !== 'expired' &&
            subscription.willRenew &&
            selectedSeats === (subscription.renewalSeats ?? planSeats);
          const isAvailable = plansQuery.plans.some(plan => plan.seats === selectedSeats);
          return (
            <>
              <ScreenScrollView>
                <SubscriptionSummary subscription={subscription} />
                <SectionHeader title={t('changePlan')} />
                <PlanPicker
                  plansQuery={plansQuery}
                  selectedSeats={selectedSeats}
                  onSelect={setSelectedSeats}
                />
              </ScreenScrollView>
              <ScreenFooter>
                {isAvailable && !isSubscribed && (
                  <Button
                    label={t(selectedSeats === planSeats ? 'keep' : changeKey, {
                      count: selectedSeats,
                    })}
                    isLoading={pendingAction === 'purchase'}
                    onPress={handlePurchase}
                  />
                )}
                <StoreLinks />
              </ScreenFooter>
            </>
          );
        }}
      </QueryBoundary>
    </ScreenContainer>
  );
};
