import type { ScreenRegistry } from '@shared/types/navigation';

import { BookingRulesScreen } from './screens/BookingRulesScreen';
import { TimeOffEditorScreen } from './screens/TimeOffEditorScreen';
import { TimeOffScreen } from './screens/TimeOffScreen';
import { WorkingHoursScreen } from './screens/WorkingHoursScreen';

export { ScheduleSettingsSection } from './components/ScheduleSettingsSection';
export { DEFAULT_WORKING_HOURS, WeeklyHoursField } from './components/WeeklyHoursField';

export const scheduleScreens: ScreenRegistry = {
  WorkingHours: WorkingHoursScreen,
  TimeOff: TimeOffScreen,
  TimeOffEditor: TimeOffEditorScreen,
  BookingRules: BookingRulesScreen,
};
