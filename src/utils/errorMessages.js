/** Returns the translation of an API error's code, with its details as interpolation values. */
export function getErrorMessage(error, t) {
  return t([`errors.${error.code}`, 'errors.internal_error'], { replace: error.details ?? {} });
}
