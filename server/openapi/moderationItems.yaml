schemas:
  ModeratedMember:
    type: object
    description: Null when the account has been deleted.
    nullable: true
    additionalProperties: false
    required: [id, displayName, locale, createdAt, isSuspended]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      displayName: { type: string, nullable: true }
      locale: { $ref: './common.yaml#/schemas/UiLanguage' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
      isSuspended: { type: boolean }
  ModeratedPlaceLabel:
    type: object
    additionalProperties: false
    required: [id, name, nameAr, category, address, city, status, phone, website]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string, nullable: true }
      nameAr: { type: string, nullable: true }
      category: { $ref: './places.yaml#/schemas/Category' }
      address: { type: string }
      city: { type: string }
      status: { type: string, enum: [active, closed, hidden] }
      phone: { type: string, nullable: true }
      website: { type: string, nullable: true }
  UnlistedPlacePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ModeratedPlaceLabel' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  QueueCounts:
    type: object
    additionalProperties: false
    required: [counts, urgentReportCount]
    properties:
      counts:
        type: object
        additionalProperties: false
        required: [claims, reports, photos, flags, certificates, suggestions, products]
        properties:
          claims: { type: integer }
          reports: { type: integer }
          photos: { type: integer }
          flags: { type: integer }
          certificates: { type: integer }
          suggestions: { type: integer }
          products: { type: integer }
      urgentReportCount: { type: integer }

  PendingClaim:
    type: object
    additionalProperties: false
    required: [id, role, proofKey, proofContentType, hasReviewed, isOwn, member, place, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      role: { $ref: './ownership.yaml#/schemas/ClaimRole' }
      proofKey: { type: string, format: uuid, nullable: true }
      proofContentType: { type: string, nullable: true }
      hasReviewed:
        { type: boolean, description: Whether the claimant has a visible review of the place. }
      isOwn: { type: boolean, description: Whether another moderator must decide it. }
      member: { $ref: '#/schemas/ModeratedMember' }
      place: { $ref: '#/schemas/ModeratedPlaceLabel' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  PendingClaimPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/PendingClaim' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  OpenReport:
    type: object
    additionalProperties: false
    required: [id, note, member, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      note: { type: string }
      member: { $ref: '#/schemas/ModeratedMember' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ReportGroup:
    type: object
    description: Has the id of its newest report, the time of its oldest, and the newest five.
    additionalProperties: false
    required: [id, reason, isUrgent, isOwn, reportCount, reports, place, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      reason: { $ref: './contributions.yaml#/schemas/ReportReason' }
      isUrgent: { type: boolean }
      isOwn: { type: boolean, description: Whether another moderator must decide it. }
      reportCount: { type: integer }
      reports: { type: array, maxItems: 5, items: { $ref: '#/schemas/OpenReport' } }
      place: { $ref: '#/schemas/ModeratedPlaceLabel' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ReportGroupPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ReportGroup' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  ModeratedPhoto:
    type: object
    additionalProperties: false
    required: [id, key, status, hiddenReason, member, place, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      key: { $ref: './common.yaml#/schemas/Uuid' }
      status: { type: string, enum: [pending, visible, hidden] }
      hiddenReason: { type: string, nullable: true }
      member: { $ref: '#/schemas/ModeratedMember' }
      place: { $ref: '#/schemas/ModeratedPlaceLabel' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ModeratedPhotoPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ModeratedPhoto' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  ModeratedReview:
    type: object
    additionalProperties: false
    required:
      [
        id,
        rating,
        text,
        status,
        hiddenReason,
        ownerReply,
        photoKeys,
        member,
        place,
        editedAt,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      rating: { type: integer }
      text: { type: string }
      status: { type: string, enum: [visible, hidden] }
      hiddenReason: { type: string, nullable: true }
      ownerReply: { type: string, nullable: true }
      photoKeys: { type: array, items: { $ref: './common.yaml#/schemas/Uuid' } }
      member: { $ref: '#/schemas/ModeratedMember' }
      place: { $ref: '#/schemas/ModeratedPlaceLabel' }
      editedAt: { type: string, format: date-time, nullable: true }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ModeratedReviewPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ModeratedReview' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  FlaggedContent:
    type: object
    description: Has the id and time of its oldest open flag, and either a review or a photo.
    additionalProperties: false
    required: [id, reasonCounts, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      reasonCounts: { type: object, additionalProperties: { type: integer } }
      review: { $ref: '#/schemas/ModeratedReview' }
      photo: { $ref: '#/schemas/ModeratedPhoto' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  FlaggedContentPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/FlaggedContent' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  PendingCertificate:
    type: object
    additionalProperties: false
    required:
      [
        id,
        issuer,
        validUntil,
        imageKey,
        currentValidUntil,
        timeZone,
        isReportedNotHalal,
        isOwn,
        member,
        place,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      issuer: { type: string }
      validUntil: { $ref: './common.yaml#/schemas/Date' }
      imageKey: { type: string, format: uuid, nullable: true }
      currentValidUntil: { type: string, format: date, nullable: true }
      timeZone: { type: string }
      isReportedNotHalal: { type: boolean }
      isOwn: { type: boolean, description: Whether another moderator must decide it. }
      member: { $ref: '#/schemas/ModeratedMember' }
      place: { $ref: '#/schemas/ModeratedPlaceLabel' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  PendingCertificatePage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/PendingCertificate' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  PendingSuggestion:
    type: object
    required:
      [
        id,
        name,
        category,
        address,
        lat,
        lng,
        phone,
        website,
        languages,
        facilities,
        note,
        member,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      category: { $ref: './places.yaml#/schemas/Category' }
      address: { type: string }
      lat: { $ref: './common.yaml#/schemas/Latitude' }
      lng: { $ref: './common.yaml#/schemas/Longitude' }
      phone: { type: string, nullable: true }
      website: { type: string, nullable: true }
      languages: { type: array, items: { $ref: './places.yaml#/schemas/SpokenLanguage' } }
      facilities: { type: array, items: { $ref: './places.yaml#/schemas/Facility' } }
      note: { type: string }
      member: { $ref: '#/schemas/ModeratedMember' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  SuggestionWithDuplicates:
    allOf:
      - $ref: '#/schemas/PendingSuggestion'
      - type: object
        required: [duplicates]
        properties:
          duplicates: { type: array, items: { $ref: './places.yaml#/schemas/NearbyPlace' } }
  PendingSuggestionPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/PendingSuggestion' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  ProductSubmission:
    type: object
    additionalProperties: false
    required:
      [
        id,
        barcode,
        ingredientsText,
        productName,
        currentIngredientsText,
        currentSource,
        matchingSubmissionCount,
        member,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      barcode: { type: string }
      ingredientsText: { type: string }
      productName: { type: string, nullable: true }
      currentIngredientsText: { type: string, nullable: true }
      currentSource: { type: string, nullable: true, enum: [database, photo, null] }
      matchingSubmissionCount: { type: integer, description: Other members who sent the same text. }
      member: { $ref: '#/schemas/ModeratedMember' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  ProductSubmissionPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ProductSubmission' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  Decision:
    type: object
    additionalProperties: false
    required: [id, action, reason, itemLabel, moderatorName, subjectName, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      action: { type: string }
      reason: { type: string, description: Empty once its subject's account is deleted. }
      itemLabel: { type: string, nullable: true }
      moderatorName: { type: string, nullable: true }
      subjectName: { type: string, nullable: true }
      place: { $ref: './contributions.yaml#/schemas/PlaceLabel' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  DecisionPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Decision' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  Suspension:
    type: object
    additionalProperties: false
    required: [id, reason, member, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      reason: { type: string, nullable: true }
      member: { $ref: '#/schemas/ModeratedMember' }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }
  SuspensionPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Suspension' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  RevocableCertificate:
    type: object
    nullable: true
    additionalProperties: false
    required: [id, issuer, validUntil]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      issuer: { type: string }
      validUntil: { $ref: './common.yaml#/schemas/Date' }
  ModeratedPlace:
    allOf:
      - $ref: './places.yaml#/schemas/PlaceSummary'
      - type: object
        required: [version, mergedIntoId, owner, certificate, duplicates]
        properties:
          version: { type: integer }
          mergedIntoId: { type: string, format: uuid, nullable: true }
          owner: { $ref: '#/schemas/ModeratedMember' }
          certificate: { $ref: '#/schemas/RevocableCertificate' }
          duplicates: { type: array, items: { $ref: './places.yaml#/schemas/NearbyPlace' } }
