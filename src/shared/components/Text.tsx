import React from 'react';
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
  return (
    <PaperText
      maxFontSizeMultiplier={FONT_SCALE.MAX}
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
