import { isolateLeftToRight } from './format.js';

// Arabic layout would move the leading digit or final full stop of such a name to its other end.
const LATIN_NAME_WITH_NEUTRAL_EDGE = /^\d.*[a-z]|^[a-z].*[.!?+]$/i;

/** Returns the name to show for a place or city: Arabic where known, the category if unnamed. */
export function getDisplayName({ name, nameAr, category }, t, language) {
  if (!name) return nameAr ?? t(`category.${category}`);
  if (language !== 'ar') return name;
  return nameAr ?? (LATIN_NAME_WITH_NEUTRAL_EDGE.test(name) ? isolateLeftToRight(name) : name);
}
