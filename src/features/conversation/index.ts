import type { ScreenRegistry } from '@shared/types/navigation';

import { ConversationScreen } from './screens/ConversationScreen';

export { MessageStatusIcon } from './components/MessageStatusIcon';

export const conversationScreens: ScreenRegistry = { Conversation: ConversationScreen };
