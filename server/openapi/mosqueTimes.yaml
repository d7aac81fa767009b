# Every operation is for the mosque's owner or a moderator.
paths:
  /places/{id}/mosque-times:
    get:
      operationId: getTimetableMonth
      summary: Get one month of a mosque's times, and how far its timetable runs
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - name: month
          in: query
          description: The default is the current month in the mosque's time zone.
          schema: { type: string, pattern: '^2[0-9]{3}-(0[1-9]|1[0-2])$' }
      responses:
        '200':
          description: The month.
          content:
            application/json:
              schema: { $ref: '#/schemas/TimetableMonth' }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: saveTimetable
      summary: Replace the start or iqama times of the given days, all or none
      description: Times that do not match the sun give 422 timetable_unacknowledged with details.warnings.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version, kind, days]
              properties:
                version: { type: integer }
                kind: { $ref: '#/schemas/TimetableKind' }
                days:
                  type: array
                  description: In ascending order.
                  minItems: 1
                  maxItems: 731
                  items: { $ref: '#/schemas/TimetableDay' }
                acknowledgedWarnings: { $ref: '#/schemas/AcknowledgedWarnings' }
      responses:
        '200': { $ref: '#/responses/SavedVersion' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/mosque-times/previews:
    post:
      operationId: previewTimetable
      summary: Read a timetable file without saving it
      description: A refusal is a 422 whose details name the sheet, row, column and value.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file, kind]
              properties:
                file:
                  {
                    type: string,
                    format: binary,
                    description: 'CSV, TSV, text or XLSX, up to 1 MB.',
                  }
                kind: { $ref: '#/schemas/TimetableKind' }
                year:
                  type: string
                  description: The first row's year, used when the file has none.
                  pattern: '^2[0-9]{3}$'
                month:
                  type: string
                  description: The first row's month, used when the file has none.
                  pattern: '^(0?[1-9]|1[0-2])$'
      responses:
        '200':
          description: What would be saved.
          content:
            application/json:
              schema: { $ref: '#/schemas/TimetablePreview' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/mosque-times/days/{date}:
    put:
      operationId: saveTimetableDay
      summary: Replace one day's start and iqama times
      description: A time that is left out is no longer published. Warnings work as in saveTimetable.
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - { name: date, in: path, required: true, schema: { $ref: './common.yaml#/schemas/Date' } }
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version, start, iqama]
              properties:
                version: { type: integer }
                start: { $ref: '#/schemas/DayTimes' }
                iqama: { $ref: '#/schemas/DayTimes' }
                acknowledgedWarnings: { $ref: '#/schemas/AcknowledgedWarnings' }
      responses:
        '200': { $ref: '#/responses/SavedVersion' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/mosque-times/jumuah:
    put:
      operationId: saveJumuahTimes
      summary: Replace the weekly Jumu'ah times
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version, jumuahTimes]
              properties:
                version: { type: integer }
                jumuahTimes:
                  type: array
                  maxItems: 3
                  uniqueItems: true
                  items: { $ref: './common.yaml#/schemas/ClockTime' }
      responses:
        '200': { $ref: '#/responses/SavedVersion' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}/mosque-times/iqama-rules:
    put:
      operationId: saveIqamaRules
      summary: Replace the iqama rules
      parameters:
        - $ref: './common.yaml#/parameters/Id'
        - $ref: './common.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [version, iqamaRules]
              properties:
                version: { type: integer }
                iqamaRules: { $ref: './places.yaml#/schemas/IqamaRules' }
      responses:
        '200': { $ref: '#/responses/SavedVersion' }
        default: { $ref: './common.yaml#/responses/Error' }

responses:
  SavedVersion:
    description: Saved.
    content:
      application/json:
        schema:
          type: object
          required: [version]
          properties:
            version: { type: integer, description: The place's new version. }

schemas:
  TimetableKind: { type: string, enum: [start, iqama] }
  DayTimes:
    type: object
    description: Wall-clock times. Only a start has a sunrise, and only a Friday a jumuah.
    additionalProperties: false
    properties:
      fajr: { $ref: './common.yaml#/schemas/ClockTime' }
      sunrise: { $ref: './common.yaml#/schemas/ClockTime' }
      dhuhr: { $ref: './common.yaml#/schemas/ClockTime' }
      asr: { $ref: './common.yaml#/schemas/ClockTime' }
      maghrib: { $ref: './common.yaml#/schemas/ClockTime' }
      isha: { $ref: './common.yaml#/schemas/ClockTime' }
      jumuah: { $ref: './common.yaml#/schemas/ClockTime' }
  TimetableDay:
    type: object
    additionalProperties: false
    required: [date]
    properties:
      date: { $ref: './common.yaml#/schemas/Date' }
      fajr: { $ref: './common.yaml#/schemas/ClockTime' }
      sunrise: { $ref: './common.yaml#/schemas/ClockTime' }
      dhuhr: { $ref: './common.yaml#/schemas/ClockTime' }
      asr: { $ref: './common.yaml#/schemas/ClockTime' }
      maghrib: { $ref: './common.yaml#/schemas/ClockTime' }
      isha: { $ref: './common.yaml#/schemas/ClockTime' }
      jumuah: { $ref: './common.yaml#/schemas/ClockTime' }

  TimetableWarningType:
    type: string
    enum: [hour_early, hour_late, other_location, unusual_time]
  AcknowledgedWarnings:
    type: array
    maxItems: 4
    items: { $ref: '#/schemas/TimetableWarningType' }
  TimetableWarning:
    type: object
    required: [type, dayCount, dateRanges, prayers]
    properties:
      type: { $ref: '#/schemas/TimetableWarningType' }
      dayCount: { type: integer }
      dateRanges:
        type: array
        items:
          type: object
          required: [firstDate, lastDate]
          properties:
            firstDate: { $ref: './common.yaml#/schemas/Date' }
            lastDate: { $ref: './common.yaml#/schemas/Date' }
      prayers:
        { type: array, description: Empty when the whole day is off., items: { type: string } }

  TimetablePreview:
    type: object
    additionalProperties: false
    required:
      [version, missingFields, days, warnings, correction, ignoredHeadings, replacedDayCount]
    properties:
      version: { type: integer }
      missingFields:
        type: array
        description: What the file's dates lack. Until the request supplies it, days is empty.
        items: { type: string, enum: [year, month] }
      days: { type: array, items: { $ref: '#/schemas/TimetableDay' } }
      warnings: { type: array, items: { $ref: '#/schemas/TimetableWarning' } }
      correction:
        type: object
        description: The table with its daylight-saving mistake corrected.
        nullable: true
        required: [days, warnings]
        properties:
          days: { type: array, items: { $ref: '#/schemas/TimetableDay' } }
          warnings: { type: array, items: { $ref: '#/schemas/TimetableWarning' } }
      ignoredHeadings:
        type: array
        description: Columns that hold times and are not imported.
        items: { type: string }
      replacedDayCount: { type: integer }

  TimetableCoverage:
    type: object
    description: The published days from today on.
    required: [publishedUntil, lastDate, dayCount]
    properties:
      publishedUntil:
        type: string
        format: date
        nullable: true
        description: The end of the unbroken run that starts today.
      lastDate: { type: string, format: date, nullable: true }
      dayCount: { type: integer }
  TimetableMonth:
    type: object
    additionalProperties: false
    required: [version, month, today, mosqueTimes, jumuahTimes, iqamaRules, coverage]
    properties:
      version: { type: integer }
      month: { type: string }
      today: { $ref: './common.yaml#/schemas/Date' }
      mosqueTimes: { type: array, items: { $ref: './places.yaml#/schemas/MosqueTimes' } }
      jumuahTimes: { type: array, items: { $ref: './common.yaml#/schemas/ClockTime' } }
      iqamaRules: { $ref: './places.yaml#/schemas/IqamaRules' }
      coverage:
        type: object
        required: [start, iqama]
        properties:
          start: { $ref: '#/schemas/TimetableCoverage' }
          iqama: { $ref: '#/schemas/TimetableCoverage' }
