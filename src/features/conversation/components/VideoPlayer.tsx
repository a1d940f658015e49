import { useVideoPlayer, VideoView } from 'expo-video';
import React, { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaSource } from '@core/services/types';

interface VideoPlayerProps {
  source: MediaSource;
  label: string;
  onError(): void;
}

export const VideoPlayer: React.FC<VideoPlayerProps> = ({ source, label, onError }) => {
  const player = useVideoPlayer(source, createdPlayer => createdPlayer.play());
  useEffect(() => {
    const subscription = player.addListener(
      'statusChange',
      ({ status }) => status === 'error' && onError(),
    );
    return () => subscription.remove();
  }, [onError, player]);
  return (
    <VideoView
      nativeControls
      player={player}
      aria-label={label}
      contentFit="contain"
      style={styles.video}
    />
  );
};

const styles = StyleSheet.create({ video: { flex: 1, width: '100%' } });
