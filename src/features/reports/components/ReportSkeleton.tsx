import React from 'react';
import { StyleSheet } from 'react-native';

import { Card, Skeleton } from '@shared/components';
import { SPACING } from '@shared/constants';

const CARD_HEIGHTS = [236, 68, 100, 190];

export const ReportSkeleton: React.FC = () => (
  <Skeleton style={styles.skeleton}>
    {CARD_HEIGHTS.map(height => (
      <Card key={height} style={{ height }} />
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
