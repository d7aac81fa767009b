paths:
  /reviews/{id}/flags:
    post:
      operationId: flagReview
      summary: Flag another member's review for the moderators
      description: Repeating it changes nothing. A member can flag or block 60 times an hour.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/FlagInput' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /photos/{id}/flags:
    post:
      operationId: flagPhoto
      summary: Flag another member's photo for the moderators
      description: Repeating it changes nothing. A member can flag or block 60 times an hour.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/FlagInput' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/blocks:
    get:
      operationId: listBlocks
      summary: List the members whom the caller has blocked, newest first
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page of blocks.
          content:
            application/json:
              schema: { $ref: '#/schemas/BlockPage' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: blockMember
      summary: Hide everything by the author of a review or photo from the caller
      description: Repeating it changes nothing. A member can flag or block 60 times an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/BlockInput' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/blocks/{id}:
    delete:
      operationId: deleteBlock
      summary: Lift the caller's block, if it exists
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  FlagInput:
    type: object
    additionalProperties: false
    required: [reason]
    properties:
      reason: { type: string, enum: [offensive, spam, privacy, other] }
  BlockInput:
    type: object
    additionalProperties: false
    minProperties: 1
    maxProperties: 1
    properties:
      reviewId: { $ref: './common.yaml#/schemas/Uuid' }
      photoId: { $ref: './common.yaml#/schemas/Uuid' }
  Block:
    type: object
    additionalProperties: false
    required: [id, displayName, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      displayName: { type: string }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  BlockPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Block' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
