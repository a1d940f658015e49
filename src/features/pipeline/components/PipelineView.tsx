import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetPipelineQuery } from '@core/api';
import type { Deal } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useActiveMembers, useMember } from '@core/session/sessionHooks';
import {
  Chip,
  ContentPlaceholder,
  Icon,
  MaxFontScaleContext,
  OptionSheet,
  QueryBoundary,
  Row,
  ScreenScrollView,
  Text,
} from '@shared/components';
import { FONT_SCALE, SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { useMoveDeal } from '../hooks/useMoveDeal';
import type { DropTarget } from '../services/boardGeometry';
import { BoardSkeleton } from './BoardSkeleton';
import { DealSheet } from './DealSheet';
import { KanbanBoard } from './KanbanBoard';

interface PipelineViewProps {
  onAddPress(): void;
}

export const PipelineView: React.FC<PipelineViewProps> = ({ onAddPress }) => {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const [ownerId, setOwnerId] = useState<string>();
  const owner = useMember(ownerId);
  const memberOptions = useActiveMembers().map(member => ({
    value: member.id,
    label: member.name,
  }));
  const ownerSheet = useSheetState();
  const dealSheet = useSheetState<Deal>();
  const pipelineQuery = useGetPipelineQuery({ ownerId });
  const { moveDeal, winDeal } = useMoveDeal({ ownerId });

  const columns = pipelineQuery.data?.columns ?? [];
  const dealCount = columns.reduce((sum, column) => sum + column.dealCount, 0);
  const isEmpty = dealCount === 0 && !owner;
  const openValue = columns.reduce((sum, column) => sum + Number(column.totalValue), 0);
  const expectedValue = columns.reduce(
    (sum, { totalValue, stage }) => sum + (Number(totalValue) * stage.probabilityPct) / 100,
    0,
  );

  const handleDealDrop = (deal: Deal, target: DropTarget) => {
    if (target === 'won') {
      winDeal(deal);
    } else if (target === 'lost') {
      dealSheet.openSheet({ ...deal, status: 'lost' });
    } else if (columns[target]?.stage.id !== deal.stageId) {
      moveDeal(deal, { stageId: columns[target]?.stage.id });
    }
  };

  return (
    <>
      <QueryBoundary query={pipelineQuery} skeleton={<BoardSkeleton />}>
        {() => (
          <>
            {!isEmpty && (
              <MaxFontScaleContext value={FONT_SCALE.MAX_COMPACT}>
                <Row style={styles.summary}>
                  <View style={styles.totals}>
                    <Text variant="titleLarge" weight="800">
                      {formatMoney(openValue, { isCompact: true })}
                    </Text>
                    <Text variant="label" color="textSecondary">
                      {t('summary', {
                        count: dealCount,
                        expected: formatMoney(Math.round(expectedValue), { isCompact: true }),
                      })}
                    </Text>
                  </View>
                  <Chip
                    hasMenu
                    label={owner ? getFirstName(owner.name) : t('everyone')}
                    leading={<Icon name="account-outline" size={16} />}
                    onPress={ownerSheet.openSheet}
                  />
                </Row>
              </MaxFontScaleContext>
            )}
            {isEmpty ? (
              <ScreenScrollView>
                <ContentPlaceholder
                  illustration="handshake-outline"
                  title={t('empty.title')}
                  message={t('empty.message')}
                  action={{ label: t('empty.add'), icon: 'plus', onPress: onAddPress }}
                />
              </ScreenScrollView>
            ) : (
              <KanbanBoard
                columns={columns}
                onDealPress={dealSheet.openSheet}
                onDealDrop={handleDealDrop}
                onShowAllPress={stageId => navigation.navigate('Deals', { stageId, ownerId })}
              />
            )}
          </>
        )}
      </QueryBoundary>
      <OptionSheet<string | undefined>
        {...ownerSheet.sheetProps}
        title={t('deal.owner')}
        options={[{ value: undefined, label: t('everyone') }, ...memberOptions]}
        value={ownerId}
        onSelect={setOwnerId}
      />
      {dealSheet.subject && (
        <DealSheet key={dealSheet.key} {...dealSheet.sheetProps} deal={dealSheet.subject} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  totals: { flex: 1, paddingLeft: SPACING.xs },
});
