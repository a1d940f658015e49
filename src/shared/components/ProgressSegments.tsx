import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII } from '../constants';
import { useColors } from '../hooks';
import { Row } from './Row';

interface ProgressSegmentsProps {
  filledCount: number;
  totalCount: number;
  style?: StyleProp<ViewStyle>;
}

export const ProgressSegments: React.FC<ProgressSegmentsProps> = ({
  filledCount,
  totalCount,
  style,
}) => {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs" style={style}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: RADII.full } });
