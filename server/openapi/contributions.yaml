paths:
  /places/{id}/confirmations:
    get:
      operationId: getConfirmations
      summary: Get a place's halal confirmations
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The current state.
          content:
            application/json:
              schema: { $ref: '#/schemas/Confirmations' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: confirmHalal
      summary: Confirm that a food place is halal
      description: >
        Only for a restaurant, bakery or butcher (422), never by its owner (403), and 60 an hour.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The caller had already confirmed.
          content:
            application/json:
              schema: { $ref: '#/schemas/Confirmations' }
        '201':
          description: The confirmation was added.
          content:
            application/json:
              schema: { $ref: '#/schemas/Confirmations' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: withdrawConfirmation
      summary: Withdraw the caller's confirmation, if there is one
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/schemas/Confirmations' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/reports:
    post:
      operationId: createReport
      summary: Report wrong information
      description: >
        A member has one open report per place and reason (409), and can send 30 an hour. Open
        reports of 'closed' by three members flag the place for the moderators.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReportInput' }
      responses:
        '201':
          description: The open report.
          content:
            application/json:
              schema: { $ref: '#/schemas/Report' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/reports:
    get:
      operationId: listOwnReports
      summary: List the caller's reports with their outcome, newest first
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page of reports.
          content:
            application/json:
              schema: { $ref: '#/schemas/ReportPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /suggestions:
    post:
      operationId: createSuggestion
      summary: Suggest a new place to the moderators
      description: The position must be in a covered country (422). A member can send 30 a day.
      parameters:
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/SuggestionInput' }
      responses:
        '201':
          description: The pending suggestion.
          content:
            application/json:
              schema: { $ref: '#/schemas/Suggestion' }
        default: { $ref: './common.yaml#/responses/Error' }

  /suggestions/duplicates:
    get:
      operationId: listLikelyDuplicates
      summary: List the places that a suggestion may duplicate
      description: >
        Places of the category within 150 m, and places that match the name within 1,000 m.
      security: []
      parameters:
        - $ref: './common.yaml#/parameters/Lat'
        - $ref: './common.yaml#/parameters/Lng'
        - name: category
          in: query
          required: true
          schema: { $ref: './places.yaml#/schemas/Category' }
        - name: name
          in: query
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 120 }
      responses:
        '200':
          description: At most 5 places, nearest first.
          content:
            application/json:
              schema: { $ref: '#/schemas/LikelyDuplicates' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/suggestions:
    get:
      operationId: listOwnSuggestions
      summary: List the caller's suggestions with their outcome, newest first
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page of suggestions.
          content:
            application/json:
              schema: { $ref: '#/schemas/SuggestionPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/favourites:
    get:
      operationId: listFavourites
      summary: List the caller's favourites with their details, newest first
      responses:
        '200':
          description: At most 50 places. Offers and announcements that start later are included.
          content:
            application/json:
              schema: { $ref: '#/schemas/Favourites' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/favourites/{id}:
    put:
      operationId: addFavourite
      summary: Add a place to the favourites
      description: A member has at most 50 favourites (409).
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: removeFavourite
      summary: Remove a place from the favourites
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  PlaceLabel:
    type: object
    description: Enough of a place to name it in a list.
    additionalProperties: false
    required: [id, name, nameAr, category, city, status]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string, nullable: true }
      nameAr: { type: string, nullable: true }
      category: { $ref: './places.yaml#/schemas/Category' }
      city: { type: string }
      status: { type: string, enum: [active, closed, hidden] }

  Confirmations:
    type: object
    additionalProperties: false
    required: [isConfirmed, confirmationCount, halalStatus]
    properties:
      isConfirmed: { type: boolean, description: Whether the caller has confirmed. }
      confirmationCount: { type: integer }
      halalStatus:
        type: string
        nullable: true
        enum: [certified, community_confirmed, unverified, null]

  ReportReason: { type: string, enum: [closed, wrong_hours, wrong_location, not_halal, other] }
  ReportInput:
    type: object
    additionalProperties: false
    required: [reason]
    properties:
      reason: { $ref: '#/schemas/ReportReason' }
      note: { type: string, maxLength: 500 }
  Report:
    type: object
    additionalProperties: false
    required: [id, placeId, place, reason, note, status, decisionReason, decidedAt, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      placeId: { $ref: './common.yaml#/schemas/Uuid' }
      place: { $ref: '#/schemas/PlaceLabel' }
      reason: { $ref: '#/schemas/ReportReason' }
      note: { type: string }
      status: { type: string, enum: [open, resolved, rejected] }
      decisionReason: { type: string, nullable: true }
      decidedAt: { type: string, format: date-time, nullable: true }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ReportPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Report' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  SuggestionInput:
    type: object
    additionalProperties: false
    required: [name, category, address, lat, lng]
    properties:
      name: { type: string, maxLength: 120, pattern: '\S' }
      category: { $ref: './places.yaml#/schemas/Category' }
      address: { type: string, maxLength: 200, pattern: '\S' }
      lat: { $ref: './common.yaml#/schemas/Latitude' }
      lng: { $ref: './common.yaml#/schemas/Longitude' }
      phone: { type: string, maxLength: 30 }
      website: { type: string, maxLength: 300 }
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
      note: { type: string, maxLength: 500 }
  Suggestion:
    type: object
    additionalProperties: false
    required: [id, name, category, address, status, placeId, decisionReason, decidedAt, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      category: { $ref: './places.yaml#/schemas/Category' }
      address: { type: string }
      status: { type: string, enum: [pending, approved, rejected] }
      placeId: { type: string, nullable: true, description: The place that approval created. }
      decisionReason: { type: string, nullable: true }
      decidedAt: { type: string, format: date-time, nullable: true }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  SuggestionPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Suggestion' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
  LikelyDuplicates:
    type: object
    additionalProperties: false
    required: [items]
    properties:
      items: { type: array, items: { $ref: './places.yaml#/schemas/NearbyPlace' } }

  Favourites:
    type: object
    additionalProperties: false
    required: [items]
    properties:
      items: { type: array, items: { $ref: './places.yaml#/schemas/Place' } }
