import { Image } from 'expo-image';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, IconTile, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { Upload } from '../hooks/useAttachmentUpload';

interface UploadRowProps {
  upload: Upload;
  onRetry(): void;
  onRemove(): void;
}

export const UploadRow: React.FC<UploadRowProps> = ({
  upload: { file, durationMs, progress, attachment, errorMessage },
  onRetry,
  onRemove,
}) => {
  const { t } = useTranslation(['conversation', 'common']);
  const colors = useColors();
  const percent = Math.round(progress * 100);
  const isRecording = durationMs !== undefined;
  return (
    <Row style={[styles.row, { backgroundColor: colors.background }]}>
      {file.mimeType.startsWith('image/') ? (
        <Image source={{ uri: file.uri }} style={styles.thumbnail} />
      ) : (
        <IconTile icon={isRecording ? 'microphone' : 'file-outline'} tone="primary" size={44} />
      )}
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="600" numberOfLines={1}>
          {isRecording ? t('attachments.audio') : file.name}
        </Text>
        <Text variant="caption" color={errorMessage ? 'error' : 'textSecondary'}>
          {errorMessage ?? (attachment ? t('upload.ready') : t('upload.progress', { percent }))}
        </Text>
        {!attachment && !errorMessage && (
          <View
            role="progressbar"
            aria-valuenow={percent}
            style={[styles.progress, { width: `${percent}%`, backgroundColor: colors.primary }]}
          />
        )}
      </View>
      {errorMessage ? (
        <IconButton icon="refresh" label={t('common:retry')} onPress={onRetry} />
      ) : null}
      <IconButton icon="close" label={t('upload.remove')} onPress={onRemove} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.sm, paddingVertical: SPACING.sm, borderRadius: RADII.banner },
  thumbnail: { width: 44, height: 44, borderRadius: SPACING.md },
  texts: { flex: 1, gap: 2 },
  progress: { height: 3, borderRadius: RADII.full },
});
