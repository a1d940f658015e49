import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Subscription } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useServices } from '@core/services/ServicesContext';
import { useWorkspace } from '@core/session/sessionHooks';
import { Banner, Icon, ListGroup, ListItem, Row, Tag, Text } from '@shared/components';
import { SPACING } from '@shared/constants';

interface SubscriptionSummaryProps {
  subscription: Subscription;
}

export const SubscriptionSummary: React.FC<SubscriptionSummaryProps> = ({
  subscription: { store, willRenew, expiresAt, renewalSeats },
}) => {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const { billing } = useServices();
  const { formatDate } = useFormatters();
  const { planSeats, planStatus, planRenewsAt } = useWorkspace();
  const isActive = planStatus === 'active';
  const date = formatDate(planRenewsAt);

  return (
    <>
      <ListGroup dividerInset={0}>
        <View style={styles.summary}>
          <Row style={styles.heading}>
            <Text variant="headline">{t('seats', { count: planSeats })}</Text>
            <Tag
              tone={isActive ? 'success' : 'warning'}
              icon={isActive ? 'check' : 'alert-circle'}
              label={t(`statuses.${planStatus}`)}
            />
          </Row>
          <Text variant="bodySmall" color="textSecondary">
            {isActive
              ? t(willRenew ? 'renews' : 'ends', { date })
              : t(`${planStatus}.instruction`, { date: formatDate(expiresAt) })}
          </Text>
        </View>
        {store && (
          <ListItem
            title={t(`manage.${store}`)}
            titleColor="primaryText"
            hasChevron={false}
            trailing={<Icon name="open-in-new" size={18} color="primaryText" />}
            onPress={billing.openManagement}
          />
        )}
      </ListGroup>
      {renewalSeats ? (
        <Banner
          tone="primary"
          icon="calendar-arrow-right"
          title={t('downgrade.pending', { count: renewalSeats, date })}
          message={t('downgrade.pendingMessage')}
          action={{ label: t('common:choose'), onPress: () => navigation.navigate('Downgrade') }}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 2, padding: SPACING.lg },
  heading: { justifyContent: 'space-between' },
});
