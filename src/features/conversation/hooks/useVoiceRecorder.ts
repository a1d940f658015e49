import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@core/services/ServicesContext';
import { useHaptics, useToast } from '@shared/hooks';

/** AAC in MP4, the one audio format that all three platforms accept. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

export function useVoiceRecorder() {
  const { t } = useTranslation('conversation');
  const { files } = useServices();
  const haptics = useHaptics();
  const { showFailure } = useToast();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [startedAt, setStartedAt] = useState<number>();

  const startRecording = async () => {
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) {
        return showFailure(t('recording.permissionDenied'));
      }
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      haptics.playMediumImpact();
      setStartedAt(Date.now());
    } catch {
      showFailure(t('recording.failed'));
    }
  };

  /** Resolves with undefined if the recording failed. */
  const stopRecording = async () => {
    setStartedAt(undefined);
    try {
      const durationMs = Math.round(recorder.getStatus().durationMillis);
      await recorder.stop();
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      return { file: await files.readRecording(recorder.uri ?? ''), durationMs };
    } catch {
      showFailure(t('recording.failed'));
      return undefined;
    }
  };

  return { startedAt, startRecording, stopRecording };
}
