import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Customer } from '@core/api';
import { CustomerAppointments } from '@features/appointments';
import { Divider, FilterTabs } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { CustomerActions } from './CustomerActions';
import { CustomerHistory } from './CustomerHistory';
import { CustomerLabels } from './CustomerLabels';
import { CustomerNotes } from './CustomerNotes';
import { CustomerOverview } from './CustomerOverview';
import { CustomerProfile } from './CustomerProfile';
import { CustomerSales } from './CustomerSales';

interface CustomerDetailsProps extends Pick<ScrollViewProps, 'onScroll'> {
  customer: Customer;
}

const TABS = ['overview', 'history', 'notes', 'sales', 'visits'] as const;

export const CustomerDetails: React.FC<CustomerDetailsProps> = ({ customer, onScroll }) => {
  const { t } = useTranslation('customers');
  const surfaceStyle = { backgroundColor: useColors().surface };
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      scrollEventThrottle={32}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      onScroll={onScroll}>
      <View style={[styles.profile, surfaceStyle]}>
        <CustomerProfile customer={customer} />
        <CustomerLabels customer={customer} />
        <CustomerActions customerId={customer.id} />
      </View>
      <View style={surfaceStyle}>
        <FilterTabs
          tabs={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <Divider />
      </View>
      <View style={styles.panel}>
        {tab === 'overview' && <CustomerOverview customerId={customer.id} onTabChange={setTab} />}
        {tab === 'history' && <CustomerHistory customerId={customer.id} />}
        {tab === 'notes' && <CustomerNotes customerId={customer.id} />}
        {tab === 'sales' && <CustomerSales customer={customer} />}
        {tab === 'visits' && <CustomerAppointments customerId={customer.id} />}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  profile: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  panel: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
