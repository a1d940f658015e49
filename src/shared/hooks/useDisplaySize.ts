import { useWindowDimensions } from 'react-native';

import { FONT_SCALE } from '../constants';

const MIN_REGULAR_HEIGHT = 700;

/** True when the phone's text size requires side-by-side content to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > FONT_SCALE.MAX_COMPACT;
}

/** True on a phone whose height leaves no room for large illustrations. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
