import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "actions",
  "ai",
  "commands",
  "api-keys",
  "attachments",
  "audit-log",
  "auth",
  "booking-pages",
  "bulk-actions",
  "busy-times",
  "calendar-feed",
  "calls",
  "campaigns",
  "catalog-items",
  "certificates",
  "companies",
  "contact-imports",
  "contacts",
  "contracts",
  "courses",
  "custom-fields",
  "deal-imports",
  "deals",
  "duplicates",
  "enrollments",
  "expenses",
  "exports",
  "files",
  "finance",
  "forms",
  "health",
  "home",
  "invoices",
  "learning",
  "lessons",
  "linked-calendars",
  "mailbox",
  "me",
  "meetings",
  "members",
  "messages",
  "notes",
  "notification-preferences",
  "notifications",
  "organization",
  "page-drafts",
  "page-templates",
  "pages",
  "payments",
  "pipelines",
  "portal-clients",
  "portal-files",
  "portal",
  "proposals",
  "providers",
  "public",
  "ready",
  "recordings",
  "regions",
  "reports",
  "saved-filters",
  "saved-replies",
  "search",
  "sites",
  "submissions",
  "suppressions",
  "tags",
  "tasks",
  "threads",
  "trash",
  "video-server",
  "webhook-deliveries",
  "webhooks",
  "workflow-catalog",
  "workflow-checks",
  "workflow-drafts",
  "workflow-dry-runs",
  "workflow-runs",
  "workflows",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      actionsList: build.query<ActionsListApiResponse, ActionsListApiArg>({
        query: () => ({ url: `/actions` }),
        providesTags: ["actions"],
      }),
      actionsOptionsList: build.query<
        ActionsOptionsListApiResponse,
        ActionsOptionsListApiArg
      >({
        query: (queryArg) => ({
          url: `/actions/options`,
          params: {
            id: queryArg.id,
            kind: queryArg.kind,
            search: queryArg.search,
          },
        }),
        providesTags: ["actions"],
      }),
      aiCampaignTextCreate: build.mutation<
        AiCampaignTextCreateApiResponse,
        AiCampaignTextCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/campaign-text`,
          method: "POST",
          body: queryArg.campaignBriefRequest,
        }),
        invalidatesTags: ["ai"],
      }),
      commandsPreview: build.mutation<
        CommandsPreviewApiResponse,
        CommandsPreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/command`,
          method: "POST",
          body: queryArg.commandInputRequest,
        }),
        invalidatesTags: ["commands"],
      }),
      commandsConfirm: build.mutation<
        CommandsConfirmApiResponse,
        CommandsConfirmApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/command/${queryArg.id}/confirm`,
          method: "POST",
          body: queryArg.commandConfirmationRequest,
        }),
        invalidatesTags: ["commands"],
      }),
      commandsHints: build.query<CommandsHintsApiResponse, CommandsHintsApiArg>(
        {
          query: () => ({ url: `/ai/command/hints` }),
          providesTags: ["commands"],
        },
      ),
      aiContactsSummaryCreate: build.mutation<
        AiContactsSummaryCreateApiResponse,
        AiContactsSummaryCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/contacts/${queryArg.id}/summary`,
          method: "POST",
        }),
        invalidatesTags: ["ai"],
      }),
      aiCourseOutlineCreate: build.mutation<
        AiCourseOutlineCreateApiResponse,
        AiCourseOutlineCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/course-outline`,
          method: "POST",
          body: queryArg.draftBriefRequest,
        }),
        invalidatesTags: ["ai"],
      }),
      aiMeetingsSummaryCreate: build.mutation<
        AiMeetingsSummaryCreateApiResponse,
        AiMeetingsSummaryCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/meetings/${queryArg.id}/summary`,
          method: "POST",
        }),
        invalidatesTags: ["ai"],
      }),
      aiProposalTextCreate: build.mutation<
        AiProposalTextCreateApiResponse,
        AiProposalTextCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/proposal-text`,
          method: "POST",
          body: queryArg.proposalBriefRequest,
        }),
        invalidatesTags: ["ai"],
      }),
      aiSettingsRetrieve: build.query<
        AiSettingsRetrieveApiResponse,
        AiSettingsRetrieveApiArg
      >({
        query: () => ({ url: `/ai/settings` }),
        providesTags: ["ai"],
      }),
      aiSettingsPartialUpdate: build.mutation<
        AiSettingsPartialUpdateApiResponse,
        AiSettingsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/settings`,
          method: "PATCH",
          body: queryArg.patchedAiSettingsRequest,
        }),
        invalidatesTags: ["ai"],
      }),
      aiThreadsReplyCreate: build.mutation<
        AiThreadsReplyCreateApiResponse,
        AiThreadsReplyCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/threads/${queryArg.id}/reply`,
          method: "POST",
          body: queryArg.replyBriefRequest,
        }),
        invalidatesTags: ["ai"],
      }),
      apiKeysList: build.query<ApiKeysListApiResponse, ApiKeysListApiArg>({
        query: (queryArg) => ({
          url: `/api-keys`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["api-keys"],
      }),
      apiKeysCreate: build.mutation<
        ApiKeysCreateApiResponse,
        ApiKeysCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/api-keys`,
          method: "POST",
          body: queryArg.apiKeyRequest,
        }),
        invalidatesTags: ["api-keys"],
      }),
      apiKeysRetrieve: build.query<
        ApiKeysRetrieveApiResponse,
        ApiKeysRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/api-keys/${queryArg.id}` }),
        providesTags: ["api-keys"],
      }),
      apiKeysDestroy: build.mutation<
        ApiKeysDestroyApiResponse,
        ApiKeysDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/api-keys/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["api-keys"],
      }),
      attachmentsList: build.query<
        AttachmentsListApiResponse,
        AttachmentsListApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            dealId: queryArg.dealId,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["attachments"],
      }),
      attachmentsCreate: build.mutation<
        AttachmentsCreateApiResponse,
        AttachmentsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments`,
          method: "POST",
          body: queryArg.attachmentRequest,
        }),
        invalidatesTags: ["attachments"],
      }),
      attachmentsRetrieve: build.query<
        AttachmentsRetrieveApiResponse,
        AttachmentsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/attachments/${queryArg.id}` }),
        providesTags: ["attachments"],
      }),
      attachmentsPartialUpdate: build.mutation<
        AttachmentsPartialUpdateApiResponse,
        AttachmentsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedAttachmentRequest,
        }),
        invalidatesTags: ["attachments"],
      }),
      attachmentsDestroy: build.mutation<
        AttachmentsDestroyApiResponse,
        AttachmentsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["attachments"],
      }),
      auditLogList: build.query<AuditLogListApiResponse, AuditLogListApiArg>({
        query: (queryArg) => ({
          url: `/audit-log`,
          params: {
            actorId: queryArg.actorId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            resource: queryArg.resource,
            search: queryArg.search,
          },
        }),
        providesTags: ["audit-log"],
      }),
      authGoogleCreate: build.mutation<
        AuthGoogleCreateApiResponse,
        AuthGoogleCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/google`,
          method: "POST",
          body: queryArg.googleProofRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      authLogoutCreate: build.mutation<
        AuthLogoutCreateApiResponse,
        AuthLogoutCreateApiArg
      >({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      authMagicCreate: build.mutation<
        AuthMagicCreateApiResponse,
        AuthMagicCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/magic`,
          method: "POST",
          body: queryArg.magicLinkRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      authMagicVerifyCreate: build.mutation<
        AuthMagicVerifyCreateApiResponse,
        AuthMagicVerifyCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/magic/verify`,
          method: "POST",
          body: queryArg.magicLinkProofRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      authOptionsRetrieve: build.query<
        AuthOptionsRetrieveApiResponse,
        AuthOptionsRetrieveApiArg
      >({
        query: () => ({ url: `/auth/options` }),
        providesTags: ["auth"],
      }),
      authReauthenticationCreate: build.mutation<
        AuthReauthenticationCreateApiResponse,
        AuthReauthenticationCreateApiArg
      >({
        query: () => ({ url: `/auth/reauthentication`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      authReauthenticationVerifyCreate: build.mutation<
        AuthReauthenticationVerifyCreateApiResponse,
        AuthReauthenticationVerifyCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reauthentication/verify`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      authRenewCreate: build.mutation<
        AuthRenewCreateApiResponse,
        AuthRenewCreateApiArg
      >({
        query: () => ({ url: `/auth/renew`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      bookingPagesList: build.query<
        BookingPagesListApiResponse,
        BookingPagesListApiArg
      >({
        query: (queryArg) => ({
          url: `/booking-pages`,
          params: {
            cursor: queryArg.cursor,
            enabled: queryArg.enabled,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            ownerId: queryArg.ownerId,
            search: queryArg.search,
          },
        }),
        providesTags: ["booking-pages"],
      }),
      bookingPagesCreate: build.mutation<
        BookingPagesCreateApiResponse,
        BookingPagesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/booking-pages`,
          method: "POST",
          body: queryArg.bookingPageRequest,
        }),
        invalidatesTags: ["booking-pages"],
      }),
      bookingPagesRetrieve: build.query<
        BookingPagesRetrieveApiResponse,
        BookingPagesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/booking-pages/${queryArg.id}` }),
        providesTags: ["booking-pages"],
      }),
      bookingPagesPartialUpdate: build.mutation<
        BookingPagesPartialUpdateApiResponse,
        BookingPagesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/booking-pages/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedBookingPageRequest,
        }),
        invalidatesTags: ["booking-pages"],
      }),
      bookingPagesDestroy: build.mutation<
        BookingPagesDestroyApiResponse,
        BookingPagesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/booking-pages/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["booking-pages"],
      }),
      bulkActionsList: build.query<
        BulkActionsListApiResponse,
        BulkActionsListApiArg
      >({
        query: (queryArg) => ({
          url: `/bulk-actions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            status: queryArg.status,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["bulk-actions"],
      }),
      bulkActionsCreate: build.mutation<
        BulkActionsCreateApiResponse,
        BulkActionsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/bulk-actions`,
          method: "POST",
          body: queryArg.bulkActionInputRequest,
        }),
        invalidatesTags: ["bulk-actions"],
      }),
      bulkActionsRetrieve: build.query<
        BulkActionsRetrieveApiResponse,
        BulkActionsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/bulk-actions/${queryArg.id}` }),
        providesTags: ["bulk-actions"],
      }),
      bulkActionsCsvRetrieve: build.query<
        BulkActionsCsvRetrieveApiResponse,
        BulkActionsCsvRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/bulk-actions/${queryArg.id}/csv` }),
        providesTags: ["bulk-actions"],
      }),
      bulkActionsUndoCreate: build.mutation<
        BulkActionsUndoCreateApiResponse,
        BulkActionsUndoCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/bulk-actions/${queryArg.id}/undo`,
          method: "POST",
        }),
        invalidatesTags: ["bulk-actions"],
      }),
      busyTimesList: build.query<BusyTimesListApiResponse, BusyTimesListApiArg>(
        {
          query: (queryArg) => ({
            url: `/busy-times`,
            params: {
              cursor: queryArg.cursor,
              endsAfter: queryArg.endsAfter,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              startsBefore: queryArg.startsBefore,
              userId: queryArg.userId,
            },
          }),
          providesTags: ["busy-times"],
        },
      ),
      calendarFeedRetrieve: build.query<
        CalendarFeedRetrieveApiResponse,
        CalendarFeedRetrieveApiArg
      >({
        query: () => ({ url: `/calendar-feed` }),
        providesTags: ["calendar-feed"],
      }),
      calendarFeedCreate: build.mutation<
        CalendarFeedCreateApiResponse,
        CalendarFeedCreateApiArg
      >({
        query: () => ({ url: `/calendar-feed`, method: "POST" }),
        invalidatesTags: ["calendar-feed"],
      }),
      calendarFeedDestroy: build.mutation<
        CalendarFeedDestroyApiResponse,
        CalendarFeedDestroyApiArg
      >({
        query: () => ({ url: `/calendar-feed`, method: "DELETE" }),
        invalidatesTags: ["calendar-feed"],
      }),
      callsList: build.query<CallsListApiResponse, CallsListApiArg>({
        query: (queryArg) => ({
          url: `/calls`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["calls"],
      }),
      callsCreate: build.mutation<CallsCreateApiResponse, CallsCreateApiArg>({
        query: (queryArg) => ({
          url: `/calls`,
          method: "POST",
          body: queryArg.callRequest,
        }),
        invalidatesTags: ["calls"],
      }),
      callsRetrieve: build.query<CallsRetrieveApiResponse, CallsRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/calls/${queryArg.id}` }),
          providesTags: ["calls"],
        },
      ),
      callsPartialUpdate: build.mutation<
        CallsPartialUpdateApiResponse,
        CallsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/calls/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedCallRequest,
        }),
        invalidatesTags: ["calls"],
      }),
      callsDestroy: build.mutation<CallsDestroyApiResponse, CallsDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/calls/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["calls"],
        },
      ),
      callsDialCreate: build.mutation<
        CallsDialCreateApiResponse,
        CallsDialCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/calls/dial`,
          method: "POST",
          body: queryArg.dialRequest,
        }),
        invalidatesTags: ["calls"],
      }),
      campaignsList: build.query<CampaignsListApiResponse, CampaignsListApiArg>(
        {
          query: (queryArg) => ({
            url: `/campaigns`,
            params: {
              channel: queryArg.channel,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              search: queryArg.search,
              status: queryArg.status,
            },
          }),
          providesTags: ["campaigns"],
        },
      ),
      campaignsCreate: build.mutation<
        CampaignsCreateApiResponse,
        CampaignsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns`,
          method: "POST",
          body: queryArg.campaignRequest,
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsRecipientsList: build.query<
        CampaignsRecipientsListApiResponse,
        CampaignsRecipientsListApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/recipients`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            stat: queryArg.stat,
          },
        }),
        providesTags: ["campaigns"],
      }),
      campaignsTestCreate: build.mutation<
        CampaignsTestCreateApiResponse,
        CampaignsTestCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/test`,
          method: "POST",
          body: queryArg.campaignTestRequest,
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsRetrieve: build.query<
        CampaignsRetrieveApiResponse,
        CampaignsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/campaigns/${queryArg.id}` }),
        providesTags: ["campaigns"],
      }),
      campaignsPartialUpdate: build.mutation<
        CampaignsPartialUpdateApiResponse,
        CampaignsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedCampaignRequest,
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsDestroy: build.mutation<
        CampaignsDestroyApiResponse,
        CampaignsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsCancelCreate: build.mutation<
        CampaignsCancelCreateApiResponse,
        CampaignsCancelCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsDuplicateCreate: build.mutation<
        CampaignsDuplicateCreateApiResponse,
        CampaignsDuplicateCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/duplicate`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsPauseCreate: build.mutation<
        CampaignsPauseCreateApiResponse,
        CampaignsPauseCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/pause`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsPreviewRetrieve: build.query<
        CampaignsPreviewRetrieveApiResponse,
        CampaignsPreviewRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/campaigns/${queryArg.id}/preview` }),
        providesTags: ["campaigns"],
      }),
      campaignsRestoreCreate: build.mutation<
        CampaignsRestoreCreateApiResponse,
        CampaignsRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsResumeCreate: build.mutation<
        CampaignsResumeCreateApiResponse,
        CampaignsResumeCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/resume`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsRetryCreate: build.mutation<
        CampaignsRetryCreateApiResponse,
        CampaignsRetryCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsScheduleCreate: build.mutation<
        CampaignsScheduleCreateApiResponse,
        CampaignsScheduleCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/${queryArg.id}/schedule`,
          method: "POST",
          body: queryArg.campaignScheduleRequest,
        }),
        invalidatesTags: ["campaigns"],
      }),
      campaignsAudienceRetrieve: build.query<
        CampaignsAudienceRetrieveApiResponse,
        CampaignsAudienceRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/campaigns/audience`,
          params: {
            channel: queryArg.channel,
            tag: queryArg.tag,
          },
        }),
        providesTags: ["campaigns"],
      }),
      campaignsTemplatesRetrieve: build.query<
        CampaignsTemplatesRetrieveApiResponse,
        CampaignsTemplatesRetrieveApiArg
      >({
        query: () => ({ url: `/campaigns/templates` }),
        providesTags: ["campaigns"],
      }),
      catalogItemsList: build.query<
        CatalogItemsListApiResponse,
        CatalogItemsListApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["catalog-items"],
      }),
      catalogItemsCreate: build.mutation<
        CatalogItemsCreateApiResponse,
        CatalogItemsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items`,
          method: "POST",
          body: queryArg.catalogItemRequest,
        }),
        invalidatesTags: ["catalog-items"],
      }),
      catalogItemsRetrieve: build.query<
        CatalogItemsRetrieveApiResponse,
        CatalogItemsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/catalog-items/${queryArg.id}` }),
        providesTags: ["catalog-items"],
      }),
      catalogItemsPartialUpdate: build.mutation<
        CatalogItemsPartialUpdateApiResponse,
        CatalogItemsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedCatalogItemRequest,
        }),
        invalidatesTags: ["catalog-items"],
      }),
      catalogItemsDestroy: build.mutation<
        CatalogItemsDestroyApiResponse,
        CatalogItemsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/catalog-items/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["catalog-items"],
      }),
      certificatesList: build.query<
        CertificatesListApiResponse,
        CertificatesListApiArg
      >({
        query: (queryArg) => ({
          url: `/certificates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["certificates"],
      }),
      certificatesRetrieve: build.query<
        CertificatesRetrieveApiResponse,
        CertificatesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/certificates/${queryArg.id}` }),
        providesTags: ["certificates"],
      }),
      certificatesRevokeCreate: build.mutation<
        CertificatesRevokeCreateApiResponse,
        CertificatesRevokeCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/certificates/${queryArg.id}/revoke`,
          method: "POST",
        }),
        invalidatesTags: ["certificates"],
      }),
      companiesSummaryRetrieve: build.query<
        CompaniesSummaryRetrieveApiResponse,
        CompaniesSummaryRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/companies/summary`,
          params: {
            name: queryArg.name,
          },
        }),
        providesTags: ["companies"],
      }),
      contactImportsList: build.query<
        ContactImportsListApiResponse,
        ContactImportsListApiArg
      >({
        query: (queryArg) => ({
          url: `/contact-imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["contact-imports"],
      }),
      contactImportsCreate: build.mutation<
        ContactImportsCreateApiResponse,
        ContactImportsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contact-imports`,
          method: "POST",
          body: queryArg.importUploadRequest,
        }),
        invalidatesTags: ["contact-imports"],
      }),
      contactImportsRetrieve: build.query<
        ContactImportsRetrieveApiResponse,
        ContactImportsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/contact-imports/${queryArg.id}` }),
        providesTags: ["contact-imports"],
      }),
      contactImportsPreviewCreate: build.mutation<
        ContactImportsPreviewCreateApiResponse,
        ContactImportsPreviewCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contact-imports/${queryArg.id}/preview`,
          method: "POST",
          body: queryArg.importOptionsRequest,
        }),
        invalidatesTags: ["contact-imports"],
      }),
      contactImportsStartCreate: build.mutation<
        ContactImportsStartCreateApiResponse,
        ContactImportsStartCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contact-imports/${queryArg.id}/start`,
          method: "POST",
          body: queryArg.importOptionsRequest,
        }),
        invalidatesTags: ["contact-imports"],
      }),
      contactImportsStopCreate: build.mutation<
        ContactImportsStopCreateApiResponse,
        ContactImportsStopCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contact-imports/${queryArg.id}/stop`,
          method: "POST",
        }),
        invalidatesTags: ["contact-imports"],
      }),
      contactsList: build.query<ContactsListApiResponse, ContactsListApiArg>({
        query: (queryArg) => ({
          url: `/contacts`,
          params: {
            activeWithinDays: queryArg.activeWithinDays,
            company: queryArg.company,
            createdAfter: queryArg.createdAfter,
            createdBefore: queryArg.createdBefore,
            cursor: queryArg.cursor,
            custom: queryArg.custom,
            hot: queryArg.hot,
            inactiveForDays: queryArg.inactiveForDays,
            limit: queryArg.limit,
            noSource: queryArg.noSource,
            ordering: queryArg.ordering,
            ownerId: queryArg.ownerId,
            scoreMax: queryArg.scoreMax,
            scoreMin: queryArg.scoreMin,
            search: queryArg.search,
            source: queryArg.source,
            tag: queryArg.tag,
            tags: queryArg.tags,
            unowned: queryArg.unowned,
          },
        }),
        providesTags: ["contacts"],
      }),
      contactsCreate: build.mutation<
        ContactsCreateApiResponse,
        ContactsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts`,
          method: "POST",
          body: queryArg.contactRequest,
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsEraseCreate: build.mutation<
        ContactsEraseCreateApiResponse,
        ContactsEraseCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/erase`,
          method: "POST",
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsMergeCreate: build.mutation<
        ContactsMergeCreateApiResponse,
        ContactsMergeCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/merge`,
          method: "POST",
          body: queryArg.mergeRequest,
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsMergePreviewRetrieve: build.query<
        ContactsMergePreviewRetrieveApiResponse,
        ContactsMergePreviewRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/merge-preview`,
          params: {
            sourceId: queryArg.sourceId,
          },
        }),
        providesTags: ["contacts"],
      }),
      contactsPortalInvitationRetrieve: build.query<
        ContactsPortalInvitationRetrieveApiResponse,
        ContactsPortalInvitationRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/portal-invitation`,
        }),
        providesTags: ["contacts"],
      }),
      contactsPortalInvitationCreate: build.mutation<
        ContactsPortalInvitationCreateApiResponse,
        ContactsPortalInvitationCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/portal-invitation`,
          method: "POST",
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsPortalInvitationDestroy: build.mutation<
        ContactsPortalInvitationDestroyApiResponse,
        ContactsPortalInvitationDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/portal-invitation`,
          method: "DELETE",
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsPortalThreadCreate: build.mutation<
        ContactsPortalThreadCreateApiResponse,
        ContactsPortalThreadCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/portal-thread`,
          method: "POST",
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsTimelineList: build.query<
        ContactsTimelineListApiResponse,
        ContactsTimelineListApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/timeline`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
          },
        }),
        providesTags: ["contacts"],
      }),
      contactsRetrieve: build.query<
        ContactsRetrieveApiResponse,
        ContactsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/contacts/${queryArg.id}` }),
        providesTags: ["contacts"],
      }),
      contactsPartialUpdate: build.mutation<
        ContactsPartialUpdateApiResponse,
        ContactsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedContactRequest,
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsDestroy: build.mutation<
        ContactsDestroyApiResponse,
        ContactsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsRestoreCreate: build.mutation<
        ContactsRestoreCreateApiResponse,
        ContactsRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["contacts"],
      }),
      contactsCountRetrieve: build.query<
        ContactsCountRetrieveApiResponse,
        ContactsCountRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/count`,
          params: {
            activeWithinDays: queryArg.activeWithinDays,
            company: queryArg.company,
            createdAfter: queryArg.createdAfter,
            createdBefore: queryArg.createdBefore,
            custom: queryArg.custom,
            hot: queryArg.hot,
            inactiveForDays: queryArg.inactiveForDays,
            noSource: queryArg.noSource,
            ownerId: queryArg.ownerId,
            scoreMax: queryArg.scoreMax,
            scoreMin: queryArg.scoreMin,
            search: queryArg.search,
            source: queryArg.source,
            tag: queryArg.tag,
            tags: queryArg.tags,
            unowned: queryArg.unowned,
          },
        }),
        providesTags: ["contacts"],
      }),
      contactsSourcesRetrieve: build.query<
        ContactsSourcesRetrieveApiResponse,
        ContactsSourcesRetrieveApiArg
      >({
        query: () => ({ url: `/contacts/sources` }),
        providesTags: ["contacts"],
      }),
      contractsList: build.query<ContractsListApiResponse, ContractsListApiArg>(
        {
          query: (queryArg) => ({
            url: `/contracts`,
            params: {
              contactId: queryArg.contactId,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              search: queryArg.search,
              status: queryArg.status,
            },
          }),
          providesTags: ["contracts"],
        },
      ),
      contractsCreate: build.mutation<
        ContractsCreateApiResponse,
        ContractsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contracts`,
          method: "POST",
          body: queryArg.contractRequest,
        }),
        invalidatesTags: ["contracts"],
      }),
      contractsRetrieve: build.query<
        ContractsRetrieveApiResponse,
        ContractsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/contracts/${queryArg.id}` }),
        providesTags: ["contracts"],
      }),
      contractsRemindCreate: build.mutation<
        ContractsRemindCreateApiResponse,
        ContractsRemindCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contracts/${queryArg.id}/remind`,
          method: "POST",
        }),
        invalidatesTags: ["contracts"],
      }),
      contractsWithdrawCreate: build.mutation<
        ContractsWithdrawCreateApiResponse,
        ContractsWithdrawCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/contracts/${queryArg.id}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["contracts"],
      }),
      coursesList: build.query<CoursesListApiResponse, CoursesListApiArg>({
        query: (queryArg) => ({
          url: `/courses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            published: queryArg.published,
            search: queryArg.search,
          },
        }),
        providesTags: ["courses"],
      }),
      coursesCreate: build.mutation<
        CoursesCreateApiResponse,
        CoursesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/courses`,
          method: "POST",
          body: queryArg.courseRequest,
        }),
        invalidatesTags: ["courses"],
      }),
      coursesRetrieve: build.query<
        CoursesRetrieveApiResponse,
        CoursesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/courses/${queryArg.id}` }),
        providesTags: ["courses"],
      }),
      coursesPartialUpdate: build.mutation<
        CoursesPartialUpdateApiResponse,
        CoursesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/courses/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedCourseRequest,
        }),
        invalidatesTags: ["courses"],
      }),
      coursesDestroy: build.mutation<
        CoursesDestroyApiResponse,
        CoursesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/courses/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["courses"],
      }),
      coursesEnrollTagCreate: build.mutation<
        CoursesEnrollTagCreateApiResponse,
        CoursesEnrollTagCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/courses/${queryArg.id}/enroll-tag`,
          method: "POST",
          body: queryArg.tagEnrollmentRequest,
        }),
        invalidatesTags: ["courses"],
      }),
      customFieldsList: build.query<
        CustomFieldsListApiResponse,
        CustomFieldsListApiArg
      >({
        query: (queryArg) => ({
          url: `/custom-fields`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            recordType: queryArg.recordType,
          },
        }),
        providesTags: ["custom-fields"],
      }),
      customFieldsCreate: build.mutation<
        CustomFieldsCreateApiResponse,
        CustomFieldsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/custom-fields`,
          method: "POST",
          body: queryArg.customFieldRequest,
        }),
        invalidatesTags: ["custom-fields"],
      }),
      customFieldsRetrieve: build.query<
        CustomFieldsRetrieveApiResponse,
        CustomFieldsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/custom-fields/${queryArg.id}` }),
        providesTags: ["custom-fields"],
      }),
      customFieldsPartialUpdate: build.mutation<
        CustomFieldsPartialUpdateApiResponse,
        CustomFieldsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/custom-fields/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedCustomFieldRequest,
        }),
        invalidatesTags: ["custom-fields"],
      }),
      customFieldsDestroy: build.mutation<
        CustomFieldsDestroyApiResponse,
        CustomFieldsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/custom-fields/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["custom-fields"],
      }),
      customFieldsReorderCreate: build.mutation<
        CustomFieldsReorderCreateApiResponse,
        CustomFieldsReorderCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/custom-fields/reorder`,
          method: "POST",
          body: queryArg.customFieldOrderRequest,
        }),
        invalidatesTags: ["custom-fields"],
      }),
      dealImportsList: build.query<
        DealImportsListApiResponse,
        DealImportsListApiArg
      >({
        query: (queryArg) => ({
          url: `/deal-imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["deal-imports"],
      }),
      dealImportsCreate: build.mutation<
        DealImportsCreateApiResponse,
        DealImportsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/deal-imports`,
          method: "POST",
          body: queryArg.importUploadRequest,
        }),
        invalidatesTags: ["deal-imports"],
      }),
      dealImportsRetrieve: build.query<
        DealImportsRetrieveApiResponse,
        DealImportsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/deal-imports/${queryArg.id}` }),
        providesTags: ["deal-imports"],
      }),
      dealImportsPreviewCreate: build.mutation<
        DealImportsPreviewCreateApiResponse,
        DealImportsPreviewCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/deal-imports/${queryArg.id}/preview`,
          method: "POST",
          body: queryArg.dealImportOptionsRequest,
        }),
        invalidatesTags: ["deal-imports"],
      }),
      dealImportsStartCreate: build.mutation<
        DealImportsStartCreateApiResponse,
        DealImportsStartCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/deal-imports/${queryArg.id}/start`,
          method: "POST",
          body: queryArg.dealImportOptionsRequest,
        }),
        invalidatesTags: ["deal-imports"],
      }),
      dealImportsStopCreate: build.mutation<
        DealImportsStopCreateApiResponse,
        DealImportsStopCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/deal-imports/${queryArg.id}/stop`,
          method: "POST",
        }),
        invalidatesTags: ["deal-imports"],
      }),
      dealsList: build.query<DealsListApiResponse, DealsListApiArg>({
        query: (queryArg) => ({
          url: `/deals`,
          params: {
            company: queryArg.company,
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            custom: queryArg.custom,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            ownerId: queryArg.ownerId,
            pipelineId: queryArg.pipelineId,
            search: queryArg.search,
            stageId: queryArg.stageId,
            status: queryArg.status,
          },
        }),
        providesTags: ["deals"],
      }),
      dealsCreate: build.mutation<DealsCreateApiResponse, DealsCreateApiArg>({
        query: (queryArg) => ({
          url: `/deals`,
          method: "POST",
          body: queryArg.dealRequest,
        }),
        invalidatesTags: ["deals"],
      }),
      dealsRetrieve: build.query<DealsRetrieveApiResponse, DealsRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/deals/${queryArg.id}` }),
          providesTags: ["deals"],
        },
      ),
      dealsPartialUpdate: build.mutation<
        DealsPartialUpdateApiResponse,
        DealsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/deals/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedDealRequest,
        }),
        invalidatesTags: ["deals"],
      }),
      dealsDestroy: build.mutation<DealsDestroyApiResponse, DealsDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/deals/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["deals"],
        },
      ),
      dealsRestoreCreate: build.mutation<
        DealsRestoreCreateApiResponse,
        DealsRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/deals/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["deals"],
      }),
      dealsLostReasonsRetrieve: build.query<
        DealsLostReasonsRetrieveApiResponse,
        DealsLostReasonsRetrieveApiArg
      >({
        query: () => ({ url: `/deals/lost-reasons` }),
        providesTags: ["deals"],
      }),
      duplicatesRetrieve: build.query<
        DuplicatesRetrieveApiResponse,
        DuplicatesRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/duplicates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["duplicates"],
      }),
      duplicatesDistinctUpdate: build.mutation<
        DuplicatesDistinctUpdateApiResponse,
        DuplicatesDistinctUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/duplicates/distinct/${queryArg.id}/${queryArg.otherId}`,
          method: "PUT",
        }),
        invalidatesTags: ["duplicates"],
      }),
      duplicatesDistinctDestroy: build.mutation<
        DuplicatesDistinctDestroyApiResponse,
        DuplicatesDistinctDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/duplicates/distinct/${queryArg.id}/${queryArg.otherId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["duplicates"],
      }),
      duplicatesMatchesRetrieve: build.query<
        DuplicatesMatchesRetrieveApiResponse,
        DuplicatesMatchesRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/duplicates/matches`,
          params: {
            company: queryArg.company,
            email: queryArg.email,
            firstName: queryArg.firstName,
            lastName: queryArg.lastName,
            phone: queryArg.phone,
          },
        }),
        providesTags: ["duplicates"],
      }),
      enrollmentsList: build.query<
        EnrollmentsListApiResponse,
        EnrollmentsListApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments`,
          params: {
            contactId: queryArg.contactId,
            courseId: queryArg.courseId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            maxProgress: queryArg.maxProgress,
            minProgress: queryArg.minProgress,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["enrollments"],
      }),
      enrollmentsCreate: build.mutation<
        EnrollmentsCreateApiResponse,
        EnrollmentsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments`,
          method: "POST",
          body: queryArg.enrollmentRequest,
        }),
        invalidatesTags: ["enrollments"],
      }),
      enrollmentsRetrieve: build.query<
        EnrollmentsRetrieveApiResponse,
        EnrollmentsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/enrollments/${queryArg.id}` }),
        providesTags: ["enrollments"],
      }),
      enrollmentsDestroy: build.mutation<
        EnrollmentsDestroyApiResponse,
        EnrollmentsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["enrollments"],
      }),
      enrollmentsCertificateCreate: build.mutation<
        EnrollmentsCertificateCreateApiResponse,
        EnrollmentsCertificateCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments/${queryArg.id}/certificate`,
          method: "POST",
        }),
        invalidatesTags: ["enrollments"],
      }),
      enrollmentsInvitationCreate: build.mutation<
        EnrollmentsInvitationCreateApiResponse,
        EnrollmentsInvitationCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollments/${queryArg.id}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["enrollments"],
      }),
      expensesList: build.query<ExpensesListApiResponse, ExpensesListApiArg>({
        query: (queryArg) => ({
          url: `/expenses`,
          params: {
            category: queryArg.category,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["expenses"],
      }),
      expensesCreate: build.mutation<
        ExpensesCreateApiResponse,
        ExpensesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/expenses`,
          method: "POST",
          body: queryArg.expenseRequest,
        }),
        invalidatesTags: ["expenses"],
      }),
      expensesRetrieve: build.query<
        ExpensesRetrieveApiResponse,
        ExpensesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/expenses/${queryArg.id}` }),
        providesTags: ["expenses"],
      }),
      expensesPartialUpdate: build.mutation<
        ExpensesPartialUpdateApiResponse,
        ExpensesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/expenses/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedExpenseRequest,
        }),
        invalidatesTags: ["expenses"],
      }),
      expensesDestroy: build.mutation<
        ExpensesDestroyApiResponse,
        ExpensesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/expenses/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["expenses"],
      }),
      expensesRestoreCreate: build.mutation<
        ExpensesRestoreCreateApiResponse,
        ExpensesRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/expenses/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["expenses"],
      }),
      exportsList: build.query<ExportsListApiResponse, ExportsListApiArg>({
        query: (queryArg) => ({
          url: `/exports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["exports"],
      }),
      exportsCreate: build.mutation<
        ExportsCreateApiResponse,
        ExportsCreateApiArg
      >({
        query: () => ({ url: `/exports`, method: "POST" }),
        invalidatesTags: ["exports"],
      }),
      exportsRetrieve: build.query<
        ExportsRetrieveApiResponse,
        ExportsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/exports/${queryArg.id}` }),
        providesTags: ["exports"],
      }),
      filesCreate: build.mutation<FilesCreateApiResponse, FilesCreateApiArg>({
        query: (queryArg) => ({
          url: `/files`,
          method: "POST",
          body: queryArg.uploadRequest,
        }),
        invalidatesTags: ["files"],
      }),
      filesRetrieve: build.query<FilesRetrieveApiResponse, FilesRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/files/${queryArg.id}` }),
          providesTags: ["files"],
        },
      ),
      filesUsageRetrieve: build.query<
        FilesUsageRetrieveApiResponse,
        FilesUsageRetrieveApiArg
      >({
        query: () => ({ url: `/files/usage` }),
        providesTags: ["files"],
      }),
      financeCsvRetrieve: build.query<
        FinanceCsvRetrieveApiResponse,
        FinanceCsvRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/csv`,
          params: {
            from: queryArg["from"],
            kind: queryArg.kind,
            to: queryArg.to,
          },
        }),
        providesTags: ["finance"],
      }),
      financeSettingsRetrieve: build.query<
        FinanceSettingsRetrieveApiResponse,
        FinanceSettingsRetrieveApiArg
      >({
        query: () => ({ url: `/finance/settings` }),
        providesTags: ["finance"],
      }),
      financeSettingsPartialUpdate: build.mutation<
        FinanceSettingsPartialUpdateApiResponse,
        FinanceSettingsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/settings`,
          method: "PATCH",
          body: queryArg.patchedFinanceSettingsRequest,
        }),
        invalidatesTags: ["finance"],
      }),
      financeSummaryRetrieve: build.query<
        FinanceSummaryRetrieveApiResponse,
        FinanceSummaryRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/summary`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["finance"],
      }),
      formsList: build.query<FormsListApiResponse, FormsListApiArg>({
        query: (queryArg) => ({
          url: `/forms`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["forms"],
      }),
      formsCreate: build.mutation<FormsCreateApiResponse, FormsCreateApiArg>({
        query: (queryArg) => ({
          url: `/forms`,
          method: "POST",
          body: queryArg.formRequest,
        }),
        invalidatesTags: ["forms"],
      }),
      formsSubmissionsList: build.query<
        FormsSubmissionsListApiResponse,
        FormsSubmissionsListApiArg
      >({
        query: (queryArg) => ({
          url: `/forms/${queryArg.id}/submissions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["forms"],
      }),
      formsRetrieve: build.query<FormsRetrieveApiResponse, FormsRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/forms/${queryArg.id}` }),
          providesTags: ["forms"],
        },
      ),
      formsPartialUpdate: build.mutation<
        FormsPartialUpdateApiResponse,
        FormsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/forms/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedFormRequest,
        }),
        invalidatesTags: ["forms"],
      }),
      formsDestroy: build.mutation<FormsDestroyApiResponse, FormsDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/forms/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["forms"],
        },
      ),
      formsCsvRetrieve: build.query<
        FormsCsvRetrieveApiResponse,
        FormsCsvRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/forms/${queryArg.id}/csv` }),
        providesTags: ["forms"],
      }),
      formsCsvLinkRetrieve: build.query<
        FormsCsvLinkRetrieveApiResponse,
        FormsCsvLinkRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/forms/${queryArg.id}/csv-link` }),
        providesTags: ["forms"],
      }),
      formsRestoreCreate: build.mutation<
        FormsRestoreCreateApiResponse,
        FormsRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/forms/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["forms"],
      }),
      healthRetrieve: build.query<
        HealthRetrieveApiResponse,
        HealthRetrieveApiArg
      >({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      homeRetrieve: build.query<HomeRetrieveApiResponse, HomeRetrieveApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ["home"],
      }),
      homeDismissChecklistCreate: build.mutation<
        HomeDismissChecklistCreateApiResponse,
        HomeDismissChecklistCreateApiArg
      >({
        query: () => ({ url: `/home/dismiss-checklist`, method: "POST" }),
        invalidatesTags: ["home"],
      }),
      invoicesList: build.query<InvoicesListApiResponse, InvoicesListApiArg>({
        query: (queryArg) => ({
          url: `/invoices`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            dealId: queryArg.dealId,
            isUnpaid: queryArg.isUnpaid,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["invoices"],
      }),
      invoicesCreate: build.mutation<
        InvoicesCreateApiResponse,
        InvoicesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices`,
          method: "POST",
          body: queryArg.invoiceRequest,
        }),
        invalidatesTags: ["invoices"],
      }),
      invoicesRetrieve: build.query<
        InvoicesRetrieveApiResponse,
        InvoicesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/invoices/${queryArg.id}` }),
        providesTags: ["invoices"],
      }),
      invoicesPartialUpdate: build.mutation<
        InvoicesPartialUpdateApiResponse,
        InvoicesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedInvoiceRequest,
        }),
        invalidatesTags: ["invoices"],
      }),
      invoicesDestroy: build.mutation<
        InvoicesDestroyApiResponse,
        InvoicesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["invoices"],
      }),
      invoicesDuplicateCreate: build.mutation<
        InvoicesDuplicateCreateApiResponse,
        InvoicesDuplicateCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}/duplicate`,
          method: "POST",
          body: queryArg.duplicateInvoiceRequest,
        }),
        invalidatesTags: ["invoices"],
      }),
      invoicesPdfRetrieve: build.query<
        InvoicesPdfRetrieveApiResponse,
        InvoicesPdfRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/invoices/${queryArg.id}/pdf` }),
        providesTags: ["invoices"],
      }),
      invoicesSendCreate: build.mutation<
        InvoicesSendCreateApiResponse,
        InvoicesSendCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.id}/send`,
          method: "POST",
          body: queryArg.sendDocumentRequest,
        }),
        invalidatesTags: ["invoices"],
      }),
      learningCertificatesList: build.query<
        LearningCertificatesListApiResponse,
        LearningCertificatesListApiArg
      >({
        query: (queryArg) => ({
          url: `/learning/certificates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["learning"],
      }),
      learningCertificatesRetrieve: build.query<
        LearningCertificatesRetrieveApiResponse,
        LearningCertificatesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/learning/certificates/${queryArg.id}` }),
        providesTags: ["learning"],
      }),
      learningEnrollmentsList: build.query<
        LearningEnrollmentsListApiResponse,
        LearningEnrollmentsListApiArg
      >({
        query: (queryArg) => ({
          url: `/learning/enrollments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["learning"],
      }),
      learningEnrollmentsRetrieve: build.query<
        LearningEnrollmentsRetrieveApiResponse,
        LearningEnrollmentsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/learning/enrollments/${queryArg.id}` }),
        providesTags: ["learning"],
      }),
      learningEnrollmentsPartialUpdate: build.mutation<
        LearningEnrollmentsPartialUpdateApiResponse,
        LearningEnrollmentsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/learning/enrollments/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedLessonCompletionRequest,
        }),
        invalidatesTags: ["learning"],
      }),
      learningLessonsRetrieve: build.query<
        LearningLessonsRetrieveApiResponse,
        LearningLessonsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/learning/lessons/${queryArg.id}` }),
        providesTags: ["learning"],
      }),
      learningLessonsAttemptsCreate: build.mutation<
        LearningLessonsAttemptsCreateApiResponse,
        LearningLessonsAttemptsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/learning/lessons/${queryArg.id}/attempts`,
          method: "POST",
          body: queryArg.quizAttemptRequest,
        }),
        invalidatesTags: ["learning"],
      }),
      lessonsList: build.query<LessonsListApiResponse, LessonsListApiArg>({
        query: (queryArg) => ({
          url: `/lessons`,
          params: {
            courseId: queryArg.courseId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["lessons"],
      }),
      lessonsCreate: build.mutation<
        LessonsCreateApiResponse,
        LessonsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/lessons`,
          method: "POST",
          body: queryArg.lessonRequest,
        }),
        invalidatesTags: ["lessons"],
      }),
      lessonsRetrieve: build.query<
        LessonsRetrieveApiResponse,
        LessonsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/lessons/${queryArg.id}` }),
        providesTags: ["lessons"],
      }),
      lessonsPartialUpdate: build.mutation<
        LessonsPartialUpdateApiResponse,
        LessonsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/lessons/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedLessonRequest,
        }),
        invalidatesTags: ["lessons"],
      }),
      lessonsDestroy: build.mutation<
        LessonsDestroyApiResponse,
        LessonsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/lessons/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["lessons"],
      }),
      linkedCalendarsList: build.query<
        LinkedCalendarsListApiResponse,
        LinkedCalendarsListApiArg
      >({
        query: (queryArg) => ({
          url: `/linked-calendars`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["linked-calendars"],
      }),
      linkedCalendarsCreate: build.mutation<
        LinkedCalendarsCreateApiResponse,
        LinkedCalendarsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/linked-calendars`,
          method: "POST",
          body: queryArg.linkedCalendarRequest,
        }),
        invalidatesTags: ["linked-calendars"],
      }),
      linkedCalendarsRetrieve: build.query<
        LinkedCalendarsRetrieveApiResponse,
        LinkedCalendarsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/linked-calendars/${queryArg.id}` }),
        providesTags: ["linked-calendars"],
      }),
      linkedCalendarsDestroy: build.mutation<
        LinkedCalendarsDestroyApiResponse,
        LinkedCalendarsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/linked-calendars/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["linked-calendars"],
      }),
      linkedCalendarsSyncCreate: build.mutation<
        LinkedCalendarsSyncCreateApiResponse,
        LinkedCalendarsSyncCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/linked-calendars/${queryArg.id}/sync`,
          method: "POST",
        }),
        invalidatesTags: ["linked-calendars"],
      }),
      mailboxRetrieve: build.query<
        MailboxRetrieveApiResponse,
        MailboxRetrieveApiArg
      >({
        query: () => ({ url: `/mailbox` }),
        providesTags: ["mailbox"],
      }),
      mailboxAuthorizationCreate: build.mutation<
        MailboxAuthorizationCreateApiResponse,
        MailboxAuthorizationCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/mailbox/authorization`,
          method: "POST",
          body: queryArg.mailboxAuthorizationRequest,
        }),
        invalidatesTags: ["mailbox"],
      }),
      mailboxBackfillCreate: build.mutation<
        MailboxBackfillCreateApiResponse,
        MailboxBackfillCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/mailbox/backfill`,
          method: "POST",
          body: queryArg.mailboxBackfillRequest,
        }),
        invalidatesTags: ["mailbox"],
      }),
      mailboxConnectionCreate: build.mutation<
        MailboxConnectionCreateApiResponse,
        MailboxConnectionCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/mailbox/connection`,
          method: "POST",
          body: queryArg.mailboxConnectionRequest,
        }),
        invalidatesTags: ["mailbox"],
      }),
      meRetrieve: build.query<MeRetrieveApiResponse, MeRetrieveApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      mePartialUpdate: build.mutation<
        MePartialUpdateApiResponse,
        MePartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.patchedUserRequest,
        }),
        invalidatesTags: ["me"],
      }),
      meDeletionRequestCreate: build.mutation<
        MeDeletionRequestCreateApiResponse,
        MeDeletionRequestCreateApiArg
      >({
        query: () => ({ url: `/me/deletion-request`, method: "POST" }),
        invalidatesTags: ["me"],
      }),
      meDeletionRequestDestroy: build.mutation<
        MeDeletionRequestDestroyApiResponse,
        MeDeletionRequestDestroyApiArg
      >({
        query: () => ({ url: `/me/deletion-request`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      meDevicesList: build.query<MeDevicesListApiResponse, MeDevicesListApiArg>(
        {
          query: () => ({ url: `/me/devices` }),
          providesTags: ["me"],
        },
      ),
      meDevicesDestroy: build.mutation<
        MeDevicesDestroyApiResponse,
        MeDevicesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/me/devices/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["me"],
      }),
      meMembershipsRetrieve: build.query<
        MeMembershipsRetrieveApiResponse,
        MeMembershipsRetrieveApiArg
      >({
        query: () => ({ url: `/me/memberships` }),
        providesTags: ["me"],
      }),
      meTwoStepRetrieve: build.query<
        MeTwoStepRetrieveApiResponse,
        MeTwoStepRetrieveApiArg
      >({
        query: () => ({ url: `/me/two-step` }),
        providesTags: ["me"],
      }),
      meTwoStepCreate: build.mutation<
        MeTwoStepCreateApiResponse,
        MeTwoStepCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/me/two-step`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["me"],
      }),
      meTwoStepDestroy: build.mutation<
        MeTwoStepDestroyApiResponse,
        MeTwoStepDestroyApiArg
      >({
        query: () => ({ url: `/me/two-step`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      meTwoStepAuthenticatorCreate: build.mutation<
        MeTwoStepAuthenticatorCreateApiResponse,
        MeTwoStepAuthenticatorCreateApiArg
      >({
        query: () => ({ url: `/me/two-step/authenticator`, method: "POST" }),
        invalidatesTags: ["me"],
      }),
      meTwoStepRecoveryCodesCreate: build.mutation<
        MeTwoStepRecoveryCodesCreateApiResponse,
        MeTwoStepRecoveryCodesCreateApiArg
      >({
        query: () => ({ url: `/me/two-step/recovery-codes`, method: "POST" }),
        invalidatesTags: ["me"],
      }),
      meetingsList: build.query<MeetingsListApiResponse, MeetingsListApiArg>({
        query: (queryArg) => ({
          url: `/meetings`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            endsAfter: queryArg.endsAfter,
            hostId: queryArg.hostId,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            startsBefore: queryArg.startsBefore,
            status: queryArg.status,
          },
        }),
        providesTags: ["meetings"],
      }),
      meetingsCreate: build.mutation<
        MeetingsCreateApiResponse,
        MeetingsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings`,
          method: "POST",
          body: queryArg.meetingRequest,
        }),
        invalidatesTags: ["meetings"],
      }),
      meetingsRetrieve: build.query<
        MeetingsRetrieveApiResponse,
        MeetingsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/meetings/${queryArg.id}` }),
        providesTags: ["meetings"],
      }),
      meetingsPartialUpdate: build.mutation<
        MeetingsPartialUpdateApiResponse,
        MeetingsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedMeetingRequest,
        }),
        invalidatesTags: ["meetings"],
      }),
      meetingsDestroy: build.mutation<
        MeetingsDestroyApiResponse,
        MeetingsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["meetings"],
      }),
      membersList: build.query<MembersListApiResponse, MembersListApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["members"],
      }),
      membersCreate: build.mutation<
        MembersCreateApiResponse,
        MembersCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/members`,
          method: "POST",
          body: queryArg.memberInvitationRequest,
        }),
        invalidatesTags: ["members"],
      }),
      membersOwnershipCreate: build.mutation<
        MembersOwnershipCreateApiResponse,
        MembersOwnershipCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/ownership`,
          method: "POST",
        }),
        invalidatesTags: ["members"],
      }),
      membersRetrieve: build.query<
        MembersRetrieveApiResponse,
        MembersRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/members/${queryArg.id}` }),
        providesTags: ["members"],
      }),
      membersPartialUpdate: build.mutation<
        MembersPartialUpdateApiResponse,
        MembersPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedMemberRoleRequest,
        }),
        invalidatesTags: ["members"],
      }),
      membersDestroy: build.mutation<
        MembersDestroyApiResponse,
        MembersDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}`,
          method: "DELETE",
          params: {
            successorId: queryArg.successorId,
          },
        }),
        invalidatesTags: ["members"],
      }),
      membersInvitationCreate: build.mutation<
        MembersInvitationCreateApiResponse,
        MembersInvitationCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["members"],
      }),
      messagesRetrieve: build.query<
        MessagesRetrieveApiResponse,
        MessagesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/messages/${queryArg.id}` }),
        providesTags: ["messages"],
      }),
      messagesHtmlRetrieve: build.query<
        MessagesHtmlRetrieveApiResponse,
        MessagesHtmlRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/messages/${queryArg.id}/html`,
          params: {
            showImages: queryArg.showImages,
          },
        }),
        providesTags: ["messages"],
      }),
      messagesRetryCreate: build.mutation<
        MessagesRetryCreateApiResponse,
        MessagesRetryCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/messages/${queryArg.id}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["messages"],
      }),
      notesList: build.query<NotesListApiResponse, NotesListApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["notes"],
      }),
      notesCreate: build.mutation<NotesCreateApiResponse, NotesCreateApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          method: "POST",
          body: queryArg.noteRequest,
        }),
        invalidatesTags: ["notes"],
      }),
      notesRetrieve: build.query<NotesRetrieveApiResponse, NotesRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/notes/${queryArg.id}` }),
          providesTags: ["notes"],
        },
      ),
      notesPartialUpdate: build.mutation<
        NotesPartialUpdateApiResponse,
        NotesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/notes/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedNoteRequest,
        }),
        invalidatesTags: ["notes"],
      }),
      notesDestroy: build.mutation<NotesDestroyApiResponse, NotesDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/notes/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["notes"],
        },
      ),
      notificationPreferencesRetrieve: build.query<
        NotificationPreferencesRetrieveApiResponse,
        NotificationPreferencesRetrieveApiArg
      >({
        query: () => ({ url: `/notification-preferences` }),
        providesTags: ["notification-preferences"],
      }),
      notificationPreferencesPartialUpdate: build.mutation<
        NotificationPreferencesPartialUpdateApiResponse,
        NotificationPreferencesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/notification-preferences`,
          method: "PATCH",
          body: queryArg.patchedNotificationPreferenceChangeRequest,
        }),
        invalidatesTags: ["notification-preferences"],
      }),
      notificationsList: build.query<
        NotificationsListApiResponse,
        NotificationsListApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            unread: queryArg.unread,
          },
        }),
        providesTags: ["notifications"],
      }),
      notificationsRetrieve: build.query<
        NotificationsRetrieveApiResponse,
        NotificationsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/notifications/${queryArg.id}` }),
        providesTags: ["notifications"],
      }),
      notificationsReadCreate: build.mutation<
        NotificationsReadCreateApiResponse,
        NotificationsReadCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${queryArg.id}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notifications"],
      }),
      notificationsAlertsRetrieve: build.query<
        NotificationsAlertsRetrieveApiResponse,
        NotificationsAlertsRetrieveApiArg
      >({
        query: () => ({ url: `/notifications/alerts` }),
        providesTags: ["notifications"],
      }),
      notificationsReadAllCreate: build.mutation<
        NotificationsReadAllCreateApiResponse,
        NotificationsReadAllCreateApiArg
      >({
        query: () => ({ url: `/notifications/read-all`, method: "POST" }),
        invalidatesTags: ["notifications"],
      }),
      notificationsUnreadCountRetrieve: build.query<
        NotificationsUnreadCountRetrieveApiResponse,
        NotificationsUnreadCountRetrieveApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
      organizationRetrieve: build.query<
        OrganizationRetrieveApiResponse,
        OrganizationRetrieveApiArg
      >({
        query: () => ({ url: `/organization` }),
        providesTags: ["organization"],
      }),
      organizationPartialUpdate: build.mutation<
        OrganizationPartialUpdateApiResponse,
        OrganizationPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/organization`,
          method: "PATCH",
          body: queryArg.patchedOrganizationUpdateRequest,
        }),
        invalidatesTags: ["organization"],
      }),
      organizationAccountLinkRetrieve: build.query<
        OrganizationAccountLinkRetrieveApiResponse,
        OrganizationAccountLinkRetrieveApiArg
      >({
        query: () => ({ url: `/organization/account-link` }),
        providesTags: ["organization"],
      }),
      organizationDeletionRequestCreate: build.mutation<
        OrganizationDeletionRequestCreateApiResponse,
        OrganizationDeletionRequestCreateApiArg
      >({
        query: () => ({
          url: `/organization/deletion-request`,
          method: "POST",
        }),
        invalidatesTags: ["organization"],
      }),
      organizationDeletionRequestDestroy: build.mutation<
        OrganizationDeletionRequestDestroyApiResponse,
        OrganizationDeletionRequestDestroyApiArg
      >({
        query: () => ({
          url: `/organization/deletion-request`,
          method: "DELETE",
        }),
        invalidatesTags: ["organization"],
      }),
      organizationLeaveCreate: build.mutation<
        OrganizationLeaveCreateApiResponse,
        OrganizationLeaveCreateApiArg
      >({
        query: () => ({ url: `/organization/leave`, method: "POST" }),
        invalidatesTags: ["organization"],
      }),
      pageDraftsCreate: build.mutation<
        PageDraftsCreateApiResponse,
        PageDraftsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/page-drafts`,
          method: "POST",
          body: queryArg.pageDraftSourceRequest,
        }),
        invalidatesTags: ["page-drafts"],
      }),
      pageTemplatesRetrieve: build.query<
        PageTemplatesRetrieveApiResponse,
        PageTemplatesRetrieveApiArg
      >({
        query: () => ({ url: `/page-templates` }),
        providesTags: ["page-templates"],
      }),
      pagesList: build.query<PagesListApiResponse, PagesListApiArg>({
        query: (queryArg) => ({
          url: `/pages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            siteId: queryArg.siteId,
          },
        }),
        providesTags: ["pages"],
      }),
      pagesCreate: build.mutation<PagesCreateApiResponse, PagesCreateApiArg>({
        query: (queryArg) => ({
          url: `/pages`,
          method: "POST",
          body: queryArg.pageRequest,
        }),
        invalidatesTags: ["pages"],
      }),
      pagesRetrieve: build.query<PagesRetrieveApiResponse, PagesRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/pages/${queryArg.id}` }),
          providesTags: ["pages"],
        },
      ),
      pagesPartialUpdate: build.mutation<
        PagesPartialUpdateApiResponse,
        PagesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/pages/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedPageRequest,
        }),
        invalidatesTags: ["pages"],
      }),
      pagesDestroy: build.mutation<PagesDestroyApiResponse, PagesDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/pages/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["pages"],
        },
      ),
      pagesDuplicateCreate: build.mutation<
        PagesDuplicateCreateApiResponse,
        PagesDuplicateCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/pages/${queryArg.id}/duplicate`,
          method: "POST",
        }),
        invalidatesTags: ["pages"],
      }),
      pagesPreviewLinkRetrieve: build.query<
        PagesPreviewLinkRetrieveApiResponse,
        PagesPreviewLinkRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/pages/${queryArg.id}/preview-link` }),
        providesTags: ["pages"],
      }),
      pagesPublishCreate: build.mutation<
        PagesPublishCreateApiResponse,
        PagesPublishCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/pages/${queryArg.id}/publish`,
          method: "POST",
        }),
        invalidatesTags: ["pages"],
      }),
      pagesUnpublishCreate: build.mutation<
        PagesUnpublishCreateApiResponse,
        PagesUnpublishCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/pages/${queryArg.id}/unpublish`,
          method: "POST",
        }),
        invalidatesTags: ["pages"],
      }),
      paymentsList: build.query<PaymentsListApiResponse, PaymentsListApiArg>({
        query: (queryArg) => ({
          url: `/payments`,
          params: {
            cursor: queryArg.cursor,
            invoiceId: queryArg.invoiceId,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["payments"],
      }),
      paymentsCreate: build.mutation<
        PaymentsCreateApiResponse,
        PaymentsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/payments`,
          method: "POST",
          body: queryArg.paymentRequest,
        }),
        invalidatesTags: ["payments"],
      }),
      paymentsRetrieve: build.query<
        PaymentsRetrieveApiResponse,
        PaymentsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/payments/${queryArg.id}` }),
        providesTags: ["payments"],
      }),
      paymentsDestroy: build.mutation<
        PaymentsDestroyApiResponse,
        PaymentsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["payments"],
      }),
      pipelinesList: build.query<PipelinesListApiResponse, PipelinesListApiArg>(
        {
          query: (queryArg) => ({
            url: `/pipelines`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              search: queryArg.search,
            },
          }),
          providesTags: ["pipelines"],
        },
      ),
      pipelinesCreate: build.mutation<
        PipelinesCreateApiResponse,
        PipelinesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/pipelines`,
          method: "POST",
          body: queryArg.pipelineRequest,
        }),
        invalidatesTags: ["pipelines"],
      }),
      pipelinesRetrieve: build.query<
        PipelinesRetrieveApiResponse,
        PipelinesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/pipelines/${queryArg.id}` }),
        providesTags: ["pipelines"],
      }),
      pipelinesPartialUpdate: build.mutation<
        PipelinesPartialUpdateApiResponse,
        PipelinesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/pipelines/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedPipelineRequest,
        }),
        invalidatesTags: ["pipelines"],
      }),
      pipelinesDestroy: build.mutation<
        PipelinesDestroyApiResponse,
        PipelinesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/pipelines/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["pipelines"],
      }),
      pipelinesBoardRetrieve: build.query<
        PipelinesBoardRetrieveApiResponse,
        PipelinesBoardRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/pipelines/${queryArg.id}/board`,
          params: {
            custom: queryArg.custom,
            ownerId: queryArg.ownerId,
          },
        }),
        providesTags: ["pipelines"],
      }),
      portalClientsList: build.query<
        PortalClientsListApiResponse,
        PortalClientsListApiArg
      >({
        query: (queryArg) => ({
          url: `/portal-clients`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["portal-clients"],
      }),
      portalFilesList: build.query<
        PortalFilesListApiResponse,
        PortalFilesListApiArg
      >({
        query: (queryArg) => ({
          url: `/portal-files`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["portal-files"],
      }),
      portalFilesCreate: build.mutation<
        PortalFilesCreateApiResponse,
        PortalFilesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/portal-files`,
          method: "POST",
          body: queryArg.portalFileRequest,
        }),
        invalidatesTags: ["portal-files"],
      }),
      portalFilesRetrieve: build.query<
        PortalFilesRetrieveApiResponse,
        PortalFilesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/portal-files/${queryArg.id}` }),
        providesTags: ["portal-files"],
      }),
      portalFilesDestroy: build.mutation<
        PortalFilesDestroyApiResponse,
        PortalFilesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/portal-files/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["portal-files"],
      }),
      portalContractsList: build.query<
        PortalContractsListApiResponse,
        PortalContractsListApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/contracts`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["portal"],
      }),
      portalContractsRetrieve: build.query<
        PortalContractsRetrieveApiResponse,
        PortalContractsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/portal/contracts/${queryArg.id}` }),
        providesTags: ["portal"],
      }),
      portalContractsSignCreate: build.mutation<
        PortalContractsSignCreateApiResponse,
        PortalContractsSignCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/contracts/${queryArg.id}/sign`,
          method: "POST",
          body: queryArg.signatureRequest,
        }),
        invalidatesTags: ["portal"],
      }),
      clientFilesList: build.query<
        ClientFilesListApiResponse,
        ClientFilesListApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/files`,
          params: {
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["portal"],
      }),
      clientFilesCreate: build.mutation<
        ClientFilesCreateApiResponse,
        ClientFilesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/files`,
          method: "POST",
          body: queryArg.clientFileRequest,
        }),
        invalidatesTags: ["portal"],
      }),
      clientFilesRetrieve: build.query<
        ClientFilesRetrieveApiResponse,
        ClientFilesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/portal/files/${queryArg.id}` }),
        providesTags: ["portal"],
      }),
      clientFilesDestroy: build.mutation<
        ClientFilesDestroyApiResponse,
        ClientFilesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/files/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["portal"],
      }),
      portalHomeRetrieve: build.query<
        PortalHomeRetrieveApiResponse,
        PortalHomeRetrieveApiArg
      >({
        query: () => ({ url: `/portal/home` }),
        providesTags: ["portal"],
      }),
      portalMessagesList: build.query<
        PortalMessagesListApiResponse,
        PortalMessagesListApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["portal"],
      }),
      portalMessagesCreate: build.mutation<
        PortalMessagesCreateApiResponse,
        PortalMessagesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/portal/messages`,
          method: "POST",
          body: queryArg.newClientMessageRequest,
        }),
        invalidatesTags: ["portal"],
      }),
      portalReadMarkCreate: build.mutation<
        PortalReadMarkCreateApiResponse,
        PortalReadMarkCreateApiArg
      >({
        query: () => ({ url: `/portal/read-mark`, method: "POST" }),
        invalidatesTags: ["portal"],
      }),
      proposalsList: build.query<ProposalsListApiResponse, ProposalsListApiArg>(
        {
          query: (queryArg) => ({
            url: `/proposals`,
            params: {
              contactId: queryArg.contactId,
              cursor: queryArg.cursor,
              dealId: queryArg.dealId,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              search: queryArg.search,
              status: queryArg.status,
            },
          }),
          providesTags: ["proposals"],
        },
      ),
      proposalsCreate: build.mutation<
        ProposalsCreateApiResponse,
        ProposalsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/proposals`,
          method: "POST",
          body: queryArg.proposalRequest,
        }),
        invalidatesTags: ["proposals"],
      }),
      proposalsRetrieve: build.query<
        ProposalsRetrieveApiResponse,
        ProposalsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/proposals/${queryArg.id}` }),
        providesTags: ["proposals"],
      }),
      proposalsPartialUpdate: build.mutation<
        ProposalsPartialUpdateApiResponse,
        ProposalsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/proposals/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedProposalRequest,
        }),
        invalidatesTags: ["proposals"],
      }),
      proposalsDestroy: build.mutation<
        ProposalsDestroyApiResponse,
        ProposalsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/proposals/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["proposals"],
      }),
      proposalsConvertCreate: build.mutation<
        ProposalsConvertCreateApiResponse,
        ProposalsConvertCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/proposals/${queryArg.id}/convert`,
          method: "POST",
          body: queryArg.convertProposalRequest,
        }),
        invalidatesTags: ["proposals"],
      }),
      proposalsPdfRetrieve: build.query<
        ProposalsPdfRetrieveApiResponse,
        ProposalsPdfRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/proposals/${queryArg.id}/pdf` }),
        providesTags: ["proposals"],
      }),
      proposalsSendCreate: build.mutation<
        ProposalsSendCreateApiResponse,
        ProposalsSendCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/proposals/${queryArg.id}/send`,
          method: "POST",
          body: queryArg.sendDocumentRequest,
        }),
        invalidatesTags: ["proposals"],
      }),
      providersList: build.query<ProvidersListApiResponse, ProvidersListApiArg>(
        {
          query: (queryArg) => ({
            url: `/providers`,
            params: {
              cursor: queryArg.cursor,
              kind: queryArg.kind,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              search: queryArg.search,
            },
          }),
          providesTags: ["providers"],
        },
      ),
      providersCreate: build.mutation<
        ProvidersCreateApiResponse,
        ProvidersCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/providers`,
          method: "POST",
          body: queryArg.providerRequest,
        }),
        invalidatesTags: ["providers"],
      }),
      providersRetrieve: build.query<
        ProvidersRetrieveApiResponse,
        ProvidersRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/providers/${queryArg.id}` }),
        providesTags: ["providers"],
      }),
      providersPartialUpdate: build.mutation<
        ProvidersPartialUpdateApiResponse,
        ProvidersPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/providers/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedProviderRequest,
        }),
        invalidatesTags: ["providers"],
      }),
      providersDestroy: build.mutation<
        ProvidersDestroyApiResponse,
        ProvidersDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/providers/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["providers"],
      }),
      providersTestCreate: build.mutation<
        ProvidersTestCreateApiResponse,
        ProvidersTestCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/providers/${queryArg.id}/test`,
          method: "POST",
        }),
        invalidatesTags: ["providers"],
      }),
      publicBookingPagesBookingsCreate: build.mutation<
        PublicBookingPagesBookingsCreateApiResponse,
        PublicBookingPagesBookingsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/public/booking-pages/${queryArg.id}/bookings`,
          method: "POST",
          body: queryArg.bookingInputRequest,
        }),
        invalidatesTags: ["public"],
      }),
      publicBookingPagesSlotsRetrieve: build.query<
        PublicBookingPagesSlotsRetrieveApiResponse,
        PublicBookingPagesSlotsRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/public/booking-pages/${queryArg.id}/slots`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["public"],
      }),
      publicFormsSubmissionsCreate: build.mutation<
        PublicFormsSubmissionsCreateApiResponse,
        PublicFormsSubmissionsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/public/forms/${queryArg.id}/submissions`,
          method: "POST",
          body: queryArg.answersRequest,
        }),
        invalidatesTags: ["public"],
      }),
      publicWorkflowHooksCreate: build.mutation<
        PublicWorkflowHooksCreateApiResponse,
        PublicWorkflowHooksCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/public/workflow-hooks/${queryArg.token}`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["public"],
      }),
      readyRetrieve: build.query<ReadyRetrieveApiResponse, ReadyRetrieveApiArg>(
        {
          query: () => ({ url: `/ready` }),
          providesTags: ["ready"],
        },
      ),
      recordingsList: build.query<
        RecordingsListApiResponse,
        RecordingsListApiArg
      >({
        query: (queryArg) => ({
          url: `/recordings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            meetingId: queryArg.meetingId,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["recordings"],
      }),
      recordingsCreate: build.mutation<
        RecordingsCreateApiResponse,
        RecordingsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/recordings`,
          method: "POST",
          body: queryArg.recordingRequest,
        }),
        invalidatesTags: ["recordings"],
      }),
      recordingsRetrieve: build.query<
        RecordingsRetrieveApiResponse,
        RecordingsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/recordings/${queryArg.id}` }),
        providesTags: ["recordings"],
      }),
      recordingsDestroy: build.mutation<
        RecordingsDestroyApiResponse,
        RecordingsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/recordings/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["recordings"],
      }),
      recordingsRetryCreate: build.mutation<
        RecordingsRetryCreateApiResponse,
        RecordingsRetryCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/recordings/${queryArg.id}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["recordings"],
      }),
      regionsRetrieve: build.query<
        RegionsRetrieveApiResponse,
        RegionsRetrieveApiArg
      >({
        query: () => ({ url: `/regions` }),
        providesTags: ["regions"],
      }),
      reportsActivityRetrieve: build.query<
        ReportsActivityRetrieveApiResponse,
        ReportsActivityRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/activity`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsActivityRecordsRetrieve: build.query<
        ReportsActivityRecordsRetrieveApiResponse,
        ReportsActivityRecordsRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/activity/records`,
          params: {
            cursor: queryArg.cursor,
            from: queryArg["from"],
            kind: queryArg.kind,
            limit: queryArg.limit,
            to: queryArg.to,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsForecastRetrieve: build.query<
        ReportsForecastRetrieveApiResponse,
        ReportsForecastRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/forecast`,
          params: {
            from: queryArg["from"],
            pipelineId: queryArg.pipelineId,
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsForecastDealsList: build.query<
        ReportsForecastDealsListApiResponse,
        ReportsForecastDealsListApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/forecast/deals`,
          params: {
            closing: queryArg.closing,
            cursor: queryArg.cursor,
            from: queryArg["from"],
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            pipelineId: queryArg.pipelineId,
            stageId: queryArg.stageId,
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsFunnelRetrieve: build.query<
        ReportsFunnelRetrieveApiResponse,
        ReportsFunnelRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/funnel`,
          params: {
            from: queryArg["from"],
            pipelineId: queryArg.pipelineId,
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsFunnelDealsList: build.query<
        ReportsFunnelDealsListApiResponse,
        ReportsFunnelDealsListApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/funnel/deals`,
          params: {
            cursor: queryArg.cursor,
            from: queryArg["from"],
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            pipelineId: queryArg.pipelineId,
            stageId: queryArg.stageId,
            status: queryArg.status,
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsLeadsRetrieve: build.query<
        ReportsLeadsRetrieveApiResponse,
        ReportsLeadsRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/leads`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsOutcomesRetrieve: build.query<
        ReportsOutcomesRetrieveApiResponse,
        ReportsOutcomesRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/outcomes`,
          params: {
            from: queryArg["from"],
            pipelineId: queryArg.pipelineId,
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      reportsOutcomesDealsList: build.query<
        ReportsOutcomesDealsListApiResponse,
        ReportsOutcomesDealsListApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/outcomes/deals`,
          params: {
            cursor: queryArg.cursor,
            from: queryArg["from"],
            limit: queryArg.limit,
            lostReason: queryArg.lostReason,
            noLostReason: queryArg.noLostReason,
            ordering: queryArg.ordering,
            pipelineId: queryArg.pipelineId,
            status: queryArg.status,
            to: queryArg.to,
          },
        }),
        providesTags: ["reports"],
      }),
      savedFiltersList: build.query<
        SavedFiltersListApiResponse,
        SavedFiltersListApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["saved-filters"],
      }),
      savedFiltersCreate: build.mutation<
        SavedFiltersCreateApiResponse,
        SavedFiltersCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters`,
          method: "POST",
          body: queryArg.savedFilterRequest,
        }),
        invalidatesTags: ["saved-filters"],
      }),
      savedFiltersRetrieve: build.query<
        SavedFiltersRetrieveApiResponse,
        SavedFiltersRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/saved-filters/${queryArg.id}` }),
        providesTags: ["saved-filters"],
      }),
      savedFiltersPartialUpdate: build.mutation<
        SavedFiltersPartialUpdateApiResponse,
        SavedFiltersPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedSavedFilterRequest,
        }),
        invalidatesTags: ["saved-filters"],
      }),
      savedFiltersDestroy: build.mutation<
        SavedFiltersDestroyApiResponse,
        SavedFiltersDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["saved-filters"],
      }),
      savedRepliesList: build.query<
        SavedRepliesListApiResponse,
        SavedRepliesListApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["saved-replies"],
      }),
      savedRepliesCreate: build.mutation<
        SavedRepliesCreateApiResponse,
        SavedRepliesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies`,
          method: "POST",
          body: queryArg.savedReplyRequest,
        }),
        invalidatesTags: ["saved-replies"],
      }),
      savedRepliesRetrieve: build.query<
        SavedRepliesRetrieveApiResponse,
        SavedRepliesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/saved-replies/${queryArg.id}` }),
        providesTags: ["saved-replies"],
      }),
      savedRepliesPartialUpdate: build.mutation<
        SavedRepliesPartialUpdateApiResponse,
        SavedRepliesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedSavedReplyRequest,
        }),
        invalidatesTags: ["saved-replies"],
      }),
      savedRepliesDestroy: build.mutation<
        SavedRepliesDestroyApiResponse,
        SavedRepliesDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["saved-replies"],
      }),
      savedRepliesTextRetrieve: build.query<
        SavedRepliesTextRetrieveApiResponse,
        SavedRepliesTextRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-replies/${queryArg.id}/text`,
          params: {
            contactId: queryArg.contactId,
          },
        }),
        providesTags: ["saved-replies"],
      }),
      searchRetrieve: build.query<
        SearchRetrieveApiResponse,
        SearchRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/search`,
          params: {
            limit: queryArg.limit,
            query: queryArg.query,
            type: queryArg["type"],
          },
        }),
        providesTags: ["search"],
      }),
      sitesList: build.query<SitesListApiResponse, SitesListApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["sites"],
      }),
      sitesCreate: build.mutation<SitesCreateApiResponse, SitesCreateApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          method: "POST",
          body: queryArg.siteRequest,
        }),
        invalidatesTags: ["sites"],
      }),
      sitesRetrieve: build.query<SitesRetrieveApiResponse, SitesRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/sites/${queryArg.id}` }),
          providesTags: ["sites"],
        },
      ),
      sitesPartialUpdate: build.mutation<
        SitesPartialUpdateApiResponse,
        SitesPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedSiteRequest,
        }),
        invalidatesTags: ["sites"],
      }),
      sitesDestroy: build.mutation<SitesDestroyApiResponse, SitesDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/sites/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["sites"],
        },
      ),
      sitesDuplicateCreate: build.mutation<
        SitesDuplicateCreateApiResponse,
        SitesDuplicateCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.id}/duplicate`,
          method: "POST",
        }),
        invalidatesTags: ["sites"],
      }),
      sitesVerifyDomainCreate: build.mutation<
        SitesVerifyDomainCreateApiResponse,
        SitesVerifyDomainCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.id}/verify-domain`,
          method: "POST",
        }),
        invalidatesTags: ["sites"],
      }),
      submissionsRetrieve: build.query<
        SubmissionsRetrieveApiResponse,
        SubmissionsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/submissions/${queryArg.id}` }),
        providesTags: ["submissions"],
      }),
      submissionsDestroy: build.mutation<
        SubmissionsDestroyApiResponse,
        SubmissionsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/submissions/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["submissions"],
      }),
      suppressionsList: build.query<
        SuppressionsListApiResponse,
        SuppressionsListApiArg
      >({
        query: (queryArg) => ({
          url: `/suppressions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["suppressions"],
      }),
      suppressionsDestroy: build.mutation<
        SuppressionsDestroyApiResponse,
        SuppressionsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/suppressions/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["suppressions"],
      }),
      tagsList: build.query<TagsListApiResponse, TagsListApiArg>({
        query: (queryArg) => ({
          url: `/tags`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["tags"],
      }),
      tagsDeleteCreate: build.mutation<
        TagsDeleteCreateApiResponse,
        TagsDeleteCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/tags/delete`,
          method: "POST",
          body: queryArg.tagNameRequest,
        }),
        invalidatesTags: ["tags"],
      }),
      tagsRenameCreate: build.mutation<
        TagsRenameCreateApiResponse,
        TagsRenameCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/tags/rename`,
          method: "POST",
          body: queryArg.tagRenameRequest,
        }),
        invalidatesTags: ["tags"],
      }),
      tagsUsageRetrieve: build.query<
        TagsUsageRetrieveApiResponse,
        TagsUsageRetrieveApiArg
      >({
        query: (queryArg) => ({
          url: `/tags/usage`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
          },
        }),
        providesTags: ["tags"],
      }),
      tasksList: build.query<TasksListApiResponse, TasksListApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          params: {
            assigneeId: queryArg.assigneeId,
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            dealId: queryArg.dealId,
            done: queryArg.done,
            due: queryArg.due,
            dueBefore: queryArg.dueBefore,
            dueFrom: queryArg.dueFrom,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["tasks"],
      }),
      tasksCreate: build.mutation<TasksCreateApiResponse, TasksCreateApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          method: "POST",
          body: queryArg.taskRequest,
        }),
        invalidatesTags: ["tasks"],
      }),
      tasksRetrieve: build.query<TasksRetrieveApiResponse, TasksRetrieveApiArg>(
        {
          query: (queryArg) => ({ url: `/tasks/${queryArg.id}` }),
          providesTags: ["tasks"],
        },
      ),
      tasksPartialUpdate: build.mutation<
        TasksPartialUpdateApiResponse,
        TasksPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedTaskRequest,
        }),
        invalidatesTags: ["tasks"],
      }),
      tasksDestroy: build.mutation<TasksDestroyApiResponse, TasksDestroyApiArg>(
        {
          query: (queryArg) => ({
            url: `/tasks/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["tasks"],
        },
      ),
      tasksRestoreCreate: build.mutation<
        TasksRestoreCreateApiResponse,
        TasksRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["tasks"],
      }),
      threadsList: build.query<ThreadsListApiResponse, ThreadsListApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            assigneeId: queryArg.assigneeId,
            channel: queryArg.channel,
            contactId: queryArg.contactId,
            cursor: queryArg.cursor,
            kind: queryArg.kind,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            status: queryArg.status,
            unassigned: queryArg.unassigned,
            unread: queryArg.unread,
          },
        }),
        providesTags: ["threads"],
      }),
      threadsCreate: build.mutation<
        ThreadsCreateApiResponse,
        ThreadsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/threads`,
          method: "POST",
          body: queryArg.threadInputRequest,
        }),
        invalidatesTags: ["threads"],
      }),
      threadsMessagesList: build.query<
        ThreadsMessagesListApiResponse,
        ThreadsMessagesListApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["threads"],
      }),
      threadsMessagesCreate: build.mutation<
        ThreadsMessagesCreateApiResponse,
        ThreadsMessagesCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}/messages`,
          method: "POST",
          body: queryArg.messageInputRequest,
        }),
        invalidatesTags: ["threads"],
      }),
      threadsRetrieve: build.query<
        ThreadsRetrieveApiResponse,
        ThreadsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/threads/${queryArg.id}` }),
        providesTags: ["threads"],
      }),
      threadsPartialUpdate: build.mutation<
        ThreadsPartialUpdateApiResponse,
        ThreadsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedThreadRequest,
        }),
        invalidatesTags: ["threads"],
      }),
      threadsDestroy: build.mutation<
        ThreadsDestroyApiResponse,
        ThreadsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["threads"],
      }),
      threadsReadCreate: build.mutation<
        ThreadsReadCreateApiResponse,
        ThreadsReadCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}/read`,
          method: "POST",
        }),
        invalidatesTags: ["threads"],
      }),
      threadsUnreadCreate: build.mutation<
        ThreadsUnreadCreateApiResponse,
        ThreadsUnreadCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.id}/unread`,
          method: "POST",
        }),
        invalidatesTags: ["threads"],
      }),
      threadsUnreadCountRetrieve: build.query<
        ThreadsUnreadCountRetrieveApiResponse,
        ThreadsUnreadCountRetrieveApiArg
      >({
        query: () => ({ url: `/threads/unread-count` }),
        providesTags: ["threads"],
      }),
      trashContactsList: build.query<
        TrashContactsListApiResponse,
        TrashContactsListApiArg
      >({
        query: (queryArg) => ({
          url: `/trash/contacts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["trash"],
      }),
      trashDealsList: build.query<
        TrashDealsListApiResponse,
        TrashDealsListApiArg
      >({
        query: (queryArg) => ({
          url: `/trash/deals`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["trash"],
      }),
      trashTasksList: build.query<
        TrashTasksListApiResponse,
        TrashTasksListApiArg
      >({
        query: (queryArg) => ({
          url: `/trash/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["trash"],
      }),
      videoServerRetrieve: build.query<
        VideoServerRetrieveApiResponse,
        VideoServerRetrieveApiArg
      >({
        query: () => ({ url: `/video-server` }),
        providesTags: ["video-server"],
      }),
      videoServerUpdate: build.mutation<
        VideoServerUpdateApiResponse,
        VideoServerUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/video-server`,
          method: "PUT",
          body: queryArg.videoServerRequest,
        }),
        invalidatesTags: ["video-server"],
      }),
      webhookDeliveriesList: build.query<
        WebhookDeliveriesListApiResponse,
        WebhookDeliveriesListApiArg
      >({
        query: (queryArg) => ({
          url: `/webhook-deliveries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            status: queryArg.status,
            webhookId: queryArg.webhookId,
          },
        }),
        providesTags: ["webhook-deliveries"],
      }),
      webhookDeliveriesRetrieve: build.query<
        WebhookDeliveriesRetrieveApiResponse,
        WebhookDeliveriesRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/webhook-deliveries/${queryArg.id}` }),
        providesTags: ["webhook-deliveries"],
      }),
      webhookDeliveriesResendCreate: build.mutation<
        WebhookDeliveriesResendCreateApiResponse,
        WebhookDeliveriesResendCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/webhook-deliveries/${queryArg.id}/resend`,
          method: "POST",
        }),
        invalidatesTags: ["webhook-deliveries"],
      }),
      webhooksList: build.query<WebhooksListApiResponse, WebhooksListApiArg>({
        query: (queryArg) => ({
          url: `/webhooks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
          },
        }),
        providesTags: ["webhooks"],
      }),
      webhooksCreate: build.mutation<
        WebhooksCreateApiResponse,
        WebhooksCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks`,
          method: "POST",
          body: queryArg.webhookRequest,
        }),
        invalidatesTags: ["webhooks"],
      }),
      webhooksRetrieve: build.query<
        WebhooksRetrieveApiResponse,
        WebhooksRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/webhooks/${queryArg.id}` }),
        providesTags: ["webhooks"],
      }),
      webhooksPartialUpdate: build.mutation<
        WebhooksPartialUpdateApiResponse,
        WebhooksPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedWebhookRequest,
        }),
        invalidatesTags: ["webhooks"],
      }),
      webhooksDestroy: build.mutation<
        WebhooksDestroyApiResponse,
        WebhooksDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["webhooks"],
      }),
      webhooksSecretCreate: build.mutation<
        WebhooksSecretCreateApiResponse,
        WebhooksSecretCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${queryArg.id}/secret`,
          method: "POST",
        }),
        invalidatesTags: ["webhooks"],
      }),
      webhooksTestCreate: build.mutation<
        WebhooksTestCreateApiResponse,
        WebhooksTestCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/${queryArg.id}/test`,
          method: "POST",
        }),
        invalidatesTags: ["webhooks"],
      }),
      webhooksEventTypesRetrieve: build.query<
        WebhooksEventTypesRetrieveApiResponse,
        WebhooksEventTypesRetrieveApiArg
      >({
        query: () => ({ url: `/webhooks/event-types` }),
        providesTags: ["webhooks"],
      }),
      workflowCatalogRetrieve: build.query<
        WorkflowCatalogRetrieveApiResponse,
        WorkflowCatalogRetrieveApiArg
      >({
        query: () => ({ url: `/workflow-catalog` }),
        providesTags: ["workflow-catalog"],
      }),
      workflowChecksCreate: build.mutation<
        WorkflowChecksCreateApiResponse,
        WorkflowChecksCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflow-checks`,
          method: "POST",
          body: queryArg.workflowDefinitionRequest,
        }),
        invalidatesTags: ["workflow-checks"],
      }),
      workflowDraftsCreate: build.mutation<
        WorkflowDraftsCreateApiResponse,
        WorkflowDraftsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflow-drafts`,
          method: "POST",
          body: queryArg.workflowDescriptionRequest,
        }),
        invalidatesTags: ["workflow-drafts"],
      }),
      workflowDryRunsCreate: build.mutation<
        WorkflowDryRunsCreateApiResponse,
        WorkflowDryRunsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflow-dry-runs`,
          method: "POST",
          body: queryArg.workflowDryRunInputRequest,
        }),
        invalidatesTags: ["workflow-dry-runs"],
      }),
      workflowRunsRetrieve: build.query<
        WorkflowRunsRetrieveApiResponse,
        WorkflowRunsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/workflow-runs/${queryArg.id}` }),
        providesTags: ["workflow-runs"],
      }),
      workflowRunsResumeCreate: build.mutation<
        WorkflowRunsResumeCreateApiResponse,
        WorkflowRunsResumeCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflow-runs/${queryArg.id}/resume`,
          method: "POST",
        }),
        invalidatesTags: ["workflow-runs"],
      }),
      workflowRunsRetryCreate: build.mutation<
        WorkflowRunsRetryCreateApiResponse,
        WorkflowRunsRetryCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflow-runs/${queryArg.id}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["workflow-runs"],
      }),
      workflowRunsStopCreate: build.mutation<
        WorkflowRunsStopCreateApiResponse,
        WorkflowRunsStopCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflow-runs/${queryArg.id}/stop`,
          method: "POST",
        }),
        invalidatesTags: ["workflow-runs"],
      }),
      workflowsList: build.query<WorkflowsListApiResponse, WorkflowsListApiArg>(
        {
          query: (queryArg) => ({
            url: `/workflows`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              ordering: queryArg.ordering,
              search: queryArg.search,
            },
          }),
          providesTags: ["workflows"],
        },
      ),
      workflowsCreate: build.mutation<
        WorkflowsCreateApiResponse,
        WorkflowsCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflows`,
          method: "POST",
          body: queryArg.workflowRequest,
        }),
        invalidatesTags: ["workflows"],
      }),
      workflowsRunsList: build.query<
        WorkflowsRunsListApiResponse,
        WorkflowsRunsListApiArg
      >({
        query: (queryArg) => ({
          url: `/workflows/${queryArg.id}/runs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ordering: queryArg.ordering,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["workflows"],
      }),
      workflowsRetrieve: build.query<
        WorkflowsRetrieveApiResponse,
        WorkflowsRetrieveApiArg
      >({
        query: (queryArg) => ({ url: `/workflows/${queryArg.id}` }),
        providesTags: ["workflows"],
      }),
      workflowsPartialUpdate: build.mutation<
        WorkflowsPartialUpdateApiResponse,
        WorkflowsPartialUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflows/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedWorkflowRequest,
        }),
        invalidatesTags: ["workflows"],
      }),
      workflowsDestroy: build.mutation<
        WorkflowsDestroyApiResponse,
        WorkflowsDestroyApiArg
      >({
        query: (queryArg) => ({
          url: `/workflows/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["workflows"],
      }),
      workflowsReplaceUrlCreate: build.mutation<
        WorkflowsReplaceUrlCreateApiResponse,
        WorkflowsReplaceUrlCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflows/${queryArg.id}/replace-url`,
          method: "POST",
        }),
        invalidatesTags: ["workflows"],
      }),
      workflowsRestoreCreate: build.mutation<
        WorkflowsRestoreCreateApiResponse,
        WorkflowsRestoreCreateApiArg
      >({
        query: (queryArg) => ({
          url: `/workflows/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["workflows"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ActionsListApiResponse = /** status 200  */ ActionCatalog;
export type ActionsListApiArg = void;
export type ActionsOptionsListApiResponse = /** status 200  */ ActionOptionList;
export type ActionsOptionsListApiArg = {
  id?: string;
  kind:
    | "contact"
    | "deal"
    | "task"
    | "invoice"
    | "stage"
    | "member"
    | "course"
    | "webhook";
  search?: string;
};
export type AiCampaignTextCreateApiResponse = /** status 200  */ CampaignDraft;
export type AiCampaignTextCreateApiArg = {
  campaignBriefRequest: CampaignBriefRequest;
};
export type CommandsPreviewApiResponse = /** status 200  */ CommandPreview;
export type CommandsPreviewApiArg = {
  commandInputRequest: CommandInputRequest;
};
export type CommandsConfirmApiResponse = /** status 200  */ CommandOutcome;
export type CommandsConfirmApiArg = {
  id: string;
  commandConfirmationRequest: CommandConfirmationRequest;
};
export type CommandsHintsApiResponse = /** status 200  */ CommandHints;
export type CommandsHintsApiArg = void;
export type AiContactsSummaryCreateApiResponse =
  /** status 200  */ ContactSummaryDraft;
export type AiContactsSummaryCreateApiArg = {
  id: string;
};
export type AiCourseOutlineCreateApiResponse =
  /** status 200  */ CourseOutlineDraft;
export type AiCourseOutlineCreateApiArg = {
  draftBriefRequest: DraftBriefRequest;
};
export type AiMeetingsSummaryCreateApiResponse =
  /** status 200  */ MeetingSummaryDraft;
export type AiMeetingsSummaryCreateApiArg = {
  id: string;
};
export type AiProposalTextCreateApiResponse = /** status 200  */ ProposalDraft;
export type AiProposalTextCreateApiArg = {
  proposalBriefRequest: ProposalBriefRequest;
};
export type AiSettingsRetrieveApiResponse = /** status 200  */ AiSettings;
export type AiSettingsRetrieveApiArg = void;
export type AiSettingsPartialUpdateApiResponse = /** status 200  */ AiSettings;
export type AiSettingsPartialUpdateApiArg = {
  patchedAiSettingsRequest: PatchedAiSettingsRequest;
};
export type AiThreadsReplyCreateApiResponse = /** status 200  */ ReplyDraft;
export type AiThreadsReplyCreateApiArg = {
  id: string;
  replyBriefRequest: ReplyBriefRequest;
};
export type ApiKeysListApiResponse = /** status 200  */ PaginatedApiKeyList;
export type ApiKeysListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type ApiKeysCreateApiResponse = /** status 201  */ NewApiKey;
export type ApiKeysCreateApiArg = {
  apiKeyRequest: ApiKeyRequest;
};
export type ApiKeysRetrieveApiResponse = /** status 200  */ ApiKey;
export type ApiKeysRetrieveApiArg = {
  id: string;
};
export type ApiKeysDestroyApiResponse = unknown;
export type ApiKeysDestroyApiArg = {
  id: string;
};
export type AttachmentsListApiResponse =
  /** status 200  */ PaginatedAttachmentList;
export type AttachmentsListApiArg = {
  contactId?: string;
  cursor?: string;
  dealId?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type AttachmentsCreateApiResponse = /** status 201  */ Attachment;
export type AttachmentsCreateApiArg = {
  attachmentRequest: AttachmentRequest;
};
export type AttachmentsRetrieveApiResponse = /** status 200  */ Attachment;
export type AttachmentsRetrieveApiArg = {
  id: string;
};
export type AttachmentsPartialUpdateApiResponse = /** status 200  */ Attachment;
export type AttachmentsPartialUpdateApiArg = {
  id: string;
  patchedAttachmentRequest: PatchedAttachmentRequest;
};
export type AttachmentsDestroyApiResponse = unknown;
export type AttachmentsDestroyApiArg = {
  id: string;
};
export type AuditLogListApiResponse =
  /** status 200  */ PaginatedAuditEntryList;
export type AuditLogListApiArg = {
  actorId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  /** Multiple values may be separated by commas. */
  resource?: string[];
  search?: string;
};
export type AuthGoogleCreateApiResponse = /** status 200  */ SessionToken;
export type AuthGoogleCreateApiArg = {
  googleProofRequest: GoogleProofRequest;
};
export type AuthLogoutCreateApiResponse = unknown;
export type AuthLogoutCreateApiArg = void;
export type AuthMagicCreateApiResponse = unknown;
export type AuthMagicCreateApiArg = {
  magicLinkRequest: MagicLinkRequest;
};
export type AuthMagicVerifyCreateApiResponse = /** status 200  */ SessionToken;
export type AuthMagicVerifyCreateApiArg = {
  magicLinkProofRequest: MagicLinkProofRequest;
};
export type AuthOptionsRetrieveApiResponse = /** status 200  */ SignInOptions;
export type AuthOptionsRetrieveApiArg = void;
export type AuthReauthenticationCreateApiResponse =
  /** status 200  */ Reauthentication;
export type AuthReauthenticationCreateApiArg = void;
export type AuthReauthenticationVerifyCreateApiResponse = unknown;
export type AuthReauthenticationVerifyCreateApiArg = {
  codeRequest: CodeRequest;
};
export type AuthRenewCreateApiResponse = /** status 200  */ SessionToken;
export type AuthRenewCreateApiArg = void;
export type BookingPagesListApiResponse =
  /** status 200  */ PaginatedBookingPageList;
export type BookingPagesListApiArg = {
  cursor?: string;
  enabled?: boolean;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  ownerId?: string;
  search?: string;
};
export type BookingPagesCreateApiResponse = /** status 201  */ BookingPage;
export type BookingPagesCreateApiArg = {
  bookingPageRequest: BookingPageRequest;
};
export type BookingPagesRetrieveApiResponse = /** status 200  */ BookingPage;
export type BookingPagesRetrieveApiArg = {
  id: string;
};
export type BookingPagesPartialUpdateApiResponse =
  /** status 200  */ BookingPage;
export type BookingPagesPartialUpdateApiArg = {
  id: string;
  patchedBookingPageRequest: PatchedBookingPageRequest;
};
export type BookingPagesDestroyApiResponse = unknown;
export type BookingPagesDestroyApiArg = {
  id: string;
};
export type BulkActionsListApiResponse =
  /** status 200  */ PaginatedBulkActionList;
export type BulkActionsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  status?: "failed" | "ready" | "running";
  userId?: string;
};
export type BulkActionsCreateApiResponse = /** status 201  */ BulkAction;
export type BulkActionsCreateApiArg = {
  bulkActionInputRequest: BulkActionInputRequest;
};
export type BulkActionsRetrieveApiResponse = /** status 200  */ BulkAction;
export type BulkActionsRetrieveApiArg = {
  id: string;
};
export type BulkActionsCsvRetrieveApiResponse = /** status 200  */ Blob;
export type BulkActionsCsvRetrieveApiArg = {
  id: string;
};
export type BulkActionsUndoCreateApiResponse = /** status 201  */ BulkAction;
export type BulkActionsUndoCreateApiArg = {
  id: string;
};
export type BusyTimesListApiResponse = /** status 200  */ PaginatedBusyTimeList;
export type BusyTimesListApiArg = {
  cursor?: string;
  endsAfter?: string;
  limit?: number;
  ordering?: "startAt" | "-startAt";
  startsBefore?: string;
  userId?: string;
};
export type CalendarFeedRetrieveApiResponse = /** status 200  */ CalendarFeed;
export type CalendarFeedRetrieveApiArg = void;
export type CalendarFeedCreateApiResponse = /** status 201  */ CalendarFeed;
export type CalendarFeedCreateApiArg = void;
export type CalendarFeedDestroyApiResponse = unknown;
export type CalendarFeedDestroyApiArg = void;
export type CallsListApiResponse = /** status 200  */ PaginatedCallList;
export type CallsListApiArg = {
  contactId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type CallsCreateApiResponse = /** status 201  */ Call;
export type CallsCreateApiArg = {
  callRequest: CallRequest;
};
export type CallsRetrieveApiResponse = /** status 200  */ Call;
export type CallsRetrieveApiArg = {
  id: string;
};
export type CallsPartialUpdateApiResponse = /** status 200  */ Call;
export type CallsPartialUpdateApiArg = {
  id: string;
  patchedCallRequest: PatchedCallRequest;
};
export type CallsDestroyApiResponse = unknown;
export type CallsDestroyApiArg = {
  id: string;
};
export type CallsDialCreateApiResponse = unknown;
export type CallsDialCreateApiArg = {
  dialRequest: DialRequest;
};
export type CampaignsListApiResponse = /** status 200  */ PaginatedCampaignList;
export type CampaignsListApiArg = {
  channel?: "email" | "sms";
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt" | "updatedAt" | "-updatedAt";
  search?: string;
  status?:
    | "canceled"
    | "draft"
    | "failed"
    | "paused"
    | "scheduled"
    | "sending"
    | "sent";
};
export type CampaignsCreateApiResponse = /** status 201  */ Campaign;
export type CampaignsCreateApiArg = {
  campaignRequest: CampaignRequest;
};
export type CampaignsRecipientsListApiResponse =
  /** status 200  */ PaginatedCampaignRecipientList;
export type CampaignsRecipientsListApiArg = {
  cursor?: string;
  id: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  stat?:
    | "bounced"
    | "clicked"
    | "delivered"
    | "failed"
    | "opened"
    | "pending"
    | "sent"
    | "skipped"
    | "unknown"
    | "unsubscribed";
};
export type CampaignsTestCreateApiResponse = /** status 200  */ CampaignTest;
export type CampaignsTestCreateApiArg = {
  id: string;
  campaignTestRequest: CampaignTestRequest;
};
export type CampaignsRetrieveApiResponse = /** status 200  */ Campaign;
export type CampaignsRetrieveApiArg = {
  id: string;
};
export type CampaignsPartialUpdateApiResponse = /** status 200  */ Campaign;
export type CampaignsPartialUpdateApiArg = {
  id: string;
  patchedCampaignRequest: PatchedCampaignRequest;
};
export type CampaignsDestroyApiResponse = unknown;
export type CampaignsDestroyApiArg = {
  id: string;
};
export type CampaignsCancelCreateApiResponse = /** status 200  */ Campaign;
export type CampaignsCancelCreateApiArg = {
  id: string;
};
export type CampaignsDuplicateCreateApiResponse = /** status 201  */ Campaign;
export type CampaignsDuplicateCreateApiArg = {
  id: string;
};
export type CampaignsPauseCreateApiResponse = /** status 200  */ Campaign;
export type CampaignsPauseCreateApiArg = {
  id: string;
};
export type CampaignsPreviewRetrieveApiResponse =
  /** status 200  */ CampaignPreview;
export type CampaignsPreviewRetrieveApiArg = {
  id: string;
};
export type CampaignsRestoreCreateApiResponse = /** status 200  */ Campaign;
export type CampaignsRestoreCreateApiArg = {
  id: string;
};
export type CampaignsResumeCreateApiResponse = /** status 200  */ Campaign;
export type CampaignsResumeCreateApiArg = {
  id: string;
};
export type CampaignsRetryCreateApiResponse = /** status 200  */ Campaign;
export type CampaignsRetryCreateApiArg = {
  id: string;
};
export type CampaignsScheduleCreateApiResponse = /** status 200  */ Campaign;
export type CampaignsScheduleCreateApiArg = {
  id: string;
  campaignScheduleRequest: CampaignScheduleRequest;
};
export type CampaignsAudienceRetrieveApiResponse =
  /** status 200  */ CampaignAudience;
export type CampaignsAudienceRetrieveApiArg = {
  channel: "email" | "sms";
  tag: string;
};
export type CampaignsTemplatesRetrieveApiResponse =
  /** status 200  */ CampaignTemplateList;
export type CampaignsTemplatesRetrieveApiArg = void;
export type CatalogItemsListApiResponse =
  /** status 200  */ PaginatedCatalogItemList;
export type CatalogItemsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "desc" | "-desc";
  search?: string;
};
export type CatalogItemsCreateApiResponse = /** status 201  */ CatalogItem;
export type CatalogItemsCreateApiArg = {
  catalogItemRequest: CatalogItemRequest;
};
export type CatalogItemsRetrieveApiResponse = /** status 200  */ CatalogItem;
export type CatalogItemsRetrieveApiArg = {
  id: string;
};
export type CatalogItemsPartialUpdateApiResponse =
  /** status 200  */ CatalogItem;
export type CatalogItemsPartialUpdateApiArg = {
  id: string;
  patchedCatalogItemRequest: PatchedCatalogItemRequest;
};
export type CatalogItemsDestroyApiResponse = unknown;
export type CatalogItemsDestroyApiArg = {
  id: string;
};
export type CertificatesListApiResponse =
  /** status 200  */ PaginatedCertificateList;
export type CertificatesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type CertificatesRetrieveApiResponse = /** status 200  */ Certificate;
export type CertificatesRetrieveApiArg = {
  id: string;
};
export type CertificatesRevokeCreateApiResponse =
  /** status 200  */ Certificate;
export type CertificatesRevokeCreateApiArg = {
  id: string;
};
export type CompaniesSummaryRetrieveApiResponse =
  /** status 200  */ CompanySummary;
export type CompaniesSummaryRetrieveApiArg = {
  name: string;
};
export type ContactImportsListApiResponse =
  /** status 200  */ PaginatedContactImportSummaryList;
export type ContactImportsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type ContactImportsCreateApiResponse = /** status 201  */ ContactImport;
export type ContactImportsCreateApiArg = {
  importUploadRequest: ImportUploadRequest;
};
export type ContactImportsRetrieveApiResponse =
  /** status 200  */ ContactImport;
export type ContactImportsRetrieveApiArg = {
  id: string;
};
export type ContactImportsPreviewCreateApiResponse =
  /** status 200  */ ContactImport;
export type ContactImportsPreviewCreateApiArg = {
  id: string;
  importOptionsRequest: ImportOptionsRequest;
};
export type ContactImportsStartCreateApiResponse =
  /** status 200  */ ContactImport;
export type ContactImportsStartCreateApiArg = {
  id: string;
  importOptionsRequest: ImportOptionsRequest;
};
export type ContactImportsStopCreateApiResponse =
  /** status 200  */ ContactImport;
export type ContactImportsStopCreateApiArg = {
  id: string;
};
export type ContactsListApiResponse = /** status 200  */ PaginatedContactList;
export type ContactsListApiArg = {
  activeWithinDays?: number;
  /** Ignores case and accents. */
  company?: string;
  /** Inclusive. */
  createdAfter?: string;
  /** Exclusive. */
  createdBefore?: string;
  cursor?: string;
  /** A JSON list of conditions on custom fields: [{"key", "operator", "value"}]. */
  custom?: string;
  hot?: boolean;
  inactiveForDays?: number;
  limit?: number;
  noSource?: boolean;
  ordering?:
    | "name"
    | "-name"
    | "score"
    | "-score"
    | "updatedAt"
    | "-updatedAt"
    | "createdAt"
    | "-createdAt";
  ownerId?: string;
  scoreMax?: number;
  scoreMin?: number;
  search?: string;
  source?: string;
  tag?: string;
  tags?: string[];
  unowned?: boolean;
};
export type ContactsCreateApiResponse = /** status 201  */ Contact;
export type ContactsCreateApiArg = {
  contactRequest: ContactRequest;
};
export type ContactsEraseCreateApiResponse = unknown;
export type ContactsEraseCreateApiArg = {
  id: string;
};
export type ContactsMergeCreateApiResponse = /** status 200  */ Contact;
export type ContactsMergeCreateApiArg = {
  id: string;
  mergeRequest: MergeRequest;
};
export type ContactsMergePreviewRetrieveApiResponse =
  /** status 200  */ MergePreview;
export type ContactsMergePreviewRetrieveApiArg = {
  id: string;
  /** The contact that ceases to exist. */
  sourceId: string;
};
export type ContactsPortalInvitationRetrieveApiResponse =
  /** status 200  */ PortalAccess;
export type ContactsPortalInvitationRetrieveApiArg = {
  id: string;
};
export type ContactsPortalInvitationCreateApiResponse =
  /** status 201  */ PortalAccess;
export type ContactsPortalInvitationCreateApiArg = {
  id: string;
};
export type ContactsPortalInvitationDestroyApiResponse = unknown;
export type ContactsPortalInvitationDestroyApiArg = {
  id: string;
};
export type ContactsPortalThreadCreateApiResponse =
  /** status 200  */ PortalThread;
export type ContactsPortalThreadCreateApiArg = {
  id: string;
};
export type ContactsTimelineListApiResponse =
  /** status 200  */ PaginatedTimelineEntryList;
export type ContactsTimelineListApiArg = {
  cursor?: string;
  id: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
};
export type ContactsRetrieveApiResponse = /** status 200  */ Contact;
export type ContactsRetrieveApiArg = {
  id: string;
};
export type ContactsPartialUpdateApiResponse = /** status 200  */ Contact;
export type ContactsPartialUpdateApiArg = {
  id: string;
  patchedContactRequest: PatchedContactRequest;
};
export type ContactsDestroyApiResponse = unknown;
export type ContactsDestroyApiArg = {
  id: string;
};
export type ContactsRestoreCreateApiResponse = /** status 200  */ Contact;
export type ContactsRestoreCreateApiArg = {
  id: string;
};
export type ContactsCountRetrieveApiResponse = /** status 200  */ Count;
export type ContactsCountRetrieveApiArg = {
  activeWithinDays?: number;
  /** Ignores case and accents. */
  company?: string;
  /** Inclusive. */
  createdAfter?: string;
  /** Exclusive. */
  createdBefore?: string;
  /** A JSON list of conditions on custom fields: [{"key", "operator", "value"}]. */
  custom?: string;
  hot?: boolean;
  inactiveForDays?: number;
  noSource?: boolean;
  ownerId?: string;
  scoreMax?: number;
  scoreMin?: number;
  search?: string;
  source?: string;
  tag?: string;
  tags?: string[];
  unowned?: boolean;
};
export type ContactsSourcesRetrieveApiResponse =
  /** status 200  */ ContactSources;
export type ContactsSourcesRetrieveApiArg = void;
export type ContractsListApiResponse = /** status 200  */ PaginatedContractList;
export type ContractsListApiArg = {
  contactId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  status?: "sent" | "signed" | "withdrawn";
};
export type ContractsCreateApiResponse = /** status 201  */ Contract;
export type ContractsCreateApiArg = {
  contractRequest: ContractRequest;
};
export type ContractsRetrieveApiResponse = /** status 200  */ Contract;
export type ContractsRetrieveApiArg = {
  id: string;
};
export type ContractsRemindCreateApiResponse = /** status 200  */ Contract;
export type ContractsRemindCreateApiArg = {
  id: string;
};
export type ContractsWithdrawCreateApiResponse = /** status 200  */ Contract;
export type ContractsWithdrawCreateApiArg = {
  id: string;
};
export type CoursesListApiResponse = /** status 200  */ PaginatedCourseList;
export type CoursesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  published?: boolean;
  search?: string;
};
export type CoursesCreateApiResponse = /** status 201  */ Course;
export type CoursesCreateApiArg = {
  courseRequest: CourseRequest;
};
export type CoursesRetrieveApiResponse = /** status 200  */ Course;
export type CoursesRetrieveApiArg = {
  id: string;
};
export type CoursesPartialUpdateApiResponse = /** status 200  */ Course;
export type CoursesPartialUpdateApiArg = {
  id: string;
  patchedCourseRequest: PatchedCourseRequest;
};
export type CoursesDestroyApiResponse = unknown;
export type CoursesDestroyApiArg = {
  id: string;
};
export type CoursesEnrollTagCreateApiResponse =
  /** status 200  */ TagEnrollmentResult;
export type CoursesEnrollTagCreateApiArg = {
  id: string;
  tagEnrollmentRequest: TagEnrollmentRequest;
};
export type CustomFieldsListApiResponse =
  /** status 200  */ PaginatedCustomFieldList;
export type CustomFieldsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "order" | "-order";
  recordType?: "contact" | "deal";
};
export type CustomFieldsCreateApiResponse = /** status 201  */ CustomField;
export type CustomFieldsCreateApiArg = {
  customFieldRequest: CustomFieldRequest;
};
export type CustomFieldsRetrieveApiResponse = /** status 200  */ CustomField;
export type CustomFieldsRetrieveApiArg = {
  id: string;
};
export type CustomFieldsPartialUpdateApiResponse =
  /** status 200  */ CustomField;
export type CustomFieldsPartialUpdateApiArg = {
  id: string;
  patchedCustomFieldRequest: PatchedCustomFieldRequest;
};
export type CustomFieldsDestroyApiResponse = unknown;
export type CustomFieldsDestroyApiArg = {
  id: string;
};
export type CustomFieldsReorderCreateApiResponse = unknown;
export type CustomFieldsReorderCreateApiArg = {
  customFieldOrderRequest: CustomFieldOrderRequest;
};
export type DealImportsListApiResponse =
  /** status 200  */ PaginatedDealImportSummaryList;
export type DealImportsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type DealImportsCreateApiResponse = /** status 201  */ DealImport;
export type DealImportsCreateApiArg = {
  importUploadRequest: ImportUploadRequest;
};
export type DealImportsRetrieveApiResponse = /** status 200  */ DealImport;
export type DealImportsRetrieveApiArg = {
  id: string;
};
export type DealImportsPreviewCreateApiResponse = /** status 200  */ DealImport;
export type DealImportsPreviewCreateApiArg = {
  id: string;
  dealImportOptionsRequest: DealImportOptionsRequest;
};
export type DealImportsStartCreateApiResponse = /** status 200  */ DealImport;
export type DealImportsStartCreateApiArg = {
  id: string;
  dealImportOptionsRequest: DealImportOptionsRequest;
};
export type DealImportsStopCreateApiResponse = /** status 200  */ DealImport;
export type DealImportsStopCreateApiArg = {
  id: string;
};
export type DealsListApiResponse = /** status 200  */ PaginatedDealList;
export type DealsListApiArg = {
  company?: string;
  contactId?: string;
  cursor?: string;
  /** A JSON list of conditions on custom fields: [{"key", "operator", "value"}]. */
  custom?: string;
  limit?: number;
  ordering?: "updatedAt" | "-updatedAt" | "stageEnteredAt" | "-stageEnteredAt";
  ownerId?: string;
  pipelineId?: string;
  search?: string;
  stageId?: string;
  status?: "lost" | "open" | "won";
};
export type DealsCreateApiResponse = /** status 201  */ Deal;
export type DealsCreateApiArg = {
  dealRequest: DealRequest;
};
export type DealsRetrieveApiResponse = /** status 200  */ Deal;
export type DealsRetrieveApiArg = {
  id: string;
};
export type DealsPartialUpdateApiResponse = /** status 200  */ Deal;
export type DealsPartialUpdateApiArg = {
  id: string;
  patchedDealRequest: PatchedDealRequest;
};
export type DealsDestroyApiResponse = unknown;
export type DealsDestroyApiArg = {
  id: string;
};
export type DealsRestoreCreateApiResponse = /** status 200  */ Deal;
export type DealsRestoreCreateApiArg = {
  id: string;
};
export type DealsLostReasonsRetrieveApiResponse =
  /** status 200  */ LostReasons;
export type DealsLostReasonsRetrieveApiArg = void;
export type DuplicatesRetrieveApiResponse =
  /** status 200  */ DuplicatePairPage;
export type DuplicatesRetrieveApiArg = {
  cursor?: string;
  limit?: number;
};
export type DuplicatesDistinctUpdateApiResponse = unknown;
export type DuplicatesDistinctUpdateApiArg = {
  id: string;
  otherId: string;
};
export type DuplicatesDistinctDestroyApiResponse = unknown;
export type DuplicatesDistinctDestroyApiArg = {
  id: string;
  otherId: string;
};
export type DuplicatesMatchesRetrieveApiResponse =
  /** status 200  */ ContactMatchList;
export type DuplicatesMatchesRetrieveApiArg = {
  company?: string;
  email?: string;
  firstName?: string;
  lastName?: string;
  phone?: string;
};
export type EnrollmentsListApiResponse =
  /** status 200  */ PaginatedEnrollmentList;
export type EnrollmentsListApiArg = {
  contactId?: string;
  courseId?: string;
  cursor?: string;
  limit?: number;
  maxProgress?: number;
  minProgress?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type EnrollmentsCreateApiResponse = /** status 201  */ Enrollment;
export type EnrollmentsCreateApiArg = {
  enrollmentRequest: EnrollmentRequest;
};
export type EnrollmentsRetrieveApiResponse = /** status 200  */ Enrollment;
export type EnrollmentsRetrieveApiArg = {
  id: string;
};
export type EnrollmentsDestroyApiResponse = unknown;
export type EnrollmentsDestroyApiArg = {
  id: string;
};
export type EnrollmentsCertificateCreateApiResponse =
  /** status 201  */ Certificate;
export type EnrollmentsCertificateCreateApiArg = {
  id: string;
};
export type EnrollmentsInvitationCreateApiResponse =
  /** status 200  */ Enrollment;
export type EnrollmentsInvitationCreateApiArg = {
  id: string;
};
export type ExpensesListApiResponse = /** status 200  */ PaginatedExpenseList;
export type ExpensesListApiArg = {
  category?:
    | "advertising"
    | "contractors"
    | "equipment"
    | "fees"
    | "meals"
    | "office"
    | "other"
    | "software"
    | "travel";
  cursor?: string;
  limit?: number;
  ordering?: "date" | "-date";
  search?: string;
};
export type ExpensesCreateApiResponse = /** status 201  */ Expense;
export type ExpensesCreateApiArg = {
  expenseRequest: ExpenseRequest;
};
export type ExpensesRetrieveApiResponse = /** status 200  */ Expense;
export type ExpensesRetrieveApiArg = {
  id: string;
};
export type ExpensesPartialUpdateApiResponse = /** status 200  */ Expense;
export type ExpensesPartialUpdateApiArg = {
  id: string;
  patchedExpenseRequest: PatchedExpenseRequest;
};
export type ExpensesDestroyApiResponse = unknown;
export type ExpensesDestroyApiArg = {
  id: string;
};
export type ExpensesRestoreCreateApiResponse = /** status 200  */ Expense;
export type ExpensesRestoreCreateApiArg = {
  id: string;
};
export type ExportsListApiResponse = /** status 200  */ PaginatedExportJobList;
export type ExportsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type ExportsCreateApiResponse = /** status 201  */ ExportJob;
export type ExportsCreateApiArg = void;
export type ExportsRetrieveApiResponse = /** status 200  */ ExportJob;
export type ExportsRetrieveApiArg = {
  id: string;
};
export type FilesCreateApiResponse = /** status 201  */ File;
export type FilesCreateApiArg = {
  uploadRequest: UploadRequest;
};
export type FilesRetrieveApiResponse = /** status 200  */ File;
export type FilesRetrieveApiArg = {
  id: string;
};
export type FilesUsageRetrieveApiResponse = /** status 200  */ StorageUsage;
export type FilesUsageRetrieveApiArg = void;
export type FinanceCsvRetrieveApiResponse = /** status 200  */ Blob;
export type FinanceCsvRetrieveApiArg = {
  from?: string;
  kind: "invoices" | "payments" | "expenses";
  to?: string;
};
export type FinanceSettingsRetrieveApiResponse =
  /** status 200  */ FinanceSettings;
export type FinanceSettingsRetrieveApiArg = void;
export type FinanceSettingsPartialUpdateApiResponse =
  /** status 200  */ FinanceSettings;
export type FinanceSettingsPartialUpdateApiArg = {
  patchedFinanceSettingsRequest: PatchedFinanceSettingsRequest;
};
export type FinanceSummaryRetrieveApiResponse =
  /** status 200  */ FinanceSummary;
export type FinanceSummaryRetrieveApiArg = {
  from?: string;
  to?: string;
};
export type FormsListApiResponse = /** status 200  */ PaginatedFormList;
export type FormsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt" | "name" | "-name";
  search?: string;
};
export type FormsCreateApiResponse = /** status 201  */ Form;
export type FormsCreateApiArg = {
  formRequest: FormRequest;
};
export type FormsSubmissionsListApiResponse =
  /** status 200  */ PaginatedSubmissionList;
export type FormsSubmissionsListApiArg = {
  cursor?: string;
  id: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type FormsRetrieveApiResponse = /** status 200  */ Form;
export type FormsRetrieveApiArg = {
  id: string;
};
export type FormsPartialUpdateApiResponse = /** status 200  */ Form;
export type FormsPartialUpdateApiArg = {
  id: string;
  patchedFormRequest: PatchedFormRequest;
};
export type FormsDestroyApiResponse = unknown;
export type FormsDestroyApiArg = {
  id: string;
};
export type FormsCsvRetrieveApiResponse = /** status 200  */ string;
export type FormsCsvRetrieveApiArg = {
  id: string;
};
export type FormsCsvLinkRetrieveApiResponse = /** status 200  */ CsvLink;
export type FormsCsvLinkRetrieveApiArg = {
  id: string;
};
export type FormsRestoreCreateApiResponse = /** status 200  */ Form;
export type FormsRestoreCreateApiArg = {
  id: string;
};
export type HealthRetrieveApiResponse = /** status 200  */ Health;
export type HealthRetrieveApiArg = void;
export type HomeRetrieveApiResponse = /** status 200  */ Home;
export type HomeRetrieveApiArg = void;
export type HomeDismissChecklistCreateApiResponse = unknown;
export type HomeDismissChecklistCreateApiArg = void;
export type InvoicesListApiResponse = /** status 200  */ PaginatedInvoiceList;
export type InvoicesListApiArg = {
  contactId?: string;
  cursor?: string;
  dealId?: string;
  isUnpaid?: boolean;
  limit?: number;
  ordering?: "createdAt" | "-createdAt" | "dueDate" | "-dueDate";
  search?: string;
  status?: "draft" | "overdue" | "paid" | "sent" | "void";
};
export type InvoicesCreateApiResponse = /** status 201  */ Invoice;
export type InvoicesCreateApiArg = {
  invoiceRequest: InvoiceRequest;
};
export type InvoicesRetrieveApiResponse = /** status 200  */ Invoice;
export type InvoicesRetrieveApiArg = {
  id: string;
};
export type InvoicesPartialUpdateApiResponse = /** status 200  */ Invoice;
export type InvoicesPartialUpdateApiArg = {
  id: string;
  patchedInvoiceRequest: PatchedInvoiceRequest;
};
export type InvoicesDestroyApiResponse = unknown;
export type InvoicesDestroyApiArg = {
  id: string;
};
export type InvoicesDuplicateCreateApiResponse = /** status 201  */ Invoice;
export type InvoicesDuplicateCreateApiArg = {
  id: string;
  duplicateInvoiceRequest: DuplicateInvoiceRequest;
};
export type InvoicesPdfRetrieveApiResponse = /** status 200  */ Blob;
export type InvoicesPdfRetrieveApiArg = {
  id: string;
};
export type InvoicesSendCreateApiResponse = /** status 200  */ Invoice;
export type InvoicesSendCreateApiArg = {
  id: string;
  sendDocumentRequest: SendDocumentRequest;
};
export type LearningCertificatesListApiResponse =
  /** status 200  */ PaginatedCertificateList;
export type LearningCertificatesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type LearningCertificatesRetrieveApiResponse =
  /** status 200  */ Certificate;
export type LearningCertificatesRetrieveApiArg = {
  id: string;
};
export type LearningEnrollmentsListApiResponse =
  /** status 200  */ PaginatedLearningEnrollmentList;
export type LearningEnrollmentsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type LearningEnrollmentsRetrieveApiResponse =
  /** status 200  */ LearningEnrollment;
export type LearningEnrollmentsRetrieveApiArg = {
  id: string;
};
export type LearningEnrollmentsPartialUpdateApiResponse =
  /** status 200  */ LearningEnrollment;
export type LearningEnrollmentsPartialUpdateApiArg = {
  id: string;
  patchedLessonCompletionRequest: PatchedLessonCompletionRequest;
};
export type LearningLessonsRetrieveApiResponse =
  /** status 200  */ LearningLesson;
export type LearningLessonsRetrieveApiArg = {
  id: string;
};
export type LearningLessonsAttemptsCreateApiResponse =
  /** status 200  */ QuizResult;
export type LearningLessonsAttemptsCreateApiArg = {
  id: string;
  quizAttemptRequest: QuizAttemptRequest;
};
export type LessonsListApiResponse = /** status 200  */ PaginatedLessonList;
export type LessonsListApiArg = {
  courseId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "order" | "-order" | "createdAt" | "-createdAt";
  search?: string;
};
export type LessonsCreateApiResponse = /** status 201  */ Lesson;
export type LessonsCreateApiArg = {
  lessonRequest: LessonRequest;
};
export type LessonsRetrieveApiResponse = /** status 200  */ Lesson;
export type LessonsRetrieveApiArg = {
  id: string;
};
export type LessonsPartialUpdateApiResponse = /** status 200  */ Lesson;
export type LessonsPartialUpdateApiArg = {
  id: string;
  patchedLessonRequest: PatchedLessonRequest;
};
export type LessonsDestroyApiResponse = unknown;
export type LessonsDestroyApiArg = {
  id: string;
};
export type LinkedCalendarsListApiResponse =
  /** status 200  */ PaginatedLinkedCalendarList;
export type LinkedCalendarsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type LinkedCalendarsCreateApiResponse =
  /** status 201  */ LinkedCalendar;
export type LinkedCalendarsCreateApiArg = {
  linkedCalendarRequest: LinkedCalendarRequestWrite;
};
export type LinkedCalendarsRetrieveApiResponse =
  /** status 200  */ LinkedCalendar;
export type LinkedCalendarsRetrieveApiArg = {
  id: string;
};
export type LinkedCalendarsDestroyApiResponse = unknown;
export type LinkedCalendarsDestroyApiArg = {
  id: string;
};
export type LinkedCalendarsSyncCreateApiResponse =
  /** status 200  */ LinkedCalendar;
export type LinkedCalendarsSyncCreateApiArg = {
  id: string;
};
export type MailboxRetrieveApiResponse = /** status 200  */ Mailbox;
export type MailboxRetrieveApiArg = void;
export type MailboxAuthorizationCreateApiResponse =
  /** status 200  */ MailboxAuthorizationUrl;
export type MailboxAuthorizationCreateApiArg = {
  mailboxAuthorizationRequest: MailboxAuthorizationRequest;
};
export type MailboxBackfillCreateApiResponse = /** status 200  */ Mailbox;
export type MailboxBackfillCreateApiArg = {
  mailboxBackfillRequest: MailboxBackfillRequest;
};
export type MailboxConnectionCreateApiResponse = /** status 200  */ Mailbox;
export type MailboxConnectionCreateApiArg = {
  mailboxConnectionRequest: MailboxConnectionRequest;
};
export type MeRetrieveApiResponse = /** status 200  */ User;
export type MeRetrieveApiArg = void;
export type MePartialUpdateApiResponse = /** status 200  */ User;
export type MePartialUpdateApiArg = {
  patchedUserRequest: PatchedUserRequest;
};
export type MeDeletionRequestCreateApiResponse = /** status 202  */ User;
export type MeDeletionRequestCreateApiArg = void;
export type MeDeletionRequestDestroyApiResponse = unknown;
export type MeDeletionRequestDestroyApiArg = void;
export type MeDevicesListApiResponse = /** status 200  */ DeviceList;
export type MeDevicesListApiArg = void;
export type MeDevicesDestroyApiResponse = unknown;
export type MeDevicesDestroyApiArg = {
  id: string;
};
export type MeMembershipsRetrieveApiResponse =
  /** status 200  */ MembershipList;
export type MeMembershipsRetrieveApiArg = void;
export type MeTwoStepRetrieveApiResponse = /** status 200  */ TwoStep;
export type MeTwoStepRetrieveApiArg = void;
export type MeTwoStepCreateApiResponse = /** status 200  */ RecoveryCodes;
export type MeTwoStepCreateApiArg = {
  codeRequest: CodeRequest;
};
export type MeTwoStepDestroyApiResponse = unknown;
export type MeTwoStepDestroyApiArg = void;
export type MeTwoStepAuthenticatorCreateApiResponse =
  /** status 201  */ Authenticator;
export type MeTwoStepAuthenticatorCreateApiArg = void;
export type MeTwoStepRecoveryCodesCreateApiResponse =
  /** status 200  */ RecoveryCodes;
export type MeTwoStepRecoveryCodesCreateApiArg = void;
export type MeetingsListApiResponse = /** status 200  */ PaginatedMeetingList;
export type MeetingsListApiArg = {
  contactId?: string;
  cursor?: string;
  endsAfter?: string;
  hostId?: string;
  limit?: number;
  ordering?: "startAt" | "-startAt";
  search?: string;
  startsBefore?: string;
  status?: "cancelled" | "scheduled";
};
export type MeetingsCreateApiResponse = /** status 201  */ Meeting;
export type MeetingsCreateApiArg = {
  meetingRequest: MeetingRequest;
};
export type MeetingsRetrieveApiResponse = /** status 200  */ MeetingDetail;
export type MeetingsRetrieveApiArg = {
  id: string;
};
export type MeetingsPartialUpdateApiResponse = /** status 200  */ Meeting;
export type MeetingsPartialUpdateApiArg = {
  id: string;
  patchedMeetingRequest: PatchedMeetingRequest;
};
export type MeetingsDestroyApiResponse = unknown;
export type MeetingsDestroyApiArg = {
  id: string;
};
export type MembersListApiResponse = /** status 200  */ PaginatedMemberList;
export type MembersListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type MembersCreateApiResponse = /** status 201  */ Member;
export type MembersCreateApiArg = {
  memberInvitationRequest: MemberInvitationRequest;
};
export type MembersOwnershipCreateApiResponse = unknown;
export type MembersOwnershipCreateApiArg = {
  id: string;
};
export type MembersRetrieveApiResponse = /** status 200  */ Member;
export type MembersRetrieveApiArg = {
  id: string;
};
export type MembersPartialUpdateApiResponse = /** status 200  */ Member;
export type MembersPartialUpdateApiArg = {
  id: string;
  patchedMemberRoleRequest: PatchedMemberRoleRequest;
};
export type MembersDestroyApiResponse = unknown;
export type MembersDestroyApiArg = {
  id: string;
  /** The user who takes over the records. */
  successorId?: string;
};
export type MembersInvitationCreateApiResponse = unknown;
export type MembersInvitationCreateApiArg = {
  id: string;
};
export type MessagesRetrieveApiResponse = /** status 200  */ Message;
export type MessagesRetrieveApiArg = {
  id: string;
};
export type MessagesHtmlRetrieveApiResponse = /** status 200  */ MessageHtml;
export type MessagesHtmlRetrieveApiArg = {
  id: string;
  showImages?: boolean;
};
export type MessagesRetryCreateApiResponse = /** status 200  */ Message;
export type MessagesRetryCreateApiArg = {
  id: string;
};
export type NotesListApiResponse = /** status 200  */ PaginatedNoteList;
export type NotesListApiArg = {
  contactId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type NotesCreateApiResponse = /** status 201  */ Note;
export type NotesCreateApiArg = {
  noteRequest: NoteRequest;
};
export type NotesRetrieveApiResponse = /** status 200  */ Note;
export type NotesRetrieveApiArg = {
  id: string;
};
export type NotesPartialUpdateApiResponse = /** status 200  */ Note;
export type NotesPartialUpdateApiArg = {
  id: string;
  patchedNoteRequest: PatchedNoteRequest;
};
export type NotesDestroyApiResponse = unknown;
export type NotesDestroyApiArg = {
  id: string;
};
export type NotificationPreferencesRetrieveApiResponse =
  /** status 200  */ NotificationPreferenceList;
export type NotificationPreferencesRetrieveApiArg = void;
export type NotificationPreferencesPartialUpdateApiResponse =
  /** status 200  */ NotificationPreferenceList;
export type NotificationPreferencesPartialUpdateApiArg = {
  patchedNotificationPreferenceChangeRequest: PatchedNotificationPreferenceChangeRequest;
};
export type NotificationsListApiResponse =
  /** status 200  */ PaginatedNotificationList;
export type NotificationsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  unread?: boolean;
};
export type NotificationsRetrieveApiResponse = /** status 200  */ Notification;
export type NotificationsRetrieveApiArg = {
  id: string;
};
export type NotificationsReadCreateApiResponse =
  /** status 200  */ Notification;
export type NotificationsReadCreateApiArg = {
  id: string;
};
export type NotificationsAlertsRetrieveApiResponse =
  /** status 200  */ PhoneAlertList;
export type NotificationsAlertsRetrieveApiArg = void;
export type NotificationsReadAllCreateApiResponse = unknown;
export type NotificationsReadAllCreateApiArg = void;
export type NotificationsUnreadCountRetrieveApiResponse =
  /** status 200  */ Count;
export type NotificationsUnreadCountRetrieveApiArg = void;
export type OrganizationRetrieveApiResponse = /** status 200  */ Organization;
export type OrganizationRetrieveApiArg = void;
export type OrganizationPartialUpdateApiResponse =
  /** status 200  */ Organization;
export type OrganizationPartialUpdateApiArg = {
  patchedOrganizationUpdateRequest: PatchedOrganizationUpdateRequest;
};
export type OrganizationAccountLinkRetrieveApiResponse =
  /** status 200  */ AccountLink;
export type OrganizationAccountLinkRetrieveApiArg = void;
export type OrganizationDeletionRequestCreateApiResponse =
  /** status 202  */ Organization;
export type OrganizationDeletionRequestCreateApiArg = void;
export type OrganizationDeletionRequestDestroyApiResponse = unknown;
export type OrganizationDeletionRequestDestroyApiArg = void;
export type OrganizationLeaveCreateApiResponse = unknown;
export type OrganizationLeaveCreateApiArg = void;
export type PageDraftsCreateApiResponse = /** status 200  */ PageDraft;
export type PageDraftsCreateApiArg = {
  pageDraftSourceRequest: PageDraftSourceRequest;
};
export type PageTemplatesRetrieveApiResponse =
  /** status 200  */ PageTemplateList;
export type PageTemplatesRetrieveApiArg = void;
export type PagesListApiResponse = /** status 200  */ PaginatedPageList;
export type PagesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "position" | "-position" | "createdAt" | "-createdAt";
  search?: string;
  siteId?: string;
};
export type PagesCreateApiResponse = /** status 201  */ Page;
export type PagesCreateApiArg = {
  pageRequest: PageRequestWrite;
};
export type PagesRetrieveApiResponse = /** status 200  */ Page;
export type PagesRetrieveApiArg = {
  id: string;
};
export type PagesPartialUpdateApiResponse = /** status 200  */ Page;
export type PagesPartialUpdateApiArg = {
  id: string;
  patchedPageRequest: PatchedPageRequestWrite;
};
export type PagesDestroyApiResponse = unknown;
export type PagesDestroyApiArg = {
  id: string;
};
export type PagesDuplicateCreateApiResponse = /** status 201  */ Page;
export type PagesDuplicateCreateApiArg = {
  id: string;
};
export type PagesPreviewLinkRetrieveApiResponse =
  /** status 200  */ PreviewLink;
export type PagesPreviewLinkRetrieveApiArg = {
  id: string;
};
export type PagesPublishCreateApiResponse = /** status 200  */ Page;
export type PagesPublishCreateApiArg = {
  id: string;
};
export type PagesUnpublishCreateApiResponse = /** status 200  */ Page;
export type PagesUnpublishCreateApiArg = {
  id: string;
};
export type PaymentsListApiResponse = /** status 200  */ PaginatedPaymentList;
export type PaymentsListApiArg = {
  cursor?: string;
  invoiceId?: string;
  limit?: number;
  ordering?: "date" | "-date";
  search?: string;
};
export type PaymentsCreateApiResponse = /** status 201  */ Payment;
export type PaymentsCreateApiArg = {
  paymentRequest: PaymentRequest;
};
export type PaymentsRetrieveApiResponse = /** status 200  */ Payment;
export type PaymentsRetrieveApiArg = {
  id: string;
};
export type PaymentsDestroyApiResponse = unknown;
export type PaymentsDestroyApiArg = {
  id: string;
};
export type PipelinesListApiResponse = /** status 200  */ PaginatedPipelineList;
export type PipelinesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type PipelinesCreateApiResponse = /** status 201  */ Pipeline;
export type PipelinesCreateApiArg = {
  pipelineRequest: PipelineRequest;
};
export type PipelinesRetrieveApiResponse = /** status 200  */ Pipeline;
export type PipelinesRetrieveApiArg = {
  id: string;
};
export type PipelinesPartialUpdateApiResponse = /** status 200  */ Pipeline;
export type PipelinesPartialUpdateApiArg = {
  id: string;
  patchedPipelineRequest: PatchedPipelineRequest;
};
export type PipelinesDestroyApiResponse = unknown;
export type PipelinesDestroyApiArg = {
  id: string;
};
export type PipelinesBoardRetrieveApiResponse = /** status 200  */ Board;
export type PipelinesBoardRetrieveApiArg = {
  /** Conditions on custom fields, as in GET /deals. */
  custom?: string;
  id: string;
  ownerId?: string;
};
export type PortalClientsListApiResponse =
  /** status 200  */ PaginatedPortalClientList;
export type PortalClientsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type PortalFilesListApiResponse =
  /** status 200  */ PaginatedPortalFileList;
export type PortalFilesListApiArg = {
  contactId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type PortalFilesCreateApiResponse = /** status 201  */ PortalFile;
export type PortalFilesCreateApiArg = {
  portalFileRequest: PortalFileRequest;
};
export type PortalFilesRetrieveApiResponse = /** status 200  */ PortalFile;
export type PortalFilesRetrieveApiArg = {
  id: string;
};
export type PortalFilesDestroyApiResponse = unknown;
export type PortalFilesDestroyApiArg = {
  id: string;
};
export type PortalContractsListApiResponse =
  /** status 200  */ PaginatedContractList;
export type PortalContractsListApiArg = {
  contactId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  status?: "sent" | "signed" | "withdrawn";
};
export type PortalContractsRetrieveApiResponse = /** status 200  */ Contract;
export type PortalContractsRetrieveApiArg = {
  id: string;
};
export type PortalContractsSignCreateApiResponse = /** status 200  */ Contract;
export type PortalContractsSignCreateApiArg = {
  id: string;
  signatureRequest: SignatureRequest;
};
export type ClientFilesListApiResponse =
  /** status 200  */ PaginatedClientFileList;
export type ClientFilesListApiArg = {
  contactId?: string;
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type ClientFilesCreateApiResponse = /** status 201  */ ClientFile;
export type ClientFilesCreateApiArg = {
  clientFileRequest: ClientFileRequest;
};
export type ClientFilesRetrieveApiResponse = /** status 200  */ ClientFile;
export type ClientFilesRetrieveApiArg = {
  id: string;
};
export type ClientFilesDestroyApiResponse = unknown;
export type ClientFilesDestroyApiArg = {
  id: string;
};
export type PortalHomeRetrieveApiResponse = /** status 200  */ PortalHome;
export type PortalHomeRetrieveApiArg = void;
export type PortalMessagesListApiResponse =
  /** status 200  */ PaginatedClientMessageList;
export type PortalMessagesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "sentAt" | "-sentAt";
  search?: string;
};
export type PortalMessagesCreateApiResponse = /** status 201  */ ClientMessage;
export type PortalMessagesCreateApiArg = {
  newClientMessageRequest: NewClientMessageRequest;
};
export type PortalReadMarkCreateApiResponse = unknown;
export type PortalReadMarkCreateApiArg = void;
export type ProposalsListApiResponse = /** status 200  */ PaginatedProposalList;
export type ProposalsListApiArg = {
  contactId?: string;
  cursor?: string;
  dealId?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  status?: "accepted" | "declined" | "draft" | "sent";
};
export type ProposalsCreateApiResponse = /** status 201  */ Proposal;
export type ProposalsCreateApiArg = {
  proposalRequest: ProposalRequest;
};
export type ProposalsRetrieveApiResponse = /** status 200  */ Proposal;
export type ProposalsRetrieveApiArg = {
  id: string;
};
export type ProposalsPartialUpdateApiResponse = /** status 200  */ Proposal;
export type ProposalsPartialUpdateApiArg = {
  id: string;
  patchedProposalRequest: PatchedProposalRequest;
};
export type ProposalsDestroyApiResponse = unknown;
export type ProposalsDestroyApiArg = {
  id: string;
};
export type ProposalsConvertCreateApiResponse = /** status 200  */ Invoice;
export type ProposalsConvertCreateApiArg = {
  id: string;
  convertProposalRequest: ConvertProposalRequest;
};
export type ProposalsPdfRetrieveApiResponse = /** status 200  */ Blob;
export type ProposalsPdfRetrieveApiArg = {
  id: string;
};
export type ProposalsSendCreateApiResponse = /** status 200  */ Proposal;
export type ProposalsSendCreateApiArg = {
  id: string;
  sendDocumentRequest: SendDocumentRequest;
};
export type ProvidersListApiResponse = /** status 200  */ PaginatedProviderList;
export type ProvidersListApiArg = {
  cursor?: string;
  kind?: "ai" | "email" | "payments" | "sms" | "storage";
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type ProvidersCreateApiResponse = /** status 201  */ Provider;
export type ProvidersCreateApiArg = {
  providerRequest: ProviderRequestWrite;
};
export type ProvidersRetrieveApiResponse = /** status 200  */ Provider;
export type ProvidersRetrieveApiArg = {
  id: string;
};
export type ProvidersPartialUpdateApiResponse = /** status 200  */ Provider;
export type ProvidersPartialUpdateApiArg = {
  id: string;
  patchedProviderRequest: PatchedProviderRequestWrite;
};
export type ProvidersDestroyApiResponse = unknown;
export type ProvidersDestroyApiArg = {
  id: string;
};
export type ProvidersTestCreateApiResponse = /** status 200  */ Provider;
export type ProvidersTestCreateApiArg = {
  id: string;
};
export type PublicBookingPagesBookingsCreateApiResponse =
  /** status 201  */ BookingConfirmation;
export type PublicBookingPagesBookingsCreateApiArg = {
  id: string;
  bookingInputRequest: BookingInputRequest;
};
export type PublicBookingPagesSlotsRetrieveApiResponse =
  /** status 200  */ SlotList;
export type PublicBookingPagesSlotsRetrieveApiArg = {
  from?: string;
  id: string;
  to?: string;
};
export type PublicFormsSubmissionsCreateApiResponse =
  /** status 201  */ SubmissionReceipt;
export type PublicFormsSubmissionsCreateApiArg = {
  id: string;
  answersRequest: AnswersRequest;
};
export type PublicWorkflowHooksCreateApiResponse =
  /** status 202  */ WorkflowHookReceipt;
export type PublicWorkflowHooksCreateApiArg = {
  token: string;
  body: {
    [key: string]: unknown;
  };
};
export type ReadyRetrieveApiResponse = /** status 200  */ Health;
export type ReadyRetrieveApiArg = void;
export type RecordingsListApiResponse =
  /** status 200  */ PaginatedRecordingList;
export type RecordingsListApiArg = {
  cursor?: string;
  limit?: number;
  meetingId?: string;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type RecordingsCreateApiResponse = /** status 201  */ Recording;
export type RecordingsCreateApiArg = {
  recordingRequest: RecordingRequestWrite;
};
export type RecordingsRetrieveApiResponse = /** status 200  */ Recording;
export type RecordingsRetrieveApiArg = {
  id: string;
};
export type RecordingsDestroyApiResponse = unknown;
export type RecordingsDestroyApiArg = {
  id: string;
};
export type RecordingsRetryCreateApiResponse = /** status 200  */ Recording;
export type RecordingsRetryCreateApiArg = {
  id: string;
};
export type RegionsRetrieveApiResponse = /** status 200  */ Regions;
export type RegionsRetrieveApiArg = void;
export type ReportsActivityRetrieveApiResponse =
  /** status 200  */ ActivityReport;
export type ReportsActivityRetrieveApiArg = {
  from?: string;
  to?: string;
};
export type ReportsActivityRecordsRetrieveApiResponse =
  /** status 200  */ ActivityRecordPage;
export type ReportsActivityRecordsRetrieveApiArg = {
  cursor?: string;
  from?: string;
  kind: "tasks" | "calls" | "meetings" | "messages" | "notes" | "deals";
  limit?: number;
  to?: string;
  userId?: string;
};
export type ReportsForecastRetrieveApiResponse =
  /** status 200  */ ForecastReport;
export type ReportsForecastRetrieveApiArg = {
  from?: string;
  pipelineId?: string;
  to?: string;
};
export type ReportsForecastDealsListApiResponse =
  /** status 200  */ PaginatedDealList;
export type ReportsForecastDealsListApiArg = {
  closing?: "within" | "earlier" | "undated";
  cursor?: string;
  from?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  pipelineId?: string;
  stageId?: string;
  to?: string;
};
export type ReportsFunnelRetrieveApiResponse = /** status 200  */ FunnelReport;
export type ReportsFunnelRetrieveApiArg = {
  from?: string;
  pipelineId?: string;
  to?: string;
};
export type ReportsFunnelDealsListApiResponse =
  /** status 200  */ PaginatedDealList;
export type ReportsFunnelDealsListApiArg = {
  cursor?: string;
  from?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  pipelineId?: string;
  stageId?: string;
  status?: "open" | "won" | "lost";
  to?: string;
};
export type ReportsLeadsRetrieveApiResponse = /** status 200  */ LeadReport;
export type ReportsLeadsRetrieveApiArg = {
  from?: string;
  to?: string;
};
export type ReportsOutcomesRetrieveApiResponse =
  /** status 200  */ OutcomeReport;
export type ReportsOutcomesRetrieveApiArg = {
  from?: string;
  pipelineId?: string;
  to?: string;
};
export type ReportsOutcomesDealsListApiResponse =
  /** status 200  */ PaginatedDealList;
export type ReportsOutcomesDealsListApiArg = {
  cursor?: string;
  from?: string;
  limit?: number;
  lostReason?: string;
  noLostReason?: boolean;
  ordering?: "stageEnteredAt" | "-stageEnteredAt";
  pipelineId?: string;
  status?: "won" | "lost";
  to?: string;
};
export type SavedFiltersListApiResponse =
  /** status 200  */ PaginatedSavedFilterList;
export type SavedFiltersListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type SavedFiltersCreateApiResponse = /** status 201  */ SavedFilter;
export type SavedFiltersCreateApiArg = {
  savedFilterRequest: SavedFilterRequest;
};
export type SavedFiltersRetrieveApiResponse = /** status 200  */ SavedFilter;
export type SavedFiltersRetrieveApiArg = {
  id: string;
};
export type SavedFiltersPartialUpdateApiResponse =
  /** status 200  */ SavedFilter;
export type SavedFiltersPartialUpdateApiArg = {
  id: string;
  patchedSavedFilterRequest: PatchedSavedFilterRequest;
};
export type SavedFiltersDestroyApiResponse = unknown;
export type SavedFiltersDestroyApiArg = {
  id: string;
};
export type SavedRepliesListApiResponse =
  /** status 200  */ PaginatedSavedReplyList;
export type SavedRepliesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "title" | "-title";
  search?: string;
};
export type SavedRepliesCreateApiResponse = /** status 201  */ SavedReply;
export type SavedRepliesCreateApiArg = {
  savedReplyRequest: SavedReplyRequest;
};
export type SavedRepliesRetrieveApiResponse = /** status 200  */ SavedReply;
export type SavedRepliesRetrieveApiArg = {
  id: string;
};
export type SavedRepliesPartialUpdateApiResponse =
  /** status 200  */ SavedReply;
export type SavedRepliesPartialUpdateApiArg = {
  id: string;
  patchedSavedReplyRequest: PatchedSavedReplyRequest;
};
export type SavedRepliesDestroyApiResponse = unknown;
export type SavedRepliesDestroyApiArg = {
  id: string;
};
export type SavedRepliesTextRetrieveApiResponse =
  /** status 200  */ SavedReplyText;
export type SavedRepliesTextRetrieveApiArg = {
  contactId?: string;
  id: string;
};
export type SearchRetrieveApiResponse = /** status 200  */ SearchResponse;
export type SearchRetrieveApiArg = {
  /** Per group. */
  limit?: number;
  query: string;
  type?:
    | "contacts"
    | "deals"
    | "tasks"
    | "messages"
    | "notes"
    | "invoices"
    | "files"
    | "transcripts";
};
export type SitesListApiResponse = /** status 200  */ PaginatedSiteList;
export type SitesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt" | "name" | "-name";
  search?: string;
};
export type SitesCreateApiResponse = /** status 201  */ Site;
export type SitesCreateApiArg = {
  siteRequest: SiteRequestWrite;
};
export type SitesRetrieveApiResponse = /** status 200  */ Site;
export type SitesRetrieveApiArg = {
  id: string;
};
export type SitesPartialUpdateApiResponse = /** status 200  */ Site;
export type SitesPartialUpdateApiArg = {
  id: string;
  patchedSiteRequest: PatchedSiteRequestWrite;
};
export type SitesDestroyApiResponse = unknown;
export type SitesDestroyApiArg = {
  id: string;
};
export type SitesDuplicateCreateApiResponse = /** status 201  */ Site;
export type SitesDuplicateCreateApiArg = {
  id: string;
};
export type SitesVerifyDomainCreateApiResponse = /** status 200  */ Site;
export type SitesVerifyDomainCreateApiArg = {
  id: string;
};
export type SubmissionsRetrieveApiResponse = /** status 200  */ Submission;
export type SubmissionsRetrieveApiArg = {
  id: string;
};
export type SubmissionsDestroyApiResponse = unknown;
export type SubmissionsDestroyApiArg = {
  id: string;
};
export type SuppressionsListApiResponse =
  /** status 200  */ PaginatedSuppressionList;
export type SuppressionsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type SuppressionsDestroyApiResponse = unknown;
export type SuppressionsDestroyApiArg = {
  id: string;
};
export type TagsListApiResponse = /** status 200  */ PaginatedTagList;
export type TagsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "name" | "-name";
  search?: string;
};
export type TagsDeleteCreateApiResponse = /** status 202  */ TagUsage;
export type TagsDeleteCreateApiArg = {
  tagNameRequest: TagNameRequest;
};
export type TagsRenameCreateApiResponse = /** status 202  */ TagUsage;
export type TagsRenameCreateApiArg = {
  tagRenameRequest: TagRenameRequest;
};
export type TagsUsageRetrieveApiResponse = /** status 200  */ TagUsagePage;
export type TagsUsageRetrieveApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
};
export type TasksListApiResponse = /** status 200  */ PaginatedTaskList;
export type TasksListApiArg = {
  assigneeId?: string;
  contactId?: string;
  cursor?: string;
  dealId?: string;
  done?: boolean;
  due?: "done" | "overdue" | "today" | "upcoming";
  dueBefore?: string;
  dueFrom?: string;
  limit?: number;
  ordering?: "dueAt" | "-dueAt" | "updatedAt" | "-updatedAt";
  search?: string;
};
export type TasksCreateApiResponse = /** status 201  */ Task;
export type TasksCreateApiArg = {
  taskRequest: TaskRequest;
};
export type TasksRetrieveApiResponse = /** status 200  */ Task;
export type TasksRetrieveApiArg = {
  id: string;
};
export type TasksPartialUpdateApiResponse = /** status 200  */ Task;
export type TasksPartialUpdateApiArg = {
  id: string;
  patchedTaskRequest: PatchedTaskRequest;
};
export type TasksDestroyApiResponse = unknown;
export type TasksDestroyApiArg = {
  id: string;
};
export type TasksRestoreCreateApiResponse = /** status 200  */ Task;
export type TasksRestoreCreateApiArg = {
  id: string;
};
export type ThreadsListApiResponse = /** status 200  */ PaginatedThreadList;
export type ThreadsListApiArg = {
  assigneeId?: string;
  channel?: "chat" | "email" | "sms";
  contactId?: string;
  cursor?: string;
  kind?: "direct" | "external" | "team";
  limit?: number;
  ordering?: "lastMessageAt" | "-lastMessageAt";
  search?: string;
  status?: "closed" | "open";
  unassigned?: boolean;
  unread?: boolean;
};
export type ThreadsCreateApiResponse = /** status 201  */ Thread;
export type ThreadsCreateApiArg = {
  threadInputRequest: ThreadInputRequest;
};
export type ThreadsMessagesListApiResponse =
  /** status 200  */ PaginatedMessageList;
export type ThreadsMessagesListApiArg = {
  cursor?: string;
  id: string;
  limit?: number;
  ordering?: "sentAt" | "-sentAt";
  search?: string;
};
export type ThreadsMessagesCreateApiResponse = /** status 201  */ Message;
export type ThreadsMessagesCreateApiArg = {
  id: string;
  messageInputRequest: MessageInputRequest;
};
export type ThreadsRetrieveApiResponse = /** status 200  */ Thread;
export type ThreadsRetrieveApiArg = {
  id: string;
};
export type ThreadsPartialUpdateApiResponse = /** status 200  */ Thread;
export type ThreadsPartialUpdateApiArg = {
  id: string;
  patchedThreadRequest: PatchedThreadRequest;
};
export type ThreadsDestroyApiResponse = unknown;
export type ThreadsDestroyApiArg = {
  id: string;
};
export type ThreadsReadCreateApiResponse = unknown;
export type ThreadsReadCreateApiArg = {
  id: string;
};
export type ThreadsUnreadCreateApiResponse = unknown;
export type ThreadsUnreadCreateApiArg = {
  id: string;
};
export type ThreadsUnreadCountRetrieveApiResponse = /** status 200  */ Count;
export type ThreadsUnreadCountRetrieveApiArg = void;
export type TrashContactsListApiResponse =
  /** status 200  */ PaginatedTrashEntryList;
export type TrashContactsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "deletedAt" | "-deletedAt";
  search?: string;
};
export type TrashDealsListApiResponse =
  /** status 200  */ PaginatedTrashEntryList;
export type TrashDealsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "deletedAt" | "-deletedAt";
  search?: string;
};
export type TrashTasksListApiResponse =
  /** status 200  */ PaginatedTrashEntryList;
export type TrashTasksListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "deletedAt" | "-deletedAt";
  search?: string;
};
export type VideoServerRetrieveApiResponse = /** status 200  */ VideoServer;
export type VideoServerRetrieveApiArg = void;
export type VideoServerUpdateApiResponse = /** status 200  */ VideoServer;
export type VideoServerUpdateApiArg = {
  videoServerRequest: VideoServerRequest;
};
export type WebhookDeliveriesListApiResponse =
  /** status 200  */ PaginatedWebhookDeliveryList;
export type WebhookDeliveriesListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  status?: "failed" | "pending" | "succeeded";
  webhookId?: string;
};
export type WebhookDeliveriesRetrieveApiResponse =
  /** status 200  */ WebhookDelivery;
export type WebhookDeliveriesRetrieveApiArg = {
  id: string;
};
export type WebhookDeliveriesResendCreateApiResponse =
  /** status 202  */ WebhookDelivery;
export type WebhookDeliveriesResendCreateApiArg = {
  id: string;
};
export type WebhooksListApiResponse = /** status 200  */ PaginatedWebhookList;
export type WebhooksListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
};
export type WebhooksCreateApiResponse = /** status 201  */ WebhookWithSecret;
export type WebhooksCreateApiArg = {
  webhookRequest: WebhookRequest;
};
export type WebhooksRetrieveApiResponse = /** status 200  */ Webhook;
export type WebhooksRetrieveApiArg = {
  id: string;
};
export type WebhooksPartialUpdateApiResponse = /** status 200  */ Webhook;
export type WebhooksPartialUpdateApiArg = {
  id: string;
  patchedWebhookRequest: PatchedWebhookRequest;
};
export type WebhooksDestroyApiResponse = unknown;
export type WebhooksDestroyApiArg = {
  id: string;
};
export type WebhooksSecretCreateApiResponse =
  /** status 200  */ WebhookWithSecret;
export type WebhooksSecretCreateApiArg = {
  id: string;
};
export type WebhooksTestCreateApiResponse = /** status 202  */ WebhookDelivery;
export type WebhooksTestCreateApiArg = {
  id: string;
};
export type WebhooksEventTypesRetrieveApiResponse =
  /** status 200  */ WebhookEventTypes;
export type WebhooksEventTypesRetrieveApiArg = void;
export type WorkflowCatalogRetrieveApiResponse =
  /** status 200  */ WorkflowCatalog;
export type WorkflowCatalogRetrieveApiArg = void;
export type WorkflowChecksCreateApiResponse = /** status 200  */ WorkflowCheck;
export type WorkflowChecksCreateApiArg = {
  workflowDefinitionRequest: WorkflowDefinitionRequest;
};
export type WorkflowDraftsCreateApiResponse = /** status 200  */ WorkflowDraft;
export type WorkflowDraftsCreateApiArg = {
  workflowDescriptionRequest: WorkflowDescriptionRequest;
};
export type WorkflowDryRunsCreateApiResponse =
  /** status 200  */ WorkflowDryRun;
export type WorkflowDryRunsCreateApiArg = {
  workflowDryRunInputRequest: WorkflowDryRunInputRequest;
};
export type WorkflowRunsRetrieveApiResponse = /** status 200  */ WorkflowRun;
export type WorkflowRunsRetrieveApiArg = {
  id: string;
};
export type WorkflowRunsResumeCreateApiResponse =
  /** status 200  */ WorkflowRun;
export type WorkflowRunsResumeCreateApiArg = {
  id: string;
};
export type WorkflowRunsRetryCreateApiResponse = /** status 200  */ WorkflowRun;
export type WorkflowRunsRetryCreateApiArg = {
  id: string;
};
export type WorkflowRunsStopCreateApiResponse = /** status 200  */ WorkflowRun;
export type WorkflowRunsStopCreateApiArg = {
  id: string;
};
export type WorkflowsListApiResponse = /** status 200  */ PaginatedWorkflowList;
export type WorkflowsListApiArg = {
  cursor?: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt" | "name" | "-name";
  search?: string;
};
export type WorkflowsCreateApiResponse = /** status 201  */ Workflow;
export type WorkflowsCreateApiArg = {
  workflowRequest: WorkflowRequest;
};
export type WorkflowsRunsListApiResponse =
  /** status 200  */ PaginatedWorkflowRunList;
export type WorkflowsRunsListApiArg = {
  cursor?: string;
  id: string;
  limit?: number;
  ordering?: "createdAt" | "-createdAt";
  search?: string;
  status?: "failed" | "ok" | "queued" | "stopped" | "waiting";
};
export type WorkflowsRetrieveApiResponse = /** status 200  */ Workflow;
export type WorkflowsRetrieveApiArg = {
  id: string;
};
export type WorkflowsPartialUpdateApiResponse = /** status 200  */ Workflow;
export type WorkflowsPartialUpdateApiArg = {
  id: string;
  patchedWorkflowRequest: PatchedWorkflowRequest;
};
export type WorkflowsDestroyApiResponse = unknown;
export type WorkflowsDestroyApiArg = {
  id: string;
};
export type WorkflowsReplaceUrlCreateApiResponse = /** status 200  */ Workflow;
export type WorkflowsReplaceUrlCreateApiArg = {
  id: string;
};
export type WorkflowsRestoreCreateApiResponse = /** status 200  */ Workflow;
export type WorkflowsRestoreCreateApiArg = {
  id: string;
};
export type ActionOption = {
  id: string;
  label: string;
  detail: string;
  /** Empty unless a deal or an invoice. */
  currency: string;
};
export type ActionParameter = {
  /** A key of params. values.title is params.values.title. */
  name: string;
  kind:
    | "text"
    | "longText"
    | "email"
    | "phone"
    | "money"
    | "currency"
    | "minutes"
    | "date"
    | "dateTime"
    | "choice"
    | "contact"
    | "deal"
    | "task"
    | "invoice"
    | "stage"
    | "member"
    | "course"
    | "webhook";
  label: string;
  required: boolean;
  options: ActionOption[];
};
export type ActionDefinition = {
  type: string;
  label: string;
  icon: string;
  isDestructive: boolean;
  parameters: ActionParameter[];
};
export type ActionCatalog = {
  results: ActionDefinition[];
};
export type ErrorBody = {
  code: string;
  message: string;
  fields: {
    [key: string]: string[];
  };
  currentValues?: {
    [key: string]: unknown;
  };
};
export type ActionOptionList = {
  results: ActionOption[];
};
export type CampaignDraft = {
  subject: string;
  /** HTML for an email, else plain text. */
  body: string;
};
export type CampaignBriefRequest = {
  request: string;
  channel: "email" | "sms";
};
export type CommandChoice = {
  name: string;
  query: string;
  options: ActionOption[];
};
export type CommandActionPreview = {
  type: string;
  params: {
    [key: string]: unknown;
  };
  choices: CommandChoice[];
  /** The records that params can name. */
  options: ActionOption[];
  errors: {
    [key: string]: string[];
  };
};
export type CommandAnswerRow = {
  id: string;
  label: string;
  detail: string;
  /** Empty unless a deal or an invoice. */
  currency: string;
  resource: string;
};
export type CommandAnswer = {
  title: string;
  period: string;
  total: string;
  count: number | null;
  rows: CommandAnswerRow[];
};
export type CommandPreview = {
  id: string;
  source: "rules" | "ai";
  /** Why the AI provider was not used, if it failed. */
  notice: string;
  actions: CommandActionPreview[];
  answer: CommandAnswer | null;
  suggestions: string[];
};
export type CommandInputRequest = {
  text: string;
};
export type CommandResult = {
  type: string;
  resource: string | null;
  id: string | null;
};
export type CommandOutcome = {
  results: CommandResult[];
};
export type CommandActionRequest = {
  type: string;
  params: {
    [key: string]: unknown;
  };
};
export type CommandConfirmationRequest = {
  actions?: CommandActionRequest[];
  confirmDelete?: boolean;
};
export type CommandHints = {
  recent: string[];
  examples: string[];
};
export type ContactSummaryDraft = {
  summary: string;
  nextStep: string;
};
export type OutlineLesson = {
  title: string;
  /** HTML. */
  summary: string;
};
export type CourseOutlineDraft = {
  title: string;
  description: string;
  lessons: OutlineLesson[];
};
export type DraftBriefRequest = {
  request: string;
};
export type MeetingSummaryDraft = {
  summary: string;
  actionItems: string[];
};
export type ProposalDraft = {
  /** HTML. */
  body: string;
};
export type ProposalBriefRequest = {
  request: string;
  title?: string;
  items?: string[];
  contactId?: string | null;
};
export type AiSettings = {
  dailyCallLimit: number;
  scoresLeads: boolean;
  hasProvider: boolean;
  /** Whether the provider has a transcriptionModel. */
  canTranscribe: boolean;
  todayCallCount: number;
  /** In the last 30 days. */
  periodCallCount: number;
};
export type PatchedAiSettingsRequest = {
  dailyCallLimit?: number;
  scoresLeads?: boolean;
};
export type ReplyDraft = {
  text: string;
};
export type ReplyBriefRequest = {
  request?: string;
  channel?: ("email" | "sms" | "chat" | null) | null;
};
export type ApiKey = {
  id: string;
  name: string;
  role: "owner" | "admin" | "member" | "educator";
  prefix: string;
  creatorName: string;
  createdAt: string;
  lastUsedAt: string | null;
  /** Null for a key that never expires. */
  expiresAt: string | null;
};
export type PaginatedApiKeyList = {
  results: ApiKey[];
  nextCursor: string | null;
};
export type NewApiKey = {
  id: string;
  name: string;
  role: "owner" | "admin" | "member" | "educator";
  prefix: string;
  creatorName: string;
  createdAt: string;
  lastUsedAt: string | null;
  /** Null for a key that never expires. */
  expiresAt: string | null;
  key: string;
};
export type ApiKeyRequest = {
  name: string;
  role?: "owner" | "admin" | "member" | "educator";
  /** Null for a key that never expires. */
  expiresAt?: string | null;
};
export type Attachment = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  fileId: string;
  url: string;
  contentType: string;
  sizeBytes: number;
  uploaderName: string | null;
  contactId: string | null;
  dealId: string | null;
};
export type PaginatedAttachmentList = {
  results: Attachment[];
  nextCursor: string | null;
};
export type AttachmentRequest = {
  id?: string;
  name?: string;
  fileId: string;
  contactId?: string | null;
  dealId?: string | null;
};
export type PatchedAttachmentRequest = {
  id?: string;
  name?: string;
  fileId?: string;
  contactId?: string | null;
  dealId?: string | null;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type AuditEntry = {
  id: string;
  type: string;
  resource: string;
  recordId: string;
  recordName: string;
  /** The role that the event granted. */
  role: string | null;
  actorId: string | null;
  actorName: string | null;
  source: string;
  createdAt: string;
};
export type PaginatedAuditEntryList = {
  results: AuditEntry[];
  nextCursor: string | null;
};
export type User = {
  id: string;
  email: string;
  displayName: string;
  language:
    "en" | "es" | "fr" | "de" | "pt" | "it" | "nl" | "ja" | "zh-hans" | "ar";
  lastOrgId: string | null;
  deletionDueAt: string | null;
};
export type SessionToken = {
  token: string;
  user: User;
};
export type GoogleProofRequest = {
  deviceName?: string;
  /** A random value that the device keeps. Without it, deviceName identifies it. */
  deviceId?: string;
  /** An authenticator or recovery code, after 403 two_step_required. */
  twoStepCode?: string;
  idToken: string;
};
export type MagicLinkRequest = {
  email: string;
};
export type MagicLinkProofRequest = {
  deviceName?: string;
  /** A random value that the device keeps. Without it, deviceName identifies it. */
  deviceId?: string;
  /** An authenticator or recovery code, after 403 two_step_required. */
  twoStepCode?: string;
  token?: string;
  email?: string;
  code?: string;
};
export type GoogleClientIds = {
  ios: string;
  android: string;
  web: string;
};
export type SignInOptions = {
  googleClientIds: GoogleClientIds;
  signUpUrl: string | null;
};
export type Reauthentication = {
  method: "email" | "authenticator";
};
export type CodeRequest = {
  code: string;
};
export type HoursRange = {
  start: string;
  end: string;
};
export type BookingQuestion = {
  key: string;
  label: string;
  required: boolean;
};
export type BookingPage = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  description: string;
  location: string;
  ownerId: string | null;
  enabled: boolean;
  durationMin: number;
  bufferMin: number;
  minimumNoticeMin: number;
  horizonDays: number;
  weeklyHours: {
    [key: string]: HoursRange[];
  };
  daysOff: string[];
  timezone: string;
  questions: BookingQuestion[];
  publicUrl: string;
};
export type PaginatedBookingPageList = {
  results: BookingPage[];
  nextCursor: string | null;
};
export type HoursRangeRequest = {
  start: string;
  end: string;
};
export type BookingQuestionRequest = {
  key: string;
  label: string;
  required?: boolean;
};
export type BookingPageRequest = {
  id?: string;
  title?: string;
  description?: string;
  location?: string;
  ownerId?: string | null;
  enabled?: boolean;
  durationMin?: number;
  bufferMin?: number;
  minimumNoticeMin?: number;
  horizonDays?: number;
  weeklyHours?: {
    [key: string]: HoursRangeRequest[];
  };
  daysOff?: string[];
  timezone?: string;
  questions?: BookingQuestionRequest[];
};
export type PatchedBookingPageRequest = {
  id?: string;
  title?: string;
  description?: string;
  location?: string;
  ownerId?: string | null;
  enabled?: boolean;
  durationMin?: number;
  bufferMin?: number;
  minimumNoticeMin?: number;
  horizonDays?: number;
  weeklyHours?: {
    [key: string]: HoursRangeRequest[];
  };
  daysOff?: string[];
  timezone?: string;
  questions?: BookingQuestionRequest[];
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type BulkAction = {
  id: string;
  type: "tag" | "untag" | "assign" | "export" | "delete" | "restore";
  status: "running" | "ready" | "failed";
  totalCount: number;
  processedCount: number;
  changedCount: number;
  skippedCount: number;
  createdAt: string;
};
export type PaginatedBulkActionList = {
  results: BulkAction[];
  nextCursor: string | null;
};
export type ContactFilterValuesRequest = {
  search?: string;
  tag?: string;
  tags?: string[];
  ownerId?: string;
  unowned?: boolean;
  hot?: boolean;
  scoreMin?: number;
  scoreMax?: number;
  custom?: string;
  source?: string;
  noSource?: boolean;
  company?: string;
  createdAfter?: string;
  createdBefore?: string;
  activeWithinDays?: number;
  inactiveForDays?: number;
};
export type BulkActionInputRequest = {
  type: "tag" | "untag" | "assign" | "export" | "delete";
  ids?: string[];
  filters?: ContactFilterValuesRequest;
  excludedIds?: string[];
  /** For `tag` and `untag`. */
  tag?: string;
  /** For `assign`. */
  ownerId?: string | null;
};
export type BusyTime = {
  id: string;
  userId: string;
  startAt: string;
  endAt: string;
};
export type PaginatedBusyTimeList = {
  results: BusyTime[];
  nextCursor: string | null;
};
export type CalendarFeed = {
  url: string | null;
};
export type Call = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  contactId: string;
  authorId: string | null;
  outcome: "connected" | "voicemail" | "no_answer" | "wrong_number";
  durationMinutes: number | null;
  notes: string;
};
export type PaginatedCallList = {
  results: Call[];
  nextCursor: string | null;
};
export type CallRequest = {
  id?: string;
  contactId: string;
  outcome?: "connected" | "voicemail" | "no_answer" | "wrong_number";
  durationMinutes?: number | null;
  notes?: string;
};
export type PatchedCallRequest = {
  id?: string;
  contactId?: string;
  outcome?: "connected" | "voicemail" | "no_answer" | "wrong_number";
  durationMinutes?: number | null;
  notes?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type DialRequest = {
  contactId: string;
  /** The caller's own phone, which rings first. */
  memberPhone: string;
};
export type CampaignStats = {
  total: number;
  pending: number;
  sent: number;
  delivered: number;
  opened: number;
  clicked: number;
  bounced: number;
  unsubscribed: number;
  failed: number;
  unknown: number;
  skipped: number;
};
export type Campaign = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  status:
    | "draft"
    | "scheduled"
    | "sending"
    | "paused"
    | "sent"
    | "failed"
    | "canceled";
  statusReason: string;
  startedAt: string | null;
  finishedAt: string | null;
  name: string;
  channel: "email" | "sms";
  audienceTag: string;
  subject: string;
  body: string;
  scheduledAt: string | null;
  statusMessage: string;
  stats: CampaignStats;
};
export type PaginatedCampaignList = {
  results: Campaign[];
  nextCursor: string | null;
};
export type CampaignRequest = {
  id?: string;
  name?: string;
  channel?: "email" | "sms";
  audienceTag?: string;
  subject?: string;
  body?: string;
  scheduledAt?: string | null;
};
export type CampaignRecipient = {
  id: string;
  contactId: string;
  contactName: string;
  address: string;
  status:
    | "pending"
    | "claimed"
    | "sent"
    | "delivered"
    | "bounced"
    | "failed"
    | "unknown"
    | "skipped";
  reason: string;
  reasonMessage: string;
  providerDetail: string | null;
  sentAt: string | null;
  openedAt: string | null;
  clickedAt: string | null;
  unsubscribedAt: string | null;
};
export type PaginatedCampaignRecipientList = {
  results: CampaignRecipient[];
  nextCursor: string | null;
};
export type CampaignTest = {
  /** An email address, by default the caller's, or a phone number. */
  to: string;
};
export type CampaignTestRequest = {
  /** An email address, by default the caller's, or a phone number. */
  to?: string;
};
export type PatchedCampaignRequest = {
  id?: string;
  name?: string;
  channel?: "email" | "sms";
  audienceTag?: string;
  subject?: string;
  body?: string;
  scheduledAt?: string | null;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type CampaignPreview = {
  contactName: string | null;
  subject: string;
  body: string;
};
export type CampaignScheduleRequest = {
  /** Null sends now. When omitted, the campaign's own scheduledAt applies. */
  scheduledAt?: string | null;
};
export type ExcludedContact = {
  id: string;
  displayName: string;
};
export type AudienceExclusion = {
  reason: string;
  message: string;
  count: number;
  contacts: ExcludedContact[];
};
export type CampaignAudience = {
  recipientCount: number;
  exclusions: AudienceExclusion[];
};
export type CampaignTemplate = {
  id: string;
  name: string;
  channel: "email" | "sms";
  subject: string;
  body: string;
};
export type CampaignTemplateList = {
  results: CampaignTemplate[];
};
export type CatalogItem = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  desc: string;
  unitPrice: string;
  taxRate: string;
};
export type PaginatedCatalogItemList = {
  results: CatalogItem[];
  nextCursor: string | null;
};
export type CatalogItemRequest = {
  id?: string;
  desc: string;
  unitPrice: string;
  taxRate?: string;
};
export type PatchedCatalogItemRequest = {
  id?: string;
  desc?: string;
  unitPrice?: string;
  taxRate?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type Certificate = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  contactId: string;
  learnerName: string;
  courseTitle: string;
  code: string;
  publicUrl: string;
  revokedAt: string | null;
};
export type PaginatedCertificateList = {
  results: Certificate[];
  nextCursor: string | null;
};
export type Money = {
  amount: string;
  currency: string;
};
export type CompanySummary = {
  contactCount: number;
  openTotals: Money[];
  wonTotals: Money[];
};
export type ContactImportSummary = {
  id: string;
  recordType: "contact" | "deal";
  createdAt: string;
  status:
    "needs_encoding" | "draft" | "queued" | "running" | "ready" | "failed";
  fileName: string;
  rowCount: number;
  processedCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
  failureMessage: string;
};
export type PaginatedContactImportSummaryList = {
  results: ContactImportSummary[];
  nextCursor: string | null;
};
export type EncodingSample = {
  encoding:
    | "utf-8"
    | "windows-1252"
    | "utf-16"
    | "macintosh"
    | "windows-1250"
    | "windows-1251"
    | "windows-1253"
    | "windows-1254"
    | "windows-1255"
    | "windows-1256"
    | "shift_jis"
    | "gb18030"
    | "big5"
    | "euc-kr";
  text: string;
};
export type ImportColumn = {
  name: string;
  samples: string[];
};
export type AmbiguousCell = {
  line: number;
  text: string;
};
export type ContactPreview = {
  line: number;
  displayName: string;
  company: string;
  email: string;
  phone: string;
  tags: string[];
  emailSubscribed: boolean;
  error: string;
};
export type ImportRowError = {
  line: number;
  message: string;
};
export type ContactImport = {
  id: string;
  recordType: "contact" | "deal";
  createdAt: string;
  status:
    "needs_encoding" | "draft" | "queued" | "running" | "ready" | "failed";
  fileName: string;
  rowCount: number;
  processedCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
  failureMessage: string;
  encoding:
    | "utf-8"
    | "windows-1252"
    | "utf-16"
    | "macintosh"
    | "windows-1250"
    | "windows-1251"
    | "windows-1253"
    | "windows-1254"
    | "windows-1255"
    | "windows-1256"
    | "shift_jis"
    | "gb18030"
    | "big5"
    | "euc-kr";
  encodingSamples: EncodingSample[];
  columns: ImportColumn[];
  mapping: {
    [key: string]: string | null;
  };
  dateOrder: string;
  decimalSeparator: string;
  ambiguousDate: AmbiguousCell | null;
  ambiguousNumber: AmbiguousCell | null;
  preview: ContactPreview[];
  errors: ImportRowError[];
  tag: string;
};
export type ImportUploadRequest = {
  file: Blob;
  /** Replaces the file part's own name. */
  name?: string;
  encoding?:
    | "utf-8"
    | "windows-1252"
    | "utf-16"
    | "macintosh"
    | "windows-1250"
    | "windows-1251"
    | "windows-1253"
    | "windows-1254"
    | "windows-1255"
    | "windows-1256"
    | "shift_jis"
    | "gb18030"
    | "big5"
    | "euc-kr";
};
export type ImportOptionsRequest = {
  encoding?:
    | "utf-8"
    | "windows-1252"
    | "utf-16"
    | "macintosh"
    | "windows-1250"
    | "windows-1251"
    | "windows-1253"
    | "windows-1254"
    | "windows-1255"
    | "windows-1256"
    | "shift_jis"
    | "gb18030"
    | "big5"
    | "euc-kr";
  mapping?: {
    [key: string]: string | null;
  };
  dateOrder?: "day_first" | "month_first";
  decimalSeparator?: "point" | "comma";
  tag?: string;
};
export type CustomValues = {
  [key: string]:
    | (
        | (string | null)
        | (number | null)
        | (boolean | null)
        | ({
            amount: string;
            currency: string;
          } | null)
      )
    | null;
};
export type Contact = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  displayName: string;
  firstName: string;
  lastName: string;
  company: string;
  jobTitle: string;
  email: string;
  phone: string;
  additionalEmails: string[];
  additionalPhones: string[];
  address: string;
  website: string;
  tags: string[];
  source: string;
  ownerId: string | null;
  emailSubscribed: boolean;
  smsSubscribed: boolean;
  customValues: CustomValues;
  score: number;
  scoreReasons: string[];
  scorePoints: (number | null)[];
  scoreSource: "rules" | "ai";
  lastActivityAt: string;
};
export type PaginatedContactList = {
  results: Contact[];
  nextCursor: string | null;
};
export type ContactRequest = {
  id?: string;
  firstName?: string;
  lastName?: string;
  company?: string;
  jobTitle?: string;
  email?: string;
  phone?: string;
  additionalEmails?: string[];
  additionalPhones?: string[];
  address?: string;
  website?: string;
  tags?: string[];
  source?: string;
  ownerId?: string | null;
  emailSubscribed?: boolean;
  smsSubscribed?: boolean;
  customValues?: CustomValues;
};
export type MergeRequest = {
  /** The contact that ceases to exist. */
  sourceId: string;
  /** Those of the preview's conflictingFields that take the source's value. */
  sourceFields?: string[];
};
export type MovedRecords = {
  kind:
    | "deals"
    | "tasks"
    | "notes"
    | "messages"
    | "calls"
    | "meetings"
    | "invoices"
    | "proposals"
    | "contracts"
    | "portalFiles"
    | "attachments"
    | "submissions"
    | "campaigns"
    | "enrollments"
    | "certificates"
    | "workflowRuns"
    | "timeline";
  count: number;
};
export type MergeGuest = {
  email: string;
  role: "owner" | "admin" | "member" | "educator" | "client" | "learner";
  /** True only if both contacts are this guest's login. Otherwise, access ends. */
  keepsAccess: boolean;
};
export type MergePreview = {
  conflictingFields: string[];
  emailSubscribed: boolean;
  smsSubscribed: boolean;
  movedRecords: MovedRecords[];
  guests: MergeGuest[];
  targetContact: Contact;
  sourceContact: Contact;
};
export type PortalAccess = {
  status: "none" | "invited" | "active";
  /** The address that was invited. Blank without access. */
  email: string;
  webUrl: string;
};
export type PortalThread = {
  threadId: string;
};
export type TimelineEntry = {
  id: string;
  type: string;
  resource: string;
  recordId: string;
  actorName: string | null;
  source: string;
  data: {
    [key: string]: unknown;
  };
  createdAt: string;
};
export type PaginatedTimelineEntryList = {
  results: TimelineEntry[];
  nextCursor: string | null;
};
export type PatchedContactRequest = {
  id?: string;
  firstName?: string;
  lastName?: string;
  company?: string;
  jobTitle?: string;
  email?: string;
  phone?: string;
  additionalEmails?: string[];
  additionalPhones?: string[];
  address?: string;
  website?: string;
  tags?: string[];
  source?: string;
  ownerId?: string | null;
  emailSubscribed?: boolean;
  smsSubscribed?: boolean;
  customValues?: CustomValues;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type Count = {
  count: number;
};
export type ContactSources = {
  sources: string[];
};
export type Contract = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  fileId: string;
  url: string;
  contentType: string;
  sizeBytes: number;
  contactId: string;
  contactName: string;
  title: string;
  fileName: string;
  fileSha256: string;
  status: "sent" | "signed" | "withdrawn";
  remindedAt: string | null;
  signedName: string;
  signedAt: string | null;
  signerEmail: string;
  signerIpAddress: string;
  signedFileUrl: string | null;
  signedFileName: string | null;
  signedFileSizeBytes: number | null;
};
export type PaginatedContractList = {
  results: Contract[];
  nextCursor: string | null;
};
export type ContractRequest = {
  id?: string;
  fileId: string;
  contactId: string;
  title?: string;
};
export type CourseLesson = {
  id: string;
  title: string;
  content: string;
  order: number;
};
export type Course = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  description: string;
  coverId: string | null;
  coverUrl: string | null;
  published: boolean;
  certifiesOnCompletion: boolean;
  /** Only a create accepts it. Edit lessons at /lessons. */
  lessons: CourseLesson[];
  learnerCount: number;
};
export type PaginatedCourseList = {
  results: Course[];
  nextCursor: string | null;
};
export type CourseLessonRequest = {
  title: string;
  content?: string;
  order?: number;
};
export type CourseRequest = {
  id?: string;
  title: string;
  description?: string;
  coverId?: string | null;
  published?: boolean;
  certifiesOnCompletion?: boolean;
  /** Only a create accepts it. Edit lessons at /lessons. */
  lessons?: CourseLessonRequest[];
};
export type PatchedCourseRequest = {
  id?: string;
  title?: string;
  description?: string;
  coverId?: string | null;
  published?: boolean;
  certifiesOnCompletion?: boolean;
  /** Only a create accepts it. Edit lessons at /lessons. */
  lessons?: CourseLessonRequest[];
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type TagEnrollmentResult = {
  enrolledCount: number;
  /** Contacts without an email. */
  skippedCount: number;
};
export type TagEnrollmentRequest = {
  tag: string;
};
export type CustomChoice = {
  key: string;
  label: string;
  isArchived: boolean;
};
export type CustomField = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  recordType: "contact" | "deal";
  key: string;
  label: string;
  valueType:
    "text" | "number" | "money" | "date" | "choice" | "checkbox" | "link";
  choices: CustomChoice[];
  order: number;
};
export type PaginatedCustomFieldList = {
  results: CustomField[];
  nextCursor: string | null;
};
export type CustomChoiceRequest = {
  key?: string;
  label: string;
  isArchived?: boolean;
};
export type CustomFieldRequest = {
  id?: string;
  recordType: "contact" | "deal";
  label: string;
  valueType:
    "text" | "number" | "money" | "date" | "choice" | "checkbox" | "link";
  choices?: CustomChoiceRequest[];
};
export type PatchedCustomFieldRequest = {
  id?: string;
  recordType?: "contact" | "deal";
  label?: string;
  valueType?:
    "text" | "number" | "money" | "date" | "choice" | "checkbox" | "link";
  choices?: CustomChoiceRequest[];
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type CustomFieldOrderRequest = {
  recordType: "contact" | "deal";
  fieldIds: string[];
};
export type DealImportSummary = {
  id: string;
  recordType: "contact" | "deal";
  createdAt: string;
  status:
    "needs_encoding" | "draft" | "queued" | "running" | "ready" | "failed";
  fileName: string;
  rowCount: number;
  processedCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
  failureMessage: string;
};
export type PaginatedDealImportSummaryList = {
  results: DealImportSummary[];
  nextCursor: string | null;
};
export type DealPreview = {
  line: number;
  title: string;
  contactName: string;
  value: string;
  currency: string;
  stageName: string;
  status: "open" | "won" | "lost";
  closeDate: string | null;
  error: string;
};
export type ImportAssignment = {
  value: string;
  id: string | null;
};
export type DealImport = {
  id: string;
  recordType: "contact" | "deal";
  createdAt: string;
  status:
    "needs_encoding" | "draft" | "queued" | "running" | "ready" | "failed";
  fileName: string;
  rowCount: number;
  processedCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
  failureMessage: string;
  encoding:
    | "utf-8"
    | "windows-1252"
    | "utf-16"
    | "macintosh"
    | "windows-1250"
    | "windows-1251"
    | "windows-1253"
    | "windows-1254"
    | "windows-1255"
    | "windows-1256"
    | "shift_jis"
    | "gb18030"
    | "big5"
    | "euc-kr";
  encodingSamples: EncodingSample[];
  columns: ImportColumn[];
  mapping: {
    [key: string]: string | null;
  };
  dateOrder: string;
  decimalSeparator: string;
  ambiguousDate: AmbiguousCell | null;
  ambiguousNumber: AmbiguousCell | null;
  preview: DealPreview[];
  errors: ImportRowError[];
  userId: string | null;
  pipelineId: string | null;
  stages: ImportAssignment[];
  owners: ImportAssignment[];
  createdContactCount: number;
};
export type DealImportOptionsRequest = {
  encoding?:
    | "utf-8"
    | "windows-1252"
    | "utf-16"
    | "macintosh"
    | "windows-1250"
    | "windows-1251"
    | "windows-1253"
    | "windows-1254"
    | "windows-1255"
    | "windows-1256"
    | "shift_jis"
    | "gb18030"
    | "big5"
    | "euc-kr";
  mapping?: {
    [key: string]: string | null;
  };
  dateOrder?: "day_first" | "month_first";
  decimalSeparator?: "point" | "comma";
  pipelineId?: string;
  /** Maps values of `stages` to stages. Null is the pipeline's first stage. */
  stageIds?: {
    [key: string]: string | null;
  };
  /** Maps values of `owners` to users. Null is the user who uploaded the file. */
  ownerIds?: {
    [key: string]: string | null;
  };
};
export type Deal = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  contactId: string | null;
  contactName: string | null;
  pipelineId: string;
  stageId: string;
  stageEnteredAt: string;
  value: string;
  currency: string;
  status: "open" | "won" | "lost";
  lostReason: string;
  hasOpenTask: boolean;
  closeDate: string | null;
  ownerId: string | null;
  customValues: CustomValues;
};
export type PaginatedDealList = {
  results: Deal[];
  nextCursor: string | null;
};
export type DealRequest = {
  id?: string;
  title: string;
  contactId?: string | null;
  pipelineId?: string;
  stageId?: string;
  value?: string;
  currency?: string;
  status?: "open" | "won" | "lost";
  lostReason?: string;
  closeDate?: string | null;
  ownerId?: string | null;
  customValues?: CustomValues;
};
export type PatchedDealRequest = {
  id?: string;
  title?: string;
  contactId?: string | null;
  pipelineId?: string;
  stageId?: string;
  value?: string;
  currency?: string;
  status?: "open" | "won" | "lost";
  lostReason?: string;
  closeDate?: string | null;
  ownerId?: string | null;
  customValues?: CustomValues;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type LostReasons = {
  reasons: string[];
};
export type DuplicatePair = {
  id: string;
  reason: "email" | "phone" | "name";
  /** The older of the two. */
  contact: Contact;
  otherContact: Contact;
};
export type DuplicatePairPage = {
  results: DuplicatePair[];
  nextCursor: string | null;
};
export type ContactMatch = {
  reason: "email" | "phone" | "name";
  contact: Contact;
};
export type ContactMatchList = {
  results: ContactMatch[];
};
export type Enrollment = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  completedLessonIds: string[];
  lessonCount: number;
  /** From 0 to 100, rounded down. */
  progress: number;
  certificateId: string | null;
  certificateIssuedAt: string | null;
  completedAt: string | null;
  courseId: string;
  courseTitle: string;
  contactId: string;
  contactName: string;
  learnerUserId: string | null;
  /** The address that has access. */
  learnerEmail: string | null;
  isInvitationDue: boolean;
};
export type PaginatedEnrollmentList = {
  results: Enrollment[];
  nextCursor: string | null;
};
export type EnrollmentRequest = {
  courseId: string;
  contactId: string;
};
export type Expense = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  description: string;
  vendor: string;
  category:
    | "advertising"
    | "contractors"
    | "equipment"
    | "fees"
    | "meals"
    | "office"
    | "software"
    | "travel"
    | "other";
  amount: string;
  currency: string;
  date: string;
  receiptId: string | null;
  receiptUrl: string | null;
};
export type PaginatedExpenseList = {
  results: Expense[];
  nextCursor: string | null;
};
export type ExpenseRequest = {
  id?: string;
  description?: string;
  vendor?: string;
  category?:
    | "advertising"
    | "contractors"
    | "equipment"
    | "fees"
    | "meals"
    | "office"
    | "software"
    | "travel"
    | "other";
  amount: string;
  currency?: string;
  date?: string;
  receiptId?: string | null;
};
export type PatchedExpenseRequest = {
  id?: string;
  description?: string;
  vendor?: string;
  category?:
    | "advertising"
    | "contractors"
    | "equipment"
    | "fees"
    | "meals"
    | "office"
    | "software"
    | "travel"
    | "other";
  amount?: string;
  currency?: string;
  date?: string;
  receiptId?: string | null;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type ExportJob = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  status: "queued" | "running" | "ready" | "failed";
  /** From 0 to 100. */
  progress: number;
  requesterName: string | null;
  fileUrl: string | null;
  fileName: string | null;
  sizeBytes: number | null;
  missingFileCount: number;
  error: string;
  expiresAt: string | null;
};
export type PaginatedExportJobList = {
  results: ExportJob[];
  nextCursor: string | null;
};
export type File = {
  id: string;
  url: string;
  name: string;
  contentType: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  createdAt: string;
};
export type UploadRequest = {
  file: Blob;
  /** Replaces the file part's own name. */
  name?: string;
  /** Scale the image down and remove its metadata. */
  isImage?: boolean;
};
export type StorageUsage = {
  /** Every file except export archives. */
  usedBytes: number;
  quotaBytes: number | null;
};
export type FinanceSettings = {
  taxId: string;
  bankInstructions: string;
  defaultTerms: string;
  defaultDueDays: number;
  startingNumber: number;
  /** Days after the due date. A negative number is a reminder before it. */
  reminderDays: number[];
  hasInvoices: boolean;
};
export type PatchedFinanceSettingsRequest = {
  taxId?: string;
  bankInstructions?: string;
  defaultTerms?: string;
  defaultDueDays?: number;
  startingNumber?: number;
  /** Days after the due date. A negative number is a reminder before it. */
  reminderDays?: number[];
};
export type OverdueAge = {
  fromDay: number;
  toDay: number | null;
  amount: string;
  count: number;
};
export type FinanceMonth = {
  /** YYYY-MM */
  month: string;
  revenue: string;
  expenses: string;
};
export type ExpenseCategoryTotal = {
  category:
    | "advertising"
    | "contractors"
    | "equipment"
    | "fees"
    | "meals"
    | "office"
    | "software"
    | "travel"
    | "other";
  amount: string;
};
export type CurrencySummary = {
  currency: string;
  revenue: string;
  taxCollected: string;
  expenses: string;
  profit: string;
  outstanding: string;
  overdue: string;
  aging: OverdueAge[];
  months: FinanceMonth[];
  expenseCategories: ExpenseCategoryTotal[];
};
export type FinanceSummary = {
  currencies: CurrencySummary[];
  from: string;
  to: string;
};
export type FormField = {
  key: string;
  label: string;
  type:
    | "text"
    | "long_text"
    | "email"
    | "phone"
    | "number"
    | "date"
    | "choice"
    | "multiple_choice"
    | "consent";
  required: boolean;
  options: string[];
  /** The contact field that the answer fills: fullName, firstName, lastName, email, phone, company, jobTitle, address, website, emailSubscribed, smsSubscribed, or custom.<key>. Defaults to the one named like `key`. */
  contactField: string;
};
export type Form = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  description: string;
  fields: FormField[];
  tags: string[];
  ownerId: string | null;
  submitLabel: string;
  successMessage: string;
  redirectUrl: string;
  publicUrl: string;
  embedCode: string;
  submissionCount: number;
};
export type PaginatedFormList = {
  results: Form[];
  nextCursor: string | null;
};
export type FormFieldRequest = {
  key: string;
  label: string;
  type:
    | "text"
    | "long_text"
    | "email"
    | "phone"
    | "number"
    | "date"
    | "choice"
    | "multiple_choice"
    | "consent";
  required?: boolean;
  options?: string[];
  /** The contact field that the answer fills: fullName, firstName, lastName, email, phone, company, jobTitle, address, website, emailSubscribed, smsSubscribed, or custom.<key>. Defaults to the one named like `key`. */
  contactField?: string;
};
export type FormRequest = {
  id?: string;
  name: string;
  description?: string;
  fields?: FormFieldRequest[];
  tags?: string[];
  ownerId?: string | null;
  submitLabel?: string;
  successMessage?: string;
  redirectUrl?: string;
};
export type SubmittedField = {
  key: string;
  label: string;
  type:
    | "text"
    | "long_text"
    | "email"
    | "phone"
    | "number"
    | "date"
    | "choice"
    | "multiple_choice"
    | "consent";
};
export type Submission = {
  id: string;
  formId: string;
  formName: string;
  contactId: string | null;
  contactName: string | null;
  values: {
    [key: string]: string | boolean | string[];
  };
  fields: SubmittedField[];
  pageTitle: string;
  createdAt: string;
};
export type PaginatedSubmissionList = {
  results: Submission[];
  nextCursor: string | null;
};
export type PatchedFormRequest = {
  id?: string;
  name?: string;
  description?: string;
  fields?: FormFieldRequest[];
  tags?: string[];
  ownerId?: string | null;
  submitLabel?: string;
  successMessage?: string;
  redirectUrl?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type CsvLink = {
  url: string;
};
export type Health = {
  status: string;
};
export type SetupChecklist = {
  hasContacts: boolean;
  hasEmail: boolean;
  hasBookingPage: boolean;
  hasTeam: boolean;
};
export type OpenDeals = {
  count: number;
  totals: Money[];
};
export type Line = {
  desc: string;
  /** Default: 1. */
  qty: string;
  /** A negative price is a fixed discount. */
  unitPrice: string;
  taxRate: string;
  discountRate: string;
};
export type Invoice = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  contactId: string | null;
  contactName: string | null;
  contactCompany: string | null;
  dealId: string | null;
  dealTitle: string | null;
  ownerId: string | null;
  status: "draft" | "sent" | "paid" | "overdue" | "void";
  lines: Line[];
  currency: string;
  subtotal: string;
  tax: string;
  total: string;
  sentAt: string | null;
  publicUrl: string;
  number: string;
  issueDate: string;
  dueDate: string;
  notes: string;
  terms: string;
  clientTaxId: string;
  amountPaid: string;
  amountRefunded: string;
  balance: string;
  paidDate: string | null;
  paymentLink: string;
  sentChannel: string;
  sendsReminders: boolean;
  repeatInterval: "never" | "weekly" | "monthly" | "quarterly" | "yearly";
  repeatUntil: string | null;
  sendsRepeats: boolean;
  nextRepeatDate: string | null;
};
export type Thread = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  kind: "external" | "team" | "direct";
  channel: "email" | "sms" | "chat";
  address: string;
  addressName: string;
  lastMessageAt: string;
  subject: string;
  status: "open" | "closed";
  contactId: string | null;
  contactName: string | null;
  assigneeId: string | null;
  participantIds: string[];
  /** Everyone except the caller. */
  participantNames: string[];
  unreadBy: string[];
  /** For the caller. */
  isUnread: boolean;
  preview: string;
  lastAuthorId: string | null;
  lastAuthorName: string | null;
  lastMessageStatus: ("queued" | "sent" | "delivered" | "failed" | null) | null;
};
export type BookingAnswer = {
  question: string;
  answer: string;
};
export type Meeting = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  description: string;
  startAt: string;
  endAt: string;
  status: "scheduled" | "cancelled";
  hostId: string | null;
  hostName: string | null;
  attendeeContactIds: string[];
  attendeeNames: string[];
  sendsInvitations: boolean;
  location: string;
  videoUrl: string;
  roomName: string;
  joinUrl: string | null;
  isBookedOnline: boolean;
  answers: BookingAnswer[] | null;
  recordingUrl: string | null;
  transcriptStatus: "none" | "processing" | "ready" | "failed";
};
export type Task = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  description: string;
  dueAt: string | null;
  done: boolean;
  completedAt: string | null;
  recurrence: "none" | "daily" | "weekly" | "monthly" | "yearly";
  recurrenceInterval: number;
  contactId: string | null;
  contactName: string | null;
  dealId: string | null;
  dealTitle: string | null;
  assigneeId: string | null;
};
export type Home = {
  hotLeads: Contact[] | null;
  setupChecklist: SetupChecklist | null;
  openDeals: OpenDeals | null;
  overdueInvoices: Invoice[] | null;
  overdueInvoiceCount: number | null;
  unreadThreadCount: number | null;
  unreadThreads: Thread[] | null;
  upcomingMeetings: Meeting[] | null;
  todayTasks: Task[] | null;
  dueTaskCount: number | null;
};
export type PaginatedInvoiceList = {
  results: Invoice[];
  nextCursor: string | null;
};
export type LineRequest = {
  desc: string;
  /** Default: 1. */
  qty?: string;
  /** A negative price is a fixed discount. */
  unitPrice: string;
  taxRate?: string;
  discountRate?: string;
};
export type InvoiceRequest = {
  id?: string;
  contactId: string | null;
  dealId?: string | null;
  status?: "draft" | "sent" | "paid" | "overdue" | "void";
  lines?: LineRequest[];
  currency?: string;
  issueDate?: string;
  dueDate?: string;
  notes?: string;
  terms?: string;
  clientTaxId?: string;
  sendsReminders?: boolean;
  repeatInterval?: "never" | "weekly" | "monthly" | "quarterly" | "yearly";
  repeatUntil?: string | null;
  sendsRepeats?: boolean;
};
export type PatchedInvoiceRequest = {
  id?: string;
  contactId?: string | null;
  dealId?: string | null;
  status?: "draft" | "sent" | "paid" | "overdue" | "void";
  lines?: LineRequest[];
  currency?: string;
  issueDate?: string;
  dueDate?: string;
  notes?: string;
  terms?: string;
  clientTaxId?: string;
  sendsReminders?: boolean;
  repeatInterval?: "never" | "weekly" | "monthly" | "quarterly" | "yearly";
  repeatUntil?: string | null;
  sendsRepeats?: boolean;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type DuplicateInvoiceRequest = {
  voidOriginal?: boolean;
};
export type SendDocumentRequest = {
  channel?: "email" | "sms";
  message?: string;
};
export type LessonOutline = {
  id: string;
  title: string;
  hasQuiz: boolean;
  hasVideo: boolean;
};
export type LearningEnrollment = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  completedLessonIds: string[];
  lessonCount: number;
  /** From 0 to 100, rounded down. */
  progress: number;
  certificateId: string | null;
  certificateIssuedAt: string | null;
  completedAt: string | null;
  courseId: string;
  courseTitle: string;
  description: string;
  coverId: string | null;
  coverUrl: string | null;
  lessons: LessonOutline[];
};
export type PaginatedLearningEnrollmentList = {
  results: LearningEnrollment[];
  nextCursor: string | null;
};
export type PatchedLessonCompletionRequest = {
  completedLessonIds?: string[];
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type QuizPrompt = {
  prompt: string;
  options: string[];
};
export type LearningLesson = {
  id: string;
  title: string;
  content: string;
  videoUrl: string;
  files: File[];
  questions: QuizPrompt[];
  passMark: number;
};
export type QuizResult = {
  score: number;
  correctCount: number;
  passed: boolean;
};
export type QuizAttemptRequest = {
  /** The index of the chosen option, for each question. */
  answers: number[];
};
export type QuizQuestion = {
  prompt: string;
  options: string[];
  correctIndex: number;
};
export type Lesson = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  courseId: string;
  title: string;
  content: string;
  order: number;
  videoUrl: string;
  fileIds: string[];
  files: File[];
  questions: QuizQuestion[];
  passMark: number;
};
export type PaginatedLessonList = {
  results: Lesson[];
  nextCursor: string | null;
};
export type QuizQuestionRequest = {
  prompt: string;
  options: string[];
  correctIndex: number;
};
export type LessonRequest = {
  id?: string;
  courseId: string;
  title: string;
  content?: string;
  order?: number;
  videoUrl?: string;
  fileIds?: string[];
  questions?: QuizQuestionRequest[];
  passMark?: number;
};
export type PatchedLessonRequest = {
  id?: string;
  courseId?: string;
  title?: string;
  content?: string;
  order?: number;
  videoUrl?: string;
  fileIds?: string[];
  questions?: QuizQuestionRequest[];
  passMark?: number;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type LinkedCalendar = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  hostName: string;
  syncedAt: string | null;
  error: string;
};
export type PaginatedLinkedCalendarList = {
  results: LinkedCalendar[];
  nextCursor: string | null;
};
export type LinkedCalendarRequest = {
  id?: string;
  name: string;
};
export type LinkedCalendarRequestWrite = {
  id?: string;
  name: string;
  url: string;
};
export type Mailbox = {
  /** Blank without an email provider. */
  emailAddress: string;
  /** Blank without an SMS provider. */
  smsNumber: string;
  isPolled: boolean;
  isBackfilling: boolean;
  syncedAt: string | null;
  error: string;
  oauthServerNames: string[];
};
export type MailboxAuthorizationUrl = {
  url: string;
};
export type MailboxAuthorizationRequest = {
  serverName: string;
  address: string;
};
export type MailboxBackfillRequest = {
  dayCount: number;
};
export type MailboxConnectionRequest = {
  state: string;
  code: string;
};
export type PatchedUserRequest = {
  displayName?: string;
  language?:
    "en" | "es" | "fr" | "de" | "pt" | "it" | "nl" | "ja" | "zh-hans" | "ar";
  lastOrgId?: string | null;
};
export type Device = {
  id: string;
  deviceName: string;
  isCurrent: boolean;
  createdAt: string;
  renewedAt: string;
};
export type DeviceList = {
  results: Device[];
  nextCursor: string | null;
};
export type Organization = {
  id: string;
  name: string;
  plan: string;
  subscriptionStatus: "active" | "past_due" | "inactive";
  hosting: "cloud" | "self";
  locale:
    "en" | "es" | "fr" | "de" | "pt" | "it" | "nl" | "ja" | "zh-hans" | "ar";
  country: string;
  currency: string;
  timeZone: string;
  brandColor: string;
  logoUrl: string | null;
  address: string;
  requiresTwoStep: boolean;
  deletionDueAt: string | null;
  createdAt: string;
};
export type Membership = {
  id: string;
  organization: Organization;
  role: "owner" | "admin" | "member" | "educator" | "client" | "learner";
  /** The organization refuses this role until the user has two-step verification. */
  needsTwoStep: boolean;
};
export type MembershipList = {
  results: Membership[];
  nextCursor: string | null;
};
export type TwoStep = {
  isEnabled: boolean;
  /** How many are unused. */
  recoveryCodeCount: number;
};
export type RecoveryCodes = {
  recoveryCodes: string[];
};
export type Authenticator = {
  /** Base32. */
  key: string;
  /** An otpauth:// link that holds the key. */
  uri: string;
};
export type PaginatedMeetingList = {
  results: Meeting[];
  nextCursor: string | null;
};
export type MeetingRequest = {
  id?: string;
  title: string;
  description?: string;
  startAt: string;
  endAt?: string;
  status?: "scheduled" | "cancelled";
  hostId?: string | null;
  attendeeContactIds?: string[];
  sendsInvitations?: boolean;
  location?: string;
  videoUrl?: string;
};
export type MeetingDetail = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  description: string;
  startAt: string;
  endAt: string;
  status: "scheduled" | "cancelled";
  hostId: string | null;
  hostName: string | null;
  attendeeContactIds: string[];
  attendeeNames: string[];
  sendsInvitations: boolean;
  location: string;
  videoUrl: string;
  roomName: string;
  joinUrl: string | null;
  isBookedOnline: boolean;
  answers: BookingAnswer[] | null;
  recordingUrl: string | null;
  transcriptStatus: "none" | "processing" | "ready" | "failed";
  transcript: string;
};
export type PatchedMeetingRequest = {
  id?: string;
  title?: string;
  description?: string;
  startAt?: string;
  endAt?: string;
  status?: "scheduled" | "cancelled";
  hostId?: string | null;
  attendeeContactIds?: string[];
  sendsInvitations?: boolean;
  location?: string;
  videoUrl?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type Member = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  userId: string;
  email: string;
  displayName: string;
  role: "owner" | "admin" | "member" | "educator" | "client" | "learner";
  status: "invited" | "active" | "removed";
  /** Null unless the caller is an owner or admin and the member has joined. */
  hasTwoStep: boolean | null;
};
export type PaginatedMemberList = {
  results: Member[];
  nextCursor: string | null;
};
export type MemberInvitationRequest = {
  email: string;
  role?: "owner" | "admin" | "member" | "educator";
};
export type PatchedMemberRoleRequest = {
  role?: "owner" | "admin" | "member" | "educator";
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type Message = {
  id: string;
  threadId: string;
  channel: "email" | "sms" | "chat";
  direction: "in" | "out";
  isNote: boolean;
  isAutomated: boolean;
  authorId: string | null;
  senderName: string;
  address: string;
  subject: string;
  body: string;
  quotedBody: string;
  hasHtml: boolean;
  attachments: File[];
  status: "queued" | "sent" | "delivered" | "failed";
  failureCode:
    | "no_email"
    | "no_phone"
    | "unsubscribed"
    | "stopped"
    | "suppressed"
    | "contact_deleted"
    | "provider_not_configured"
    | "provider_refused"
    | "provider_unavailable"
    | "rejected"
    | "bounced"
    | "undelivered"
    | "outcome_unknown"
    | "";
  failureReason: string;
  failureDetail: string;
  providerId: string | null;
  sentAt: string;
};
export type MessageHtml = {
  html: string;
  blockedImageCount: number;
};
export type Note = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  contactId: string;
  authorId: string | null;
  body: string;
};
export type PaginatedNoteList = {
  results: Note[];
  nextCursor: string | null;
};
export type NoteRequest = {
  id?: string;
  contactId: string;
  body: string;
};
export type PatchedNoteRequest = {
  id?: string;
  contactId?: string;
  body?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type NotificationPreference = {
  kind:
    | "assignment"
    | "mention"
    | "lead"
    | "form_submitted"
    | "booking"
    | "signature"
    | "payment"
    | "portal"
    | "workflow"
    | "message_failed"
    | "campaign_stopped"
    | "api_key";
  inApp: boolean;
  email: boolean;
  phone: boolean;
};
export type NotificationPreferenceList = {
  results: NotificationPreference[];
};
export type PatchedNotificationPreferenceChangeRequest = {
  kind?:
    | "assignment"
    | "mention"
    | "lead"
    | "form_submitted"
    | "booking"
    | "signature"
    | "payment"
    | "portal"
    | "workflow"
    | "message_failed"
    | "campaign_stopped"
    | "api_key";
  inApp?: boolean;
  email?: boolean;
  phone?: boolean;
};
export type Notification = {
  id: string;
  kind: string;
  title: string;
  body: string;
  actorName: string | null;
  resource: string;
  recordId: string | null;
  readAt: string | null;
  createdAt: string;
};
export type PaginatedNotificationList = {
  results: Notification[];
  nextCursor: string | null;
};
export type PhoneAlertList = {
  results: Notification[];
};
export type PatchedOrganizationUpdateRequest = {
  name?: string;
  locale?:
    "en" | "es" | "fr" | "de" | "pt" | "it" | "nl" | "ja" | "zh-hans" | "ar";
  country?: string;
  currency?: string;
  timeZone?: string;
  brandColor?: string;
  address?: string;
  requiresTwoStep?: boolean;
  logoId?: string | null;
};
export type AccountLink = {
  url: string;
};
export type BlockItem = {
  /** A feature, a plan, a question or a quoted person. */
  title: string;
  /** In a pricing block, one benefit per line. */
  text: string;
  /** A plan's price, or a quoted person's role. */
  detail: string;
  icon:
    | "check"
    | "star"
    | "home"
    | "clock"
    | "shield"
    | "chart"
    | "heart"
    | "chat"
    | "pin"
    | "tool"
    | "target"
    | "people";
  highlighted: boolean;
};
export type Block = {
  id: string;
  type:
    | "hero"
    | "text"
    | "image"
    | "form"
    | "booking"
    | "features"
    | "testimonial"
    | "pricing"
    | "faq"
    | "cta";
  eyebrow: string;
  heading: string;
  text: string;
  imageId: string | null;
  imageUrl: string | null;
  imageAlt: string;
  artwork: "" | "houses" | "shapes" | "chart" | "van" | "mountains";
  buttonLabel: string;
  buttonLink: string;
  formId: string | null;
  bookingPageId: string | null;
  items: BlockItem[];
  /** Whether the block still holds made-up quotes or prices. */
  isSample: boolean;
};
export type PageDraft = {
  title: string;
  description: string;
  blocks: Block[];
};
export type PageDraftSourceRequest = {
  prompt?: string;
  template?:
    "real_estate" | "agency" | "consultant" | "service_business" | "coach";
};
export type PageTemplate = {
  id: "real_estate" | "agency" | "consultant" | "service_business" | "coach";
  name: string;
  summary: string;
  headline: string;
  theme: "modern" | "editorial" | "bold" | "friendly";
  color: string;
};
export type PageTemplateList = {
  results: PageTemplate[];
  /** Whether an AI provider is configured. */
  aiAvailable: boolean;
};
export type Page = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  siteId: string;
  path: string;
  title: string;
  description: string;
  navigationLabel: string;
  position: number;
  socialImageId: string | null;
  socialImageUrl: string | null;
  blocks: Block[];
  published: boolean;
  hasUnpublishedChanges: boolean;
  publicUrl: string;
  viewCount: number;
  submissionCount: number;
};
export type PaginatedPageList = {
  results: Page[];
  nextCursor: string | null;
};
export type BlockItemRequest = {
  /** A feature, a plan, a question or a quoted person. */
  title?: string;
  /** In a pricing block, one benefit per line. */
  text?: string;
  /** A plan's price, or a quoted person's role. */
  detail?: string;
  icon?:
    | "check"
    | "star"
    | "home"
    | "clock"
    | "shield"
    | "chart"
    | "heart"
    | "chat"
    | "pin"
    | "tool"
    | "target"
    | "people";
  highlighted?: boolean;
};
export type BlockRequest = {
  id?: string;
  type:
    | "hero"
    | "text"
    | "image"
    | "form"
    | "booking"
    | "features"
    | "testimonial"
    | "pricing"
    | "faq"
    | "cta";
  eyebrow?: string;
  heading?: string;
  text?: string;
  imageId?: string | null;
  imageAlt?: string;
  artwork?: "" | "houses" | "shapes" | "chart" | "van" | "mountains";
  buttonLabel?: string;
  buttonLink?: string;
  formId?: string | null;
  bookingPageId?: string | null;
  items?: BlockItemRequest[];
  /** Whether the block still holds made-up quotes or prices. */
  isSample?: boolean;
};
export type PageRequest = {
  id?: string;
  siteId: string;
  path?: string;
  title?: string;
  description?: string;
  navigationLabel?: string;
  position?: number;
  socialImageId?: string | null;
  blocks?: BlockRequest[];
  published?: boolean;
};
export type PageRequestWrite = {
  id?: string;
  siteId: string;
  path?: string;
  title?: string;
  description?: string;
  navigationLabel?: string;
  position?: number;
  socialImageId?: string | null;
  /** Applies to a create only. */
  template?:
    "real_estate" | "agency" | "consultant" | "service_business" | "coach";
  blocks?: BlockRequest[];
  published?: boolean;
};
export type PatchedPageRequest = {
  id?: string;
  siteId?: string;
  path?: string;
  title?: string;
  description?: string;
  navigationLabel?: string;
  position?: number;
  socialImageId?: string | null;
  blocks?: BlockRequest[];
  published?: boolean;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type PatchedPageRequestWrite = {
  id?: string;
  siteId?: string;
  path?: string;
  title?: string;
  description?: string;
  navigationLabel?: string;
  position?: number;
  socialImageId?: string | null;
  /** Applies to a create only. */
  template?:
    "real_estate" | "agency" | "consultant" | "service_business" | "coach";
  blocks?: BlockRequest[];
  published?: boolean;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type PreviewLink = {
  url: string;
};
export type Payment = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  invoiceId: string;
  invoiceNumber: string;
  kind: "payment" | "refund";
  /** Default: the balance, or all that was paid. */
  amount: string;
  currency: string;
  date: string;
  method: "bank_transfer" | "card" | "cash" | "check" | "online" | "other";
  note: string;
  reopensBalance: boolean;
  /** Set if paid online. */
  checkoutId: string | null;
};
export type PaginatedPaymentList = {
  results: Payment[];
  nextCursor: string | null;
};
export type PaymentRequest = {
  id?: string;
  invoiceId: string;
  kind?: "payment" | "refund";
  /** Default: the balance, or all that was paid. */
  amount?: string;
  date?: string;
  method?: "bank_transfer" | "card" | "cash" | "check" | "online" | "other";
  note?: string;
  reopensBalance?: boolean;
};
export type Stage = {
  id: string;
  name: string;
  order: number;
  probability: number;
  kind: "open" | "won" | "lost";
};
export type Pipeline = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  stages: Stage[];
};
export type PaginatedPipelineList = {
  results: Pipeline[];
  nextCursor: string | null;
};
export type StageRequest = {
  id?: string;
  name: string;
  probability?: number;
  kind?: "open" | "won" | "lost";
};
export type PipelineRequest = {
  id?: string;
  name: string;
  stages?: StageRequest[];
};
export type PatchedPipelineRequest = {
  id?: string;
  name?: string;
  stages?: StageRequest[];
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type BoardStage = {
  id: string;
  name: string;
  order: number;
  probability: number;
  kind: "open" | "won" | "lost";
  count: number;
  totals: Money[];
  deals: Deal[];
  nextCursor: string | null;
};
export type Board = {
  id: string;
  name: string;
  stages: BoardStage[];
};
export type PortalClient = {
  id: string;
  contactId: string;
  name: string;
  email: string;
  status: "invited" | "active";
  unsignedCount: number;
};
export type PaginatedPortalClientList = {
  results: PortalClient[];
  nextCursor: string | null;
};
export type PortalFile = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  fileId: string;
  url: string;
  contentType: string;
  sizeBytes: number;
  contactId: string;
  name: string;
  isFromClient: boolean;
};
export type PaginatedPortalFileList = {
  results: PortalFile[];
  nextCursor: string | null;
};
export type PortalFileRequest = {
  id?: string;
  fileId: string;
  contactId: string;
  name?: string;
};
export type SignatureRequest = {
  signedName: string;
};
export type ClientFile = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  fileId: string;
  url: string;
  contentType: string;
  sizeBytes: number;
  contactId: string;
  name: string;
  isFromClient: boolean;
};
export type PaginatedClientFileList = {
  results: ClientFile[];
  nextCursor: string | null;
};
export type ClientFileRequest = {
  id?: string;
  fileId: string;
  name?: string;
};
export type ClientInvoice = {
  id: string;
  number: string;
  status: "draft" | "sent" | "paid" | "overdue" | "void";
  currency: string;
  total: string;
  balance: string;
  dueDate: string;
  publicUrl: string;
};
export type ClientProposal = {
  id: string;
  title: string;
  status: "draft" | "sent" | "accepted" | "declined";
  isExpired: boolean;
  currency: string;
  total: string;
  publicUrl: string;
};
export type ClientMeeting = {
  id: string;
  title: string;
  startAt: string;
  endAt: string;
  location: string;
  joinUrl: string;
};
export type PortalHome = {
  unreadMessageCount: number;
  unsignedContracts: Contract[];
  recentFiles: ClientFile[];
  invoices: ClientInvoice[];
  proposals: ClientProposal[];
  meetings: ClientMeeting[];
};
export type ClientMessage = {
  id: string;
  direction: "in" | "out";
  senderName: string;
  body: string;
  attachments: File[];
  sentAt: string;
};
export type PaginatedClientMessageList = {
  results: ClientMessage[];
  nextCursor: string | null;
};
export type NewClientMessageRequest = {
  /** A resend with this id adds nothing. */
  id?: string;
  body: string;
};
export type Proposal = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  contactId: string;
  contactName: string;
  contactCompany: string;
  dealId: string | null;
  dealTitle: string | null;
  ownerId: string | null;
  status: "draft" | "sent" | "accepted" | "declined";
  lines: Line[];
  currency: string;
  subtotal: string;
  tax: string;
  /** On a create without lines, this adds one line. */
  total: string;
  sentAt: string | null;
  publicUrl: string;
  title: string;
  body: string;
  validUntil: string | null;
  respondedAt: string | null;
  signedName: string;
  declineReason: string;
  dealStatus: string | null;
  invoiceId: string | null;
  invoiceNumber: string | null;
};
export type PaginatedProposalList = {
  results: Proposal[];
  nextCursor: string | null;
};
export type ProposalRequest = {
  id?: string;
  contactId: string;
  dealId?: string | null;
  status?: "draft" | "sent" | "accepted" | "declined";
  lines?: LineRequest[];
  currency?: string;
  /** On a create without lines, this adds one line. */
  total?: string;
  title?: string;
  body?: string;
  validUntil?: string | null;
};
export type PatchedProposalRequest = {
  id?: string;
  contactId?: string;
  dealId?: string | null;
  status?: "draft" | "sent" | "accepted" | "declined";
  lines?: LineRequest[];
  currency?: string;
  /** On a create without lines, this adds one line. */
  total?: string;
  title?: string;
  body?: string;
  validUntil?: string | null;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type ConvertProposalRequest = {
  winDeal?: boolean;
};
export type Provider = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  kind: "ai" | "storage" | "email" | "sms" | "payments";
  /** The host name of the provider. */
  provider: string;
  status: "untested" | "working" | "refused" | "failed";
  checkedAt: string | null;
  baseUrl: string;
  username: string;
  hasSecret: boolean;
  hasWebhookSecret: boolean;
  webhookUrl: string | null;
  chatModel: string;
  transcriptionModel: string;
  bucketName: string;
  region: string;
  smtpHost: string;
  smtpPort: number;
  smtpSecurity: "tls" | "starttls" | "none";
  imapHost: string;
  imapPort: number;
  imapSecurity: "tls" | "starttls" | "none";
  fromAddress: string;
  fromName: string;
  sendsPerMinute: number;
};
export type PaginatedProviderList = {
  results: Provider[];
  nextCursor: string | null;
};
export type ProviderRequest = {
  id?: string;
  kind: "ai" | "storage" | "email" | "sms" | "payments";
  baseUrl?: string;
  username?: string;
  chatModel?: string;
  transcriptionModel?: string;
  bucketName?: string;
  region?: string;
  smtpHost?: string;
  smtpPort?: number;
  smtpSecurity?: "tls" | "starttls" | "none";
  imapHost?: string;
  imapPort?: number;
  imapSecurity?: "tls" | "starttls" | "none";
  fromAddress?: string;
  fromName?: string;
  sendsPerMinute?: number;
};
export type ProviderRequestWrite = {
  id?: string;
  kind: "ai" | "storage" | "email" | "sms" | "payments";
  baseUrl?: string;
  username?: string;
  secret?: string;
  webhookSecret?: string;
  chatModel?: string;
  transcriptionModel?: string;
  bucketName?: string;
  region?: string;
  smtpHost?: string;
  smtpPort?: number;
  smtpSecurity?: "tls" | "starttls" | "none";
  imapHost?: string;
  imapPort?: number;
  imapSecurity?: "tls" | "starttls" | "none";
  fromAddress?: string;
  fromName?: string;
  sendsPerMinute?: number;
};
export type PatchedProviderRequest = {
  id?: string;
  kind?: "ai" | "storage" | "email" | "sms" | "payments";
  baseUrl?: string;
  username?: string;
  chatModel?: string;
  transcriptionModel?: string;
  bucketName?: string;
  region?: string;
  smtpHost?: string;
  smtpPort?: number;
  smtpSecurity?: "tls" | "starttls" | "none";
  imapHost?: string;
  imapPort?: number;
  imapSecurity?: "tls" | "starttls" | "none";
  fromAddress?: string;
  fromName?: string;
  sendsPerMinute?: number;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type PatchedProviderRequestWrite = {
  id?: string;
  kind?: "ai" | "storage" | "email" | "sms" | "payments";
  baseUrl?: string;
  username?: string;
  secret?: string;
  webhookSecret?: string;
  chatModel?: string;
  transcriptionModel?: string;
  bucketName?: string;
  region?: string;
  smtpHost?: string;
  smtpPort?: number;
  smtpSecurity?: "tls" | "starttls" | "none";
  imapHost?: string;
  imapPort?: number;
  imapSecurity?: "tls" | "starttls" | "none";
  fromAddress?: string;
  fromName?: string;
  sendsPerMinute?: number;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type BookingConfirmation = {
  startAt: string;
  endAt: string;
  /** The meeting's id. */
  id: string;
  manageUrl: string;
};
export type BookingInputRequest = {
  startAt: string;
  name: string;
  email: string;
  phone?: string;
  timeZone?: string;
  answers?: {
    [key: string]: string;
  };
  /** A honeypot. Leave it empty. */
  website?: string;
};
export type Slot = {
  startAt: string;
  endAt: string;
};
export type SlotList = {
  results: Slot[];
  nextCursor: string | null;
};
export type SubmissionReceipt = {
  id: string;
  successMessage: string;
  redirectUrl: string;
};
export type AnswersRequest = {
  values: {
    [key: string]:
      ((string | null) | (boolean | null) | (string[] | null)) | null;
  };
};
export type WorkflowHookReceipt = {
  runId: string;
};
export type TranscriptSegment = {
  startSeconds: number;
  text: string;
};
export type Recording = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  meetingId: string;
  url: string;
  durationSeconds: number;
  transcriptStatus: "none" | "processing" | "ready" | "failed";
  segments: TranscriptSegment[];
  error: string;
};
export type PaginatedRecordingList = {
  results: Recording[];
  nextCursor: string | null;
};
export type RecordingRequest = {
  id?: string;
  meetingId: string;
  durationSeconds?: number;
};
export type RecordingRequestWrite = {
  id?: string;
  meetingId: string;
  fileId: string;
  durationSeconds?: number;
};
export type NamedCode = {
  code: string;
  name: string;
};
export type Regions = {
  countries: NamedCode[];
  currencies: NamedCode[];
  timeZones: NamedCode[];
};
export type ActivityCounts = {
  tasks: number;
  calls: number;
  meetings: number;
  messages: number;
  notes: number;
  deals: number;
};
export type MemberActivity = {
  userId: string;
  displayName: string;
  counts: ActivityCounts;
};
export type ActivityReport = {
  totals: ActivityCounts;
  members: MemberActivity[];
};
export type ActivityRecord = {
  id: string;
  text: string;
  contactName: string | null;
  occurredAt: string;
  resource: string;
  recordId: string;
};
export type ActivityRecordPage = {
  results: ActivityRecord[];
  nextCursor: string | null;
};
export type WeightedFigure = {
  count: number;
  totals: Money[];
  weighted: Money[];
};
export type ForecastPeriod = {
  from: string;
  to: string;
  count: number;
  totals: Money[];
  weighted: Money[];
};
export type ForecastStage = {
  count: number;
  totals: Money[];
  weighted: Money[];
  stageId: string;
  name: string;
  pipelineName: string;
  probability: number;
};
export type DealFigure = {
  count: number;
  totals: Money[];
};
export type ForecastReport = {
  total: WeightedFigure;
  unit: "day" | "week" | "month" | "year";
  periods: ForecastPeriod[];
  stages: ForecastStage[];
  earlier: DealFigure;
  undated: DealFigure;
};
export type FunnelStep = {
  count: number;
  totals: Money[];
  stageId: string;
  name: string;
  kind: "open" | "won" | "lost";
  openCount: number;
  lostCount: number;
  conversionRate: number | null;
};
export type FunnelReport = {
  pipelineId: string;
  steps: FunnelStep[];
};
export type LeadSource = {
  source: string;
  count: number;
};
export type LeadReport = {
  count: number;
  sources: LeadSource[];
  createdAfter: string;
  createdBefore: string;
};
export type OutcomePeriod = {
  from: string;
  to: string;
  won: DealFigure;
  lost: DealFigure;
};
export type LostReasonFigure = {
  count: number;
  totals: Money[];
  reason: string;
};
export type OutcomeReport = {
  won: DealFigure;
  lost: DealFigure;
  winRate: number | null;
  unit: "day" | "week" | "month" | "year";
  periods: OutcomePeriod[];
  reasons: LostReasonFigure[];
};
export type ContactFilterValues = {
  search?: string;
  tag?: string;
  tags?: string[];
  ownerId?: string;
  unowned?: boolean;
  hot?: boolean;
  scoreMin?: number;
  scoreMax?: number;
  custom?: string;
  source?: string;
  noSource?: boolean;
  company?: string;
  createdAfter?: string;
  createdBefore?: string;
  activeWithinDays?: number;
  inactiveForDays?: number;
};
export type SavedFilter = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  filters: ContactFilterValues;
};
export type PaginatedSavedFilterList = {
  results: SavedFilter[];
  nextCursor: string | null;
};
export type SavedFilterRequest = {
  id?: string;
  name: string;
  filters: ContactFilterValuesRequest;
};
export type PatchedSavedFilterRequest = {
  id?: string;
  name?: string;
  filters?: ContactFilterValuesRequest;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type SavedReply = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  title: string;
  body: string;
};
export type PaginatedSavedReplyList = {
  results: SavedReply[];
  nextCursor: string | null;
};
export type SavedReplyRequest = {
  id?: string;
  title: string;
  body: string;
};
export type PatchedSavedReplyRequest = {
  id?: string;
  title?: string;
  body?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type SavedReplyText = {
  text: string;
};
export type SearchResult = {
  id: string;
  /** With `recordId`, the record to open. */
  resource: string;
  recordId: string;
  title: string;
  subtitle: string;
  /** Plain text. */
  snippet: string;
  time: string;
};
export type SearchGroup = {
  type:
    | "contacts"
    | "deals"
    | "tasks"
    | "messages"
    | "notes"
    | "invoices"
    | "files"
    | "transcripts";
  results: SearchResult[];
  hasMore: boolean;
};
export type SearchResponse = {
  companies: string[];
  groups: SearchGroup[];
};
export type DnsRecord = {
  type: string;
  name: string;
  value: string;
};
export type Site = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  slug: string;
  published: boolean;
  theme: "modern" | "editorial" | "bold" | "friendly";
  font: "theme" | "sans" | "serif" | "rounded";
  color: string;
  logoId: string | null;
  logoUrl: string | null;
  footerText: string;
  customDomain: string;
  domainVerified: boolean;
  dnsRecords: DnsRecord[];
  publicUrl: string;
  pageCount: number;
  publishedPageCount: number;
  viewCount: number;
  submissionCount: number;
};
export type PaginatedSiteList = {
  results: Site[];
  nextCursor: string | null;
};
export type SiteRequest = {
  id?: string;
  name: string;
  slug?: string;
  published?: boolean;
  theme?: "modern" | "editorial" | "bold" | "friendly";
  font?: "theme" | "sans" | "serif" | "rounded";
  color?: string;
  logoId?: string | null;
  footerText?: string;
  customDomain?: string;
};
export type SiteRequestWrite = {
  id?: string;
  name: string;
  slug?: string;
  published?: boolean;
  /** Applies to a create only. */
  template?:
    "real_estate" | "agency" | "consultant" | "service_business" | "coach";
  theme?: "modern" | "editorial" | "bold" | "friendly";
  font?: "theme" | "sans" | "serif" | "rounded";
  color?: string;
  logoId?: string | null;
  footerText?: string;
  customDomain?: string;
};
export type PatchedSiteRequest = {
  id?: string;
  name?: string;
  slug?: string;
  published?: boolean;
  theme?: "modern" | "editorial" | "bold" | "friendly";
  font?: "theme" | "sans" | "serif" | "rounded";
  color?: string;
  logoId?: string | null;
  footerText?: string;
  customDomain?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type PatchedSiteRequestWrite = {
  id?: string;
  name?: string;
  slug?: string;
  published?: boolean;
  /** Applies to a create only. */
  template?:
    "real_estate" | "agency" | "consultant" | "service_business" | "coach";
  theme?: "modern" | "editorial" | "bold" | "friendly";
  font?: "theme" | "sans" | "serif" | "rounded";
  color?: string;
  logoId?: string | null;
  footerText?: string;
  customDomain?: string;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type Suppression = {
  id: string;
  channel: "email" | "sms" | "chat";
  address: string;
  createdAt: string;
};
export type PaginatedSuppressionList = {
  results: Suppression[];
  nextCursor: string | null;
};
export type Tag = {
  id: string;
  name: string;
};
export type PaginatedTagList = {
  results: Tag[];
  nextCursor: string | null;
};
export type TagReference = {
  kind: "campaign" | "form" | "workflow" | "savedFilter";
  name: string;
  blocksDeletion: boolean;
};
export type TagUsage = {
  id: string;
  name: string;
  contactCount: number;
  /** A worker is renaming or deleting the tag. */
  isChanging: boolean;
  references: TagReference[];
};
export type TagNameRequest = {
  name: string;
};
export type TagRenameRequest = {
  name: string;
  newName: string;
};
export type TagUsagePage = {
  results: TagUsage[];
  nextCursor: string | null;
};
export type PaginatedTaskList = {
  results: Task[];
  nextCursor: string | null;
};
export type TaskRequest = {
  id?: string;
  title: string;
  description?: string;
  dueAt?: string | null;
  done?: boolean;
  recurrence?: "none" | "daily" | "weekly" | "monthly" | "yearly";
  recurrenceInterval?: number;
  contactId?: string | null;
  dealId?: string | null;
  assigneeId?: string | null;
};
export type PatchedTaskRequest = {
  id?: string;
  title?: string;
  description?: string;
  dueAt?: string | null;
  done?: boolean;
  recurrence?: "none" | "daily" | "weekly" | "monthly" | "yearly";
  recurrenceInterval?: number;
  contactId?: string | null;
  dealId?: string | null;
  assigneeId?: string | null;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type PaginatedThreadList = {
  results: Thread[];
  nextCursor: string | null;
};
export type ThreadInputRequest = {
  id?: string;
  body?: string;
  subject?: string;
  channel: "email" | "sms" | "chat";
  isNote?: boolean;
  fileIds?: string[];
  contactId?: string | null;
  participantIds?: string[];
};
export type PaginatedMessageList = {
  results: Message[];
  nextCursor: string | null;
};
export type MessageInputRequest = {
  id?: string;
  body?: string;
  subject?: string;
  /** Defaults to the thread's. */
  channel?: "email" | "sms" | "chat";
  isNote?: boolean;
  fileIds?: string[];
};
export type PatchedThreadRequest = {
  id?: string;
  subject?: string;
  status?: "open" | "closed";
  assigneeId?: string | null;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type TrashEntry = {
  id: string;
  label: string;
  /** A contact's email, or the contact of a deal or a task. */
  detail: string | null;
  deletedAt: string;
  deletedByName: string | null;
  /** Null for a contact that is kept for a signed document. */
  purgeAt: string | null;
};
export type PaginatedTrashEntryList = {
  results: TrashEntry[];
  nextCursor: string | null;
};
export type VideoServer = {
  url: string;
};
export type VideoServerRequest = {
  url: string;
};
export type WebhookDelivery = {
  /** The value of the webhook-id header. */
  id: string;
  webhookId: string;
  eventType: string;
  body: string;
  status: "pending" | "succeeded" | "failed";
  failure:
    | "error_status"
    | "connection_failed"
    | "private_address"
    | "no_response"
    | "disabled"
    | "";
  attemptCount: number;
  attemptedAt: string | null;
  nextAttemptAt: string | null;
  responseStatus: number | null;
  responseExcerpt: string;
  durationMs: number | null;
  createdAt: string;
};
export type PaginatedWebhookDeliveryList = {
  results: WebhookDelivery[];
  nextCursor: string | null;
};
export type Webhook = {
  id: string;
  name: string;
  url: string;
  /** `["*"]` subscribes to every event. */
  eventTypes: string[];
  isEnabled: boolean;
  disabledReason: "gone" | "secret_missing" | "";
  isFailing: boolean;
  createdAt: string;
  updatedAt: string;
};
export type PaginatedWebhookList = {
  results: Webhook[];
  nextCursor: string | null;
};
export type WebhookWithSecret = {
  id: string;
  name: string;
  url: string;
  /** `["*"]` subscribes to every event. */
  eventTypes: string[];
  isEnabled: boolean;
  disabledReason: "gone" | "secret_missing" | "";
  isFailing: boolean;
  createdAt: string;
  updatedAt: string;
  secret: string;
};
export type WebhookRequest = {
  name: string;
  url: string;
  /** `["*"]` subscribes to every event. */
  eventTypes?: string[];
  isEnabled?: boolean;
};
export type PatchedWebhookRequest = {
  name?: string;
  url?: string;
  /** `["*"]` subscribes to every event. */
  eventTypes?: string[];
  isEnabled?: boolean;
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export type WebhookEventTypes = {
  eventTypes: string[];
};
export type WorkflowChoice = {
  label: string;
  value: string;
};
export type WorkflowOption = {
  label: string;
  name: string;
  kind:
    "text" | "number" | "boolean" | "choice" | "choices" | "time" | "dateTime";
  required: boolean;
  defaultValue: string | null;
  choices: WorkflowChoice[];
};
export type WorkflowTriggerType = {
  label: string;
  type: string;
  icon: string;
  options: WorkflowOption[];
  records: string[];
};
export type WorkflowStepType = {
  label: string;
  type: string;
  icon: string;
  options: WorkflowOption[];
};
export type WorkflowConditionField = {
  label: string;
  name: string;
  record: string;
  operators: string[];
  choices: WorkflowChoice[];
  isDate: boolean;
};
export type WorkflowMergeField = {
  label: string;
  name: string;
  record: string;
};
export type WorkflowTrigger = {
  type: string;
  params: {
    [key: string]: unknown;
  };
};
export type WorkflowStep = {
  type: string;
  params: {
    [key: string]: unknown;
  };
  /** Run this step only after that outcome of the preceding `branch` step. */
  branch: "" | "yes" | "no";
};
export type WorkflowRecipe = {
  trigger: WorkflowTrigger;
  steps: WorkflowStep[];
  name: string;
  key: string;
  description: string;
};
export type WorkflowCatalog = {
  triggers: WorkflowTriggerType[];
  steps: WorkflowStepType[];
  conditionFields: WorkflowConditionField[];
  mergeFields: WorkflowMergeField[];
  recipes: WorkflowRecipe[];
};
export type WorkflowProblem = {
  /** Null for the trigger. */
  stepIndex: number | null;
  message: string;
};
export type WorkflowCheck = {
  problems: WorkflowProblem[];
};
export type WorkflowTriggerRequest = {
  type: string;
  params?: {
    [key: string]: unknown;
  };
};
export type WorkflowStepRequest = {
  type: string;
  params?: {
    [key: string]: unknown;
  };
  /** Run this step only after that outcome of the preceding `branch` step. */
  branch?: "" | "yes" | "no";
};
export type WorkflowDefinitionRequest = {
  trigger: WorkflowTriggerRequest;
  steps: WorkflowStepRequest[];
};
export type WorkflowDraft = {
  trigger: WorkflowTrigger;
  steps: WorkflowStep[];
  name: string;
};
export type WorkflowDescriptionRequest = {
  text: string;
};
export type WorkflowRunStep = {
  type: string;
  params: {
    [key: string]: unknown;
  };
  /** Run this step only after that outcome of the preceding `branch` step. */
  branch: "" | "yes" | "no";
  status: "ok" | "skipped" | "waiting" | "failed" | "stopped" | "pending";
  message: string;
  /** When the step reached its status. */
  at: string | null;
};
export type WorkflowDryRun = {
  status: "queued" | "waiting" | "ok" | "failed" | "stopped";
  steps: WorkflowRunStep[];
};
export type WorkflowDryRunInputRequest = {
  trigger: WorkflowTriggerRequest;
  steps: WorkflowStepRequest[];
  /** Of the trigger's first record. */
  recordId?: string;
  /** Sample form answers or a webhook body. */
  values?: {
    [key: string]: unknown;
  };
};
export type WorkflowRun = {
  id: string;
  workflowId: string;
  workflowName: string;
  contactId: string | null;
  contactName: string | null;
  startedAt: string;
  dueAt: string | null;
  status: "queued" | "waiting" | "ok" | "failed" | "stopped";
  stopReason: string;
  steps: WorkflowRunStep[];
  log: string;
};
export type Workflow = {
  id: string;
  orgId: string;
  createdAt: string;
  updatedAt: string;
  name: string;
  enabled: boolean;
  trigger: WorkflowTrigger;
  steps: WorkflowStep[];
  problems: WorkflowProblem[];
  authorId: string | null;
  webhookUrl: string;
  lastRunAt: string | null;
  weekRunCount: number;
  failedRunCount: number;
};
export type PaginatedWorkflowList = {
  results: Workflow[];
  nextCursor: string | null;
};
export type WorkflowRequest = {
  id?: string;
  name: string;
  enabled?: boolean;
  trigger?: WorkflowTriggerRequest;
  steps?: WorkflowStepRequest[];
};
export type PaginatedWorkflowRunList = {
  results: WorkflowRun[];
  nextCursor: string | null;
};
export type PatchedWorkflowRequest = {
  id?: string;
  name?: string;
  enabled?: boolean;
  trigger?: WorkflowTriggerRequest;
  steps?: WorkflowStepRequest[];
  /** The values that the edit started from. A mismatch answers 409 edit_conflict. */
  baseValues?: {
    [key: string]: unknown;
  };
};
export const {
  useActionsListQuery,
  useActionsOptionsListQuery,
  useAiCampaignTextCreateMutation,
  useCommandsPreviewMutation,
  useCommandsConfirmMutation,
  useCommandsHintsQuery,
  useAiContactsSummaryCreateMutation,
  useAiCourseOutlineCreateMutation,
  useAiMeetingsSummaryCreateMutation,
  useAiProposalTextCreateMutation,
  useAiSettingsRetrieveQuery,
  useAiSettingsPartialUpdateMutation,
  useAiThreadsReplyCreateMutation,
  useApiKeysListQuery,
  useApiKeysCreateMutation,
  useApiKeysRetrieveQuery,
  useApiKeysDestroyMutation,
  useAttachmentsListQuery,
  useAttachmentsCreateMutation,
  useAttachmentsRetrieveQuery,
  useAttachmentsPartialUpdateMutation,
  useAttachmentsDestroyMutation,
  useAuditLogListQuery,
  useAuthGoogleCreateMutation,
  useAuthLogoutCreateMutation,
  useAuthMagicCreateMutation,
  useAuthMagicVerifyCreateMutation,
  useAuthOptionsRetrieveQuery,
  useAuthReauthenticationCreateMutation,
  useAuthReauthenticationVerifyCreateMutation,
  useAuthRenewCreateMutation,
  useBookingPagesListQuery,
  useBookingPagesCreateMutation,
  useBookingPagesRetrieveQuery,
  useBookingPagesPartialUpdateMutation,
  useBookingPagesDestroyMutation,
  useBulkActionsListQuery,
  useBulkActionsCreateMutation,
  useBulkActionsRetrieveQuery,
  useBulkActionsCsvRetrieveQuery,
  useBulkActionsUndoCreateMutation,
  useBusyTimesListQuery,
  useCalendarFeedRetrieveQuery,
  useCalendarFeedCreateMutation,
  useCalendarFeedDestroyMutation,
  useCallsListQuery,
  useCallsCreateMutation,
  useCallsRetrieveQuery,
  useCallsPartialUpdateMutation,
  useCallsDestroyMutation,
  useCallsDialCreateMutation,
  useCampaignsListQuery,
  useCampaignsCreateMutation,
  useCampaignsRecipientsListQuery,
  useCampaignsTestCreateMutation,
  useCampaignsRetrieveQuery,
  useCampaignsPartialUpdateMutation,
  useCampaignsDestroyMutation,
  useCampaignsCancelCreateMutation,
  useCampaignsDuplicateCreateMutation,
  useCampaignsPauseCreateMutation,
  useCampaignsPreviewRetrieveQuery,
  useCampaignsRestoreCreateMutation,
  useCampaignsResumeCreateMutation,
  useCampaignsRetryCreateMutation,
  useCampaignsScheduleCreateMutation,
  useCampaignsAudienceRetrieveQuery,
  useCampaignsTemplatesRetrieveQuery,
  useCatalogItemsListQuery,
  useCatalogItemsCreateMutation,
  useCatalogItemsRetrieveQuery,
  useCatalogItemsPartialUpdateMutation,
  useCatalogItemsDestroyMutation,
  useCertificatesListQuery,
  useCertificatesRetrieveQuery,
  useCertificatesRevokeCreateMutation,
  useCompaniesSummaryRetrieveQuery,
  useContactImportsListQuery,
  useContactImportsCreateMutation,
  useContactImportsRetrieveQuery,
  useContactImportsPreviewCreateMutation,
  useContactImportsStartCreateMutation,
  useContactImportsStopCreateMutation,
  useContactsListQuery,
  useContactsCreateMutation,
  useContactsEraseCreateMutation,
  useContactsMergeCreateMutation,
  useContactsMergePreviewRetrieveQuery,
  useContactsPortalInvitationRetrieveQuery,
  useContactsPortalInvitationCreateMutation,
  useContactsPortalInvitationDestroyMutation,
  useContactsPortalThreadCreateMutation,
  useContactsTimelineListQuery,
  useContactsRetrieveQuery,
  useContactsPartialUpdateMutation,
  useContactsDestroyMutation,
  useContactsRestoreCreateMutation,
  useContactsCountRetrieveQuery,
  useContactsSourcesRetrieveQuery,
  useContractsListQuery,
  useContractsCreateMutation,
  useContractsRetrieveQuery,
  useContractsRemindCreateMutation,
  useContractsWithdrawCreateMutation,
  useCoursesListQuery,
  useCoursesCreateMutation,
  useCoursesRetrieveQuery,
  useCoursesPartialUpdateMutation,
  useCoursesDestroyMutation,
  useCoursesEnrollTagCreateMutation,
  useCustomFieldsListQuery,
  useCustomFieldsCreateMutation,
  useCustomFieldsRetrieveQuery,
  useCustomFieldsPartialUpdateMutation,
  useCustomFieldsDestroyMutation,
  useCustomFieldsReorderCreateMutation,
  useDealImportsListQuery,
  useDealImportsCreateMutation,
  useDealImportsRetrieveQuery,
  useDealImportsPreviewCreateMutation,
  useDealImportsStartCreateMutation,
  useDealImportsStopCreateMutation,
  useDealsListQuery,
  useDealsCreateMutation,
  useDealsRetrieveQuery,
  useDealsPartialUpdateMutation,
  useDealsDestroyMutation,
  useDealsRestoreCreateMutation,
  useDealsLostReasonsRetrieveQuery,
  useDuplicatesRetrieveQuery,
  useDuplicatesDistinctUpdateMutation,
  useDuplicatesDistinctDestroyMutation,
  useDuplicatesMatchesRetrieveQuery,
  useEnrollmentsListQuery,
  useEnrollmentsCreateMutation,
  useEnrollmentsRetrieveQuery,
  useEnrollmentsDestroyMutation,
  useEnrollmentsCertificateCreateMutation,
  useEnrollmentsInvitationCreateMutation,
  useExpensesListQuery,
  useExpensesCreateMutation,
  useExpensesRetrieveQuery,
  useExpensesPartialUpdateMutation,
  useExpensesDestroyMutation,
  useExpensesRestoreCreateMutation,
  useExportsListQuery,
  useExportsCreateMutation,
  useExportsRetrieveQuery,
  useFilesCreateMutation,
  useFilesRetrieveQuery,
  useFilesUsageRetrieveQuery,
  useFinanceCsvRetrieveQuery,
  useFinanceSettingsRetrieveQuery,
  useFinanceSettingsPartialUpdateMutation,
  useFinanceSummaryRetrieveQuery,
  useFormsListQuery,
  useFormsCreateMutation,
  useFormsSubmissionsListQuery,
  useFormsRetrieveQuery,
  useFormsPartialUpdateMutation,
  useFormsDestroyMutation,
  useFormsCsvRetrieveQuery,
  useFormsCsvLinkRetrieveQuery,
  useFormsRestoreCreateMutation,
  useHealthRetrieveQuery,
  useHomeRetrieveQuery,
  useHomeDismissChecklistCreateMutation,
  useInvoicesListQuery,
  useInvoicesCreateMutation,
  useInvoicesRetrieveQuery,
  useInvoicesPartialUpdateMutation,
  useInvoicesDestroyMutation,
  useInvoicesDuplicateCreateMutation,
  useInvoicesPdfRetrieveQuery,
  useInvoicesSendCreateMutation,
  useLearningCertificatesListQuery,
  useLearningCertificatesRetrieveQuery,
  useLearningEnrollmentsListQuery,
  useLearningEnrollmentsRetrieveQuery,
  useLearningEnrollmentsPartialUpdateMutation,
  useLearningLessonsRetrieveQuery,
  useLearningLessonsAttemptsCreateMutation,
  useLessonsListQuery,
  useLessonsCreateMutation,
  useLessonsRetrieveQuery,
  useLessonsPartialUpdateMutation,
  useLessonsDestroyMutation,
  useLinkedCalendarsListQuery,
  useLinkedCalendarsCreateMutation,
  useLinkedCalendarsRetrieveQuery,
  useLinkedCalendarsDestroyMutation,
  useLinkedCalendarsSyncCreateMutation,
  useMailboxRetrieveQuery,
  useMailboxAuthorizationCreateMutation,
  useMailboxBackfillCreateMutation,
  useMailboxConnectionCreateMutation,
  useMeRetrieveQuery,
  useMePartialUpdateMutation,
  useMeDeletionRequestCreateMutation,
  useMeDeletionRequestDestroyMutation,
  useMeDevicesListQuery,
  useMeDevicesDestroyMutation,
  useMeMembershipsRetrieveQuery,
  useMeTwoStepRetrieveQuery,
  useMeTwoStepCreateMutation,
  useMeTwoStepDestroyMutation,
  useMeTwoStepAuthenticatorCreateMutation,
  useMeTwoStepRecoveryCodesCreateMutation,
  useMeetingsListQuery,
  useMeetingsCreateMutation,
  useMeetingsRetrieveQuery,
  useMeetingsPartialUpdateMutation,
  useMeetingsDestroyMutation,
  useMembersListQuery,
  useMembersCreateMutation,
  useMembersOwnershipCreateMutation,
  useMembersRetrieveQuery,
  useMembersPartialUpdateMutation,
  useMembersDestroyMutation,
  useMembersInvitationCreateMutation,
  useMessagesRetrieveQuery,
  useMessagesHtmlRetrieveQuery,
  useMessagesRetryCreateMutation,
  useNotesListQuery,
  useNotesCreateMutation,
  useNotesRetrieveQuery,
  useNotesPartialUpdateMutation,
  useNotesDestroyMutation,
  useNotificationPreferencesRetrieveQuery,
  useNotificationPreferencesPartialUpdateMutation,
  useNotificationsListQuery,
  useNotificationsRetrieveQuery,
  useNotificationsReadCreateMutation,
  useNotificationsAlertsRetrieveQuery,
  useNotificationsReadAllCreateMutation,
  useNotificationsUnreadCountRetrieveQuery,
  useOrganizationRetrieveQuery,
  useOrganizationPartialUpdateMutation,
  useOrganizationAccountLinkRetrieveQuery,
  useOrganizationDeletionRequestCreateMutation,
  useOrganizationDeletionRequestDestroyMutation,
  useOrganizationLeaveCreateMutation,
  usePageDraftsCreateMutation,
  usePageTemplatesRetrieveQuery,
  usePagesListQuery,
  usePagesCreateMutation,
  usePagesRetrieveQuery,
  usePagesPartialUpdateMutation,
  usePagesDestroyMutation,
  usePagesDuplicateCreateMutation,
  usePagesPreviewLinkRetrieveQuery,
  usePagesPublishCreateMutation,
  usePagesUnpublishCreateMutation,
  usePaymentsListQuery,
  usePaymentsCreateMutation,
  usePaymentsRetrieveQuery,
  usePaymentsDestroyMutation,
  usePipelinesListQuery,
  usePipelinesCreateMutation,
  usePipelinesRetrieveQuery,
  usePipelinesPartialUpdateMutation,
  usePipelinesDestroyMutation,
  usePipelinesBoardRetrieveQuery,
  usePortalClientsListQuery,
  usePortalFilesListQuery,
  usePortalFilesCreateMutation,
  usePortalFilesRetrieveQuery,
  usePortalFilesDestroyMutation,
  usePortalContractsListQuery,
  usePortalContractsRetrieveQuery,
  usePortalContractsSignCreateMutation,
  useClientFilesListQuery,
  useClientFilesCreateMutation,
  useClientFilesRetrieveQuery,
  useClientFilesDestroyMutation,
  usePortalHomeRetrieveQuery,
  usePortalMessagesListQuery,
  usePortalMessagesCreateMutation,
  usePortalReadMarkCreateMutation,
  useProposalsListQuery,
  useProposalsCreateMutation,
  useProposalsRetrieveQuery,
  useProposalsPartialUpdateMutation,
  useProposalsDestroyMutation,
  useProposalsConvertCreateMutation,
  useProposalsPdfRetrieveQuery,
  useProposalsSendCreateMutation,
  useProvidersListQuery,
  useProvidersCreateMutation,
  useProvidersRetrieveQuery,
  useProvidersPartialUpdateMutation,
  useProvidersDestroyMutation,
  useProvidersTestCreateMutation,
  usePublicBookingPagesBookingsCreateMutation,
  usePublicBookingPagesSlotsRetrieveQuery,
  usePublicFormsSubmissionsCreateMutation,
  usePublicWorkflowHooksCreateMutation,
  useReadyRetrieveQuery,
  useRecordingsListQuery,
  useRecordingsCreateMutation,
  useRecordingsRetrieveQuery,
  useRecordingsDestroyMutation,
  useRecordingsRetryCreateMutation,
  useRegionsRetrieveQuery,
  useReportsActivityRetrieveQuery,
  useReportsActivityRecordsRetrieveQuery,
  useReportsForecastRetrieveQuery,
  useReportsForecastDealsListQuery,
  useReportsFunnelRetrieveQuery,
  useReportsFunnelDealsListQuery,
  useReportsLeadsRetrieveQuery,
  useReportsOutcomesRetrieveQuery,
  useReportsOutcomesDealsListQuery,
  useSavedFiltersListQuery,
  useSavedFiltersCreateMutation,
  useSavedFiltersRetrieveQuery,
  useSavedFiltersPartialUpdateMutation,
  useSavedFiltersDestroyMutation,
  useSavedRepliesListQuery,
  useSavedRepliesCreateMutation,
  useSavedRepliesRetrieveQuery,
  useSavedRepliesPartialUpdateMutation,
  useSavedRepliesDestroyMutation,
  useSavedRepliesTextRetrieveQuery,
  useSearchRetrieveQuery,
  useSitesListQuery,
  useSitesCreateMutation,
  useSitesRetrieveQuery,
  useSitesPartialUpdateMutation,
  useSitesDestroyMutation,
  useSitesDuplicateCreateMutation,
  useSitesVerifyDomainCreateMutation,
  useSubmissionsRetrieveQuery,
  useSubmissionsDestroyMutation,
  useSuppressionsListQuery,
  useSuppressionsDestroyMutation,
  useTagsListQuery,
  useTagsDeleteCreateMutation,
  useTagsRenameCreateMutation,
  useTagsUsageRetrieveQuery,
  useTasksListQuery,
  useTasksCreateMutation,
  useTasksRetrieveQuery,
  useTasksPartialUpdateMutation,
  useTasksDestroyMutation,
  useTasksRestoreCreateMutation,
  useThreadsListQuery,
  useThreadsCreateMutation,
  useThreadsMessagesListQuery,
  useThreadsMessagesCreateMutation,
  useThreadsRetrieveQuery,
  useThreadsPartialUpdateMutation,
  useThreadsDestroyMutation,
  useThreadsReadCreateMutation,
  useThreadsUnreadCreateMutation,
  useThreadsUnreadCountRetrieveQuery,
  useTrashContactsListQuery,
  useTrashDealsListQuery,
  useTrashTasksListQuery,
  useVideoServerRetrieveQuery,
  useVideoServerUpdateMutation,
  useWebhookDeliveriesListQuery,
  useWebhookDeliveriesRetrieveQuery,
  useWebhookDeliveriesResendCreateMutation,
  useWebhooksListQuery,
  useWebhooksCreateMutation,
  useWebhooksRetrieveQuery,
  useWebhooksPartialUpdateMutation,
  useWebhooksDestroyMutation,
  useWebhooksSecretCreateMutation,
  useWebhooksTestCreateMutation,
  useWebhooksEventTypesRetrieveQuery,
  useWorkflowCatalogRetrieveQuery,
  useWorkflowChecksCreateMutation,
  useWorkflowDraftsCreateMutation,
  useWorkflowDryRunsCreateMutation,
  useWorkflowRunsRetrieveQuery,
  useWorkflowRunsResumeCreateMutation,
  useWorkflowRunsRetryCreateMutation,
  useWorkflowRunsStopCreateMutation,
  useWorkflowsListQuery,
  useWorkflowsCreateMutation,
  useWorkflowsRunsListQuery,
  useWorkflowsRetrieveQuery,
  useWorkflowsPartialUpdateMutation,
  useWorkflowsDestroyMutation,
  useWorkflowsReplaceUrlCreateMutation,
  useWorkflowsRestoreCreateMutation,
} = injectedRtkApi;
