import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { BOARD } from '../services/boardGeometry';

const CARD_COUNTS_BY_COLUMN = [3, 2, 1];

export const BoardSkeleton: React.FC = () => {
  const fill = { backgroundColor: useColors().outlineVariant };
  return (
    <Skeleton style={styles.board}>
      {CARD_COUNTS_BY_COLUMN.map(cardCount => (
        <View key={cardCount} style={[styles.column, fill]}>
          {Array.from({ length: cardCount }, (_, index) => (
            <Card key={index} style={styles.card} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  board: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    gap: BOARD.COLUMN_GAP,
    padding: BOARD.MARGIN,
  },
  column: {
    width: BOARD.COLUMN_WIDTH,
    gap: BOARD.COLUMN_PADDING,
    padding: BOARD.COLUMN_PADDING,
    paddingTop: SPACING.xxl,
    borderRadius: RADII.card,
  },
  card: { height: 84, borderRadius: RADII.field },
});
