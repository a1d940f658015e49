import React, { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation, Message } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { TemplateSheet } from '@features/channels';

import { useMarkAsRead } from '../hooks/useMarkAsRead';
import { useReplyWindow } from '../hooks/useReplyWindow';
import { useSendMessage } from '../hooks/useSendMessage';
import type { OutgoingContent } from '../hooks/useSendMessage';
import { ThreadActionsContext } from '../hooks/useThreadActions';
import type { ThreadActions } from '../hooks/useThreadActions';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { ThreadFooter } from './ThreadFooter';

interface ThreadProps {
  conversation: Conversation;
  initialMessageId: string | undefined;
}

/** The footer is outside the list, so that it stays usable while the messages cannot load. */
export const Thread: React.FC<ThreadProps> = ({ conversation, initialMessageId }) => {
  const insets = useSafeAreaInsets();
  const hasPlan = useWorkspace().planStatus !== 'expired';
  const replyWindow = useReplyWindow(conversation);
  const { queueMessage } = useSendMessage(conversation.id);
  const [anchorId, setAnchorId] = useState(initialMessageId);
  const [quotedMessage, setQuotedMessage] = useState<Message>();
  const [menu, setMenu] = useState<{ message: Message; isVisible: boolean }>();
  const [areTemplatesVisible, setAreTemplatesVisible] = useState(false);
  const [activeAudioId, setActiveAudioId] = useState<string>();
  const canReply = hasPlan && replyWindow.isOpen;
  useMarkAsRead(conversation);

  const actions = useMemo<ThreadActions>(
    () => ({
      openMessageMenu: message => setMenu({ message, isVisible: true }),
      openTemplates:
        conversation.platform === 'instagram' ? undefined : () => setAreTemplatesVisible(true),
      showMessage: setAnchorId,
      activeAudioId,
      setActiveAudioId,
    }),
    [activeAudioId, conversation.platform],
  );

  const handleSend = (content: OutgoingContent) => {
    setAnchorId(undefined);
    setQuotedMessage(undefined);
    return queueMessage({ ...content, replyToId: quotedMessage?.id });
  };

  return (
    <ThreadActionsContext value={actions}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}>
        <MessageList
          key={anchorId}
          conversation={conversation}
          anchorId={anchorId}
          onAnchorChange={setAnchorId}
        />
        <ThreadFooter conversation={conversation} bottomInset={insets.bottom}>
          <Composer
            conversation={conversation}
            quotedMessage={quotedMessage}
            onQuoteClear={() => setQuotedMessage(undefined)}
            onSend={handleSend}
          />
        </ThreadFooter>
      </KeyboardAvoidingView>
      {menu && (
        <MessageMenu
          {...menu}
          platform={conversation.platform}
          canReply={canReply}
          canReact={canReply && !replyWindow.isExtended}
          onReply={() => setQuotedMessage(menu.message)}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
      <TemplateSheet
        isVisible={areTemplatesVisible}
        conversation={conversation}
        isWindowOpen={replyWindow.isOpen}
        onSend={handleSend}
        onClose={() => setAreTemplatesVisible(false)}
      />
    </ThreadActionsContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
