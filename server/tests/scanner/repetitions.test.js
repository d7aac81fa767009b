import { expect, it } from 'vitest';
import { classifyLabel } from '../../src/scanner/labelFindings.js';

function listNames(text) {
  return classifyLabel(text, { isOcrText: false }).items.map((item) => item.ingredient);
}

it.each([
  ['kleurstof: karmijn (E120)', 'karmijn (E120)'],
  ['Farbstoff E120 [Karmin]', 'E120 (Karmin)'],
  ['acide citrique (E 330)', 'acide citrique (E 330)'],
  ['قرمزي (E120)', 'قرمزي (E120)'],
])('lists "%s" as one item', (text, expectedName) => {
  expect(listNames(text)).toEqual([expect.stringContaining(expectedName)]);
});

it.each([
  'karmijn (E120), E120, Karmijn',
  'e-120, karmijn (E120)',
  'karmijn (E120), E120 (karmijn)',
])('leaves out the repetitions in "%s"', (text) => {
  expect(listNames(text)).toEqual(['karmijn (E120)']);
});

it.each([
  ['neighbours without a bracket', 'E471, E472e', ['E471', 'E472e']],
  ['a bracket with another verdict', 'gelatine (E120)', ['gelatine', 'E120']],
  ['unrecognized names', 'quenepa (mamoncillo)', ['quenepa', 'mamoncillo']],
  [
    'a bracket with another inside',
    'fruit (apple (juice), pear)',
    ['fruit', 'apple (juice)', 'pear'],
  ],
  ['a bracket with several names', 'fruit (apple, pear)', ['fruit', 'apple', 'pear']],
])('keeps apart %s', (_description, text, expectedNames) => {
  expect(listNames(text)).toEqual(expectedNames);
});
