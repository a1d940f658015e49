import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { ActivityIndicator } from 'react-native-paper';

import type { Conversation } from '@core/api';
import { HandoffSummary } from '@features/assistant';
import { Button, ContentPlaceholder, IconButton, QueryBoundary } from '@shared/components';
import { SPACING } from '@shared/constants';
import { getFirstName } from '@shared/utils';

import { useThread } from '../hooks/useThread';
import type { ThreadItem } from '../hooks/useThread';
import { ThreadRow } from './ThreadRow';
import { ThreadSkeleton } from './ThreadSkeleton';

interface MessageListProps {
  conversation: Conversation;
  /** The message to open at; undefined opens at the newest one. */
  anchorId: string | undefined;
  onAnchorChange(anchorId: string | undefined): void;
}

type ListRef = NonNullable<
  React.ComponentProps<typeof GiftedChat<ThreadItem>>['messagesContainerRef']
>;

/** Rows report their layout shortly after the list does. */
const SCROLL_DELAY_MS = 100;
const ROWS_BEYOND_ANCHOR = 12;

disableMaintenanceNotice();

const renderNothing = () => null;

export const MessageList: React.FC<MessageListProps> = ({
  conversation,
  anchorId,
  onAnchorChange,
}) => {
  const { t } = useTranslation('conversation');
  const listRef = useRef<ListRef['current']>(null) as ListRef;
  const hasScrolled = useRef(false);
  const { threadQuery, newestLoadedId, loadOlderMessages, isLoadingOlder } = useThread(
    conversation.id,
    anchorId,
  );
  const isAnchor = (item: ThreadItem) => 'message' in item && item.message.id === anchorId;
  const anchorIndex = threadQuery.data?.findIndex(isAnchor) ?? -1;

  const scrollToAnchor = () =>
    setTimeout(
      () =>
        listRef.current?.scrollToIndex({ index: anchorIndex, viewPosition: 0.5, animated: false }),
      SCROLL_DELAY_MS,
    );
  const handleContentSizeChange = () => {
    if (anchorIndex >= 0 && !hasScrolled.current) {
      hasScrolled.current = true;
      scrollToAnchor();
    }
  };

  const handoffSummary = conversation.handoffReason ? (
    <View style={styles.handoff}>
      <HandoffSummary conversation={conversation} />
    </View>
  ) : undefined;

  return (
    <View style={styles.fill}>
      <QueryBoundary query={threadQuery} skeleton={<ThreadSkeleton />}>
        {items =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="message-text-outline"
              title={t('empty.title')}
              message={t('empty.message', { name: getFirstName(conversation.customer.name) })}
            />
          ) : (
            <GiftedChat
              disableKeyboardProvider
              keyboardAvoidingViewProps={{ enabled: false }}
              messagesContainerRef={listRef}
              messages={items}
              isDayAnimationEnabled={false}
              renderDay={renderNothing}
              renderInputToolbar={renderNothing}
              renderMessage={({ currentMessage, previousMessage }) => (
                <ThreadRow
                  item={currentMessage}
                  platform={conversation.platform}
                  isHighlighted={isAnchor(currentMessage)}
                  previousCreatedAt={previousMessage?.createdAt}
                />
              )}
              listProps={{
                contentContainerStyle: styles.content,
                keyboardDismissMode: 'on-drag',
                initialNumToRender: anchorIndex + ROWS_BEYOND_ANCHOR,
                onContentSizeChange: handleContentSizeChange,
                onScrollToIndexFailed: scrollToAnchor,
                onEndReached: loadOlderMessages,
                ListHeaderComponent: newestLoadedId ? (
                  <Button
                    variant="text"
                    label={t('showNewer')}
                    onPress={() => onAnchorChange(newestLoadedId)}
                  />
                ) : (
                  handoffSummary
                ),
                ListFooterComponent: isLoadingOlder ? (
                  <ActivityIndicator style={styles.padded} />
                ) : undefined,
              }}
            />
          )
        }
      </QueryBoundary>
      {newestLoadedId && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-double-down"
            variant="filled"
            label={t('showLatest')}
            onPress={() => onAnchorChange(undefined)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: SPACING.xs },
  handoff: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  padded: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  jumpButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
