import React from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../constants';
import { useColors, useHaptics } from '../hooks';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  leading?: React.ReactNode;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export const Chip: React.FC<ChipProps> = ({
  label,
  accessibilityLabel = label,
  leading,
  isSelected,
  hasMenu,
  isDisabled,
  onPress,
}) => {
  const colors = useColors();
  const haptics = useHaptics();

  const handlePress = () => {
    haptics.playSelection();
    onPress();
  };

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={6}
      onPress={handlePress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        },
      ]}>
      {leading}
      <Text
        variant="label"
        weight="600"
        color={isSelected ? 'onPrimary' : 'textPrimary'}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
      {hasMenu && !isDisabled && (
        <Icon name="chevron-down" size={16} color={isSelected ? 'onPrimary' : 'textSecondary'} />
      )}
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
