openapi: 3.0.3
info:
  title: Mahalla API
  version: 1.0.0
  description: >
    The contract between app and server. The server validates every request against it, tests
    validate every response, and the app's types are generated from it. Each feature's operations
    and schemas are in openapi/. A JSON body is at most 256 kB and an upload at most 8 MB.
servers:
  - url: /
security:
  - sessionToken: []
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
paths:
  /auth/providers:
    $ref: './openapi/accounts.yaml#/paths/~1auth~1providers'
  /auth/email-links:
    $ref: './openapi/accounts.yaml#/paths/~1auth~1email-links'
  /auth/sessions:
    $ref: './openapi/accounts.yaml#/paths/~1auth~1sessions'
  /auth/sessions/apple:
    $ref: './openapi/accounts.yaml#/paths/~1auth~1sessions~1apple'
  /auth/sessions/google:
    $ref: './openapi/accounts.yaml#/paths/~1auth~1sessions~1google'
  /auth/sessions/current:
    $ref: './openapi/accounts.yaml#/paths/~1auth~1sessions~1current'
  /me:
    $ref: './openapi/accounts.yaml#/paths/~1me'
  /me/export:
    $ref: './openapi/accounts.yaml#/paths/~1me~1export'
  /cities:
    $ref: './openapi/cities.yaml#/paths/~1cities'
  /places/{id}/confirmations:
    $ref: './openapi/contributions.yaml#/paths/~1places~1{id}~1confirmations'
  /places/{id}/reports:
    $ref: './openapi/contributions.yaml#/paths/~1places~1{id}~1reports'
  /me/reports:
    $ref: './openapi/contributions.yaml#/paths/~1me~1reports'
  /suggestions:
    $ref: './openapi/contributions.yaml#/paths/~1suggestions'
  /suggestions/duplicates:
    $ref: './openapi/contributions.yaml#/paths/~1suggestions~1duplicates'
  /me/suggestions:
    $ref: './openapi/contributions.yaml#/paths/~1me~1suggestions'
  /me/favourites:
    $ref: './openapi/contributions.yaml#/paths/~1me~1favourites'
  /me/favourites/{id}:
    $ref: './openapi/contributions.yaml#/paths/~1me~1favourites~1{id}'
  /reviews/{id}/flags:
    $ref: './openapi/flagsAndBlocks.yaml#/paths/~1reviews~1{id}~1flags'
  /photos/{id}/flags:
    $ref: './openapi/flagsAndBlocks.yaml#/paths/~1photos~1{id}~1flags'
  /me/blocks:
    $ref: './openapi/flagsAndBlocks.yaml#/paths/~1me~1blocks'
  /me/blocks/{id}:
    $ref: './openapi/flagsAndBlocks.yaml#/paths/~1me~1blocks~1{id}'
  /health:
    $ref: './openapi/health.yaml#/paths/~1health'
  /places/{id}/listing:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1listing'
  /places/{id}/hours:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1hours'
  /places/{id}/details:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1details'
  /places/{id}/menu:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1menu'
  /places/{id}/offers:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1offers'
  /places/{id}/announcements:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1announcements'
  /places/{id}/certificate:
    $ref: './openapi/listings.yaml#/paths/~1places~1{id}~1certificate'
  /media:
    $ref: './openapi/media.yaml#/paths/~1media'
  /media/{id}:
    $ref: './openapi/media.yaml#/paths/~1media~1{id}'
  /moderation/counts:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1counts'
  /moderation/claims:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1claims'
  /moderation/reports:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1reports'
  /moderation/photos:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1photos'
  /moderation/flags:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1flags'
  /moderation/certificates:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1certificates'
  /moderation/suggestions:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1suggestions'
  /moderation/suggestions/{id}:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1suggestions~1{id}'
  /moderation/product-submissions:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1product-submissions'
  /moderation/decisions:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1decisions'
  /moderation/suspensions:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1suspensions'
  /moderation/unlisted-places:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1unlisted-places'
  /moderation/places/{id}:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1places~1{id}'
  /moderation/places/{id}/reviews:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1places~1{id}~1reviews'
  /moderation/places/{id}/photos:
    $ref: './openapi/moderation.yaml#/paths/~1moderation~1places~1{id}~1photos'
  /moderation/claims/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1claims~1{id}~1decisions'
  /moderation/reports/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1reports~1{id}~1decisions'
  /moderation/photos/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1photos~1{id}~1decisions'
  /moderation/reviews/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1reviews~1{id}~1decisions'
  /moderation/replies/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1replies~1{id}~1decisions'
  /moderation/flags/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1flags~1{id}~1decisions'
  /moderation/certificates/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1certificates~1{id}~1decisions'
  /moderation/suggestions/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1suggestions~1{id}~1decisions'
  /moderation/product-submissions/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1product-submissions~1{id}~1decisions'
  /moderation/products/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1products~1{id}~1decisions'
  /moderation/places/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1places~1{id}~1decisions'
  /moderation/places/{id}/corrections:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1places~1{id}~1corrections'
  /moderation/places/{id}/merges:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1places~1{id}~1merges'
  /moderation/members/{id}/decisions:
    $ref: './openapi/moderationDecisions.yaml#/paths/~1moderation~1members~1{id}~1decisions'
  /places/{id}/mosque-times:
    $ref: './openapi/mosqueTimes.yaml#/paths/~1places~1{id}~1mosque-times'
  /places/{id}/mosque-times/previews:
    $ref: './openapi/mosqueTimes.yaml#/paths/~1places~1{id}~1mosque-times~1previews'
  /places/{id}/mosque-times/days/{date}:
    $ref: './openapi/mosqueTimes.yaml#/paths/~1places~1{id}~1mosque-times~1days~1{date}'
  /places/{id}/mosque-times/jumuah:
    $ref: './openapi/mosqueTimes.yaml#/paths/~1places~1{id}~1mosque-times~1jumuah'
  /places/{id}/mosque-times/iqama-rules:
    $ref: './openapi/mosqueTimes.yaml#/paths/~1places~1{id}~1mosque-times~1iqama-rules'
  /places/{id}/claims:
    $ref: './openapi/ownership.yaml#/paths/~1places~1{id}~1claims'
  /places/{id}/claim-status:
    $ref: './openapi/ownership.yaml#/paths/~1places~1{id}~1claim-status'
  /me/ownership:
    $ref: './openapi/ownership.yaml#/paths/~1me~1ownership'
  /reviews/{id}/reply:
    $ref: './openapi/ownership.yaml#/paths/~1reviews~1{id}~1reply'
  /places:
    $ref: './openapi/places.yaml#/paths/~1places'
  /map-places:
    $ref: './openapi/places.yaml#/paths/~1map-places'
  /places/{id}:
    $ref: './openapi/places.yaml#/paths/~1places~1{id}'
  /places/{id}/reviews:
    $ref: './openapi/reviews.yaml#/paths/~1places~1{id}~1reviews'
  /reviews/{id}:
    $ref: './openapi/reviews.yaml#/paths/~1reviews~1{id}'
  /me/reviews:
    $ref: './openapi/reviews.yaml#/paths/~1me~1reviews'
  /places/{id}/photos:
    $ref: './openapi/reviews.yaml#/paths/~1places~1{id}~1photos'
  /photos/{id}:
    $ref: './openapi/reviews.yaml#/paths/~1photos~1{id}'
  /scans:
    $ref: './openapi/scanner.yaml#/paths/~1scans'
  /scans/{id}:
    $ref: './openapi/scanner.yaml#/paths/~1scans~1{id}'
  /scan-quota:
    $ref: './openapi/scanner.yaml#/paths/~1scan-quota'
  /snapshot:
    $ref: './openapi/snapshots.yaml#/paths/~1snapshot'
