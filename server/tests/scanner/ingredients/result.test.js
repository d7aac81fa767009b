import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../../../domain/limits.js';
import { classifyIngredients } from '../../../src/scanner/ingredients/classifyIngredients.js';
import { getReasonText } from '../../../src/scanner/ingredients/reasons.js';
import { listItemValues } from './labelQueries.js';

describe('classifyIngredients', () => {
  it('returns items, notes and the heading flag in the requested language', () => {
    const result = classifyIngredients('Zutaten: Speck. Kann Spuren von Rum enthalten.', {
      language: 'nl',
    });

    expect(result).toEqual({
      items: [
        {
          ingredient: 'Speck',
          verdict: 'concern',
          reasonCode: 'usually_pork',
          reason: 'Meestal van varkensvlees gemaakt, en het etiket noemt geen ander dier.',
          concernGroups: ['pork'],
          isRuleMatch: true,
        },
      ],
      notes: [
        {
          ingredient: 'Rum',
          reasonCode: 'alcohol',
          reason: 'Is of bevat alcohol.',
          concernGroups: ['alcohol'],
        },
      ],
      hasListHeading: true,
    });
  });

  it('sets isRuleMatch to false only for an unrecognized ingredient', () => {
    const values = listItemValues('salt, flavouring, gelatin, zorblat', 'isRuleMatch');
    expect(values).toEqual([true, true, true, false]);
  });

  it.each(['', ' \n', '12%, (), ...'])('returns no items for %j', (text) => {
    expect(classifyIngredients(text)).toEqual({ items: [], notes: [], hasListHeading: false });
  });

  it('accepts text of the maximum length in code points', () => {
    const text = 'ham '.concat('🥓'.repeat(LIMITS.ingredientsTextLength - 4));
    expect(listItemValues(text, 'verdict')).toEqual(['concern']);
  });

  it('throws a RangeError for longer text', () => {
    const text = 'a'.repeat(LIMITS.ingredientsTextLength + 1);
    expect(() => classifyIngredients(text)).toThrow(RangeError);
  });
});

describe('getReasonText', () => {
  it('falls back to English', () => {
    expect(getReasonText('pork', 'es')).toBe('Comes from pigs.');
  });

  it('throws for an unknown reason code', () => {
    expect(() => getReasonText('constructor', 'en')).toThrow(RangeError);
  });
});

it.each(['water, barley malt, hops', 'Wasser, Gerstenmalz, Hopfen', 'eau, malt d’orge, houblon'])(
  'does not clear a beer, whose list names no alcohol: %s',
  (text) => {
    expect(classifyIngredients(text).items.at(-1).reasonCode).toBe('possible_alcohol');
  },
);
