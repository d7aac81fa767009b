import { isFoodCategory } from './categories.js';

export const REQUIRED_CONFIRMATION_COUNT = 3;

/**
 * Returns the halal status on the calendar date `today`, or null for a place that is not food.
 * `certifiedUntil` is the last valid date of the place's verified certificate, or null.
 */
export function getHalalStatus({ category, certifiedUntil, confirmationCount }, today) {
  if (!isFoodCategory(category)) return null;
  if (certifiedUntil && certifiedUntil >= today) return 'certified';
  return confirmationCount >= REQUIRED_CONFIRMATION_COUNT ? 'community_confirmed' : 'unverified';
}
