import type { ScreenRegistry } from '@shared/types/navigation';

import { ReportRecordsScreen } from './screens/ReportRecordsScreen';

export { ReportsScreen } from './screens/ReportsScreen';

export const reportScreens: ScreenRegistry = { ReportRecords: ReportRecordsScreen };
