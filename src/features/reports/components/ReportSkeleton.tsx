import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

const BAR_HEIGHTS = [48, 72, 60, 96, 84, 40, 68, 104, 88, 116];
const CARD_COUNT = 4;

export const ReportSkeleton: React.FC = () => {
  const fill = { backgroundColor: useColors().outlineVariant };
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} isPadded>
          <View style={[styles.label, fill]} />
          <View style={[styles.value, fill]} />
          {index === 0 && (
            <Row style={styles.chart}>
              {BAR_HEIGHTS.map(height => (
                <View key={height} style={[styles.bar, fill, { height }]} />
              ))}
            </Row>
          )}
        </Card>
      ))}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  label: { width: '30%', height: 12, borderRadius: RADII.full },
  value: { width: '50%', height: 28, borderRadius: SPACING.sm },
  chart: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: SPACING.xs },
});
