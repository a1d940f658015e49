import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "aiSettings",
  "inboxCounts",
  "auth",
  "catalog",
  "channels",
  "inbox",
  "sync",
  "conversations",
  "thread",
  "messages",
  "team",
  "health",
  "account",
  "webhooks",
  "realtime",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAiSettings: build.query<GetAiSettingsApiResponse, GetAiSettingsApiArg>(
        {
          query: () => ({ url: `/ai-settings` }),
          providesTags: ["aiSettings"],
        },
      ),
      updateAiSettings: build.mutation<
        UpdateAiSettingsApiResponse,
        UpdateAiSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/ai-settings`,
          method: "PATCH",
          body: queryArg.updateAiSettingsRequest,
        }),
        invalidatesTags: ["aiSettings"],
      }),
      getAiActivity: build.query<GetAiActivityApiResponse, GetAiActivityApiArg>(
        {
          query: () => ({ url: `/assistant/activity` }),
          providesTags: ["inboxCounts"],
        },
      ),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      registerUser: build.mutation<RegisterUserApiResponse, RegisterUserApiArg>(
        {
          query: (queryArg) => ({
            url: `/auth/register`,
            method: "POST",
            body: queryArg.registerRequest,
          }),
          invalidatesTags: ["auth"],
        },
      ),
      listCatalogItems: build.query<
        ListCatalogItemsApiResponse,
        ListCatalogItemsApiArg
      >({
        query: () => ({ url: `/catalog-items` }),
        providesTags: ["catalog"],
      }),
      createCatalogItem: build.mutation<
        CreateCatalogItemApiResponse,
        CreateCatalogItemApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items`,
          method: "POST",
          body: queryArg.createCatalogItemRequest,
        }),
        invalidatesTags: ["catalog"],
      }),
      deleteCatalogItem: build.mutation<
        DeleteCatalogItemApiResponse,
        DeleteCatalogItemApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["catalog"],
      }),
      updateCatalogItem: build.mutation<
        UpdateCatalogItemApiResponse,
        UpdateCatalogItemApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.updateCatalogItemRequest,
        }),
        invalidatesTags: ["catalog"],
      }),
      listChannels: build.query<ListChannelsApiResponse, ListChannelsApiArg>({
        query: () => ({ url: `/channels` }),
        providesTags: ["channels"],
      }),
      createChannel: build.mutation<
        CreateChannelApiResponse,
        CreateChannelApiArg
      >({
        query: (queryArg) => ({
          url: `/channels`,
          method: "POST",
          body: queryArg.createChannelRequest,
        }),
        invalidatesTags: ["channels"],
      }),
      disconnectChannel: build.mutation<
        DisconnectChannelApiResponse,
        DisconnectChannelApiArg
      >({
        query: (queryArg) => ({
          url: `/channels/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["channels"],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            filter: queryArg.filter,
            platform: queryArg.platform,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["inbox"],
      }),
      countConversations: build.query<
        CountConversationsApiResponse,
        CountConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/counts`,
          params: {
            filter: queryArg.filter,
            platform: queryArg.platform,
          },
        }),
        providesTags: ["inboxCounts"],
      }),
      syncConversations: build.query<
        SyncConversationsApiResponse,
        SyncConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/sync`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["sync"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["inbox"],
      }),
      updateConversation: build.mutation<
        UpdateConversationApiResponse,
        UpdateConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.updateConversationRequest,
        }),
        invalidatesTags: ["conversations"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["thread"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.sendMessageRequest,
        }),
        invalidatesTags: ["messages"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["conversations"],
      }),
      listDepartments: build.query<
        ListDepartmentsApiResponse,
        ListDepartmentsApiArg
      >({
        query: () => ({ url: `/departments` }),
        providesTags: ["team"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["account"],
      }),
      retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>(
        {
          query: (queryArg) => ({
            url: `/messages/${encodeURIComponent(String(queryArg.id))}/retry`,
            method: "POST",
          }),
          invalidatesTags: ["messages"],
        },
      ),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ["team"],
      }),
      verifyWebhook: build.query<VerifyWebhookApiResponse, VerifyWebhookApiArg>(
        {
          query: (queryArg) => ({
            url: `/webhooks/meta`,
            params: {
              "hub.verify_token": queryArg["hub.verify_token"],
              "hub.challenge": queryArg["hub.challenge"],
            },
          }),
          providesTags: ["webhooks"],
        },
      ),
      receiveWebhook: build.mutation<
        ReceiveWebhookApiResponse,
        ReceiveWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/meta`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["webhooks"],
      }),
      createWorkspace: build.mutation<
        CreateWorkspaceApiResponse,
        CreateWorkspaceApiArg
      >({
        query: (queryArg) => ({
          url: `/workspaces`,
          method: "POST",
          body: queryArg.createWorkspaceRequest,
        }),
        invalidatesTags: ["account"],
      }),
      openWebSocket: build.query<OpenWebSocketApiResponse, OpenWebSocketApiArg>(
        {
          query: () => ({ url: `/ws` }),
          providesTags: ["realtime"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAiSettingsApiResponse = /** status 200 undefined */ AiSettings;
export type GetAiSettingsApiArg = void;
export type UpdateAiSettingsApiResponse =
  /** status 200 undefined */ AiSettings;
export type UpdateAiSettingsApiArg = {
  updateAiSettingsRequest: UpdateAiSettingsRequest;
};
export type GetAiActivityApiResponse = /** status 200 undefined */ AiActivity;
export type GetAiActivityApiArg = void;
export type SignInApiResponse = /** status 200 undefined */ AuthResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RegisterUserApiResponse = /** status 201 undefined */ AuthResponse;
export type RegisterUserApiArg = {
  registerRequest: RegisterRequest;
};
export type ListCatalogItemsApiResponse =
  /** status 200 undefined */ PageCatalogItem;
export type ListCatalogItemsApiArg = void;
export type CreateCatalogItemApiResponse =
  /** status 201 undefined */ CatalogItem;
export type CreateCatalogItemApiArg = {
  createCatalogItemRequest: CreateCatalogItemRequest;
};
export type DeleteCatalogItemApiResponse = unknown;
export type DeleteCatalogItemApiArg = {
  id: string;
};
export type UpdateCatalogItemApiResponse =
  /** status 200 undefined */ CatalogItem;
export type UpdateCatalogItemApiArg = {
  id: string;
  updateCatalogItemRequest: UpdateCatalogItemRequest;
};
export type ListChannelsApiResponse = /** status 200 undefined */ PageChannel;
export type ListChannelsApiArg = void;
export type CreateChannelApiResponse = /** status 201 undefined */ Channel;
export type CreateChannelApiArg = {
  createChannelRequest: CreateChannelRequest;
};
export type DisconnectChannelApiResponse = unknown;
export type DisconnectChannelApiArg = {
  id: string;
};
export type ListConversationsApiResponse =
  /** status 200 undefined */ PageConversation;
export type ListConversationsApiArg = {
  filter?: "all" | "unread" | "unassigned" | "mine";
  platform?: Platform;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type CountConversationsApiResponse =
  /** status 200 undefined */ InboxCounts;
export type CountConversationsApiArg = {
  filter?: "all" | "unread" | "unassigned" | "mine";
  platform?: Platform;
};
export type SyncConversationsApiResponse =
  /** status 200 undefined */ ConversationSync;
export type SyncConversationsApiArg = {
  /** The `cursor` of the previous sync; absent for the first one. */
  cursor?: string;
};
export type GetConversationApiResponse =
  /** status 200 undefined */ Conversation;
export type GetConversationApiArg = {
  id: string;
};
export type UpdateConversationApiResponse =
  /** status 200 undefined */ Conversation;
export type UpdateConversationApiArg = {
  id: string;
  updateConversationRequest: UpdateConversationRequest;
};
export type ListMessagesApiResponse = /** status 200 undefined */ PageMessage;
export type ListMessagesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
  id: string;
};
export type SendMessageApiResponse = /** status 201 undefined */ Message;
export type SendMessageApiArg = {
  id: string;
  sendMessageRequest: SendMessageRequest;
};
export type MarkConversationReadApiResponse =
  /** status 200 undefined */ Conversation;
export type MarkConversationReadApiArg = {
  id: string;
};
export type ListDepartmentsApiResponse =
  /** status 200 undefined */ PageDepartment;
export type ListDepartmentsApiArg = void;
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetAccountApiResponse = /** status 200 undefined */ Account;
export type GetAccountApiArg = void;
export type RetryMessageApiResponse = /** status 200 undefined */ Message;
export type RetryMessageApiArg = {
  id: string;
};
export type ListMembersApiResponse = /** status 200 undefined */ PageUser;
export type ListMembersApiArg = void;
export type VerifyWebhookApiResponse = /** status 200 undefined */ string;
export type VerifyWebhookApiArg = {
  "hub.verify_token": string;
  "hub.challenge": string;
};
export type ReceiveWebhookApiResponse = unknown;
export type ReceiveWebhookApiArg = {
  body: object;
};
export type CreateWorkspaceApiResponse = /** status 201 undefined */ Workspace;
export type CreateWorkspaceApiArg = {
  createWorkspaceRequest: CreateWorkspaceRequest;
};
export type OpenWebSocketApiResponse =
  /** status 200 Never sent; documents the frames */ WebSocketFrames;
export type OpenWebSocketApiArg = void;
export type AiSettings = {
  enabled: boolean;
};
export type ErrorBody = {
  /** A stable identifier, which the app translates. */
  code: string;
  /** Values for the translated text, such as the limit that was exceeded. */
  details?: {
    [key: string]: string;
  };
  /** The path of each invalid field, with the rule that it breaks. */
  fields?: {
    [key: string]: string;
  };
  /** A technical description in English. */
  message: string;
};
export type UpdateAiSettingsRequest = {
  enabled?: boolean | null;
};
export type AiActivity = {
  bookingCount: number;
  replyCount: number;
};
export type Permissions = {
  editCatalog: boolean;
  editPipeline: boolean;
  viewAllConversations: boolean;
  viewReports: boolean;
};
export type Role = "owner" | "manager" | "agent";
export type WorkspaceId = string;
export type User = {
  active: boolean;
  departmentIds: string[];
  email: string;
  id: string;
  name: string;
  pushEnabled: boolean;
  role: Role;
  /** The departments whose conversations the user may see and be assigned. */
  visibleDepartmentIds: string[];
  workspaceId?: WorkspaceId | null;
};
export type Timestamp = string;
export type PlanStatus = "active" | "grace" | "expired";
export type Workspace = {
  address: string;
  country?: string | null;
  createdAt: Timestamp;
  currency: string;
  defaultLang: string;
  id: WorkspaceId;
  name: string;
  planRenewsAt?: Timestamp | null;
  planSeats: number;
  planStatus: PlanStatus;
  timeZone: string;
};
export type Account = {
  permissions: Permissions;
  user: User;
  workspace?: Workspace | null;
};
export type AuthResponse = Account & {
  token: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type RegisterRequest = {
  email: string;
  name: string;
  password: string;
};
export type LocalizedText = {
  [key: string]: string;
};
export type CatalogItemKind = "service" | "package";
export type PageCatalogItem = {
  items: {
    active: boolean;
    description: LocalizedText;
    durationMin?: number | null;
    id: string;
    kind: CatalogItemKind;
    name: LocalizedText;
    price: string;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type CatalogItem = {
  active: boolean;
  description: LocalizedText;
  durationMin?: number | null;
  id: string;
  kind: CatalogItemKind;
  name: LocalizedText;
  price: string;
  workspaceId: WorkspaceId;
};
export type CreateCatalogItemRequest = {
  /** True by default. */
  active?: boolean | null;
  description?: LocalizedText;
  durationMin?: number | null;
  kind?: CatalogItemKind;
  name: LocalizedText;
  price: string;
};
export type UpdateCatalogItemRequest = {
  active?: boolean | null;
  description?: LocalizedText | null;
  /** Null removes the duration. */
  durationMin?: number | null;
  kind?: CatalogItemKind | null;
  name?: LocalizedText | null;
  price?: string | null;
};
export type Platform = "whatsapp" | "instagram" | "messenger";
export type ChannelStatus = "connected" | "error" | "disconnected";
export type PageChannel = {
  items: {
    businessAccountId?: string | null;
    connectedAt: Timestamp;
    defaultDepartmentId?: string | null;
    displayName: string;
    externalId: string;
    id: string;
    platform: Platform;
    status: ChannelStatus;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Channel = {
  businessAccountId?: string | null;
  connectedAt: Timestamp;
  defaultDepartmentId?: string | null;
  displayName: string;
  externalId: string;
  id: string;
  platform: Platform;
  status: ChannelStatus;
  workspaceId: WorkspaceId;
};
export type CreateChannelRequest = {
  accessToken: string;
  /** The WhatsApp Business account whose webhooks the app subscribes to. */
  businessAccountId?: string | null;
  /** WhatsApp's phone number ID. */
  externalId: string;
  platform: Platform;
};
export type AiState =
  | {
      status: "on";
    }
  | {
      status: "off";
    }
  | {
      resumesAt: Timestamp;
      status: "paused";
    }
  | {
      status: "workspace_off";
    }
  | {
      status: "plan_expired";
    };
export type LeadScore = "hot" | "warm" | "cold";
export type ConversationCustomer = {
  /** An API path; the request needs the bearer token. */
  avatarUrl?: string | null;
  /** The last detected language, else the workspace default. */
  language: string;
  leadScore: LeadScore;
  name: string;
  phone?: string | null;
};
export type HandoffReason =
  "unknown_item" | "unanswered_question" | "unreadable_message";
export type StoredFile = {
  durationMs?: number | null;
  height?: number | null;
  id: string;
  mimeType: string;
  /** The API path of an image's JPEG thumbnail or of a voice note's WAV form. */
  previewUrl?: string | null;
  sizeBytes: number;
  /** Amplitudes from 0 to 100 at equal intervals; empty if the audio was not decoded. */
  waveform: number[];
  width?: number | null;
};
export type AttachmentKind =
  | "image"
  | "video"
  | "audio"
  | "document"
  | "sticker"
  | "location"
  | "contact"
  | "link";
export type Attachment = {
  file?: StoredFile | null;
  isDownloading?: boolean;
  /** An address, a phone number or a price. */
  subtitle?: string | null;
  /** The name of the file, place, contact or page. */
  title?: string | null;
  type: AttachmentKind;
  /** With `file`, an API path that needs the bearer token; otherwise an external URL or empty. */
  url: string;
};
export type ContextKind =
  "story_reply" | "story_mention" | "ad" | "link" | "forwarded";
export type MessageContext = {
  kind: ContextKind;
  title?: string | null;
  url?: string | null;
};
export type MessageStatus = "queued" | "sent" | "failed" | "delivered" | "read";
export type ReplyWindow = {
  closesAt?: Timestamp | null;
  closesForMembersAt?: Timestamp | null;
  isOpen: boolean;
};
export type ConversationStatus = "open" | "closed";
export type PageConversation = {
  items: {
    aiEnabled: boolean;
    aiState: AiState;
    assigneeId?: string | null;
    channelId: string;
    customer: ConversationCustomer;
    customerId: string;
    departmentId: string;
    firstInboundAt?: Timestamp | null;
    firstResponseAt?: Timestamp | null;
    handoffAt?: Timestamp | null;
    handoffReason?: HandoffReason | null;
    id: string;
    isLastMessageDeleted: boolean;
    /** The customer asked for no business-initiated messages and has not written since. */
    isOptedOut: boolean;
    /** The assistant asked for a person; cleared by a human reply. */
    isUrgent: boolean;
    lastInboundAt?: Timestamp | null;
    lastMessageAt: Timestamp;
    lastMessageAttachment?: Attachment | null;
    lastMessageAuthor?: string | null;
    lastMessageContext?: MessageContext | null;
    lastMessageStatus?: MessageStatus | null;
    lastMessageText: string;
    platform: Platform;
    replyWindow: ReplyWindow;
    status: ConversationStatus;
    unreadCount: number;
    /** Increases with each change. A client discards a copy with a lower version. */
    version: number;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type InboxCounts = {
  all: number;
  mine: number;
  unassigned: number;
  unread: number;
};
export type Conversation = {
  aiEnabled: boolean;
  aiState: AiState;
  assigneeId?: string | null;
  channelId: string;
  customer: ConversationCustomer;
  customerId: string;
  departmentId: string;
  firstInboundAt?: Timestamp | null;
  firstResponseAt?: Timestamp | null;
  handoffAt?: Timestamp | null;
  handoffReason?: HandoffReason | null;
  id: string;
  isLastMessageDeleted: boolean;
  /** The customer asked for no business-initiated messages and has not written since. */
  isOptedOut: boolean;
  /** The assistant asked for a person; cleared by a human reply. */
  isUrgent: boolean;
  lastInboundAt?: Timestamp | null;
  lastMessageAt: Timestamp;
  lastMessageAttachment?: Attachment | null;
  lastMessageAuthor?: string | null;
  lastMessageContext?: MessageContext | null;
  lastMessageStatus?: MessageStatus | null;
  lastMessageText: string;
  platform: Platform;
  replyWindow: ReplyWindow;
  status: ConversationStatus;
  unreadCount: number;
  /** Increases with each change. A client discards a copy with a lower version. */
  version: number;
  workspaceId: WorkspaceId;
};
export type ConversationSync = {
  cursor: string;
  /** The changes cannot be listed; the client discards its cache and reloads. */
  isReset: boolean;
  items: Conversation[];
  /** Conversations that were deleted or that the member can no longer see. */
  removedIds: string[];
};
export type UpdateConversationRequest = {
  aiEnabled?: boolean | null;
  /** Null unassigns the conversation. */
  assigneeId?: string | null;
};
export type ReplyButton = {
  payload: string;
  /** At most 20 characters. */
  title: string;
};
export type MessageCard =
  | {
      id: string;
      type: "appointment";
    }
  | {
      id: string;
      type: "payment_link";
    }
  | {
      id: string;
      type: "quote";
    };
export type Direction = "in" | "out";
export type FailureCode =
  | "account_restricted"
  | "ai_reply_cancelled"
  | "attachment_rejected"
  | "channel_disconnected"
  | "channel_permission_missing"
  | "delivery_unconfirmed"
  | "forbidden"
  | "message_rejected"
  | "opted_out"
  | "plan_expired"
  | "platform_unavailable"
  | "rate_limited"
  | "recipient_unreachable"
  | "template_rejected"
  | "window_closed";
export type MessageOrigin =
  | "platform"
  | "app"
  | "assistant"
  | "reminder"
  | "platform_app"
  | "history"
  | "note";
export type QuotedMessage = {
  attachment?: Attachment | null;
  direction: Direction;
  id: string;
  text: string;
};
export type ReplySource = {
  id: string;
  name: string;
  type: "catalog_item";
};
export type PageMessage = {
  items: {
    attachments: Attachment[];
    /** `customer`, `ai` or a user id. */
    author: string;
    businessReaction?: string | null;
    buttons: ReplyButton[];
    card?: MessageCard | null;
    clientId?: string | null;
    context?: MessageContext | null;
    conversationId: string;
    /** Messages sort by `createdAt`, then by `sequence`. */
    createdAt: Timestamp;
    customerReaction?: string | null;
    direction: Direction;
    editedAt?: Timestamp | null;
    externalId?: string | null;
    failureCode?: FailureCode | null;
    id: string;
    /** The author unsent the message, and its content is erased. */
    isDeleted: boolean;
    /** The platform delivered no content that Deskbell can show. */
    isUnsupported: boolean;
    origin: MessageOrigin;
    replyTo?: QuotedMessage | null;
    sequence: number;
    /** The facts that an AI message used. */
    sources: ReplySource[];
    status: MessageStatus;
    text: string;
    /** Increases with each change. A client discards a copy with a lower version. */
    version: number;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Message = {
  attachments: Attachment[];
  /** `customer`, `ai` or a user id. */
  author: string;
  businessReaction?: string | null;
  buttons: ReplyButton[];
  card?: MessageCard | null;
  clientId?: string | null;
  context?: MessageContext | null;
  conversationId: string;
  /** Messages sort by `createdAt`, then by `sequence`. */
  createdAt: Timestamp;
  customerReaction?: string | null;
  direction: Direction;
  editedAt?: Timestamp | null;
  externalId?: string | null;
  failureCode?: FailureCode | null;
  id: string;
  /** The author unsent the message, and its content is erased. */
  isDeleted: boolean;
  /** The platform delivered no content that Deskbell can show. */
  isUnsupported: boolean;
  origin: MessageOrigin;
  replyTo?: QuotedMessage | null;
  sequence: number;
  /** The facts that an AI message used. */
  sources: ReplySource[];
  status: MessageStatus;
  text: string;
  /** Increases with each change. A client discards a copy with a lower version. */
  version: number;
};
export type SendMessageRequest = {
  /** Chosen by the client. Repeating it returns the first message and sends nothing. */
  clientId: string;
  text: string;
};
export type PageDepartment = {
  items: {
    id: string;
    /** Receives the conversations that have no other department. */
    isDefault: boolean;
    name: string;
    permissions: Permissions;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type PageUser = {
  items: {
    active: boolean;
    departmentIds: string[];
    email: string;
    id: string;
    name: string;
    pushEnabled: boolean;
    role: Role;
    /** The departments whose conversations the user may see and be assigned. */
    visibleDepartmentIds: string[];
    workspaceId?: WorkspaceId | null;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type CreateWorkspaceRequest = {
  currency: string;
  defaultLang: string;
  name: string;
  timeZone: string;
};
export type SendMessageCommand = SendMessageRequest & {
  conversationId: string;
};
export type ClientCommand = SendMessageCommand & {
  type: "message:send";
};
export type NotificationCategory =
  "messages" | "handoffs" | "mentions" | "appointments" | "reminders" | "sales";
export type NotificationTarget =
  | {
      id: string;
      type: "conversation";
    }
  | {
      id: string;
      type: "appointment";
    }
  | {
      id: string;
      type: "customer";
    };
export type Notification = {
  body: string;
  category: NotificationCategory;
  /** A phone replaces the displayed notification that has the same key. */
  collapseKey: string;
  target?: NotificationTarget | null;
  title: string;
};
export type ServerEvent =
  | {
      message: Message;
      type: "message:new";
    }
  | {
      message: Message;
      type: "message:status";
    }
  | {
      clientId: string;
      message: Message;
      type: "message:ack";
    }
  | {
      clientId: string;
      error: ErrorBody;
      isRetryable: boolean;
      type: "message:error";
    }
  | {
      conversation: Conversation;
      type: "conversation:update";
    }
  | {
      appointmentId: string;
      type: "appointment:update";
    }
  | {
      notification: Notification;
      type: "notification:new";
    }
  | {
      tag: string;
      type: "resource:update";
    }
  | {
      type: "sync:required";
    }
  | {
      type: "heartbeat";
    };
export type WebSocketFrames = {
  command: ClientCommand;
  event: ServerEvent;
};
export const {
  useGetAiSettingsQuery,
  useLazyGetAiSettingsQuery,
  useUpdateAiSettingsMutation,
  useGetAiActivityQuery,
  useLazyGetAiActivityQuery,
  useSignInMutation,
  useSignOutMutation,
  useRegisterUserMutation,
  useListCatalogItemsQuery,
  useLazyListCatalogItemsQuery,
  useCreateCatalogItemMutation,
  useDeleteCatalogItemMutation,
  useUpdateCatalogItemMutation,
  useListChannelsQuery,
  useLazyListChannelsQuery,
  useCreateChannelMutation,
  useDisconnectChannelMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useCountConversationsQuery,
  useLazyCountConversationsQuery,
  useSyncConversationsQuery,
  useLazySyncConversationsQuery,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useUpdateConversationMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useMarkConversationReadMutation,
  useListDepartmentsQuery,
  useLazyListDepartmentsQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useRetryMessageMutation,
  useListMembersQuery,
  useLazyListMembersQuery,
  useVerifyWebhookQuery,
  useLazyVerifyWebhookQuery,
  useReceiveWebhookMutation,
  useCreateWorkspaceMutation,
  useOpenWebSocketQuery,
  useLazyOpenWebSocketQuery,
} = injectedRtkApi;
