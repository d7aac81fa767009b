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
  /health:
    $ref: './openapi/health.yaml#/paths/~1health'
  /places:
    $ref: './openapi/places.yaml#/paths/~1places'
  /places/{id}:
    $ref: './openapi/places.yaml#/paths/~1places~1{id}'
