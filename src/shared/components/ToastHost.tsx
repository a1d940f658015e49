import React from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { RADII, SHADOWS, SPACING } from '../constants';
import { useColors } from '../hooks';
import type { ToastAction } from '../hooks';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ToastMessage: React.FC<ToastConfigParams<{ action?: ToastAction }>> = ({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}) => {
  const colors = useColors();

  const handleActionPress = () => {
    hide();
    action?.onPress();
  };

  if (!isVisible) {
    return null;
  }
  return (
    <Row role="alert" gap="md" style={[styles.toast, { backgroundColor: colors.surfaceRaised }]}>
      {type === 'error' ? (
        <Icon name="alert-circle" color="error" />
      ) : (
        <Icon name="check-circle" color="success" />
      )}
      <Text variant="bodySmall" weight="600" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Button isCompact variant="tonal" label={action.label} onPress={handleActionPress} />
      )}
    </Row>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastMessage {...params} />,
  error: params => <ToastMessage {...params} />,
};

/** The height of an `AppBar`, whose buttons a toast must not cover. */
const HEADER_CLEARANCE = 56;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export const ToastHost: React.FC = () => (
  <Toast
    config={TOAST_CONFIG}
    topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE}
    animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
  />
);

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
    boxShadow: SHADOWS.popover,
  },
  text: { flex: 1 },
});
