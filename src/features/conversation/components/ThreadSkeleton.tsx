import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

const BUBBLE_SHAPES = [
  { width: '62%', height: 56, alignSelf: 'flex-start' },
  { width: '72%', height: 84, alignSelf: 'flex-end' },
  { width: '46%', height: 38, alignSelf: 'flex-start' },
  { width: '58%', height: 56, alignSelf: 'flex-end' },
] as const;

export const ThreadSkeleton: React.FC = () => {
  const colors = useColors();
  return (
    <Skeleton style={styles.thread}>
      {BUBBLE_SHAPES.map(shape => (
        <View
          key={shape.width}
          style={[styles.bubble, shape, { backgroundColor: colors.outlineVariant }]}
        />
      ))}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  thread: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.md },
  bubble: { borderRadius: RADII.bubble },
});
