import { ApiError } from '../errors.js';

// Codes for the errors that Express, the body parser and the OpenAPI validator raise.
const CODES_BY_STATUS = {
  400: 'invalid_request',
  401: 'unauthorized',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  const code = CODES_BY_STATUS[error.status];
  if (!code) return new ApiError(500, 'internal_error', 'Internal server error');
  // The validator reports a path such as /query/lat or /body/hours/mon/0.
  const parameter = error.status === 400 ? error.errors?.[0]?.path?.split('/')[2] : undefined;
  return new ApiError(error.status, code, error.message, parameter && { parameter });
}

export function handleError(error, _request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = toApiError(error);
  // The request logger logs `response.err`. Client errors are left out: their messages quote the input.
  if (status >= 500) response.err = error;
  if (details?.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ error: { code, message, details } });
}
