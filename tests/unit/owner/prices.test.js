import fc from 'fast-check';
import { parsePrice } from '../../../domain/prices.js';
import { formatTypedPrice } from '../../../src/screens/owner/editors/sectionForms.js';
import { formatNumber } from '../../../src/utils/format.js';

describe('parsePrice', () => {
  it.each([
    ['12,50', 12.5],
    ['12.50', 12.5],
    ['12,5', 12.5],
    [' € 12 ', 12],
    ['12,-', 12],
    ['0', 0],
    ['١٢٫٥٠', 12.5],
    ['9999.99', 9999.99],
  ])('reads %j as %d', (text, expectedEuros) => {
    expect(parsePrice(text)).toBe(expectedEuros);
  });

  it.each(['', '1.250', '1.250,00', '-3', '1e2', 'free', '10000'])('refuses %j', (text) => {
    expect(parsePrice(text)).toBeNull();
  });

  it('reads every price back as the menu editor shows it', () => {
    const languageArbitrary = fc.constantFrom('en', 'nl', 'de', 'fr', 'tr', 'ar');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999 }), languageArbitrary, (cents, language) => {
        const text = formatTypedPrice(cents / 100, (value) => formatNumber(value, language));
        expect(parsePrice(text)).toBe(cents / 100);
      }),
      { seed: 1 },
    );
  });
});
