import type { ScreenRegistry } from '@shared/types/navigation';

import { CustomerEditorScreen } from './screens/CustomerEditorScreen';
import { CustomerScreen } from './screens/CustomerScreen';

export { CustomerField } from './components/CustomerField';
export { CustomerPickerSheet } from './components/CustomerPickerSheet';
export { useCustomerConversation } from './hooks/useCustomerConversation';
export { CustomersScreen } from './screens/CustomersScreen';

export const customerScreens: ScreenRegistry = {
  Customer: CustomerScreen,
  CustomerEditor: CustomerEditorScreen,
};
