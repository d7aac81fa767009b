// A price is a number of euros with at most two decimals.

import { toWesternDigits } from './text.js';

export const MAXIMUM_PRICE = 9999.99;

// '12,-' is how Dutch and German menus write whole euros. '٫' is the Arabic decimal separator.
const TYPED_PRICE = /^(\d+)(?:[.,٫](\d{1,2})|[.,٫][-–]?)?$/;

export function isValidPrice(euros) {
  return euros >= 0 && euros <= MAXIMUM_PRICE && Math.round(euros * 100) / 100 === euros;
}

/**
 * Returns the euros in '12,50', '12.50' or '€ 12,5', or null. '1.250' gives null, since it is
 * either a thousands separator or a third decimal.
 */
export function parsePrice(text) {
  const match = toWesternDigits(text).replace('€', '').trim().match(TYPED_PRICE);
  if (!match) return null;
  const euros = Number(`${match[1]}.${match[2] ?? 0}`);
  return isValidPrice(euros) ? euros : null;
}
