import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Deal, PipelineColumn } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Button, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors, useIsDarkTheme } from '@shared/hooks';

import type { DragHandlers } from '../hooks/useDealDrag';
import { BOARD } from '../services/boardGeometry';
import { DraggableDealCard } from './DraggableDealCard';

interface KanbanColumnProps {
  column: PipelineColumn;
  isDropTarget: boolean;
  draggedDealId: string | undefined;
  dragHandlers: DragHandlers;
  onDealPress(deal: Deal): void;
  onShowAllPress(stageId: string): void;
}

export const KanbanColumn: React.FC<KanbanColumnProps> = ({
  column: { stage, deals, dealCount, totalValue },
  isDropTarget,
  draggedDealId,
  dragHandlers,
  onDealPress,
  onShowAllPress,
}) => {
  const { t } = useTranslation('pipeline');
  const colors = useColors();
  const { formatMoney } = useFormatters();
  const defaultColor = useIsDarkTheme() ? colors.background : colors.outlineVariant;
  return (
    <View
      role="group"
      aria-label={stage.name}
      style={[
        styles.column,
        {
          backgroundColor: isDropTarget ? colors.primaryContainer : defaultColor,
          borderColor: isDropTarget ? colors.primary : colors.outlineVariant,
        },
      ]}>
      <Row gap="xs" style={styles.header}>
        <Text role="heading" variant="bodySmall" weight="700" numberOfLines={1} style={styles.name}>
          {stage.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary" style={styles.count}>
          {dealCount}
        </Text>
        <Text variant="label" weight="600" color="textSecondary">
          {formatMoney(totalValue, { isCompact: true })}
        </Text>
      </Row>
      <ScrollView
        nestedScrollEnabled
        scrollEnabled={!draggedDealId}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}>
        {deals.map(deal => (
          <DraggableDealCard
            key={deal.id}
            {...dragHandlers}
            deal={deal}
            isDragged={deal.id === draggedDealId}
            onPress={onDealPress}
          />
        ))}
        {dealCount === 0 && (
          <Text variant="label" color="textSecondary" align="center" style={styles.hint}>
            {t('emptyColumn')}
          </Text>
        )}
        {dealCount > deals.length && (
          <Button
            variant="text"
            label={t('showAll', { dealCount })}
            onPress={() => onShowAllPress(stage.id)}
          />
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    width: BOARD.COLUMN_WIDTH,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  header: { flexWrap: 'wrap', rowGap: 0, padding: SPACING.md },
  name: { flexShrink: 1 },
  count: { flexGrow: 1 },
  cards: { gap: BOARD.COLUMN_PADDING, padding: BOARD.COLUMN_PADDING - 1, paddingTop: 1 },
  hint: { padding: SPACING.lg },
});
