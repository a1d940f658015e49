import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useErrorMessages } from './useErrorMessages';
import { useHaptics } from './useHaptics';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const ACTION_VISIBILITY_MS = 8000;

export function useToast() {
  const haptics = useHaptics();
  const { describeError } = useErrorMessages();

  return useMemo(() => {
    const showSuccess = (text: string, action?: ToastAction) => {
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(text);
      Toast.show({
        type: 'success',
        text1: text,
        props: { action },
        visibilityTime: action && ACTION_VISIBILITY_MS,
      });
    };
    const showFailure = (text: string) => {
      haptics.playError();
      AccessibilityInfo.announceForAccessibility(text);
      Toast.show({ type: 'error', text1: text });
    };
    const showApiError = (error: unknown) => showFailure(describeError(error));
    return { showSuccess, showFailure, showApiError };
  }, [describeError, haptics]);
}
