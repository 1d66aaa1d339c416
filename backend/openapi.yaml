openapi: 3.0.3
info:
  title: Onefold API
  version: '1'
paths:
  /actions:
    get:
      operationId: actions_list
      description: List the actions that the caller may run, with their parameters.
      tags:
      - actions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActionCatalog'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /actions/options:
    get:
      operationId: actions_options_list
      description: List the first 30 records that a parameter of this kind can name.
      parameters:
      - in: query
        name: id
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          enum:
          - contact
          - deal
          - task
          - invoice
          - stage
          - member
          - course
          - webhook
          type: string
          x-spec-enum-id: d0ad17a368d9dc7f
          minLength: 1
        required: true
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - actions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActionOptionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/campaign-text:
    post:
      operationId: ai_campaign_text_create
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignBriefRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/command:
    post:
      operationId: commands_preview
      description: Read a command, and preview its actions or answer it. No record
        changes.
      tags:
      - commands
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommandInputRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommandPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/command/{id}/confirm:
    post:
      operationId: commands_confirm
      description: Run a previewed command once. A repeated request returns the first
        results.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - commands
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommandConfirmationRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommandOutcome'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/command/hints:
    get:
      operationId: commands_hints
      description: List examples, and the caller's last commands that were confirmed
        or answered.
      tags:
      - commands
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommandHints'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/contacts/{id}/summary:
    post:
      operationId: ai_contacts_summary_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ai
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactSummaryDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/course-outline:
    post:
      operationId: ai_course_outline_create
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftBriefRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourseOutlineDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/meetings/{id}/summary:
    post:
      operationId: ai_meetings_summary_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ai
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingSummaryDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/proposal-text:
    post:
      operationId: ai_proposal_text_create
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalBriefRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProposalDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/settings:
    get:
      operationId: ai_settings_retrieve
      tags:
      - ai
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AiSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: ai_settings_partial_update
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAiSettingsRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AiSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ai/threads/{id}/reply:
    post:
      operationId: ai_threads_reply_create
      description: Draft the next message of a conversation with a customer. Nothing
        is sent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyBriefRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api-keys:
    get:
      operationId: api_keys_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - api-keys
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedApiKeyList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: api_keys_create
      description: Create a key. Only this response holds the key itself.
      tags:
      - api-keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiKeyRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewApiKey'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api-keys/{id}:
    get:
      operationId: api_keys_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - api-keys
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiKey'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: api_keys_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - api-keys
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attachments:
    get:
      operationId: attachments_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dealId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - attachments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttachmentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: attachments_create
      tags:
      - attachments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttachmentRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attachments/{id}:
    get:
      operationId: attachments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: attachments_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAttachmentRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: attachments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /audit-log:
    get:
      operationId: audit_log_list
      parameters:
      - in: query
        name: actorId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: resource
        schema:
          type: array
          items:
            type: string
        description: Multiple values may be separated by commas.
        explode: false
        style: form
      - in: query
        name: search
        schema:
          type: string
      tags:
      - audit-log
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/google:
    post:
      operationId: auth_google_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleProofRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/magic:
    post:
      operationId: auth_magic_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/magic/verify:
    post:
      operationId: auth_magic_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkProofRequest'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/options:
    get:
      operationId: auth_options_retrieve
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInOptions'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reauthentication:
    post:
      operationId: auth_reauthentication_create
      description: Name the kind of code that this session needs, and send it if it
        is an emailed one.
      tags:
      - auth
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reauthentication'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reauthentication/verify:
    post:
      operationId: auth_reauthentication_verify_create
      description: Allow this session's sensitive actions for another 12 hours.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/renew:
    post:
      operationId: auth_renew_create
      description: Return a token for the same session that is valid for another 30
        days.
      tags:
      - auth
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /booking-pages:
    get:
      operationId: booking_pages_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: enabled
        schema:
          type: boolean
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      tags:
      - booking-pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingPageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: booking_pages_create
      tags:
      - booking-pages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingPageRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /booking-pages/{id}:
    get:
      operationId: booking_pages_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - booking-pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: booking_pages_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - booking-pages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBookingPageRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: booking_pages_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - booking-pages
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bulk-actions:
    get:
      operationId: bulk_actions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 8e1084824aaa811b
          enum:
          - failed
          - ready
          - running
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - bulk-actions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBulkActionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: bulk_actions_create
      description: Start an action on contacts. Up to 1,000 of them are done when
        it answers.
      tags:
      - bulk-actions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkActionInputRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkAction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bulk-actions/{id}:
    get:
      operationId: bulk_actions_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bulk-actions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkAction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bulk-actions/{id}/csv:
    get:
      operationId: bulk_actions_csv_retrieve
      description: Download the contacts of an `export` action.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bulk-actions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bulk-actions/{id}/undo:
    post:
      operationId: bulk_actions_undo_create
      description: Start the `restore` action that reverses a deletion.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bulk-actions
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkAction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /busy-times:
    get:
      operationId: busy_times_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: endsAfter
        schema:
          type: string
          format: date-time
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - startAt
          - -startAt
          default: startAt
      - in: query
        name: startsBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - busy-times
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBusyTimeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calendar-feed:
    get:
      operationId: calendar_feed_retrieve
      tags:
      - calendar-feed
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: calendar_feed_create
      description: Create the caller's feed address. An earlier address stops working.
      tags:
      - calendar-feed
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: calendar_feed_destroy
      tags:
      - calendar-feed
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calls:
    get:
      operationId: calls_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - calls
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCallList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: calls_create
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calls/{id}:
    get:
      operationId: calls_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: calls_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCallRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: calls_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calls/dial:
    post:
      operationId: calls_dial_create
      description: Ring the caller's phone, and connect it to the contact from the
        business number.
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DialRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns:
    get:
      operationId: campaigns_list
      parameters:
      - in: query
        name: channel
        schema:
          type: string
          x-spec-enum-id: b1eb430b97d75b25
          enum:
          - email
          - sms
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          - updatedAt
          - -updatedAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: f742df66e4832a55
          enum:
          - canceled
          - draft
          - failed
          - paused
          - scheduled
          - sending
          - sent
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCampaignList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: campaigns_create
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/recipients:
    get:
      operationId: campaigns_recipients_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: stat
        schema:
          type: string
          enum:
          - bounced
          - clicked
          - delivered
          - failed
          - opened
          - pending
          - sent
          - skipped
          - unknown
          - unsubscribed
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCampaignRecipientList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/test:
    post:
      operationId: campaigns_test_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignTestRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignTest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}:
    get:
      operationId: campaigns_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: campaigns_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCampaignRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: campaigns_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/cancel:
    post:
      operationId: campaigns_cancel_create
      description: Return a scheduled campaign to draft, or end one that has started.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/duplicate:
    post:
      operationId: campaigns_duplicate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/pause:
    post:
      operationId: campaigns_pause_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/preview:
    get:
      operationId: campaigns_preview_retrieve
      description: Fill the merge fields with the values of one contact in the audience.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/restore:
    post:
      operationId: campaigns_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/resume:
    post:
      operationId: campaigns_resume_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/retry:
    post:
      operationId: campaigns_retry_create
      description: Send a finished campaign to its failed recipients.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/{id}/schedule:
    post:
      operationId: campaigns_schedule_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignScheduleRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/audience:
    get:
      operationId: campaigns_audience_retrieve
      description: Count who a campaign would reach now. Each exclusion names its
        first 50 contacts.
      parameters:
      - in: query
        name: channel
        schema:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: b1eb430b97d75b25
          minLength: 1
        required: true
      - in: query
        name: tag
        schema:
          type: string
          minLength: 1
          maxLength: 60
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignAudience'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /campaigns/templates:
    get:
      operationId: campaigns_templates_retrieve
      tags:
      - campaigns
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignTemplateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog-items:
    get:
      operationId: catalog_items_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - desc
          - -desc
          default: desc
      - in: query
        name: search
        schema:
          type: string
      tags:
      - catalog-items
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCatalogItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: catalog_items_create
      tags:
      - catalog-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CatalogItemRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog-items/{id}:
    get:
      operationId: catalog_items_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog-items
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: catalog_items_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCatalogItemRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: catalog_items_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catalog-items
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /certificates:
    get:
      operationId: certificates_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - certificates
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCertificateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /certificates/{id}:
    get:
      operationId: certificates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificates
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /certificates/{id}/revoke:
    post:
      operationId: certificates_revoke_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificates
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /companies/summary:
    get:
      operationId: companies_summary_retrieve
      description: Count the contacts whose company is `name`, and sum their deals.
      parameters:
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - companies
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanySummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contact-imports:
    get:
      operationId: contact_imports_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - contact-imports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactImportSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: contact_imports_create
      description: Upload a CSV, XLSX or vCard file of up to 50 MB and 200,000 rows.
      tags:
      - contact-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contact-imports/{id}:
    get:
      operationId: contact_imports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contact-imports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contact-imports/{id}/preview:
    post:
      operationId: contact_imports_preview_create
      description: Change the encoding, mapping or other options of an import that
        has not started.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contact-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contact-imports/{id}/start:
    post:
      operationId: contact_imports_start_create
      description: Queue the import. A `mapping` replaces the suggested one as a whole.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contact-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contact-imports/{id}/stop:
    post:
      operationId: contact_imports_stop_create
      description: Stop a started import after its current batch. The imported records
        stay.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contact-imports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts:
    get:
      operationId: contacts_list
      parameters:
      - in: query
        name: activeWithinDays
        schema:
          type: number
      - in: query
        name: company
        schema:
          type: string
        description: Ignores case and accents.
      - in: query
        name: createdAfter
        schema:
          type: string
          format: date-time
        description: Inclusive.
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
        description: Exclusive.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: custom
        schema:
          type: string
        description: 'A JSON list of conditions on custom fields: [{"key", "operator",
          "value"}].'
      - in: query
        name: hot
        schema:
          type: boolean
      - in: query
        name: inactiveForDays
        schema:
          type: number
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: noSource
        schema:
          type: boolean
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - name
          - -name
          - score
          - -score
          - updatedAt
          - -updatedAt
          - createdAt
          - -createdAt
          default: name
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: scoreMax
        schema:
          type: integer
      - in: query
        name: scoreMin
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: source
        schema:
          type: string
      - in: query
        name: tag
        schema:
          type: string
      - in: query
        name: tags
        schema:
          type: array
          items:
            type: string
            minLength: 1
      - in: query
        name: unowned
        schema:
          type: boolean
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: contacts_create
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/erase:
    post:
      operationId: contacts_erase_create
      description: Erase a contact with their notes, messages and files. This cannot
        be undone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/merge:
    post:
      operationId: contacts_merge_create
      description: Move the source's records and values to this contact. This cannot
        be undone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MergeRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/merge-preview:
    get:
      operationId: contacts_merge_preview_retrieve
      description: Describe what merging the source into this contact would do.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: sourceId
        schema:
          type: string
          format: uuid
        description: The contact that ceases to exist.
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MergePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/portal-invitation:
    get:
      operationId: contacts_portal_invitation_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortalAccess'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: contacts_portal_invitation_create
      description: Invite the contact's current email. An earlier address loses its
        access.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortalAccess'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: contacts_portal_invitation_destroy
      description: Revoke the client's access at once. The portal's records stay.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/portal-thread:
    post:
      operationId: contacts_portal_thread_create
      description: Return the contact's portal thread, and start it if there is none.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortalThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/timeline:
    get:
      operationId: contacts_timeline_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimelineEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}:
    get:
      operationId: contacts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: contacts_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: contacts_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/{id}/restore:
    post:
      operationId: contacts_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/count:
    get:
      operationId: contacts_count_retrieve
      parameters:
      - in: query
        name: activeWithinDays
        schema:
          type: number
      - in: query
        name: company
        schema:
          type: string
        description: Ignores case and accents.
      - in: query
        name: createdAfter
        schema:
          type: string
          format: date-time
        description: Inclusive.
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
        description: Exclusive.
      - in: query
        name: custom
        schema:
          type: string
        description: 'A JSON list of conditions on custom fields: [{"key", "operator",
          "value"}].'
      - in: query
        name: hot
        schema:
          type: boolean
      - in: query
        name: inactiveForDays
        schema:
          type: number
      - in: query
        name: noSource
        schema:
          type: boolean
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: scoreMax
        schema:
          type: integer
      - in: query
        name: scoreMin
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: source
        schema:
          type: string
      - in: query
        name: tag
        schema:
          type: string
      - in: query
        name: tags
        schema:
          type: array
          items:
            type: string
            minLength: 1
      - in: query
        name: unowned
        schema:
          type: boolean
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Count'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contacts/sources:
    get:
      operationId: contacts_sources_retrieve
      description: List the 200 most frequent sources.
      tags:
      - contacts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactSources'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts:
    get:
      operationId: contracts_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: f10d656fe5489d4b
          enum:
          - sent
          - signed
          - withdrawn
      tags:
      - contracts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContractList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: contracts_create
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContractRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{id}:
    get:
      operationId: contracts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{id}/remind:
    post:
      operationId: contracts_remind_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{id}/withdraw:
    post:
      operationId: contracts_withdraw_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /courses:
    get:
      operationId: courses_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: published
        schema:
          type: boolean
      - in: query
        name: search
        schema:
          type: string
      tags:
      - courses
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCourseList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: courses_create
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CourseRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /courses/{id}:
    get:
      operationId: courses_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: courses_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCourseRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: courses_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /courses/{id}/enroll-tag:
    post:
      operationId: courses_enroll_tag_create
      description: Enroll each contact that has the tag and an email.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TagEnrollmentRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagEnrollmentResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /custom-fields:
    get:
      operationId: custom_fields_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - order
          - -order
          default: order
      - in: query
        name: recordType
        schema:
          type: string
          x-spec-enum-id: 9f5fe1ca61c0170f
          enum:
          - contact
          - deal
      tags:
      - custom-fields
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomFieldList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: custom_fields_create
      tags:
      - custom-fields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFieldRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomField'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /custom-fields/{id}:
    get:
      operationId: custom_fields_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomField'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: custom_fields_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomFieldRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomField'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: custom_fields_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /custom-fields/reorder:
    post:
      operationId: custom_fields_reorder_create
      tags:
      - custom-fields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFieldOrderRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deal-imports:
    get:
      operationId: deal_imports_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - deal-imports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealImportSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: deal_imports_create
      description: Upload a CSV, XLSX or vCard file of up to 50 MB and 200,000 rows.
      tags:
      - deal-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deal-imports/{id}:
    get:
      operationId: deal_imports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deal-imports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deal-imports/{id}/preview:
    post:
      operationId: deal_imports_preview_create
      description: Change the encoding, mapping or other options of an import that
        has not started.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deal-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealImportOptionsRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deal-imports/{id}/start:
    post:
      operationId: deal_imports_start_create
      description: Queue the import. A `mapping` replaces the suggested one as a whole.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deal-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealImportOptionsRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deal-imports/{id}/stop:
    post:
      operationId: deal_imports_stop_create
      description: Stop a started import after its current batch. The imported records
        stay.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deal-imports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealImport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deals:
    get:
      operationId: deals_list
      parameters:
      - in: query
        name: company
        schema:
          type: string
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: custom
        schema:
          type: string
        description: 'A JSON list of conditions on custom fields: [{"key", "operator",
          "value"}].'
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - updatedAt
          - -updatedAt
          - stageEnteredAt
          - -stageEnteredAt
          default: -updatedAt
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: stageId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
          enum:
          - lost
          - open
          - won
      tags:
      - deals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: deals_create
      tags:
      - deals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deals/{id}:
    get:
      operationId: deals_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: deals_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDealRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deals_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deals/{id}/restore:
    post:
      operationId: deals_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /deals/lost-reasons:
    get:
      operationId: deals_lost_reasons_retrieve
      description: List the organization's most frequent lost reasons, the most frequent
        first.
      tags:
      - deals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LostReasons'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /duplicates:
    get:
      operationId: duplicates_retrieve
      description: List the pairs of contacts that share an email, then a phone, then
        a full name.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{65}$
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - duplicates
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuplicatePairPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /duplicates/distinct/{id}/{other_id}:
    put:
      operationId: duplicates_distinct_update
      description: Mark two contacts as different people, which removes them from
        the review list.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: other_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - duplicates
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: duplicates_distinct_destroy
      description: Return two contacts to the review list.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: other_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - duplicates
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /duplicates/matches:
    get:
      operationId: duplicates_matches_retrieve
      description: List up to 3 contacts that a new contact with these values would
        duplicate.
      parameters:
      - in: query
        name: company
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: email
        schema:
          type: string
          default: ''
          maxLength: 254
      - in: query
        name: firstName
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: lastName
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: phone
        schema:
          type: string
          default: ''
          maxLength: 60
      tags:
      - duplicates
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactMatchList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /enrollments:
    get:
      operationId: enrollments_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - in: query
        name: courseId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: maxProgress
        schema:
          type: number
      - in: query
        name: minProgress
        schema:
          type: number
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - enrollments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEnrollmentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: enrollments_create
      tags:
      - enrollments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrollmentRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enrollment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /enrollments/{id}:
    get:
      operationId: enrollments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enrollments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enrollment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: enrollments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enrollments
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /enrollments/{id}/certificate:
    post:
      operationId: enrollments_certificate_create
      description: Issue a certificate, whatever the progress, or return the valid
        one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enrollments
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /enrollments/{id}/invitation:
    post:
      operationId: enrollments_invitation_create
      description: Invite the contact's current email. Any earlier address loses its
        access.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - enrollments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enrollment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses:
    get:
      operationId: expenses_list
      parameters:
      - in: query
        name: category
        schema:
          type: string
          x-spec-enum-id: 297c0d728b6dda93
          enum:
          - advertising
          - contractors
          - equipment
          - fees
          - meals
          - office
          - other
          - software
          - travel
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - date
          - -date
          default: -date
      - in: query
        name: search
        schema:
          type: string
      tags:
      - expenses
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExpenseList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: expenses_create
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{id}:
    get:
      operationId: expenses_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: expenses_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExpenseRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: expenses_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{id}/restore:
    post:
      operationId: expenses_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports:
    get:
      operationId: exports_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - exports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExportJobList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: exports_create
      description: Start an export, without other members' direct messages, or return
        an unfinished one.
      tags:
      - exports
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJob'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/{id}:
    get:
      operationId: exports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportJob'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /files:
    post:
      operationId: files_create
      description: Store a file of up to 200 MB. A file that no record links is deleted
        after 30 days.
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /files/{id}:
    get:
      operationId: files_retrieve
      description: Return a new download URL, to the file's uploader or to an admin.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /files/usage:
    get:
      operationId: files_usage_retrieve
      tags:
      - files
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StorageUsage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance/csv:
    get:
      operationId: finance_csv_retrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: kind
        schema:
          enum:
          - invoices
          - payments
          - expenses
          type: string
          x-spec-enum-id: 1c1a0f20cd5cd9d0
          minLength: 1
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - finance
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance/settings:
    get:
      operationId: finance_settings_retrieve
      tags:
      - finance
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: finance_settings_partial_update
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFinanceSettingsRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance/summary:
    get:
      operationId: finance_summary_retrieve
      description: Summarize a period, by default the last six months. Amounts owed
        are today's.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - finance
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /forms:
    get:
      operationId: forms_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          - name
          - -name
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFormList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: forms_create
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /forms/{id}/submissions:
    get:
      operationId: forms_submissions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSubmissionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /forms/{id}:
    get:
      operationId: forms_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: forms_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFormRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: forms_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /forms/{id}/csv:
    get:
      operationId: forms_csv_retrieve
      description: Download every submission of the form.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /forms/{id}/csv-link:
    get:
      operationId: forms_csv_link_retrieve
      description: Return a link that downloads the CSV without a session, for 5 minutes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /forms/{id}/restore:
    post:
      operationId: forms_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - forms
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /home:
    get:
      operationId: home_retrieve
      description: Return every section of Home. A section that the caller's role
        may not see is null.
      tags:
      - home
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /home/dismiss-checklist:
    post:
      operationId: home_dismiss_checklist_create
      description: Hide the first-run checklist for the whole organization.
      tags:
      - home
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices:
    get:
      operationId: invoices_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dealId
        schema:
          type: string
          format: uuid
      - in: query
        name: isUnpaid
        schema:
          type: boolean
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          - dueDate
          - -dueDate
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: e2a24d69283fd474
          enum:
          - draft
          - overdue
          - paid
          - sent
          - void
      tags:
      - invoices
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvoiceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: invoices_create
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}:
    get:
      operationId: invoices_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: invoices_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedInvoiceRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: invoices_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/duplicate:
    post:
      operationId: invoices_duplicate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DuplicateInvoiceRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/pdf:
    get:
      operationId: invoices_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/send:
    post:
      operationId: invoices_send_create
      description: Message the contact with the link. An email also attaches the PDF.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendDocumentRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /learning/certificates:
    get:
      operationId: learning_certificates_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - learning
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCertificateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /learning/certificates/{id}:
    get:
      operationId: learning_certificates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learning
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /learning/enrollments:
    get:
      operationId: learning_enrollments_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - learning
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLearningEnrollmentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /learning/enrollments/{id}:
    get:
      operationId: learning_enrollments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learning
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearningEnrollment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: learning_enrollments_partial_update
      description: Add to the completed lessons. None is removed, so two devices never
        conflict.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learning
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLessonCompletionRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearningEnrollment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /learning/lessons/{id}:
    get:
      operationId: learning_lessons_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learning
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearningLesson'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /learning/lessons/{id}/attempts:
    post:
      operationId: learning_lessons_attempts_create
      description: Grade the lesson's quiz. The result does not say which answers
        were correct.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learning
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizAttemptRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /lessons:
    get:
      operationId: lessons_list
      parameters:
      - in: query
        name: courseId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - order
          - -order
          - createdAt
          - -createdAt
          default: order
      - in: query
        name: search
        schema:
          type: string
      tags:
      - lessons
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLessonList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: lessons_create
      tags:
      - lessons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lesson'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /lessons/{id}:
    get:
      operationId: lessons_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lesson'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: lessons_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLessonRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lesson'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: lessons_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /linked-calendars:
    get:
      operationId: linked_calendars_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - linked-calendars
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLinkedCalendarList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: linked_calendars_create
      tags:
      - linked-calendars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkedCalendarRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedCalendar'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /linked-calendars/{id}:
    get:
      operationId: linked_calendars_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - linked-calendars
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedCalendar'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: linked_calendars_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - linked-calendars
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /linked-calendars/{id}/sync:
    post:
      operationId: linked_calendars_sync_create
      description: Fetch the calendar now, instead of at its next interval.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - linked-calendars
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedCalendar'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /mailbox:
    get:
      operationId: mailbox_retrieve
      tags:
      - mailbox
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mailbox'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /mailbox/authorization:
    post:
      operationId: mailbox_authorization_create
      description: Return the URL at which to sign in to a mailbox by OAuth 2.
      tags:
      - mailbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailboxAuthorizationRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MailboxAuthorizationUrl'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /mailbox/backfill:
    post:
      operationId: mailbox_backfill_create
      description: Also read the mail of the last dayCount days from before the mailbox
        was connected.
      tags:
      - mailbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailboxBackfillRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mailbox'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /mailbox/connection:
    post:
      operationId: mailbox_connection_create
      description: Redeem the code that the sign-in returned to the app, and test
        the mailbox.
      tags:
      - mailbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailboxConnectionRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mailbox'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/deletion-request:
    post:
      operationId: me_deletion_request_create
      description: Schedule the caller's account for deletion at deletionDueAt.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: me_deletion_request_destroy
      description: Cancel the deletion.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/devices:
    get:
      operationId: me_devices_list
      description: List the devices on which the user is signed in.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/devices/{id}:
    delete:
      operationId: me_devices_destroy
      description: Sign a device out. Its token and its open socket stop working at
        once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/memberships:
    get:
      operationId: me_memberships_retrieve
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/two-step:
    get:
      operationId: me_two_step_retrieve
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TwoStep'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: me_two_step_create
      description: Turn it on with a code of the new authenticator. The user's other
        sessions end.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCodes'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: me_two_step_destroy
      description: Turn it off.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/two-step/authenticator:
    post:
      operationId: me_two_step_authenticator_create
      description: Create a key for an authenticator app. Only this response holds
        it.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Authenticator'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/two-step/recovery-codes:
    post:
      operationId: me_two_step_recovery_codes_create
      description: Replace every recovery code. Only this response holds the new ones.
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCodes'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings:
    get:
      operationId: meetings_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: endsAfter
        schema:
          type: string
          format: date-time
      - in: query
        name: hostId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - startAt
          - -startAt
          default: startAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: startsBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 871ff51252d5040d
          enum:
          - cancelled
          - scheduled
      tags:
      - meetings
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: meetings_create
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings/{id}:
    get:
      operationId: meetings_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: meetings_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeetingRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: meetings_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members:
    get:
      operationId: members_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - members
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: members_create
      description: Invite a person by email. They join when they sign in with that
        address.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberInvitationRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members/{id}/ownership:
    post:
      operationId: members_ownership_create
      description: Make this member an owner, and the caller an admin.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members/{id}:
    get:
      operationId: members_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: members_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberRoleRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: members_destroy
      description: End a member's access, and reassign their records to the caller
        or to successorId.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: successorId
        schema:
          type: string
          format: uuid
        description: The user who takes over the records.
      tags:
      - members
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /members/{id}/invitation:
    post:
      operationId: members_invitation_create
      description: Send the invitation again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - bearer: []
        organization: []
      responses:
        '202':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /messages/{id}:
    get:
      operationId: messages_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /messages/{id}/html:
    get:
      operationId: messages_html_retrieve
      description: Return an email's sanitized HTML. Remote images are removed unless
        showImages is true.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: showImages
        schema:
          type: boolean
          default: false
      tags:
      - messages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageHtml'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /messages/{id}/retry:
    post:
      operationId: messages_retry_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes:
    get:
      operationId: notes_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - notes
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoteList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: notes_create
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/{id}:
    get:
      operationId: notes_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: notes_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNoteRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: notes_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notification-preferences:
    get:
      operationId: notification_preferences_retrieve
      description: List the caller's channels for every kind of notification.
      tags:
      - notification-preferences
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferenceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: notification_preferences_partial_update
      description: Change the channels that the body names, for its `kind`.
      tags:
      - notification-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferenceChangeRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferenceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: unread
        schema:
          type: boolean
      tags:
      - notifications
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/{id}:
    get:
      operationId: notifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/alerts:
    get:
      operationId: notifications_alerts_retrieve
      description: List the newest unread notifications of the kinds that the caller
        gets on their phone.
      tags:
      - notifications
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneAlertList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      tags:
      - notifications
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      tags:
      - notifications
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Count'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /organization:
    get:
      operationId: organization_retrieve
      tags:
      - organization
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organization'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: organization_partial_update
      tags:
      - organization
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganizationUpdateRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organization'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /organization/account-link:
    get:
      operationId: organization_account_link_retrieve
      description: Return a link, valid for an hour, to the page with the plan and
        subscription status.
      tags:
      - organization
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /organization/deletion-request:
    post:
      operationId: organization_deletion_request_create
      description: Schedule the organization, with all its records and files, for
        deletion.
      tags:
      - organization
      security:
      - bearer: []
        organization: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organization'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: organization_deletion_request_destroy
      description: Cancel the deletion.
      tags:
      - organization
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /organization/leave:
    post:
      operationId: organization_leave_create
      description: Leave the organization. The caller's records go to its first owner.
      tags:
      - organization
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /page-drafts:
    post:
      operationId: page_drafts_create
      description: Build blocks from a template, or from a prompt with the AI provider.
        Saves nothing.
      tags:
      - page-drafts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PageDraftSourceRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PageDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /page-templates:
    get:
      operationId: page_templates_retrieve
      tags:
      - page-templates
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PageTemplateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pages:
    get:
      operationId: pages_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - position
          - -position
          - createdAt
          - -createdAt
          default: position
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: pages_create
      tags:
      - pages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PageRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pages/{id}:
    get:
      operationId: pages_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: pages_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPageRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: pages_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pages/{id}/duplicate:
    post:
      operationId: pages_duplicate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pages/{id}/preview-link:
    get:
      operationId: pages_preview_link_retrieve
      description: Return a link that shows the draft to anyone for 24 hours.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PreviewLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pages/{id}/publish:
    post:
      operationId: pages_publish_create
      description: Replace the public page with the draft. An incomplete block answers
        400.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pages/{id}/unpublish:
    post:
      operationId: pages_unpublish_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pages
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments:
    get:
      operationId: payments_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: invoiceId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - date
          - -date
          default: -date
      - in: query
        name: search
        schema:
          type: string
      tags:
      - payments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: payments_create
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments/{id}:
    get:
      operationId: payments_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: payments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pipelines:
    get:
      operationId: pipelines_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - pipelines
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPipelineList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: pipelines_create
      tags:
      - pipelines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PipelineRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pipeline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pipelines/{id}:
    get:
      operationId: pipelines_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pipelines
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pipeline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: pipelines_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pipelines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPipelineRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pipeline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: pipelines_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pipelines
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pipelines/{id}/board:
    get:
      operationId: pipelines_board_retrieve
      description: Continue a stage with GET /deals?stageId=&ordering=-stageEnteredAt&cursor=.
      parameters:
      - in: query
        name: custom
        schema:
          type: string
          maxLength: 4000
        description: Conditions on custom fields, as in GET /deals.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      tags:
      - pipelines
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal-clients:
    get:
      operationId: portal_clients_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - portal-clients
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPortalClientList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal-files:
    get:
      operationId: portal_files_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - portal-files
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPortalFileList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: portal_files_create
      tags:
      - portal-files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PortalFileRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortalFile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal-files/{id}:
    get:
      operationId: portal_files_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portal-files
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortalFile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: portal_files_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portal-files
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/contracts:
    get:
      operationId: portal_contracts_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: f10d656fe5489d4b
          enum:
          - sent
          - signed
          - withdrawn
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContractList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/contracts/{id}:
    get:
      operationId: portal_contracts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/contracts/{id}/sign:
    post:
      operationId: portal_contracts_sign_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignatureRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/files:
    get:
      operationId: client_files_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClientFileList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: client_files_create
      tags:
      - portal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientFileRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientFile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/files/{id}:
    get:
      operationId: client_files_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientFile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: client_files_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/home:
    get:
      operationId: portal_home_retrieve
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PortalHome'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/messages:
    get:
      operationId: portal_messages_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - sentAt
          - -sentAt
          default: -sentAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClientMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: portal_messages_create
      tags:
      - portal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClientMessageRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientMessage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /portal/read-mark:
    post:
      operationId: portal_read_mark_create
      tags:
      - portal
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /proposals:
    get:
      operationId: proposals_list
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dealId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: bd9b00c9578d3cfd
          enum:
          - accepted
          - declined
          - draft
          - sent
      tags:
      - proposals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProposalList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: proposals_create
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /proposals/{id}:
    get:
      operationId: proposals_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: proposals_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProposalRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: proposals_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /proposals/{id}/convert:
    post:
      operationId: proposals_convert_create
      description: Win the accepted proposal's deal and return its invoice, which
        is created once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConvertProposalRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /proposals/{id}/pdf:
    get:
      operationId: proposals_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /proposals/{id}/send:
    post:
      operationId: proposals_send_create
      description: Message the contact with the link. An email also attaches the PDF.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendDocumentRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /providers:
    get:
      operationId: providers_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 1372ee59134d0e26
          enum:
          - ai
          - email
          - payments
          - sms
          - storage
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - providers
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProviderList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: providers_create
      tags:
      - providers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProviderRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /providers/{id}:
    get:
      operationId: providers_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - providers
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: providers_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - providers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProviderRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: providers_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - providers
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /providers/{id}/test:
    post:
      operationId: providers_test_create
      description: Call the provider with its stored key. A failure answers with the
        provider's error.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - providers
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /public/booking-pages/{id}/bookings:
    post:
      operationId: public_booking_pages_bookings_create
      description: Book a slot. A time that is not a free slot answers 409 slot_taken.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingInputRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingConfirmation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /public/booking-pages/{id}/slots:
    get:
      operationId: public_booking_pages_slots_retrieve
      description: List the free slots that start from `from` (now) and before `to`
        (31 days later).
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date-time
      tags:
      - public
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /public/forms/{id}/submissions:
    post:
      operationId: public_forms_submissions_create
      description: Submit a form. `values` maps each field's key to its answer. Other
        keys are ignored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswersRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubmissionReceipt'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /public/workflow-hooks/{token}:
    post:
      operationId: public_workflow_hooks_create
      description: Start a run. `email` or `phone` selects the contact, which is created
        if it is new.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowHookReceipt'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ready:
    get:
      operationId: ready_retrieve
      tags:
      - ready
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings:
    get:
      operationId: recordings_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: meetingId
        schema:
          type: string
          format: uuid
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - recordings
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRecordingList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: recordings_create
      tags:
      - recordings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/{id}:
    get:
      operationId: recordings_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recordings
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: recordings_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recordings
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/{id}/retry:
    post:
      operationId: recordings_retry_create
      description: Resume a failed transcription.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recordings
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /regions:
    get:
      operationId: regions_retrieve
      description: Return the choices of the country, currency and time zone pickers,
        named for the user.
      tags:
      - regions
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Regions'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/activity:
    get:
      operationId: reports_activity_retrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/activity/records:
    get:
      operationId: reports_activity_records_retrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: kind
        schema:
          enum:
          - tasks
          - calls
          - meetings
          - messages
          - notes
          - deals
          type: string
          x-spec-enum-id: d2245766f0e9a9d4
          minLength: 1
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityRecordPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/forecast:
    get:
      operationId: reports_forecast_retrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ForecastReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/forecast/deals:
    get:
      operationId: reports_forecast_deals_list
      parameters:
      - in: query
        name: closing
        schema:
          enum:
          - within
          - earlier
          - undated
          type: string
          x-spec-enum-id: e1102647de9b54ac
          minLength: 1
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: stageId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/funnel:
    get:
      operationId: reports_funnel_retrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FunnelReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/funnel/deals:
    get:
      operationId: reports_funnel_deals_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: stageId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
          minLength: 1
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/leads:
    get:
      operationId: reports_leads_retrieve
      description: GET /contacts lists a figure's records, given `source` and the
        two instants.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/outcomes:
    get:
      operationId: reports_outcomes_retrieve
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OutcomeReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/outcomes/deals:
    get:
      operationId: reports_outcomes_deals_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: lostReason
        schema:
          type: string
          minLength: 1
          maxLength: 100
      - in: query
        name: noLostReason
        schema:
          type: boolean
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - stageEnteredAt
          - -stageEnteredAt
          default: -stageEnteredAt
      - in: query
        name: pipelineId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - won
          - lost
          type: string
          x-spec-enum-id: 08c965863a07165f
          minLength: 1
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - reports
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /saved-filters:
    get:
      operationId: saved_filters_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - saved-filters
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedFilterList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: saved_filters_create
      tags:
      - saved-filters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedFilterRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedFilter'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /saved-filters/{id}:
    get:
      operationId: saved_filters_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-filters
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedFilter'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: saved_filters_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-filters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedFilterRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedFilter'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: saved_filters_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-filters
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /saved-replies:
    get:
      operationId: saved_replies_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - title
          - -title
          default: title
      - in: query
        name: search
        schema:
          type: string
      tags:
      - saved-replies
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedReplyList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: saved_replies_create
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedReplyRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /saved-replies/{id}:
    get:
      operationId: saved_replies_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: saved_replies_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedReplyRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: saved_replies_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /saved-replies/{id}/text:
    get:
      operationId: saved_replies_text_retrieve
      description: Return the body with its merge fields filled in for contactId.
      parameters:
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReplyText'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /search:
    get:
      operationId: search_retrieve
      description: Search every record that the caller may see, ignoring case and
        accents.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 50
          minimum: 1
          default: 5
        description: Per group.
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
        required: true
      - in: query
        name: type
        schema:
          enum:
          - contacts
          - deals
          - tasks
          - messages
          - notes
          - invoices
          - files
          - transcripts
          type: string
          x-spec-enum-id: 040558e1e8af20ae
          minLength: 1
      tags:
      - search
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sites:
    get:
      operationId: sites_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          - name
          - -name
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - sites
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: sites_create
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sites/{id}:
    get:
      operationId: sites_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: sites_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: sites_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sites/{id}/duplicate:
    post:
      operationId: sites_duplicate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sites/{id}/verify-domain:
    post:
      operationId: sites_verify_domain_create
      description: Look up the TXT record. Answers 409 domain_not_verified until it
        is there.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /submissions/{id}:
    get:
      operationId: submissions_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - submissions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: submissions_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - submissions
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /suppressions:
    get:
      operationId: suppressions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - suppressions
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSuppressionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /suppressions/{id}:
    delete:
      operationId: suppressions_destroy
      description: Allow email to an address that bounced. Only the number's owner
        can undo a STOP.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - suppressions
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tags:
    get:
      operationId: tags_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - name
          - -name
          default: name
      - in: query
        name: search
        schema:
          type: string
      tags:
      - tags
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTagList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tags/delete:
    post:
      operationId: tags_delete_create
      description: Remove a tag everywhere, unless a record depends on it. 202 queues
        the removal.
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TagNameRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagUsage'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tags/rename:
    post:
      operationId: tags_rename_create
      description: Rename a tag everywhere, merging it with newName if that is in
        use. 202 queues it.
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TagRenameRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagUsage'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tags/usage:
    get:
      operationId: tags_usage_retrieve
      description: List the tags by name, each with its contact count and the records
        that use it.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - tags
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagUsagePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks:
    get:
      operationId: tasks_list
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dealId
        schema:
          type: string
          format: uuid
      - in: query
        name: done
        schema:
          type: boolean
      - in: query
        name: due
        schema:
          type: string
          enum:
          - done
          - overdue
          - today
          - upcoming
      - in: query
        name: dueBefore
        schema:
          type: string
          format: date-time
      - in: query
        name: dueFrom
        schema:
          type: string
          format: date-time
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - dueAt
          - -dueAt
          - updatedAt
          - -updatedAt
          default: dueAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - tasks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: tasks_create
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}:
    get:
      operationId: tasks_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: tasks_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: tasks_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}/restore:
    post:
      operationId: tasks_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /threads:
    get:
      operationId: threads_list
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: channel
        schema:
          type: string
          x-spec-enum-id: 0950d06ef5729dde
          enum:
          - chat
          - email
          - sms
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 66d5d97a4907cbfe
          enum:
          - direct
          - external
          - team
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - lastMessageAt
          - -lastMessageAt
          default: -lastMessageAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: da18659620c74b54
          enum:
          - closed
          - open
      - in: query
        name: unassigned
        schema:
          type: boolean
      - in: query
        name: unread
        schema:
          type: boolean
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: threads_create
      description: Start an email or SMS thread (contactId), a team chat (subject)
        or a direct message.
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThreadInputRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /threads/{id}/messages:
    get:
      operationId: threads_messages_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - sentAt
          - -sentAt
          default: -sentAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: threads_messages_create
      description: Add a chat message or a note, or queue an email or an SMS.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInputRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /threads/{id}:
    get:
      operationId: threads_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: threads_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedThreadRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: threads_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /threads/{id}/read:
    post:
      operationId: threads_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /threads/{id}/unread:
    post:
      operationId: threads_unread_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /threads/unread-count:
    get:
      operationId: threads_unread_count_retrieve
      tags:
      - threads
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Count'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /trash/contacts:
    get:
      operationId: trash_contacts_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - deletedAt
          - -deletedAt
          default: -deletedAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - trash
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrashEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /trash/deals:
    get:
      operationId: trash_deals_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - deletedAt
          - -deletedAt
          default: -deletedAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - trash
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrashEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /trash/tasks:
    get:
      operationId: trash_tasks_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - deletedAt
          - -deletedAt
          default: -deletedAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - trash
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrashEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /video-server:
    get:
      operationId: video_server_retrieve
      tags:
      - video-server
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VideoServer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: video_server_update
      description: Set the address under which meetings have their rooms. A blank
        `url` removes it.
      tags:
      - video-server
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VideoServerRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VideoServer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhook-deliveries:
    get:
      operationId: webhook_deliveries_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 469489865b979fb7
          enum:
          - failed
          - pending
          - succeeded
      - in: query
        name: webhookId
        schema:
          type: string
          format: uuid
      tags:
      - webhook-deliveries
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWebhookDeliveryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhook-deliveries/{id}:
    get:
      operationId: webhook_deliveries_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhook-deliveries
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookDelivery'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhook-deliveries/{id}/resend:
    post:
      operationId: webhook_deliveries_resend_create
      description: Send the same body again now, with the same webhook-id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhook-deliveries
      security:
      - bearer: []
        organization: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookDelivery'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhooks:
    get:
      operationId: webhooks_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - webhooks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWebhookList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: webhooks_create
      description: Create a webhook. Only this response holds its signing secret.
      tags:
      - webhooks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WebhookRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookWithSecret'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhooks/{id}:
    get:
      operationId: webhooks_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhooks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Webhook'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: webhooks_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhooks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWebhookRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Webhook'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: webhooks_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhooks
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhooks/{id}/secret:
    post:
      operationId: webhooks_secret_create
      description: Replace the signing secret. Only this response holds the new one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhooks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookWithSecret'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhooks/{id}/test:
    post:
      operationId: webhooks_test_create
      description: Queue a `webhook.test` delivery, which is attempted once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webhooks
      security:
      - bearer: []
        organization: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookDelivery'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /webhooks/event-types:
    get:
      operationId: webhooks_event_types_retrieve
      description: List the event types that a webhook can subscribe to.
      tags:
      - webhooks
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebhookEventTypes'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-catalog:
    get:
      operationId: workflow_catalog_retrieve
      description: List the triggers, built-in steps, fields and recipes. /actions
        lists the actions.
      tags:
      - workflow-catalog
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowCatalog'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-checks:
    post:
      operationId: workflow_checks_create
      description: List the faults of this definition, which would keep it from being
        enabled.
      tags:
      - workflow-checks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkflowDefinitionRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowCheck'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-drafts:
    post:
      operationId: workflow_drafts_create
      description: Draft a workflow from a description through the AI provider, without
        saving it.
      tags:
      - workflow-drafts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkflowDescriptionRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowDraft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-dry-runs:
    post:
      operationId: workflow_dry_runs_create
      description: Show what the steps would do for one record, and change nothing.
      tags:
      - workflow-dry-runs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkflowDryRunInputRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowDryRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-runs/{id}:
    get:
      operationId: workflow_runs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflow-runs
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-runs/{id}/resume:
    post:
      operationId: workflow_runs_resume_create
      description: End the run's current wait now.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflow-runs
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-runs/{id}/retry:
    post:
      operationId: workflow_runs_retry_create
      description: Continue a failed run from its failed step.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflow-runs
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflow-runs/{id}/stop:
    post:
      operationId: workflow_runs_stop_create
      description: Stop a queued or waiting run.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflow-runs
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflows:
    get:
      operationId: workflows_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          - name
          - -name
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      tags:
      - workflows
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkflowList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: workflows_create
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkflowRequest'
        required: true
      security:
      - bearer: []
        organization: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflows/{id}/runs:
    get:
      operationId: workflows_runs_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: ordering
        in: query
        required: false
        schema:
          type: string
          enum:
          - createdAt
          - -createdAt
          default: -createdAt
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: bde77fca2adb95ca
          enum:
          - failed
          - ok
          - queued
          - stopped
          - waiting
      tags:
      - workflows
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkflowRunList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflows/{id}:
    get:
      operationId: workflows_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: workflows_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkflowRequest'
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: workflows_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
        organization: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflows/{id}/replace-url:
    post:
      operationId: workflows_replace_url_create
      description: Replace `webhookUrl`. The previous address stops working.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workflows/{id}/restore:
    post:
      operationId: workflows_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
        organization: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: A provider or the server failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AccountLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    ActionCatalog:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActionDefinition'
      required:
      - results
    ActionDefinition:
      type: object
      properties:
        type:
          type: string
        label:
          type: string
        icon:
          type: string
        isDestructive:
          type: boolean
        parameters:
          type: array
          items:
            $ref: '#/components/schemas/ActionParameter'
      required:
      - icon
      - isDestructive
      - label
      - parameters
      - type
    ActionOption:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        detail:
          type: string
        currency:
          type: string
          default: ''
          description: Empty unless a deal or an invoice.
      required:
      - currency
      - detail
      - id
      - label
    ActionOptionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActionOption'
      required:
      - results
    ActionParameter:
      type: object
      properties:
        name:
          type: string
          description: A key of params. values.title is params.values.title.
        kind:
          enum:
          - text
          - longText
          - email
          - phone
          - money
          - currency
          - minutes
          - date
          - dateTime
          - choice
          - contact
          - deal
          - task
          - invoice
          - stage
          - member
          - course
          - webhook
          type: string
          x-spec-enum-id: fa70a9f5438034f6
        label:
          type: string
        required:
          type: boolean
        options:
          type: array
          items:
            $ref: '#/components/schemas/ActionOption'
      required:
      - kind
      - label
      - name
      - options
      - required
    ActivityCounts:
      type: object
      properties:
        tasks:
          type: integer
        calls:
          type: integer
        meetings:
          type: integer
        messages:
          type: integer
        notes:
          type: integer
        deals:
          type: integer
      required:
      - calls
      - deals
      - meetings
      - messages
      - notes
      - tasks
    ActivityRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        contactName:
          type: string
          nullable: true
        occurredAt:
          type: string
          format: date-time
        resource:
          type: string
        recordId:
          type: string
          format: uuid
      required:
      - contactName
      - id
      - occurredAt
      - recordId
      - resource
      - text
    ActivityRecordPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityRecord'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ActivityReport:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/ActivityCounts'
        members:
          type: array
          items:
            $ref: '#/components/schemas/MemberActivity'
      required:
      - members
      - totals
    AiSettings:
      type: object
      properties:
        dailyCallLimit:
          type: integer
          maximum: 1000000
          minimum: 0
        scoresLeads:
          type: boolean
        hasProvider:
          type: boolean
        canTranscribe:
          type: boolean
          description: Whether the provider has a transcriptionModel.
        todayCallCount:
          type: integer
        periodCallCount:
          type: integer
          description: In the last 30 days.
      required:
      - canTranscribe
      - dailyCallLimit
      - hasProvider
      - periodCallCount
      - scoresLeads
      - todayCallCount
    AmbiguousCell:
      type: object
      properties:
        line:
          type: integer
        text:
          type: string
      required:
      - line
      - text
    AnswersRequest:
      type: object
      properties:
        values:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: boolean
            - type: array
              items:
                type: string
            nullable: true
      required:
      - values
    ApiKey:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          type: string
          x-spec-enum-id: 8cbfc0476f02aa52
          default: member
        prefix:
          type: string
        creatorName:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a key that never expires.
      required:
      - createdAt
      - creatorName
      - expiresAt
      - id
      - lastUsedAt
      - name
      - prefix
      - role
    ApiKeyRequest:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          type: string
          x-spec-enum-id: 8cbfc0476f02aa52
          default: member
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a key that never expires.
      required:
      - name
    Attachment:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 200
        fileId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        contentType:
          type: string
        sizeBytes:
          type: integer
        uploaderName:
          type: string
          nullable: true
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
      required:
      - contactId
      - contentType
      - createdAt
      - dealId
      - fileId
      - id
      - name
      - orgId
      - sizeBytes
      - updatedAt
      - uploaderName
      - url
    AttachmentRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        fileId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
      required:
      - fileId
    AudienceExclusion:
      type: object
      properties:
        reason:
          type: string
        message:
          type: string
        count:
          type: integer
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/ExcludedContact'
      required:
      - contacts
      - count
      - message
      - reason
    AuditEntry:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        resource:
          type: string
        recordId:
          type: string
          format: uuid
        recordName:
          type: string
        role:
          type: string
          nullable: true
          description: The role that the event granted.
        actorId:
          type: string
          format: uuid
          nullable: true
        actorName:
          type: string
          nullable: true
        source:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - actorId
      - actorName
      - createdAt
      - id
      - recordId
      - recordName
      - resource
      - role
      - source
      - type
    Authenticator:
      type: object
      properties:
        key:
          type: string
          description: Base32.
        uri:
          type: string
          description: An otpauth:// link that holds the key.
      required:
      - key
      - uri
    Block:
      type: object
      properties:
        id:
          type: string
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        type:
          enum:
          - hero
          - text
          - image
          - form
          - booking
          - features
          - testimonial
          - pricing
          - faq
          - cta
          type: string
          x-spec-enum-id: bab1f424d84c303d
        eyebrow:
          type: string
          default: ''
          maxLength: 60
        heading:
          type: string
          default: ''
          maxLength: 160
        text:
          type: string
          default: ''
          maxLength: 5000
        imageId:
          type: string
          format: uuid
          nullable: true
        imageUrl:
          type: string
          nullable: true
        imageAlt:
          type: string
          default: ''
          maxLength: 200
        artwork:
          enum:
          - ''
          - houses
          - shapes
          - chart
          - van
          - mountains
          type: string
          x-spec-enum-id: afdd7909238648d3
          default: ''
        buttonLabel:
          type: string
          default: ''
          maxLength: 40
        buttonLink:
          type: string
          default: ''
          maxLength: 2000
        formId:
          type: string
          format: uuid
          nullable: true
        bookingPageId:
          type: string
          format: uuid
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/BlockItem'
        isSample:
          type: boolean
          default: false
          description: Whether the block still holds made-up quotes or prices.
      required:
      - artwork
      - bookingPageId
      - buttonLabel
      - buttonLink
      - eyebrow
      - formId
      - heading
      - id
      - imageAlt
      - imageId
      - imageUrl
      - isSample
      - items
      - text
      - type
    BlockItem:
      type: object
      properties:
        title:
          type: string
          default: ''
          description: A feature, a plan, a question or a quoted person.
          maxLength: 160
        text:
          type: string
          default: ''
          description: In a pricing block, one benefit per line.
          maxLength: 1000
        detail:
          type: string
          default: ''
          description: A plan's price, or a quoted person's role.
          maxLength: 80
        icon:
          enum:
          - check
          - star
          - home
          - clock
          - shield
          - chart
          - heart
          - chat
          - pin
          - tool
          - target
          - people
          type: string
          x-spec-enum-id: 08e60eba622f2391
          default: check
        highlighted:
          type: boolean
          default: false
      required:
      - detail
      - highlighted
      - icon
      - text
      - title
    BlockItemRequest:
      type: object
      properties:
        title:
          type: string
          default: ''
          description: A feature, a plan, a question or a quoted person.
          maxLength: 160
        text:
          type: string
          default: ''
          description: In a pricing block, one benefit per line.
          maxLength: 1000
        detail:
          type: string
          default: ''
          description: A plan's price, or a quoted person's role.
          maxLength: 80
        icon:
          enum:
          - check
          - star
          - home
          - clock
          - shield
          - chart
          - heart
          - chat
          - pin
          - tool
          - target
          - people
          type: string
          x-spec-enum-id: 08e60eba622f2391
          default: check
        highlighted:
          type: boolean
          default: false
    BlockRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        type:
          enum:
          - hero
          - text
          - image
          - form
          - booking
          - features
          - testimonial
          - pricing
          - faq
          - cta
          type: string
          x-spec-enum-id: bab1f424d84c303d
        eyebrow:
          type: string
          default: ''
          maxLength: 60
        heading:
          type: string
          default: ''
          maxLength: 160
        text:
          type: string
          default: ''
          maxLength: 5000
        imageId:
          type: string
          format: uuid
          nullable: true
        imageAlt:
          type: string
          default: ''
          maxLength: 200
        artwork:
          enum:
          - ''
          - houses
          - shapes
          - chart
          - van
          - mountains
          type: string
          x-spec-enum-id: afdd7909238648d3
          default: ''
        buttonLabel:
          type: string
          default: ''
          maxLength: 40
        buttonLink:
          type: string
          default: ''
          maxLength: 2000
        formId:
          type: string
          format: uuid
          nullable: true
        bookingPageId:
          type: string
          format: uuid
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/BlockItemRequest'
        isSample:
          type: boolean
          default: false
          description: Whether the block still holds made-up quotes or prices.
      required:
      - type
    Board:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        stages:
          type: array
          items:
            $ref: '#/components/schemas/BoardStage'
      required:
      - id
      - name
      - stages
    BoardStage:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 60
        order:
          type: integer
          maximum: 32767
          minimum: 0
        probability:
          type: integer
          maximum: 100
          minimum: 0
        kind:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        deals:
          type: array
          items:
            $ref: '#/components/schemas/Deal'
        nextCursor:
          type: string
          nullable: true
      required:
      - count
      - deals
      - id
      - kind
      - name
      - nextCursor
      - order
      - probability
      - totals
    BookingAnswer:
      type: object
      properties:
        question:
          type: string
        answer:
          type: string
      required:
      - answer
      - question
    BookingAnswerRequest:
      type: object
      properties:
        question:
          type: string
          minLength: 1
        answer:
          type: string
          minLength: 1
      required:
      - answer
      - question
    BookingConfirmation:
      type: object
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
          description: The meeting's id.
        manageUrl:
          type: string
          format: uri
      required:
      - endAt
      - id
      - manageUrl
      - startAt
    BookingInputRequest:
      type: object
      description: The context needs `page` and `actor`. `answers` maps a question's
        key to its answer.
      properties:
        startAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          minLength: 1
          maxLength: 254
        phone:
          type: string
          default: ''
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
        answers:
          type: object
          additionalProperties:
            type: string
            maxLength: 2000
        website:
          type: string
          default: ''
          description: A honeypot. Leave it empty.
      required:
      - email
      - name
      - startAt
    BookingPage:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        location:
          type: string
          maxLength: 500
        ownerId:
          type: string
          format: uuid
          nullable: true
        enabled:
          type: boolean
        durationMin:
          type: integer
          maximum: 720
          minimum: 5
        bufferMin:
          type: integer
          maximum: 720
          minimum: 0
        minimumNoticeMin:
          type: integer
          maximum: 129600
          minimum: 0
        horizonDays:
          type: integer
          maximum: 365
          minimum: 1
        weeklyHours:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/HoursRange'
        daysOff:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        timezone:
          type: string
        questions:
          type: array
          items:
            $ref: '#/components/schemas/BookingQuestion'
        publicUrl:
          type: string
          format: uri
      required:
      - bufferMin
      - createdAt
      - daysOff
      - description
      - durationMin
      - enabled
      - horizonDays
      - id
      - location
      - minimumNoticeMin
      - orgId
      - ownerId
      - publicUrl
      - questions
      - timezone
      - title
      - updatedAt
      - weeklyHours
    BookingPageRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        location:
          type: string
          maxLength: 500
        ownerId:
          type: string
          format: uuid
          nullable: true
        enabled:
          type: boolean
        durationMin:
          type: integer
          maximum: 720
          minimum: 5
        bufferMin:
          type: integer
          maximum: 720
          minimum: 0
        minimumNoticeMin:
          type: integer
          maximum: 129600
          minimum: 0
        horizonDays:
          type: integer
          maximum: 365
          minimum: 1
        weeklyHours:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/HoursRangeRequest'
        daysOff:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        timezone:
          type: string
          minLength: 1
        questions:
          type: array
          items:
            $ref: '#/components/schemas/BookingQuestionRequest'
    BookingQuestion:
      type: object
      properties:
        key:
          type: string
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        label:
          type: string
          maxLength: 200
        required:
          type: boolean
          default: false
      required:
      - key
      - label
      - required
    BookingQuestionRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        label:
          type: string
          minLength: 1
          maxLength: 200
        required:
          type: boolean
          default: false
      required:
      - key
      - label
    BulkAction:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - tag
          - untag
          - assign
          - export
          - delete
          - restore
          type: string
          x-spec-enum-id: 29f576f88c1065cb
        status:
          enum:
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: 8e1084824aaa811b
        totalCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        processedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        changedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        skippedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        createdAt:
          type: string
          format: date-time
      required:
      - changedCount
      - createdAt
      - id
      - processedCount
      - skippedCount
      - status
      - totalCount
      - type
    BulkActionInputRequest:
      type: object
      description: Selects contacts by `ids` or by `filters`, where an empty object
        selects all of them.
      properties:
        type:
          enum:
          - tag
          - untag
          - assign
          - export
          - delete
          type: string
          x-spec-enum-id: f8bc5a45131f3a56
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          minItems: 1
        filters:
          $ref: '#/components/schemas/ContactFilterValuesRequest'
        excludedIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        tag:
          type: string
          minLength: 1
          description: For `tag` and `untag`.
          maxLength: 60
        ownerId:
          type: string
          format: uuid
          nullable: true
          description: For `assign`.
      required:
      - type
    BusyTime:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
      required:
      - endAt
      - id
      - startAt
      - userId
    CalendarFeed:
      type: object
      properties:
        url:
          type: string
          nullable: true
      required:
      - url
    Call:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        outcome:
          enum:
          - connected
          - voicemail
          - no_answer
          - wrong_number
          type: string
          x-spec-enum-id: 1e3907db8fdf2ac2
        durationMinutes:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
        notes:
          type: string
          maxLength: 20000
      required:
      - authorId
      - contactId
      - createdAt
      - durationMinutes
      - id
      - notes
      - orgId
      - outcome
      - updatedAt
    CallRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        outcome:
          enum:
          - connected
          - voicemail
          - no_answer
          - wrong_number
          type: string
          x-spec-enum-id: 1e3907db8fdf2ac2
        durationMinutes:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
        notes:
          type: string
          maxLength: 20000
      required:
      - contactId
    Campaign:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        status:
          enum:
          - draft
          - scheduled
          - sending
          - paused
          - sent
          - failed
          - canceled
          type: string
          x-spec-enum-id: f742df66e4832a55
        statusReason:
          type: string
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        name:
          type: string
          maxLength: 120
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: b1eb430b97d75b25
        audienceTag:
          type: string
          maxLength: 60
        subject:
          type: string
          maxLength: 250
        body:
          type: string
          maxLength: 100000
        scheduledAt:
          type: string
          format: date-time
          nullable: true
        statusMessage:
          type: string
        stats:
          allOf:
          - $ref: '#/components/schemas/CampaignStats'
      required:
      - audienceTag
      - body
      - channel
      - createdAt
      - finishedAt
      - id
      - name
      - orgId
      - scheduledAt
      - startedAt
      - stats
      - status
      - statusMessage
      - statusReason
      - subject
      - updatedAt
    CampaignAudience:
      type: object
      properties:
        recipientCount:
          type: integer
        exclusions:
          type: array
          items:
            $ref: '#/components/schemas/AudienceExclusion'
      required:
      - exclusions
      - recipientCount
    CampaignBriefRequest:
      type: object
      properties:
        request:
          type: string
          minLength: 1
          maxLength: 2000
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
      required:
      - channel
      - request
    CampaignDraft:
      type: object
      properties:
        subject:
          type: string
          maxLength: 250
        body:
          type: string
          description: HTML for an email, else plain text.
          maxLength: 20000
      required:
      - body
      - subject
    CampaignPreview:
      type: object
      properties:
        contactName:
          type: string
          nullable: true
        subject:
          type: string
        body:
          type: string
      required:
      - body
      - contactName
      - subject
    CampaignRecipient:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        address:
          type: string
        status:
          enum:
          - pending
          - claimed
          - sent
          - delivered
          - bounced
          - failed
          - unknown
          - skipped
          type: string
          x-spec-enum-id: 0f98d26cfb5b82fb
        reason:
          type: string
        reasonMessage:
          type: string
        providerDetail:
          type: string
          nullable: true
        sentAt:
          type: string
          format: date-time
          nullable: true
        openedAt:
          type: string
          format: date-time
          nullable: true
        clickedAt:
          type: string
          format: date-time
          nullable: true
        unsubscribedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - address
      - clickedAt
      - contactId
      - contactName
      - id
      - openedAt
      - providerDetail
      - reason
      - reasonMessage
      - sentAt
      - status
      - unsubscribedAt
    CampaignRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: b1eb430b97d75b25
        audienceTag:
          type: string
          maxLength: 60
        subject:
          type: string
          maxLength: 250
        body:
          type: string
          maxLength: 100000
        scheduledAt:
          type: string
          format: date-time
          nullable: true
    CampaignScheduleRequest:
      type: object
      properties:
        scheduledAt:
          type: string
          format: date-time
          nullable: true
          description: Null sends now. When omitted, the campaign's own scheduledAt
            applies.
    CampaignStats:
      type: object
      properties:
        total:
          type: integer
        pending:
          type: integer
        sent:
          type: integer
        delivered:
          type: integer
        opened:
          type: integer
        clicked:
          type: integer
        bounced:
          type: integer
        unsubscribed:
          type: integer
        failed:
          type: integer
        unknown:
          type: integer
        skipped:
          type: integer
      required:
      - bounced
      - clicked
      - delivered
      - failed
      - opened
      - pending
      - sent
      - skipped
      - total
      - unknown
      - unsubscribed
    CampaignStatsRequest:
      type: object
      properties:
        total:
          type: integer
        pending:
          type: integer
        sent:
          type: integer
        delivered:
          type: integer
        opened:
          type: integer
        clicked:
          type: integer
        bounced:
          type: integer
        unsubscribed:
          type: integer
        failed:
          type: integer
        unknown:
          type: integer
        skipped:
          type: integer
      required:
      - bounced
      - clicked
      - delivered
      - failed
      - opened
      - pending
      - sent
      - skipped
      - total
      - unknown
      - unsubscribed
    CampaignTemplate:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: b1eb430b97d75b25
        subject:
          type: string
        body:
          type: string
      required:
      - body
      - channel
      - id
      - name
      - subject
    CampaignTemplateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CampaignTemplate'
      required:
      - results
    CampaignTest:
      type: object
      properties:
        to:
          type: string
          description: An email address, by default the caller's, or a phone number.
      required:
      - to
    CampaignTestRequest:
      type: object
      properties:
        to:
          type: string
          minLength: 1
          description: An email address, by default the caller's, or a phone number.
    CatalogItem:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        desc:
          type: string
          maxLength: 500
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
      required:
      - createdAt
      - desc
      - id
      - orgId
      - taxRate
      - unitPrice
      - updatedAt
    CatalogItemRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        desc:
          type: string
          minLength: 1
          maxLength: 500
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
      required:
      - desc
      - unitPrice
    Certificate:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
        learnerName:
          type: string
        courseTitle:
          type: string
        code:
          type: string
        publicUrl:
          type: string
          format: uri
        revokedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - code
      - contactId
      - courseTitle
      - createdAt
      - id
      - learnerName
      - orgId
      - publicUrl
      - revokedAt
      - updatedAt
    ClientFile:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        fileId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        contentType:
          type: string
        sizeBytes:
          type: integer
        contactId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        isFromClient:
          type: boolean
      required:
      - contactId
      - contentType
      - createdAt
      - fileId
      - id
      - isFromClient
      - name
      - orgId
      - sizeBytes
      - updatedAt
      - url
    ClientFileRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        fileId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - fileId
    ClientInvoice:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        status:
          enum:
          - draft
          - sent
          - paid
          - overdue
          - void
          type: string
          x-spec-enum-id: e2a24d69283fd474
        currency:
          type: string
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        dueDate:
          type: string
          format: date
        publicUrl:
          type: string
          format: uri
      required:
      - balance
      - currency
      - dueDate
      - id
      - number
      - publicUrl
      - status
      - total
    ClientMeeting:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        location:
          type: string
        joinUrl:
          type: string
      required:
      - endAt
      - id
      - joinUrl
      - location
      - startAt
      - title
    ClientMessage:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        senderName:
          type: string
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/File'
        sentAt:
          type: string
          format: date-time
      required:
      - attachments
      - body
      - direction
      - id
      - senderName
      - sentAt
    ClientProposal:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - sent
          - accepted
          - declined
          type: string
          x-spec-enum-id: bd9b00c9578d3cfd
        isExpired:
          type: boolean
        currency:
          type: string
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        publicUrl:
          type: string
          format: uri
      required:
      - currency
      - id
      - isExpired
      - publicUrl
      - status
      - title
      - total
    CodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    CommandActionPreview:
      type: object
      properties:
        type:
          type: string
        params:
          type: object
          additionalProperties: {}
        choices:
          type: array
          items:
            $ref: '#/components/schemas/CommandChoice'
        options:
          type: array
          items:
            $ref: '#/components/schemas/ActionOption'
          description: The records that params can name.
        errors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - choices
      - errors
      - options
      - params
      - type
    CommandActionRequest:
      type: object
      properties:
        type:
          type: string
          minLength: 1
        params:
          type: object
          additionalProperties: {}
      required:
      - params
      - type
    CommandAnswer:
      type: object
      properties:
        title:
          type: string
        period:
          type: string
        total:
          type: string
        count:
          type: integer
          nullable: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/CommandAnswerRow'
      required:
      - count
      - period
      - rows
      - title
      - total
    CommandAnswerRow:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        detail:
          type: string
        currency:
          type: string
          default: ''
          description: Empty unless a deal or an invoice.
        resource:
          type: string
      required:
      - currency
      - detail
      - id
      - label
      - resource
    CommandChoice:
      type: object
      description: A name that matches no record, or several. Its parameter is missing
        from params.
      properties:
        name:
          type: string
        query:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/ActionOption'
      required:
      - name
      - options
      - query
    CommandConfirmationRequest:
      type: object
      properties:
        actions:
          type: array
          items:
            $ref: '#/components/schemas/CommandActionRequest'
        confirmDelete:
          type: boolean
          default: false
    CommandHints:
      type: object
      properties:
        recent:
          type: array
          items:
            type: string
        examples:
          type: array
          items:
            type: string
      required:
      - examples
      - recent
    CommandInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 600
      required:
      - text
    CommandOutcome:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CommandResult'
      required:
      - results
    CommandPreview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        source:
          enum:
          - rules
          - ai
          type: string
          x-spec-enum-id: 4b08c3dc612fe291
        notice:
          type: string
          description: Why the AI provider was not used, if it failed.
        actions:
          type: array
          items:
            $ref: '#/components/schemas/CommandActionPreview'
        answer:
          allOf:
          - $ref: '#/components/schemas/CommandAnswer'
          nullable: true
        suggestions:
          type: array
          items:
            type: string
      required:
      - actions
      - answer
      - id
      - notice
      - source
      - suggestions
    CommandResult:
      type: object
      properties:
        type:
          type: string
        resource:
          type: string
          nullable: true
        id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - resource
      - type
    CompanySummary:
      type: object
      properties:
        contactCount:
          type: integer
        openTotals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        wonTotals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - contactCount
      - openTotals
      - wonTotals
    Contact:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        displayName:
          type: string
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        company:
          type: string
          maxLength: 200
        jobTitle:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
        phone:
          type: string
          maxLength: 60
        additionalEmails:
          type: array
          items:
            type: string
          maxItems: 20
        additionalPhones:
          type: array
          items:
            type: string
          maxItems: 20
        address:
          type: string
          maxLength: 500
        website:
          type: string
          maxLength: 500
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
        source:
          type: string
          maxLength: 100
        ownerId:
          type: string
          format: uuid
          nullable: true
        emailSubscribed:
          type: boolean
        smsSubscribed:
          type: boolean
        customValues:
          $ref: '#/components/schemas/CustomValues'
        score:
          type: integer
        scoreReasons:
          type: array
          items:
            type: string
        scorePoints:
          type: array
          items:
            type: integer
            nullable: true
        scoreSource:
          enum:
          - rules
          - ai
          type: string
          x-spec-enum-id: f6cccf7ad5f292b2
        lastActivityAt:
          type: string
          format: date-time
      required:
      - additionalEmails
      - additionalPhones
      - address
      - company
      - createdAt
      - customValues
      - displayName
      - email
      - emailSubscribed
      - firstName
      - id
      - jobTitle
      - lastActivityAt
      - lastName
      - orgId
      - ownerId
      - phone
      - score
      - scorePoints
      - scoreReasons
      - scoreSource
      - smsSubscribed
      - source
      - tags
      - updatedAt
      - website
    ContactFilterValues:
      type: object
      description: A contact must match every value. Each has the meaning that it
        has in GET /contacts.
      properties:
        search:
          type: string
          maxLength: 200
        tag:
          type: string
          maxLength: 60
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
          minItems: 1
        ownerId:
          type: string
          format: uuid
        unowned:
          type: boolean
        hot:
          type: boolean
        scoreMin:
          type: integer
          maximum: 100
          minimum: 0
        scoreMax:
          type: integer
          maximum: 100
          minimum: 0
        custom:
          type: string
        source:
          type: string
          maxLength: 100
        noSource:
          type: boolean
        company:
          type: string
          maxLength: 200
        createdAfter:
          type: string
          format: date-time
        createdBefore:
          type: string
          format: date-time
        activeWithinDays:
          type: integer
          maximum: 3650
          minimum: 1
        inactiveForDays:
          type: integer
          maximum: 3650
          minimum: 1
    ContactFilterValuesRequest:
      type: object
      description: A contact must match every value. Each has the meaning that it
        has in GET /contacts.
      properties:
        search:
          type: string
          minLength: 1
          maxLength: 200
        tag:
          type: string
          minLength: 1
          maxLength: 60
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 50
          minItems: 1
        ownerId:
          type: string
          format: uuid
        unowned:
          type: boolean
        hot:
          type: boolean
        scoreMin:
          type: integer
          maximum: 100
          minimum: 0
        scoreMax:
          type: integer
          maximum: 100
          minimum: 0
        custom:
          type: string
          minLength: 1
        source:
          type: string
          minLength: 1
          maxLength: 100
        noSource:
          type: boolean
        company:
          type: string
          minLength: 1
          maxLength: 200
        createdAfter:
          type: string
          format: date-time
        createdBefore:
          type: string
          format: date-time
        activeWithinDays:
          type: integer
          maximum: 3650
          minimum: 1
        inactiveForDays:
          type: integer
          maximum: 3650
          minimum: 1
    ContactImport:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: b53cc53f8b5b4452
        createdAt:
          type: string
          format: date-time
        status:
          enum:
          - needs_encoding
          - draft
          - queued
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: f64815ec950b0c3a
        fileName:
          type: string
        rowCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        processedCount:
          type: integer
        createdCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        updatedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        unchangedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        skippedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        failureMessage:
          type: string
        encoding:
          enum:
          - utf-8
          - windows-1252
          - utf-16
          - macintosh
          - windows-1250
          - windows-1251
          - windows-1253
          - windows-1254
          - windows-1255
          - windows-1256
          - shift_jis
          - gb18030
          - big5
          - euc-kr
          type: string
          x-spec-enum-id: 83bc61506c5bb66a
        encodingSamples:
          type: array
          items:
            $ref: '#/components/schemas/EncodingSample'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        mapping:
          type: object
          additionalProperties:
            type: string
            nullable: true
        dateOrder:
          type: string
        decimalSeparator:
          type: string
        ambiguousDate:
          allOf:
          - $ref: '#/components/schemas/AmbiguousCell'
          nullable: true
        ambiguousNumber:
          allOf:
          - $ref: '#/components/schemas/AmbiguousCell'
          nullable: true
        preview:
          type: array
          items:
            $ref: '#/components/schemas/ContactPreview'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
        tag:
          type: string
      required:
      - ambiguousDate
      - ambiguousNumber
      - columns
      - createdAt
      - createdCount
      - dateOrder
      - decimalSeparator
      - encoding
      - encodingSamples
      - errors
      - failureMessage
      - fileName
      - id
      - mapping
      - preview
      - processedCount
      - recordType
      - rowCount
      - skippedCount
      - status
      - tag
      - unchangedCount
      - updatedCount
    ContactImportSummary:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: b53cc53f8b5b4452
        createdAt:
          type: string
          format: date-time
        status:
          enum:
          - needs_encoding
          - draft
          - queued
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: f64815ec950b0c3a
        fileName:
          type: string
        rowCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        processedCount:
          type: integer
        createdCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        updatedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        unchangedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        skippedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        failureMessage:
          type: string
      required:
      - createdAt
      - createdCount
      - failureMessage
      - fileName
      - id
      - processedCount
      - recordType
      - rowCount
      - skippedCount
      - status
      - unchangedCount
      - updatedCount
    ContactMatch:
      type: object
      properties:
        reason:
          enum:
          - email
          - phone
          - name
          type: string
          x-spec-enum-id: 1af1b0ee81987d77
        contact:
          $ref: '#/components/schemas/Contact'
      required:
      - contact
      - reason
    ContactMatchList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContactMatch'
      required:
      - results
    ContactPreview:
      type: object
      properties:
        line:
          type: integer
        displayName:
          type: string
        company:
          type: string
        email:
          type: string
        phone:
          type: string
        tags:
          type: array
          items:
            type: string
        emailSubscribed:
          type: boolean
        error:
          type: string
      required:
      - company
      - displayName
      - email
      - emailSubscribed
      - error
      - line
      - phone
      - tags
    ContactRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        company:
          type: string
          maxLength: 200
        jobTitle:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
        phone:
          type: string
          maxLength: 60
        additionalEmails:
          type: array
          items:
            type: string
          maxItems: 20
        additionalPhones:
          type: array
          items:
            type: string
          maxItems: 20
        address:
          type: string
          maxLength: 500
        website:
          type: string
          maxLength: 500
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
        source:
          type: string
          maxLength: 100
        ownerId:
          type: string
          format: uuid
          nullable: true
        emailSubscribed:
          type: boolean
        smsSubscribed:
          type: boolean
        customValues:
          $ref: '#/components/schemas/CustomValues'
    ContactSources:
      type: object
      properties:
        sources:
          type: array
          items:
            type: string
      required:
      - sources
    ContactSummaryDraft:
      type: object
      properties:
        summary:
          type: string
          maxLength: 5000
        nextStep:
          type: string
          maxLength: 200
      required:
      - nextStep
      - summary
    Contract:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        fileId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        contentType:
          type: string
        sizeBytes:
          type: integer
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        title:
          type: string
          maxLength: 200
        fileName:
          type: string
        fileSha256:
          type: string
        status:
          enum:
          - sent
          - signed
          - withdrawn
          type: string
          x-spec-enum-id: f10d656fe5489d4b
        remindedAt:
          type: string
          format: date-time
          nullable: true
        signedName:
          type: string
        signedAt:
          type: string
          format: date-time
          nullable: true
        signerEmail:
          type: string
        signerIpAddress:
          type: string
        signedFileUrl:
          type: string
          format: uri
          nullable: true
        signedFileName:
          type: string
          nullable: true
        signedFileSizeBytes:
          type: integer
          nullable: true
      required:
      - contactId
      - contactName
      - contentType
      - createdAt
      - fileId
      - fileName
      - fileSha256
      - id
      - orgId
      - remindedAt
      - signedAt
      - signedFileName
      - signedFileSizeBytes
      - signedFileUrl
      - signedName
      - signerEmail
      - signerIpAddress
      - sizeBytes
      - status
      - title
      - updatedAt
      - url
    ContractRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        fileId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - contactId
      - fileId
    ConvertProposalRequest:
      type: object
      properties:
        winDeal:
          type: boolean
          default: true
    Count:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    Course:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        coverId:
          type: string
          format: uuid
          nullable: true
        coverUrl:
          type: string
          format: uri
          nullable: true
        published:
          type: boolean
        certifiesOnCompletion:
          type: boolean
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/CourseLesson'
          description: Only a create accepts it. Edit lessons at /lessons.
        learnerCount:
          type: integer
      required:
      - certifiesOnCompletion
      - coverId
      - coverUrl
      - createdAt
      - description
      - id
      - learnerCount
      - lessons
      - orgId
      - published
      - title
      - updatedAt
    CourseLesson:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        content:
          type: string
          maxLength: 100000
        order:
          type: integer
          maximum: 10000
          minimum: 0
      required:
      - content
      - id
      - order
      - title
    CourseLessonRequest:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        content:
          type: string
          maxLength: 100000
        order:
          type: integer
          maximum: 10000
          minimum: 0
      required:
      - title
    CourseOutlineDraft:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/OutlineLesson'
          maxItems: 30
          minItems: 1
      required:
      - description
      - lessons
      - title
    CourseRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        coverId:
          type: string
          format: uuid
          nullable: true
        published:
          type: boolean
        certifiesOnCompletion:
          type: boolean
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/CourseLessonRequest'
          description: Only a create accepts it. Edit lessons at /lessons.
      required:
      - title
    CsvLink:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    CurrencySummary:
      type: object
      properties:
        currency:
          type: string
        revenue:
          type: string
          format: decimal
        taxCollected:
          type: string
          format: decimal
        expenses:
          type: string
          format: decimal
        profit:
          type: string
          format: decimal
        outstanding:
          type: string
          format: decimal
        overdue:
          type: string
          format: decimal
        aging:
          type: array
          items:
            $ref: '#/components/schemas/OverdueAge'
        months:
          type: array
          items:
            $ref: '#/components/schemas/FinanceMonth'
        expenseCategories:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseCategoryTotal'
      required:
      - aging
      - currency
      - expenseCategories
      - expenses
      - months
      - outstanding
      - overdue
      - profit
      - revenue
      - taxCollected
    CustomChoice:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
          maxLength: 80
        isArchived:
          type: boolean
      required:
      - isArchived
      - key
      - label
    CustomChoiceRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
        label:
          type: string
          minLength: 1
          maxLength: 80
        isArchived:
          type: boolean
      required:
      - label
    CustomField:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: 9f5fe1ca61c0170f
        key:
          type: string
        label:
          type: string
          maxLength: 80
        valueType:
          enum:
          - text
          - number
          - money
          - date
          - choice
          - checkbox
          - link
          type: string
          x-spec-enum-id: 1d8c8c0135069101
        choices:
          type: array
          items:
            $ref: '#/components/schemas/CustomChoice'
        order:
          type: integer
      required:
      - choices
      - createdAt
      - id
      - key
      - label
      - order
      - orgId
      - recordType
      - updatedAt
      - valueType
    CustomFieldOrderRequest:
      type: object
      properties:
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: 9f5fe1ca61c0170f
        fieldIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      required:
      - fieldIds
      - recordType
    CustomFieldRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: 9f5fe1ca61c0170f
        label:
          type: string
          minLength: 1
          maxLength: 80
        valueType:
          enum:
          - text
          - number
          - money
          - date
          - choice
          - checkbox
          - link
          type: string
          x-spec-enum-id: 1d8c8c0135069101
        choices:
          type: array
          items:
            $ref: '#/components/schemas/CustomChoiceRequest'
      required:
      - label
      - recordType
      - valueType
    CustomValues:
      type: object
      additionalProperties:
        nullable: true
        oneOf:
        - type: string
        - type: number
        - type: boolean
        - type: object
          required:
          - amount
          - currency
          properties:
            amount:
              type: string
            currency:
              type: string
    Deal:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        contactId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          nullable: true
        pipelineId:
          type: string
          format: uuid
        stageId:
          type: string
          format: uuid
        stageEnteredAt:
          type: string
          format: date-time
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        currency:
          type: string
        status:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
        lostReason:
          type: string
          maxLength: 100
        hasOpenTask:
          type: boolean
        closeDate:
          type: string
          format: date
          nullable: true
        ownerId:
          type: string
          format: uuid
          nullable: true
        customValues:
          $ref: '#/components/schemas/CustomValues'
      required:
      - closeDate
      - contactId
      - contactName
      - createdAt
      - currency
      - customValues
      - hasOpenTask
      - id
      - lostReason
      - orgId
      - ownerId
      - pipelineId
      - stageEnteredAt
      - stageId
      - status
      - title
      - updatedAt
      - value
    DealFigure:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - count
      - totals
    DealImport:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: b53cc53f8b5b4452
        createdAt:
          type: string
          format: date-time
        status:
          enum:
          - needs_encoding
          - draft
          - queued
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: f64815ec950b0c3a
        fileName:
          type: string
        rowCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        processedCount:
          type: integer
        createdCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        updatedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        unchangedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        skippedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        failureMessage:
          type: string
        encoding:
          enum:
          - utf-8
          - windows-1252
          - utf-16
          - macintosh
          - windows-1250
          - windows-1251
          - windows-1253
          - windows-1254
          - windows-1255
          - windows-1256
          - shift_jis
          - gb18030
          - big5
          - euc-kr
          type: string
          x-spec-enum-id: 83bc61506c5bb66a
        encodingSamples:
          type: array
          items:
            $ref: '#/components/schemas/EncodingSample'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        mapping:
          type: object
          additionalProperties:
            type: string
            nullable: true
        dateOrder:
          type: string
        decimalSeparator:
          type: string
        ambiguousDate:
          allOf:
          - $ref: '#/components/schemas/AmbiguousCell'
          nullable: true
        ambiguousNumber:
          allOf:
          - $ref: '#/components/schemas/AmbiguousCell'
          nullable: true
        preview:
          type: array
          items:
            $ref: '#/components/schemas/DealPreview'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
        userId:
          type: string
          format: uuid
          nullable: true
        pipelineId:
          type: string
          format: uuid
          nullable: true
        stages:
          type: array
          items:
            $ref: '#/components/schemas/ImportAssignment'
        owners:
          type: array
          items:
            $ref: '#/components/schemas/ImportAssignment'
        createdContactCount:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - ambiguousDate
      - ambiguousNumber
      - columns
      - createdAt
      - createdContactCount
      - createdCount
      - dateOrder
      - decimalSeparator
      - encoding
      - encodingSamples
      - errors
      - failureMessage
      - fileName
      - id
      - mapping
      - owners
      - pipelineId
      - preview
      - processedCount
      - recordType
      - rowCount
      - skippedCount
      - stages
      - status
      - unchangedCount
      - updatedCount
      - userId
    DealImportOptionsRequest:
      type: object
      properties:
        encoding:
          enum:
          - utf-8
          - windows-1252
          - utf-16
          - macintosh
          - windows-1250
          - windows-1251
          - windows-1253
          - windows-1254
          - windows-1255
          - windows-1256
          - shift_jis
          - gb18030
          - big5
          - euc-kr
          type: string
          x-spec-enum-id: 83bc61506c5bb66a
        mapping:
          type: object
          additionalProperties:
            type: string
            nullable: true
            minLength: 1
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 9ea3c6229542c1c6
        decimalSeparator:
          enum:
          - point
          - comma
          type: string
          x-spec-enum-id: cc35b426fc136a48
        pipelineId:
          type: string
          format: uuid
        stageIds:
          type: object
          additionalProperties:
            type: string
            format: uuid
            nullable: true
          description: Maps values of `stages` to stages. Null is the pipeline's first
            stage.
        ownerIds:
          type: object
          additionalProperties:
            type: string
            format: uuid
            nullable: true
          description: Maps values of `owners` to users. Null is the user who uploaded
            the file.
    DealImportSummary:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: b53cc53f8b5b4452
        createdAt:
          type: string
          format: date-time
        status:
          enum:
          - needs_encoding
          - draft
          - queued
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: f64815ec950b0c3a
        fileName:
          type: string
        rowCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        processedCount:
          type: integer
        createdCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        updatedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        unchangedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        skippedCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        failureMessage:
          type: string
      required:
      - createdAt
      - createdCount
      - failureMessage
      - fileName
      - id
      - processedCount
      - recordType
      - rowCount
      - skippedCount
      - status
      - unchangedCount
      - updatedCount
    DealPreview:
      type: object
      properties:
        line:
          type: integer
        title:
          type: string
        contactName:
          type: string
        value:
          type: string
          format: decimal
        currency:
          type: string
        stageName:
          type: string
        status:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: 1c753a9bb858c4aa
        closeDate:
          type: string
          format: date
          nullable: true
        error:
          type: string
      required:
      - closeDate
      - contactName
      - currency
      - error
      - line
      - stageName
      - status
      - title
      - value
    DealRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        contactId:
          type: string
          format: uuid
          nullable: true
        pipelineId:
          type: string
          format: uuid
        stageId:
          type: string
          format: uuid
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        status:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
        lostReason:
          type: string
          maxLength: 100
        closeDate:
          type: string
          format: date
          nullable: true
        ownerId:
          type: string
          format: uuid
          nullable: true
        customValues:
          $ref: '#/components/schemas/CustomValues'
      required:
      - title
    Device:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          maxLength: 120
        isCurrent:
          type: boolean
        createdAt:
          type: string
          format: date-time
        renewedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - renewedAt
    DeviceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    DialRequest:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
        memberPhone:
          type: string
          minLength: 1
          description: The caller's own phone, which rings first.
          maxLength: 60
      required:
      - contactId
      - memberPhone
    DnsRecord:
      type: object
      properties:
        type:
          type: string
        name:
          type: string
        value:
          type: string
      required:
      - name
      - type
      - value
    DraftBriefRequest:
      type: object
      properties:
        request:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - request
    DuplicateInvoiceRequest:
      type: object
      properties:
        voidOriginal:
          type: boolean
          default: false
    DuplicatePair:
      type: object
      properties:
        id:
          type: string
        reason:
          enum:
          - email
          - phone
          - name
          type: string
          x-spec-enum-id: 1af1b0ee81987d77
        contact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          description: The older of the two.
        otherContact:
          $ref: '#/components/schemas/Contact'
      required:
      - contact
      - id
      - otherContact
      - reason
    DuplicatePairPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DuplicatePair'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    EncodingSample:
      type: object
      properties:
        encoding:
          enum:
          - utf-8
          - windows-1252
          - utf-16
          - macintosh
          - windows-1250
          - windows-1251
          - windows-1253
          - windows-1254
          - windows-1255
          - windows-1256
          - shift_jis
          - gb18030
          - big5
          - euc-kr
          type: string
          x-spec-enum-id: 83bc61506c5bb66a
        text:
          type: string
      required:
      - encoding
      - text
    Enrollment:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        completedLessonIds:
          type: array
          items:
            type: string
            format: uuid
        lessonCount:
          type: integer
        progress:
          type: integer
          description: From 0 to 100, rounded down.
        certificateId:
          type: string
          format: uuid
          nullable: true
        certificateIssuedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        courseId:
          type: string
          format: uuid
        courseTitle:
          type: string
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        learnerUserId:
          type: string
          format: uuid
          nullable: true
        learnerEmail:
          type: string
          nullable: true
          description: The address that has access.
        isInvitationDue:
          type: boolean
      required:
      - certificateId
      - certificateIssuedAt
      - completedAt
      - completedLessonIds
      - contactId
      - contactName
      - courseId
      - courseTitle
      - createdAt
      - id
      - isInvitationDue
      - learnerEmail
      - learnerUserId
      - lessonCount
      - orgId
      - progress
      - updatedAt
    EnrollmentRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        courseId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
      required:
      - contactId
      - courseId
    ErrorBody:
      type: object
      required:
      - code
      - message
      - fields
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        currentValues:
          type: object
          additionalProperties: true
    ExcludedContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    Expense:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        description:
          type: string
          maxLength: 200
        vendor:
          type: string
          maxLength: 200
        category:
          enum:
          - advertising
          - contractors
          - equipment
          - fees
          - meals
          - office
          - software
          - travel
          - other
          type: string
          x-spec-enum-id: 297c0d728b6dda93
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
        currency:
          type: string
        date:
          type: string
          format: date
        receiptId:
          type: string
          format: uuid
          nullable: true
        receiptUrl:
          type: string
          format: uri
          nullable: true
      required:
      - amount
      - category
      - createdAt
      - currency
      - date
      - description
      - id
      - orgId
      - receiptId
      - receiptUrl
      - updatedAt
      - vendor
    ExpenseCategoryTotal:
      type: object
      properties:
        category:
          enum:
          - advertising
          - contractors
          - equipment
          - fees
          - meals
          - office
          - software
          - travel
          - other
          type: string
          x-spec-enum-id: 297c0d728b6dda93
        amount:
          type: string
          format: decimal
      required:
      - amount
      - category
    ExpenseRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        description:
          type: string
          maxLength: 200
        vendor:
          type: string
          maxLength: 200
        category:
          enum:
          - advertising
          - contractors
          - equipment
          - fees
          - meals
          - office
          - software
          - travel
          - other
          type: string
          x-spec-enum-id: 297c0d728b6dda93
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        date:
          type: string
          format: date
        receiptId:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
    ExportJob:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        status:
          enum:
          - queued
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: 9c335faefb3d3a84
        progress:
          type: integer
          maximum: 32767
          minimum: 0
          description: From 0 to 100.
        requesterName:
          type: string
          nullable: true
        fileUrl:
          type: string
          format: uri
          nullable: true
        fileName:
          type: string
          nullable: true
        sizeBytes:
          type: integer
          nullable: true
        missingFileCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        error:
          type: string
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - error
      - expiresAt
      - fileName
      - fileUrl
      - id
      - missingFileCount
      - orgId
      - progress
      - requesterName
      - sizeBytes
      - status
      - updatedAt
    File:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        name:
          type: string
        contentType:
          type: string
        sizeBytes:
          type: integer
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - contentType
      - createdAt
      - height
      - id
      - name
      - sizeBytes
      - url
      - width
    FinanceMonth:
      type: object
      properties:
        month:
          type: string
          description: YYYY-MM
        revenue:
          type: string
          format: decimal
        expenses:
          type: string
          format: decimal
      required:
      - expenses
      - month
      - revenue
    FinanceSettings:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        taxId:
          type: string
          maxLength: 60
        bankInstructions:
          type: string
          maxLength: 1000
        defaultTerms:
          type: string
          maxLength: 5000
        defaultDueDays:
          type: integer
          maximum: 365
          minimum: 0
        startingNumber:
          type: integer
          maximum: 99999999
          minimum: 1
        reminderDays:
          type: array
          items:
            type: integer
            maximum: 365
            minimum: -60
          description: Days after the due date. A negative number is a reminder before
            it.
          maxItems: 10
        hasInvoices:
          type: boolean
      required:
      - bankInstructions
      - defaultDueDays
      - defaultTerms
      - hasInvoices
      - reminderDays
      - startingNumber
      - taxId
    FinanceSummary:
      type: object
      properties:
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/CurrencySummary'
        from:
          type: string
          format: date
        to:
          type: string
          format: date
      required:
      - currencies
      - from
      - to
    ForecastPeriod:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        weighted:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - count
      - from
      - to
      - totals
      - weighted
    ForecastReport:
      type: object
      properties:
        total:
          $ref: '#/components/schemas/WeightedFigure'
        unit:
          enum:
          - day
          - week
          - month
          - year
          type: string
          x-spec-enum-id: cf8e742c49e533bc
        periods:
          type: array
          items:
            $ref: '#/components/schemas/ForecastPeriod'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/ForecastStage'
        earlier:
          $ref: '#/components/schemas/DealFigure'
        undated:
          $ref: '#/components/schemas/DealFigure'
      required:
      - earlier
      - periods
      - stages
      - total
      - undated
      - unit
    ForecastStage:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        weighted:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        stageId:
          type: string
          format: uuid
        name:
          type: string
        pipelineName:
          type: string
        probability:
          type: integer
      required:
      - count
      - name
      - pipelineName
      - probability
      - stageId
      - totals
      - weighted
    Form:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 1000
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FormField'
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
        ownerId:
          type: string
          format: uuid
          nullable: true
        submitLabel:
          type: string
          maxLength: 40
        successMessage:
          type: string
          maxLength: 1000
        redirectUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        publicUrl:
          type: string
        embedCode:
          type: string
        submissionCount:
          type: integer
      required:
      - createdAt
      - description
      - embedCode
      - fields
      - id
      - name
      - orgId
      - ownerId
      - publicUrl
      - redirectUrl
      - submissionCount
      - submitLabel
      - successMessage
      - tags
      - updatedAt
    FormField:
      type: object
      properties:
        key:
          type: string
          maxLength: 60
          pattern: ^[A-Za-z][A-Za-z0-9_-]*$
        label:
          type: string
          maxLength: 300
        type:
          enum:
          - text
          - long_text
          - email
          - phone
          - number
          - date
          - choice
          - multiple_choice
          - consent
          type: string
          x-spec-enum-id: 799ce58ea69595ee
        required:
          type: boolean
          default: false
        options:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 30
        contactField:
          type: string
          description: 'The contact field that the answer fills: fullName, firstName,
            lastName, email, phone, company, jobTitle, address, website, emailSubscribed,
            smsSubscribed, or custom.<key>. Defaults to the one named like `key`.'
      required:
      - contactField
      - key
      - label
      - options
      - required
      - type
    FormFieldRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[A-Za-z][A-Za-z0-9_-]*$
        label:
          type: string
          minLength: 1
          maxLength: 300
        type:
          enum:
          - text
          - long_text
          - email
          - phone
          - number
          - date
          - choice
          - multiple_choice
          - consent
          type: string
          x-spec-enum-id: 799ce58ea69595ee
        required:
          type: boolean
          default: false
        options:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 30
        contactField:
          type: string
          description: 'The contact field that the answer fills: fullName, firstName,
            lastName, email, phone, company, jobTitle, address, website, emailSubscribed,
            smsSubscribed, or custom.<key>. Defaults to the one named like `key`.'
      required:
      - key
      - label
      - type
    FormRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 1000
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FormFieldRequest'
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
        ownerId:
          type: string
          format: uuid
          nullable: true
        submitLabel:
          type: string
          maxLength: 40
        successMessage:
          type: string
          maxLength: 1000
        redirectUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
      required:
      - name
    FunnelReport:
      type: object
      properties:
        pipelineId:
          type: string
          format: uuid
        steps:
          type: array
          items:
            $ref: '#/components/schemas/FunnelStep'
      required:
      - pipelineId
      - steps
    FunnelStep:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        stageId:
          type: string
          format: uuid
        name:
          type: string
        kind:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
        openCount:
          type: integer
        lostCount:
          type: integer
        conversionRate:
          type: number
          format: double
          nullable: true
      required:
      - conversionRate
      - count
      - kind
      - lostCount
      - name
      - openCount
      - stageId
      - totals
    GoogleClientIds:
      type: object
      properties:
        ios:
          type: string
        android:
          type: string
        web:
          type: string
      required:
      - android
      - ios
      - web
    GoogleProofRequest:
      type: object
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 120
        deviceId:
          type: string
          default: ''
          description: A random value that the device keeps. Without it, deviceName
            identifies it.
          maxLength: 120
        twoStepCode:
          type: string
          default: ''
          description: An authenticator or recovery code, after 403 two_step_required.
          maxLength: 40
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
      - idToken
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Home:
      type: object
      properties:
        hotLeads:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
          nullable: true
        setupChecklist:
          allOf:
          - $ref: '#/components/schemas/SetupChecklist'
          nullable: true
        openDeals:
          allOf:
          - $ref: '#/components/schemas/OpenDeals'
          nullable: true
        overdueInvoices:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
          nullable: true
        overdueInvoiceCount:
          type: integer
          nullable: true
        unreadThreadCount:
          type: integer
          nullable: true
        unreadThreads:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
          nullable: true
        upcomingMeetings:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
          nullable: true
        todayTasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
          nullable: true
        dueTaskCount:
          type: integer
          nullable: true
      required:
      - dueTaskCount
      - hotLeads
      - openDeals
      - overdueInvoiceCount
      - overdueInvoices
      - setupChecklist
      - todayTasks
      - unreadThreadCount
      - unreadThreads
      - upcomingMeetings
    HoursRange:
      type: object
      properties:
        start:
          type: string
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
        end:
          type: string
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
      required:
      - end
      - start
    HoursRangeRequest:
      type: object
      properties:
        start:
          type: string
          minLength: 1
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
        end:
          type: string
          minLength: 1
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
      required:
      - end
      - start
    ImportAssignment:
      type: object
      properties:
        value:
          type: string
        id:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - value
    ImportColumn:
      type: object
      properties:
        name:
          type: string
        samples:
          type: array
          items:
            type: string
      required:
      - name
      - samples
    ImportOptionsRequest:
      type: object
      properties:
        encoding:
          enum:
          - utf-8
          - windows-1252
          - utf-16
          - macintosh
          - windows-1250
          - windows-1251
          - windows-1253
          - windows-1254
          - windows-1255
          - windows-1256
          - shift_jis
          - gb18030
          - big5
          - euc-kr
          type: string
          x-spec-enum-id: 83bc61506c5bb66a
        mapping:
          type: object
          additionalProperties:
            type: string
            nullable: true
            minLength: 1
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 9ea3c6229542c1c6
        decimalSeparator:
          enum:
          - point
          - comma
          type: string
          x-spec-enum-id: cc35b426fc136a48
        tag:
          type: string
          maxLength: 60
    ImportRowError:
      type: object
      properties:
        line:
          type: integer
        message:
          type: string
      required:
      - line
      - message
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 1
          description: Replaces the file part's own name.
        encoding:
          enum:
          - utf-8
          - windows-1252
          - utf-16
          - macintosh
          - windows-1250
          - windows-1251
          - windows-1253
          - windows-1254
          - windows-1255
          - windows-1256
          - shift_jis
          - gb18030
          - big5
          - euc-kr
          type: string
          x-spec-enum-id: 83bc61506c5bb66a
      required:
      - file
    Invoice:
      type: object
      description: contactId becomes null once the contact is erased.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          nullable: true
        contactCompany:
          type: string
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        dealTitle:
          type: string
          nullable: true
        ownerId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - sent
          - paid
          - overdue
          - void
          type: string
          x-spec-enum-id: e2a24d69283fd474
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        currency:
          type: string
        subtotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        sentAt:
          type: string
          format: date-time
          nullable: true
        publicUrl:
          type: string
          format: uri
        number:
          type: string
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        notes:
          type: string
          maxLength: 5000
        terms:
          type: string
          maxLength: 5000
        clientTaxId:
          type: string
          maxLength: 60
        amountPaid:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        amountRefunded:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        paidDate:
          type: string
          format: date
          nullable: true
        paymentLink:
          type: string
          format: uri
        sentChannel:
          type: string
        sendsReminders:
          type: boolean
        repeatInterval:
          enum:
          - never
          - weekly
          - monthly
          - quarterly
          - yearly
          type: string
          x-spec-enum-id: fb1369a43bb6ce23
        repeatUntil:
          type: string
          format: date
          nullable: true
        sendsRepeats:
          type: boolean
        nextRepeatDate:
          type: string
          format: date
          nullable: true
      required:
      - amountPaid
      - amountRefunded
      - balance
      - clientTaxId
      - contactCompany
      - contactId
      - contactName
      - createdAt
      - currency
      - dealId
      - dealTitle
      - dueDate
      - id
      - issueDate
      - lines
      - nextRepeatDate
      - notes
      - number
      - orgId
      - ownerId
      - paidDate
      - paymentLink
      - publicUrl
      - repeatInterval
      - repeatUntil
      - sendsReminders
      - sendsRepeats
      - sentAt
      - sentChannel
      - status
      - subtotal
      - tax
      - terms
      - total
      - updatedAt
    InvoiceRequest:
      type: object
      description: contactId becomes null once the contact is erased.
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - sent
          - paid
          - overdue
          - void
          type: string
          x-spec-enum-id: e2a24d69283fd474
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineRequest'
        currency:
          type: string
          minLength: 1
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        notes:
          type: string
          maxLength: 5000
        terms:
          type: string
          maxLength: 5000
        clientTaxId:
          type: string
          maxLength: 60
        sendsReminders:
          type: boolean
        repeatInterval:
          enum:
          - never
          - weekly
          - monthly
          - quarterly
          - yearly
          type: string
          x-spec-enum-id: fb1369a43bb6ce23
        repeatUntil:
          type: string
          format: date
          nullable: true
        sendsRepeats:
          type: boolean
      required:
      - contactId
    LeadReport:
      type: object
      properties:
        count:
          type: integer
        sources:
          type: array
          items:
            $ref: '#/components/schemas/LeadSource'
        createdAfter:
          type: string
          format: date-time
        createdBefore:
          type: string
          format: date-time
      required:
      - count
      - createdAfter
      - createdBefore
      - sources
    LeadSource:
      type: object
      properties:
        source:
          type: string
        count:
          type: integer
      required:
      - count
      - source
    LearningEnrollment:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        completedLessonIds:
          type: array
          items:
            type: string
            format: uuid
        lessonCount:
          type: integer
        progress:
          type: integer
          description: From 0 to 100, rounded down.
        certificateId:
          type: string
          format: uuid
          nullable: true
        certificateIssuedAt:
          type: string
          format: date-time
          nullable: true
        completedAt:
          type: string
          format: date-time
          nullable: true
        courseId:
          type: string
          format: uuid
        courseTitle:
          type: string
        description:
          type: string
        coverId:
          type: string
          format: uuid
          nullable: true
        coverUrl:
          type: string
          format: uri
          nullable: true
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/LessonOutline'
      required:
      - certificateId
      - certificateIssuedAt
      - completedAt
      - completedLessonIds
      - courseId
      - courseTitle
      - coverId
      - coverUrl
      - createdAt
      - description
      - id
      - lessonCount
      - lessons
      - orgId
      - progress
      - updatedAt
    LearningLesson:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        content:
          type: string
        videoUrl:
          type: string
        files:
          type: array
          items:
            $ref: '#/components/schemas/File'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuizPrompt'
        passMark:
          type: integer
      required:
      - content
      - files
      - id
      - passMark
      - questions
      - title
      - videoUrl
    Lesson:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        courseId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        content:
          type: string
          maxLength: 100000
        order:
          type: integer
          maximum: 10000
          minimum: 0
        videoUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        fileIds:
          type: array
          items:
            type: string
            format: uuid
        files:
          type: array
          items:
            $ref: '#/components/schemas/File'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuizQuestion'
        passMark:
          type: integer
          maximum: 100
          minimum: 1
      required:
      - content
      - courseId
      - createdAt
      - fileIds
      - files
      - id
      - order
      - orgId
      - passMark
      - questions
      - title
      - updatedAt
      - videoUrl
    LessonOutline:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        hasQuiz:
          type: boolean
        hasVideo:
          type: boolean
      required:
      - hasQuiz
      - hasVideo
      - id
      - title
    LessonRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        courseId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        content:
          type: string
          maxLength: 100000
        order:
          type: integer
          maximum: 10000
          minimum: 0
        videoUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        fileIds:
          type: array
          items:
            type: string
            format: uuid
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuizQuestionRequest'
        passMark:
          type: integer
          maximum: 100
          minimum: 1
      required:
      - courseId
      - title
    Line:
      type: object
      properties:
        desc:
          type: string
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,4})?$
          description: 'Default: 1.'
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: A negative price is a fixed discount.
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
        discountRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
      required:
      - desc
      - discountRate
      - qty
      - taxRate
      - unitPrice
    LineRequest:
      type: object
      properties:
        desc:
          type: string
          minLength: 1
          maxLength: 500
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,4})?$
          description: 'Default: 1.'
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: A negative price is a fixed discount.
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
        discountRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
      required:
      - desc
      - unitPrice
    LinkedCalendar:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 120
        hostName:
          type: string
        syncedAt:
          type: string
          format: date-time
          nullable: true
        error:
          type: string
      required:
      - createdAt
      - error
      - hostName
      - id
      - name
      - orgId
      - syncedAt
      - updatedAt
    LinkedCalendarRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        url:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 2000
      required:
      - name
      - url
    LostReasonFigure:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        reason:
          type: string
      required:
      - count
      - reason
      - totals
    LostReasons:
      type: object
      properties:
        reasons:
          type: array
          items:
            type: string
      required:
      - reasons
    MagicLinkProofRequest:
      type: object
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 120
        deviceId:
          type: string
          default: ''
          description: A random value that the device keeps. Without it, deviceName
            identifies it.
          maxLength: 120
        twoStepCode:
          type: string
          default: ''
          description: An authenticator or recovery code, after 403 two_step_required.
          maxLength: 40
        token:
          type: string
          minLength: 1
          maxLength: 100
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 40
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Mailbox:
      type: object
      properties:
        emailAddress:
          type: string
          description: Blank without an email provider.
        smsNumber:
          type: string
          description: Blank without an SMS provider.
        isPolled:
          type: boolean
        isBackfilling:
          type: boolean
        syncedAt:
          type: string
          format: date-time
          nullable: true
        error:
          type: string
        oauthServerNames:
          type: array
          items:
            type: string
      required:
      - emailAddress
      - error
      - isBackfilling
      - isPolled
      - oauthServerNames
      - smsNumber
      - syncedAt
    MailboxAuthorizationRequest:
      type: object
      properties:
        serverName:
          type: string
          minLength: 1
        address:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - address
      - serverName
    MailboxAuthorizationUrl:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    MailboxBackfillRequest:
      type: object
      properties:
        dayCount:
          type: integer
          maximum: 365
          minimum: 1
      required:
      - dayCount
    MailboxConnectionRequest:
      type: object
      properties:
        state:
          type: string
          minLength: 1
          maxLength: 2000
        code:
          type: string
          minLength: 1
          maxLength: 8000
      required:
      - code
      - state
    Meeting:
      type: object
      description: A meeting without its transcript, which can be too long for a list.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        status:
          enum:
          - scheduled
          - cancelled
          type: string
          x-spec-enum-id: 871ff51252d5040d
        hostId:
          type: string
          format: uuid
          nullable: true
        hostName:
          type: string
          nullable: true
        attendeeContactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        attendeeNames:
          type: array
          items:
            type: string
        sendsInvitations:
          type: boolean
        location:
          type: string
          maxLength: 500
        videoUrl:
          type: string
          maxLength: 2000
        roomName:
          type: string
        joinUrl:
          type: string
          nullable: true
        isBookedOnline:
          type: boolean
        answers:
          type: array
          items:
            $ref: '#/components/schemas/BookingAnswer'
          nullable: true
        recordingUrl:
          type: string
          format: uri
          nullable: true
        transcriptStatus:
          enum:
          - none
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: 3b6dabe3ad214848
      required:
      - answers
      - attendeeContactIds
      - attendeeNames
      - createdAt
      - description
      - endAt
      - hostId
      - hostName
      - id
      - isBookedOnline
      - joinUrl
      - location
      - orgId
      - recordingUrl
      - roomName
      - sendsInvitations
      - startAt
      - status
      - title
      - transcriptStatus
      - updatedAt
      - videoUrl
    MeetingDetail:
      type: object
      description: A meeting without its transcript, which can be too long for a list.
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        status:
          enum:
          - scheduled
          - cancelled
          type: string
          x-spec-enum-id: 871ff51252d5040d
        hostId:
          type: string
          format: uuid
          nullable: true
        hostName:
          type: string
          nullable: true
        attendeeContactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        attendeeNames:
          type: array
          items:
            type: string
        sendsInvitations:
          type: boolean
        location:
          type: string
          maxLength: 500
        videoUrl:
          type: string
          maxLength: 2000
        roomName:
          type: string
        joinUrl:
          type: string
          nullable: true
        isBookedOnline:
          type: boolean
        answers:
          type: array
          items:
            $ref: '#/components/schemas/BookingAnswer'
          nullable: true
        recordingUrl:
          type: string
          format: uri
          nullable: true
        transcriptStatus:
          enum:
          - none
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: 3b6dabe3ad214848
        transcript:
          type: string
      required:
      - answers
      - attendeeContactIds
      - attendeeNames
      - createdAt
      - description
      - endAt
      - hostId
      - hostName
      - id
      - isBookedOnline
      - joinUrl
      - location
      - orgId
      - recordingUrl
      - roomName
      - sendsInvitations
      - startAt
      - status
      - title
      - transcript
      - transcriptStatus
      - updatedAt
      - videoUrl
    MeetingRequest:
      type: object
      description: A meeting without its transcript, which can be too long for a list.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        status:
          enum:
          - scheduled
          - cancelled
          type: string
          x-spec-enum-id: 871ff51252d5040d
        hostId:
          type: string
          format: uuid
          nullable: true
        attendeeContactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        sendsInvitations:
          type: boolean
        location:
          type: string
          maxLength: 500
        videoUrl:
          type: string
          maxLength: 2000
      required:
      - startAt
      - title
    MeetingSummaryDraft:
      type: object
      properties:
        summary:
          type: string
          maxLength: 5000
        actionItems:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 30
      required:
      - actionItems
      - summary
    Member:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          - client
          - learner
          type: string
          x-spec-enum-id: 6d6a7fba59e5c752
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          x-spec-enum-id: c6276b47b99047c9
        hasTwoStep:
          type: boolean
          nullable: true
          description: Null unless the caller is an owner or admin and the member
            has joined.
      required:
      - createdAt
      - displayName
      - email
      - hasTwoStep
      - id
      - orgId
      - role
      - status
      - updatedAt
      - userId
    MemberActivity:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        counts:
          $ref: '#/components/schemas/ActivityCounts'
      required:
      - counts
      - displayName
      - userId
    MemberInvitationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          type: string
          x-spec-enum-id: 8cbfc0476f02aa52
          default: member
      required:
      - email
    Membership:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        organization:
          $ref: '#/components/schemas/Organization'
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          - client
          - learner
          type: string
          x-spec-enum-id: 6d6a7fba59e5c752
        needsTwoStep:
          type: boolean
          description: The organization refuses this role until the user has two-step
            verification.
      required:
      - id
      - needsTwoStep
      - organization
      - role
    MembershipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    MergeGuest:
      type: object
      properties:
        email:
          type: string
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          - client
          - learner
          type: string
          x-spec-enum-id: 6d6a7fba59e5c752
        keepsAccess:
          type: boolean
          description: True only if both contacts are this guest's login. Otherwise,
            access ends.
      required:
      - email
      - keepsAccess
      - role
    MergePreview:
      type: object
      properties:
        conflictingFields:
          type: array
          items:
            type: string
        emailSubscribed:
          type: boolean
        smsSubscribed:
          type: boolean
        movedRecords:
          type: array
          items:
            $ref: '#/components/schemas/MovedRecords'
        guests:
          type: array
          items:
            $ref: '#/components/schemas/MergeGuest'
        targetContact:
          $ref: '#/components/schemas/Contact'
        sourceContact:
          $ref: '#/components/schemas/Contact'
      required:
      - conflictingFields
      - emailSubscribed
      - guests
      - movedRecords
      - smsSubscribed
      - sourceContact
      - targetContact
    MergeRequest:
      type: object
      properties:
        sourceId:
          type: string
          format: uuid
          description: The contact that ceases to exist.
        sourceFields:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          description: Those of the preview's conflictingFields that take the source's
            value.
          maxItems: 200
      required:
      - sourceId
    Message:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        channel:
          enum:
          - email
          - sms
          - chat
          type: string
          x-spec-enum-id: 0950d06ef5729dde
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        isNote:
          type: boolean
        isAutomated:
          type: boolean
        authorId:
          type: string
          format: uuid
          nullable: true
        senderName:
          type: string
        address:
          type: string
        subject:
          type: string
        body:
          type: string
        quotedBody:
          type: string
        hasHtml:
          type: boolean
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/File'
        status:
          enum:
          - queued
          - sent
          - delivered
          - failed
          type: string
          x-spec-enum-id: a4b8cb05784316e6
        failureCode:
          enum:
          - no_email
          - no_phone
          - unsubscribed
          - stopped
          - suppressed
          - contact_deleted
          - provider_not_configured
          - provider_refused
          - provider_unavailable
          - rejected
          - bounced
          - undelivered
          - outcome_unknown
          - ''
          type: string
          x-spec-enum-id: b1aa0660f37fc277
        failureReason:
          type: string
        failureDetail:
          type: string
        providerId:
          type: string
          nullable: true
        sentAt:
          type: string
          format: date-time
      required:
      - address
      - attachments
      - authorId
      - body
      - channel
      - direction
      - failureCode
      - failureDetail
      - failureReason
      - hasHtml
      - id
      - isAutomated
      - isNote
      - providerId
      - quotedBody
      - senderName
      - sentAt
      - status
      - subject
      - threadId
    MessageHtml:
      type: object
      properties:
        html:
          type: string
        blockedImageCount:
          type: integer
      required:
      - blockedImageCount
      - html
    MessageInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          default: ''
          maxLength: 20000
        subject:
          type: string
          default: ''
          maxLength: 250
        channel:
          enum:
          - email
          - sms
          - chat
          type: string
          x-spec-enum-id: 0950d06ef5729dde
          description: Defaults to the thread's.
        isNote:
          type: boolean
          default: false
        fileIds:
          type: array
          items:
            type: string
            format: uuid
    Money:
      type: object
      properties:
        amount:
          type: string
          format: decimal
        currency:
          type: string
      required:
      - amount
      - currency
    MovedRecords:
      type: object
      properties:
        kind:
          enum:
          - deals
          - tasks
          - notes
          - messages
          - calls
          - meetings
          - invoices
          - proposals
          - contracts
          - portalFiles
          - attachments
          - submissions
          - campaigns
          - enrollments
          - certificates
          - workflowRuns
          - timeline
          type: string
          x-spec-enum-id: b65c3b92f387de0e
        count:
          type: integer
      required:
      - count
      - kind
    NamedCode:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    NewApiKey:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          type: string
          x-spec-enum-id: 8cbfc0476f02aa52
          default: member
        prefix:
          type: string
        creatorName:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a key that never expires.
        key:
          type: string
      required:
      - createdAt
      - creatorName
      - expiresAt
      - id
      - key
      - lastUsedAt
      - name
      - prefix
      - role
    NewClientMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A resend with this id adds nothing.
        body:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - body
    Note:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          maxLength: 20000
      required:
      - authorId
      - body
      - contactId
      - createdAt
      - id
      - orgId
      - updatedAt
    NoteRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - body
      - contactId
    Notification:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
        title:
          type: string
        body:
          type: string
        actorName:
          type: string
          nullable: true
        resource:
          type: string
        recordId:
          type: string
          format: uuid
          nullable: true
        readAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - actorName
      - body
      - createdAt
      - id
      - kind
      - readAt
      - recordId
      - resource
      - title
    NotificationPreference:
      type: object
      properties:
        kind:
          enum:
          - assignment
          - mention
          - lead
          - form_submitted
          - booking
          - signature
          - payment
          - portal
          - workflow
          - message_failed
          - campaign_stopped
          - api_key
          type: string
          x-spec-enum-id: cd97c35e1e4043bf
        inApp:
          type: boolean
        email:
          type: boolean
        phone:
          type: boolean
      required:
      - email
      - inApp
      - kind
      - phone
    NotificationPreferenceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NotificationPreference'
      required:
      - results
    OpenDeals:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - count
      - totals
    Organization:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        plan:
          type: string
        subscriptionStatus:
          enum:
          - active
          - past_due
          - inactive
          type: string
          x-spec-enum-id: a23f0b9e9bd3eaa1
        hosting:
          enum:
          - cloud
          - self
          type: string
          x-spec-enum-id: 3554498eaf1923f8
        locale:
          enum:
          - en
          - es
          - fr
          - de
          - pt
          - it
          - nl
          - ja
          - zh-hans
          - ar
          type: string
          x-spec-enum-id: 68c88c92fa0d6b1d
        country:
          type: string
        currency:
          type: string
        timeZone:
          type: string
        brandColor:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
          maxLength: 7
        logoUrl:
          type: string
          format: uri
          nullable: true
        address:
          type: string
          maxLength: 500
        requiresTwoStep:
          type: boolean
        deletionDueAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - address
      - brandColor
      - country
      - createdAt
      - currency
      - deletionDueAt
      - hosting
      - id
      - locale
      - logoUrl
      - name
      - plan
      - requiresTwoStep
      - subscriptionStatus
      - timeZone
    OutcomePeriod:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        won:
          $ref: '#/components/schemas/DealFigure'
        lost:
          $ref: '#/components/schemas/DealFigure'
      required:
      - from
      - lost
      - to
      - won
    OutcomeReport:
      type: object
      properties:
        won:
          $ref: '#/components/schemas/DealFigure'
        lost:
          $ref: '#/components/schemas/DealFigure'
        winRate:
          type: number
          format: double
          nullable: true
        unit:
          enum:
          - day
          - week
          - month
          - year
          type: string
          x-spec-enum-id: cf8e742c49e533bc
        periods:
          type: array
          items:
            $ref: '#/components/schemas/OutcomePeriod'
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/LostReasonFigure'
      required:
      - lost
      - periods
      - reasons
      - unit
      - winRate
      - won
    OutlineLesson:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        summary:
          type: string
          description: HTML.
          maxLength: 5000
      required:
      - summary
      - title
    OverdueAge:
      type: object
      properties:
        fromDay:
          type: integer
        toDay:
          type: integer
          nullable: true
        amount:
          type: string
          format: decimal
        count:
          type: integer
      required:
      - amount
      - count
      - fromDay
      - toDay
    Page:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        siteId:
          type: string
          format: uuid
        path:
          type: string
          maxLength: 100
        title:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 300
        navigationLabel:
          type: string
          maxLength: 30
        position:
          type: integer
          maximum: 1000000
          minimum: -1000000
        socialImageId:
          type: string
          format: uuid
          nullable: true
        socialImageUrl:
          type: string
          format: uri
          nullable: true
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        published:
          type: boolean
        hasUnpublishedChanges:
          type: boolean
        publicUrl:
          type: string
        viewCount:
          type: integer
        submissionCount:
          type: integer
      required:
      - blocks
      - createdAt
      - description
      - hasUnpublishedChanges
      - id
      - navigationLabel
      - orgId
      - path
      - position
      - publicUrl
      - published
      - siteId
      - socialImageId
      - socialImageUrl
      - submissionCount
      - title
      - updatedAt
      - viewCount
    PageDraft:
      type: object
      properties:
        title:
          type: string
        description:
          type: string
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/Block'
      required:
      - blocks
      - description
      - title
    PageDraftSourceRequest:
      type: object
      properties:
        prompt:
          type: string
          minLength: 1
          maxLength: 2000
        template:
          enum:
          - real_estate
          - agency
          - consultant
          - service_business
          - coach
          type: string
          x-spec-enum-id: f285300718fa455a
    PageRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        path:
          type: string
          maxLength: 100
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 300
        navigationLabel:
          type: string
          maxLength: 30
        position:
          type: integer
          maximum: 1000000
          minimum: -1000000
        socialImageId:
          type: string
          format: uuid
          nullable: true
        template:
          enum:
          - real_estate
          - agency
          - consultant
          - service_business
          - coach
          type: string
          x-spec-enum-id: f285300718fa455a
          writeOnly: true
          description: Applies to a create only.
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/BlockRequest'
        published:
          type: boolean
      required:
      - siteId
    PageTemplate:
      type: object
      properties:
        id:
          enum:
          - real_estate
          - agency
          - consultant
          - service_business
          - coach
          type: string
          x-spec-enum-id: f285300718fa455a
        name:
          type: string
        summary:
          type: string
        headline:
          type: string
        theme:
          enum:
          - modern
          - editorial
          - bold
          - friendly
          type: string
          x-spec-enum-id: a92eb28b71f52417
        color:
          type: string
      required:
      - color
      - headline
      - id
      - name
      - summary
      - theme
    PageTemplateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PageTemplate'
        aiAvailable:
          type: boolean
          description: Whether an AI provider is configured.
      required:
      - aiAvailable
      - results
    PaginatedApiKeyList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ApiKey'
        nextCursor:
          type: string
          nullable: true
    PaginatedAttachmentList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        nextCursor:
          type: string
          nullable: true
    PaginatedAuditEntryList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedBookingPageList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BookingPage'
        nextCursor:
          type: string
          nullable: true
    PaginatedBulkActionList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BulkAction'
        nextCursor:
          type: string
          nullable: true
    PaginatedBusyTimeList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BusyTime'
        nextCursor:
          type: string
          nullable: true
    PaginatedCallList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        nextCursor:
          type: string
          nullable: true
    PaginatedCampaignList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Campaign'
        nextCursor:
          type: string
          nullable: true
    PaginatedCampaignRecipientList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CampaignRecipient'
        nextCursor:
          type: string
          nullable: true
    PaginatedCatalogItemList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogItem'
        nextCursor:
          type: string
          nullable: true
    PaginatedCertificateList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Certificate'
        nextCursor:
          type: string
          nullable: true
    PaginatedClientFileList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClientFile'
        nextCursor:
          type: string
          nullable: true
    PaginatedClientMessageList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClientMessage'
        nextCursor:
          type: string
          nullable: true
    PaginatedContactImportSummaryList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContactImportSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedContactList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        nextCursor:
          type: string
          nullable: true
    PaginatedContractList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contract'
        nextCursor:
          type: string
          nullable: true
    PaginatedCourseList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Course'
        nextCursor:
          type: string
          nullable: true
    PaginatedCustomFieldList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomField'
        nextCursor:
          type: string
          nullable: true
    PaginatedDealImportSummaryList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DealImportSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedDealList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Deal'
        nextCursor:
          type: string
          nullable: true
    PaginatedEnrollmentList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Enrollment'
        nextCursor:
          type: string
          nullable: true
    PaginatedExpenseList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        nextCursor:
          type: string
          nullable: true
    PaginatedExportJobList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExportJob'
        nextCursor:
          type: string
          nullable: true
    PaginatedFormList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Form'
        nextCursor:
          type: string
          nullable: true
    PaginatedInvoiceList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        nextCursor:
          type: string
          nullable: true
    PaginatedLearningEnrollmentList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LearningEnrollment'
        nextCursor:
          type: string
          nullable: true
    PaginatedLessonList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lesson'
        nextCursor:
          type: string
          nullable: true
    PaginatedLinkedCalendarList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LinkedCalendar'
        nextCursor:
          type: string
          nullable: true
    PaginatedMeetingList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        nextCursor:
          type: string
          nullable: true
    PaginatedMemberList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        nextCursor:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
    PaginatedNoteList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        nextCursor:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    PaginatedPageList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Page'
        nextCursor:
          type: string
          nullable: true
    PaginatedPaymentList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        nextCursor:
          type: string
          nullable: true
    PaginatedPipelineList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Pipeline'
        nextCursor:
          type: string
          nullable: true
    PaginatedPortalClientList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PortalClient'
        nextCursor:
          type: string
          nullable: true
    PaginatedPortalFileList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PortalFile'
        nextCursor:
          type: string
          nullable: true
    PaginatedProposalList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Proposal'
        nextCursor:
          type: string
          nullable: true
    PaginatedProviderList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
        nextCursor:
          type: string
          nullable: true
    PaginatedRecordingList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recording'
        nextCursor:
          type: string
          nullable: true
    PaginatedSavedFilterList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedFilter'
        nextCursor:
          type: string
          nullable: true
    PaginatedSavedReplyList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedReply'
        nextCursor:
          type: string
          nullable: true
    PaginatedSiteList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
        nextCursor:
          type: string
          nullable: true
    PaginatedSubmissionList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Submission'
        nextCursor:
          type: string
          nullable: true
    PaginatedSuppressionList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Suppression'
        nextCursor:
          type: string
          nullable: true
    PaginatedTagList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        nextCursor:
          type: string
          nullable: true
    PaginatedTaskList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        nextCursor:
          type: string
          nullable: true
    PaginatedThreadList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        nextCursor:
          type: string
          nullable: true
    PaginatedTimelineEntryList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedTrashEntryList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TrashEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedWebhookDeliveryList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WebhookDelivery'
        nextCursor:
          type: string
          nullable: true
    PaginatedWebhookList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Webhook'
        nextCursor:
          type: string
          nullable: true
    PaginatedWorkflowList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Workflow'
        nextCursor:
          type: string
          nullable: true
    PaginatedWorkflowRunList:
      type: object
      required:
      - nextCursor
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowRun'
        nextCursor:
          type: string
          nullable: true
    PatchedAiSettingsRequest:
      type: object
      properties:
        dailyCallLimit:
          type: integer
          maximum: 1000000
          minimum: 0
        scoresLeads:
          type: boolean
    PatchedAttachmentRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        fileId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedBookingPageRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        location:
          type: string
          maxLength: 500
        ownerId:
          type: string
          format: uuid
          nullable: true
        enabled:
          type: boolean
        durationMin:
          type: integer
          maximum: 720
          minimum: 5
        bufferMin:
          type: integer
          maximum: 720
          minimum: 0
        minimumNoticeMin:
          type: integer
          maximum: 129600
          minimum: 0
        horizonDays:
          type: integer
          maximum: 365
          minimum: 1
        weeklyHours:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/HoursRangeRequest'
        daysOff:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        timezone:
          type: string
          minLength: 1
        questions:
          type: array
          items:
            $ref: '#/components/schemas/BookingQuestionRequest'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedCallRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        outcome:
          enum:
          - connected
          - voicemail
          - no_answer
          - wrong_number
          type: string
          x-spec-enum-id: 1e3907db8fdf2ac2
        durationMinutes:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
        notes:
          type: string
          maxLength: 20000
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedCampaignRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: b1eb430b97d75b25
        audienceTag:
          type: string
          maxLength: 60
        subject:
          type: string
          maxLength: 250
        body:
          type: string
          maxLength: 100000
        scheduledAt:
          type: string
          format: date-time
          nullable: true
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedCatalogItemRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        desc:
          type: string
          minLength: 1
          maxLength: 500
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,6})?$
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedContactRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        company:
          type: string
          maxLength: 200
        jobTitle:
          type: string
          maxLength: 200
        email:
          type: string
          maxLength: 254
        phone:
          type: string
          maxLength: 60
        additionalEmails:
          type: array
          items:
            type: string
          maxItems: 20
        additionalPhones:
          type: array
          items:
            type: string
          maxItems: 20
        address:
          type: string
          maxLength: 500
        website:
          type: string
          maxLength: 500
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
        source:
          type: string
          maxLength: 100
        ownerId:
          type: string
          format: uuid
          nullable: true
        emailSubscribed:
          type: boolean
        smsSubscribed:
          type: boolean
        customValues:
          $ref: '#/components/schemas/CustomValues'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedCourseRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        coverId:
          type: string
          format: uuid
          nullable: true
        published:
          type: boolean
        certifiesOnCompletion:
          type: boolean
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/CourseLessonRequest'
          description: Only a create accepts it. Edit lessons at /lessons.
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedCustomFieldRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        recordType:
          enum:
          - contact
          - deal
          type: string
          x-spec-enum-id: 9f5fe1ca61c0170f
        label:
          type: string
          minLength: 1
          maxLength: 80
        valueType:
          enum:
          - text
          - number
          - money
          - date
          - choice
          - checkbox
          - link
          type: string
          x-spec-enum-id: 1d8c8c0135069101
        choices:
          type: array
          items:
            $ref: '#/components/schemas/CustomChoiceRequest'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedDealRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        contactId:
          type: string
          format: uuid
          nullable: true
        pipelineId:
          type: string
          format: uuid
        stageId:
          type: string
          format: uuid
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        status:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
        lostReason:
          type: string
          maxLength: 100
        closeDate:
          type: string
          format: date
          nullable: true
        ownerId:
          type: string
          format: uuid
          nullable: true
        customValues:
          $ref: '#/components/schemas/CustomValues'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedExpenseRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        description:
          type: string
          maxLength: 200
        vendor:
          type: string
          maxLength: 200
        category:
          enum:
          - advertising
          - contractors
          - equipment
          - fees
          - meals
          - office
          - software
          - travel
          - other
          type: string
          x-spec-enum-id: 297c0d728b6dda93
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        date:
          type: string
          format: date
        receiptId:
          type: string
          format: uuid
          nullable: true
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedFinanceSettingsRequest:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        taxId:
          type: string
          maxLength: 60
        bankInstructions:
          type: string
          maxLength: 1000
        defaultTerms:
          type: string
          maxLength: 5000
        defaultDueDays:
          type: integer
          maximum: 365
          minimum: 0
        startingNumber:
          type: integer
          maximum: 99999999
          minimum: 1
        reminderDays:
          type: array
          items:
            type: integer
            maximum: 365
            minimum: -60
          description: Days after the due date. A negative number is a reminder before
            it.
          maxItems: 10
    PatchedFormRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 1000
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FormFieldRequest'
        tags:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 50
        ownerId:
          type: string
          format: uuid
          nullable: true
        submitLabel:
          type: string
          maxLength: 40
        successMessage:
          type: string
          maxLength: 1000
        redirectUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedInvoiceRequest:
      type: object
      description: contactId becomes null once the contact is erased.
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - sent
          - paid
          - overdue
          - void
          type: string
          x-spec-enum-id: e2a24d69283fd474
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineRequest'
        currency:
          type: string
          minLength: 1
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        notes:
          type: string
          maxLength: 5000
        terms:
          type: string
          maxLength: 5000
        clientTaxId:
          type: string
          maxLength: 60
        sendsReminders:
          type: boolean
        repeatInterval:
          enum:
          - never
          - weekly
          - monthly
          - quarterly
          - yearly
          type: string
          x-spec-enum-id: fb1369a43bb6ce23
        repeatUntil:
          type: string
          format: date
          nullable: true
        sendsRepeats:
          type: boolean
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedLessonCompletionRequest:
      type: object
      properties:
        completedLessonIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 400
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedLessonRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        courseId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        content:
          type: string
          maxLength: 100000
        order:
          type: integer
          maximum: 10000
          minimum: 0
        videoUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        fileIds:
          type: array
          items:
            type: string
            format: uuid
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuizQuestionRequest'
        passMark:
          type: integer
          maximum: 100
          minimum: 1
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedMeetingRequest:
      type: object
      description: A meeting without its transcript, which can be too long for a list.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        status:
          enum:
          - scheduled
          - cancelled
          type: string
          x-spec-enum-id: 871ff51252d5040d
        hostId:
          type: string
          format: uuid
          nullable: true
        attendeeContactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        sendsInvitations:
          type: boolean
        location:
          type: string
          maxLength: 500
        videoUrl:
          type: string
          maxLength: 2000
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedMemberRoleRequest:
      type: object
      properties:
        role:
          enum:
          - owner
          - admin
          - member
          - educator
          type: string
          x-spec-enum-id: 8cbfc0476f02aa52
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedNoteRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        body:
          type: string
          minLength: 1
          maxLength: 20000
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedNotificationPreferenceChangeRequest:
      type: object
      properties:
        kind:
          enum:
          - assignment
          - mention
          - lead
          - form_submitted
          - booking
          - signature
          - payment
          - portal
          - workflow
          - message_failed
          - campaign_stopped
          - api_key
          type: string
          x-spec-enum-id: cd97c35e1e4043bf
        inApp:
          type: boolean
        email:
          type: boolean
        phone:
          type: boolean
    PatchedOrganizationUpdateRequest:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        locale:
          enum:
          - en
          - es
          - fr
          - de
          - pt
          - it
          - nl
          - ja
          - zh-hans
          - ar
          type: string
          x-spec-enum-id: 68c88c92fa0d6b1d
        country:
          type: string
          minLength: 1
        currency:
          type: string
          minLength: 1
        timeZone:
          type: string
          minLength: 1
        brandColor:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
          maxLength: 7
        address:
          type: string
          maxLength: 500
        requiresTwoStep:
          type: boolean
        logoId:
          type: string
          format: uuid
          nullable: true
    PatchedPageRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        path:
          type: string
          maxLength: 100
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 300
        navigationLabel:
          type: string
          maxLength: 30
        position:
          type: integer
          maximum: 1000000
          minimum: -1000000
        socialImageId:
          type: string
          format: uuid
          nullable: true
        template:
          enum:
          - real_estate
          - agency
          - consultant
          - service_business
          - coach
          type: string
          x-spec-enum-id: f285300718fa455a
          writeOnly: true
          description: Applies to a create only.
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/BlockRequest'
        published:
          type: boolean
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedPipelineRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageRequest'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedProposalRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        dealId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - sent
          - accepted
          - declined
          type: string
          x-spec-enum-id: bd9b00c9578d3cfd
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineRequest'
        currency:
          type: string
          minLength: 1
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: On a create without lines, this adds one line.
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          maxLength: 100000
        validUntil:
          type: string
          format: date
          nullable: true
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedProviderRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - ai
          - storage
          - email
          - sms
          - payments
          type: string
          x-spec-enum-id: 1372ee59134d0e26
        baseUrl:
          type: string
          maxLength: 500
        username:
          type: string
          maxLength: 320
        secret:
          type: string
          writeOnly: true
          maxLength: 2000
        webhookSecret:
          type: string
          writeOnly: true
          maxLength: 2000
        chatModel:
          type: string
          maxLength: 200
        transcriptionModel:
          type: string
          maxLength: 200
        bucketName:
          type: string
          maxLength: 255
        region:
          type: string
          maxLength: 63
        smtpHost:
          type: string
          maxLength: 253
        smtpPort:
          type: integer
          maximum: 65535
          minimum: 1
        smtpSecurity:
          enum:
          - tls
          - starttls
          - none
          type: string
          x-spec-enum-id: c3ce0645e3b14efd
        imapHost:
          type: string
          maxLength: 253
        imapPort:
          type: integer
          maximum: 65535
          minimum: 1
        imapSecurity:
          enum:
          - tls
          - starttls
          - none
          type: string
          x-spec-enum-id: c3ce0645e3b14efd
        fromAddress:
          type: string
          maxLength: 254
        fromName:
          type: string
          maxLength: 120
        sendsPerMinute:
          type: integer
          maximum: 1000000
          minimum: 1
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedSavedFilterRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        filters:
          $ref: '#/components/schemas/ContactFilterValuesRequest'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedSavedReplyRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 20000
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedSiteRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        slug:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
        published:
          type: boolean
        template:
          enum:
          - real_estate
          - agency
          - consultant
          - service_business
          - coach
          type: string
          x-spec-enum-id: f285300718fa455a
          writeOnly: true
          description: Applies to a create only.
        theme:
          enum:
          - modern
          - editorial
          - bold
          - friendly
          type: string
          x-spec-enum-id: b9fe9b657f72939b
        font:
          enum:
          - theme
          - sans
          - serif
          - rounded
          type: string
          x-spec-enum-id: 5a0c899fedb9cc8b
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        logoId:
          type: string
          format: uuid
          nullable: true
        footerText:
          type: string
          maxLength: 500
        customDomain:
          type: string
          maxLength: 300
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedTaskRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        dueAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrenceInterval:
          type: integer
          maximum: 365
          minimum: 1
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedThreadRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        subject:
          type: string
          maxLength: 250
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        assigneeId:
          type: string
          format: uuid
          nullable: true
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedUserRequest:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        language:
          enum:
          - en
          - es
          - fr
          - de
          - pt
          - it
          - nl
          - ja
          - zh-hans
          - ar
          type: string
          x-spec-enum-id: 68c88c92fa0d6b1d
        lastOrgId:
          type: string
          format: uuid
          nullable: true
    PatchedWebhookRequest:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        url:
          type: string
          minLength: 1
          title: address
          maxLength: 2000
        eventTypes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          description: '`["*"]` subscribes to every event.'
        isEnabled:
          type: boolean
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    PatchedWorkflowRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        enabled:
          type: boolean
        trigger:
          $ref: '#/components/schemas/WorkflowTriggerRequest'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepRequest'
        baseValues:
          type: object
          additionalProperties: true
          description: The values that the edit started from. A mismatch answers 409
            edit_conflict.
    Payment:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        invoiceId:
          type: string
          format: uuid
        invoiceNumber:
          type: string
        kind:
          enum:
          - payment
          - refund
          type: string
          x-spec-enum-id: 9effd70428d07785
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: 'Default: the balance, or all that was paid.'
        currency:
          type: string
        date:
          type: string
          format: date
        method:
          enum:
          - bank_transfer
          - card
          - cash
          - check
          - online
          - other
          type: string
          x-spec-enum-id: d17cffbcb379b506
        note:
          type: string
          maxLength: 500
        reopensBalance:
          type: boolean
        checkoutId:
          type: string
          format: uuid
          nullable: true
          description: Set if paid online.
      required:
      - amount
      - checkoutId
      - createdAt
      - currency
      - date
      - id
      - invoiceId
      - invoiceNumber
      - kind
      - method
      - note
      - orgId
      - reopensBalance
      - updatedAt
    PaymentRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        invoiceId:
          type: string
          format: uuid
        kind:
          enum:
          - payment
          - refund
          type: string
          x-spec-enum-id: 9effd70428d07785
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: 'Default: the balance, or all that was paid.'
        date:
          type: string
          format: date
        method:
          enum:
          - bank_transfer
          - card
          - cash
          - check
          - online
          - other
          type: string
          x-spec-enum-id: d17cffbcb379b506
        note:
          type: string
          maxLength: 500
        reopensBalance:
          type: boolean
      required:
      - invoiceId
    PhoneAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - results
    Pipeline:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 100
        stages:
          type: array
          items:
            $ref: '#/components/schemas/Stage'
      required:
      - createdAt
      - id
      - name
      - orgId
      - stages
      - updatedAt
    PipelineRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageRequest'
      required:
      - name
    PortalAccess:
      type: object
      properties:
        status:
          enum:
          - none
          - invited
          - active
          type: string
          x-spec-enum-id: ac59a02b9ae66736
        email:
          type: string
          description: The address that was invited. Blank without access.
        webUrl:
          type: string
          format: uri
      required:
      - email
      - status
      - webUrl
    PortalClient:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        status:
          enum:
          - invited
          - active
          type: string
          x-spec-enum-id: f5bce6279c330c02
        unsignedCount:
          type: integer
      required:
      - contactId
      - email
      - id
      - name
      - status
      - unsignedCount
    PortalFile:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        fileId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        contentType:
          type: string
        sizeBytes:
          type: integer
        contactId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        isFromClient:
          type: boolean
      required:
      - contactId
      - contentType
      - createdAt
      - fileId
      - id
      - isFromClient
      - name
      - orgId
      - sizeBytes
      - updatedAt
      - url
    PortalFileRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        fileId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - contactId
      - fileId
    PortalHome:
      type: object
      properties:
        unreadMessageCount:
          type: integer
        unsignedContracts:
          type: array
          items:
            $ref: '#/components/schemas/Contract'
        recentFiles:
          type: array
          items:
            $ref: '#/components/schemas/ClientFile'
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/ClientInvoice'
        proposals:
          type: array
          items:
            $ref: '#/components/schemas/ClientProposal'
        meetings:
          type: array
          items:
            $ref: '#/components/schemas/ClientMeeting'
      required:
      - invoices
      - meetings
      - proposals
      - recentFiles
      - unreadMessageCount
      - unsignedContracts
    PortalThread:
      type: object
      properties:
        threadId:
          type: string
          format: uuid
      required:
      - threadId
    PreviewLink:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    Proposal:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        contactCompany:
          type: string
        dealId:
          type: string
          format: uuid
          nullable: true
        dealTitle:
          type: string
          nullable: true
        ownerId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - sent
          - accepted
          - declined
          type: string
          x-spec-enum-id: bd9b00c9578d3cfd
        lines:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        currency:
          type: string
        subtotal:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,4})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: On a create without lines, this adds one line.
        sentAt:
          type: string
          format: date-time
          nullable: true
        publicUrl:
          type: string
          format: uri
        title:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 100000
        validUntil:
          type: string
          format: date
          nullable: true
        respondedAt:
          type: string
          format: date-time
          nullable: true
        signedName:
          type: string
        declineReason:
          type: string
        dealStatus:
          type: string
          nullable: true
        invoiceId:
          type: string
          format: uuid
          nullable: true
        invoiceNumber:
          type: string
          nullable: true
      required:
      - body
      - contactCompany
      - contactId
      - contactName
      - createdAt
      - currency
      - dealId
      - dealStatus
      - dealTitle
      - declineReason
      - id
      - invoiceId
      - invoiceNumber
      - lines
      - orgId
      - ownerId
      - publicUrl
      - respondedAt
      - sentAt
      - signedName
      - status
      - subtotal
      - tax
      - title
      - total
      - updatedAt
      - validUntil
    ProposalBriefRequest:
      type: object
      properties:
        request:
          type: string
          minLength: 1
          maxLength: 2000
        title:
          type: string
          default: ''
          maxLength: 200
        items:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 1000
          maxItems: 200
        contactId:
          type: string
          format: uuid
          nullable: true
      required:
      - request
    ProposalDraft:
      type: object
      properties:
        body:
          type: string
          description: HTML.
      required:
      - body
    ProposalRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        dealId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - sent
          - accepted
          - declined
          type: string
          x-spec-enum-id: bd9b00c9578d3cfd
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineRequest'
        currency:
          type: string
          minLength: 1
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,4})?$
          description: On a create without lines, this adds one line.
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          maxLength: 100000
        validUntil:
          type: string
          format: date
          nullable: true
      required:
      - contactId
    Provider:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        kind:
          enum:
          - ai
          - storage
          - email
          - sms
          - payments
          type: string
          x-spec-enum-id: 1372ee59134d0e26
        provider:
          type: string
          description: The host name of the provider.
        status:
          enum:
          - untested
          - working
          - refused
          - failed
          type: string
          x-spec-enum-id: 9c3e68c7d8ff21d4
        checkedAt:
          type: string
          format: date-time
          nullable: true
        baseUrl:
          type: string
          maxLength: 500
        username:
          type: string
          maxLength: 320
        hasSecret:
          type: boolean
        hasWebhookSecret:
          type: boolean
        webhookUrl:
          type: string
          nullable: true
        chatModel:
          type: string
          maxLength: 200
        transcriptionModel:
          type: string
          maxLength: 200
        bucketName:
          type: string
          maxLength: 255
        region:
          type: string
          maxLength: 63
        smtpHost:
          type: string
          maxLength: 253
        smtpPort:
          type: integer
          maximum: 65535
          minimum: 1
        smtpSecurity:
          enum:
          - tls
          - starttls
          - none
          type: string
          x-spec-enum-id: c3ce0645e3b14efd
        imapHost:
          type: string
          maxLength: 253
        imapPort:
          type: integer
          maximum: 65535
          minimum: 1
        imapSecurity:
          enum:
          - tls
          - starttls
          - none
          type: string
          x-spec-enum-id: c3ce0645e3b14efd
        fromAddress:
          type: string
          maxLength: 254
        fromName:
          type: string
          maxLength: 120
        sendsPerMinute:
          type: integer
          maximum: 1000000
          minimum: 1
      required:
      - baseUrl
      - bucketName
      - chatModel
      - checkedAt
      - createdAt
      - fromAddress
      - fromName
      - hasSecret
      - hasWebhookSecret
      - id
      - imapHost
      - imapPort
      - imapSecurity
      - kind
      - orgId
      - provider
      - region
      - sendsPerMinute
      - smtpHost
      - smtpPort
      - smtpSecurity
      - status
      - transcriptionModel
      - updatedAt
      - username
      - webhookUrl
    ProviderRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - ai
          - storage
          - email
          - sms
          - payments
          type: string
          x-spec-enum-id: 1372ee59134d0e26
        baseUrl:
          type: string
          maxLength: 500
        username:
          type: string
          maxLength: 320
        secret:
          type: string
          writeOnly: true
          maxLength: 2000
        webhookSecret:
          type: string
          writeOnly: true
          maxLength: 2000
        chatModel:
          type: string
          maxLength: 200
        transcriptionModel:
          type: string
          maxLength: 200
        bucketName:
          type: string
          maxLength: 255
        region:
          type: string
          maxLength: 63
        smtpHost:
          type: string
          maxLength: 253
        smtpPort:
          type: integer
          maximum: 65535
          minimum: 1
        smtpSecurity:
          enum:
          - tls
          - starttls
          - none
          type: string
          x-spec-enum-id: c3ce0645e3b14efd
        imapHost:
          type: string
          maxLength: 253
        imapPort:
          type: integer
          maximum: 65535
          minimum: 1
        imapSecurity:
          enum:
          - tls
          - starttls
          - none
          type: string
          x-spec-enum-id: c3ce0645e3b14efd
        fromAddress:
          type: string
          maxLength: 254
        fromName:
          type: string
          maxLength: 120
        sendsPerMinute:
          type: integer
          maximum: 1000000
          minimum: 1
      required:
      - kind
    QuizAttemptRequest:
      type: object
      properties:
        answers:
          type: array
          items:
            type: integer
            minimum: 0
          description: The index of the chosen option, for each question.
          maxItems: 50
      required:
      - answers
    QuizPrompt:
      type: object
      properties:
        prompt:
          type: string
          maxLength: 500
        options:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 6
          minItems: 2
      required:
      - options
      - prompt
    QuizQuestion:
      type: object
      properties:
        prompt:
          type: string
          maxLength: 500
        options:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 6
          minItems: 2
        correctIndex:
          type: integer
          minimum: 0
      required:
      - correctIndex
      - options
      - prompt
    QuizQuestionRequest:
      type: object
      properties:
        prompt:
          type: string
          minLength: 1
          maxLength: 500
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 6
          minItems: 2
        correctIndex:
          type: integer
          minimum: 0
      required:
      - correctIndex
      - options
      - prompt
    QuizResult:
      type: object
      properties:
        score:
          type: integer
        correctCount:
          type: integer
        passed:
          type: boolean
      required:
      - correctCount
      - passed
      - score
    Reauthentication:
      type: object
      properties:
        method:
          enum:
          - email
          - authenticator
          type: string
          x-spec-enum-id: 49022756d6a27477
      required:
      - method
    Recording:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        meetingId:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        durationSeconds:
          type: integer
          maximum: 2147483647
          minimum: 0
        transcriptStatus:
          enum:
          - none
          - processing
          - ready
          - failed
          type: string
          x-spec-enum-id: 3b6dabe3ad214848
        segments:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        error:
          type: string
      required:
      - createdAt
      - durationSeconds
      - error
      - id
      - meetingId
      - orgId
      - segments
      - transcriptStatus
      - updatedAt
      - url
    RecordingRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        meetingId:
          type: string
          format: uuid
        fileId:
          type: string
          format: uuid
          writeOnly: true
        durationSeconds:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - fileId
      - meetingId
    RecoveryCodes:
      type: object
      properties:
        recoveryCodes:
          type: array
          items:
            type: string
      required:
      - recoveryCodes
    Regions:
      type: object
      properties:
        countries:
          type: array
          items:
            $ref: '#/components/schemas/NamedCode'
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/NamedCode'
        timeZones:
          type: array
          items:
            $ref: '#/components/schemas/NamedCode'
      required:
      - countries
      - currencies
      - timeZones
    ReplyBriefRequest:
      type: object
      properties:
        request:
          type: string
          default: ''
          maxLength: 2000
        channel:
          enum:
          - email
          - sms
          - chat
          - null
          type: string
          x-spec-enum-id: 0950d06ef5729dde
          nullable: true
    ReplyDraft:
      type: object
      properties:
        text:
          type: string
          maxLength: 20000
      required:
      - text
    SavedFilter:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 60
        filters:
          $ref: '#/components/schemas/ContactFilterValues'
      required:
      - createdAt
      - filters
      - id
      - name
      - orgId
      - updatedAt
    SavedFilterRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        filters:
          $ref: '#/components/schemas/ContactFilterValuesRequest'
      required:
      - filters
      - name
    SavedReply:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 100
        body:
          type: string
          maxLength: 20000
      required:
      - body
      - createdAt
      - id
      - orgId
      - title
      - updatedAt
    SavedReplyRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - body
      - title
    SavedReplyText:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    SearchGroup:
      type: object
      properties:
        type:
          enum:
          - contacts
          - deals
          - tasks
          - messages
          - notes
          - invoices
          - files
          - transcripts
          type: string
          x-spec-enum-id: 040558e1e8af20ae
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        hasMore:
          type: boolean
      required:
      - hasMore
      - results
      - type
    SearchResponse:
      type: object
      properties:
        companies:
          type: array
          items:
            type: string
        groups:
          type: array
          items:
            $ref: '#/components/schemas/SearchGroup'
      required:
      - companies
      - groups
    SearchResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        resource:
          type: string
          description: With `recordId`, the record to open.
        recordId:
          type: string
          format: uuid
        title:
          type: string
        subtitle:
          type: string
        snippet:
          type: string
          description: Plain text.
        time:
          type: string
          format: date-time
      required:
      - id
      - recordId
      - resource
      - snippet
      - subtitle
      - time
      - title
    SendDocumentRequest:
      type: object
      properties:
        channel:
          enum:
          - email
          - sms
          type: string
          x-spec-enum-id: a718e613965537ee
          default: email
        message:
          type: string
          default: ''
          maxLength: 1000
    SessionToken:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SetupChecklist:
      type: object
      properties:
        hasContacts:
          type: boolean
        hasEmail:
          type: boolean
        hasBookingPage:
          type: boolean
        hasTeam:
          type: boolean
      required:
      - hasBookingPage
      - hasContacts
      - hasEmail
      - hasTeam
    SignInOptions:
      type: object
      properties:
        googleClientIds:
          $ref: '#/components/schemas/GoogleClientIds'
        signUpUrl:
          type: string
          format: uri
          nullable: true
      required:
      - googleClientIds
      - signUpUrl
    SignatureRequest:
      type: object
      properties:
        signedName:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - signedName
    Site:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 120
        slug:
          type: string
          maxLength: 60
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
        published:
          type: boolean
        theme:
          enum:
          - modern
          - editorial
          - bold
          - friendly
          type: string
          x-spec-enum-id: b9fe9b657f72939b
        font:
          enum:
          - theme
          - sans
          - serif
          - rounded
          type: string
          x-spec-enum-id: 5a0c899fedb9cc8b
        color:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
        logoId:
          type: string
          format: uuid
          nullable: true
        logoUrl:
          type: string
          format: uri
          nullable: true
        footerText:
          type: string
          maxLength: 500
        customDomain:
          type: string
          maxLength: 300
        domainVerified:
          type: boolean
        dnsRecords:
          type: array
          items:
            $ref: '#/components/schemas/DnsRecord'
        publicUrl:
          type: string
        pageCount:
          type: integer
        publishedPageCount:
          type: integer
        viewCount:
          type: integer
        submissionCount:
          type: integer
      required:
      - color
      - createdAt
      - customDomain
      - dnsRecords
      - domainVerified
      - font
      - footerText
      - id
      - logoId
      - logoUrl
      - name
      - orgId
      - pageCount
      - publicUrl
      - published
      - publishedPageCount
      - slug
      - submissionCount
      - theme
      - updatedAt
      - viewCount
    SiteRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        slug:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[a-z0-9]+(-[a-z0-9]+)*$
        published:
          type: boolean
        template:
          enum:
          - real_estate
          - agency
          - consultant
          - service_business
          - coach
          type: string
          x-spec-enum-id: f285300718fa455a
          writeOnly: true
          description: Applies to a create only.
        theme:
          enum:
          - modern
          - editorial
          - bold
          - friendly
          type: string
          x-spec-enum-id: b9fe9b657f72939b
        font:
          enum:
          - theme
          - sans
          - serif
          - rounded
          type: string
          x-spec-enum-id: 5a0c899fedb9cc8b
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        logoId:
          type: string
          format: uuid
          nullable: true
        footerText:
          type: string
          maxLength: 500
        customDomain:
          type: string
          maxLength: 300
      required:
      - name
    Slot:
      type: object
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
      required:
      - endAt
      - startAt
    SlotList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Stage:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 60
        order:
          type: integer
        probability:
          type: integer
          maximum: 100
          minimum: 0
        kind:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
      required:
      - id
      - kind
      - name
      - order
      - probability
    StageRequest:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        probability:
          type: integer
          maximum: 100
          minimum: 0
        kind:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
      required:
      - name
    StorageUsage:
      type: object
      properties:
        usedBytes:
          type: integer
          description: Every file except export archives.
        quotaBytes:
          type: integer
          nullable: true
      required:
      - quotaBytes
      - usedBytes
    Submission:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        formId:
          type: string
          format: uuid
        formName:
          type: string
        contactId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          nullable: true
        values:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: boolean
            - type: array
              items:
                type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/SubmittedField'
        pageTitle:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - contactId
      - contactName
      - createdAt
      - fields
      - formId
      - formName
      - id
      - pageTitle
      - values
    SubmissionReceipt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        successMessage:
          type: string
        redirectUrl:
          type: string
      required:
      - id
      - redirectUrl
      - successMessage
    SubmittedField:
      type: object
      properties:
        key:
          type: string
          maxLength: 60
          pattern: ^[A-Za-z][A-Za-z0-9_-]*$
        label:
          type: string
          maxLength: 300
        type:
          enum:
          - text
          - long_text
          - email
          - phone
          - number
          - date
          - choice
          - multiple_choice
          - consent
          type: string
          x-spec-enum-id: 799ce58ea69595ee
      required:
      - key
      - label
      - type
    Suppression:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        channel:
          enum:
          - email
          - sms
          - chat
          type: string
          x-spec-enum-id: 0950d06ef5729dde
        address:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - address
      - channel
      - createdAt
      - id
    Tag:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    TagEnrollmentRequest:
      type: object
      properties:
        tag:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - tag
    TagEnrollmentResult:
      type: object
      properties:
        enrolledCount:
          type: integer
        skippedCount:
          type: integer
          description: Contacts without an email.
      required:
      - enrolledCount
      - skippedCount
    TagNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - name
    TagReference:
      type: object
      properties:
        kind:
          enum:
          - campaign
          - form
          - workflow
          - savedFilter
          type: string
          x-spec-enum-id: bfba358e068a78cc
        name:
          type: string
        blocksDeletion:
          type: boolean
      required:
      - blocksDeletion
      - kind
      - name
    TagRenameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 2000
        newName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
      - newName
    TagUsage:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        contactCount:
          type: integer
        isChanging:
          type: boolean
          description: A worker is renaming or deleting the tag.
        references:
          type: array
          items:
            $ref: '#/components/schemas/TagReference'
      required:
      - contactCount
      - id
      - isChanging
      - name
      - references
    TagUsagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TagUsage'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Task:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        dueAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        completedAt:
          type: string
          format: date-time
          nullable: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrenceInterval:
          type: integer
          maximum: 365
          minimum: 1
        contactId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        dealTitle:
          type: string
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
      required:
      - assigneeId
      - completedAt
      - contactId
      - contactName
      - createdAt
      - dealId
      - dealTitle
      - description
      - done
      - dueAt
      - id
      - orgId
      - recurrence
      - recurrenceInterval
      - title
      - updatedAt
    TaskRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        dueAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        recurrence:
          enum:
          - none
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: c4d4b59153afb43a
        recurrenceInterval:
          type: integer
          maximum: 365
          minimum: 1
        contactId:
          type: string
          format: uuid
          nullable: true
        dealId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
      required:
      - title
    Thread:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        kind:
          enum:
          - external
          - team
          - direct
          type: string
          x-spec-enum-id: 66d5d97a4907cbfe
        channel:
          enum:
          - email
          - sms
          - chat
          type: string
          x-spec-enum-id: 0950d06ef5729dde
        address:
          type: string
        addressName:
          type: string
        lastMessageAt:
          type: string
          format: date-time
        subject:
          type: string
          maxLength: 250
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        contactId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        participantIds:
          type: array
          items:
            type: string
            format: uuid
        participantNames:
          type: array
          items:
            type: string
          description: Everyone except the caller.
        unreadBy:
          type: array
          items:
            type: string
            format: uuid
        isUnread:
          type: boolean
          description: For the caller.
        preview:
          type: string
        lastAuthorId:
          type: string
          format: uuid
          nullable: true
        lastAuthorName:
          type: string
          nullable: true
        lastMessageStatus:
          enum:
          - queued
          - sent
          - delivered
          - failed
          - null
          type: string
          x-spec-enum-id: a4b8cb05784316e6
          nullable: true
      required:
      - address
      - addressName
      - assigneeId
      - channel
      - contactId
      - contactName
      - createdAt
      - id
      - isUnread
      - kind
      - lastAuthorId
      - lastAuthorName
      - lastMessageAt
      - lastMessageStatus
      - orgId
      - participantIds
      - participantNames
      - preview
      - status
      - subject
      - unreadBy
      - updatedAt
    ThreadInputRequest:
      type: object
      description: With `body` or `fileIds`, the thread starts with that message,
        and `id` is the message's.
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          default: ''
          maxLength: 20000
        subject:
          type: string
          default: ''
          maxLength: 250
        channel:
          enum:
          - email
          - sms
          - chat
          type: string
          x-spec-enum-id: 0950d06ef5729dde
        isNote:
          type: boolean
          default: false
        fileIds:
          type: array
          items:
            type: string
            format: uuid
        contactId:
          type: string
          format: uuid
          nullable: true
        participantIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - channel
    TimelineEntry:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
        resource:
          type: string
        recordId:
          type: string
          format: uuid
        actorName:
          type: string
          nullable: true
        source:
          type: string
        data:
          type: object
          additionalProperties: {}
        createdAt:
          type: string
          format: date-time
      required:
      - actorName
      - createdAt
      - data
      - id
      - recordId
      - resource
      - source
      - type
    TranscriptSegment:
      type: object
      properties:
        startSeconds:
          type: integer
        text:
          type: string
      required:
      - startSeconds
      - text
    TranscriptSegmentRequest:
      type: object
      properties:
        startSeconds:
          type: integer
        text:
          type: string
          minLength: 1
      required:
      - startSeconds
      - text
    TrashEntry:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        detail:
          type: string
          nullable: true
          description: A contact's email, or the contact of a deal or a task.
        deletedAt:
          type: string
          format: date-time
        deletedByName:
          type: string
          nullable: true
        purgeAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a contact that is kept for a signed document.
      required:
      - deletedAt
      - deletedByName
      - detail
      - id
      - label
      - purgeAt
    TwoStep:
      type: object
      properties:
        isEnabled:
          type: boolean
        recoveryCodeCount:
          type: integer
          description: How many are unused.
      required:
      - isEnabled
      - recoveryCodeCount
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 1
          description: Replaces the file part's own name.
        isImage:
          type: boolean
          default: false
          description: Scale the image down and remove its metadata.
      required:
      - file
    User:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          maxLength: 120
        language:
          enum:
          - en
          - es
          - fr
          - de
          - pt
          - it
          - nl
          - ja
          - zh-hans
          - ar
          type: string
          x-spec-enum-id: 68c88c92fa0d6b1d
        lastOrgId:
          type: string
          format: uuid
          nullable: true
        deletionDueAt:
          type: string
          format: date-time
          nullable: true
      required:
      - deletionDueAt
      - displayName
      - email
      - id
      - language
      - lastOrgId
    VideoServer:
      type: object
      properties:
        url:
          type: string
          maxLength: 2000
      required:
      - url
    VideoServerRequest:
      type: object
      properties:
        url:
          type: string
          maxLength: 2000
      required:
      - url
    Webhook:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        url:
          type: string
          title: address
          maxLength: 2000
        eventTypes:
          type: array
          items:
            type: string
            maxLength: 100
          description: '`["*"]` subscribes to every event.'
        isEnabled:
          type: boolean
        disabledReason:
          enum:
          - gone
          - secret_missing
          - ''
          type: string
          x-spec-enum-id: 193491f5788a76c6
        isFailing:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - disabledReason
      - eventTypes
      - id
      - isEnabled
      - isFailing
      - name
      - updatedAt
      - url
    WebhookDelivery:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
          description: The value of the webhook-id header.
        webhookId:
          type: string
          format: uuid
        eventType:
          type: string
        body:
          type: string
        status:
          enum:
          - pending
          - succeeded
          - failed
          type: string
          x-spec-enum-id: 469489865b979fb7
        failure:
          enum:
          - error_status
          - connection_failed
          - private_address
          - no_response
          - disabled
          - ''
          type: string
          x-spec-enum-id: b03ec2e7a93cfb37
        attemptCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        attemptedAt:
          type: string
          format: date-time
          nullable: true
        nextAttemptAt:
          type: string
          format: date-time
          nullable: true
        responseStatus:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        responseExcerpt:
          type: string
        durationMs:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - attemptCount
      - attemptedAt
      - body
      - createdAt
      - durationMs
      - eventType
      - failure
      - id
      - nextAttemptAt
      - responseExcerpt
      - responseStatus
      - status
      - webhookId
    WebhookEventTypes:
      type: object
      properties:
        eventTypes:
          type: array
          items:
            type: string
      required:
      - eventTypes
    WebhookRequest:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        url:
          type: string
          minLength: 1
          title: address
          maxLength: 2000
        eventTypes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          description: '`["*"]` subscribes to every event.'
        isEnabled:
          type: boolean
      required:
      - name
      - url
    WebhookWithSecret:
      type: object
      description: |-
        Reads with values_list(), without model instances. This is the default for resources.

        Every readable field's source must be a column, a path through foreign keys or an
        annotation. Values go to the JSON renderer as they are, except those of a ConvertedField.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        url:
          type: string
          title: address
          maxLength: 2000
        eventTypes:
          type: array
          items:
            type: string
            maxLength: 100
          description: '`["*"]` subscribes to every event.'
        isEnabled:
          type: boolean
        disabledReason:
          enum:
          - gone
          - secret_missing
          - ''
          type: string
          x-spec-enum-id: 193491f5788a76c6
        isFailing:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        secret:
          type: string
      required:
      - createdAt
      - disabledReason
      - eventTypes
      - id
      - isEnabled
      - isFailing
      - name
      - secret
      - updatedAt
      - url
    WeightedFigure:
      type: object
      properties:
        count:
          type: integer
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        weighted:
          type: array
          items:
            $ref: '#/components/schemas/Money'
      required:
      - count
      - totals
      - weighted
    Workflow:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 120
        enabled:
          type: boolean
        trigger:
          $ref: '#/components/schemas/WorkflowTrigger'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStep'
        problems:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowProblem'
        authorId:
          type: string
          format: uuid
          nullable: true
        webhookUrl:
          type: string
        lastRunAt:
          type: string
          format: date-time
          nullable: true
        weekRunCount:
          type: integer
        failedRunCount:
          type: integer
      required:
      - authorId
      - createdAt
      - enabled
      - failedRunCount
      - id
      - lastRunAt
      - name
      - orgId
      - problems
      - steps
      - trigger
      - updatedAt
      - webhookUrl
      - weekRunCount
    WorkflowCatalog:
      type: object
      properties:
        triggers:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowTriggerType'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepType'
        conditionFields:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowConditionField'
        mergeFields:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowMergeField'
        recipes:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowRecipe'
      required:
      - conditionFields
      - mergeFields
      - recipes
      - steps
      - triggers
    WorkflowCheck:
      type: object
      properties:
        problems:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowProblem'
      required:
      - problems
    WorkflowChoice:
      type: object
      properties:
        label:
          type: string
        value:
          type: string
      required:
      - label
      - value
    WorkflowConditionField:
      type: object
      properties:
        label:
          type: string
        name:
          type: string
        record:
          type: string
        operators:
          type: array
          items:
            type: string
        choices:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowChoice'
        isDate:
          type: boolean
      required:
      - choices
      - isDate
      - label
      - name
      - operators
      - record
    WorkflowDefinitionRequest:
      type: object
      properties:
        trigger:
          $ref: '#/components/schemas/WorkflowTriggerRequest'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepRequest'
      required:
      - steps
      - trigger
    WorkflowDescriptionRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    WorkflowDraft:
      type: object
      properties:
        trigger:
          $ref: '#/components/schemas/WorkflowTrigger'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStep'
        name:
          type: string
          maxLength: 120
      required:
      - name
      - steps
      - trigger
    WorkflowDryRun:
      type: object
      properties:
        status:
          enum:
          - queued
          - waiting
          - ok
          - failed
          - stopped
          type: string
          x-spec-enum-id: 304c152f39b2f9f5
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowRunStep'
      required:
      - status
      - steps
    WorkflowDryRunInputRequest:
      type: object
      properties:
        trigger:
          $ref: '#/components/schemas/WorkflowTriggerRequest'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepRequest'
        recordId:
          type: string
          format: uuid
          description: Of the trigger's first record.
        values:
          type: object
          additionalProperties: {}
          description: Sample form answers or a webhook body.
      required:
      - steps
      - trigger
    WorkflowHookReceipt:
      type: object
      properties:
        runId:
          type: string
          format: uuid
      required:
      - runId
    WorkflowMergeField:
      type: object
      properties:
        label:
          type: string
        name:
          type: string
        record:
          type: string
      required:
      - label
      - name
      - record
    WorkflowOption:
      type: object
      properties:
        label:
          type: string
        name:
          type: string
        kind:
          enum:
          - text
          - number
          - boolean
          - choice
          - choices
          - time
          - dateTime
          type: string
          x-spec-enum-id: 4aeb677d2a98925a
        required:
          type: boolean
        defaultValue:
          type: string
          nullable: true
        choices:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowChoice'
      required:
      - choices
      - defaultValue
      - kind
      - label
      - name
      - required
    WorkflowProblem:
      type: object
      properties:
        stepIndex:
          type: integer
          nullable: true
          description: Null for the trigger.
        message:
          type: string
      required:
      - message
      - stepIndex
    WorkflowProblemRequest:
      type: object
      properties:
        stepIndex:
          type: integer
          nullable: true
          description: Null for the trigger.
        message:
          type: string
          minLength: 1
      required:
      - message
      - stepIndex
    WorkflowRecipe:
      type: object
      properties:
        trigger:
          $ref: '#/components/schemas/WorkflowTrigger'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStep'
        name:
          type: string
          maxLength: 120
        key:
          type: string
        description:
          type: string
      required:
      - description
      - key
      - name
      - steps
      - trigger
    WorkflowRequest:
      type: object
      description: 'The fields of every record. List it first: `class X(RecordSerializer,
        ColumnSerializer)`.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        enabled:
          type: boolean
        trigger:
          $ref: '#/components/schemas/WorkflowTriggerRequest'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepRequest'
      required:
      - name
    WorkflowRun:
      type: object
      description: Serializes model instances. Use it for responses with nested or
        computed fields.
      properties:
        id:
          type: string
          format: uuid
        workflowId:
          type: string
          format: uuid
        workflowName:
          type: string
        contactId:
          type: string
          format: uuid
          nullable: true
        contactName:
          type: string
          nullable: true
        startedAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
          nullable: true
        status:
          enum:
          - queued
          - waiting
          - ok
          - failed
          - stopped
          type: string
          x-spec-enum-id: 304c152f39b2f9f5
        stopReason:
          type: string
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowRunStep'
        log:
          type: string
      required:
      - contactId
      - contactName
      - dueAt
      - id
      - log
      - startedAt
      - status
      - steps
      - stopReason
      - workflowId
      - workflowName
    WorkflowRunStep:
      type: object
      properties:
        type:
          type: string
          maxLength: 60
        params:
          type: object
          additionalProperties: {}
        branch:
          enum:
          - ''
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 93a3b92538a05098
          default: ''
          description: Run this step only after that outcome of the preceding `branch`
            step.
        status:
          enum:
          - ok
          - skipped
          - waiting
          - failed
          - stopped
          - pending
          type: string
          x-spec-enum-id: 3e7904192c796dcb
        message:
          type: string
        at:
          type: string
          format: date-time
          nullable: true
          description: When the step reached its status.
      required:
      - at
      - branch
      - message
      - params
      - status
      - type
    WorkflowStep:
      type: object
      properties:
        type:
          type: string
          maxLength: 60
        params:
          type: object
          additionalProperties: {}
        branch:
          enum:
          - ''
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 93a3b92538a05098
          default: ''
          description: Run this step only after that outcome of the preceding `branch`
            step.
      required:
      - branch
      - params
      - type
    WorkflowStepRequest:
      type: object
      properties:
        type:
          type: string
          maxLength: 60
        params:
          type: object
          additionalProperties: {}
        branch:
          enum:
          - ''
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 93a3b92538a05098
          default: ''
          description: Run this step only after that outcome of the preceding `branch`
            step.
      required:
      - type
    WorkflowStepType:
      type: object
      properties:
        label:
          type: string
        type:
          type: string
        icon:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowOption'
      required:
      - icon
      - label
      - options
      - type
    WorkflowTrigger:
      type: object
      properties:
        type:
          type: string
          maxLength: 60
        params:
          type: object
          additionalProperties: {}
      required:
      - params
      - type
    WorkflowTriggerRequest:
      type: object
      properties:
        type:
          type: string
          maxLength: 60
        params:
          type: object
          additionalProperties: {}
      required:
      - type
    WorkflowTriggerType:
      type: object
      properties:
        label:
          type: string
        type:
          type: string
        icon:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowOption'
        records:
          type: array
          items:
            type: string
      required:
      - icon
      - label
      - options
      - records
      - type
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
    organization:
      type: apiKey
      in: header
      name: X-Organization-Id
