import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` whenever the user returns to the app, possibly from the system settings. */
export function useForegroundEffect(effect: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && effect(),
    );
    return () => subscription.remove();
  }, [effect]);
}
