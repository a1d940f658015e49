import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { entryQueued } from '@core/outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { CACHE } from '@shared/constants';
import { useHaptics, useToast } from '@shared/hooks';

export function useSendMessage(conversationId: string) {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const { showFailure } = useToast();
  const isOutboxFull = useAppSelector(state => state.outbox.length >= CACHE.MAX_OUTBOX_ENTRY_COUNT);

  /** Returns whether the outbox accepted the message. */
  const queueMessage = (text: string): boolean => {
    if (isOutboxFull) {
      showFailure(t('outboxFull', { limit: CACHE.MAX_OUTBOX_ENTRY_COUNT }));
      return false;
    }
    haptics.playLightImpact();
    dispatch(
      entryQueued({
        command: { conversationId, clientId: nanoid(), text },
        createdAt: new Date().toISOString(),
      }),
    );
    return true;
  };

  return { queueMessage };
}
