import { toWesternDigits } from './text.js';

const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;
const GTIN_14_LENGTH = 14;
const BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/;

function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E leaves out of a UPC-A: 04252614 gives 042100005264. */
function expandUpcE(digits) {
  const [mode, checkDigit] = digits.slice(6);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${digits.slice(0, 5)}00000${digits[5]}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Leading zeros do not change a GTIN, so each has one stored form of 8, 13 or 14 digits. */
function toStoredForm(digits) {
  const significantDigits = digits.replace(/^0+/, '');
  const length = [EAN_8_LENGTH, EAN_13_LENGTH, GTIN_14_LENGTH].find(
    (candidate) => significantDigits.length <= candidate,
  );
  return significantDigits.padStart(length, '0');
}

/**
 * Returns the stored forms that an EAN-8, EAN-13, UPC-A or UPC-E can stand for: none if it is
 * invalid, and two for eight digits that pass the check both as EAN-8 and as UPC-E.
 */
export function listBarcodeCandidates(text) {
  const digits = toWesternDigits(text).replace(/[\s-]/g, '');
  if (!BARCODE_PATTERN.test(digits) || Number(digits) === 0) return [];
  const mayBeUpcE = digits.length === EAN_8_LENGTH && digits[0] <= '1';
  const readings = mayBeUpcE ? [digits, expandUpcE(digits)] : [digits];
  return readings.filter(hasValidCheckDigit).map(toStoredForm);
}

/** Returns the form under which a barcode is stored, or null for a wrong length or check digit. */
export function normalizeBarcode(text) {
  return listBarcodeCandidates(text)[0] ?? null;
}
