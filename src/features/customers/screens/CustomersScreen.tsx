import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountCustomersQuery } from '@core/api';
import type { Customer } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { DealSheet, PipelineView } from '@features/pipeline';
import {
  IconButton,
  LargeHeader,
  OverflowMenu,
  ScreenContainer,
  SearchBar,
  SegmentedControl,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useBackHandler, useSheetState } from '@shared/hooks';

import { CustomerList } from '../components/CustomerList';
import { CustomerPickerSheet } from '../components/CustomerPickerSheet';

const SEGMENTS = ['people', 'pipeline'] as const;

export const CustomersScreen: React.FC = () => {
  const { t } = useTranslation(['customers', 'pipeline', 'quotes', 'payments', 'spreadsheets']);
  const navigation = useNavigation();
  const { user, permissions } = useAccount();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('people');
  const [searchText, setSearchText] = useState('');
  const { data: counts } = useCountCustomersQuery();
  const customerSheet = useSheetState();
  const dealSheet = useSheetState<Customer>();
  const isCustomerListVisible = segment === 'people';
  useBackHandler(useIsFocused() && isCustomerListVisible && searchText !== '', () =>
    setSearchText(''),
  );

  const actions = (
    <>
      <OverflowMenu
        title={t('title')}
        actions={[
          {
            icon: 'file-document-outline',
            label: t('quotes:title'),
            onPress: () => navigation.navigate('Quotes', {}),
          },
          {
            icon: 'credit-card-outline',
            label: t('payments:title'),
            onPress: () => navigation.navigate('PaymentLinks'),
          },
          {
            icon: 'trophy-outline',
            label: t('menu.closedDeals'),
            onPress: () => navigation.navigate('Deals', {}),
          },
          permissions.editPipeline && {
            icon: 'view-column-outline',
            label: t('menu.editPipeline'),
            onPress: () => navigation.navigate('PipelineSettings'),
          },
          user.role !== 'agent' && {
            icon: 'swap-vertical',
            label: t('spreadsheets:title'),
            onPress: () => navigation.navigate('ImportExport'),
          },
        ]}
      />
      {isCustomerListVisible ? (
        <IconButton
          variant="tonal"
          icon="account-plus-outline"
          label={t('newCustomer')}
          onPress={() => navigation.navigate('CustomerEditor', {})}
        />
      ) : (
        <IconButton
          variant="tonal"
          icon="plus"
          label={t('pipeline:newDeal')}
          onPress={customerSheet.openSheet}
        />
      )}
    </>
  );

  return (
    <ScreenContainer
      header={
        <>
          <LargeHeader title={t('title')} trailing={actions} />
          <View style={styles.controls}>
            <SegmentedControl
              segments={SEGMENTS.map(value => ({ value, label: t(`segments.${value}`) }))}
              value={segment}
              onChange={setSegment}
            />
            {isCustomerListVisible && (
              <SearchBar
                value={searchText}
                placeholder={
                  counts?.total ? t('searchCount', { count: counts.total }) : t('search')
                }
                onChangeText={setSearchText}
              />
            )}
          </View>
        </>
      }>
      {isCustomerListVisible ? (
        <CustomerList
          searchText={searchText}
          counts={counts}
          onSearchClear={() => setSearchText('')}
        />
      ) : (
        <PipelineView onAddPress={customerSheet.openSheet} />
      )}
      <CustomerPickerSheet
        {...customerSheet.sheetProps}
        title={t('picker.dealTitle')}
        onSelect={dealSheet.openSheet}
      />
      {dealSheet.subject && (
        <DealSheet
          key={dealSheet.key}
          {...dealSheet.sheetProps}
          deal={{ customerId: dealSheet.subject.id, customerName: dealSheet.subject.name }}
        />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
