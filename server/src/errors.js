/**
 * An error that the API reports as `{ error: { code, message, details } }`. The app shows the
 * translation of `code`; `message` is technical English for developers.
 */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

function defineApiError(status) {
  return class extends ApiError {
    constructor(code, message, details) {
      super(status, code, message, details);
    }
  };
}

export class ValidationError extends defineApiError(400) {}
export class UnauthorizedError extends defineApiError(401) {}
export class ForbiddenError extends defineApiError(403) {}
export class NotFoundError extends defineApiError(404) {}
export class ConflictError extends defineApiError(409) {}
export class PayloadTooLargeError extends defineApiError(413) {}
export class UnsupportedMediaError extends defineApiError(415) {}
export class UnprocessableError extends defineApiError(422) {}
export class RateLimitError extends defineApiError(429) {}
export class UnavailableError extends defineApiError(503) {}

/** Returns the 400 error for a parameter that passes the schema but breaks a rule. */
export function createParameterError(parameter, requirement) {
  return new ValidationError('invalid_request', `${parameter} ${requirement}`, { parameter });
}
