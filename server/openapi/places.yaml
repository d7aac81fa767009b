paths:
  /places:
    get:
      operationId: searchPlaces
      summary: List active places, nearest first
      security: []
      parameters:
        - $ref: './common.yaml#/parameters/Lat'
        - $ref: './common.yaml#/parameters/Lng'
        - name: radius
          in: query
          description: In meters. The default is 5,000, or 25,000 when fewer than 5 places match.
          schema: { type: integer, minimum: 1, maximum: 50000 }
        - $ref: './common.yaml#/parameters/Query'
        - $ref: '#/parameters/Category'
        - $ref: '#/parameters/Language'
        - $ref: '#/parameters/OpenNow'
        - $ref: '#/parameters/HoursUnknown'
        - $ref: './common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: One page of places.
          content:
            application/json:
              schema: { $ref: '#/schemas/PlacePage' }
        default: { $ref: './common.yaml#/responses/Error' }

  /map-places:
    get:
      operationId: searchMapPlaces
      summary: List the active places in a map area
      security: []
      parameters:
        - {
            name: south,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Latitude' },
          }
        - {
            name: west,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Longitude' },
          }
        - {
            name: north,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Latitude' },
          }
        - {
            name: east,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Longitude' },
          }
        - $ref: './common.yaml#/parameters/Query'
        - $ref: '#/parameters/Category'
        - $ref: '#/parameters/Language'
        - $ref: '#/parameters/OpenNow'
        - $ref: '#/parameters/HoursUnknown'
      responses:
        '200':
          description: The 400 matches nearest the centre of the area.
          content:
            application/json:
              schema: { $ref: '#/schemas/MapPlaces' }
        default: { $ref: './common.yaml#/responses/Error' }

  /places/{id}:
    get:
      operationId: getPlace
      summary: Get a place with its current offers, announcements and prayer times
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: './common.yaml#/parameters/Id'
      responses:
        '200':
          description: The place, or the one that it was merged into.
          content:
            application/json:
              schema: { $ref: '#/schemas/Place' }
        default: { $ref: './common.yaml#/responses/Error' }

parameters:
  Category:
    name: category
    in: query
    description: Comma-separated.
    explode: false
    allowReserved: true
    schema: { type: array, maxItems: 10, items: { $ref: '#/schemas/Category' } }
  Language:
    name: language
    in: query
    description: A language that is spoken at the place.
    schema: { $ref: '#/schemas/SpokenLanguage' }
  OpenNow: { name: openNow, in: query, schema: { type: boolean } }
  HoursUnknown:
    name: hoursUnknown
    in: query
    description: Only places that have no hours on record.
    schema: { type: boolean }

schemas:
  Category:
    type: string
    enum:
      [
        mosque,
        restaurant,
        bakery,
        butcher,
        supermarket,
        barber,
        doctor,
        lawyer,
        translator,
        arabic_school,
      ]
  Facility: { type: string, enum: [womens_area, ablution_area, parking, wheelchair_access] }
  SpokenLanguage: { type: string, pattern: '^[a-z]{2,3}$' }

  DayHours:
    type: array
    description: An interval whose close is not after its open ends on the next day.
    maxItems: 6
    items:
      type: object
      additionalProperties: false
      required: [open, close]
      properties:
        open: { $ref: './common.yaml#/schemas/ClockTime' }
        close: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }
  WeeklyHours:
    type: object
    description: Wall-clock times in the place's time zone. Null means unknown.
    nullable: true
    additionalProperties: false
    required: [mon, tue, wed, thu, fri, sat, sun]
    properties:
      mon: { $ref: '#/schemas/DayHours' }
      tue: { $ref: '#/schemas/DayHours' }
      wed: { $ref: '#/schemas/DayHours' }
      thu: { $ref: '#/schemas/DayHours' }
      fri: { $ref: '#/schemas/DayHours' }
      sat: { $ref: '#/schemas/DayHours' }
      sun: { $ref: '#/schemas/DayHours' }

  PlaceSummary:
    type: object
    required:
      [
        id,
        name,
        nameAr,
        category,
        country,
        city,
        address,
        lat,
        lng,
        timeZone,
        languages,
        facilities,
        hours,
        jumuahTimes,
        status,
        halalStatus,
        certifiedUntil,
        confirmationCount,
        reviewCount,
        averageRating,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string, nullable: true, description: Null only for a mosque. }
      nameAr: { type: string, nullable: true }
      category: { $ref: '#/schemas/Category' }
      country: { $ref: './common.yaml#/schemas/Country' }
      city: { type: string }
      address: { type: string, description: Empty when unknown. }
      lat: { $ref: './common.yaml#/schemas/Latitude' }
      lng: { $ref: './common.yaml#/schemas/Longitude' }
      timeZone: { type: string }
      languages: { type: array, items: { $ref: '#/schemas/SpokenLanguage' } }
      facilities: { type: array, items: { $ref: '#/schemas/Facility' } }
      hours: { $ref: '#/schemas/WeeklyHours' }
      jumuahTimes: { type: array, items: { $ref: './common.yaml#/schemas/ClockTime' } }
      status: { type: string, enum: [active, closed, hidden] }
      halalStatus:
        type: string
        description: Null for a place that is not a restaurant, bakery or butcher.
        nullable: true
        enum: [certified, community_confirmed, unverified, null]
      certifiedUntil: { type: string, format: date, nullable: true }
      confirmationCount: { type: integer }
      reviewCount: { type: integer }
      averageRating: { type: number, nullable: true }

  NearbyPlace:
    allOf:
      - $ref: '#/schemas/PlaceSummary'
      - type: object
        required: [distanceMeters]
        properties:
          distanceMeters: { type: integer }

  PlacePage:
    type: object
    additionalProperties: false
    required: [items, radiusMeters, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/NearbyPlace' } }
      radiusMeters: { type: number }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  MapPlaces:
    type: object
    additionalProperties: false
    required: [items, isTruncated]
    properties:
      items: { type: array, maxItems: 400, items: { $ref: '#/schemas/PlaceSummary' } }
      isTruncated: { type: boolean, description: Whether the area holds more matches. }

  Place:
    allOf:
      - $ref: '#/schemas/PlaceSummary'
      - type: object
        required:
          [
            phone,
            website,
            halalListing,
            source,
            isClaimed,
            ownerId,
            version,
            updatedAt,
            certificate,
            menu,
            offers,
            announcements,
            mosqueTimes,
            iqamaRules,
          ]
        properties:
          phone: { type: string, nullable: true }
          website: { type: string, nullable: true }
          halalListing:
            type: string
            description: Whether the source lists the place as fully halal or with halal options.
            nullable: true
            enum: [only, options, null]
          source: { type: string, enum: [openstreetmap, community] }
          isClaimed: { type: boolean }
          ownerId: { type: string, nullable: true, description: Given only to the owner. }
          version: { type: integer }
          updatedAt: { $ref: './common.yaml#/schemas/Timestamp' }
          certificate: { $ref: '#/schemas/VerifiedCertificate' }
          menu: { type: array, items: { $ref: '#/schemas/MenuItem' } }
          offers: { type: array, items: { $ref: '#/schemas/Offer' } }
          announcements: { type: array, items: { $ref: '#/schemas/Announcement' } }
          mosqueTimes:
            type: array
            description: The published times from yesterday to 30 days ahead.
            items: { $ref: '#/schemas/MosqueTimes' }
          iqamaRules: { $ref: '#/schemas/IqamaRules' }

  VerifiedCertificate:
    type: object
    nullable: true
    required: [id, issuer, validUntil, imageKey]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      issuer: { type: string }
      validUntil: { $ref: './common.yaml#/schemas/Date' }
      imageKey: { type: string, nullable: true }
  MenuItem:
    type: object
    required: [id, name, price, note]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      price: { type: number, nullable: true, description: In euros. }
      note: { type: string, nullable: true }
  Offer:
    type: object
    required: [id, title, validFrom, validTo]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      title: { type: string }
      validFrom: { $ref: './common.yaml#/schemas/Date' }
      validTo: { $ref: './common.yaml#/schemas/Date' }
  Announcement:
    type: object
    required: [id, title, body, startsAt, expiresAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      title: { type: string }
      body: { type: string }
      startsAt: { $ref: './common.yaml#/schemas/Date' }
      expiresAt: { $ref: './common.yaml#/schemas/Date' }

  MosqueTimes:
    type: object
    description: Wall-clock times. An Isha that is earlier than Maghrib falls after midnight.
    required: [date, kind]
    properties:
      date: { $ref: './common.yaml#/schemas/Date' }
      kind: { type: string, enum: [start, iqama] }
      fajr: { $ref: './common.yaml#/schemas/ClockTime' }
      sunrise: { $ref: './common.yaml#/schemas/ClockTime' }
      dhuhr: { $ref: './common.yaml#/schemas/ClockTime' }
      asr: { $ref: './common.yaml#/schemas/ClockTime' }
      maghrib: { $ref: './common.yaml#/schemas/ClockTime' }
      isha: { $ref: './common.yaml#/schemas/ClockTime' }
      jumuah: { $ref: './common.yaml#/schemas/ClockTime' }
  IqamaRule:
    type: object
    description: A fixed time, or minutes after the start. A day's own iqama time comes first.
    additionalProperties: false
    minProperties: 1
    maxProperties: 1
    properties:
      time: { $ref: './common.yaml#/schemas/ClockTime' }
      minutesAfter: { type: integer, minimum: 0, maximum: 120 }
  IqamaRules:
    type: object
    additionalProperties: false
    properties:
      fajr: { $ref: '#/schemas/IqamaRule' }
      dhuhr: { $ref: '#/schemas/IqamaRule' }
      asr: { $ref: '#/schemas/IqamaRule' }
      maghrib: { $ref: '#/schemas/IqamaRule' }
      isha: { $ref: '#/schemas/IqamaRule' }
