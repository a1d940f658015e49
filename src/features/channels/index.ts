import type { ScreenRegistry } from '@shared/types/navigation';

import { ChannelsScreen } from './screens/ChannelsScreen';
import { ConnectChannelScreen } from './screens/ConnectChannelScreen';

export { ChannelErrorBanners } from './components/ChannelErrorBanners';
export { ChannelsSettingsItem } from './components/ChannelsSettingsItem';

export const channelScreens: ScreenRegistry = {
  Channels: ChannelsScreen,
  ConnectChannel: ConnectChannelScreen,
};
