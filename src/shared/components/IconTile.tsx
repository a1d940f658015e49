import React from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../constants';
import type { Tone } from '../constants';
import { useColors } from '../hooks';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export const IconTile: React.FC<IconTileProps> = ({ icon, tone, size = 32 }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[TONES[tone].container],
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={TONES[tone].content} />
    </View>
  );
};

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
