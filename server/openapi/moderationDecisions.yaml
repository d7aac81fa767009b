# A decision on an item that another moderator has decided gets 409 already_decided, or
# stale_version for a place. A moderator with an interest in the outcome gets 403 own_item.
paths:
  /moderation/claims/{id}/decisions:
    post:
      operationId: decideClaim
      summary: Approve or reject a claim
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ClaimDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/reports/{id}/decisions:
    post:
      operationId: decideReport
      summary: Decide a report and the earlier ones of its place and reason
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReportDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/photos/{id}/decisions:
    post:
      operationId: decidePhoto
      summary: Approve, reject, hide or restore a photo
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PhotoDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/reviews/{id}/decisions:
    post:
      operationId: decideReview
      summary: Hide or restore a review
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReviewDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/replies/{id}/decisions:
    post:
      operationId: removeReply
      summary: Remove the owner's reply from the review `id`, which itself stays
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReplyRemoval' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/flags/{id}/decisions:
    post:
      operationId: decideFlag
      summary: Hide or keep flagged content, which decides all of its flags
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/FlagDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/certificates/{id}/decisions:
    post:
      operationId: decideCertificate
      summary: Verify, reject or revoke a certificate
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CertificateDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/suggestions/{id}/decisions:
    post:
      operationId: decideSuggestion
      summary: Add a suggested place, with optional corrections, or reject it
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/SuggestionDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/product-submissions/{id}/decisions:
    post:
      operationId: decideProductSubmission
      summary: Publish an ingredient text, with optional corrections, or reject it
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ProductSubmissionDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/products/{id}/decisions:
    post:
      operationId: withdrawProduct
      summary: Withdraw the approved ingredient text of the barcode `id`
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, pattern: '^[0-9]{8,14}$' } }
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ProductDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/places/{id}/decisions:
    post:
      operationId: decidePlace
      summary: Close, hide or reopen a place, or revoke its ownership
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PlaceDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/places/{id}/corrections:
    post:
      operationId: correctPlace
      summary: Correct a place's names, category, address and position
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PlaceCorrection' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/places/{id}/merges:
    post:
      operationId: mergePlace
      summary: Merge this duplicate into the place `targetId`
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PlaceMerge' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/members/{id}/decisions:
    post:
      operationId: decideMember
      summary: Suspend a member or lift the suspension
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/MemberDecision' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Reason: { type: string, maxLength: 500, pattern: '\S' }
  PlaceFields:
    type: object
    additionalProperties: false
    required: [name, nameAr, category, address, lat, lng]
    properties:
      name: { type: string, maxLength: 120, description: May be empty only for a mosque. }
      nameAr: { type: string, maxLength: 120 }
      category: { $ref: './places.yaml#/schemas/Category' }
      address: { type: string, maxLength: 200 }
      lat: { $ref: './common.yaml#/schemas/Latitude' }
      lng: { $ref: './common.yaml#/schemas/Longitude' }
  ClaimDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [approve_claim, reject_claim] }
      reason: { $ref: '#/schemas/Reason' }
  ReportDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [uphold_report, dismiss_report] }
      reason: { $ref: '#/schemas/Reason' }
  PhotoDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [approve_photo, reject_photo, hide_photo, restore_photo] }
      reason: { $ref: '#/schemas/Reason' }
  ReviewDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [hide_review, restore_review] }
      reason: { $ref: '#/schemas/Reason' }
  ReplyRemoval:
    type: object
    additionalProperties: false
    required: [action, reason, replyText]
    properties:
      action: { type: string, enum: [remove_reply] }
      reason: { $ref: '#/schemas/Reason' }
      replyText:
        type: string
        maxLength: 1000
        description: The reply that the moderator read. One that was edited since gives 409.
  FlagDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [uphold_flag, dismiss_flag] }
      reason: { $ref: '#/schemas/Reason' }
  CertificateDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [verify_certificate, reject_certificate, revoke_certificate] }
      reason: { $ref: '#/schemas/Reason' }
  SuggestionDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [approve_suggestion, reject_suggestion] }
      reason: { $ref: '#/schemas/Reason' }
      place: { $ref: '#/schemas/PlaceFields' }
  ProductSubmissionDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [approve_product, reject_product] }
      reason: { $ref: '#/schemas/Reason' }
      name: { type: string, maxLength: 120 }
      ingredientsText: { type: string, maxLength: 10000, pattern: '\S' }
  ProductDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [withdraw_product] }
      reason: { $ref: '#/schemas/Reason' }
  PlaceDecision:
    type: object
    additionalProperties: false
    required: [action, reason, version]
    properties:
      action: { type: string, enum: [close_place, hide_place, reopen_place, revoke_ownership] }
      reason: { $ref: '#/schemas/Reason' }
      version: { type: integer, minimum: 1, maximum: 2147483647 }
  PlaceCorrection:
    type: object
    additionalProperties: false
    required: [action, reason, version, place]
    properties:
      action: { type: string, enum: [edit_place] }
      reason: { $ref: '#/schemas/Reason' }
      version: { type: integer, minimum: 1, maximum: 2147483647 }
      place: { $ref: '#/schemas/PlaceFields' }
  PlaceMerge:
    type: object
    additionalProperties: false
    required: [action, reason, version, targetId]
    properties:
      action: { type: string, enum: [merge_place] }
      reason: { $ref: '#/schemas/Reason' }
      version: { type: integer, minimum: 1, maximum: 2147483647 }
      targetId: { $ref: './common.yaml#/schemas/Uuid' }
  MemberDecision:
    type: object
    additionalProperties: false
    required: [action, reason]
    properties:
      action: { type: string, enum: [suspend_member, lift_suspension] }
      reason: { $ref: '#/schemas/Reason' }
