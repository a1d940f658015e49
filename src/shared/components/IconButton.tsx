import React from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { MIN_TOUCH_TARGET, RADII } from '../constants';
import type { ColorToken } from '../constants';
import { useColors } from '../hooks';
import type { IconName } from './Icon';

type IconButtonVariant = 'plain' | 'neutral' | 'tonal' | 'filled' | 'ai';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

const VARIANT_COLORS: Record<IconButtonVariant, { content: ColorToken; container?: ColorToken }> = {
  plain: { content: 'textPrimary' },
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  tonal: { content: 'primaryText', container: 'primaryContainer' },
  filled: { content: 'onPrimary', container: 'primary' },
  ai: { content: 'surface', container: 'ai' },
};

export const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}) => {
  const colors = useColors();
  const { content, container } = VARIANT_COLORS[variant];
  return (
    <PaperIconButton
      icon={icon}
      size={24}
      mode={container && 'contained'}
      iconColor={colors[content]}
      containerColor={container && colors[container]}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: 0,
    borderRadius: RADII.full,
  },
});
