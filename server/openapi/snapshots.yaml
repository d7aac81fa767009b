paths:
  /snapshot:
    get:
      operationId: getSnapshot
      summary: Get the places within 25 km for offline use
      description: At most 3,000 places and 1.9 MB, with mosques first and then the nearest.
      security: []
      parameters:
        - $ref: './common.yaml#/parameters/Lat'
        - $ref: './common.yaml#/parameters/Lng'
        - { name: if-none-match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The snapshot, with an ETag header.
          content:
            application/json:
              schema: { $ref: '#/schemas/Snapshot' }
        '304':
          description: The snapshot with that ETag is still current.
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Snapshot:
    type: object
    additionalProperties: false
    required: [items, isTruncated]
    properties:
      items: { type: array, maxItems: 3000, items: { $ref: '#/schemas/SnapshotPlace' } }
      isTruncated: { type: boolean, description: Whether a cap left places out. }
  SnapshotPlace:
    type: object
    description: A Place without the fields that have their default value; see domain/snapshotPlace.js.
    additionalProperties: true
    required: [id, category, lat, lng, timeZone, searchText]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      category: { $ref: './places.yaml#/schemas/Category' }
      lat: { $ref: './common.yaml#/schemas/Latitude' }
      lng: { $ref: './common.yaml#/schemas/Longitude' }
      timeZone: { type: string }
      searchText: { type: string, description: The normalized words that find the place. }
