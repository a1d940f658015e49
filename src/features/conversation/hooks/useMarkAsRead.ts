import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useMarkConversationReadMutation } from '@core/api';
import type { Conversation } from '@core/api';
import { useConnection } from '@shared/hooks';

/** Clears the unread count whenever the thread is on screen with unread messages. */
export function useMarkAsRead({ id, unreadCount, version }: Conversation) {
  const isFocused = useIsFocused();
  const { isOffline } = useConnection();
  const [markConversationRead] = useMarkConversationReadMutation();

  useEffect(() => {
    if (unreadCount === 0 || !isFocused || isOffline) {
      return undefined;
    }
    const markIfInForeground = () =>
      AppState.currentState !== 'background' && markConversationRead({ id });
    markIfInForeground();
    const subscription = AppState.addEventListener('change', markIfInForeground);
    return () => subscription.remove();
  }, [id, isFocused, isOffline, markConversationRead, unreadCount, version]);
}
