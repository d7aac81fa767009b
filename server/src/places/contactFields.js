import { hasPhoneSyntax, parseWebsite } from '../../../domain/contactDetails.js';
import { SPOKEN_LANGUAGES } from '../../../domain/languages.js';
import { createParameterError, ValidationError } from '../errors.js';
import { parsePhone } from './parsePhone.js';

/** Returns a typed phone number as it is stored, null for an empty field, or throws a 400. */
export function readPhone(text, country) {
  if (!text) return null;
  const phone = hasPhoneSyntax(text) && parsePhone(text, country);
  if (phone) return phone;
  throw new ValidationError(
    'invalid_phone',
    `phone must be an international number or a number in ${country}`,
  );
}

/** Returns a typed web address as it is stored, null for an empty field, or throws a 400. */
export function readWebsite(text) {
  if (!text) return null;
  const website = parseWebsite(text);
  if (website) return website;
  throw new ValidationError('invalid_website', 'website must be an http or https address');
}

/** Returns `languages`, or throws a 400 for a code that the app cannot name. */
export function readLanguages(languages) {
  if (languages.every((language) => SPOKEN_LANGUAGES.includes(language))) return languages;
  throw createParameterError('languages', `must be among ${SPOKEN_LANGUAGES.join(', ')}`);
}
