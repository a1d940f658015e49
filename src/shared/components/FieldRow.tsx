import React from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import { FlexibleColumn } from './FlexibleColumn';

interface FieldRowProps extends React.PropsWithChildren {
  /** The minimum width of each child at the default text size. */
  minWidths?: number[];
}

const DEFAULT_MIN_WIDTH = 144;

/** Fields side by side, or stacked where they do not fit. */
export const FieldRow: React.FC<FieldRowProps> = ({ minWidths = [], children }) => (
  <View style={styles.row}>
    {React.Children.toArray(children).map((child, index) => (
      <FlexibleColumn key={index} minWidth={minWidths[index] ?? DEFAULT_MIN_WIDTH}>
        {child}
      </FlexibleColumn>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
});
