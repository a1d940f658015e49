import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoredFile } from '@core/api';
import { IconButton, Row, Text } from '@shared/components';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { formatPlaybackTime } from '../hooks/useAttachmentLabels';
import { useAudioPlayback } from '../hooks/useAudioPlayback';

interface AudioPlayerProps {
  file: StoredFile;
  url: string;
  isOnPrimary: boolean;
}

/** For audio whose amplitudes the server does not know. */
const FLAT_WAVEFORM: number[] = Array(32).fill(15);
const BAR_HEIGHT = { MIN: 4, RANGE: 22 };

export const AudioPlayer: React.FC<AudioPlayerProps> = ({ file, url, isOnPrimary }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const playback = useAudioPlayback(file.id, file.previewUrl ?? url);
  const durationMs = file.durationMs ?? playback.durationMs;
  const waveform = file.waveform.length > 0 ? file.waveform : FLAT_WAVEFORM;
  const playedBarCount = (playback.positionMs / durationMs) * waveform.length;
  const [playedColor, unplayedColor] = isOnPrimary
    ? [colors.onPrimary, `${colors.onPrimary}99`]
    : [colors.primary, colors.outline];

  return (
    <View style={styles.player}>
      <Row>
        <IconButton
          icon={playback.isPlaying ? 'pause' : 'play'}
          variant={isOnPrimary ? 'tonal' : 'filled'}
          label={playback.isPlaying ? t('audio.pause') : t('audio.play')}
          onPress={playback.togglePlayback}
        />
        <View aria-hidden style={styles.waveform}>
          {waveform.map((amplitude, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  height: BAR_HEIGHT.MIN + (BAR_HEIGHT.RANGE * amplitude) / 100,
                  backgroundColor: index < playedBarCount ? playedColor : unplayedColor,
                },
              ]}
            />
          ))}
        </View>
        {durationMs > 0 && (
          <Text
            variant="caption"
            weight="600"
            color={isOnPrimary ? 'onPrimary' : 'textPrimary'}
            style={styles.time}>
            {formatPlaybackTime(playback.positionMs || durationMs)}
          </Text>
        )}
      </Row>
      {playback.hasFailed && (
        <Text role="alert" variant="caption" color={isOnPrimary ? 'onPrimary' : 'error'}>
          {t('audio.failed')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  player: { flexShrink: 1 },
  waveform: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 1,
    overflow: 'hidden',
  },
  bar: { width: 2.5, borderRadius: RADII.full },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
