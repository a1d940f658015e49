import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors() {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
