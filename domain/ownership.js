import { isFoodCategory } from './categories.js';

/** Returns the roles that someone can state when claiming a place of `category`. */
export function listClaimRoles(category) {
  return category === 'mosque'
    ? ['board_member', 'imam', 'manager', 'other']
    : ['owner', 'manager', 'other'];
}

/** Whether a place of `category` has the listing `section`, such as 'menu' or 'hours'. */
export function hasListingSection(category, section) {
  if (section === 'menu' || section === 'certificate') return isFoodCategory(category);
  if (section === 'announcements' || section === 'mosqueTimes') return category === 'mosque';
  return true;
}

/** Both dates belong to the period. */
export function isValidPeriod(firstDate, lastDate) {
  return firstDate <= lastDate;
}
