import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetryMessageMutation } from '@core/api';
import type { Message } from '@core/api';
import { useAccount, useMember } from '@core/session/sessionHooks';
import { useToast } from '@shared/hooks';

import { MessageBubble } from './MessageBubble';
import type { BubbleVariant } from './MessageBubble';
import { SendFailure } from './SendFailure';
import { SourceLink } from './SourceLink';

interface StoredMessageProps {
  message: Message;
}

const VARIANTS_BY_AUTHOR: Record<string, BubbleVariant> = { customer: 'inbound', ai: 'ai' };

export const StoredMessage: React.FC<StoredMessageProps> = memo(({ message }) => {
  const { t } = useTranslation('conversation');
  const { showApiError } = useToast();
  const userId = useAccount().user.id;
  const author = useMember(message.author);
  const [retryMessage] = useRetryMessageMutation();
  const variant = VARIANTS_BY_AUTHOR[message.author] ?? 'outbound';
  const handleRetry = () => retryMessage({ id: message.id }).unwrap().catch(showApiError);

  return (
    <>
      <MessageBubble
        variant={variant}
        text={message.isUnsupported ? t('unsupported') : message.text}
        createdAt={message.createdAt}
        status={message.status}
        authorName={message.author === userId ? undefined : author?.name}>
        {message.sources.map(source => (
          <SourceLink key={source.id} source={source} />
        ))}
      </MessageBubble>
      {message.failureCode && (
        <SendFailure
          code={message.failureCode}
          onRetry={variant === 'outbound' ? handleRetry : undefined}
        />
      )}
    </>
  );
});
