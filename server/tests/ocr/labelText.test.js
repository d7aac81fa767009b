import { describe, expect, it } from 'vitest';
import { scoreWords } from '../../scripts/evaluation/labelPhotos.js';
import { composeReading } from '../../src/adapters/ocr/labelText.js';
import { mergeReadings } from '../../src/adapters/ocr/mergeReadings.js';

const WORD_PITCH = 100;

/** Returns evenly spaced words, from left to right, for `[text, confidence]` pairs. */
function createWords(...pairs) {
  return pairs.map(([text, confidence], index) => {
    const left = index * WORD_PITCH;
    return { text, confidence, left, right: left + 80 };
  });
}

function createLine(rowIndex, text, confidence, overrides) {
  return {
    words: createWords(...text.split(' ').map((word) => [word, confidence])),
    left: 0,
    right: 400,
    height: 20,
    getY: () => rowIndex * 36,
    polarity: 'dark',
    contrast: 100,
    isClipped: false,
    ...overrides,
  };
}

const mergeTexts = (...readings) => mergeReadings(readings).map(({ text }) => text);

describe('mergeReadings', () => {
  it('takes the more confident reading of each word', () => {
    const english = { language: 'eng', words: createWords(['pore', 40], ['sel', 95]) };
    const french = { language: 'fra', words: createWords(['porc', 90], ['set', 50]) };

    expect(mergeTexts(english, french)).toEqual(['porc', 'sel']);
  });

  it('keeps one reading where two disagree about the spaces', () => {
    const split = { language: 'eng', words: createWords(['varkens', 50], ['viees', 40]) };
    const words = [{ text: 'varkensvlees', confidence: 90, left: 0, right: 180 }];

    expect(mergeTexts(split, { language: 'nld', words })).toEqual(['varkensvlees']);
  });

  it('does not prefer a confident reading that skips most of the text', () => {
    const complete = { language: 'eng', words: createWords(['sugar', 70], ['gelatine', 60]) };
    const partial = { language: 'eng', words: createWords(['sugar', 95]) };

    expect(mergeTexts(complete, partial)).toEqual(['sugar', 'gelatine']);
  });

  it('does not turn blurred Latin text into Arabic', () => {
    const english = { language: 'eng', words: createWords(['Ohictan', 20], ['Onion', 30]) };
    const arabic = { language: 'ara', words: createWords(['دجاعاس', 45], ['صوابا', 40]) };

    expect(mergeTexts(english, arabic)).toEqual(['Ohictan', 'Onion']);
  });

  it('takes an E-number in an Arabic line from the Latin reading, however confident', () => {
    const arabic = { language: 'ara', words: createWords(['5120', 92], ['ملون', 90]) };
    const english = { language: 'eng', words: createWords(['E120', 55], ['ugls', 20]) };

    expect(mergeTexts(arabic, english)).toEqual(['E120', 'ملون']);
  });
});

describe('composeReading', () => {
  const legibleLine = createLine(0, 'sugar, salt,', 90);

  it('keeps an illegible row of a paragraph, so that the list does not look complete', () => {
    const reading = composeReading([legibleLine, createLine(1, 'pnrk gclatme', 10)]);

    expect(reading).toEqual({ text: 'sugar, salt,\npnrk gclatme', confidence: 50 });
  });

  it('leaves out an illegible line that stands alone', () => {
    expect(composeReading([legibleLine, createLine(9, 'wWw mmm', 10)]).text).toBe('sugar, salt,');
  });

  it('leaves out an illegible row that the edge of the photo cuts', () => {
    const clippedLine = createLine(1, 'Fahrinue nartir', 50, { isClipped: true });

    expect(composeReading([legibleLine, clippedLine]).text).toBe('sugar, salt,');
  });

  it('removes the marks of a frame from the ends of a line', () => {
    expect(composeReading([createLine(0, '| sugar, salt _', 80)]).text).toBe('sugar, salt');
  });

  it('restores misread Arabic commas and keeps a final hamza that is a letter', () => {
    const line = createLine(0, 'ملح ماء سكرء دقيق.', 90);

    expect(composeReading([line]).text).toBe('دقيق، سكر، ماء ملح');
  });
});

describe('scoreWords', () => {
  it('ignores case, accents, numbers and short words', () => {
    expect(scoreWords('CREME', '100 g de crème, sucre')).toEqual({ recall: 0.5, precision: 1 });
  });

  it('counts a repeated reading against precision', () => {
    expect(scoreWords('sucre sucre', 'sucre')).toEqual({ recall: 1, precision: 0.5 });
  });
});
