import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '@core/session/sessionHooks';
import { Banner, Card, Icon, PressableSurface, Skeleton, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useHaptics } from '@shared/hooks';

import type { usePlans } from '../hooks/usePlans';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';

interface PlanPickerProps {
  plansQuery: ReturnType<typeof usePlans>;
  selectedSeats: number;
  onSelect(seats: number): void;
}

const SKELETON_CARD_COUNT = 4;

export const PlanPicker: React.FC<PlanPickerProps> = ({
  plansQuery: { plans, isLoading, loadPlans },
  selectedSeats,
  onSelect,
}) => {
  const { t } = useTranslation(['billing', 'common']);
  const haptics = useHaptics();
  const { planSeats, planStatus } = useWorkspace();

  if (isLoading) {
    return (
      <Skeleton>
        <View style={styles.list}>
          {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
            <Card key={index} style={styles.skeletonCard} />
          ))}
        </View>
      </Skeleton>
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        tone="error"
        icon="store-alert-outline"
        title={t('plansFailed.title')}
        message={t('plansFailed.message')}
        action={{ label: t('common:retry'), onPress: loadPlans }}
      />
    );
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map(plan => {
        const isSelected = plan.seats === selectedSeats;
        return (
          <PressableSurface
            key={plan.seats}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onSelect(plan.seats);
            }}>
            <PlanCard
              plan={plan}
              isSelected={isSelected}
              isCurrent={planStatus !== 'expired' && plan.seats === planSeats}
              leading={
                <Icon
                  size={26}
                  name={isSelected ? 'record-circle' : 'circle-outline'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              }
            />
          </PressableSurface>
        );
      })}
      <Text variant="caption" color="textTertiary" align="center" style={styles.terms}>
        {t('renewalTerms')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  skeletonCard: { height: PLAN_CARD_HEIGHT },
  terms: { marginTop: SPACING.xs },
});
