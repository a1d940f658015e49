import { useTranslation } from 'react-i18next';

import { api } from '@core/api';
import type { Conversation, ConversationStatus } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { useAppDispatch } from '@core/storeHooks';
import type { IconName } from '@shared/components';
import { useToast } from '@shared/hooks';

export interface ConversationAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Closing and the unread mark. Every inbox row calls this hook, so it subscribes to no request. */
export function useConversationActions({ id, status, unreadCount }: Conversation) {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const { planStatus } = useWorkspace();
  const { showSuccess, showApiError } = useToast();

  const setStatus = (nextStatus: ConversationStatus) =>
    dispatch(
      api.endpoints.updateConversation.initiate(
        { id, updateConversationRequest: { status: nextStatus } },
        { track: false },
      ),
    ).unwrap();
  const reopenConversation = () => setStatus('open').catch(showApiError);
  const closeConversation = () =>
    setStatus('closed').then(
      () =>
        showSuccess(t('actions.closed'), {
          label: t('actions.reopen'),
          onPress: reopenConversation,
        }),
      showApiError,
    );
  const toggleUnread = () => {
    const endpoint =
      api.endpoints[unreadCount > 0 ? 'markConversationRead' : 'markConversationUnread'];
    dispatch(endpoint.initiate({ id }, { track: false }))
      .unwrap()
      .catch(showApiError);
  };

  const statusAction: ConversationAction =
    status === 'open'
      ? { icon: 'check-circle-outline', label: t('actions.close'), onPress: closeConversation }
      : { icon: 'restore', label: t('actions.reopen'), onPress: reopenConversation };
  const unreadAction: ConversationAction =
    unreadCount > 0
      ? { icon: 'message-check-outline', label: t('actions.markRead'), onPress: toggleUnread }
      : { icon: 'message-badge-outline', label: t('actions.markUnread'), onPress: toggleUnread };

  return { statusAction: planStatus !== 'expired' && statusAction, unreadAction };
}
