import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../constants';
import { useColors, useIsLargeText } from '../hooks';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  icon?: IconName;
  trailing?: React.ReactNode;
  hint?: string;
  errorMessage?: string;
}

/** The border, inset label and message that all form fields share. */
export const FieldFrame: React.FC<
  React.PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>
> = ({ label, icon, trailing, hint, errorMessage, isFocused, children }) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const labelColor = isFocused ? 'primaryText' : 'textTertiary';
  const borderColor = isFocused ? colors.primary : colors.outline;
  const message = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <Row
        gap="md"
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.error : borderColor,
          },
        ]}>
        {icon && <Icon name={icon} color={labelColor} />}
        <View style={styles.content}>
          <Text
            aria-hidden
            variant="caption"
            weight={isFocused ? '600' : '400'}
            color={errorMessage ? 'error' : labelColor}
            numberOfLines={isLargeText ? 2 : 1}>
            {label}
          </Text>
          {children}
        </View>
        {trailing}
      </Row>
      {message ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'error' : 'textTertiary'}
          style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  focusedFrame: { paddingHorizontal: 13, paddingVertical: 0, borderWidth: 2 },
  content: { flex: 1, paddingVertical: 6 },
  message: { paddingHorizontal: SPACING.xs },
});
