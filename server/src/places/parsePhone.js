import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { LIMITS } from '../../../domain/limits.js';

/** Returns the number in international format, so that it also works from abroad, or null. */
export function parsePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  const phone = phoneNumber?.isPossible() ? phoneNumber.formatInternational() : null;
  return phone?.length <= LIMITS.phoneLength ? phone : null;
}
