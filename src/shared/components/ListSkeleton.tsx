import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants';
import { useColors } from '../hooks';
import { ListGroup } from './ListGroup';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

const TITLE_WIDTH_PERCENTAGES = [52, 60, 44, 56, 64, 48, 54];

export const ListSkeleton: React.FC = () => {
  const fill = { backgroundColor: useColors().outlineVariant };
  return (
    <Skeleton style={styles.list}>
      <ListGroup dividerInset={70}>
        {TITLE_WIDTH_PERCENTAGES.map(percentage => (
          <Row key={percentage} gap="md" style={styles.row}>
            <View style={[styles.avatar, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width: `${percentage}%` }]} />
              <View style={[styles.line, fill, { width: `${140 - percentage}%` }]} />
            </View>
            <View style={[styles.line, styles.trailingLine, fill]} />
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { height: 68, paddingHorizontal: SPACING.md },
  avatar: { width: 46, height: 46, borderRadius: RADII.full },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: RADII.full },
  trailingLine: { width: 32, marginBottom: 22 },
});
