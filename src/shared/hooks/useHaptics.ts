import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Haptics {
  playSelection(): void;
  playLightImpact(): void;
  playMediumImpact(): void;
  playSuccess(): void;
  playError(): void;
}

export const HapticsContext = createContext<Haptics | null>(null);

export function useHaptics(): Haptics {
  return useRequiredContext(HapticsContext, 'HapticsContext');
}
