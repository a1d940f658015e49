import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@core/api';
import { Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface ReactionsProps {
  message: Message;
}

export const Reactions: React.FC<ReactionsProps> = ({ message }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const emoji = [message.customerReaction, message.businessReaction].filter(Boolean).join(' ');
  return emoji ? (
    <View
      accessible
      aria-label={t('menu.reaction', { emoji })}
      style={[
        styles.pill,
        styles[message.direction],
        { backgroundColor: colors.surfaceRaised, borderColor: colors.background },
      ]}>
      <Text variant="bodySmall">{emoji}</Text>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  pill: {
    marginTop: -SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.full,
    borderWidth: 2,
  },
  in: { alignSelf: 'flex-start' },
  out: { alignSelf: 'flex-end' },
});
