import { useUpdateConversationMutation } from '@core/api';
import type { UpdateConversationRequest } from '@core/api';
import { useToast } from '@shared/hooks';

export function useUpdateConversation(conversationId: string) {
  const [sendUpdate, { isLoading, originalArgs }] = useUpdateConversationMutation();
  const { showApiError } = useToast();

  const updateConversation = (updateConversationRequest: UpdateConversationRequest) =>
    sendUpdate({ id: conversationId, updateConversationRequest }).unwrap().catch(showApiError);

  return {
    updateConversation,
    pendingUpdate: isLoading ? originalArgs?.updateConversationRequest : undefined,
  };
}
