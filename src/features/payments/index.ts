import type { ScreenRegistry } from '@shared/types/navigation';

import { PaymentLinkEditorScreen } from './screens/PaymentLinkEditorScreen';
import { PaymentLinkScreen } from './screens/PaymentLinkScreen';
import { PaymentLinksScreen } from './screens/PaymentLinksScreen';
import { PaymentMethodsScreen } from './screens/PaymentMethodsScreen';

export { PaymentLinkCard } from './components/PaymentLinkCard';
export { PaymentLinkRow } from './components/PaymentLinkRow';
export { SendDestinationField } from './components/SendDestinationField';
export { useHasPaymentMethod } from './hooks/useHasPaymentMethod';

export const paymentScreens: ScreenRegistry = {
  PaymentLink: PaymentLinkScreen,
  PaymentLinkEditor: PaymentLinkEditorScreen,
  PaymentLinks: PaymentLinksScreen,
  PaymentMethods: PaymentMethodsScreen,
};
