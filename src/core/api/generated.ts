import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'agenda',
  'aiSettings',
  'inboxCounts',
  'assistantPreview',
  'files',
  'auth',
  'logo',
  'catalog',
  'channelAuthorizations',
  'authorizedAccounts',
  'channels',
  'templates',
  'channelAuthorizationPages',
  'inbox',
  'conversations',
  'sync',
  'handoffs',
  'thread',
  'messages',
  'customers',
  'deals',
  'team',
  'faq',
  'health',
  'imports',
  'account',
  'locations',
  'pages',
  'devices',
  'notifications',
  'payments',
  'attachmentLimits',
  'quickReplies',
  'quotes',
  'reports',
  'stickers',
  'billing',
  'webhooks',
  'workspaceExport',
  'realtime',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getAgenda: build.query<GetAgendaApiResponse, GetAgendaApiArg>({
        query: queryArg => ({
          url: `/agenda`,
          params: {
            from: queryArg['from'],
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ['agenda'],
      }),
      getAiSettings: build.query<GetAiSettingsApiResponse, GetAiSettingsApiArg>({
        query: () => ({ url: `/ai-settings` }),
        providesTags: ['aiSettings'],
      }),
      updateAiSettings: build.mutation<UpdateAiSettingsApiResponse, UpdateAiSettingsApiArg>({
        query: queryArg => ({
          url: `/ai-settings`,
          method: 'PATCH',
          body: queryArg.updateAiSettingsRequest,
        }),
        invalidatesTags: ['aiSettings'],
      }),
      listAppointments: build.query<ListAppointmentsApiResponse, ListAppointmentsApiArg>({
        query: queryArg => ({
          url: `/appointments`,
          params: {
            customerId: queryArg.customerId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['agenda'],
      }),
      createAppointment: build.mutation<CreateAppointmentApiResponse, CreateAppointmentApiArg>({
        query: queryArg => ({
          url: `/appointments`,
          method: 'POST',
          body: queryArg.createAppointmentRequest,
        }),
        invalidatesTags: ['agenda'],
      }),
      getAppointment: build.query<GetAppointmentApiResponse, GetAppointmentApiArg>({
        query: queryArg => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['agenda'],
      }),
      updateAppointment: build.mutation<UpdateAppointmentApiResponse, UpdateAppointmentApiArg>({
        query: queryArg => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateAppointmentRequest,
        }),
        invalidatesTags: ['agenda'],
      }),
      getAiActivity: build.query<GetAiActivityApiResponse, GetAiActivityApiArg>({
        query: () => ({ url: `/assistant/activity` }),
        providesTags: ['inboxCounts'],
      }),
      previewAssistant: build.mutation<PreviewAssistantApiResponse, PreviewAssistantApiArg>({
        query: queryArg => ({
          url: `/assistant/preview`,
          method: 'POST',
          body: queryArg.previewRequest,
        }),
        invalidatesTags: ['assistantPreview'],
      }),
      downloadAttachment: build.query<DownloadAttachmentApiResponse, DownloadAttachmentApiArg>({
        query: queryArg => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['files'],
      }),
      downloadAttachmentPreview: build.query<
        DownloadAttachmentPreviewApiResponse,
        DownloadAttachmentPreviewApiArg
      >({
        query: queryArg => ({
          url: `/attachments/${encodeURIComponent(String(queryArg.id))}/preview`,
        }),
        providesTags: ['files'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: queryArg => ({
          url: `/auth/forgot-password`,
          method: 'POST',
          body: queryArg.forgotPasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signInWithGoogle: build.mutation<SignInWithGoogleApiResponse, SignInWithGoogleApiArg>({
        query: queryArg => ({
          url: `/auth/google`,
          method: 'POST',
          body: queryArg.googleSignInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      registerUser: build.mutation<RegisterUserApiResponse, RegisterUserApiArg>({
        query: queryArg => ({
          url: `/auth/register`,
          method: 'POST',
          body: queryArg.registerRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: queryArg => ({
          url: `/auth/reset-password`,
          method: 'POST',
          body: queryArg.resetPasswordRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getAvatar: build.query<GetAvatarApiResponse, GetAvatarApiArg>({
        query: queryArg => ({
          url: `/avatars/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['files'],
      }),
      listBookingRules: build.query<ListBookingRulesApiResponse, ListBookingRulesApiArg>({
        query: () => ({ url: `/booking-rules` }),
        providesTags: ['agenda'],
      }),
      setBookingRule: build.mutation<SetBookingRuleApiResponse, SetBookingRuleApiArg>({
        query: queryArg => ({
          url: `/booking-rules`,
          method: 'PUT',
          body: queryArg.bookingRule,
        }),
        invalidatesTags: ['agenda'],
      }),
      getBusinessLogo: build.query<GetBusinessLogoApiResponse, GetBusinessLogoApiArg>({
        query: () => ({ url: `/business-logo` }),
        providesTags: ['logo'],
      }),
      uploadBusinessLogo: build.mutation<UploadBusinessLogoApiResponse, UploadBusinessLogoApiArg>({
        query: queryArg => ({
          url: `/business-logo`,
          method: 'POST',
          body: queryArg.uploadForm,
        }),
        invalidatesTags: ['logo'],
      }),
      deleteBusinessLogo: build.mutation<DeleteBusinessLogoApiResponse, DeleteBusinessLogoApiArg>({
        query: () => ({ url: `/business-logo`, method: 'DELETE' }),
        invalidatesTags: ['logo'],
      }),
      listCatalogItems: build.query<ListCatalogItemsApiResponse, ListCatalogItemsApiArg>({
        query: () => ({ url: `/catalog-items` }),
        providesTags: ['catalog'],
      }),
      createCatalogItem: build.mutation<CreateCatalogItemApiResponse, CreateCatalogItemApiArg>({
        query: queryArg => ({
          url: `/catalog-items`,
          method: 'POST',
          body: queryArg.createCatalogItemRequest,
        }),
        invalidatesTags: ['catalog'],
      }),
      deleteCatalogItem: build.mutation<DeleteCatalogItemApiResponse, DeleteCatalogItemApiArg>({
        query: queryArg => ({
          url: `/catalog-items/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['catalog'],
      }),
      updateCatalogItem: build.mutation<UpdateCatalogItemApiResponse, UpdateCatalogItemApiArg>({
        query: queryArg => ({
          url: `/catalog-items/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateCatalogItemRequest,
        }),
        invalidatesTags: ['catalog'],
      }),
      startChannelAuthorization: build.mutation<
        StartChannelAuthorizationApiResponse,
        StartChannelAuthorizationApiArg
      >({
        query: queryArg => ({
          url: `/channel-authorizations`,
          method: 'POST',
          body: queryArg.startAuthorizationRequest,
        }),
        invalidatesTags: ['channelAuthorizations'],
      }),
      listAuthorizedAccounts: build.query<
        ListAuthorizedAccountsApiResponse,
        ListAuthorizedAccountsApiArg
      >({
        query: queryArg => ({
          url: `/channel-authorizations/${encodeURIComponent(String(queryArg.id))}/accounts`,
        }),
        providesTags: ['authorizedAccounts'],
      }),
      completeChannelAuthorization: build.mutation<
        CompleteChannelAuthorizationApiResponse,
        CompleteChannelAuthorizationApiArg
      >({
        query: queryArg => ({
          url: `/channel-authorizations/${encodeURIComponent(String(queryArg.id))}/completion`,
          method: 'POST',
          body: queryArg.completeAuthorizationRequest,
        }),
        invalidatesTags: ['channels'],
      }),
      listChannels: build.query<ListChannelsApiResponse, ListChannelsApiArg>({
        query: () => ({ url: `/channels` }),
        providesTags: ['channels'],
      }),
      createChannel: build.mutation<CreateChannelApiResponse, CreateChannelApiArg>({
        query: queryArg => ({
          url: `/channels`,
          method: 'POST',
          body: queryArg.createChannelRequest,
        }),
        invalidatesTags: ['channels'],
      }),
      disconnectChannel: build.mutation<DisconnectChannelApiResponse, DisconnectChannelApiArg>({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['channels'],
      }),
      listTemplates: build.query<ListTemplatesApiResponse, ListTemplatesApiArg>({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.id))}/templates`,
        }),
        providesTags: ['templates'],
      }),
      syncTemplates: build.mutation<SyncTemplatesApiResponse, SyncTemplatesApiArg>({
        query: queryArg => ({
          url: `/channels/${encodeURIComponent(String(queryArg.id))}/templates/sync`,
          method: 'POST',
        }),
        invalidatesTags: ['templates'],
      }),
      receiveChannelSignIn: build.query<
        ReceiveChannelSignInApiResponse,
        ReceiveChannelSignInApiArg
      >({
        query: queryArg => ({
          url: `/connect/callback`,
          params: {
            state: queryArg.state,
            code: queryArg.code,
            waba_id: queryArg.wabaId,
          },
        }),
        providesTags: ['channelAuthorizationPages'],
      }),
      showChannelSignIn: build.query<ShowChannelSignInApiResponse, ShowChannelSignInApiArg>({
        query: queryArg => ({
          url: `/connect/start`,
          params: {
            state: queryArg.state,
          },
        }),
        providesTags: ['channelAuthorizationPages'],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: queryArg => ({
          url: `/conversations`,
          params: {
            filter: queryArg.filter,
            platform: queryArg.platform,
            status: queryArg.status,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['inbox'],
      }),
      openConversation: build.mutation<OpenConversationApiResponse, OpenConversationApiArg>({
        query: queryArg => ({
          url: `/conversations`,
          method: 'POST',
          body: queryArg.openConversationRequest,
        }),
        invalidatesTags: ['conversations'],
      }),
      countConversations: build.query<CountConversationsApiResponse, CountConversationsApiArg>({
        query: queryArg => ({
          url: `/conversations/counts`,
          params: {
            filter: queryArg.filter,
            platform: queryArg.platform,
            status: queryArg.status,
            search: queryArg.search,
          },
        }),
        providesTags: ['inboxCounts'],
      }),
      syncConversations: build.query<SyncConversationsApiResponse, SyncConversationsApiArg>({
        query: queryArg => ({
          url: `/conversations/sync`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['sync'],
      }),
      getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['inbox'],
      }),
      updateConversation: build.mutation<UpdateConversationApiResponse, UpdateConversationApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateConversationRequest,
        }),
        invalidatesTags: ['conversations'],
      }),
      uploadAttachment: build.mutation<UploadAttachmentApiResponse, UploadAttachmentApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/attachments`,
          method: 'POST',
          body: queryArg.uploadForm,
          params: {
            durationMs: queryArg.durationMs,
          },
        }),
        invalidatesTags: ['files'],
      }),
      getHandoffSummary: build.query<GetHandoffSummaryApiResponse, GetHandoffSummaryApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/handoff`,
        }),
        providesTags: ['handoffs'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            aroundId: queryArg.aroundId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['thread'],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: 'POST',
          body: queryArg.sendMessageRequest,
        }),
        invalidatesTags: ['messages'],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['conversations'],
      }),
      suggestReply: build.mutation<SuggestReplyApiResponse, SuggestReplyApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/suggested-reply`,
          method: 'POST',
        }),
        invalidatesTags: ['assistantPreview'],
      }),
      markConversationUnread: build.mutation<
        MarkConversationUnreadApiResponse,
        MarkConversationUnreadApiArg
      >({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/unread`,
          method: 'POST',
        }),
        invalidatesTags: ['conversations'],
      }),
      deleteCustomerNote: build.mutation<DeleteCustomerNoteApiResponse, DeleteCustomerNoteApiArg>({
        query: queryArg => ({
          url: `/customer-notes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['customers'],
      }),
      updateCustomerNote: build.mutation<UpdateCustomerNoteApiResponse, UpdateCustomerNoteApiArg>({
        query: queryArg => ({
          url: `/customer-notes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.customerNoteRequest,
        }),
        invalidatesTags: ['customers'],
      }),
      listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
        query: queryArg => ({
          url: `/customers`,
          params: {
            search: queryArg.search,
            leadScore: queryArg.leadScore,
            tag: queryArg.tag,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['customers'],
      }),
      createCustomer: build.mutation<CreateCustomerApiResponse, CreateCustomerApiArg>({
        query: queryArg => ({
          url: `/customers`,
          method: 'POST',
          body: queryArg.createCustomerRequest,
        }),
        invalidatesTags: ['customers'],
      }),
      countCustomers: build.query<CountCustomersApiResponse, CountCustomersApiArg>({
        query: () => ({ url: `/customers/counts` }),
        providesTags: ['customers'],
      }),
      getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['customers'],
      }),
      eraseCustomer: build.mutation<EraseCustomerApiResponse, EraseCustomerApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['customers'],
      }),
      updateCustomer: build.mutation<UpdateCustomerApiResponse, UpdateCustomerApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateCustomerRequest,
        }),
        invalidatesTags: ['customers'],
      }),
      uploadCustomerAvatar: build.mutation<
        UploadCustomerAvatarApiResponse,
        UploadCustomerAvatarApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/avatar`,
          method: 'POST',
          body: queryArg.uploadForm,
        }),
        invalidatesTags: ['customers'],
      }),
      deleteCustomerAvatar: build.mutation<
        DeleteCustomerAvatarApiResponse,
        DeleteCustomerAvatarApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/avatar`,
          method: 'DELETE',
        }),
        invalidatesTags: ['customers'],
      }),
      listCustomerConversations: build.query<
        ListCustomerConversationsApiResponse,
        ListCustomerConversationsApiArg
      >({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/conversations`,
        }),
        providesTags: ['customers'],
      }),
      exportCustomer: build.query<ExportCustomerApiResponse, ExportCustomerApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/export`,
        }),
        providesTags: ['files'],
      }),
      listCustomerHistory: build.query<ListCustomerHistoryApiResponse, ListCustomerHistoryApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['customers'],
      }),
      mergeCustomer: build.mutation<MergeCustomerApiResponse, MergeCustomerApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/merge`,
          method: 'POST',
          body: queryArg.mergeCustomerRequest,
        }),
        invalidatesTags: ['customers'],
      }),
      listCustomerNotes: build.query<ListCustomerNotesApiResponse, ListCustomerNotesApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['customers'],
      }),
      createCustomerNote: build.mutation<CreateCustomerNoteApiResponse, CreateCustomerNoteApiArg>({
        query: queryArg => ({
          url: `/customers/${encodeURIComponent(String(queryArg.id))}/notes`,
          method: 'POST',
          body: queryArg.customerNoteRequest,
        }),
        invalidatesTags: ['customers'],
      }),
      listDeals: build.query<ListDealsApiResponse, ListDealsApiArg>({
        query: queryArg => ({
          url: `/deals`,
          params: {
            customerId: queryArg.customerId,
            stageId: queryArg.stageId,
            ownerId: queryArg.ownerId,
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['deals'],
      }),
      createDeal: build.mutation<CreateDealApiResponse, CreateDealApiArg>({
        query: queryArg => ({
          url: `/deals`,
          method: 'POST',
          body: queryArg.createDealRequest,
        }),
        invalidatesTags: ['deals'],
      }),
      getDeal: build.query<GetDealApiResponse, GetDealApiArg>({
        query: queryArg => ({
          url: `/deals/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['deals'],
      }),
      deleteDeal: build.mutation<DeleteDealApiResponse, DeleteDealApiArg>({
        query: queryArg => ({
          url: `/deals/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['deals'],
      }),
      updateDeal: build.mutation<UpdateDealApiResponse, UpdateDealApiArg>({
        query: queryArg => ({
          url: `/deals/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateDealRequest,
        }),
        invalidatesTags: ['deals'],
      }),
      listDepartments: build.query<ListDepartmentsApiResponse, ListDepartmentsApiArg>({
        query: () => ({ url: `/departments` }),
        providesTags: ['team'],
      }),
      createDepartment: build.mutation<CreateDepartmentApiResponse, CreateDepartmentApiArg>({
        query: queryArg => ({
          url: `/departments`,
          method: 'POST',
          body: queryArg.departmentRequest,
        }),
        invalidatesTags: ['team'],
      }),
      deleteDepartment: build.mutation<DeleteDepartmentApiResponse, DeleteDepartmentApiArg>({
        query: queryArg => ({
          url: `/departments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['team'],
      }),
      updateDepartment: build.mutation<UpdateDepartmentApiResponse, UpdateDepartmentApiArg>({
        query: queryArg => ({
          url: `/departments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.departmentRequest,
        }),
        invalidatesTags: ['team'],
      }),
      exportCatalog: build.query<ExportCatalogApiResponse, ExportCatalogApiArg>({
        query: () => ({ url: `/exports/catalog.csv` }),
        providesTags: ['files'],
      }),
      exportCustomers: build.query<ExportCustomersApiResponse, ExportCustomersApiArg>({
        query: () => ({ url: `/exports/customers.csv` }),
        providesTags: ['files'],
      }),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: queryArg => ({
          url: `/exports/report.csv`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            language: queryArg.language,
          },
        }),
        providesTags: ['files'],
      }),
      listFaqEntries: build.query<ListFaqEntriesApiResponse, ListFaqEntriesApiArg>({
        query: () => ({ url: `/faq-entries` }),
        providesTags: ['faq'],
      }),
      createFaqEntry: build.mutation<CreateFaqEntryApiResponse, CreateFaqEntryApiArg>({
        query: queryArg => ({
          url: `/faq-entries`,
          method: 'POST',
          body: queryArg.faqEntryRequest,
        }),
        invalidatesTags: ['faq'],
      }),
      replaceFaqEntry: build.mutation<ReplaceFaqEntryApiResponse, ReplaceFaqEntryApiArg>({
        query: queryArg => ({
          url: `/faq-entries/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.faqEntryRequest,
        }),
        invalidatesTags: ['faq'],
      }),
      deleteFaqEntry: build.mutation<DeleteFaqEntryApiResponse, DeleteFaqEntryApiArg>({
        query: queryArg => ({
          url: `/faq-entries/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['faq'],
      }),
      listFreeSlots: build.query<ListFreeSlotsApiResponse, ListFreeSlotsApiArg>({
        query: queryArg => ({
          url: `/free-slots`,
          params: {
            from: queryArg['from'],
            dayCount: queryArg.dayCount,
            durationMin: queryArg.durationMin,
            catalogItemId: queryArg.catalogItemId,
            ownerId: queryArg.ownerId,
            movedAppointmentId: queryArg.movedAppointmentId,
          },
        }),
        providesTags: ['agenda'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>({
        query: queryArg => ({
          url: `/imports`,
          method: 'POST',
          body: queryArg.createImportRequest,
        }),
        invalidatesTags: ['imports'],
      }),
      uploadImportFile: build.mutation<UploadImportFileApiResponse, UploadImportFileApiArg>({
        query: queryArg => ({
          url: `/imports/files`,
          method: 'POST',
          body: queryArg.uploadForm,
        }),
        invalidatesTags: ['imports'],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['imports'],
      }),
      previewImport: build.mutation<PreviewImportApiResponse, PreviewImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/preview`,
          method: 'POST',
          body: queryArg.importOptions,
        }),
        invalidatesTags: ['imports'],
      }),
      startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/start`,
          method: 'POST',
          body: queryArg.importOptions,
        }),
        invalidatesTags: ['imports'],
      }),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: () => ({ url: `/invites` }),
        providesTags: ['team'],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
        query: queryArg => ({
          url: `/invites`,
          method: 'POST',
          body: queryArg.createInviteRequest,
        }),
        invalidatesTags: ['team'],
      }),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
        query: queryArg => ({
          url: `/invites/accept`,
          method: 'POST',
          body: queryArg.acceptInviteRequest,
        }),
        invalidatesTags: ['account'],
      }),
      revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
        query: queryArg => ({
          url: `/invites/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['team'],
      }),
      resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
        query: queryArg => ({
          url: `/invites/${encodeURIComponent(String(queryArg.id))}/resend`,
          method: 'POST',
        }),
        invalidatesTags: ['team'],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>({
        query: () => ({ url: `/locations` }),
        providesTags: ['locations'],
      }),
      createLocation: build.mutation<CreateLocationApiResponse, CreateLocationApiArg>({
        query: queryArg => ({
          url: `/locations`,
          method: 'POST',
          body: queryArg.locationRequest,
        }),
        invalidatesTags: ['locations'],
      }),
      replaceLocation: build.mutation<ReplaceLocationApiResponse, ReplaceLocationApiArg>({
        query: queryArg => ({
          url: `/locations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.locationRequest,
        }),
        invalidatesTags: ['locations'],
      }),
      deleteLocation: build.mutation<DeleteLocationApiResponse, DeleteLocationApiArg>({
        query: queryArg => ({
          url: `/locations/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['locations'],
      }),
      getLogoImage: build.query<GetLogoImageApiResponse, GetLogoImageApiArg>({
        query: queryArg => ({
          url: `/logos/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['pages'],
      }),
      getLostReasons: build.query<GetLostReasonsApiResponse, GetLostReasonsApiArg>({
        query: () => ({ url: `/lost-reasons` }),
        providesTags: ['deals'],
      }),
      replaceLostReasons: build.mutation<ReplaceLostReasonsApiResponse, ReplaceLostReasonsApiArg>({
        query: queryArg => ({
          url: `/lost-reasons`,
          method: 'PUT',
          body: queryArg.lostReasonList,
        }),
        invalidatesTags: ['deals'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.updateProfileRequest,
        }),
        invalidatesTags: ['account'],
      }),
      registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
        query: queryArg => ({
          url: `/me/device`,
          method: 'POST',
          body: queryArg.registerDeviceRequest,
        }),
        invalidatesTags: ['devices'],
      }),
      sendTestNotification: build.mutation<
        SendTestNotificationApiResponse,
        SendTestNotificationApiArg
      >({
        query: () => ({ url: `/me/device/test`, method: 'POST' }),
        invalidatesTags: ['devices'],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notifications` }),
        providesTags: ['notifications'],
      }),
      updateNotificationSettings: build.mutation<
        UpdateNotificationSettingsApiResponse,
        UpdateNotificationSettingsApiArg
      >({
        query: queryArg => ({
          url: `/me/notifications`,
          method: 'PATCH',
          body: queryArg.updateNotificationSettingsRequest,
        }),
        invalidatesTags: ['notifications'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: queryArg => ({
          url: `/me/password`,
          method: 'POST',
          body: queryArg.changePasswordRequest,
        }),
        invalidatesTags: ['account'],
      }),
      sendVerificationCode: build.mutation<
        SendVerificationCodeApiResponse,
        SendVerificationCodeApiArg
      >({
        query: () => ({ url: `/me/verification-code`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: queryArg => ({
          url: `/me/verify-email`,
          method: 'POST',
          body: queryArg.verifyEmailRequest,
        }),
        invalidatesTags: ['account'],
      }),
      reactToMessage: build.mutation<ReactToMessageApiResponse, ReactToMessageApiArg>({
        query: queryArg => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/reaction`,
          method: 'PUT',
          body: queryArg.reactionRequest,
        }),
        invalidatesTags: ['messages'],
      }),
      retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>({
        query: queryArg => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['messages'],
      }),
      getPaymentPage: build.query<GetPaymentPageApiResponse, GetPaymentPageApiArg>({
        query: queryArg => ({
          url: `/pay/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ['pages'],
      }),
      listPaymentLinks: build.query<ListPaymentLinksApiResponse, ListPaymentLinksApiArg>({
        query: queryArg => ({
          url: `/payment-links`,
          params: {
            customerId: queryArg.customerId,
            quoteId: queryArg.quoteId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['payments'],
      }),
      createPaymentLink: build.mutation<CreatePaymentLinkApiResponse, CreatePaymentLinkApiArg>({
        query: queryArg => ({
          url: `/payment-links`,
          method: 'POST',
          body: queryArg.createPaymentLinkRequest,
        }),
        invalidatesTags: ['payments'],
      }),
      getPaymentLink: build.query<GetPaymentLinkApiResponse, GetPaymentLinkApiArg>({
        query: queryArg => ({
          url: `/payment-links/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['payments'],
      }),
      updatePaymentLink: build.mutation<UpdatePaymentLinkApiResponse, UpdatePaymentLinkApiArg>({
        query: queryArg => ({
          url: `/payment-links/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updatePaymentLinkRequest,
        }),
        invalidatesTags: ['payments'],
      }),
      getPaymentCodes: build.query<GetPaymentCodesApiResponse, GetPaymentCodesApiArg>({
        query: queryArg => ({
          url: `/payment-links/${encodeURIComponent(String(queryArg.id))}/codes`,
        }),
        providesTags: ['payments'],
      }),
      sendPaymentLink: build.mutation<SendPaymentLinkApiResponse, SendPaymentLinkApiArg>({
        query: queryArg => ({
          url: `/payment-links/${encodeURIComponent(String(queryArg.id))}/send`,
          method: 'POST',
          body: queryArg.sendPaymentLinkRequest,
        }),
        invalidatesTags: ['payments'],
      }),
      getPaymentMethods: build.query<GetPaymentMethodsApiResponse, GetPaymentMethodsApiArg>({
        query: () => ({ url: `/payment-methods` }),
        providesTags: ['payments'],
      }),
      replacePaymentMethods: build.mutation<
        ReplacePaymentMethodsApiResponse,
        ReplacePaymentMethodsApiArg
      >({
        query: queryArg => ({
          url: `/payment-methods`,
          method: 'PUT',
          body: queryArg.paymentMethods,
        }),
        invalidatesTags: ['payments'],
      }),
      createCallbackSecret: build.mutation<
        CreateCallbackSecretApiResponse,
        CreateCallbackSecretApiArg
      >({
        query: () => ({
          url: `/payment-methods/callback-secret`,
          method: 'POST',
        }),
        invalidatesTags: ['payments'],
      }),
      getPipeline: build.query<GetPipelineApiResponse, GetPipelineApiArg>({
        query: queryArg => ({
          url: `/pipeline`,
          params: {
            ownerId: queryArg.ownerId,
          },
        }),
        providesTags: ['deals'],
      }),
      listAttachmentLimits: build.query<
        ListAttachmentLimitsApiResponse,
        ListAttachmentLimitsApiArg
      >({
        query: queryArg => ({
          url: `/platforms/${encodeURIComponent(String(queryArg.platform))}/attachment-limits`,
        }),
        providesTags: ['attachmentLimits'],
      }),
      listQuickReplies: build.query<ListQuickRepliesApiResponse, ListQuickRepliesApiArg>({
        query: () => ({ url: `/quick-replies` }),
        providesTags: ['quickReplies'],
      }),
      createQuickReply: build.mutation<CreateQuickReplyApiResponse, CreateQuickReplyApiArg>({
        query: queryArg => ({
          url: `/quick-replies`,
          method: 'POST',
          body: queryArg.createQuickReplyRequest,
        }),
        invalidatesTags: ['quickReplies'],
      }),
      deleteQuickReply: build.mutation<DeleteQuickReplyApiResponse, DeleteQuickReplyApiArg>({
        query: queryArg => ({
          url: `/quick-replies/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['quickReplies'],
      }),
      updateQuickReply: build.mutation<UpdateQuickReplyApiResponse, UpdateQuickReplyApiArg>({
        query: queryArg => ({
          url: `/quick-replies/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateQuickReplyRequest,
        }),
        invalidatesTags: ['quickReplies'],
      }),
      getQuotePage: build.query<GetQuotePageApiResponse, GetQuotePageApiArg>({
        query: queryArg => ({
          url: `/quote/${encodeURIComponent(String(queryArg.token))}`,
        }),
        providesTags: ['pages'],
      }),
      respondToQuote: build.mutation<RespondToQuoteApiResponse, RespondToQuoteApiArg>({
        query: queryArg => ({
          url: `/quote/${encodeURIComponent(String(queryArg.token))}`,
          method: 'POST',
          body: queryArg.quoteResponseForm,
        }),
        invalidatesTags: ['pages'],
      }),
      getPublicQuotePdf: build.query<GetPublicQuotePdfApiResponse, GetPublicQuotePdfApiArg>({
        query: queryArg => ({
          url: `/quote/${encodeURIComponent(String(queryArg.token))}/pdf`,
        }),
        providesTags: ['pages'],
      }),
      listQuotes: build.query<ListQuotesApiResponse, ListQuotesApiArg>({
        query: queryArg => ({
          url: `/quotes`,
          params: {
            customerId: queryArg.customerId,
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['quotes'],
      }),
      createQuote: build.mutation<CreateQuoteApiResponse, CreateQuoteApiArg>({
        query: queryArg => ({
          url: `/quotes`,
          method: 'POST',
          body: queryArg.quoteRequest,
        }),
        invalidatesTags: ['quotes'],
      }),
      getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
        query: queryArg => ({
          url: `/quotes/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['quotes'],
      }),
      deleteQuote: build.mutation<DeleteQuoteApiResponse, DeleteQuoteApiArg>({
        query: queryArg => ({
          url: `/quotes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['quotes'],
      }),
      updateQuote: build.mutation<UpdateQuoteApiResponse, UpdateQuoteApiArg>({
        query: queryArg => ({
          url: `/quotes/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.quoteRequest,
        }),
        invalidatesTags: ['quotes'],
      }),
      getQuotePdf: build.query<GetQuotePdfApiResponse, GetQuotePdfApiArg>({
        query: queryArg => ({
          url: `/quotes/${encodeURIComponent(String(queryArg.id))}/pdf`,
        }),
        providesTags: ['files'],
      }),
      sendQuote: build.mutation<SendQuoteApiResponse, SendQuoteApiArg>({
        query: queryArg => ({
          url: `/quotes/${encodeURIComponent(String(queryArg.id))}/send`,
          method: 'POST',
          body: queryArg.sendQuoteRequest,
        }),
        invalidatesTags: ['quotes'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: queryArg => ({
          url: `/reports`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ['reports'],
      }),
      listReportRecords: build.query<ListReportRecordsApiResponse, ListReportRecordsApiArg>({
        query: queryArg => ({
          url: `/reports/records`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            departmentId: queryArg.departmentId,
            figure: queryArg.figure,
            isAi: queryArg.isAi,
            memberId: queryArg.memberId,
            lostReason: queryArg.lostReason,
            stageId: queryArg.stageId,
            platform: queryArg.platform,
            weekday: queryArg.weekday,
            hour: queryArg.hour,
            handoffReason: queryArg.handoffReason,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['reports'],
      }),
      downloadSignedFile: build.query<DownloadSignedFileApiResponse, DownloadSignedFileApiArg>({
        query: queryArg => ({
          url: `/signed-files/${encodeURIComponent(String(queryArg.id))}/${encodeURIComponent(String(queryArg.expiry))}/${encodeURIComponent(String(queryArg.signature))}/${encodeURIComponent(String(queryArg.name))}`,
        }),
        providesTags: ['files'],
      }),
      listStages: build.query<ListStagesApiResponse, ListStagesApiArg>({
        query: () => ({ url: `/stages` }),
        providesTags: ['deals'],
      }),
      createStage: build.mutation<CreateStageApiResponse, CreateStageApiArg>({
        query: queryArg => ({
          url: `/stages`,
          method: 'POST',
          body: queryArg.createStageRequest,
        }),
        invalidatesTags: ['deals'],
      }),
      deleteStage: build.mutation<DeleteStageApiResponse, DeleteStageApiArg>({
        query: queryArg => ({
          url: `/stages/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['deals'],
      }),
      updateStage: build.mutation<UpdateStageApiResponse, UpdateStageApiArg>({
        query: queryArg => ({
          url: `/stages/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateStageRequest,
        }),
        invalidatesTags: ['deals'],
      }),
      listStickers: build.query<ListStickersApiResponse, ListStickersApiArg>({
        query: () => ({ url: `/stickers` }),
        providesTags: ['stickers'],
      }),
      createSticker: build.mutation<CreateStickerApiResponse, CreateStickerApiArg>({
        query: queryArg => ({
          url: `/stickers`,
          method: 'POST',
          body: queryArg.uploadForm,
        }),
        invalidatesTags: ['stickers'],
      }),
      downloadSticker: build.query<DownloadStickerApiResponse, DownloadStickerApiArg>({
        query: queryArg => ({
          url: `/stickers/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['files'],
      }),
      deleteSticker: build.mutation<DeleteStickerApiResponse, DeleteStickerApiArg>({
        query: queryArg => ({
          url: `/stickers/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['stickers'],
      }),
      getSubscription: build.query<GetSubscriptionApiResponse, GetSubscriptionApiArg>({
        query: () => ({ url: `/subscription` }),
        providesTags: ['billing'],
      }),
      updateDowngradeSelection: build.mutation<
        UpdateDowngradeSelectionApiResponse,
        UpdateDowngradeSelectionApiArg
      >({
        query: queryArg => ({
          url: `/subscription`,
          method: 'PATCH',
          body: queryArg.downgradeSelection,
        }),
        invalidatesTags: ['billing'],
      }),
      submitPurchase: build.mutation<SubmitPurchaseApiResponse, SubmitPurchaseApiArg>({
        query: queryArg => ({
          url: `/subscription/purchases`,
          method: 'POST',
          body: queryArg.purchaseReceipt,
        }),
        invalidatesTags: ['billing'],
      }),
      listTimeOff: build.query<ListTimeOffApiResponse, ListTimeOffApiArg>({
        query: () => ({ url: `/time-off` }),
        providesTags: ['agenda'],
      }),
      createTimeOff: build.mutation<CreateTimeOffApiResponse, CreateTimeOffApiArg>({
        query: queryArg => ({
          url: `/time-off`,
          method: 'POST',
          body: queryArg.createTimeOffRequest,
        }),
        invalidatesTags: ['agenda'],
      }),
      deleteTimeOff: build.mutation<DeleteTimeOffApiResponse, DeleteTimeOffApiArg>({
        query: queryArg => ({
          url: `/time-off/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['agenda'],
      }),
      listUnansweredQuestions: build.query<
        ListUnansweredQuestionsApiResponse,
        ListUnansweredQuestionsApiArg
      >({
        query: () => ({ url: `/unanswered-questions` }),
        providesTags: ['handoffs', 'catalog', 'faq'],
      }),
      dismissUnansweredQuestion: build.mutation<
        DismissUnansweredQuestionApiResponse,
        DismissUnansweredQuestionApiArg
      >({
        query: queryArg => ({
          url: `/unanswered-questions/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['handoffs'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ['team'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['team'],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.updateMemberRequest,
        }),
        invalidatesTags: ['team'],
      }),
      deactivateMember: build.mutation<DeactivateMemberApiResponse, DeactivateMemberApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/deactivate`,
          method: 'POST',
          body: queryArg.deactivateMemberRequest,
        }),
        invalidatesTags: ['team'],
      }),
      reactivateMember: build.mutation<ReactivateMemberApiResponse, ReactivateMemberApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/reactivate`,
          method: 'POST',
        }),
        invalidatesTags: ['team'],
      }),
      transferOwnership: build.mutation<TransferOwnershipApiResponse, TransferOwnershipApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/transfer-ownership`,
          method: 'POST',
        }),
        invalidatesTags: ['account'],
      }),
      getMemberWorkload: build.query<GetMemberWorkloadApiResponse, GetMemberWorkloadApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/workload`,
        }),
        providesTags: ['team'],
      }),
      receiveAppStoreNotification: build.mutation<
        ReceiveAppStoreNotificationApiResponse,
        ReceiveAppStoreNotificationApiArg
      >({
        query: queryArg => ({
          url: `/webhooks/app-store`,
          method: 'POST',
          body: queryArg.appStoreNotification,
        }),
        invalidatesTags: ['webhooks'],
      }),
      verifyWebhook: build.query<VerifyWebhookApiResponse, VerifyWebhookApiArg>({
        query: queryArg => ({
          url: `/webhooks/meta`,
          params: {
            'hub.verify_token': queryArg['hub.verify_token'],
            'hub.challenge': queryArg['hub.challenge'],
          },
        }),
        providesTags: ['webhooks'],
      }),
      receiveWebhook: build.mutation<ReceiveWebhookApiResponse, ReceiveWebhookApiArg>({
        query: queryArg => ({
          url: `/webhooks/meta`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['webhooks'],
      }),
      receivePaymentCallback: build.mutation<
        ReceivePaymentCallbackApiResponse,
        ReceivePaymentCallbackApiArg
      >({
        query: queryArg => ({
          url: `/webhooks/payments`,
          method: 'POST',
          body: queryArg.paymentCallback,
        }),
        invalidatesTags: ['webhooks'],
      }),
      receivePlayStoreNotification: build.mutation<
        ReceivePlayStoreNotificationApiResponse,
        ReceivePlayStoreNotificationApiArg
      >({
        query: queryArg => ({
          url: `/webhooks/play-store`,
          method: 'POST',
          body: queryArg.playStoreNotification,
        }),
        invalidatesTags: ['webhooks'],
      }),
      getWorkingHours: build.query<GetWorkingHoursApiResponse, GetWorkingHoursApiArg>({
        query: () => ({ url: `/working-hours` }),
        providesTags: ['agenda'],
      }),
      setWorkingHours: build.mutation<SetWorkingHoursApiResponse, SetWorkingHoursApiArg>({
        query: queryArg => ({
          url: `/working-hours`,
          method: 'PUT',
          body: queryArg.setWorkingHoursRequest,
        }),
        invalidatesTags: ['agenda'],
      }),
      getBusinessProfile: build.query<GetBusinessProfileApiResponse, GetBusinessProfileApiArg>({
        query: () => ({ url: `/workspace` }),
        providesTags: ['account'],
      }),
      deleteWorkspace: build.mutation<DeleteWorkspaceApiResponse, DeleteWorkspaceApiArg>({
        query: () => ({ url: `/workspace`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      updateWorkspace: build.mutation<UpdateWorkspaceApiResponse, UpdateWorkspaceApiArg>({
        query: queryArg => ({
          url: `/workspace`,
          method: 'PATCH',
          body: queryArg.updateWorkspaceRequest,
        }),
        invalidatesTags: ['account'],
      }),
      exportWorkspace: build.query<ExportWorkspaceApiResponse, ExportWorkspaceApiArg>({
        query: () => ({ url: `/workspace/export` }),
        providesTags: ['workspaceExport'],
      }),
      createWorkspace: build.mutation<CreateWorkspaceApiResponse, CreateWorkspaceApiArg>({
        query: queryArg => ({
          url: `/workspaces`,
          method: 'POST',
          body: queryArg.createWorkspaceRequest,
        }),
        invalidatesTags: ['account'],
      }),
      openWebSocket: build.query<OpenWebSocketApiResponse, OpenWebSocketApiArg>({
        query: () => ({ url: `/ws` }),
        providesTags: ['realtime'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAgendaApiResponse = /** status 200 undefined */ Agenda;
export type GetAgendaApiArg = {
  from: LocalDate;
  dayCount: number;
};
export type GetAiSettingsApiResponse = /** status 200 undefined */ AiSettings;
export type GetAiSettingsApiArg = void;
export type UpdateAiSettingsApiResponse = /** status 200 undefined */ AiSettings;
export type UpdateAiSettingsApiArg = {
  updateAiSettingsRequest: UpdateAiSettingsRequest;
};
export type ListAppointmentsApiResponse = /** status 200 undefined */ PageAppointment;
export type ListAppointmentsApiArg = {
  customerId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type CreateAppointmentApiResponse = /** status 201 undefined */ Appointment;
export type CreateAppointmentApiArg = {
  createAppointmentRequest: CreateAppointmentRequest;
};
export type GetAppointmentApiResponse = /** status 200 undefined */ Appointment;
export type GetAppointmentApiArg = {
  id: string;
};
export type UpdateAppointmentApiResponse = /** status 200 undefined */ Appointment;
export type UpdateAppointmentApiArg = {
  id: string;
  updateAppointmentRequest: UpdateAppointmentRequest;
};
export type GetAiActivityApiResponse = /** status 200 undefined */ AiActivity;
export type GetAiActivityApiArg = void;
export type PreviewAssistantApiResponse = /** status 200 undefined */ Preview;
export type PreviewAssistantApiArg = {
  previewRequest: PreviewRequest;
};
export type DownloadAttachmentApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type DownloadAttachmentApiArg = {
  id: string;
};
export type DownloadAttachmentPreviewApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type DownloadAttachmentPreviewApiArg = {
  id: string;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  forgotPasswordRequest: ForgotPasswordRequest;
};
export type SignInWithGoogleApiResponse = /** status 200 undefined */ AuthResponse;
export type SignInWithGoogleApiArg = {
  googleSignInRequest: GoogleSignInRequest;
};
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
export type ResetPasswordApiResponse = /** status 200 undefined */ AuthResponse;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type GetAvatarApiResponse = /** status 200 undefined */ Blob;
export type GetAvatarApiArg = {
  id: string;
};
export type ListBookingRulesApiResponse = /** status 200 undefined */ PageBookingRule;
export type ListBookingRulesApiArg = void;
export type SetBookingRuleApiResponse = /** status 200 undefined */ BookingRule;
export type SetBookingRuleApiArg = {
  bookingRule: BookingRule;
};
export type GetBusinessLogoApiResponse = /** status 200 undefined */ BusinessLogo;
export type GetBusinessLogoApiArg = void;
export type UploadBusinessLogoApiResponse = /** status 200 undefined */ BusinessLogo;
export type UploadBusinessLogoApiArg = {
  uploadForm: UploadForm;
};
export type DeleteBusinessLogoApiResponse = unknown;
export type DeleteBusinessLogoApiArg = void;
export type ListCatalogItemsApiResponse = /** status 200 undefined */ PageCatalogItem;
export type ListCatalogItemsApiArg = void;
export type CreateCatalogItemApiResponse = /** status 201 undefined */ CatalogItem;
export type CreateCatalogItemApiArg = {
  createCatalogItemRequest: CreateCatalogItemRequest;
};
export type DeleteCatalogItemApiResponse = unknown;
export type DeleteCatalogItemApiArg = {
  id: string;
};
export type UpdateCatalogItemApiResponse = /** status 200 undefined */ CatalogItem;
export type UpdateCatalogItemApiArg = {
  id: string;
  updateCatalogItemRequest: UpdateCatalogItemRequest;
};
export type StartChannelAuthorizationApiResponse = /** status 201 undefined */ StartedAuthorization;
export type StartChannelAuthorizationApiArg = {
  startAuthorizationRequest: StartAuthorizationRequest;
};
export type ListAuthorizedAccountsApiResponse = /** status 200 undefined */ PageAuthorizedAccount;
export type ListAuthorizedAccountsApiArg = {
  id: string;
};
export type CompleteChannelAuthorizationApiResponse = /** status 201 undefined */ Channel;
export type CompleteChannelAuthorizationApiArg = {
  id: string;
  completeAuthorizationRequest: CompleteAuthorizationRequest;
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
export type ListTemplatesApiResponse = /** status 200 undefined */ PageMessageTemplate;
export type ListTemplatesApiArg = {
  id: string;
};
export type SyncTemplatesApiResponse = unknown;
export type SyncTemplatesApiArg = {
  id: string;
};
export type ReceiveChannelSignInApiResponse = /** status 200 undefined */ string;
export type ReceiveChannelSignInApiArg = {
  state: string;
  /** Absent if the owner cancelled. */
  code?: string;
  /** The WhatsApp Business account that Embedded Signup reported. */
  wabaId?: string;
};
export type ShowChannelSignInApiResponse = /** status 200 undefined */ string;
export type ShowChannelSignInApiArg = {
  state: string;
};
export type ListConversationsApiResponse = /** status 200 undefined */ PageConversation;
export type ListConversationsApiArg = {
  filter?: 'all' | 'unread' | 'unassigned' | 'mine';
  platform?: Platform;
  status?: ConversationStatus;
  /** A customer's name, phone number or handle, or words of a message. */
  search?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type OpenConversationApiResponse = /** status 200 undefined */ Conversation;
export type OpenConversationApiArg = {
  openConversationRequest: OpenConversationRequest;
};
export type CountConversationsApiResponse = /** status 200 undefined */ InboxCounts;
export type CountConversationsApiArg = {
  filter?: 'all' | 'unread' | 'unassigned' | 'mine';
  platform?: Platform;
  status?: ConversationStatus;
  /** A customer's name, phone number or handle, or words of a message. */
  search?: string;
};
export type SyncConversationsApiResponse = /** status 200 undefined */ ConversationSync;
export type SyncConversationsApiArg = {
  /** The `cursor` of the previous sync; absent for the first one. */
  cursor?: string;
};
export type GetConversationApiResponse = /** status 200 undefined */ Conversation;
export type GetConversationApiArg = {
  id: string;
};
export type UpdateConversationApiResponse = /** status 200 undefined */ Conversation;
export type UpdateConversationApiArg = {
  id: string;
  updateConversationRequest: UpdateConversationRequest;
};
export type UploadAttachmentApiResponse = /** status 201 undefined */ Attachment;
export type UploadAttachmentApiArg = {
  /** The length of a recording. */
  durationMs?: number;
  id: string;
  uploadForm: UploadForm;
};
export type GetHandoffSummaryApiResponse = /** status 200 undefined */ HandoffSummary;
export type GetHandoffSummaryApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 undefined */ PageMessage;
export type ListMessagesApiArg = {
  /** Without a `cursor`, centres the page on this message. */
  aroundId?: string;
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
export type MarkConversationReadApiResponse = /** status 200 undefined */ Conversation;
export type MarkConversationReadApiArg = {
  id: string;
};
export type SuggestReplyApiResponse = /** status 200 undefined */ SuggestedReply;
export type SuggestReplyApiArg = {
  id: string;
};
export type MarkConversationUnreadApiResponse = /** status 200 undefined */ Conversation;
export type MarkConversationUnreadApiArg = {
  id: string;
};
export type DeleteCustomerNoteApiResponse = unknown;
export type DeleteCustomerNoteApiArg = {
  id: string;
};
export type UpdateCustomerNoteApiResponse = /** status 200 undefined */ CustomerNote;
export type UpdateCustomerNoteApiArg = {
  id: string;
  customerNoteRequest: CustomerNoteRequest;
};
export type ListCustomersApiResponse = /** status 200 undefined */ PageCustomer;
export type ListCustomersApiArg = {
  /** Matches the name, phone number, email address, a handle or a tag. */
  search?: string;
  leadScore?: LeadScore;
  tag?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type CreateCustomerApiResponse = /** status 201 undefined */ Customer;
export type CreateCustomerApiArg = {
  createCustomerRequest: CreateCustomerRequest;
};
export type CountCustomersApiResponse = /** status 200 undefined */ CustomerCounts;
export type CountCustomersApiArg = void;
export type GetCustomerApiResponse = /** status 200 undefined */ Customer;
export type GetCustomerApiArg = {
  id: string;
};
export type EraseCustomerApiResponse = unknown;
export type EraseCustomerApiArg = {
  id: string;
};
export type UpdateCustomerApiResponse = /** status 200 undefined */ Customer;
export type UpdateCustomerApiArg = {
  id: string;
  updateCustomerRequest: UpdateCustomerRequest;
};
export type UploadCustomerAvatarApiResponse = unknown;
export type UploadCustomerAvatarApiArg = {
  id: string;
  uploadForm: UploadForm;
};
export type DeleteCustomerAvatarApiResponse = unknown;
export type DeleteCustomerAvatarApiArg = {
  id: string;
};
export type ListCustomerConversationsApiResponse =
  /** status 200 undefined */ PageCustomerConversation;
export type ListCustomerConversationsApiArg = {
  id: string;
};
export type ExportCustomerApiResponse = /** status 200 undefined */ Blob;
export type ExportCustomerApiArg = {
  id: string;
};
export type ListCustomerHistoryApiResponse = /** status 200 undefined */ PageHistoryEvent;
export type ListCustomerHistoryApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
  id: string;
};
export type MergeCustomerApiResponse = /** status 200 undefined */ Customer;
export type MergeCustomerApiArg = {
  id: string;
  mergeCustomerRequest: MergeCustomerRequest;
};
export type ListCustomerNotesApiResponse = /** status 200 undefined */ PageCustomerNote;
export type ListCustomerNotesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
  id: string;
};
export type CreateCustomerNoteApiResponse = /** status 201 undefined */ CustomerNote;
export type CreateCustomerNoteApiArg = {
  id: string;
  customerNoteRequest: CustomerNoteRequest;
};
export type ListDealsApiResponse = /** status 200 undefined */ PageDeal;
export type ListDealsApiArg = {
  customerId?: string;
  stageId?: string;
  ownerId?: string;
  status?: DealStatus;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type CreateDealApiResponse = /** status 201 undefined */ Deal;
export type CreateDealApiArg = {
  createDealRequest: CreateDealRequest;
};
export type GetDealApiResponse = /** status 200 undefined */ Deal;
export type GetDealApiArg = {
  id: string;
};
export type DeleteDealApiResponse = unknown;
export type DeleteDealApiArg = {
  id: string;
};
export type UpdateDealApiResponse = /** status 200 undefined */ Deal;
export type UpdateDealApiArg = {
  id: string;
  updateDealRequest: UpdateDealRequest;
};
export type ListDepartmentsApiResponse = /** status 200 undefined */ PageDepartment;
export type ListDepartmentsApiArg = void;
export type CreateDepartmentApiResponse = /** status 201 undefined */ Department;
export type CreateDepartmentApiArg = {
  departmentRequest: DepartmentRequest;
};
export type DeleteDepartmentApiResponse = unknown;
export type DeleteDepartmentApiArg = {
  id: string;
};
export type UpdateDepartmentApiResponse = /** status 200 undefined */ Department;
export type UpdateDepartmentApiArg = {
  id: string;
  departmentRequest: DepartmentRequest;
};
export type ExportCatalogApiResponse = /** status 200 undefined */ string;
export type ExportCatalogApiArg = void;
export type ExportCustomersApiResponse = /** status 200 undefined */ string;
export type ExportCustomersApiArg = void;
export type ExportReportApiResponse = /** status 200 undefined */ string;
export type ExportReportApiArg = {
  /** The first date, in the workspace's time zone. */
  from: LocalDate;
  /** The last date, inclusive. The range is at most 2 years. */
  to: LocalDate;
  /** By default, every department whose reports the member may see. */
  departmentId?: string;
  /** The language of the labels, by default the workspace's. English replaces any but `es`, `pt`
    and `tr`. */
  language?: string;
};
export type ListFaqEntriesApiResponse = /** status 200 undefined */ PageFaqEntry;
export type ListFaqEntriesApiArg = void;
export type CreateFaqEntryApiResponse = /** status 201 undefined */ FaqEntry;
export type CreateFaqEntryApiArg = {
  faqEntryRequest: FaqEntryRequest;
};
export type ReplaceFaqEntryApiResponse = /** status 200 undefined */ FaqEntry;
export type ReplaceFaqEntryApiArg = {
  id: string;
  faqEntryRequest: FaqEntryRequest;
};
export type DeleteFaqEntryApiResponse = unknown;
export type DeleteFaqEntryApiArg = {
  id: string;
};
export type ListFreeSlotsApiResponse = /** status 200 undefined */ FreeSlots;
export type ListFreeSlotsApiArg = {
  from: LocalDate;
  dayCount: number;
  durationMin?: number;
  catalogItemId?: string;
  ownerId?: string;
  /** An appointment that does not block its own new time. */
  movedAppointmentId?: string;
};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type CreateImportApiResponse = /** status 201 undefined */ ImportState;
export type CreateImportApiArg = {
  createImportRequest: CreateImportRequest;
};
export type UploadImportFileApiResponse = /** status 201 undefined */ ImportState;
export type UploadImportFileApiArg = {
  uploadForm: UploadForm;
};
export type GetImportApiResponse = /** status 200 undefined */ ImportState;
export type GetImportApiArg = {
  id: string;
};
export type PreviewImportApiResponse = /** status 200 undefined */ ImportPreview;
export type PreviewImportApiArg = {
  id: string;
  importOptions: ImportOptions;
};
export type StartImportApiResponse = /** status 202 undefined */ ImportState;
export type StartImportApiArg = {
  id: string;
  importOptions: ImportOptions;
};
export type ListInvitesApiResponse = /** status 200 undefined */ PageInvite;
export type ListInvitesApiArg = void;
export type CreateInviteApiResponse = /** status 201 undefined */ Invite;
export type CreateInviteApiArg = {
  createInviteRequest: CreateInviteRequest;
};
export type AcceptInviteApiResponse = /** status 200 undefined */ Account;
export type AcceptInviteApiArg = {
  acceptInviteRequest: AcceptInviteRequest;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  id: string;
};
export type ResendInviteApiResponse = /** status 200 undefined */ Invite;
export type ResendInviteApiArg = {
  id: string;
};
export type ListLocationsApiResponse = /** status 200 undefined */ PageSavedLocation;
export type ListLocationsApiArg = void;
export type CreateLocationApiResponse = /** status 201 undefined */ SavedLocation;
export type CreateLocationApiArg = {
  locationRequest: LocationRequest;
};
export type ReplaceLocationApiResponse = /** status 200 undefined */ SavedLocation;
export type ReplaceLocationApiArg = {
  id: string;
  locationRequest: LocationRequest;
};
export type DeleteLocationApiResponse = unknown;
export type DeleteLocationApiArg = {
  id: string;
};
export type GetLogoImageApiResponse = /** status 200 undefined */ Blob;
export type GetLogoImageApiArg = {
  id: string;
};
export type GetLostReasonsApiResponse = /** status 200 undefined */ LostReasonList;
export type GetLostReasonsApiArg = void;
export type ReplaceLostReasonsApiResponse = /** status 200 undefined */ LostReasonList;
export type ReplaceLostReasonsApiArg = {
  lostReasonList: LostReasonList;
};
export type GetAccountApiResponse = /** status 200 undefined */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateProfileApiResponse = /** status 200 undefined */ Account;
export type UpdateProfileApiArg = {
  updateProfileRequest: UpdateProfileRequest;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  registerDeviceRequest: RegisterDeviceRequest;
};
export type SendTestNotificationApiResponse = /** status 200 undefined */ Notification;
export type SendTestNotificationApiArg = void;
export type GetNotificationSettingsApiResponse = /** status 200 undefined */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 undefined */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  updateNotificationSettingsRequest: UpdateNotificationSettingsRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type SendVerificationCodeApiResponse = unknown;
export type SendVerificationCodeApiArg = void;
export type VerifyEmailApiResponse = unknown;
export type VerifyEmailApiArg = {
  verifyEmailRequest: VerifyEmailRequest;
};
export type ReactToMessageApiResponse = /** status 200 undefined */ Message;
export type ReactToMessageApiArg = {
  id: string;
  reactionRequest: ReactionRequest;
};
export type RetryMessageApiResponse = /** status 200 undefined */ Message;
export type RetryMessageApiArg = {
  id: string;
};
export type GetPaymentPageApiResponse = /** status 200 undefined */ string;
export type GetPaymentPageApiArg = {
  token: string;
};
export type ListPaymentLinksApiResponse = /** status 200 undefined */ PagePaymentLink;
export type ListPaymentLinksApiArg = {
  customerId?: string;
  quoteId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type CreatePaymentLinkApiResponse = /** status 201 undefined */ PaymentLink;
export type CreatePaymentLinkApiArg = {
  createPaymentLinkRequest: CreatePaymentLinkRequest;
};
export type GetPaymentLinkApiResponse = /** status 200 undefined */ PaymentLink;
export type GetPaymentLinkApiArg = {
  id: string;
};
export type UpdatePaymentLinkApiResponse = /** status 200 undefined */ PaymentLink;
export type UpdatePaymentLinkApiArg = {
  id: string;
  updatePaymentLinkRequest: UpdatePaymentLinkRequest;
};
export type GetPaymentCodesApiResponse = /** status 200 undefined */ PaymentCodes;
export type GetPaymentCodesApiArg = {
  id: string;
};
export type SendPaymentLinkApiResponse = /** status 200 undefined */ PaymentLink;
export type SendPaymentLinkApiArg = {
  id: string;
  sendPaymentLinkRequest: SendPaymentLinkRequest;
};
export type GetPaymentMethodsApiResponse = /** status 200 undefined */ PaymentMethods;
export type GetPaymentMethodsApiArg = void;
export type ReplacePaymentMethodsApiResponse = /** status 200 undefined */ PaymentMethods;
export type ReplacePaymentMethodsApiArg = {
  paymentMethods: PaymentMethods;
};
export type CreateCallbackSecretApiResponse = /** status 200 undefined */ CallbackCredentials;
export type CreateCallbackSecretApiArg = void;
export type GetPipelineApiResponse = /** status 200 undefined */ Pipeline;
export type GetPipelineApiArg = {
  ownerId?: string;
};
export type ListAttachmentLimitsApiResponse = /** status 200 undefined */ PageAttachmentLimit;
export type ListAttachmentLimitsApiArg = {
  platform: Platform;
};
export type ListQuickRepliesApiResponse = /** status 200 undefined */ PageQuickReply;
export type ListQuickRepliesApiArg = void;
export type CreateQuickReplyApiResponse = /** status 201 undefined */ QuickReply;
export type CreateQuickReplyApiArg = {
  createQuickReplyRequest: CreateQuickReplyRequest;
};
export type DeleteQuickReplyApiResponse = unknown;
export type DeleteQuickReplyApiArg = {
  id: string;
};
export type UpdateQuickReplyApiResponse = /** status 200 undefined */ QuickReply;
export type UpdateQuickReplyApiArg = {
  id: string;
  updateQuickReplyRequest: UpdateQuickReplyRequest;
};
export type GetQuotePageApiResponse = /** status 200 undefined */ string;
export type GetQuotePageApiArg = {
  token: string;
};
export type RespondToQuoteApiResponse = unknown;
export type RespondToQuoteApiArg = {
  token: string;
  quoteResponseForm: QuoteResponseForm;
};
export type GetPublicQuotePdfApiResponse = /** status 200 undefined */ Blob;
export type GetPublicQuotePdfApiArg = {
  token: string;
};
export type ListQuotesApiResponse = /** status 200 undefined */ PageQuote;
export type ListQuotesApiArg = {
  customerId?: string;
  status?: QuoteStatus;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type CreateQuoteApiResponse = /** status 201 undefined */ Quote;
export type CreateQuoteApiArg = {
  quoteRequest: QuoteRequest;
};
export type GetQuoteApiResponse = /** status 200 undefined */ Quote;
export type GetQuoteApiArg = {
  id: string;
};
export type DeleteQuoteApiResponse = unknown;
export type DeleteQuoteApiArg = {
  id: string;
};
export type UpdateQuoteApiResponse = /** status 200 undefined */ Quote;
export type UpdateQuoteApiArg = {
  id: string;
  quoteRequest: QuoteRequest;
};
export type GetQuotePdfApiResponse = /** status 200 undefined */ Blob;
export type GetQuotePdfApiArg = {
  id: string;
};
export type SendQuoteApiResponse = /** status 200 undefined */ Quote;
export type SendQuoteApiArg = {
  id: string;
  sendQuoteRequest: SendQuoteRequest;
};
export type GetReportApiResponse = /** status 200 undefined */ Report;
export type GetReportApiArg = {
  /** The first date, in the workspace's time zone. */
  from: LocalDate;
  /** The last date, inclusive. The range is at most 2 years. */
  to: LocalDate;
  /** By default, every department whose reports the member may see. */
  departmentId?: string;
};
export type ListReportRecordsApiResponse = /** status 200 undefined */ PageReportRecord;
export type ListReportRecordsApiArg = {
  /** The first date, in the workspace's time zone. */
  from: LocalDate;
  /** The last date, inclusive. The range is at most 2 years. */
  to: LocalDate;
  /** By default, every department whose reports the member may see. */
  departmentId?: string;
  figure:
    | 'wonDeals'
    | 'lostDeals'
    | 'closedDeals'
    | 'openDeals'
    | 'conversations'
    | 'handled'
    | 'aiOnly'
    | 'firstResponses'
    | 'handoffs'
    | 'aiBookings'
    | 'noShows';
  /** For `wonDeals` and `handled`: true selects the AI's records, and false those of people. */
  isAi?: boolean;
  /** For deals, their owner. For `handled`, the member who replied. */
  memberId?: string;
  /** For `lostDeals`. */
  lostReason?: string;
  /** For `openDeals`. */
  stageId?: string;
  /** For `conversations`. */
  platform?: Platform;
  /** For `conversations`: a customer wrote on this local weekday. 1 is Monday. */
  weekday?: number;
  /** For `conversations`: a customer wrote in this local hour. */
  hour?: number;
  /** For `handoffs`. */
  handoffReason?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 100, 50 by default. */
  limit?: number;
};
export type DownloadSignedFileApiResponse =
  /** status 200 undefined */ Blob | /** status 206 undefined */ Blob;
export type DownloadSignedFileApiArg = {
  id: string;
  expiry: number;
  signature: string;
  name: string;
};
export type ListStagesApiResponse = /** status 200 undefined */ PageStage;
export type ListStagesApiArg = void;
export type CreateStageApiResponse = /** status 201 undefined */ Stage;
export type CreateStageApiArg = {
  createStageRequest: CreateStageRequest;
};
export type DeleteStageApiResponse = unknown;
export type DeleteStageApiArg = {
  id: string;
};
export type UpdateStageApiResponse = /** status 200 undefined */ Stage;
export type UpdateStageApiArg = {
  id: string;
  updateStageRequest: UpdateStageRequest;
};
export type ListStickersApiResponse = /** status 200 undefined */ PageSticker;
export type ListStickersApiArg = void;
export type CreateStickerApiResponse = /** status 201 undefined */ Sticker;
export type CreateStickerApiArg = {
  uploadForm: UploadForm;
};
export type DownloadStickerApiResponse = /** status 200 undefined */ Blob;
export type DownloadStickerApiArg = {
  id: string;
};
export type DeleteStickerApiResponse = unknown;
export type DeleteStickerApiArg = {
  id: string;
};
export type GetSubscriptionApiResponse = /** status 200 undefined */ Subscription;
export type GetSubscriptionApiArg = void;
export type UpdateDowngradeSelectionApiResponse = unknown;
export type UpdateDowngradeSelectionApiArg = {
  downgradeSelection: DowngradeSelection;
};
export type SubmitPurchaseApiResponse = /** status 200 undefined */ Subscription;
export type SubmitPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type ListTimeOffApiResponse = /** status 200 undefined */ PageTimeOffWithConflicts;
export type ListTimeOffApiArg = void;
export type CreateTimeOffApiResponse = /** status 201 undefined */ TimeOffWithConflicts;
export type CreateTimeOffApiArg = {
  createTimeOffRequest: CreateTimeOffRequest;
};
export type DeleteTimeOffApiResponse = unknown;
export type DeleteTimeOffApiArg = {
  id: string;
};
export type ListUnansweredQuestionsApiResponse = /** status 200 undefined */ PageUnansweredQuestion;
export type ListUnansweredQuestionsApiArg = void;
export type DismissUnansweredQuestionApiResponse = unknown;
export type DismissUnansweredQuestionApiArg = {
  id: string;
};
export type ListMembersApiResponse = /** status 200 undefined */ PageUser;
export type ListMembersApiArg = void;
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
};
export type UpdateMemberApiResponse = /** status 200 undefined */ User;
export type UpdateMemberApiArg = {
  id: string;
  updateMemberRequest: UpdateMemberRequest;
};
export type DeactivateMemberApiResponse = unknown;
export type DeactivateMemberApiArg = {
  id: string;
  deactivateMemberRequest: DeactivateMemberRequest;
};
export type ReactivateMemberApiResponse = unknown;
export type ReactivateMemberApiArg = {
  id: string;
};
export type TransferOwnershipApiResponse = unknown;
export type TransferOwnershipApiArg = {
  id: string;
};
export type GetMemberWorkloadApiResponse = /** status 200 undefined */ MemberWorkload;
export type GetMemberWorkloadApiArg = {
  id: string;
};
export type ReceiveAppStoreNotificationApiResponse = unknown;
export type ReceiveAppStoreNotificationApiArg = {
  appStoreNotification: AppStoreNotification;
};
export type VerifyWebhookApiResponse = /** status 200 undefined */ string;
export type VerifyWebhookApiArg = {
  'hub.verify_token': string;
  'hub.challenge': string;
};
export type ReceiveWebhookApiResponse = unknown;
export type ReceiveWebhookApiArg = {
  body: object;
};
export type ReceivePaymentCallbackApiResponse = unknown;
export type ReceivePaymentCallbackApiArg = {
  paymentCallback: PaymentCallback;
};
export type ReceivePlayStoreNotificationApiResponse = unknown;
export type ReceivePlayStoreNotificationApiArg = {
  playStoreNotification: PlayStoreNotification;
};
export type GetWorkingHoursApiResponse = /** status 200 undefined */ WorkingHours;
export type GetWorkingHoursApiArg = void;
export type SetWorkingHoursApiResponse = /** status 200 undefined */ WorkingHours;
export type SetWorkingHoursApiArg = {
  setWorkingHoursRequest: SetWorkingHoursRequest;
};
export type GetBusinessProfileApiResponse = /** status 200 undefined */ BusinessProfile;
export type GetBusinessProfileApiArg = void;
export type DeleteWorkspaceApiResponse = unknown;
export type DeleteWorkspaceApiArg = void;
export type UpdateWorkspaceApiResponse = /** status 200 undefined */ Workspace;
export type UpdateWorkspaceApiArg = {
  updateWorkspaceRequest: UpdateWorkspaceRequest;
};
export type ExportWorkspaceApiResponse = /** status 200 undefined */ Blob;
export type ExportWorkspaceApiArg = void;
export type CreateWorkspaceApiResponse = /** status 201 undefined */ Workspace;
export type CreateWorkspaceApiArg = {
  createWorkspaceRequest: CreateWorkspaceRequest;
};
export type OpenWebSocketApiResponse =
  /** status 200 Never sent; documents the frames */ WebSocketFrames;
export type OpenWebSocketApiArg = void;
export type Timestamp = string;
export type ReminderStatus = 'scheduled' | 'sent' | 'skipped' | 'manual';
export type Reminder = {
  dueAt: Timestamp;
  leadHours: number;
  sentAt?: Timestamp | null;
  status: ReminderStatus;
};
export type LocalizedText = {
  [key: string]: string;
};
export type AppointmentStatus = 'booked' | 'rescheduled' | 'cancelled' | 'done' | 'noshow';
export type Appointment = {
  /** `ai` or a user id. */
  bookedBy: string;
  catalogItemId?: string | null;
  confirmedAt?: Timestamp | null;
  customerId: string;
  customerName: string;
  durationMin: number;
  end: Timestamp;
  id: string;
  isPaid: boolean;
  note: string;
  ownerId: string;
  reminderSentAt?: Timestamp | null;
  /** The reminders for the current start time. */
  reminders: Reminder[];
  /** Empty without a catalog item. */
  serviceName: LocalizedText;
  start: Timestamp;
  status: AppointmentStatus;
};
export type OpenPeriod = {
  end: Timestamp;
  ownerId: string;
  start: Timestamp;
};
export type Agenda = {
  /** Cancelled appointments are omitted. */
  appointments: Appointment[];
  /** Working hours less time off. */
  openPeriods: OpenPeriod[];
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
export type LocalDate = string;
export type HandoffRules = {
  complaint: boolean;
  health: boolean;
  misunderstood: boolean;
  personRequested: boolean;
  refundOrDiscount: boolean;
};
export type AiTone = 'friendly' | 'formal' | 'brief';
export type AiSettings = {
  bookingEnabled: boolean;
  /** Quoted to customers. When it is empty, the assistant describes the working hours. */
  businessHoursText: string;
  enabled: boolean;
  handoffKeywords: string[];
  handoffRules: HandoffRules;
  paymentLinksEnabled: boolean;
  /** The delay after a human reply at which the AI switches itself on again; null for never. */
  resumeAfterMin?: number | null;
  tone: AiTone;
};
export type UpdateAiSettingsRequest = {
  bookingEnabled?: boolean | null;
  businessHoursText?: string | null;
  enabled?: boolean | null;
  handoffKeywords?: string[] | null;
  handoffRules?: HandoffRules | null;
  paymentLinksEnabled?: boolean | null;
  resumeAfterMin?: number | null;
  tone?: AiTone | null;
};
export type PageAppointment = {
  items: {
    /** `ai` or a user id. */
    bookedBy: string;
    catalogItemId?: string | null;
    confirmedAt?: Timestamp | null;
    customerId: string;
    customerName: string;
    durationMin: number;
    end: Timestamp;
    id: string;
    isPaid: boolean;
    note: string;
    ownerId: string;
    reminderSentAt?: Timestamp | null;
    /** The reminders for the current start time. */
    reminders: Reminder[];
    /** Empty without a catalog item. */
    serviceName: LocalizedText;
    start: Timestamp;
    status: AppointmentStatus;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type TimeInput = string;
export type CreateAppointmentRequest = {
  catalogItemId?: string | null;
  /** Also refuses, with a 409, a time that working hours, time off or a booking rule excludes. */
  checkAvailability?: boolean;
  /** The conversation whose channel reminders prefer. */
  conversationId?: string | null;
  customerId: string;
  /** The catalog item's duration by default, else 30. */
  durationMin?: number | null;
  note?: string;
  /** Sends the customer a confirmation. */
  notifyCustomer?: boolean;
  /** The caller by default. */
  ownerId?: string | null;
  start: TimeInput;
};
export type UpdateAppointmentRequest = {
  catalogItemId?: string | null;
  /** As in `CreateAppointmentRequest`. */
  checkAvailability?: boolean;
  customerId?: string | null;
  durationMin?: number | null;
  /** "Done and paid": sets the status to `done` and wins the customer's deal. */
  isPaid?: boolean;
  note?: string | null;
  /** Tells the customer about a new time or a cancellation; true by default. */
  notifyCustomer?: boolean | null;
  ownerId?: string | null;
  start?: TimeInput | null;
  status?: AppointmentStatus | null;
};
export type AiActivity = {
  bookingCount: number;
  replyCount: number;
};
export type HandoffReason =
  | 'unknown_item'
  | 'unanswered_question'
  | 'unreadable_message'
  | 'voice_note'
  | 'booking_request'
  | 'payment_request'
  | 'payment_claim'
  | 'person_requested'
  | 'complaint'
  | 'refund_or_discount'
  | 'health'
  | 'misunderstood'
  | 'keyword';
export type PreviewAction =
  | {
      start: Timestamp;
      type: 'book_appointment';
    }
  | {
      start: Timestamp;
      type: 'reschedule_appointment';
    }
  | {
      type: 'cancel_appointment';
    }
  | {
      type: 'send_payment_link';
    }
  | {
      reason: HandoffReason;
      type: 'hand_off_conversation';
    };
export type ReplySource =
  | {
      id: string;
      name: string;
      type: 'catalog_item';
    }
  | {
      type: 'catalog';
    }
  | {
      id: string;
      name: string;
      type: 'faq_entry';
    }
  | {
      type: 'business_hours';
    }
  | {
      type: 'address';
    };
export type PreviewTurn = {
  actions: PreviewAction[];
  /** Sending a title as the next message taps that button. */
  buttonTitles: string[];
  /** The items whose prices the text states. */
  catalogItemIds: string[];
  language: string;
  offeredSlots: Timestamp[];
  /** `YYYY-MM-DD` */
  requestedDate?: string | null;
  /** `HH:MM` */
  requestedTime?: string | null;
  sources: ReplySource[];
  /** Empty when the assistant does not reply. */
  text: string;
};
export type Preview = {
  turns: PreviewTurn[];
};
export type PreviewRequest = {
  /** 1 to 30 texts of at most 4,096 characters. */
  messages: string[];
  sentAt?: TimeInput | null;
};
export type ForgotPasswordRequest = {
  email: string;
};
export type Permissions = {
  editCatalog: boolean;
  editPipeline: boolean;
  viewAllConversations: boolean;
  viewReports: boolean;
};
export type Role = 'owner' | 'manager' | 'agent';
export type WorkspaceId = string;
export type User = {
  active: boolean;
  departmentIds: string[];
  email: string;
  id: string;
  /** The account is closed; the user remains as the author of records. */
  isDeleted: boolean;
  name: string;
  pushEnabled: boolean;
  role: Role;
  /** The departments whose conversations the user may see and be assigned. */
  visibleDepartmentIds: string[];
  workspaceId?: WorkspaceId | null;
};
export type PlanStatus = 'active' | 'grace' | 'expired';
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
  hasPassword: boolean;
  isEmailVerified: boolean;
  permissions: Permissions;
  user: User;
  workspace?: Workspace | null;
};
export type AuthResponse = Account & {
  token: string;
};
export type GoogleSignInRequest = {
  /** The emailed code, after a `link_code_required` error. */
  code?: string | null;
  idToken: string;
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
export type ResetPasswordRequest = {
  code: string;
  email: string;
  password: string;
};
export type PageBookingRule = {
  items: {
    /** The time kept free after the service. */
    bufferMin: number;
    catalogItemId: string;
    /** The members who perform the service; empty means everyone. */
    performerIds: string[];
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type BookingRule = {
  /** The time kept free after the service. */
  bufferMin: number;
  catalogItemId: string;
  /** The members who perform the service; empty means everyone. */
  performerIds: string[];
};
export type BusinessLogo = {
  /** An API path; null without a logo. */
  url?: string | null;
};
export type UploadForm = {
  file: Blob;
};
export type PackageContent = {
  itemId: string;
  qty: number;
};
export type CatalogItemKind = 'service' | 'package';
export type PageCatalogItem = {
  items: {
    active: boolean;
    /** The services in a package. */
    contents: PackageContent[];
    /** The part of `price` that is paid in advance. */
    deposit?: string | null;
    description: LocalizedText;
    durationMin?: number | null;
    id: string;
    /** `price` is a minimum. */
    isFromPrice: boolean;
    kind: CatalogItemKind;
    name: LocalizedText;
    /** What customers also call the item, in any language. */
    otherNames: string[];
    price: string;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type CatalogItem = {
  active: boolean;
  /** The services in a package. */
  contents: PackageContent[];
  /** The part of `price` that is paid in advance. */
  deposit?: string | null;
  description: LocalizedText;
  durationMin?: number | null;
  id: string;
  /** `price` is a minimum. */
  isFromPrice: boolean;
  kind: CatalogItemKind;
  name: LocalizedText;
  /** What customers also call the item, in any language. */
  otherNames: string[];
  price: string;
  workspaceId: WorkspaceId;
};
export type CreateCatalogItemRequest = {
  /** True by default. */
  active?: boolean | null;
  contents?: PackageContent[];
  deposit?: string | null;
  description?: LocalizedText;
  durationMin?: number | null;
  isFromPrice?: boolean;
  kind?: CatalogItemKind;
  name: LocalizedText;
  otherNames?: string[];
  price: string;
};
export type UpdateCatalogItemRequest = {
  active?: boolean | null;
  contents?: PackageContent[] | null;
  /** Null removes the deposit. */
  deposit?: string | null;
  description?: LocalizedText | null;
  /** Null removes the duration. */
  durationMin?: number | null;
  isFromPrice?: boolean | null;
  kind?: CatalogItemKind | null;
  name?: LocalizedText | null;
  otherNames?: string[] | null;
  price?: string | null;
};
export type StartedAuthorization = {
  /** The page to open in a browser. It ends at `deskbell://channel-authorizations/{id}`. */
  url: string;
};
export type Platform = 'whatsapp' | 'instagram' | 'messenger';
export type StartAuthorizationRequest = {
  /** The number also stays in the WhatsApp Business app. */
  keepsBusinessApp?: boolean;
  platform: Platform;
};
export type PageAuthorizedAccount = {
  items: {
    displayName: string;
    externalId: string;
    platform: Platform;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type ChannelStatus = 'connected' | 'error' | 'disconnected';
export type Channel = {
  businessAccountId?: string | null;
  connectedAt: Timestamp;
  defaultDepartmentId?: string | null;
  displayName: string;
  errorAt?: Timestamp | null;
  externalId: string;
  id: string;
  platform: Platform;
  status: ChannelStatus;
  workspaceId: WorkspaceId;
};
export type CompleteAuthorizationRequest = {
  externalId: string;
};
export type PageChannel = {
  items: {
    businessAccountId?: string | null;
    connectedAt: Timestamp;
    defaultDepartmentId?: string | null;
    displayName: string;
    errorAt?: Timestamp | null;
    externalId: string;
    id: string;
    platform: Platform;
    status: ChannelStatus;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type CreateChannelRequest = {
  accessToken: string;
  /** The WhatsApp Business account, which webhooks and templates need, or an Instagram
    account's Page. */
  businessAccountId?: string | null;
  /** The phone number ID, Page ID or Instagram account ID. */
  externalId: string;
  platform: Platform;
};
export type TemplateLayout = {
  body: string;
  /** The labels of the quick-reply buttons. */
  buttons: string[];
  footer: string;
  header: string;
  /** The template needs a media header or a button parameter, which Deskbell cannot supply. */
  isUnsupported: boolean;
};
export type TemplateStatus = 'approved' | 'pending' | 'rejected' | 'disabled';
export type PageMessageTemplate = {
  items: {
    category: string;
    id: string;
    /** The platform's locale code, such as `pt_BR`. */
    language: string;
    layout: TemplateLayout;
    name: string;
    status: TemplateStatus;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type AiState =
  | {
      status: 'on';
    }
  | {
      status: 'off';
    }
  | {
      resumesAt: Timestamp;
      status: 'paused';
    }
  | {
      status: 'workspace_off';
    }
  | {
      status: 'plan_expired';
    };
export type LeadScore = 'hot' | 'warm' | 'cold';
export type ConversationCustomer = {
  /** An API path; the request needs the bearer token. */
  avatarUrl?: string | null;
  /** The last detected language, else the workspace default. */
  language: string;
  leadScore: LeadScore;
  name: string;
  phone?: string | null;
};
export type Coordinates = {
  latitude: number;
  longitude: number;
};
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
  'image' | 'video' | 'audio' | 'document' | 'sticker' | 'location' | 'contact' | 'link';
export type Attachment = {
  coordinates?: Coordinates | null;
  /** The email address of a contact. */
  email?: string | null;
  file?: StoredFile | null;
  isDownloading?: boolean;
  /** An address, a phone number or a price. */
  subtitle?: string | null;
  /** The name of the file, location, contact or page. */
  title?: string | null;
  type: AttachmentKind;
  /** With `file`, an API path that needs the bearer token; otherwise an external URL or empty. */
  url: string;
};
export type ContextKind = 'story_reply' | 'story_mention' | 'ad' | 'link' | 'forwarded';
export type MessageContext = {
  kind: ContextKind;
  title?: string | null;
  url?: string | null;
};
export type MessageStatus = 'queued' | 'sent' | 'failed' | 'delivered' | 'read';
export type ReplyWindow = {
  closesAt?: Timestamp | null;
  closesForMembersAt?: Timestamp | null;
  isOpen: boolean;
};
export type ExcerptSegment = {
  isMatch: boolean;
  text: string;
};
export type SearchMatch = {
  attachment?: Attachment | null;
  attachmentExcerpt: ExcerptSegment[];
  author: string;
  createdAt: Timestamp;
  /** Empty if only the attachment's title matches. */
  excerpt: ExcerptSegment[];
  messageId: string;
};
export type ConversationStatus = 'open' | 'closed';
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
    searchMatch?: SearchMatch | null;
    status: ConversationStatus;
    unreadCount: number;
    /** Increases with each change. A client discards a copy with a lower version. */
    version: number;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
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
  searchMatch?: SearchMatch | null;
  status: ConversationStatus;
  unreadCount: number;
  /** Increases with each change. A client discards a copy with a lower version. */
  version: number;
  workspaceId: WorkspaceId;
};
export type OpenConversationRequest = {
  /** The WhatsApp channel to write from. */
  channelId?: string | null;
  customerId: string;
};
export type InboxCounts = {
  all: number;
  mine: number;
  unassigned: number;
  unread: number;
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
  /** An assignee who cannot see the new department is unassigned. */
  departmentId?: string | null;
  status?: ConversationStatus | null;
};
export type HandoffSummary = {
  createdAt: Timestamp;
  /** The customer's words; empty for a voice note or a file. */
  question: string;
  reason: HandoffReason;
  /** The services under discussion; may be empty. */
  serviceNames: string;
};
export type ReplyButton = {
  payload: string;
  /** At most 20 characters. */
  title: string;
};
export type MessageCard =
  | {
      id: string;
      type: 'appointment';
    }
  | {
      id: string;
      type: 'payment_link';
    }
  | {
      id: string;
      type: 'quote';
    };
export type Direction = 'in' | 'out';
export type FailureCode =
  | 'account_restricted'
  | 'ai_reply_cancelled'
  | 'attachment_rejected'
  | 'channel_disconnected'
  | 'channel_permission_missing'
  | 'delivery_unconfirmed'
  | 'forbidden'
  | 'message_rejected'
  | 'opted_out'
  | 'plan_expired'
  | 'platform_unavailable'
  | 'rate_limited'
  | 'recipient_unreachable'
  | 'template_rejected'
  | 'thread_controlled_by_other_app'
  | 'window_closed';
export type MessageOrigin =
  'platform' | 'app' | 'assistant' | 'reminder' | 'platform_app' | 'history' | 'note';
export type QuotedMessage = {
  attachment?: Attachment | null;
  direction: Direction;
  id: string;
  text: string;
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
export type ContactCard = {
  email?: string;
  name: string;
  phone?: string;
};
export type TemplateValues = {
  body?: {
    [key: string]: string;
  };
  header?: {
    [key: string]: string;
  };
};
export type TemplateSelection = {
  id: string;
  values?: TemplateValues;
};
export type SendMessageRequest = {
  /** Chosen by the client. Repeating it returns the first message and sends nothing. */
  clientId: string;
  contact?: ContactCard | null;
  /** The `file.id` of an attachment that was uploaded to this conversation. */
  fileId?: string | null;
  /** Stores an internal note instead of sending. */
  isNote?: boolean;
  /** Sent as text with a map link on Messenger and Instagram. */
  locationId?: string | null;
  /** The members whom a note notifies. */
  mentionedUserIds?: string[];
  /** The message to quote. */
  replyToId?: string | null;
  /** Sent as an image on Messenger and Instagram. */
  stickerId?: string | null;
  template?: TemplateSelection | null;
  /** Required without an attachment or `template`. It is split at the platform's limit. */
  text?: string;
};
export type SuggestedReply = {
  text: string;
};
export type CustomerNote = {
  authorId: string;
  createdAt: Timestamp;
  customerId: string;
  id: string;
  text: string;
};
export type CustomerNoteRequest = {
  text: string;
};
export type PageCustomer = {
  items: {
    /** An API path; the request needs the bearer token. */
    avatarUrl?: string | null;
    createdAt: Timestamp;
    email?: string | null;
    /** `phone` with its digits grouped for display. */
    formattedPhone?: string | null;
    /** Platform to user name or number; empty if the platform reveals neither. */
    handles: {
      [key: string]: string;
    };
    id: string;
    /** The last detected or chosen language, else the workspace default. */
    language: string;
    lastVisitAt?: Timestamp | null;
    leadScore: LeadScore;
    name: string;
    nextAppointmentAt?: Timestamp | null;
    openDealTitle?: string | null;
    /** The total of the latest quote that awaits an answer. */
    openQuoteTotal?: string | null;
    /** E.164. */
    phone?: string | null;
    platform?: Platform | null;
    scoreOverride: boolean;
    tags: string[];
    /** The sum of the customer's won deals. */
    totalSpent: string;
    visitCount: number;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Customer = {
  /** An API path; the request needs the bearer token. */
  avatarUrl?: string | null;
  createdAt: Timestamp;
  email?: string | null;
  /** `phone` with its digits grouped for display. */
  formattedPhone?: string | null;
  /** Platform to user name or number; empty if the platform reveals neither. */
  handles: {
    [key: string]: string;
  };
  id: string;
  /** The last detected or chosen language, else the workspace default. */
  language: string;
  lastVisitAt?: Timestamp | null;
  leadScore: LeadScore;
  name: string;
  nextAppointmentAt?: Timestamp | null;
  openDealTitle?: string | null;
  /** The total of the latest quote that awaits an answer. */
  openQuoteTotal?: string | null;
  /** E.164. */
  phone?: string | null;
  platform?: Platform | null;
  scoreOverride: boolean;
  tags: string[];
  /** The sum of the customer's won deals. */
  totalSpent: string;
  visitCount: number;
  workspaceId: WorkspaceId;
};
export type CreateCustomerRequest = {
  email?: string | null;
  language?: string | null;
  leadScore?: LeadScore | null;
  name: string;
  /** International, or national in the workspace's country. */
  phone?: string | null;
  tags?: string[] | null;
};
export type TagCount = {
  customerCount: number;
  name: string;
};
export type CustomerCounts = {
  cold: number;
  hot: number;
  /** The 100 most used tags, most used first. */
  tags: TagCount[];
  total: number;
  warm: number;
};
export type UpdateCustomerRequest = {
  /** Null removes the address. */
  email?: string | null;
  language?: string | null;
  leadScore?: LeadScore | null;
  name?: string | null;
  /** Null removes the number. */
  phone?: string | null;
  /** False clears the override. */
  scoreOverride?: boolean | null;
  tags?: string[] | null;
};
export type PageCustomerConversation = {
  items: {
    channelName: string;
    id: string;
    lastMessageAt: Timestamp;
    platform: Platform;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type HistoryEventKind =
  | 'customer_message'
  | 'ai_message'
  | 'member_message'
  | 'quote_sent'
  | 'quote_accepted'
  | 'quote_rejected'
  | 'payment_received'
  | 'deal_won'
  | 'deal_lost'
  | 'appointment_booked';
export type PageHistoryEvent = {
  items: {
    amount?: string | null;
    appointmentStart?: Timestamp | null;
    /** Unique within the history. */
    key: string;
    kind: HistoryEventKind;
    occurredAt: Timestamp;
    platform?: Platform | null;
    /** The conversation, quote, payment link, deal or appointment. */
    recordId: string;
    /** The message text, quote number, payment description or deal title. */
    text: string;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type MergeCustomerRequest = {
  duplicateId: string;
};
export type PageCustomerNote = {
  items: {
    authorId: string;
    createdAt: Timestamp;
    customerId: string;
    id: string;
    text: string;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type DealStatus = 'open' | 'won' | 'lost';
export type PageDeal = {
  items: {
    closedAt?: Timestamp | null;
    conversationId?: string | null;
    createdAt: Timestamp;
    customerId: string;
    customerName: string;
    id: string;
    leadScore: LeadScore;
    lostReason?: string | null;
    openedByAi: boolean;
    ownerId: string;
    /** The sum of the deal's paid payment links. */
    paidAmount: string;
    stageId: string;
    status: DealStatus;
    title: string;
    value: string;
    /** The assistant opened it, and no person replied to the customer until it was won. */
    wonByAi: boolean;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Deal = {
  closedAt?: Timestamp | null;
  conversationId?: string | null;
  createdAt: Timestamp;
  customerId: string;
  customerName: string;
  id: string;
  leadScore: LeadScore;
  lostReason?: string | null;
  openedByAi: boolean;
  ownerId: string;
  /** The sum of the deal's paid payment links. */
  paidAmount: string;
  stageId: string;
  status: DealStatus;
  title: string;
  value: string;
  /** The assistant opened it, and no person replied to the customer until it was won. */
  wonByAi: boolean;
};
export type CreateDealRequest = {
  customerId: string;
  /** Required when `status` is `lost`. */
  lostReason?: string | null;
  /** The caller by default. */
  ownerId?: string | null;
  /** The first stage by default. */
  stageId?: string | null;
  status?: DealStatus | null;
  title: string;
  value?: string | null;
};
export type UpdateDealRequest = {
  /** Required when `status` becomes `lost`. */
  lostReason?: string | null;
  ownerId?: string | null;
  stageId?: string | null;
  status?: DealStatus | null;
  title?: string | null;
  value?: string | null;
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
export type Department = {
  id: string;
  /** Receives the conversations that have no other department. */
  isDefault: boolean;
  name: string;
  permissions: Permissions;
  workspaceId: WorkspaceId;
};
export type PermissionChanges = {
  editCatalog?: boolean | null;
  editPipeline?: boolean | null;
  viewAllConversations?: boolean | null;
  viewReports?: boolean | null;
};
export type DepartmentRequest = {
  /** The channels whose new conversations start in this department. */
  channelIds?: string[] | null;
  memberIds?: string[] | null;
  name?: string | null;
  permissions?: PermissionChanges;
};
export type PageFaqEntry = {
  items: {
    answer: LocalizedText;
    id: string;
    question: string;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type FaqEntry = {
  answer: LocalizedText;
  id: string;
  question: string;
};
export type FaqEntryRequest = {
  /** At most 700 characters per language. */
  answer: LocalizedText;
  question: string;
};
export type Slot = {
  ownerId: string;
  start: Timestamp;
};
export type DaySlots = {
  date: LocalDate;
  isOpen: boolean;
  slots: Slot[];
};
export type FreeSlots = {
  days: DaySlots[];
};
export type ImportStatus = 'uploaded' | 'running' | 'completed' | 'failed';
export type ImportState = {
  createdCount: number;
  errorCount: number;
  id: string;
  matchedCount: number;
  progressPct: number;
  status: ImportStatus;
};
export type CreateImportRequest = {
  /** Rows pasted from a spreadsheet. */
  text: string;
};
export type ImportColumn = {
  example: string;
  header: string;
};
export type ImportField =
  | 'name'
  | 'last_name'
  | 'phone'
  | 'email'
  | 'language'
  | 'tags'
  | 'note'
  | 'price'
  | 'duration'
  | 'description'
  | 'kind'
  | 'deposit'
  | 'other_names'
  | 'active';
export type RowError = {
  field?: ImportField | null;
  lineNumber: number;
  /** A code that the app translates. */
  rule: string;
  value: string;
};
export type ColumnMapping = {
  columnIndex: number;
  field: ImportField;
};
export type SampleRow = {
  details: string[];
  durationMin?: number | null;
  isFromPrice: boolean;
  name: string;
  price?: string | null;
};
export type ImportPreview = {
  columns: ImportColumn[];
  createdCount: number;
  errorCount: number;
  /** The first 200. */
  errors: RowError[];
  /** The fields that a column can be mapped to. */
  fields: ImportField[];
  hasHeader: boolean;
  mappings: ColumnMapping[];
  /** Rows that match a stored record or an earlier row, which they update. */
  matchedCount: number;
  /** Required fields that no column is mapped to. */
  missingFields: ImportField[];
  /** The first 3 valid rows, as they were understood. */
  samples: SampleRow[];
};
export type DecimalSeparator = 'point' | 'comma';
export type ImportKind = 'customers' | 'catalog';
export type ImportOptions = {
  decimalSeparator?: DecimalSeparator | null;
  /** By default, true if a header is recognized. */
  hasHeader?: boolean | null;
  kind: ImportKind;
  /** The columns to import. By default those whose header is recognized. */
  mappings?: ColumnMapping[] | null;
};
export type PageInvite = {
  items: {
    code: string;
    departmentIds: string[];
    email: string;
    expiresAt: Timestamp;
    id: string;
    /** An expired invite reserves no seat. */
    isExpired: boolean;
    role: Role;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Invite = {
  code: string;
  departmentIds: string[];
  email: string;
  expiresAt: Timestamp;
  id: string;
  /** An expired invite reserves no seat. */
  isExpired: boolean;
  role: Role;
};
export type CreateInviteRequest = {
  /** Defaults to the default department. */
  departmentIds?: string[];
  email: string;
  role?: Role | null;
};
export type AcceptInviteRequest = {
  code: string;
};
export type PageSavedLocation = {
  items: {
    address: string;
    coordinates?: Coordinates | null;
    id: string;
    mapLink: string;
    name: string;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type SavedLocation = {
  address: string;
  coordinates?: Coordinates | null;
  id: string;
  mapLink: string;
  name: string;
};
export type LocationRequest = {
  /** Required without `mapLink`. */
  address?: string;
  /** A link from a map app, or `latitude, longitude`. */
  mapLink?: string;
  name: string;
};
export type LostReasonList = {
  names: string[];
};
export type UpdateProfileRequest = {
  name: string;
};
export type RegisterDeviceRequest = {
  token: string;
};
export type NotificationCategory =
  'messages' | 'handoffs' | 'mentions' | 'appointments' | 'reminders' | 'sales';
export type NotificationTarget =
  | {
      id: string;
      type: 'conversation';
    }
  | {
      id: string;
      type: 'appointment';
    }
  | {
      id: string;
      type: 'customer';
    };
export type Notification = {
  body: string;
  category: NotificationCategory;
  /** A phone replaces the displayed notification that has the same key. */
  collapseKey: string;
  /** The same over the WebSocket and through APNs. */
  id: string;
  target?: NotificationTarget | null;
  title: string;
};
export type NotificationSettings = {
  mutedCategories: NotificationCategory[];
  /** The master switch. */
  pushEnabled: boolean;
};
export type UpdateNotificationSettingsRequest = {
  mutedCategories?: NotificationCategory[] | null;
  pushEnabled?: boolean | null;
};
export type ChangePasswordRequest = {
  /** Ignored for an account without a password. */
  currentPassword?: string;
  password: string;
};
export type VerifyEmailRequest = {
  code: string;
};
export type ReactionRequest = {
  /** Null removes the reaction. Instagram accepts only a red heart. */
  emoji?: string | null;
};
export type PaymentLinkStatus = 'created' | 'paid' | 'expired';
export type PagePaymentLink = {
  items: {
    amount: string;
    createdAt: Timestamp;
    currency: string;
    customerId: string;
    customerName: string;
    dealId?: string | null;
    description: string;
    expiresAt: Timestamp;
    id: string;
    isDeposit: boolean;
    /** The language of the customer's page. */
    language: string;
    paidAt?: Timestamp | null;
    quoteId?: string | null;
    /** What the customer enters in a bank transfer. */
    reference: string;
    status: PaymentLinkStatus;
    url: string;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type PaymentLink = {
  amount: string;
  createdAt: Timestamp;
  currency: string;
  customerId: string;
  customerName: string;
  dealId?: string | null;
  description: string;
  expiresAt: Timestamp;
  id: string;
  isDeposit: boolean;
  /** The language of the customer's page. */
  language: string;
  paidAt?: Timestamp | null;
  quoteId?: string | null;
  /** What the customer enters in a bank transfer. */
  reference: string;
  status: PaymentLinkStatus;
  url: string;
};
export type CreatePaymentLinkRequest = {
  /** The quote's unpaid balance by default; required without a quote. */
  amount?: string | null;
  /** Also sends the link in this conversation. If the send is refused, no link is created. */
  conversationId?: string | null;
  /** Must be the workspace's currency. */
  currency?: string | null;
  customerId: string;
  /** By default the quote's deal, else the customer's newest open one. Null links no deal. */
  dealId?: string | null;
  description?: string | null;
  isDeposit?: boolean | null;
  quoteId?: string | null;
};
export type UpdatePaymentLinkRequest = {
  /** `paid` records the payment, and `expired` withdraws the link. */
  status: PaymentLinkStatus;
};
export type PaymentCodes = {
  epc?: string | null;
  pix?: string | null;
};
export type SendPaymentLinkRequest = {
  /** The customer's most recently active conversation by default. */
  conversationId?: string | null;
};
export type PaymentMethods = {
  accountHolder?: string;
  bic?: string;
  iban?: string;
  /** An `https` URL. `{amount}`, `{currency}`, `{reference}` and `{id}` in it are filled in. */
  paymentUrl?: string;
  pixCity?: string;
  /** A CPF, CNPJ, phone number, email address or random key. Requires the currency BRL. */
  pixKey?: string;
};
export type CallbackCredentials = {
  secret: string;
  url: string;
};
export type DealMilestone = 'opened' | 'qualified' | 'quoted' | 'booked';
export type Stage = {
  id: string;
  milestone?: DealMilestone | null;
  name: string;
  /** The position, from 0. */
  order: number;
  probabilityPct: number;
  workspaceId: WorkspaceId;
};
export type PipelineColumn = {
  dealCount: number;
  /** The newest 30 open deals. */
  deals: Deal[];
  stage: Stage;
  totalValue: string;
};
export type Pipeline = {
  columns: PipelineColumn[];
};
export type PageAttachmentLimit = {
  items: {
    /** The names of the formats, for an error message. */
    formats: string;
    kind: AttachmentKind;
    maxMegabytes: number;
    mimeTypes: string[];
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type PageQuickReply = {
  items: {
    id: string;
    /** In lower case, without the leading slash. */
    shortcut: string;
    /** `{name}` stands for the customer's first name. */
    text: LocalizedText;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type QuickReply = {
  id: string;
  /** In lower case, without the leading slash. */
  shortcut: string;
  /** `{name}` stands for the customer's first name. */
  text: LocalizedText;
  workspaceId: WorkspaceId;
};
export type CreateQuickReplyRequest = {
  shortcut: string;
  text: LocalizedText;
};
export type UpdateQuickReplyRequest = {
  shortcut?: string | null;
  text?: LocalizedText | null;
};
export type QuoteResponseForm = {
  isAccepted: boolean;
};
export type QuoteLine = {
  itemId?: string | null;
  label: string;
  qty: number;
  unitPrice: string;
};
export type QuoteStatus = 'draft' | 'sent' | 'accepted' | 'rejected';
export type PageQuote = {
  items: {
    createdAt: Timestamp;
    customerId: string;
    customerName: string;
    dealId?: string | null;
    discountPct: string;
    expiresAt?: Timestamp | null;
    id: string;
    /** The quote was not answered before `expiresAt`. */
    isExpired: boolean;
    language: string;
    lines: QuoteLine[];
    note: string;
    /** Null for a draft. */
    number?: string | null;
    /** The sum of the quote's paid payment links. */
    paidAmount: string;
    respondedAt?: Timestamp | null;
    sentAt?: Timestamp | null;
    status: QuoteStatus;
    taxPct: string;
    total: string;
    /** The customer's page; for a draft, its preview. Append `/pdf` for the PDF. */
    url: string;
    validityDays: number;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Quote = {
  createdAt: Timestamp;
  customerId: string;
  customerName: string;
  dealId?: string | null;
  discountPct: string;
  expiresAt?: Timestamp | null;
  id: string;
  /** The quote was not answered before `expiresAt`. */
  isExpired: boolean;
  language: string;
  lines: QuoteLine[];
  note: string;
  /** Null for a draft. */
  number?: string | null;
  /** The sum of the quote's paid payment links. */
  paidAmount: string;
  respondedAt?: Timestamp | null;
  sentAt?: Timestamp | null;
  status: QuoteStatus;
  taxPct: string;
  total: string;
  /** The customer's page; for a draft, its preview. Append `/pdf` for the PDF. */
  url: string;
  validityDays: number;
};
export type QuoteRequest = {
  /** Required in a new quote, and ignored afterwards. */
  customerId?: string | null;
  /** The customer's newest open deal by default. With null, sending the quote opens a deal. */
  dealId?: string | null;
  discountPct?: string | null;
  /** The customer's language by default. */
  language?: string | null;
  lines?: QuoteLine[] | null;
  note?: string | null;
  status?: QuoteStatus | null;
  taxPct?: string | null;
  /** 14 by default. */
  validityDays?: number | null;
};
export type SendQuoteRequest = {
  /** The customer's most recently active conversation by default. */
  conversationId?: string | null;
  /** Adds a payment link for the unpaid balance to the message. */
  includePaymentLink?: boolean;
};
export type ReportTotals = {
  aiBookingCount: number;
  /** Conversations in which the AI replied and no person did. */
  aiOnlyCount: number;
  aiRevenue: string;
  attendedCount: number;
  conversationCount: number;
  conversionRate?: number | null;
  from: LocalDate;
  lostCount: number;
  medianFirstResponseSeconds?: number | null;
  noShowCount: number;
  noShowRate?: number | null;
  revenue: string;
  to: LocalDate;
  wonCount: number;
};
export type Performance = {
  handledCount: number;
  medianResponseSeconds?: number | null;
  revenue: string;
  wonCount: number;
};
export type ChannelCount = {
  conversationCount: number;
  platform: Platform;
};
export type TeamPerformance = Performance & {
  id: string;
  name: string;
};
export type HandoffCount = {
  handoffCount: number;
  reason: HandoffReason;
};
export type LostReasonCount = {
  dealCount: number;
  reason: string;
};
export type StageTotal = {
  dealCount: number;
  name: string;
  stageId: string;
  value: string;
  /** `value` multiplied by the stage's probability. */
  weightedValue: string;
};
export type RevenueBucket = {
  aiRevenue: string;
  from: LocalDate;
  revenue: string;
  to: LocalDate;
};
export type Report = ReportTotals & {
  assistant: Performance;
  /** Inbound message counts: 7 rows from Monday, each with 24 local hours. */
  busiestHours: number[][];
  channels: ChannelCount[];
  /** The work of people only; `assistant` has the rest. */
  departments: TeamPerformance[];
  handoffs: HandoffCount[];
  lostReasons: LostReasonCount[];
  members: TeamPerformance[];
  /** The deals that are open now, whatever the range. */
  pipeline: StageTotal[];
  /** The totals of the same number of days before `from`. */
  previous: ReportTotals;
  /** By day up to 31 days, by 7 days up to 26 weeks, and by calendar month beyond that. */
  revenueSeries: RevenueBucket[];
};
export type ReportRecordDetails = {
  appointmentId?: string | null;
  conversationId?: string | null;
  dealId?: string | null;
  dealStatus?: DealStatus | null;
  dealTitle?: string | null;
  dealValue?: string | null;
  platform?: Platform | null;
  responseSeconds?: number | null;
};
export type PageReportRecord = {
  items: (ReportRecordDetails & {
    customerId: string;
    customerName: string;
    id: string;
    /** The time by which the figure counts the record. */
    time: Timestamp;
  })[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type PageStage = {
  items: {
    id: string;
    milestone?: DealMilestone | null;
    name: string;
    /** The position, from 0. */
    order: number;
    probabilityPct: number;
    workspaceId: WorkspaceId;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type CreateStageRequest = {
  name: string;
  /** The position, from 0; last by default. */
  order?: number | null;
  probabilityPct?: number | null;
};
export type UpdateStageRequest = {
  name?: string | null;
  /** The new position, from 0. The other stages shift. */
  order?: number | null;
  probabilityPct?: number | null;
};
export type PageSticker = {
  items: {
    id: string;
    /** The API path of its PNG form; the request needs the bearer token. */
    url: string;
  }[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type Sticker = {
  id: string;
  /** The API path of its PNG form; the request needs the bearer token. */
  url: string;
};
export type BillingStore = 'app_store' | 'play_store';
export type Subscription = {
  expiresAt?: Timestamp | null;
  /** Set while a downgrade waits for the renewal. */
  renewalSeats?: number | null;
  retainedChannelIds: string[];
  retainedUserIds: string[];
  store?: BillingStore | null;
  willRenew: boolean;
};
export type DowngradeSelection = {
  retainedChannelIds: string[];
  retainedUserIds: string[];
};
export type PurchaseReceipt = {
  /** StoreKit's signed transaction or Google Play's purchase token. */
  receipt: string;
  store: BillingStore;
};
export type TimeOff = {
  end: Timestamp;
  id: string;
  note: string;
  start: Timestamp;
  /** Null when the whole workspace is closed. */
  userId?: string | null;
};
export type PageTimeOffWithConflicts = {
  items: (TimeOff & {
    /** Booked appointments inside the period. They stay booked until someone moves them. */
    affectedAppointments: Appointment[];
  })[];
  /** The `cursor` of the next page; null on the last one. */
  nextCursor?: string | null;
};
export type TimeOffWithConflicts = TimeOff & {
  /** Booked appointments inside the period. They stay booked until someone moves them. */
  affectedAppointments: Appointment[];
};
export type CreateTimeOffRequest = {
  /** Exclusive. */
  end: TimeInput;
  note?: string;
  start: TimeInput;
  userId?: string | null;
};
export type PageUnansweredQuestion = {
  items: {
    conversationId: string;
    createdAt: Timestamp;
    customerName: string;
    id: string;
    question: string;
    /** The words that name a service outside the catalog. */
    subject?: string | null;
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
    /** The account is closed; the user remains as the author of records. */
    isDeleted: boolean;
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
export type UpdateMemberRequest = {
  departmentIds?: string[] | null;
  role?: Role | null;
};
export type DeactivateMemberRequest = {
  /** Leaves the appointments that overlap the successor's with the member, instead of failing. */
  skipOverlaps?: boolean;
  /** Takes the open deals and future appointments. Defaults to the owner. */
  successorId?: string | null;
};
export type MemberWorkload = {
  conversationCount: number;
  futureAppointmentCount: number;
  openDealCount: number;
};
export type AppStoreNotification = {
  signedPayload: string;
};
export type PaymentCallback = {
  amount: string;
  currency: string;
  paymentLinkId: string;
};
export type PubSubMessage = {
  data: string;
};
export type PlayStoreNotification = {
  message: PubSubMessage;
};
export type TimeOfDay = string;
export type WorkingInterval = {
  end: TimeOfDay;
  start: TimeOfDay;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
};
export type MemberHours = {
  intervals: WorkingInterval[];
  userId: string;
};
export type WorkingHours = {
  intervals: WorkingInterval[];
  /** False while the workspace still has the default, Monday to Friday from 09:00 to 18:00. */
  isConfirmed: boolean;
  /** The members whose hours differ from the workspace's. */
  members: MemberHours[];
};
export type SetWorkingHoursRequest = {
  /** Null restores the workspace's hours for a member, or the default for the workspace. */
  intervals: WorkingInterval[] | null;
  /** Absent for the workspace's hours. */
  userId?: string | null;
};
export type BusinessProfile = Workspace & {
  isCurrencyLocked: boolean;
};
export type UpdateWorkspaceRequest = {
  address?: string | null;
  country?: string | null;
  currency?: string | null;
  defaultLang?: string | null;
  name?: string | null;
  timeZone?: string | null;
};
export type CreateWorkspaceRequest = {
  country?: string | null;
  currency: string;
  defaultLang: string;
  name: string;
  timeZone: string;
  workingHours?: WorkingInterval[] | null;
};
export type SendMessageCommand = SendMessageRequest & {
  conversationId: string;
};
export type ClientCommand = SendMessageCommand & {
  type: 'message:send';
};
export type ServerEvent =
  | {
      message: Message;
      type: 'message:new';
    }
  | {
      message: Message;
      type: 'message:status';
    }
  | {
      clientId: string;
      message: Message;
      type: 'message:ack';
    }
  | {
      clientId: string;
      error: ErrorBody;
      isRetryable: boolean;
      type: 'message:error';
    }
  | {
      conversation: Conversation;
      type: 'conversation:update';
    }
  | {
      appointmentId: string;
      type: 'appointment:update';
    }
  | {
      notification: Notification;
      type: 'notification:new';
    }
  | {
      tag: string;
      type: 'resource:update';
    }
  | {
      type: 'sync:required';
    }
  | {
      type: 'heartbeat';
    };
export type WebSocketFrames = {
  command: ClientCommand;
  event: ServerEvent;
};
export const {
  useGetAgendaQuery,
  useLazyGetAgendaQuery,
  useGetAiSettingsQuery,
  useLazyGetAiSettingsQuery,
  useUpdateAiSettingsMutation,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useGetAiActivityQuery,
  useLazyGetAiActivityQuery,
  usePreviewAssistantMutation,
  useDownloadAttachmentQuery,
  useLazyDownloadAttachmentQuery,
  useDownloadAttachmentPreviewQuery,
  useLazyDownloadAttachmentPreviewQuery,
  useRequestPasswordResetMutation,
  useSignInWithGoogleMutation,
  useSignInMutation,
  useSignOutMutation,
  useRegisterUserMutation,
  useResetPasswordMutation,
  useGetAvatarQuery,
  useLazyGetAvatarQuery,
  useListBookingRulesQuery,
  useLazyListBookingRulesQuery,
  useSetBookingRuleMutation,
  useGetBusinessLogoQuery,
  useLazyGetBusinessLogoQuery,
  useUploadBusinessLogoMutation,
  useDeleteBusinessLogoMutation,
  useListCatalogItemsQuery,
  useLazyListCatalogItemsQuery,
  useCreateCatalogItemMutation,
  useDeleteCatalogItemMutation,
  useUpdateCatalogItemMutation,
  useStartChannelAuthorizationMutation,
  useListAuthorizedAccountsQuery,
  useLazyListAuthorizedAccountsQuery,
  useCompleteChannelAuthorizationMutation,
  useListChannelsQuery,
  useLazyListChannelsQuery,
  useCreateChannelMutation,
  useDisconnectChannelMutation,
  useListTemplatesQuery,
  useLazyListTemplatesQuery,
  useSyncTemplatesMutation,
  useReceiveChannelSignInQuery,
  useLazyReceiveChannelSignInQuery,
  useShowChannelSignInQuery,
  useLazyShowChannelSignInQuery,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useOpenConversationMutation,
  useCountConversationsQuery,
  useLazyCountConversationsQuery,
  useSyncConversationsQuery,
  useLazySyncConversationsQuery,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useUpdateConversationMutation,
  useUploadAttachmentMutation,
  useGetHandoffSummaryQuery,
  useLazyGetHandoffSummaryQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useMarkConversationReadMutation,
  useSuggestReplyMutation,
  useMarkConversationUnreadMutation,
  useDeleteCustomerNoteMutation,
  useUpdateCustomerNoteMutation,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useCreateCustomerMutation,
  useCountCustomersQuery,
  useLazyCountCustomersQuery,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useEraseCustomerMutation,
  useUpdateCustomerMutation,
  useUploadCustomerAvatarMutation,
  useDeleteCustomerAvatarMutation,
  useListCustomerConversationsQuery,
  useLazyListCustomerConversationsQuery,
  useExportCustomerQuery,
  useLazyExportCustomerQuery,
  useListCustomerHistoryQuery,
  useLazyListCustomerHistoryQuery,
  useMergeCustomerMutation,
  useListCustomerNotesQuery,
  useLazyListCustomerNotesQuery,
  useCreateCustomerNoteMutation,
  useListDealsQuery,
  useLazyListDealsQuery,
  useCreateDealMutation,
  useGetDealQuery,
  useLazyGetDealQuery,
  useDeleteDealMutation,
  useUpdateDealMutation,
  useListDepartmentsQuery,
  useLazyListDepartmentsQuery,
  useCreateDepartmentMutation,
  useDeleteDepartmentMutation,
  useUpdateDepartmentMutation,
  useExportCatalogQuery,
  useLazyExportCatalogQuery,
  useExportCustomersQuery,
  useLazyExportCustomersQuery,
  useExportReportQuery,
  useLazyExportReportQuery,
  useListFaqEntriesQuery,
  useLazyListFaqEntriesQuery,
  useCreateFaqEntryMutation,
  useReplaceFaqEntryMutation,
  useDeleteFaqEntryMutation,
  useListFreeSlotsQuery,
  useLazyListFreeSlotsQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useCreateImportMutation,
  useUploadImportFileMutation,
  useGetImportQuery,
  useLazyGetImportQuery,
  usePreviewImportMutation,
  useStartImportMutation,
  useListInvitesQuery,
  useLazyListInvitesQuery,
  useCreateInviteMutation,
  useAcceptInviteMutation,
  useRevokeInviteMutation,
  useResendInviteMutation,
  useListLocationsQuery,
  useLazyListLocationsQuery,
  useCreateLocationMutation,
  useReplaceLocationMutation,
  useDeleteLocationMutation,
  useGetLogoImageQuery,
  useLazyGetLogoImageQuery,
  useGetLostReasonsQuery,
  useLazyGetLostReasonsQuery,
  useReplaceLostReasonsMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateProfileMutation,
  useRegisterDeviceMutation,
  useSendTestNotificationMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useChangePasswordMutation,
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
  useReactToMessageMutation,
  useRetryMessageMutation,
  useGetPaymentPageQuery,
  useLazyGetPaymentPageQuery,
  useListPaymentLinksQuery,
  useLazyListPaymentLinksQuery,
  useCreatePaymentLinkMutation,
  useGetPaymentLinkQuery,
  useLazyGetPaymentLinkQuery,
  useUpdatePaymentLinkMutation,
  useGetPaymentCodesQuery,
  useLazyGetPaymentCodesQuery,
  useSendPaymentLinkMutation,
  useGetPaymentMethodsQuery,
  useLazyGetPaymentMethodsQuery,
  useReplacePaymentMethodsMutation,
  useCreateCallbackSecretMutation,
  useGetPipelineQuery,
  useLazyGetPipelineQuery,
  useListAttachmentLimitsQuery,
  useLazyListAttachmentLimitsQuery,
  useListQuickRepliesQuery,
  useLazyListQuickRepliesQuery,
  useCreateQuickReplyMutation,
  useDeleteQuickReplyMutation,
  useUpdateQuickReplyMutation,
  useGetQuotePageQuery,
  useLazyGetQuotePageQuery,
  useRespondToQuoteMutation,
  useGetPublicQuotePdfQuery,
  useLazyGetPublicQuotePdfQuery,
  useListQuotesQuery,
  useLazyListQuotesQuery,
  useCreateQuoteMutation,
  useGetQuoteQuery,
  useLazyGetQuoteQuery,
  useDeleteQuoteMutation,
  useUpdateQuoteMutation,
  useGetQuotePdfQuery,
  useLazyGetQuotePdfQuery,
  useSendQuoteMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useListReportRecordsQuery,
  useLazyListReportRecordsQuery,
  useDownloadSignedFileQuery,
  useLazyDownloadSignedFileQuery,
  useListStagesQuery,
  useLazyListStagesQuery,
  useCreateStageMutation,
  useDeleteStageMutation,
  useUpdateStageMutation,
  useListStickersQuery,
  useLazyListStickersQuery,
  useCreateStickerMutation,
  useDownloadStickerQuery,
  useLazyDownloadStickerQuery,
  useDeleteStickerMutation,
  useGetSubscriptionQuery,
  useLazyGetSubscriptionQuery,
  useUpdateDowngradeSelectionMutation,
  useSubmitPurchaseMutation,
  useListTimeOffQuery,
  useLazyListTimeOffQuery,
  useCreateTimeOffMutation,
  useDeleteTimeOffMutation,
  useListUnansweredQuestionsQuery,
  useLazyListUnansweredQuestionsQuery,
  useDismissUnansweredQuestionMutation,
  useListMembersQuery,
  useLazyListMembersQuery,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
  useDeactivateMemberMutation,
  useReactivateMemberMutation,
  useTransferOwnershipMutation,
  useGetMemberWorkloadQuery,
  useLazyGetMemberWorkloadQuery,
  useReceiveAppStoreNotificationMutation,
  useVerifyWebhookQuery,
  useLazyVerifyWebhookQuery,
  useReceiveWebhookMutation,
  useReceivePaymentCallbackMutation,
  useReceivePlayStoreNotificationMutation,
  useGetWorkingHoursQuery,
  useLazyGetWorkingHoursQuery,
  useSetWorkingHoursMutation,
  useGetBusinessProfileQuery,
  useLazyGetBusinessProfileQuery,
  useDeleteWorkspaceMutation,
  useUpdateWorkspaceMutation,
  useExportWorkspaceQuery,
  useLazyExportWorkspaceQuery,
  useCreateWorkspaceMutation,
  useOpenWebSocketQuery,
  useLazyOpenWebSocketQuery,
} = injectedRtkApi;
