import { useWindowDimensions } from 'react-native';

import { FONT_SCALE } from '../constants';

/** True when the phone's text size requires side-by-side content to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > FONT_SCALE.MAX_COMPACT;
}
