# The owner and moderators edit a listing. Each edit replaces one section, and gets 409
# stale_version unless `version` is the place's current one.
paths:
  /places/{id}/listing:
    get:
      operationId: getListing
      summary: Get a place for editing
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The place with all its offers and announcements, whatever their dates.
          content:
            application/json:
              schema: { $ref: '#/schemas/Listing' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/hours:
    put:
      operationId: saveHours
      summary: Replace the opening hours
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/HoursEdit' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/details:
    put:
      operationId: saveDetails
      summary: Replace phone, website, languages and facilities
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/DetailsEdit' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/menu:
    put:
      operationId: saveMenu
      summary: Replace the menu of a restaurant, bakery or butcher
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/MenuEdit' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/offers:
    put:
      operationId: saveOffers
      summary: Replace the offers
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/OffersEdit' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/announcements:
    put:
      operationId: saveAnnouncements
      summary: Replace a mosque's announcements
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AnnouncementsEdit' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/certificate:
    put:
      operationId: submitCertificate
      summary: Submit a halal certificate for verification, as the owner
      description: Replaces a pending certificate. A verified one counts until this one is verified.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CertificateEdit' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Listing:
    allOf:
      - $ref: './places.yaml#/schemas/Place'
      - type: object
        required: [attention, certificates]
        properties:
          attention: { $ref: './ownership.yaml#/schemas/Attention' }
          certificates:
            type: array
            description: The latest certificate, then the verified one if that is another.
            maxItems: 2
            items: { $ref: '#/schemas/SubmittedCertificate' }
  SubmittedCertificate:
    type: object
    additionalProperties: false
    required: [id, issuer, validUntil, imageKey, status, decisionReason]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      issuer: { type: string }
      validUntil: { $ref: './common.yaml#/schemas/Date' }
      imageKey: { type: string, nullable: true }
      status: { type: string, enum: [pending, verified, rejected, revoked] }
      decisionReason: { type: string, nullable: true, description: Why it was rejected or revoked. }

  ListingVersion: { type: integer, minimum: 1 }
  CorrectionReason:
    type: string
    description: Recorded in the moderation log when the editor is not the owner.
    maxLength: 500
  HoursEdit:
    type: object
    additionalProperties: false
    required: [version, hours]
    properties:
      version: { $ref: '#/schemas/ListingVersion' }
      reason: { $ref: '#/schemas/CorrectionReason' }
      hours: { $ref: './places.yaml#/schemas/WeeklyHours' }
  DetailsEdit:
    type: object
    additionalProperties: false
    required: [version, phone, website, languages, facilities]
    properties:
      version: { $ref: '#/schemas/ListingVersion' }
      reason: { $ref: '#/schemas/CorrectionReason' }
      phone: { type: string, nullable: true, maxLength: 30 }
      website: { type: string, nullable: true, maxLength: 300 }
      languages:
        type: array
        maxItems: 20
        uniqueItems: true
        items: { $ref: './places.yaml#/schemas/SpokenLanguage' }
      facilities:
        type: array
        maxItems: 4
        uniqueItems: true
        items: { $ref: './places.yaml#/schemas/Facility' }
  MenuEdit:
    type: object
    additionalProperties: false
    required: [version, menu]
    properties:
      version: { $ref: '#/schemas/ListingVersion' }
      reason: { $ref: '#/schemas/CorrectionReason' }
      menu:
        type: array
        maxItems: 200
        items:
          type: object
          additionalProperties: false
          required: [name]
          properties:
            name: { type: string, maxLength: 80, pattern: '\S' }
            price: { type: number, nullable: true, minimum: 0, maximum: 9999.99 }
            note: { type: string, nullable: true, maxLength: 200 }
  OffersEdit:
    type: object
    additionalProperties: false
    required: [version, offers]
    properties:
      version: { $ref: '#/schemas/ListingVersion' }
      reason: { $ref: '#/schemas/CorrectionReason' }
      offers:
        type: array
        maxItems: 20
        items:
          type: object
          additionalProperties: false
          required: [title, validFrom, validTo]
          properties:
            title: { type: string, maxLength: 80, pattern: '\S' }
            validFrom: { $ref: './common.yaml#/schemas/Date' }
            validTo: { $ref: './common.yaml#/schemas/Date' }
  AnnouncementsEdit:
    type: object
    additionalProperties: false
    required: [version, announcements]
    properties:
      version: { $ref: '#/schemas/ListingVersion' }
      reason: { $ref: '#/schemas/CorrectionReason' }
      announcements:
        type: array
        maxItems: 20
        items:
          type: object
          additionalProperties: false
          required: [title, body, startsAt, expiresAt]
          properties:
            title: { type: string, maxLength: 80, pattern: '\S' }
            body: { type: string, maxLength: 1000 }
            startsAt: { $ref: './common.yaml#/schemas/Date' }
            expiresAt: { $ref: './common.yaml#/schemas/Date' }
  CertificateEdit:
    type: object
    additionalProperties: false
    required: [version, issuer, validUntil, imageKey]
    properties:
      version: { $ref: '#/schemas/ListingVersion' }
      issuer: { type: string, maxLength: 120, pattern: '\S' }
      validUntil: { $ref: './common.yaml#/schemas/Date' }
      imageKey: { $ref: './common.yaml#/schemas/Uuid' }
