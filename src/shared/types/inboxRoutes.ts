export type InboxRoutes = {
  Conversation: { conversationId: string };
  Channels: undefined;
  /** With `channelId`, the screen reconnects that channel. */
  ConnectChannel: { channelId?: string };
};
