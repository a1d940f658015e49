import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FONT_SCALE, RADII, SPACING, TONES } from '../constants';
import type { Tone } from '../constants';
import { useColors } from '../hooks';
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
  const circleStyle = [styles.circle, { backgroundColor: `${colors[content]}12` }];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.placeholder}>
      {typeof illustration === 'string' ? (
        <View style={circleStyle}>
          <View style={circleStyle}>
            <Icon name={illustration} size={44} color={content} />
          </View>
        </View>
      ) : (
        illustration
      )}
      <Text
        role="heading"
        variant="titleLarge"
        maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}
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
  circle: { padding: 18, borderRadius: RADII.full },
  title: { maxWidth: 250, marginTop: SPACING.sm },
  action: { marginTop: SPACING.sm },
});
