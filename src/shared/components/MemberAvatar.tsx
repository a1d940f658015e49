import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../constants';
import { useColors } from '../hooks';
import { getInitials, selectToneForId } from '../utils';
import { Icon } from './Icon';
import { Text } from './Text';

interface MemberAvatarProps {
  /** Undefined draws the dashed "unassigned" square. */
  member: { id: string; name: string } | undefined;
  size?: number;
  /** The variant without a name beside it, which screen readers therefore announce. */
  isNeutral?: boolean;
}

export const MemberAvatar: React.FC<MemberAvatarProps> = ({ member, size = 20, isNeutral }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const shape = [styles.square, { width: size, height: size, borderRadius: size * 0.3 }];

  if (!member) {
    return (
      <View style={[shape, styles.unassigned, { borderColor: colors.outline }]}>
        <Icon
          name="account-outline"
          size={size * 0.7}
          label={isNeutral ? t('unassigned') : undefined}
        />
      </View>
    );
  }
  const backgroundColor = isNeutral
    ? colors.surfaceVariant
    : colors[TONES[selectToneForId(member.id)].content];
  return (
    <View
      role="img"
      aria-label={member.name}
      aria-hidden={!isNeutral}
      style={[shape, { backgroundColor }]}>
      <Text
        weight="700"
        color={isNeutral ? 'textSecondary' : 'surface'}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.42), lineHeight: size }}>
        {[...getInitials(member.name)][0]}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  unassigned: { borderWidth: 1, borderStyle: 'dashed' },
});
