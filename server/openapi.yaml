openapi: 3.0.3
info:
  title: RozKaam API
  version: 1.0.0
  description: |
    The API of the worker app, of the companion apps' backends (partner) and of moderators.

    A request body is at most 16 KiB. A list is `{items, nextCursor}`. Another user's record is
    `not_found`. `GET /live` is a WebSocket that carries LiveAuthentication and LiveUpdate.

    Each operation's description names its own errors. These apply in general:

    - Any operation: invalid_request, body_too_large, service_unavailable and internal.
    - With an ID in the path: not_found.
    - With a worker session: session_expired, account_suspended and profile_required.
    - With an API key: invalid_api_key and forbidden.
security:
  - workerSession: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [service]
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [service]
      summary: Report that the database is reachable
      description: >-
        Returns service_unavailable when it is not.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /service-info:
    get:
      operationId: getServiceInfo
      tags: [service]
      summary: Get the support contact and the operator settings that the app displays
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceInfo' }
        default: { $ref: '#/components/responses/Error' }
  /auth/otp/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Send a sign-in code by SMS
      description: >-
        The response does not depend on whether the number is registered. Errors are rate_limited
        and sms_unavailable.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeSent' }
        default: { $ref: '#/components/responses/Error' }
  /auth/otp/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a session token
      description: >-
        Errors are invalid_code and, only after a correct code, other_app and account_suspended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the session and remove its device token
      description: >-
        Also available to a suspended user.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /profile:
    get:
      operationId: getProfile
      tags: [account]
      summary: Get the worker's profile
      description: >-
        Returns not_found before the first save.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveProfile
      tags: [account]
      summary: Create or replace the worker's profile
      description: >-
        The first save for a phone number grants the joining bonus and applies referralCode. A
        changed name clears the Aadhaar verification.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedProfile' }
        default: { $ref: '#/components/responses/Error' }
  /settings:
    get:
      operationId: getSettings
      tags: [account]
      summary: Get the worker's settings
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSettings
      tags: [account]
      summary: Change the given settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      description: >-
        Also available to a suspended user.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    get:
      operationId: getWallet
      tags: [account]
      summary: Get the balance, a page of transactions and the invite link
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /schemes:
    get:
      operationId: listSchemes
      tags: [account]
      summary: List government schemes with a hint from the profile
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchemeList' }
        default: { $ref: '#/components/responses/Error' }
  /aadhaar/start:
    post:
      operationId: startAadhaarVerification
      tags: [account]
      summary: Send a code to the phone linked to an Aadhaar number
      description: >-
        Errors are aadhaar_unavailable, aadhaar_rejected, aadhaar_no_mobile, already_verified and
        rate_limited.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AadhaarStart' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeSent' }
        default: { $ref: '#/components/responses/Error' }
  /aadhaar/confirm:
    post:
      operationId: confirmAadhaarVerification
      tags: [account]
      summary: Complete the Aadhaar verification
      description: >-
        Repeating it after a success returns the profile. Errors are invalid_code,
        aadhaar_code_expired, aadhaar_name_mismatch, aadhaar_unavailable and rate_limited (after 3
        failed attempts in an hour, or from the provider).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AadhaarConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /localities:
    get:
      operationId: searchLocalities
      tags: [localities]
      summary: Search localities by name (Latin or Devanagari) or PIN code
      description: >-
        Returns one page of at most 10 results, or 30 for a PIN code.
      parameters:
        - {
            name: q,
            in: query,
            required: true,
            schema: { type: string, minLength: 1, maxLength: 100 },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocalityList' }
        default: { $ref: '#/components/responses/Error' }
  /localities/nearest:
    post:
      operationId: findNearestLocality
      tags: [localities]
      summary: Find the locality nearest to a position
      description: >-
        A POST, so that coordinates stay out of URLs. Returns not_found when no locality is near.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Position' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Locality' }
        default: { $ref: '#/components/responses/Error' }
  /jobs:
    get:
      operationId: listNearbyJobs
      tags: [jobs]
      summary: List open jobs by distance, then ID
      description: >-
        Before the first profile save, it returns profile_required unless lat and lng are given.
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/TradeFilter'
        - $ref: '#/components/parameters/MinWage'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobList' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/count:
    get:
      operationId: countNearbyJobs
      tags: [jobs]
      summary: Count the jobs that listNearbyJobs returns, up to 100
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/TradeFilter'
        - $ref: '#/components/parameters/MinWage'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobCount' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}:
    get:
      operationId: getJob
      tags: [jobs]
      summary: Get a job
      description: >-
        Returns not_found for a removed job, a suspended employer, and a blocked employer unless the
        worker has applied or accepted.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/apply:
    post:
      operationId: applyToJob
      tags: [jobs]
      summary: Apply to a job
      description: >-
        Idempotent. An existing application is returned whatever its status. Otherwise errors are
        job_closed (the job is not open, or its employer is suspended) and not_found (also for a
        blocked employer).
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/withdraw:
    post:
      operationId: withdrawApplication
      tags: [jobs]
      summary: Withdraw the application to a job
      description: >-
        Idempotent and final. Returns application_final unless the status is applied, shortlisted
        or withdrawn. It is addressed by job so that a client can queue it before the application
        has an ID.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
  /wage-guide:
    get:
      operationId: getWageGuide
      tags: [jobs]
      summary: Get the median wage of a trade's open jobs nearest to the worker's home
      parameters:
        - { name: trade, in: query, required: true, schema: { $ref: '#/components/schemas/Trade' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WageGuide' }
        default: { $ref: '#/components/responses/Error' }
  /applications:
    get:
      operationId: listApplications
      tags: [jobs]
      summary: List the worker's applications, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationList' }
        default: { $ref: '#/components/responses/Error' }
  /invitations:
    get:
      operationId: listInvitations
      tags: [jobs]
      summary: List pending invitations, then the others of the last 30 days
      description: An accepted invitation stays listed until its job ends.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/reply:
    post:
      operationId: replyToInvitation
      tags: [jobs]
      summary: Accept or decline an invitation
      description: >-
        Repeating a reply succeeds. Errors are invitation_answered (the opposite reply) and
        invitation_expired (also while the employer is suspended).
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationReply' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: listReports
      tags: [safety]
      summary: List the worker's reports, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReport
      tags: [safety]
      summary: Report a job or an employer
      description: >-
        Returns the existing report when the worker has an open one for the target, or has used this
        Idempotency-Key. Errors are not_found (the target) and, after 20 reports in 24 hours,
        rate_limited.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [safety]
      summary: List blocked employers, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockList' }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    put:
      operationId: blockEmployer
      tags: [safety]
      summary: Block an employer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockEmployer
      tags: [safety]
      summary: Unblock an employer
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List notifications, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark a notification and all older ones as read
      description: >-
        Returns not_found for an unknown newestId.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationsRead' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /device-token:
    put:
      operationId: saveDeviceToken
      tags: [notifications]
      summary: Register this session's native push token
      description: >-
        A token belongs to one session. Registering it again moves it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceTokenInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /diary:
    get:
      operationId: listDiaryEntries
      tags: [diary]
      summary: List diary entries with their days and payments, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiaryEntryList' }
        default: { $ref: '#/components/responses/Error' }
  /diary/{id}:
    put:
      operationId: saveDiaryEntry
      tags: [diary]
      summary: Create or correct a diary entry
      description: >-
        The client generates the ID of an entry that it creates. A worker has at most 2,000
        entries (limit_reached).
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DiaryEntryInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDiaryEntry
      tags: [diary]
      summary: Delete a diary entry with its days and payments
      description: >-
        Succeeds when it is already absent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /diary/{id}/days/{date}:
    put:
      operationId: saveDiaryDay
      tags: [diary]
      summary: Mark a day as worked
      description: >-
        The date is from 2020-01-01 to tomorrow in India. An entry has at most 1,000 days
        (limit_reached).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Date'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DiaryDayInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDiaryDay
      tags: [diary]
      summary: Clear a day
      description: >-
        Succeeds when it is already absent.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Date'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /diary/{id}/payments/{paymentId}:
    put:
      operationId: saveDiaryPayment
      tags: [diary]
      summary: Record or correct a payment or an advance
      description: >-
        The date is from 2020-01-01 to tomorrow in India. An entry has at most 1,000 payments
        (limit_reached).
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PaymentId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DiaryPaymentInput' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDiaryPayment
      tags: [diary]
      summary: Delete a payment
      description: >-
        Succeeds when it is already absent.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PaymentId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /partner/employers:
    post:
      operationId: saveEmployer
      tags: [partner]
      summary: Register an employer, or update the one with this phone number
      description: >-
        Errors are other_app (the number belongs to another app) and account_suspended.
      security: [{ partnerKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmployerInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Employer' }
        default: { $ref: '#/components/responses/Error' }
  /partner/professionals:
    post:
      operationId: saveProfessional
      tags: [partner]
      summary: Reserve a phone number for the professional app
      description: >-
        Errors are other_app (the number belongs to another app) and account_suspended.
      security: [{ partnerKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfessionalInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Professional' }
        default: { $ref: '#/components/responses/Error' }
  /partner/jobs:
    get:
      operationId: listPartnerJobs
      tags: [partner]
      summary: List an employer's jobs, newest first
      description: >-
        Returns not_found for an unknown employerId.
      security: [{ partnerKey: [] }]
      parameters:
        - { name: employerId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerJobList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createJob
      tags: [partner]
      summary: Post a job
      description: >-
        A retry returns the first job. A retry is a request with the same Idempotency-Key or,
        without that header, the same content as a job that is still open. Errors are
        idempotency_conflict (a used key with other content) and account_suspended.
      security: [{ partnerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerJob' }
        default: { $ref: '#/components/responses/Error' }
  /partner/jobs/{id}:
    patch:
      operationId: updateJob
      tags: [partner]
      summary: Edit, fill or close a job
      description: >-
        Errors are job_closed (an edit of a closed or removed job), invalid_transition and
        account_suspended.
      security: [{ partnerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerJob' }
        default: { $ref: '#/components/responses/Error' }
  /partner/jobs/{id}/candidates:
    get:
      operationId: listCandidates
      tags: [partner]
      summary: List opaque IDs of workers who can be invited, in ID order
      description: >-
        Errors are job_closed and account_suspended.
      security: [{ partnerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CandidateList' }
        default: { $ref: '#/components/responses/Error' }
  /partner/jobs/{id}/invitations:
    post:
      operationId: inviteWorker
      tags: [partner]
      summary: Invite a worker
      description: >-
        Idempotent. Errors are job_closed, worker_unavailable, site_details_required and
        account_suspended.
      security: [{ partnerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerInvitation' }
        default: { $ref: '#/components/responses/Error' }
  /partner/jobs/{id}/workers:
    get:
      operationId: listJobWorkers
      tags: [partner]
      summary: List the workers of a job with what the employer may see of each
      description: >-
        Returns account_suspended while the employer is suspended.
      security: [{ partnerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobWorkerList' }
        default: { $ref: '#/components/responses/Error' }
  /partner/applications/{id}:
    patch:
      operationId: updateApplication
      tags: [partner]
      summary: Shortlist, hire or reject an applicant
      description: >-
        Repeating a decision succeeds. Errors are invalid_transition, worker_unavailable,
        account_suspended and, for a hire, site_details_required.
      security: [{ partnerKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerApplication' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports:
    get:
      operationId: listModerationReports
      tags: [moderation]
      summary: List reports, oldest first
      security: [{ moderatorKey: [] }]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ReportStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationReportList' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports/{id}:
    patch:
      operationId: moderateReport
      tags: [moderation]
      summary: Set a report's outcome
      security: [{ moderatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportModeration' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationReport' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/jobs/{id}:
    patch:
      operationId: moderateJob
      tags: [moderation]
      summary: Close or remove a job
      description: >-
        Returns invalid_transition for closing a removed job.
      security: [{ moderatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobModeration' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PartnerJob' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/users/{id}:
    patch:
      operationId: moderateUser
      tags: [moderation]
      summary: Suspend or reinstate a user
      description: >-
        Suspending an employer notifies the hired workers of ongoing jobs, and so does reinstating.
        A deleted user is not_found.
      security: [{ moderatorKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserModeration' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModeratedUser' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    workerSession: { type: http, scheme: bearer, bearerFormat: JWT }
    partnerKey: { type: http, scheme: bearer }
    moderatorKey: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PaymentId: { name: paymentId, in: path, required: true, schema: { type: string, format: uuid } }
    Date: { name: date, in: path, required: true, schema: { type: string, format: date } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    Limit:
      {
        name: limit,
        in: query,
        description: The page size. Defaults to 20.,
        schema: { type: integer, minimum: 1, maximum: 100 },
      }
    IdempotencyKey:
      { name: Idempotency-Key, in: header, schema: { type: string, minLength: 1, maxLength: 100 } }
    Lat:
      {
        name: lat,
        in: query,
        description: Given together with lng. Defaults to the profile's location.,
        schema: { $ref: '#/components/schemas/Latitude' },
      }
    Lng: { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    Radius:
      {
        name: radius,
        in: query,
        description: Inclusive distance in km. Defaults to 10.,
        schema: { type: integer, enum: [5, 10, 25, 50] },
      }
    TradeFilter: { name: trade, in: query, schema: { $ref: '#/components/schemas/Trade' } }
    MinWage: { name: minWage, in: query, schema: { type: integer, minimum: 0, maximum: 100000 } }
  responses:
    Error:
      description: An error with a stable code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          invalid_code,
          session_expired,
          invalid_api_key,
          forbidden,
          account_suspended,
          not_found,
          method_not_allowed,
          other_app,
          profile_required,
          job_closed,
          application_final,
          invitation_expired,
          invitation_answered,
          invalid_transition,
          worker_unavailable,
          site_details_required,
          idempotency_conflict,
          limit_reached,
          already_verified,
          aadhaar_rejected,
          aadhaar_no_mobile,
          aadhaar_code_expired,
          aadhaar_name_mismatch,
          body_too_large,
          rate_limited,
          internal,
          service_unavailable,
          sms_unavailable,
          aadhaar_unavailable,
        ]
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. It never contains request values. }
        fields:
          description: The cause of invalid_request, by field name.
          type: object
          additionalProperties: { type: string }
        retryAfterSeconds: { type: integer, description: Set with rate_limited. }
    NextCursor:
      description: The cursor of the next page, or null on the last page.
      type: string
      nullable: true
    Trade:
      type: string
      enum:
        [
          mason,
          helper,
          carpenter,
          electrician,
          plumber,
          painter,
          welder,
          tiler,
          bar_bender,
          driver,
          cleaner,
          other,
        ]
    Language:
      type: string
      enum: [en, hi]
    AppKind:
      type: string
      enum: [worker, professional, employer]
    JobStatus:
      type: string
      enum: [open, filled, closed, removed]
    ApplicationStatus:
      type: string
      enum: [applied, shortlisted, hired, rejected, withdrawn, job_closed]
    InvitationStatus:
      type: string
      enum: [pending, accepted, declined, expired]
    ReportStatus:
      type: string
      enum: [open, reviewed, actioned]
    ReportReason:
      type: string
      enum: [fake_job, wrong_wage, abusive, fraud, other]
    ReportTargetType:
      type: string
      enum: [job, user]
    PhoneInput:
      description: An Indian mobile number as people type it, with any prefix, separators and digit script.
      type: string
      maxLength: 40
    CodeInput:
      description: Six digits in any digit script. Separators are ignored.
      type: string
      maxLength: 20
    Latitude:
      description: Within the bounding box of India.
      type: number
      format: double
      minimum: 6
      maximum: 38
    Longitude:
      description: Within the bounding box of India.
      type: number
      format: double
      minimum: 68
      maximum: 98
    DailyWage:
      description: Rupees a day.
      type: integer
      minimum: 100
      maximum: 5000
    ReportingTime:
      description: 24-hour time in India, as HH:MM.
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    ServiceInfo:
      type: object
      required: [supportPhone, supportEmail, privacyUrl, referralRewardRupees, aadhaarAvailable]
      properties:
        supportPhone: { type: string }
        supportEmail: { type: string }
        privacyUrl: { type: string }
        referralRewardRupees: { type: integer }
        aadhaarAvailable: { type: boolean }
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        language: { $ref: '#/components/schemas/Language' }
    CodeSent:
      type: object
      required: [resendAfterSeconds]
      properties:
        resendAfterSeconds: { type: integer }
    SignInVerification:
      type: object
      additionalProperties: false
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        code: { $ref: '#/components/schemas/CodeInput' }
        appKind: { $ref: '#/components/schemas/AppKind' }
        language: { $ref: '#/components/schemas/Language' }
    SignInResult:
      type: object
      required: [token, userId, hasProfile]
      properties:
        token: { type: string }
        userId: { type: string, format: uuid }
        hasProfile: { type: boolean }
    ProfileInput:
      type: object
      additionalProperties: false
      required: [name, trade, experienceYears, expectedWage, lat, lng, locality]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        trade: { $ref: '#/components/schemas/Trade' }
        tradeOther:
          {
            type: string,
            maxLength: 60,
            nullable: true,
            description: Required when trade is other and ignored otherwise.,
          }
        experienceYears: { type: integer, minimum: 0, maximum: 60 }
        expectedWage: { $ref: '#/components/schemas/DailyWage' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locality: { type: string, minLength: 1, maxLength: 100 }
        referralCode:
          {
            type: string,
            maxLength: 200,
            description: An invite code. An invalid one does not fail the save.,
          }
    Profile:
      type: object
      required:
        [
          userId,
          phone,
          name,
          trade,
          experienceYears,
          expectedWage,
          lat,
          lng,
          locality,
          aadhaarVerified,
          inviteCode,
        ]
      properties:
        userId: { type: string, format: uuid }
        phone: { type: string }
        name: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        tradeOther: { type: string }
        experienceYears: { type: integer }
        expectedWage: { type: integer }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        locality: { type: string }
        aadhaarVerified: { type: boolean }
        aadhaarLast4: { type: string }
        verifiedAt: { type: string, format: date-time }
        inviteCode: { type: string }
    SavedProfile:
      allOf:
        - $ref: '#/components/schemas/Profile'
        - type: object
          required: [bonusGranted, referralApplied]
          properties:
            bonusGranted: { type: boolean, description: The account has the joining bonus. }
            referralApplied:
              { type: boolean, description: The owner of referralCode referred this account. }
    Settings:
      type: object
      required: [language, invitationsPaused, jobAlertsEnabled]
      properties:
        language: { $ref: '#/components/schemas/Language' }
        invitationsPaused: { type: boolean }
        jobAlertsEnabled: { type: boolean }
    SettingsUpdate:
      type: object
      additionalProperties: false
      properties:
        language: { $ref: '#/components/schemas/Language' }
        invitationsPaused: { type: boolean }
        jobAlertsEnabled: { type: boolean }
    WalletTransaction:
      type: object
      required: [id, type, amount, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [joining_bonus, referral] }
        amount: { type: integer }
        createdAt: { type: string, format: date-time }
    Wallet:
      type: object
      required: [balance, transactions, nextCursor, inviteCode, inviteUrl, referralCount]
      properties:
        balance: { type: integer }
        transactions: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        inviteCode: { type: string }
        inviteUrl: { type: string }
        referralCount: { type: integer }
    SchemeId:
      type: string
      enum:
        [
          aadhaar,
          provident_fund,
          esic,
          e_shram,
          ayushman,
          abha,
          pm_sym,
          apy,
          pmjjby,
          pmsby,
          labour_card,
        ]
    Scheme:
      type: object
      required: [id, name, summary, officialUrl, hintRule, mayQualify]
      properties:
        id: { $ref: '#/components/schemas/SchemeId' }
        name: { type: string, description: In English. The app bundles its own texts by id. }
        summary: { type: string }
        officialUrl: { type: string }
        helpline: { type: string }
        hintRule: { type: string, description: The name of the rule that sets mayQualify. }
        mayQualify:
          {
            type: boolean,
            description: Advisory. It is false when the profile speaks against qualifying.,
          }
    SchemeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Scheme' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AadhaarStart:
      type: object
      additionalProperties: false
      required: [number, consent]
      properties:
        number:
          {
            type: string,
            maxLength: 40,
            x-go-type: model.AadhaarNumber,
            x-go-type-import: { path: rozkaam/server/internal/model },
            description: Twelve digits in any digit script. Separators are ignored.,
          }
        consent: { type: boolean, description: Must be true. }
    AadhaarConfirmation:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/CodeInput' }
    Position:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Locality:
      type: object
      required: [name, district, state, lat, lng]
      properties:
        name: { type: string }
        district: { type: string, description: Empty when unknown. }
        state: { type: string }
        pincode: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    LocalityList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Locality' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Employer:
      type: object
      required: [id, name, verified]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        verified: { type: boolean }
    Job:
      type: object
      required:
        [
          id,
          employerId,
          employer,
          title,
          trade,
          description,
          dailyWage,
          lat,
          lng,
          locality,
          startDate,
          durationDays,
          status,
          createdAt,
          distanceKm,
        ]
      properties:
        id: { type: string, format: uuid }
        employerId: { type: string, format: uuid }
        employer: { $ref: '#/components/schemas/Employer' }
        title: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        description: { type: string }
        dailyWage: { type: integer }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        locality: { type: string }
        startDate: { type: string, format: date }
        durationDays: { type: integer }
        status: { $ref: '#/components/schemas/JobStatus' }
        createdAt: { type: string, format: date-time }
        distanceKm: { type: number, format: double }
        applicationStatus: { $ref: '#/components/schemas/ApplicationStatus' }
    JobList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JobCount:
      type: object
      required: [count, capped]
      properties:
        count: { type: integer }
        capped: { type: boolean, description: There are more jobs than count. }
    WageGuide:
      type: object
      required: [trade, medianWage, jobCount]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        medianWage:
          {
            type: integer,
            nullable: true,
            description: Null with fewer than 10 jobs or 3 employers.,
          }
        jobCount: { type: integer }
    Engagement:
      description: Present only when the worker is hired or has accepted an invitation.
      type: object
      required: [agreedWage, siteAddress, reportingTime, contactPhone, cancelled]
      properties:
        agreedWage:
          { type: integer, description: The daily wage at the moment of the hire or acceptance. }
        siteAddress: { type: string }
        reportingTime: { $ref: '#/components/schemas/ReportingTime' }
        contactPhone: { type: string }
        cancelled: { type: boolean, description: The job was cancelled before its last day. }
    Application:
      type: object
      required: [id, jobId, workerId, status, createdAt, job]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        workerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/Job' }
        engagement: { $ref: '#/components/schemas/Engagement' }
    ApplicationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Application' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Invitation:
      type: object
      required: [id, jobId, employerId, workerId, status, sentAt, expiresAt, job]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        employerId: { type: string, format: uuid }
        workerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        sentAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        respondedAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/Job' }
        engagement: { $ref: '#/components/schemas/Engagement' }
    InvitationList:
      type: object
      required: [items, nextCursor, pendingCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        pendingCount: { type: integer }
    InvitationReply:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [accepted, declined] }
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        text: { type: string, maxLength: 500 }
    Report:
      type: object
      required: [id, targetType, targetId, targetName, reason, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        targetName: { type: string, description: The job's title or the employer's name. }
        reason: { $ref: '#/components/schemas/ReportReason' }
        text: { type: string }
        status: { $ref: '#/components/schemas/ReportStatus' }
        createdAt: { type: string, format: date-time }
    ReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Block:
      type: object
      required: [employer, createdAt]
      properties:
        employer: { $ref: '#/components/schemas/Employer' }
        createdAt: { type: string, format: date-time }
    BlockList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NotificationType:
      type: string
      enum:
        [
          invitation,
          shortlisted,
          hired,
          rejected,
          job_cancelled,
          report_outcome,
          referral,
          job_alert,
        ]
    NotificationJob:
      type: object
      required: [id, title, trade, dailyWage, employerName]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        dailyWage: { type: integer, description: The agreed wage when the worker has one. }
        employerName: { type: string }
    Notification:
      type: object
      required: [id, type, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/NotificationJob' }
        reportStatus: { $ref: '#/components/schemas/ReportStatus' }
    NotificationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unreadCount: { type: integer }
    NotificationsRead:
      type: object
      additionalProperties: false
      required: [newestId]
      properties:
        newestId: { type: string, format: uuid }
    DeviceTokenInput:
      type: object
      additionalProperties: false
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { type: string, enum: [android, ios] }
    PushData:
      description: The data of a push message. It holds no personal data.
      type: object
      required: [notificationId, type]
      properties:
        notificationId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        jobId: { type: string, format: uuid }
    LiveResource:
      type: string
      enum:
        [jobs, applications, invitations, reports, notifications, wallet, profile, diary, session]
    LiveAuthentication:
      description: The first message that a client sends on the /live WebSocket.
      type: object
      required: [token]
      properties:
        token: { type: string }
    LiveUpdate:
      description: A server message on /live. The first has no resources and confirms the authentication.
      type: object
      required: [resources]
      properties:
        resources: { type: array, items: { $ref: '#/components/schemas/LiveResource' } }
    DayPortion:
      type: string
      enum: [full, half]
    PaymentKind:
      type: string
      enum: [payment, advance]
    DiaryEntryInput:
      type: object
      additionalProperties: false
      required: [title, employerName, trade, dailyWage]
      properties:
        title: { type: string, maxLength: 80, description: May be empty. }
        employerName: { type: string, maxLength: 80, description: May be empty. }
        trade: { $ref: '#/components/schemas/Trade' }
        dailyWage: { $ref: '#/components/schemas/DailyWage' }
    DiaryDayInput:
      type: object
      additionalProperties: false
      required: [portion]
      properties:
        portion: { $ref: '#/components/schemas/DayPortion' }
    DiaryPaymentInput:
      type: object
      additionalProperties: false
      required: [kind, amount, date]
      properties:
        kind: { $ref: '#/components/schemas/PaymentKind' }
        amount: { type: integer, minimum: 1, maximum: 999999 }
        date: { type: string, format: date }
    DiaryDay:
      type: object
      required: [date, portion]
      properties:
        date: { type: string, format: date }
        portion: { $ref: '#/components/schemas/DayPortion' }
    DiaryPayment:
      type: object
      required: [id, kind, amount, date]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PaymentKind' }
        amount: { type: integer }
        date: { type: string, format: date }
    DiaryEntry:
      type: object
      required: [id, title, employerName, trade, dailyWage, createdAt, days, payments]
      properties:
        id: { type: string, format: uuid }
        jobId:
          {
            type: string,
            format: uuid,
            description: Set when a hire or an accepted invitation opened the entry.,
          }
        title: { type: string }
        employerName: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        dailyWage: { type: integer }
        createdAt: { type: string, format: date-time }
        days: { type: array, items: { $ref: '#/components/schemas/DiaryDay' } }
        payments: { type: array, items: { $ref: '#/components/schemas/DiaryPayment' } }
    DiaryEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DiaryEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    EmployerInput:
      type: object
      additionalProperties: false
      required: [phone, name]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        name: { type: string, minLength: 1, maxLength: 80 }
        verified:
          {
            type: boolean,
            description: Defaults to false for a new employer and is unchanged for an existing one.,
          }
    ProfessionalInput:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
    Professional:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    JobInput:
      type: object
      additionalProperties: false
      required: [employerId, title, trade, dailyWage, lat, lng, locality, startDate, durationDays]
      properties:
        employerId: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 80 }
        trade: { $ref: '#/components/schemas/Trade' }
        description: { type: string, maxLength: 1000 }
        dailyWage: { $ref: '#/components/schemas/DailyWage' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locality: { type: string, minLength: 1, maxLength: 100 }
        startDate: { type: string, format: date }
        durationDays: { type: integer, minimum: 1, maximum: 365 }
        siteAddress: { type: string, minLength: 1, maxLength: 200 }
        reportingTime: { $ref: '#/components/schemas/ReportingTime' }
        contactPhone: { $ref: '#/components/schemas/PhoneInput' }
    JobUpdate:
      description: Only the given fields change. A job that is not open cannot be reopened.
      type: object
      additionalProperties: false
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        trade: { $ref: '#/components/schemas/Trade' }
        description: { type: string, maxLength: 1000 }
        dailyWage: { $ref: '#/components/schemas/DailyWage' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        locality: { type: string, minLength: 1, maxLength: 100 }
        startDate: { type: string, format: date }
        durationDays: { type: integer, minimum: 1, maximum: 365 }
        siteAddress: { type: string, minLength: 1, maxLength: 200 }
        reportingTime: { $ref: '#/components/schemas/ReportingTime' }
        contactPhone: { $ref: '#/components/schemas/PhoneInput' }
        status: { type: string, enum: [open, filled, closed] }
    PartnerJob:
      type: object
      required:
        [
          id,
          employerId,
          title,
          trade,
          description,
          dailyWage,
          lat,
          lng,
          locality,
          startDate,
          durationDays,
          status,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        employerId: { type: string, format: uuid }
        title: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        description: { type: string }
        dailyWage: { type: integer }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        locality: { type: string }
        startDate: { type: string, format: date }
        durationDays: { type: integer }
        siteAddress: { type: string }
        reportingTime: { $ref: '#/components/schemas/ReportingTime' }
        contactPhone: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        createdAt: { type: string, format: date-time }
    PartnerJobList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PartnerJob' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Candidate:
      type: object
      required: [workerId]
      properties:
        workerId: { type: string, format: uuid }
    CandidateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Candidate' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    InvitationInput:
      type: object
      additionalProperties: false
      required: [workerId]
      properties:
        workerId: { type: string, format: uuid }
    PartnerInvitation:
      type: object
      required: [id, jobId, workerId, status, sentAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        workerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        sentAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        respondedAt: { type: string, format: date-time }
    ApplicationUpdate:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [shortlisted, hired, rejected] }
    PartnerApplication:
      type: object
      required: [id, jobId, workerId, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        workerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        agreedWage: { type: integer }
        createdAt: { type: string, format: date-time }
    JobWorker:
      description: The fields from name to phone are present only when the disclosure rule allows them.
      type: object
      required: [workerId]
      properties:
        workerId: { type: string, format: uuid }
        applicationId: { type: string, format: uuid }
        applicationStatus: { $ref: '#/components/schemas/ApplicationStatus' }
        invitationId: { type: string, format: uuid }
        invitationStatus: { $ref: '#/components/schemas/InvitationStatus' }
        name: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        aadhaarVerified: { type: boolean }
        phone: { type: string }
    JobWorkerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobWorker' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ModerationReport:
      type: object
      required: [id, targetType, targetId, targetName, employerId, reason, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporterId:
          {
            type: string,
            format: uuid,
            description: Absent after the reporter has deleted the account.,
          }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        targetName: { type: string }
        employerId:
          {
            type: string,
            format: uuid,
            description: The reported employer or the reported job's employer.,
          }
        reason: { $ref: '#/components/schemas/ReportReason' }
        text: { type: string }
        status: { $ref: '#/components/schemas/ReportStatus' }
        createdAt: { type: string, format: date-time }
    ModerationReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationReport' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ReportModeration:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [reviewed, actioned] }
    JobModeration:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [closed, removed] }
    UserModeration:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [active, suspended] }
    ModeratedUser:
      type: object
      required: [id, appKind, status]
      properties:
        id: { type: string, format: uuid }
        appKind: { $ref: '#/components/schemas/AppKind' }
        status: { type: string, enum: [active, suspended] }
