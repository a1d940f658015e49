import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';

import { useMediaSource } from '@core/api/useMediaSource';

import { useThreadActions } from './useThreadActions';

/** Plays the file at the API path `path`, which loads at the first press. */
export function useAudioPlayback(fileId: string, path: string) {
  const source = useMediaSource(path);
  const player = useAudioPlayer(null, { updateInterval: 100 });
  const status = useAudioPlayerStatus(player);
  const { activeAudioId, setActiveAudioId } = useThreadActions();
  const [hasSource, setHasSource] = useState(false);
  const hasEnded =
    status.didJustFinish || (status.duration > 0 && status.currentTime >= status.duration);
  const isPlaying = status.playing && !hasEnded && !status.error;

  useEffect(() => {
    if (hasSource && activeAudioId !== fileId) {
      player.pause();
    }
  }, [activeAudioId, fileId, hasSource, player]);

  const togglePlayback = async () => {
    if (isPlaying) {
      return player.pause();
    }
    setActiveAudioId(fileId);
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    if (!hasSource || status.error) {
      player.replace(source ?? null);
      setHasSource(true);
    } else if (hasEnded) {
      await player.seekTo(0);
    }
    player.play();
  };

  return {
    isPlaying,
    hasFailed: Boolean(status.error),
    positionMs: hasEnded ? 0 : status.currentTime * 1000,
    durationMs: status.duration * 1000,
    togglePlayback,
  };
}
