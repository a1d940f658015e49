import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { GUTTER_WIDTH } from './TimeGrid';

const BLOCK_HEIGHTS_BY_COLUMN = [
  [110, 74, 112],
  [36, 190, 74],
  [74, 36, 76, 72],
];

export const GridSkeleton: React.FC = () => {
  const colors = useColors();
  return (
    <Skeleton style={styles.grid}>
      {BLOCK_HEIGHTS_BY_COLUMN.map((heights, index) => (
        <View key={index} style={styles.column}>
          {heights.map(height => (
            <View
              key={height}
              style={[styles.block, { height, backgroundColor: colors.outlineVariant }]}
            />
          ))}
        </View>
      ))}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    overflow: 'hidden',
    padding: SPACING.lg,
    paddingLeft: GUTTER_WIDTH,
  },
  column: { flex: 1, gap: 40 },
  block: { borderRadius: RADII.appointmentBlock },
});
