import { useEffect, useState } from 'react';

import { usePreviewAssistantMutation } from '@core/api';
import type { PreviewTurn } from '@core/api';

const MAX_MESSAGE_COUNT = 30;

/** The server keeps no state, so each new message sends the whole conversation. */
export function useAssistantPreview(firstMessage: string | undefined) {
  const [messages, setMessages] = useState(firstMessage ? [firstMessage] : []);
  const [turns, setTurns] = useState<PreviewTurn[]>([]);
  const [requestPreview, { error }] = usePreviewAssistantMutation();

  useEffect(() => {
    if (messages.length === 0) {
      return setTurns([]);
    }
    const request = requestPreview({ previewRequest: { messages } });
    request.then(({ data }) => data && setTurns(data.turns));
    return () => request.abort();
  }, [messages, requestPreview]);

  const isAnswered = turns.length >= messages.length;
  return {
    exchanges: messages.map((text, index) => ({ text, turn: turns[index] })),
    error: isAnswered ? undefined : error,
    isReplying: !isAnswered && !error,
    isFull: messages.length >= MAX_MESSAGE_COUNT,
    sendMessage: (text: string) => setMessages([...messages, text].slice(0, MAX_MESSAGE_COUNT)),
    retryRequest: () => setMessages([...messages]),
    clearMessages: () => setMessages([]),
  };
}
