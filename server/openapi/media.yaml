paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Upload an image, or a PDF as proof
      description: >
        A JPEG or PNG of at most 8 MB and 50 megapixels is stored as an upright JPEG of at most
        1,600 px, without metadata. A member can upload 60 files an hour. An upload that nothing
        references is deleted after a day.
      parameters:
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
                purpose: { type: string, enum: [photo, proof, certificate], default: photo }
      responses:
        '201':
          description: The stored upload.
          content:
            application/json:
              schema: { $ref: '#/schemas/Upload' }
        default: { $ref: './common.yaml#/responses/Error' }

  /media/{id}:
    get:
      operationId: getMedia
      summary: Download an upload
      description: >
        Its uploader and moderators can read every upload. Anyone can read a visible photo. The
        place's owner can read a certificate image, and so can any member once it is verified.
        Others get a 404.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - name: size
          in: query
          description: A thumbnail is at most 480 px. A PDF has no thumbnail.
          schema: { type: string, enum: [full, thumbnail] }
      responses:
        '200':
          description: The file. A PDF is sent as an attachment.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Upload:
    type: object
    additionalProperties: false
    required: [key]
    properties:
      key: { $ref: './common.yaml#/schemas/Uuid' }
