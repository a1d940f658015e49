import { FlashList } from '@shopify/flash-list';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListBookingRulesQuery, useListCatalogItemsQuery } from '@core/api';
import type { BookingRule } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMembers, useWorkspace } from '@core/session/sessionHooks';
import { ExpiredPlanBanner } from '@features/planStatus';
import {
  AppBar,
  ContentPlaceholder,
  IconTile,
  ListGroupCell,
  ListItem,
  QueryBoundary,
  ScreenContainer,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import type { ScreenProps } from '@shared/types/navigation';
import { getFirstName, getLocalizedText, selectToneForId } from '@shared/utils';

import { BookingRuleSheet } from '../components/BookingRuleSheet';

interface ServiceRule {
  serviceName: string;
  rule: BookingRule;
}

export const BookingRulesScreen: React.FC<ScreenProps<'BookingRules'>> = ({ navigation }) => {
  const { t } = useTranslation('schedule');
  const { formatDuration } = useFormatters();
  const { defaultLang } = useWorkspace();
  const members = useMembers();
  const catalogQuery = useListCatalogItemsQuery();
  const rulesQuery = useListBookingRulesQuery();
  const [editedService, setEditedService] = useState<ServiceRule | null>(null);

  const rules = rulesQuery.data?.items;
  const services =
    rules &&
    catalogQuery.data?.items.map(item => ({
      serviceName: getLocalizedText(item.name, defaultLang),
      rule: rules.find(rule => rule.catalogItemId === item.id) ?? {
        catalogItemId: item.id,
        performerIds: [],
        bufferMin: 0,
      },
    }));

  const describeRule = ({ performerIds, bufferMin }: BookingRule) => {
    const performers =
      members
        .filter(member => performerIds.includes(member.id))
        .map(member => getFirstName(member.name))
        .join(', ') || t('bookingRules.everyone');
    return bufferMin > 0
      ? t('bookingRules.summary', { performers, buffer: formatDuration(bufferMin) })
      : performers;
  };

  return (
    <ScreenContainer header={<AppBar title={t('bookingRules.title')} />}>
      <ExpiredPlanBanner />
      <QueryBoundary query={{ ...(catalogQuery.data ? rulesQuery : catalogQuery), data: services }}>
        {items =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="account-clock-outline"
              tone="accent"
              title={t('bookingRules.emptyTitle')}
              message={t('bookingRules.introduction')}
              action={{
                label: t('bookingRules.openCatalog'),
                onPress: () => navigation.navigate('Catalog'),
              }}
            />
          ) : (
            <FlashList
              data={items}
              keyExtractor={item => item.rule.catalogItemId}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <Text variant="bodySmall" color="textSecondary" style={styles.introduction}>
                  {t('bookingRules.introduction')}
                </Text>
              }
              renderItem={({ item, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
                  <ListItem
                    title={item.serviceName}
                    subtitle={describeRule(item.rule)}
                    leading={
                      <IconTile
                        icon="tag-outline"
                        tone={selectToneForId(item.rule.catalogItemId)}
                      />
                    }
                    onPress={() => setEditedService(item)}
                  />
                </ListGroupCell>
              )}
            />
          )
        }
      </QueryBoundary>
      {editedService && (
        <BookingRuleSheet {...editedService} onClose={() => setEditedService(null)} />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: 2 * SPACING.xxl },
  introduction: { paddingVertical: SPACING.md },
});
