import type { ScreenRegistry } from '@shared/types/navigation';

import { ImportExportScreen } from './screens/ImportExportScreen';
import { ImportScreen } from './screens/ImportScreen';

export const spreadsheetScreens: ScreenRegistry = {
  Import: ImportScreen,
  ImportExport: ImportExportScreen,
};
