import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_SCALE } from '../constants';
import { useColors } from '../hooks';
import { Divider } from './Divider';
import { MaxFontScaleContext } from './Text';

interface ScreenContainerProps extends React.PropsWithChildren {
  /** Usually an `AppBar` or a `LargeHeader`, and any controls that stay below it. */
  header: React.ReactNode;
}

export const ScreenContainer: React.FC<ScreenContainerProps> = ({ header, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={{ backgroundColor: colors.surface, paddingTop: insets.top }}>
        <MaxFontScaleContext value={FONT_SCALE.MAX_COMPACT}>{header}</MaxFontScaleContext>
        <Divider />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
