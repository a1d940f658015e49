import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Attachment, AttachmentKind } from '@core/api';
import { useShareFile } from '@core/api/useShareFile';
import { useLinkActions } from '@core/services/useLinkActions';
import { IconTile, PressableSurface, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import type { Tone } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { ATTACHMENT_ICONS, useAttachmentLabels } from '../hooks/useAttachmentLabels';
import { buildFileName } from '../services/files';

interface AttachmentTileProps {
  attachment: Attachment;
  onLongPress?(): void;
}

const KINDS_WITHOUT_FILE: AttachmentKind[] = ['contact', 'link', 'location'];
const TONES_BY_KIND: Partial<Record<AttachmentKind, Tone>> = {
  location: 'success',
  video: 'accent',
};

/** A document, video, location, contact or link, or any file that has not been downloaded. */
export const AttachmentTile: React.FC<AttachmentTileProps> = ({ attachment, onLongPress }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const navigation = useNavigation();
  const { openLink } = useLinkActions();
  const { shareFile, isSharing } = useShareFile();
  const { describeAttachment, formatFileSize } = useAttachmentLabels();
  const { type, url, title, subtitle, email, file, isDownloading } = attachment;

  let detail =
    [subtitle, email].filter(Boolean).join('\n') || (url ? t('attachments.openLink') : undefined);
  let handlePress: (() => void) | undefined;
  if (file) {
    detail = formatFileSize(file.sizeBytes);
    handlePress = () =>
      type === 'video'
        ? navigation.navigate('MediaViewer', { url, mimeType: file.mimeType, type })
        : shareFile(url, title ?? buildFileName(file.mimeType));
  } else if (url) {
    handlePress = () => openLink(url);
  } else if (type === 'contact' && subtitle) {
    handlePress = () => openLink(`tel:${subtitle.replace(/[^+\d]/g, '')}`);
  } else if (email) {
    handlePress = () => openLink(`mailto:${encodeURIComponent(email)}`);
  } else if (!KINDS_WITHOUT_FILE.includes(type)) {
    detail = isDownloading ? t('attachments.downloading') : t('attachments.unavailable');
  }

  return (
    <PressableSurface
      role={handlePress ? 'button' : 'none'}
      disabled={!handlePress}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.tile, { backgroundColor: colors.background }]}>
      <IconTile
        icon={type === 'video' && file ? 'play' : ATTACHMENT_ICONS[type]}
        tone={TONES_BY_KIND[type] ?? 'primary'}
        size={40}
      />
      <View style={styles.texts}>
        <Text weight="600" numberOfLines={2}>
          {describeAttachment(attachment)}
        </Text>
        {detail ? (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {(isDownloading || isSharing) && <ActivityIndicator size={18} />}
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minWidth: 200,
    padding: 10,
    borderRadius: RADII.field,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
