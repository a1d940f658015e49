import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation, Message } from '@core/api';
import { useMembers } from '@core/session/sessionHooks';
import { SuggestReply } from '@features/assistant';
import { WindowClosedBanner } from '@features/channels';
import { Button, IconButton, Row } from '@shared/components';
import { useSheetState } from '@shared/hooks';

import { useAttachmentUpload } from '../hooks/useAttachmentUpload';
import { useDraft } from '../hooks/useDraft';
import { useReplyWindow } from '../hooks/useReplyWindow';
import type { OutgoingContent } from '../hooks/useSendMessage';
import { useThreadActions } from '../hooks/useThreadActions';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder';
import { findMentionedIds } from '../services/mentions';
import { AddSheet } from './AddSheet';
import { ComposerInput } from './ComposerInput';
import { NoteToolbar } from './NoteToolbar';
import { QuickReplyPicker } from './QuickReplyPicker';
import { QuotedText } from './QuotedText';
import { RecordingBar } from './RecordingBar';
import { UploadRow } from './UploadRow';

interface ComposerProps {
  conversation: Conversation;
  quotedMessage: Message | undefined;
  onQuoteClear(): void;
  /** Returns whether the outbox accepted the message. */
  onSend(content: OutgoingContent): boolean;
}

const SHORTCUT_PATTERN = /^\/(\S*)$/;

export const Composer: React.FC<ComposerProps> = ({
  conversation,
  quotedMessage,
  onQuoteClear,
  onSend,
}) => {
  const { t } = useTranslation('conversation');
  const { openTemplates } = useThreadActions();
  const { isOpen } = useReplyWindow(conversation);
  const { text, isNote, updateDraft } = useDraft(conversation.id);
  const { upload, startUpload, clearUpload } = useAttachmentUpload(conversation);
  const { startedAt, startRecording, stopRecording } = useVoiceRecorder();
  const addSheet = useSheetState();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const members = useMembers().filter(member =>
    member.visibleDepartmentIds.includes(conversation.departmentId),
  );
  const shortcut = SHORTCUT_PATTERN.exec(text)?.[1];
  const canWrite = isOpen || isNote;

  const handleSend = () => {
    const note = isNote ? { isNote, mentionedUserIds: findMentionedIds(text, members) } : {};
    if (onSend({ text: text.trim(), attachment: upload?.attachment, ...note })) {
      updateDraft({ text: '', isNote: false });
      clearUpload();
    }
  };

  const handleQuickReply = (replyText: string) => {
    setIsPickerOpen(false);
    if (onSend({ text: replyText }) && shortcut !== undefined) {
      updateDraft({ text: '' });
    }
  };

  const handleRecordingSend = async () => {
    const recording = await stopRecording();
    const attachment = recording && (await startUpload(recording.file, recording.durationMs));
    if (attachment && onSend({ attachment })) {
      clearUpload();
    }
  };

  if (startedAt !== undefined) {
    return (
      <RecordingBar startedAt={startedAt} onDiscard={stopRecording} onSend={handleRecordingSend} />
    );
  }
  const hasContent = text.trim() !== '' || upload !== undefined;
  const isHumanReplyPending =
    conversation.isUrgent ||
    (conversation.lastMessageAuthor === 'customer' && conversation.aiState.status !== 'on');
  const closedWindowAction =
    openTemplates && !conversation.isOptedOut
      ? { label: t('sendTemplate'), onPress: openTemplates }
      : {
          label: t('add.note'),
          variant: 'tonal' as const,
          onPress: () => updateDraft({ isNote: true }),
        };

  return (
    <>
      {!canWrite && <WindowClosedBanner conversation={conversation} />}
      {isOpen && !isNote && (isPickerOpen || shortcut !== undefined) && (
        <QuickReplyPicker
          customer={conversation.customer}
          search={shortcut ?? ''}
          onSelect={handleQuickReply}
        />
      )}
      {isOpen && isHumanReplyPending && !hasContent && !isNote && !isPickerOpen && (
        <SuggestReply
          conversationId={conversation.id}
          onSuggest={suggestion => updateDraft({ text: suggestion })}
        />
      )}
      {isNote && (
        <NoteToolbar
          text={text}
          members={members}
          onTextChange={nextText => updateDraft({ text: nextText })}
          onClose={() => updateDraft({ isNote: false })}
        />
      )}
      {quotedMessage && (
        <Row>
          <QuotedText message={{ ...quotedMessage, attachment: quotedMessage.attachments[0] }} />
          <IconButton icon="close" label={t('quote.remove')} onPress={onQuoteClear} />
        </Row>
      )}
      {upload && (
        <UploadRow
          upload={upload}
          onRetry={() => startUpload(upload.file, upload.durationMs)}
          onRemove={clearUpload}
        />
      )}
      <Row style={canWrite && styles.inputRow}>
        <IconButton
          icon="plus"
          variant="neutral"
          label={t('add.title')}
          onPress={addSheet.openSheet}
        />
        {canWrite ? (
          <>
            <ComposerInput
              key={String(isNote)}
              text={text}
              isNote={isNote}
              isAiOn={conversation.aiState.status === 'on'}
              onChangeText={nextText => updateDraft({ text: nextText })}
              onQuickRepliesPress={() => setIsPickerOpen(!isPickerOpen)}
            />
            {hasContent || isNote ? (
              <IconButton
                icon="arrow-up"
                variant="filled"
                label={isNote ? t('note.save') : t('composer.send')}
                isDisabled={upload ? !upload.attachment : !hasContent}
                onPress={handleSend}
              />
            ) : (
              <IconButton
                icon="microphone"
                variant="filled"
                label={t('recording.start')}
                onPress={startRecording}
              />
            )}
          </>
        ) : (
          <Button {...closedWindowAction} style={styles.fill} />
        )}
      </Row>
      <AddSheet
        {...addSheet.sheetProps}
        conversation={conversation}
        isWindowOpen={isOpen}
        onQuickReply={() => {
          updateDraft({ isNote: false });
          setIsPickerOpen(true);
        }}
        onNote={() => updateDraft({ isNote: true })}
        onFile={startUpload}
        onSend={onSend}
      />
    </>
  );
};

const styles = StyleSheet.create({ inputRow: { alignItems: 'flex-end' }, fill: { flex: 1 } });
