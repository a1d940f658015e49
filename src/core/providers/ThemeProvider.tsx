import React, { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from '@shared/constants';
import { DarkThemeContext } from '@shared/hooks';

const fonts = configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } });

/** Maps the design tokens to react-native-paper's theme. */
export const ThemeProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const theme = useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      fonts,
      colors: {
        ...baseTheme.colors,
        ...colors,
        onSurface: colors.textPrimary,
        onSurfaceVariant: colors.textSecondary,
        backdrop: colors.dialogScrim,
      },
    };
  }, [colors, isDark]);

  return (
    <DarkThemeContext value={isDark}>
      <PaperProvider theme={theme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </DarkThemeContext>
  );
};
