paths:
  /scans:
    post:
      operationId: createScan
      summary: Check a product by its barcode, or by a photo of its ingredient list
      description: >
        A member has 30 scans a day (Europe/Amsterdam); the next gets a 429 `scan_limit_reached`
        with `details.resetsAt`. Only a 201 uses one up. A barcode gets a 404 `product_not_found` or
        `ingredients_missing` (120 an hour). A photo (60 an hour) is not stored, and gets a 422
        `label_unreadable`, a 422 `scan_timeout` after 12 seconds, or a 503 `scanner_busy`. The text
        of a photo whose barcode has no ingredients is submitted to the moderators.
      parameters:
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [barcode]
              properties:
                barcode: { $ref: '#/schemas/Barcode' }
                language: { $ref: './common.yaml#/schemas/UiLanguage' }
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary, description: A JPEG or PNG of at most 8 MB. }
                barcode: { $ref: '#/schemas/Barcode' }
                language: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '201':
          description: The result, in `language` or else the member's locale.
          content:
            application/json:
              schema: { $ref: '#/schemas/Scan' }
        default: { $ref: './common.yaml#/responses/Error' }
    get:
      operationId: listScans
      summary: List the member's scans, newest first
      parameters:
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: A page of scans.
          content:
            application/json:
              schema: { $ref: '#/schemas/ScanPage' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteAllScans
      summary: Delete the member's scan history
      description: The day's scan count stays.
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /scans/{id}:
    get:
      operationId: getScan
      summary: Get one of the member's scans
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - name: language
          in: query
          description: The language of the reasons. The default is the member's locale.
          schema: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '200':
          description: The scan.
          content:
            application/json:
              schema: { $ref: '#/schemas/Scan' }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: correctScanText
      summary: Correct the text that was read from a photo, and check it again
      description: Uses up no scan. A member can make 30 corrections an hour.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ingredientsText]
              properties:
                ingredientsText: { type: string, minLength: 1, maxLength: 10000 }
                language: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '200':
          description: The scan with its new result.
          content:
            application/json:
              schema: { $ref: '#/schemas/Scan' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteScan
      summary: Delete one of the member's scans
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /scan-quota:
    get:
      operationId: getScanQuota
      summary: Get the number of scans that the member has left today
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: { $ref: '#/schemas/ScanQuota' }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Barcode:
    type: string
    maxLength: 32
    description: An EAN-8, EAN-13, UPC-A or UPC-E. Spaces and hyphens are ignored.
  ScanSource:
    type: string
    enum: [database, community, photo]
    description: Open Food Facts, another member's approved photo, or the member's own photo.
  ConcernGroups:
    type: array
    maxItems: 5
    items: { type: string, enum: [pork, alcohol, gelatin, carmine, meat] }
  VerdictCounts:
    type: object
    additionalProperties: false
    required: [concern, unknown, ok]
    properties:
      concern: { type: integer }
      unknown: { type: integer }
      ok: { type: integer }
  ScanItem:
    type: object
    additionalProperties: false
    required: [ingredient, verdict, reason, concernGroups, isAiAssessed]
    properties:
      ingredient: { type: string }
      verdict: { type: string, enum: [concern, unknown, ok] }
      reason: { type: string }
      concernGroups: { $ref: '#/schemas/ConcernGroups' }
      isAiAssessed: { type: boolean }
  ScanNote:
    type: object
    description: Something of concern in a "may contain" statement.
    additionalProperties: false
    required: [ingredient, reason, concernGroups]
    properties:
      ingredient: { type: string }
      reason: { type: string }
      concernGroups: { $ref: '#/schemas/ConcernGroups' }
  Scan:
    type: object
    additionalProperties: false
    required:
      [
        id,
        barcode,
        productName,
        source,
        verdictCounts,
        hasTraces,
        ingredientsText,
        items,
        notes,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      barcode: { type: string, nullable: true }
      productName: { type: string, nullable: true }
      source: { $ref: '#/schemas/ScanSource' }
      verdictCounts: { $ref: '#/schemas/VerdictCounts' }
      hasTraces: { type: boolean, description: Whether the scan has notes. }
      ingredientsText: { type: string }
      items:
        type: array
        description: Concern, then unknown, then ok; in label order within each.
        items: { $ref: '#/schemas/ScanItem' }
      notes: { type: array, items: { $ref: '#/schemas/ScanNote' } }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ScanSummary:
    type: object
    additionalProperties: false
    required:
      [id, barcode, productName, source, verdictCounts, hasTraces, previewIngredients, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      barcode: { type: string, nullable: true }
      productName: { type: string, nullable: true }
      source: { $ref: '#/schemas/ScanSource' }
      verdictCounts: { $ref: '#/schemas/VerdictCounts' }
      hasTraces: { type: boolean, description: Whether the scan has notes. }
      previewIngredients: { type: array, maxItems: 3, items: { type: string } }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ScanPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, maxItems: 20, items: { $ref: '#/schemas/ScanSummary' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
  ScanQuota:
    type: object
    additionalProperties: false
    required: [limit, remainingCount, resetsAt]
    properties:
      limit: { type: integer }
      remainingCount: { type: integer }
      resetsAt: { $ref: './common.yaml#/schemas/Timestamp' }
