import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { formatPlaybackTime } from '../hooks/useAttachmentLabels';

interface RecordingBarProps {
  startedAt: number;
  onDiscard(): void;
  onSend(): void;
}

const REFRESH_INTERVAL_MS = 250;

export const RecordingBar: React.FC<RecordingBarProps> = ({ startedAt, onDiscard, onSend }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const interval = setInterval(() => setElapsedMs(Date.now() - startedAt), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startedAt]);

  return (
    <Row>
      <IconButton
        icon="trash-can-outline"
        variant="neutral"
        label={t('recording.discard')}
        onPress={onDiscard}
      />
      <Row style={[styles.status, { backgroundColor: colors.errorContainer }]}>
        <Icon name="record" size={16} color="error" />
        <Text weight="600" color="error" style={styles.label}>
          {t('recording.active')}
        </Text>
        <Text style={styles.time}>{formatPlaybackTime(elapsedMs)}</Text>
      </Row>
      <IconButton icon="arrow-up" variant="filled" label={t('recording.send')} onPress={onSend} />
    </Row>
  );
};

const styles = StyleSheet.create({
  status: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
  },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
