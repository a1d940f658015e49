import { createContext, useContext } from 'react';

import { DARK_COLORS, LIGHT_COLORS } from '../constants';

export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(DarkThemeContext);
}

export function useColors() {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
