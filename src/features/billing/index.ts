import type { ScreenRegistry } from '@shared/types/navigation';

import { DowngradeScreen } from './screens/DowngradeScreen';
import { PaywallScreen } from './screens/PaywallScreen';
import { SubscriptionScreen } from './screens/SubscriptionScreen';

export { SubscriptionSettingsItem } from './components/SubscriptionSettingsItem';
export { UpgradeOffer } from './components/UpgradeOffer';
export { usePaywallRedirect } from './hooks/usePaywallRedirect';

export const billingScreens: ScreenRegistry = {
  Paywall: PaywallScreen,
  Subscription: SubscriptionScreen,
  Downgrade: DowngradeScreen,
};
