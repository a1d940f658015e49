import type { ScreenRegistry } from '@shared/types/navigation';

import { ChannelAuthorizationScreen } from './screens/ChannelAuthorizationScreen';
import { ChannelsScreen } from './screens/ChannelsScreen';
import { ChannelTemplatesScreen } from './screens/ChannelTemplatesScreen';
import { ChannelTokenScreen } from './screens/ChannelTokenScreen';
import { ConnectChannelScreen } from './screens/ConnectChannelScreen';

export { ChannelErrorBanners } from './components/ChannelErrorBanners';
export { ChannelsSettingsItem } from './components/ChannelsSettingsItem';
export { TemplateSheet } from './components/TemplateSheet';
export { WindowClosedBanner } from './components/WindowClosedBanner';

export const channelScreens: ScreenRegistry = {
  Channels: ChannelsScreen,
  ChannelAuthorization: ChannelAuthorizationScreen,
  ChannelTemplates: ChannelTemplatesScreen,
  ChannelToken: ChannelTokenScreen,
  ConnectChannel: ConnectChannelScreen,
};
