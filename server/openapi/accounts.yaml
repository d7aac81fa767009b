paths:
  /auth/providers:
    get:
      operationId: listIdentityProviders
      summary: List the configured identity providers
      security: []
      responses:
        '200':
          description: The providers that this server accepts.
          content:
            application/json:
              schema: { $ref: '#/schemas/IdentityProviderList' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/email-links:
    post:
      operationId: sendSignInLink
      summary: Mail a sign-in link and code
      description: >-
        The answer is the same whether or not the address has an account. In 15 minutes an address
        gets at most 5 mails and a client can request 60. Fails with invalid_email (400),
        mail_rejected (422) or mail_unavailable (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/schemas/Email' }
                locale: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/sessions:
    post:
      operationId: signInWithCode
      summary: Redeem a mailed code
      description: >-
        A code works once, for 15 minutes, in any letter case. With email, it must have been sent to
        that address. Otherwise the answer is invalid_code (401). A client has 120 sign-in attempts
        in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { type: string, maxLength: 100 }
                email: { $ref: '#/schemas/Email' }
      responses:
        '201': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/sessions/apple:
    post:
      operationId: signInWithApple
      summary: Sign in with an Apple identity token
      description: >-
        Fails with invalid_identity_token (401), provider_not_configured (404) or
        identity_provider_unavailable (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [identityToken, nonce, authorizationCode]
              properties:
                identityToken: { $ref: '#/schemas/IdentityToken' }
                nonce:
                  type: string
                  minLength: 16
                  maxLength: 200
                  description: The value whose hexadecimal SHA-256 the app gave to Apple.
                authorizationCode: { type: string, minLength: 1, maxLength: 500 }
                locale: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '201': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/sessions/google:
    post:
      operationId: signInWithGoogle
      summary: Sign in with a Google identity token
      description: Fails as signInWithApple does.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [identityToken]
              properties:
                identityToken: { $ref: '#/schemas/IdentityToken' }
                locale: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '201': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }

  /auth/sessions/current:
    delete:
      operationId: signOut
      summary: Revoke the request's session token
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user
      description: Also renews the session for 90 days.
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Change the display name or language
      description: The first displayName needs acceptsTerms, and completes the registration.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                displayName: { type: string, minLength: 2, maxLength: 40 }
                acceptsTerms: { type: boolean }
                locale: { $ref: './common.yaml#/schemas/UiLanguage' }
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the account and its data
      responses:
        '204': { $ref: './common.yaml#/responses/NoContent' }
        default: { $ref: './common.yaml#/responses/Error' }

  /me/export:
    get:
      operationId: exportAccountData
      summary: Get everything that is stored about the user
      description: At most 10 exports an hour.
      responses:
        '200':
          description: The account, and one array for each kind of record.
          content:
            application/json:
              schema: { $ref: '#/schemas/AccountExport' }
        default: { $ref: './common.yaml#/responses/Error' }

responses:
  Session:
    description: The new session. A new user's displayName is null.
    content:
      application/json:
        schema: { $ref: '#/schemas/Session' }
  User:
    description: The signed-in user.
    content:
      application/json:
        schema: { $ref: '#/schemas/User' }

schemas:
  Email: { type: string, maxLength: 254 }
  IdentityToken: { type: string, minLength: 1, maxLength: 4096 }

  IdentityProviderList:
    type: object
    additionalProperties: false
    required: [items]
    properties:
      items: { type: array, maxItems: 2, items: { type: string, enum: [apple, google] } }

  User:
    type: object
    description: Only ever sent to the user that it describes.
    additionalProperties: false
    required: [id, email, displayName, locale, role, suspendedAt, suspensionReason, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      email: { type: string, nullable: true }
      displayName: { type: string, nullable: true }
      locale: { $ref: './common.yaml#/schemas/UiLanguage' }
      role: { type: string, enum: [member, owner, moderator] }
      suspendedAt: { type: string, format: date-time, nullable: true }
      suspensionReason: { type: string, nullable: true }
      createdAt: { $ref: './common.yaml#/schemas/Timestamp' }

  Session:
    type: object
    additionalProperties: false
    required: [token, user]
    properties:
      token: { type: string, description: The bearer token. }
      user: { $ref: '#/schemas/User' }

  AccountExport:
    type: object
    required: [exportedAt, account]
    properties:
      exportedAt: { $ref: './common.yaml#/schemas/Timestamp' }
      account: { type: object, additionalProperties: true }
    additionalProperties:
      type: array
      items: { type: object, additionalProperties: true }
