import { createHash } from 'node:crypto';
import pino from 'pino';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createLabelRecognizer } from '../../src/adapters/ocr/labelRecognizer.js';
import { joinImages, renderLabel, wrapAroundJar } from './labelImages.js';

const ENGLISH = 'Ingredients: wheat flour, sugar,\npork gelatine, colour (E120), salt.';
// Each line and each pixel costs time, so a test that needs no second row uses this one.
const ONE_ROW = 'sugar, pork, salt and milk';
const ARABIC = 'المكونات: سكر، دهن الخنزير، ملح الطعام،\nشراب الجلوكوز، ملون E120، حمض الستريك';
const ARABIC_FONT = 'Noto Naskh Arabic 32';

const recognizer = createLabelRecognizer({ workerCount: 1, logger: pino({ enabled: false }) });
afterAll(() => recognizer.close());

async function recognizeText(image) {
  const { text } = await recognizer.recognizeLabel(image);
  return text;
}

async function rotateImage(image, degrees) {
  return sharp(image).rotate(degrees, { background: 'white' }).toBuffer();
}

describe('languages', () => {
  it.each([
    ['Dutch', 'Ingrediënten: varkensvlees, zout,\nmaïszetmeel, rode wijn en kruiden.'],
    ['French', 'Ingrédients: crème fraîche, sucre,\ngélatine de porc, arôme de pêche.'],
    ['German', 'Zutaten: Schweinefleisch, Gewürze,\nSüßungsmittel, Stärke und Rapsöl.'],
    ['Turkish', 'İçindekiler: buğday unu, şeker,\ndomuz yağı, sığır jelatini ve fındık.'],
  ])('reads %s with its accents', async (_language, text) => {
    expect(await recognizeText(await renderLabel(text))).toBe(text);
  });

  it('reads English, and Arabic from right to left with a Latin E-number', async () => {
    const parts = [await renderLabel(ENGLISH), await renderLabel(ARABIC, { font: ARABIC_FONT })];

    const text = await recognizeText(await joinImages(parts, { across: 1 }));

    expect(text).toBe(`${ENGLISH}\n${ARABIC}`);
  });
});

describe('orientation', () => {
  it.each([90, 180, 270, 12])('reads a label that is turned %i degrees', async (degrees) => {
    const image = await rotateImage(await renderLabel(ONE_ROW), degrees);

    expect(await recognizeText(image)).toBe(ONE_ROW);
  });

  it('reads Arabic that is upside down', async () => {
    const [firstRow] = ARABIC.split('\n');
    const image = await rotateImage(await renderLabel(firstRow, { font: ARABIC_FONT }), 180);

    expect(await recognizeText(image)).toContain('دهن الخنزير');
  });
});

describe('print and lighting', () => {
  it.each([
    ['light text on a dark background', { color: 'white', background: 'darkred' }],
    ['red text on a green that is as bright', { color: '#ff0000', background: '#009400' }],
    ['small print', { font: 'DejaVu Sans 12' }],
    ['a close-up', { font: 'DejaVu Sans Bold 140' }],
  ])('reads %s', async (_description, style) => {
    expect(await recognizeText(await renderLabel(ONE_ROW, style))).toBe(ONE_ROW);
  });

  it('reads curved rows that run into a shadow', async () => {
    expect(await recognizeText(await wrapAroundJar(await renderLabel(ENGLISH)))).toBe(ENGLISH);
  });

  it('reads a light column and a dark column one after the other', async () => {
    const storageText = 'Store in a cool and dry place\nand use within three days.';
    const columns = [
      await renderLabel(ENGLISH, { color: 'white', background: 'navy' }),
      await renderLabel(storageText),
    ];

    const text = await recognizeText(await joinImages(columns, { across: 2 }));

    expect(text).toBe(`${ENGLISH}\n${storageText}`);
  });
});

describe('a damaged file', () => {
  it('does not keep the worker from reading the next image', async () => {
    const label = await renderLabel(ONE_ROW);
    await expect(recognizeText(label.subarray(0, label.length / 2))).rejects.toMatchObject({
      code: 'invalid_image',
    });

    expect(await recognizeText(label)).toBe(ONE_ROW);
  });
});

describe('rows that are easy to miss', () => {
  it('reads a row that is underlined from end to end', async () => {
    const label = await renderLabel('Zutaten: Zucker, Salz,\n<u>Schweinegelatine, Weizenmehl</u>');

    expect(await recognizeText(label)).toContain('Schweinegelatine');
  });

  it('reads a last row of one short Arabic word', async () => {
    const label = await renderLabel('المكونات: سكر، ملح الطعام،\nلحم', { font: 'DejaVu Sans 32' });

    expect(await recognizeText(label)).toMatch(/\nلحم$/);
  });
});

describe('marks that are not text', () => {
  it('leaves out a dotted rule', async () => {
    expect(await recognizeText(await renderLabel(`${'•'.repeat(30)}\n${ONE_ROW}`))).toBe(ONE_ROW);
  });

  it('returns no text for a speckled surface', async () => {
    const pixels = Buffer.concat(
      Array.from({ length: 25 }, (_, seed) => createHash('sha256').update(`${seed}`).digest()),
    );
    const image = await sharp(pixels, { raw: { width: 40, height: 20, channels: 1 } })
      .resize(200)
      .jpeg()
      .toBuffer();

    expect(await recognizeText(image)).toBe('');
  });

  it.each([
    [1, 1],
    [3000, 2],
  ])('returns no text and confidence 0 for a blank image of %i x %i', async (width, height) => {
    const image = await sharp({ create: { width, height, channels: 3, background: 'grey' } })
      .jpeg()
      .toBuffer();

    expect(await recognizer.recognizeLabel(image)).toEqual({ text: '', confidence: 0 });
  });
});
