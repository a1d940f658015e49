import { NavigationContext } from '@react-navigation/native';
import React, { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_SCALE, MOTION, RADII, SHADOWS, SPACING } from '../constants';
import {
  SheetDirtyStateContext,
  useBackHandler,
  useColors,
  useDiscardConfirmation,
  useRequiredContext,
} from '../hooks';
import { FieldGroup } from './FieldGroup';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetHostContext } from './SheetHost';
import { Text } from './Text';

interface BottomSheetProps extends React.PropsWithChildren {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
}

const DISMISS_DRAG_DISTANCE = 80;

/** Content that can exceed the screen needs a `SheetScrollView` or a list. */
export const BottomSheet: React.FC<BottomSheetProps> = props => {
  const [isMounted, setIsMounted] = useState(props.isVisible);
  const screenNavigation = useContext(NavigationContext);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsMounted(props.isVisible),
      props.isVisible ? 0 : MOTION.SHEET_EXIT_MS,
    );
    return () => clearTimeout(timer);
  }, [props.isVisible]);

  return props.isVisible || isMounted ? (
    <Portal>
      <NavigationContext value={screenNavigation}>
        <SheetLayout {...props} />
      </NavigationContext>
    </Portal>
  ) : null;
};

const SheetLayout: React.FC<BottomSheetProps> = ({
  isVisible,
  title,
  subtitle,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const screenNavigation = useContext(NavigationContext);
  const registerOpenSheet = useRequiredContext(SheetHostContext, 'SheetHostContext');
  const confirmDiscard = useDiscardConfirmation();
  const [isDirty, setIsDirty] = useState(false);
  const offset = useSharedValue(height);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible, registerOpenSheet]);

  useEffect(() => {
    const duration = isVisible ? MOTION.SHEET_ENTER_MS : MOTION.SHEET_EXIT_MS;
    offset.set(withTiming(isVisible ? 0 : height, { duration, easing: Easing.out(Easing.cubic) }));
  }, [height, isVisible, offset]);

  const handleDismiss = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  useBackHandler(isVisible, handleDismiss);

  // A notification or a link can open another screen, which the sheet would cover.
  useEffect(
    () => (isVisible && !isDirty ? screenNavigation?.addListener('blur', onClose) : undefined),
    [isDirty, isVisible, onClose, screenNavigation],
  );

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        handleDismiss();
      }
    },
  });

  return (
    <View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          accessible={false}
          onPress={handleDismiss}
          style={[styles.fill, { minHeight: insets.top + SPACING.lg }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={handleDismiss}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            sheetStyle,
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <Row>
                <View style={styles.fill}>
                  <Text
                    role="heading"
                    variant="titleLarge"
                    numberOfLines={2}
                    maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text
                      variant="label"
                      color="textTertiary"
                      maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  variant="neutral"
                  label={t('close')}
                  onPress={handleDismiss}
                />
              </Row>
            </View>
          </GestureDetector>
          <SheetDirtyStateContext value={setIsDirty}>
            <FieldGroup>{children}</FieldGroup>
          </SheetDirtyStateContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    opacity: 0.5,
  },
});
