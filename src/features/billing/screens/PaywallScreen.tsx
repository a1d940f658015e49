import { useIsFocused } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useIsOwner, useMembers, useWorkspace } from '@core/session/sessionHooks';
import { Button, Card, IconTile, ListItem, MemberAvatar, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import type { ScreenProps } from '@shared/types/navigation';

import { PaywallLayout } from '../components/PaywallLayout';
import { PlanPicker } from '../components/PlanPicker';
import { StoreLinks } from '../components/StoreLinks';
import { usePlans } from '../hooks/usePlans';
import { usePriceFormatter } from '../hooks/usePriceFormatter';
import { usePurchase } from '../hooks/usePurchase';

const DEFAULT_SEATS = 3;
const BENEFITS = [
  { name: 'assistant', icon: 'creation', tone: 'ai' },
  { name: 'channels', icon: 'message-text-outline', tone: 'primary' },
  { name: 'crm', icon: 'chart-box-outline', tone: 'success' },
] as const;

export const PaywallScreen: React.FC<ScreenProps<'Paywall'>> = ({ navigation }) => {
  const { t } = useTranslation('billing');
  const isOwner = useIsOwner();
  const isFocused = useIsFocused();
  const owner = useMembers().find(member => member.role === 'owner');
  const { planSeats, planStatus } = useWorkspace();
  const plansQuery = usePlans();
  const formatPrice = usePriceFormatter();
  const { purchasePlan, pendingAction } = usePurchase();
  const [selectedSeats, setSelectedSeats] = useState(planSeats || DEFAULT_SEATS);
  const plan = plansQuery.plans.find(({ seats }) => seats === selectedSeats);

  useEffect(() => {
    if (isFocused && planStatus !== 'expired') {
      navigation.goBack();
    }
  }, [isFocused, navigation, planStatus]);

  if (!isOwner) {
    return (
      <PaywallLayout
        title={t('askOwner')}
        introduction={t('paywall.ended')}
        footer={
          <Button
            icon="email-outline"
            label={t('paywall.emailOwner')}
            isDisabled={!owner}
            onPress={() => Linking.openURL(`mailto:${owner?.email}`)}
          />
        }>
        {owner && (
          <Card>
            <ListItem
              title={owner.name}
              subtitle={owner.email}
              leading={<MemberAvatar member={owner} size={40} />}
            />
          </Card>
        )}
      </PaywallLayout>
    );
  }
  const hasPurchasedPlan = planSeats > 0;
  return (
    <PaywallLayout
      title={hasPurchasedPlan ? t('paywall.renewTitle') : t('paywall.title')}
      introduction={hasPurchasedPlan ? t('paywall.ended') : undefined}
      footer={
        <>
          {selectedSeats < planSeats && (
            <Text variant="caption" color="warning" align="center">
              {t('paywall.fewerSeats')}
            </Text>
          )}
          <Button
            label={
              plan
                ? t('paywall.subscribeFor', { price: formatPrice(plan.price, plan.currency) })
                : t('paywall.subscribe')
            }
            isDisabled={!plan}
            isLoading={pendingAction === 'purchase'}
            onPress={() => purchasePlan(selectedSeats)}
          />
          <StoreLinks />
        </>
      }>
      {!hasPurchasedPlan && (
        <View style={styles.benefits}>
          {BENEFITS.map(({ name, icon, tone }) => (
            <Row key={name}>
              <IconTile icon={icon} tone={tone} size={26} />
              <Text style={styles.benefit}>{t(`paywall.benefits.${name}`)}</Text>
            </Row>
          ))}
        </View>
      )}
      <PlanPicker
        plansQuery={plansQuery}
        selectedSeats={selectedSeats}
        onSelect={setSelectedSeats}
      />
    </PaywallLayout>
  );
};

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  benefit: { flex: 1 },
});
