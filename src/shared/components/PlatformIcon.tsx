import React from 'react';
import { StyleSheet, View } from 'react-native';

import { PLATFORMS, RADII } from '../constants';
import type { PlatformName } from '../constants';
import { useColors } from '../hooks';
import { Icon } from './Icon';

interface PlatformIconProps {
  platform: PlatformName;
  size?: number;
}

export const PlatformIcon: React.FC<PlatformIconProps> = ({ platform, size = 32 }) => {
  const colors = useColors();
  const { name, icon, color } = PLATFORMS[platform];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}>
      <Icon name={icon} size={Math.round(size * 0.64)} color="onPrimary" label={name} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
