import React, { createContext, useContext } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { FONT_SCALE, TYPOGRAPHY } from '../constants';
import type { ColorToken } from '../constants';
import { useColors } from '../hooks';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorToken;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
}

/** Headings are large already, so they grow less than body text. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.3,
  headline: 1.4,
  titleLarge: 1.6,
};

/** Lowers the largest font scale inside a bar or another area that does not scroll. */
export const MaxFontScaleContext = createContext<number>(FONT_SCALE.MAX);

export const Text: React.FC<TextProps> = ({
  variant = 'body',
  color = 'textPrimary',
  weight = TYPOGRAPHY[variant].fontWeight,
  align = 'auto',
  style,
  children,
  ...textProps
}) => {
  const colors = useColors();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SCALES[variant] ?? FONT_SCALE.MAX,
  );
  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], fontWeight: weight, textAlign: align },
        style,
      ]}>
      {children}
    </PaperText>
  );
};
