import type { ScreenRegistry } from '@shared/types/navigation';

import { AiSettingsScreen } from './screens/AiSettingsScreen';
import { AssistantPreviewScreen } from './screens/AssistantPreviewScreen';
import { FaqEditorScreen } from './screens/FaqEditorScreen';
import { FaqScreen } from './screens/FaqScreen';
import { UnansweredQuestionsScreen } from './screens/UnansweredQuestionsScreen';

export { AssistantSettingsItem } from './components/AssistantSettingsItem';
export { HandoffSummary } from './components/HandoffSummary';
export { SetupChecklist } from './components/SetupChecklist';
export { SourceLink } from './components/SourceLink';
export { SuggestReply } from './components/SuggestReply';

export const assistantScreens: ScreenRegistry = {
  AiSettings: AiSettingsScreen,
  AssistantPreview: AssistantPreviewScreen,
  Faq: FaqScreen,
  FaqEditor: FaqEditorScreen,
  UnansweredQuestions: UnansweredQuestionsScreen,
};
