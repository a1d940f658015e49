import { useVideoPlayer, VideoView } from 'expo-video';
import type { VideoPlayerStatus } from 'expo-video';
import React, { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaSource } from '@core/services/types';

interface VideoPlayerProps {
  source: MediaSource;
  label: string;
  onError(): void;
}

export const VideoPlayer: React.FC<VideoPlayerProps> = ({ source, label, onError }) => {
  const player = useVideoPlayer(source);
  const hasStarted = useRef(false);
  useEffect(() => {
    const handleStatus = ({ status }: { status: VideoPlayerStatus }) => {
      if (status === 'error') {
        onError();
      } else if (status === 'readyToPlay' && !hasStarted.current) {
        hasStarted.current = true;
        player.play();
      }
    };
    handleStatus(player);
    const subscription = player.addListener('statusChange', handleStatus);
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
