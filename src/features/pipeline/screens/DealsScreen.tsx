import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListStagesQuery } from '@core/api';
import type { Deal, DealStatus } from '@core/api';
import { useDealPagesInfiniteQuery } from '@core/api/pagedEndpoints';
import {
  AppBar,
  ContentPlaceholder,
  SegmentedControl,
  PagedList,
  ScreenContainer,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { DealRow } from '../components/DealRow';
import { DealSheet } from '../components/DealSheet';

const STATUSES = ['open', 'won', 'lost'] as const;

/** The deals that the board does not show: closed ones, and all those of a long column. */
export const DealsScreen: React.FC<ScreenProps<'Deals'>> = ({ route }) => {
  const { t } = useTranslation('pipeline');
  const [status, setStatus] = useState<DealStatus>(route.params.stageId ? 'open' : 'won');
  const stage = useListStagesQuery().data?.items.find(({ id }) => id === route.params.stageId);
  const dealsQuery = useDealPagesInfiniteQuery({ ...route.params, status });
  const dealSheet = useSheetState<Deal>();
  return (
    <ScreenContainer
      header={
        <>
          <AppBar title={stage?.name ?? t('deals')} />
          <SegmentedControl
            style={styles.statuses}
            segments={STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }>
      <PagedList
        query={dealsQuery}
        placeholder={
          <ContentPlaceholder
            illustration="handshake-outline"
            title={t(`noDeals.${status}`)}
            message={t('noDeals.message')}
          />
        }
        renderRow={deal => <DealRow showsCustomer deal={deal} onPress={dealSheet.openSheet} />}
      />
      {dealSheet.subject && (
        <DealSheet key={dealSheet.key} {...dealSheet.sheetProps} deal={dealSheet.subject} />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  statuses: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
