import { isFoodCategory } from './categories.js';

export const MAXIMUM_FAVOURITE_COUNT = 50;

export const FLAG_REASONS = ['offensive', 'spam', 'privacy', 'other'];

/** Returns the reasons that the report form offers for a place of `category`. */
export function listReportReasons(category) {
  const sellsFood = isFoodCategory(category) || category === 'supermarket';
  return ['closed', 'wrong_hours', 'wrong_location', ...(sellsFood ? ['not_halal'] : []), 'other'];
}
