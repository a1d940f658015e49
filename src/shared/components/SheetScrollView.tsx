import React, { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import { FieldGroupContext, useRequiredContext } from '../hooks';

/** The distance from the top of an input to just above its field's label. */
const LABEL_CLEARANCE = 48;

/** A sheet's scrolling body. When the keyboard shortens it, the focused field stays visible. */
export const SheetScrollView: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { inputs } = useRequiredContext(FieldGroupContext, 'FieldGroupContext');
  const scrollViewRef = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<React.ComponentRef<typeof View>>(null);

  const scrollToFocusedInput = () => {
    const focusedInput = inputs.find(input => input.isFocused());
    if (focusedInput && contentRef.current) {
      focusedInput.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE), animated: false }),
      );
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      style={styles.scrollView}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

// The view extends into the sheet's padding, so that it clips no shadow and no touch target.
const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
