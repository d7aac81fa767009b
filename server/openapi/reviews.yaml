paths:
  /places/{id}/reviews:
    get:
      operationId: listPlaceReviews
      summary: List a place's visible reviews, newest first
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - name: unanswered
          in: query
          description: Only reviews without an owner reply.
          schema: { type: boolean }
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page, without the reviews of members whom the caller has blocked.
          content:
            application/json:
              schema: { $ref: '#/schemas/ReviewPage' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createReview
      summary: Review a place
      description: >
        One per member and place (409), never by the place's owner (403), and 30 an hour. A review
        that follows the member's deleted hidden review of the place is hidden too.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReviewInput' }
      responses:
        '201':
          description: The new review.
          content:
            application/json:
              schema: { $ref: '#/schemas/Review' }
        default: { $ref: './common.yaml#/responses/Error' }

  /reviews/{id}:
    put:
      operationId: updateReview
      summary: Edit the caller's review
      description: A hidden review stays hidden. Without photoKeys the photos stay as they are.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ReviewInput' }
      responses:
        '200':
          description: The edited review.
          content:
            application/json:
              schema: { $ref: '#/schemas/Review' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteReview
      summary: Delete the caller's review and its photos, if it exists
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/reviews:
    get:
      operationId: listOwnReviews
      summary: List the caller's reviews in any status, newest first
      parameters:
        - name: placeId
          in: query
          description: Only the review of this place.
          schema: { $ref: './common.yaml#/schemas/Uuid' }
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page of reviews.
          content:
            application/json:
              schema: { $ref: '#/schemas/OwnReviewPage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/photos:
    get:
      operationId: listPlacePhotos
      summary: List a place's visible photos and the caller's own, newest first
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page, without the photos of members whom the caller has blocked.
          content:
            application/json:
              schema: { $ref: '#/schemas/PhotoPage' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: addPlacePhotos
      summary: Add uploads to a place as pending photos
      description: A key that was added before is ignored, so a retry is safe.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PhotosInput' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /photos/{id}:
    delete:
      operationId: deletePhoto
      summary: Delete the caller's photo, if it exists
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  PhotoKeys:
    type: array
    description: Keys of the caller's own uploads from POST /media.
    maxItems: 5
    uniqueItems: true
    items: { $ref: './common.yaml#/schemas/Uuid' }
  ReviewInput:
    type: object
    additionalProperties: false
    required: [rating, text]
    properties:
      rating: { type: integer, minimum: 1, maximum: 5 }
      text:
        type: string
        description: Counted in Unicode code points. Outer spaces are removed and do not count.
        minLength: 10
        maxLength: 1000
      photoKeys: { $ref: '#/schemas/PhotoKeys' }
  PhotosInput:
    type: object
    additionalProperties: false
    required: [photoKeys]
    properties:
      photoKeys: { $ref: '#/schemas/PhotoKeys' }

  Photo:
    type: object
    description: Only its uploader receives a pending or hidden photo.
    required: [id, key, status, hiddenReason]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      key: { $ref: './common.yaml#/schemas/Uuid' }
      status: { type: string, enum: [pending, visible, hidden] }
      hiddenReason: { type: string, nullable: true }
  Authorship:
    type: object
    description: There is no author id, which would let a reader follow a member across places.
    required: [authorName, isOwn, createdAt]
    properties:
      authorName: { type: string }
      isOwn: { type: boolean }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  PlacePhoto:
    allOf:
      - $ref: '#/schemas/Photo'
      - $ref: '#/schemas/Authorship'
  Review:
    allOf:
      - $ref: '#/schemas/Authorship'
      - type: object
        required:
          [
            id,
            placeId,
            rating,
            text,
            photoKeys,
            photos,
            status,
            hiddenReason,
            ownerReply,
            replyAt,
            editedAt,
          ]
        properties:
          id: { $ref: './common.yaml#/schemas/Uuid' }
          placeId: { $ref: './common.yaml#/schemas/Uuid' }
          rating: { type: integer }
          text: { type: string }
          photoKeys: { type: array, items: { $ref: './common.yaml#/schemas/Uuid' } }
          photos: { type: array, items: { $ref: '#/schemas/Photo' } }
          status: { type: string, enum: [visible, hidden] }
          hiddenReason: { type: string, nullable: true }
          ownerReply: { type: string, nullable: true }
          replyAt: { type: string, format: date-time, nullable: true }
          replyRemovalReason:
            type: string
            nullable: true
            description: Why a moderator removed the reply. Only its author gets it.
          editedAt: { type: string, format: date-time, nullable: true }
  OwnReview:
    allOf:
      - $ref: '#/schemas/Review'
      - type: object
        required: [place]
        properties:
          place: { $ref: './contributions.yaml#/schemas/PlaceLabel' }

  ReviewPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Review' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
  OwnReviewPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/OwnReview' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
  PhotoPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/PlacePhoto' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
