import React, { memo } from 'react';

import { entryDiscarded, entryRetried } from '@core/outbox/outboxSlice';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAppDispatch } from '@core/storeHooks';

import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';

interface OutboxMessageProps {
  entry: OutboxEntry;
}

export const OutboxMessage: React.FC<OutboxMessageProps> = memo(
  ({ entry: { command, createdAt, errorCode } }) => {
    const dispatch = useAppDispatch();
    return (
      <>
        <MessageBubble
          variant="outbound"
          text={command.text ?? ''}
          createdAt={createdAt}
          status={errorCode ? 'failed' : 'queued'}
        />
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
