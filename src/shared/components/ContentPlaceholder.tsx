import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../constants';
import type { Tone } from '../constants';
import { useColors, useIsShortWindow } from '../hooks';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface ContentPlaceholderProps {
  /** An icon name, or a drawing that replaces the icon's circle. */
  illustration: IconName | React.ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export const ContentPlaceholder: React.FC<ContentPlaceholderProps> = ({
  illustration,
  tone = 'primary',
  title,
  message,
  action,
}) => {
  const colors = useColors();
  const { content } = TONES[tone];
  const isShortWindow = useIsShortWindow();
  const circleStyle = [
    styles.circle,
    isShortWindow && styles.smallCircle,
    { backgroundColor: `${colors[content]}12` },
  ];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.placeholder, isShortWindow && styles.shortPlaceholder]}>
      {typeof illustration === 'string' ? (
        <View style={circleStyle}>
          <View style={circleStyle}>
            <Icon name={illustration} size={isShortWindow ? 32 : 44} color={content} />
          </View>
        </View>
      ) : (
        illustration
      )}
      <Text
        role="heading"
        variant="titleLarge"

        align="center"
        style={styles.title}>
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  shortPlaceholder: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  circle: { padding: 18, borderRadius: RADII.full },
  smallCircle: { padding: 10 },
  title: { maxWidth: 280, marginTop: SPACING.sm },
  action: { marginTop: SPACING.sm },
});
