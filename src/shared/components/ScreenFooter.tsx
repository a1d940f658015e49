import React from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_SCALE, SPACING } from '../constants';
import { useColors } from '../hooks';
import { Divider } from './Divider';
import { MaxFontScaleContext } from './Text';

/** Holds a screen's primary action above the home indicator or the keyboard. */
export const ScreenFooter: React.FC<React.PropsWithChildren> = ({ children }) => {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.md }}>
      <Divider />
      <View style={[styles.footer, { backgroundColor: colors.surface, paddingBottom }]}>
        <MaxFontScaleContext value={FONT_SCALE.MAX_COMPACT}>{children}</MaxFontScaleContext>
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
