import type { ScreenRegistry } from '@shared/types/navigation';

import { CatalogItemEditorScreen } from './screens/CatalogItemEditorScreen';
import { CatalogScreen } from './screens/CatalogScreen';

export { CatalogItemSheet } from './components/CatalogItemSheet';
export { CatalogSettingsItem } from './components/CatalogSettingsItem';

export const catalogScreens: ScreenRegistry = {
  Catalog: CatalogScreen,
  CatalogItemEditor: CatalogItemEditorScreen,
};
