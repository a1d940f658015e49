import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants';
import { useColors } from '../hooks';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const FIELD_COUNTS_BY_CARD = [3, 2];

export const FormSkeleton: React.FC = () => {
  const fill = { backgroundColor: useColors().surfaceVariant };
  return (
    <Skeleton style={styles.form}>
      {FIELD_COUNTS_BY_CARD.map(fieldCount => (
        <Card key={fieldCount} isPadded>
          {Array.from({ length: fieldCount }, (_, index) => (
            <View key={index} style={[styles.field, fill]} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  form: {
    flex: 1,
    overflow: 'hidden',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  field: { height: 56, borderRadius: RADII.field },
});
