import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import type { Platform, SendMessageRequest } from '@core/api';
import { entryQueued, isOutboxFull } from '@core/outbox/outboxSlice';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { useHaptics, useToast } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

export type OutgoingContent = Omit<SendMessageRequest, 'clientId' | 'fileId'> &
  Pick<OutboxEntry, 'attachment'>;

export interface SendSheetProps extends SheetProps {
  platform: Platform;
  /** Returns whether the outbox accepted the message. */
  onSend(content: OutgoingContent): boolean;
}

export function useSendMessage(conversationId: string) {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const { showFailure } = useToast();
  const outbox = useAppSelector(state => state.outbox);

  /** Returns whether the outbox accepted the message. */
  const queueMessage = ({ attachment, ...content }: OutgoingContent): boolean => {
    if (isOutboxFull(outbox)) {
      showFailure(t('outboxFull', { limit: outbox.length }));
      return false;
    }
    haptics.playLightImpact();
    dispatch(
      entryQueued({
        command: { ...content, conversationId, clientId: nanoid(), fileId: attachment?.file?.id },
        attachment,
        createdAt: new Date().toISOString(),
      }),
    );
    return true;
  };

  return { queueMessage };
}
