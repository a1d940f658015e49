import React from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from '../constants';
import type { ColorToken } from '../constants';
import { useColors } from '../hooks';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Row } from './Row';
import { Text } from './Text';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive' | 'destructiveText';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorToken; container?: ColorToken }> = {
  filled: { content: 'onPrimary', container: 'primary' },
  tonal: { content: 'primaryText', container: 'primaryContainer' },
  outlined: { content: 'textPrimary', container: 'surface' },
  text: { content: 'primaryText' },
  destructive: { content: 'surface', container: 'error' },
  destructiveText: { content: 'error' },
};

export const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}) => {
  const colors = useColors();
  const { content, container } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? SPACING.xs : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        container ? { backgroundColor: colors[container] } : styles.textOnly,
        variant === 'filled' && !isCompact && styles.raised,
        variant === 'outlined' && [styles.outlined, { borderColor: colors.outline }],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}>
      <Row gap={isCompact ? 'xs' : 'sm'} style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
        <Text
          variant={isCompact ? 'bodySmall' : 'titleSmall'}
          weight="600"
          color={content}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </Row>
      {isLoading && <ActivityIndicator size={20} color={colors[content]} style={styles.spinner} />}
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textOnly: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
  raised: { boxShadow: SHADOWS.button },
  outlined: { borderWidth: 1 },
  compact: { minHeight: 36, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
  content: { maxWidth: '100%' },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  spinner: { position: 'absolute' },
});
