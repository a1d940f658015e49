import { createContext } from 'react';

import type { Message } from '@core/api';
import { useRequiredContext } from '@shared/hooks';

export interface ThreadActions {
  openMessageMenu(message: Message): void;
  /** Undefined on a platform without templates. */
  openTemplates?(): void;
  showMessage(messageId: string): void;
  /** Starting one voice note pauses the others. */
  activeAudioId: string | undefined;
  setActiveAudioId(fileId: string): void;
}

export const ThreadActionsContext = createContext<ThreadActions | null>(null);

export function useThreadActions(): ThreadActions {
  return useRequiredContext(ThreadActionsContext, 'ThreadActionsContext');
}
