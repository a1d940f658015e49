import type { ScreenRegistry } from '@shared/types/navigation';

import { ConversationScreen } from './screens/ConversationScreen';
import { MediaViewerScreen } from './screens/MediaViewerScreen';

export { AssigneeSheet, canReassign } from './components/AssigneeSheet';
export { MessageStatusIcon } from './components/MessageStatusIcon';
export { ATTACHMENT_ICONS, useAttachmentLabels } from './hooks/useAttachmentLabels';
export { useConversationActions } from './hooks/useConversationActions';
export type { ConversationAction } from './hooks/useConversationActions';

export const conversationScreens: ScreenRegistry = {
  Conversation: ConversationScreen,
  MediaViewer: MediaViewerScreen,
};
