import type { PlatformName } from '../constants';

export type InboxRoutes = {
  /** With `messageId`, the thread opens at that message. */
  Conversation: { conversationId: string; messageId?: string };
  MediaViewer: { type: 'image' | 'video'; url: string; mimeType: string };
  Channels: undefined;
  /** With `channelId`, the screen reconnects that channel. */
  ConnectChannel: { platform: PlatformName; channelId?: string };
  ChannelToken: { platform: PlatformName; channelId?: string };
  ChannelAuthorization: { authorizationId: string };
  ChannelTemplates: { channelId: string };
  QuickReplies: undefined;
  QuickReplyEditor: { quickReplyId?: string };
};
