import { LIMITS } from './limits.js';

const URL_SCHEME = /^[a-z][a-z0-9+-]*:/i;
const PHONE_CHARACTERS = /^\+?[\d\s()./-]+$/;
const PHONE_DIGIT_COUNT = { min: 6, max: 15 };

/** Returns the http(s) URL for an address such as 'example.nl/menu', or null if it is none. */
export function parseWebsite(text) {
  const urlText = URL_SCHEME.test(text) ? text : `https://${text}`;
  if (!URL.canParse(urlText)) return null;
  const { protocol, hostname, username, password, href } = new URL(urlText);
  const isWebAddress =
    /^https?:$/.test(protocol) && /\.[a-z]/.test(hostname) && !username && !password;
  return isWebAddress && href.length <= LIMITS.websiteLength ? href : null;
}

/** Checks characters and length only. The server also checks the country's numbering plan. */
export function hasPhoneSyntax(text) {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    PHONE_CHARACTERS.test(text) &&
    text.length <= LIMITS.phoneLength &&
    digitCount >= PHONE_DIGIT_COUNT.min &&
    digitCount <= PHONE_DIGIT_COUNT.max
  );
}
