import React from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import { useIsLargeText } from '../hooks';

interface FieldRowProps extends React.PropsWithChildren {
  /** The relative width of each child. They are equal by default. */
  weights?: number[];
}

/** Fields side by side, or stacked at a large text size. */
export const FieldRow: React.FC<FieldRowProps> = ({ weights = [], children }) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {React.Children.toArray(children).map((child, index) => {
        const flex = weights[index] ?? 1;
        return (
          <View key={index} style={!isLargeText && { flex }}>
            {child}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: SPACING.md },
});
