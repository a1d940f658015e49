import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../constants';
import type { Tone } from '../constants';
import { useColors } from '../hooks';
import { Text } from './Text';

interface BadgeProps {
  count: number;
  /** Without a tone the badge is filled with the primary color. */
  tone?: Tone;
}

const MAX_DISPLAYED_COUNT = 999;

export const Badge: React.FC<BadgeProps> = ({ count, tone }) => {
  const colors = useColors();
  const { content, container } = tone
    ? TONES[tone]
    : ({ content: 'onPrimary', container: 'primary' } as const);
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Text variant="micro" weight="700" color={content} maxFontSizeMultiplier={1.4}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
