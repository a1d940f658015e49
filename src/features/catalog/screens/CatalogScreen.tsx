import { FlashList } from '@shopify/flash-list';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListCatalogItemsQuery } from '@core/api';
import { useAccount, useWorkspace } from '@core/session/sessionHooks';
import { ExpiredPlanBanner } from '@features/planStatus';
import {
  AppBar,
  Button,
  ContentPlaceholder,
  ListGroupCell,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import type { ScreenProps } from '@shared/types/navigation';

import { CatalogItemRow } from '../components/CatalogItemRow';

export const CatalogScreen: React.FC<ScreenProps<'Catalog'>> = ({ navigation }) => {
  const { t } = useTranslation(['catalog', 'common']);
  const insets = useSafeAreaInsets();
  const { user, permissions } = useAccount();
  const isPlanExpired = useWorkspace().planStatus === 'expired';
  const canEdit = permissions.editCatalog && !isPlanExpired;
  const catalogQuery = useListCatalogItemsQuery();
  const openEditor = (itemId?: string) => navigation.navigate('CatalogItemEditor', { itemId });
  const importButton =
    canEdit && user.role !== 'agent' ? (
      <Button
        variant="text"
        icon="tray-arrow-down"
        label={t('import')}
        onPress={() => navigation.navigate('Import', { kind: 'catalog' })}
      />
    ) : undefined;

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('title')}
          trailing={
            canEdit && <Button variant="text" label={t('common:add')} onPress={openEditor} />
          }
        />
      }>
      <ExpiredPlanBanner />
      <QueryBoundary query={catalogQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <ScreenScrollView>
              <ContentPlaceholder
                illustration="book-open-outline"
                tone="success"
                title={t('empty.title')}
                message={t('introduction')}
                action={
                  canEdit ? { label: t('empty.add'), icon: 'plus', onPress: openEditor } : undefined
                }
              />
              {importButton}
            </ScreenScrollView>
          ) : (
            <FlashList
              data={items}
              keyExtractor={item => item.id}
              contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
              ListHeaderComponent={
                <Text variant="bodySmall" color="textSecondary" style={styles.introduction}>
                  {t('introduction')}
                </Text>
              }
              ListFooterComponent={importButton}
              renderItem={({ item, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
                  <CatalogItemRow
                    item={item}
                    onPress={canEdit ? () => openEditor(item.id) : undefined}
                  />
                </ListGroupCell>
              )}
            />
          )
        }
      </QueryBoundary>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  introduction: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
