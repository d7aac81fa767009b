import { countCharacters } from '../../domain/text.js';

/** Returns react-hook-form rules for text of `min` to `max` characters, not counting outer spaces. */
export function createLengthRules(t, { min = 0, max }) {
  return {
    validate: (value) => {
      const characterCount = countCharacters(value.trim());
      if (characterCount === 0 && min > 0) return t('form.required');
      if (characterCount < min) return t('form.tooShort', { min });
      return characterCount <= max || t('form.tooLong', { max });
    },
  };
}
