import { isolateLeftToRight } from './format.js';

// Arabic layout would move a Latin name's leading digit, final full stop or Arabic half to its
// other end.
const REORDERED_LATIN_NAME = /^\d.*[a-z]|^[a-z].*([.!?+]$|[\u0600-\u06ff])/i;

/** Returns the name to show for a place or city: Arabic where known, the category if unnamed. */
export function getDisplayName({ name, nameAr, category }, t, language) {
  if (!name) return nameAr ?? t(`category.${category}`);
  if (language !== 'ar') return name;
  return nameAr ?? (REORDERED_LATIN_NAME.test(name) ? isolateLeftToRight(name) : name);
}
