import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetryMessageMutation } from '@core/api';
import type { Message, Platform } from '@core/api';
import { useAccount, useMember } from '@core/session/sessionHooks';
import { SourceLink } from '@features/assistant';
import { PressableSurface } from '@shared/components';
import { useToast } from '@shared/hooks';

import { useThreadActions } from '../hooks/useThreadActions';
import { BubbleInset } from './BubbleInset';
import { ContextLabel } from './ContextLabel';
import { InternalNote } from './InternalNote';
import { MessageBubble } from './MessageBubble';
import type { BubbleVariant } from './MessageBubble';
import { MessageCardView } from './MessageCardView';
import { OfferedButtons } from './OfferedButtons';
import { QuotedText } from './QuotedText';
import { Reactions } from './Reactions';
import { SendFailure } from './SendFailure';

interface StoredMessageProps {
  message: Message;
  platform: Platform;
}

const VARIANTS_BY_AUTHOR: Record<string, BubbleVariant> = { customer: 'inbound', ai: 'ai' };

export const StoredMessage: React.FC<StoredMessageProps> = memo(({ message, platform }) => {
  const { t } = useTranslation('conversation');
  const { showApiError } = useToast();
  const { openMessageMenu, showMessage } = useThreadActions();
  const userId = useAccount().user.id;
  const author = useMember(message.author);
  const [retryMessage] = useRetryMessageMutation();
  const { text, attachments, origin, context, replyTo, createdAt } = message;
  const variant = VARIANTS_BY_AUTHOR[message.author] ?? 'outbound';
  const handleRetry = () => retryMessage({ id: message.id }).unwrap().catch(showApiError);
  const handleLongPress = message.isDeleted ? undefined : () => openMessageMenu(message);

  if (origin === 'note') {
    return (
      <InternalNote
        text={text}
        attachments={attachments}
        authorName={author?.name ?? ''}
        createdAt={createdAt}
        onLongPress={handleLongPress}
      />
    );
  }
  const placeholder =
    (message.isDeleted && t('unsent')) || (message.isUnsupported && t('unsupported'));
  const memberName = message.author === userId ? undefined : author?.name;
  return (
    <>
      <MessageBubble
        variant={variant}
        text={placeholder || text}
        isPlaceholder={Boolean(placeholder)}
        attachments={attachments}
        createdAt={createdAt}
        isEdited={Boolean(message.editedAt)}
        status={message.status}
        authorName={
          variant === 'outbound' && origin !== 'app' ? t(`platformApps.${platform}`) : memberName
        }
        onLongPress={handleLongPress}
        header={
          <>
            {context && variant === 'inbound' && <ContextLabel context={context} />}
            {replyTo && (
              <BubbleInset>
                <PressableSurface onPress={() => showMessage(replyTo.id)}>
                  <QuotedText message={replyTo} />
                </PressableSurface>
              </BubbleInset>
            )}
          </>
        }>
        {message.buttons.length > 0 && <OfferedButtons buttons={message.buttons} />}
        {message.card && <MessageCardView card={message.card} />}
        {message.sources.map((source, index) => (
          <SourceLink key={index} source={source} />
        ))}
      </MessageBubble>
      <Reactions message={message} />
      {message.failureCode && (
        <SendFailure
          code={message.failureCode}
          onRetry={origin === 'app' ? handleRetry : undefined}
        />
      )}
    </>
  );
});
