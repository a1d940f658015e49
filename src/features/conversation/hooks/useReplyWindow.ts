import type { Conversation } from '@core/api';
import { useCurrentTime } from '@shared/hooks';

/** Counts down to the end of the period, computed by the server, in which a person may reply. */
export function useReplyWindow({ replyWindow, isOptedOut }: Conversation) {
  const currentTime = useCurrentTime();
  const getRemainingMs = (time?: string | null) => (time ? Date.parse(time) - currentTime : 0);
  const standardMs = getRemainingMs(replyWindow.closesAt);
  const isExtended = standardMs <= 0 && !isOptedOut;
  const remainingMs = isExtended ? getRemainingMs(replyWindow.closesForMembersAt) : standardMs;
  return { isOpen: remainingMs > 0, isExtended, remainingMs };
}
