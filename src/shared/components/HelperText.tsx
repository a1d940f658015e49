import React from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants';
import { Text } from './Text';

/** An explanation above or below a card. */
export const HelperText: React.FC<React.PropsWithChildren> = ({ children }) => (
  <Text variant="label" color="textTertiary" style={styles.text}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
