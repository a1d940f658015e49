import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import type { MessageProps } from 'react-native-gifted-chat';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '@core/api';
import { Banner, QueryBoundary } from '@shared/components';
import { SPACING } from '@shared/constants';

import { useMarkAsRead } from '../hooks/useMarkAsRead';
import { useThread } from '../hooks/useThread';
import type { ThreadItem } from '../hooks/useThread';
import { ThreadFooter } from './ThreadFooter';
import { ThreadRow } from './ThreadRow';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadProps {
  conversation: Conversation;
}

disableMaintenanceNotice();

const renderNothing = () => null;

const renderMessage = ({ currentMessage, previousMessage }: MessageProps<ThreadItem>) => (
  <ThreadRow item={currentMessage} previousCreatedAt={previousMessage?.createdAt} />
);

/** The footer is outside GiftedChat, so that it stays usable while the messages cannot load. */
export const Thread: React.FC<ThreadProps> = ({ conversation }) => {
  const { t } = useTranslation('conversation');
  const insets = useSafeAreaInsets();
  const { items, firstPageQuery, loadOlderMessages, isLoadingOlder } = useThread(conversation.id);
  useMarkAsRead(conversation);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      {conversation.handoffReason && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="hand-back-right"
            title={t('handoff.title')}
            message={t(`handoff.${conversation.handoffReason}`)}
          />
        </View>
      )}
      <QueryBoundary
        query={{
          ...firstPageQuery,
          data: items.length > 0 || firstPageQuery.data ? items : undefined,
        }}
        skeleton={<ThreadSkeleton />}>
        {messages => (
          <GiftedChat
            disableKeyboardProvider
            keyboardAvoidingViewProps={{ enabled: false }}
            messages={messages}
            isDayAnimationEnabled={false}
            renderDay={renderNothing}
            renderInputToolbar={renderNothing}
            renderMessage={renderMessage}
            listProps={{
              keyboardDismissMode: 'on-drag',
              onEndReached: loadOlderMessages,
              ListFooterComponent: isLoadingOlder ? (
                <ActivityIndicator style={styles.banner} />
              ) : undefined,
            }}
          />
        )}
      </QueryBoundary>
      <ThreadFooter conversation={conversation} bottomInset={insets.bottom} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
