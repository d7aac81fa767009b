# Every operation here and in moderationDecisions.yaml needs the moderator role.
paths:
  /moderation/counts:
    get:
      operationId: getQueueCounts
      summary: Count the items in each queue
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/QueueCounts' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/claims:
    get:
      operationId: listPendingClaims
      summary: List the pending claims
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/PendingClaimPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/reports:
    get:
      operationId: listOpenReports
      summary: List the open reports, grouped by place and reason
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, urgent groups first and then oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/ReportGroupPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/photos:
    get:
      operationId: listPendingPhotos
      summary: List the pending photos
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/ModeratedPhotoPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/flags:
    get:
      operationId: listOpenFlags
      summary: List the flagged reviews and photos
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/FlaggedContentPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/certificates:
    get:
      operationId: listPendingCertificates
      summary: List the pending certificates
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/PendingCertificatePage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/suggestions:
    get:
      operationId: listPendingSuggestions
      summary: List the suggested places
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/PendingSuggestionPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/suggestions/{id}:
    get:
      operationId: getPendingSuggestion
      summary: Get a suggestion with the places that it may duplicate
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The suggestion.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/SuggestionWithDuplicates' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/product-submissions:
    get:
      operationId: listProductSubmissions
      summary: List the ingredient texts read from photos
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, oldest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/ProductSubmissionPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/decisions:
    get:
      operationId: listDecisions
      summary: List the recorded decisions
      parameters:
        - { name: placeId, in: query, schema: { $ref: './common.yaml#/schemas/Uuid' } }
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, newest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/DecisionPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/suspensions:
    get:
      operationId: listSuspensions
      summary: List the suspended members
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, newest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/SuspensionPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/unlisted-places:
    get:
      operationId: listUnlistedPlaces
      summary: List the closed and hidden places that are not merged
      parameters:
        - $ref: './common.yaml#/parameters/Query'
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, last changed first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/UnlistedPlacePage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/places/{id}:
    get:
      operationId: getModeratedPlace
      summary: Get a place in any status, with its owner and likely duplicates
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The place.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/ModeratedPlace' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/places/{id}/reviews:
    get:
      operationId: listModeratedReviews
      summary: List a place's reviews in any status
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - { name: status, in: query, schema: { type: string, enum: [visible, hidden] } }
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, newest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/ModeratedReviewPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /moderation/places/{id}/photos:
    get:
      operationId: listModeratedPhotos
      summary: List a place's photos in any status
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - { name: status, in: query, schema: { type: string, enum: [visible, hidden] } }
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page, newest first.
          content:
            application/json:
              schema: { $ref: './moderationItems.yaml#/schemas/ModeratedPhotoPage' }
        default: { $ref: './common.yaml#/responses/Error' }
