import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Conversation, ExcerptSegment } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { useFormatters } from '@core/i18n/useFormatters';
import { ATTACHMENT_ICONS, useAttachmentLabels } from '@features/conversation';
import { Avatar, Icon, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useAuthorPrefix } from '../hooks/useAuthorPrefix';
import { ConversationPreview } from './ConversationPreview';

interface SearchResultRowProps {
  conversation: Conversation;
}

export const SearchResultRow: React.FC<SearchResultRowProps> = ({ conversation }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { formatTimeOrDate } = useFormatters();
  const { formatFileSize } = useAttachmentLabels();
  const { id, customerId, customer, platform, searchMatch: match } = conversation;
  const imageSource = useMediaSource(customer.avatarUrl);
  const authorPrefix = useAuthorPrefix(match?.author);

  const renderSegments = (segments: ExcerptSegment[]) =>
    segments.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text
          key={index}
          weight="600"
          color="onSearchHighlight"
          style={{ backgroundColor: colors.searchHighlight }}>
          {text}
        </Text>
      ) : (
        text
      ),
    );

  return (
    <TouchableRipple
      role="button"
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: id, messageId: match?.messageId })
      }>
      <Row gap="md" style={styles.row}>
        <Avatar
          customerId={customerId}
          name={customer.name}
          imageSource={imageSource}
          platform={platform}
        />
        <View style={styles.lines}>
          <Row>
            <Text variant="titleSmall" numberOfLines={1} style={styles.fill}>
              {customer.name}
            </Text>
            <Text variant="caption" color="textTertiary">
              {formatTimeOrDate(match?.createdAt ?? conversation.lastMessageAt)}
            </Text>
          </Row>
          {!match && (
            <Row>
              <ConversationPreview conversation={conversation} outboxEntry={undefined} />
            </Row>
          )}
          {match && match.excerpt.length > 0 && (
            <Text color="textTertiary" numberOfLines={3}>
              {match.author === 'ai' ? (
                <Text weight="700" color="ai">{`${t('ai')} `}</Text>
              ) : (
                authorPrefix
              )}
              {renderSegments(match.excerpt)}
            </Text>
          )}
          {match?.attachment && (
            <Row style={[styles.attachment, { backgroundColor: colors.surfaceVariant }]}>
              <Icon name={ATTACHMENT_ICONS[match.attachment.type]} size={18} />
              <Text color="textSecondary" numberOfLines={1} style={styles.fill}>
                {renderSegments(match.attachmentExcerpt)}
              </Text>
              {match.attachment.file && (
                <Text variant="caption" color="textSecondary">
                  {formatFileSize(match.attachment.file.sizeBytes)}
                </Text>
              )}
            </Row>
          )}
        </View>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: SPACING.md },
  lines: { flex: 1, gap: 3 },
  fill: { flex: 1 },
  attachment: { marginTop: 2, paddingHorizontal: 10, paddingVertical: 6, borderRadius: 10 },
});
