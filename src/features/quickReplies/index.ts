import type { ScreenRegistry } from '@shared/types/navigation';

import { QuickRepliesScreen } from './screens/QuickRepliesScreen';
import { QuickReplyEditorScreen } from './screens/QuickReplyEditorScreen';

export { QuickRepliesSettingsItem } from './components/QuickRepliesSettingsItem';
export { renderQuickReply } from './services/renderQuickReply';

export const quickReplyScreens: ScreenRegistry = {
  QuickReplies: QuickRepliesScreen,
  QuickReplyEditor: QuickReplyEditorScreen,
};
