import type { ScreenRegistry } from '@shared/types/navigation';

import { DealsScreen } from './screens/DealsScreen';
import { PipelineSettingsScreen } from './screens/PipelineSettingsScreen';

export { DealField } from './components/DealField';
export { DealRow } from './components/DealRow';
export { DealSheet } from './components/DealSheet';
export { PipelineView } from './components/PipelineView';

export const pipelineScreens: ScreenRegistry = {
  Deals: DealsScreen,
  PipelineSettings: PipelineSettingsScreen,
};
