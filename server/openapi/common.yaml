parameters:
  Id: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Uuid' } }
  Lat: { name: lat, in: query, required: true, schema: { $ref: '#/schemas/Latitude' } }
  Lng: { name: lng, in: query, required: true, schema: { $ref: '#/schemas/Longitude' } }
  Query:
    name: q
    in: query
    allowReserved: true
    allowEmptyValue: true
    schema: { type: string, maxLength: 100 }
  Cursor:
    name: cursor
    in: query
    description: The nextCursor of the previous page. A page has at most 20 items.
    schema: { type: string, minLength: 1, maxLength: 200 }
  IdempotencyKey:
    name: idempotency-key
    in: header
    description: A retry with the same key within 24 hours returns the first request's result.
    schema: { $ref: '#/schemas/Uuid' }

responses:
  NoContent:
    description: Done.
  Error:
    description: The request failed.
    content:
      application/json:
        schema: { $ref: '#/schemas/Error' }

schemas:
  Uuid: { type: string, format: uuid }
  Date: { type: string, format: date, pattern: '^2[0-9]{3}-' }
  Timestamp: { type: string, format: date-time }
  ClockTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
  Latitude: { type: number, minimum: -90, maximum: 90 }
  Longitude: { type: number, minimum: -180, maximum: 180 }
  Country: { type: string, pattern: '^[A-Z]{2}$' }
  UiLanguage: { type: string, enum: [en, ar, tr, nl, fr, de] }
  NextCursor: { type: string, nullable: true }
  Error:
    type: object
    additionalProperties: false
    required: [error]
    properties:
      error:
        type: object
        additionalProperties: false
        required: [code, message]
        properties:
          code: { type: string, description: A stable identifier that the app translates. }
          message: { type: string, description: Technical English for developers. }
          details: { type: object, additionalProperties: true }
