import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { SPACING } from '../constants';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

/** Lays out its children horizontally, centered vertically. */
export const Row: React.FC<RowProps> = ({ gap = 'sm', style, ...viewProps }) => (
  <View {...viewProps} style={[styles.row, { gap: SPACING[gap] }, style]} />
);

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
