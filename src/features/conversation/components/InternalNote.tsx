import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Attachment } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Icon, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { splitAtMentions } from '../services/mentions';
import { AttachmentView } from './AttachmentView';

interface InternalNoteProps {
  text: string;
  attachments: Attachment[];
  authorName: string;
  /** Undefined while the note is in the outbox. */
  createdAt?: string;
  onLongPress?(): void;
}

export const InternalNote: React.FC<InternalNoteProps> = ({
  text,
  attachments,
  authorName,
  createdAt,
  onLongPress,
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { formatTime } = useFormatters();
  return (
    <Pressable
      accessible={false}
      onLongPress={onLongPress}
      style={[
        styles.note,
        { backgroundColor: colors.warningContainer, borderColor: `${colors.warning}66` },
      ]}>
      <Row gap="xs">
        <Icon name="lock-outline" size={14} color="warning" />
        <Text variant="caption" weight="600" color="warning" style={styles.heading}>
          {t('note.heading', { name: getFirstName(authorName) })}
        </Text>
        <Text variant="micro" weight="400" color="warning">
          {createdAt ? formatTime(createdAt) : t('status.queued')}
        </Text>
      </Row>
      {attachments.map(attachment => (
        <AttachmentView key={attachment.url} attachment={attachment} isOnPrimary={false} />
      ))}
      <Text>
        {splitAtMentions(text).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} weight="600" color="primaryText">
              {part}
            </Text>
          ),
        )}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  note: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  heading: { flex: 1 },
});
