import type { Conversation } from '@core/api';
import { useCurrentTime } from '@shared/hooks';

/** Counts down to the closing time that the server computed. */
export function useReplyWindow({ replyWindow: { isOpen, closesAt } }: Conversation) {
  const currentTime = useCurrentTime();
  const remainingMs = isOpen && closesAt ? Date.parse(closesAt) - currentTime : 0;
  return { isOpen: remainingMs > 0, remainingMs };
}
