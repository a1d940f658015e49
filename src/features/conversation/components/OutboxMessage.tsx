import React, { memo } from 'react';

import { entryDiscarded, entryRetried } from '@core/outbox/outboxSlice';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAccount } from '@core/session/sessionHooks';
import { useAppDispatch } from '@core/storeHooks';

import { InternalNote } from './InternalNote';
import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';

interface OutboxMessageProps {
  entry: OutboxEntry;
}

export const OutboxMessage: React.FC<OutboxMessageProps> = memo(
  ({ entry: { command, attachment, createdAt, errorCode } }) => {
    const dispatch = useAppDispatch();
    const { user } = useAccount();
    const content = { text: command.text ?? '', attachments: attachment ? [attachment] : [] };
    return (
      <>
        {command.isNote ? (
          <InternalNote {...content} authorName={user.name} />
        ) : (
          <MessageBubble
            {...content}
            variant="outbound"
            createdAt={createdAt}
            status={errorCode ? 'failed' : 'queued'}
          />
        )}
        {errorCode && (
          <SendFailure
            code={errorCode}
            onRetry={() => dispatch(entryRetried(command.clientId))}
            onDiscard={() => dispatch(entryDiscarded(command.clientId))}
          />
        )}
      </>
    );
  },
);
