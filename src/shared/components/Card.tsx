import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../constants';
import { useColors, useIsDarkTheme } from '../hooks';

interface CardProps extends ViewProps {
  /** Adds the standard padding and the gap between children. */
  isPadded?: boolean;
}

export const Card: React.FC<CardProps> = ({ isPadded, style, ...viewProps }) => {
  const colors = useColors();
  const boxShadow = useIsDarkTheme() ? SHADOWS.darkCard : SHADOWS.card;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, boxShadow },
        isPadded && styles.padded,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
