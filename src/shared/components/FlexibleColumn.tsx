import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewProps } from 'react-native';

interface FlexibleColumnProps extends ViewProps {
  /** At the default text size; it grows with the phone's font scale. */
  minWidth: number;
}

/** Fills a wrapping row. A sibling that would leave it less than `minWidth` moves to the next line. */
export const FlexibleColumn: React.FC<FlexibleColumnProps> = ({
  minWidth,
  style,
  ...viewProps
}) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View {...viewProps} style={[styles.column, { flexBasis: minWidth * fontScale }, style]} />
  );
};

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
