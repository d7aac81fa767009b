paths:
  /places/{id}/claims:
    post:
      operationId: createClaim
      summary: Claim a place
      description: At most 20 requests a day. 409 when the place is owned or has a pending claim.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewClaim' }
      responses:
        '201':
          description: The pending claim.
          content:
            application/json:
              schema: { $ref: '#/schemas/Claim' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/claim-status:
    get:
      operationId: getClaimStatus
      summary: Tell whether the member can claim a place
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The place's state and the member's latest claim on it.
          content:
            application/json:
              schema: { $ref: '#/schemas/ClaimStatus' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/ownership:
    get:
      operationId: getOwnership
      summary: List the member's places and claims
      responses:
        '200':
          description: The owner dashboard.
          content:
            application/json:
              schema: { $ref: '#/schemas/Ownership' }
        default: { $ref: './common.yaml#/responses/Error' }

  /reviews/{id}/reply:
    post:
      operationId: createReply
      summary: Reply to a review as the owner
      description: 409 reply_exists, with the reply as details.ownerReply, when the review has one.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReplyText' }
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/schemas/Reply' }
        default: { $ref: './common.yaml#/responses/Error' }
    put:
      operationId: updateReply
      summary: Edit the owner's reply
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReplyText' }
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/schemas/Reply' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  ClaimRole: { type: string, enum: [owner, manager, board_member, imam, other] }
  NewClaim:
    type: object
    additionalProperties: false
    required: [role, proofKey]
    properties:
      role: { $ref: '#/schemas/ClaimRole' }
      proofKey: { $ref: './common.yaml#/schemas/Uuid' }
  Claim:
    type: object
    additionalProperties: false
    required: [id, place, role, status, decisionReason, decidedAt, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      place:
        type: object
        additionalProperties: false
        required: [id, name, nameAr, category, city]
        properties:
          id: { $ref: './common.yaml#/schemas/Uuid' }
          name: { type: string, nullable: true }
          nameAr: { type: string, nullable: true }
          category: { $ref: './places.yaml#/schemas/Category' }
          city: { type: string }
      role: { $ref: '#/schemas/ClaimRole' }
      status: { type: string, enum: [pending, approved, rejected] }
      decisionReason: { type: string, nullable: true, description: Given only for a rejection. }
      decidedAt: { type: string, format: date-time, nullable: true }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ClaimStatus:
    type: object
    additionalProperties: false
    required: [state]
    properties:
      state:
        type: string
        enum: [available, pending, pending_by_other, owned, owned_by_other]
      claim: { $ref: '#/schemas/Claim' }

  Attention:
    type: object
    additionalProperties: false
    required: [unansweredReviewCount, certificateEndsOn, isCertificateRejected, timetableEndsOn]
    properties:
      unansweredReviewCount: { type: integer }
      certificateEndsOn:
        type: string
        format: date
        nullable: true
        description: Set from 30 days before the certificate expires, until a renewal is submitted.
      isCertificateRejected:
        type: boolean
        description: Whether the latest certificate was rejected or revoked.
      timetableEndsOn:
        type: string
        format: date
        nullable: true
        description: Set from 14 days before to 30 days after the last published day.
  OwnedPlace:
    allOf:
      - $ref: './places.yaml#/schemas/PlaceSummary'
      - type: object
        required: [attention]
        properties:
          attention: { $ref: '#/schemas/Attention' }
  Ownership:
    type: object
    additionalProperties: false
    required: [places, claims]
    properties:
      places:
        type: array
        description: By name.
        maxItems: 100
        items: { $ref: '#/schemas/OwnedPlace' }
      claims:
        type: array
        description: Pending claims first, then the newest.
        maxItems: 50
        items: { $ref: '#/schemas/Claim' }

  ReplyText:
    type: object
    additionalProperties: false
    required: [text]
    properties:
      text: { type: string, maxLength: 1000, pattern: '\S' }
  Reply:
    type: object
    additionalProperties: false
    required: [ownerReply, replyAt]
    properties:
      ownerReply: { type: string }
      replyAt: { $ref: './common.yaml#/schemas/Timestamp' }
