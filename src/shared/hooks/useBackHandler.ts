import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Intercepts Android's back action while `isEnabled`. The most recently enabled handler runs. */
export function useBackHandler(isEnabled: boolean, onBack: () => void) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
