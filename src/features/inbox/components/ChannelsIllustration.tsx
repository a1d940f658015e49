import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BellMark, PlatformIcon } from '@shared/components';
import { RADII, SHADOWS } from '@shared/constants';
import { useColors } from '@shared/hooks';

const PLATFORM_POSITIONS = [
  { platform: 'whatsapp', left: 0, top: 56 },
  { platform: 'instagram', left: 89, top: 0 },
  { platform: 'messenger', left: 178, top: 56 },
] as const;

export const ChannelsIllustration: React.FC = () => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={222} height={134}>
        <Path d="M1 134a110 110 0 0 1 220 0Z" fill={colors.primary} fillOpacity={0.07} />
        <Path d="M33 134a78 78 0 0 1 156 0Z" fill={colors.primary} fillOpacity={0.1} />
      </Svg>
      <View style={styles.bell}>
        <BellMark size={150} color="primary" />
      </View>
      {PLATFORM_POSITIONS.map(({ platform, ...position }) => (
        <View
          key={platform}
          style={[styles.platform, position, { backgroundColor: colors.surface }]}>
          <PlatformIcon platform={platform} size={38} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: { width: 222, height: 152 },
  bell: { position: 'absolute', left: 36, top: 30 },
  platform: { position: 'absolute', padding: 3, borderRadius: RADII.full, boxShadow: SHADOWS.card },
});
