import { fileURLToPath } from 'node:url';
import { middleware as createOpenApiMiddleware } from 'express-openapi-validator';
import { LIMITS } from '../../../domain/limits.js';
import { createParameterError } from '../errors.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

const MAXIMUM_DEPTH = 10;

/** Rejects strings that are valid JSON but that PostgreSQL cannot store, and deep nesting. */
function assertStorableText(value, parameter, depth = 0) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw createParameterError(parameter, 'must not contain NUL or an unpaired surrogate');
  }
  if (typeof value === 'object' && value !== null) {
    if (depth > MAXIMUM_DEPTH) {
      throw createParameterError('body', `must be nested at most ${MAXIMUM_DEPTH} levels deep`);
    }
    for (const [key, child] of Object.entries(value)) assertStorableText(child, key, depth + 1);
  }
}

/** Returns the middleware that checks each request against openapi.yaml. */
export function createValidationMiddleware({ validateResponses }) {
  return [
    createOpenApiMiddleware({
      apiSpec: OPENAPI_PATH,
      $refParser: { mode: 'dereference' },
      // The default mode accepts 2027-02-31.
      ajvFormats: { mode: 'full' },
      // PostgreSQL rejects the urn:uuid: prefix that the standard format allows.
      formats: { uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/ },
      validateResponses,
      // authenticateRequest has already looked the token up: an error thrown in here would turn
      // a database outage into a 401.
      validateSecurity: { handlers: { sessionToken: (request) => Boolean(request.user) } },
      fileUploader: {
        limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1024 },
      },
    }),
    (error, request, _response, next) => {
      // The validator reports a cut-off or malformed multipart body as a server error.
      const isMalformedForm = error.status === 500 && request.is('multipart');
      next(
        isMalformedForm
          ? createParameterError('body', 'must be complete multipart/form-data')
          : error,
      );
    },
    (request, _response, next) => {
      assertStorableText(request.query, 'query');
      assertStorableText(request.body, 'body');
      next();
    },
  ];
}
