import { useTranslation } from 'react-i18next';

import type { Attachment, AttachmentKind } from '@core/api';
import type { IconName } from '@shared/components';

import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '../services/files';

export const ATTACHMENT_ICONS: Record<AttachmentKind, IconName> = {
  image: 'image-outline',
  video: 'video-outline',
  audio: 'microphone',
  document: 'file-document-outline',
  sticker: 'sticker-emoji',
  location: 'map-marker-outline',
  contact: 'account-outline',
  link: 'link-variant',
};

/** "0:14". */
export function formatPlaybackTime(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function useAttachmentLabels() {
  const { t } = useTranslation('conversation');

  /** "Voice note · 0:14", "Photo" or a file's name. */
  const describeAttachment = ({ type, title, file }: Attachment) =>
    [title ?? t(`attachments.${type}`), file?.durationMs && formatPlaybackTime(file.durationMs)]
      .filter(Boolean)
      .join(' · ');

  const formatFileSize = (bytes: number) =>
    bytes < BYTES_PER_MEGABYTE
      ? t('attachments.kilobytes', { size: Math.ceil(bytes / BYTES_PER_KILOBYTE) })
      : t('attachments.megabytes', { size: (bytes / BYTES_PER_MEGABYTE).toFixed(1) });

  return { describeAttachment, formatFileSize };
}
