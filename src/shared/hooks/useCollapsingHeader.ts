import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// The gap between the offsets exceeds the height that collapsing frees, so it cannot oscillate.
const COLLAPSE_OFFSET = 56;
const EXPAND_OFFSET = 8;

export function useCollapsingHeader() {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsCollapsed(nativeEvent.contentOffset.y > (isCollapsed ? EXPAND_OFFSET : COLLAPSE_OFFSET));
  const expandHeader = useCallback(() => setIsCollapsed(false), []);
  return { isCollapsed, handleScroll, expandHeader };
}
