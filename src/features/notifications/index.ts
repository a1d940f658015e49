import type { ScreenRegistry } from '@shared/types/navigation';

import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { useNotificationDisplay } from './hooks/useNotificationDisplay';
export { usePushRegistration } from './hooks/usePushRegistration';

export const notificationScreens: ScreenRegistry = {
  NotificationSettings: NotificationSettingsScreen,
};
