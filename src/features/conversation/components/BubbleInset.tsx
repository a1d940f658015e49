import React from 'react';
import { StyleSheet, View } from 'react-native';

/** Content that extends to 6 points from the edges of its bubble. */
export const BubbleInset: React.FC<React.PropsWithChildren> = ({ children }) => (
  <View style={styles.inset}>{children}</View>
);

const styles = StyleSheet.create({ inset: { marginHorizontal: -6, marginVertical: -2 } });
