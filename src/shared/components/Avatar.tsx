import { Image } from 'expo-image';
import type { ImageSource } from 'expo-image';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../constants';
import type { PlatformName } from '../constants';
import { useColors } from '../hooks';
import { getInitials, selectToneForId } from '../utils';
import { Icon } from './Icon';
import { PlatformIcon } from './PlatformIcon';
import { Text } from './Text';

interface AvatarProps {
  customerId: string;
  name: string;
  imageSource?: ImageSource;
  platform?: PlatformName;
  size?: number;
}

/** A customer's picture. The initials show until it has loaded, or if there is none. */
export const Avatar: React.FC<AvatarProps> = ({
  customerId,
  name,
  imageSource,
  platform,
  size = 46,
}) => {
  const colors = useColors();
  const { content, container } = TONES[selectToneForId(customerId)];
  const initials = getInitials(name);
  return (
    <View>
      <View
        aria-hidden
        style={[
          styles.circle,
          {
            width: size,
            height: size,
            backgroundColor: colors[container],
            borderColor: `${colors[content]}24`,
          },
        ]}>
        {initials ? (
          <Text
            weight="700"
            color={content}
            allowFontScaling={false}
            style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}>
            {initials}
          </Text>
        ) : (
          <Icon name="account" size={size * 0.55} color={content} />
        )}
        {imageSource && (
          <Image source={imageSource} recyclingKey={customerId} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {platform && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <PlatformIcon platform={platform} size={18} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.full,
    borderWidth: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', right: -4, bottom: -4, padding: 2, borderRadius: RADII.full },
});
