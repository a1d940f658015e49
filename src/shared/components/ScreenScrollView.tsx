import React from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants';
import { FieldGroup } from './FieldGroup';

/** Room between the focused field and the keyboard for its message and a `ScreenFooter`. */
const KEYBOARD_CLEARANCE = 130;

/** A screen's scrolling body, with the standard margins. It keeps the focused field visible. */
export const ScreenScrollView: React.FC<ScrollViewProps> = ({
  contentContainerStyle,
  children,
  ...scrollViewProps
}) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xl },
        contentContainerStyle,
      ]}>
      <FieldGroup>{children}</FieldGroup>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
