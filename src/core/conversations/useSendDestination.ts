import { useState } from 'react';

import { PLATFORMS } from '@shared/constants';

import { useListCustomerConversationsQuery } from '../api';

/** Chooses the conversation in which to send something: `initialId`, else the most recent one. */
export function useSendDestination(customerId: string, initialId?: string) {
  const { data, isLoading } = useListCustomerConversationsQuery(
    { id: customerId },
    { refetchOnMountOrArgChange: true },
  );
  const [selectedId, selectConversation] = useState(initialId);
  const conversations = data?.items ?? [];
  return {
    conversation: conversations.find(({ id }) => id === selectedId) ?? conversations[0],
    /** True until the server has confirmed that the customer has no conversation. */
    canSend: isLoading || data?.items.length !== 0,
    options: conversations.map(({ id, platform, channelName }) => ({
      value: id,
      label: PLATFORMS[platform].name,
      description: channelName,
    })),
    selectConversation,
  };
}
