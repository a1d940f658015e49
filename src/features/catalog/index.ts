import type { ScreenRegistry } from '@shared/types/navigation';

import { CatalogItemEditorScreen } from './screens/CatalogItemEditorScreen';
import { CatalogScreen } from './screens/CatalogScreen';

export { CatalogSettingsItem } from './components/CatalogSettingsItem';

export const catalogScreens: ScreenRegistry = {
  Catalog: CatalogScreen,
  CatalogItemEditor: CatalogItemEditorScreen,
};
