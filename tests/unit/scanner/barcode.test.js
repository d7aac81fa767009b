import { listBarcodeCandidates, normalizeBarcode } from '../../../domain/barcode.js';
import {
  createBarcodeFilter,
  OUT_OF_VIEW_MILLISECONDS,
} from '../../../src/screens/scanner/barcodeFilter.js';

describe('normalizeBarcode', () => {
  it.each([
    ['an EAN-13', '2000000000015', '2000000000015'],
    ['an EAN-8', '96385074', '96385074'],
    ['an EAN-8 padded to 13 digits', '0000096385074', '96385074'],
    ['a UPC-A', '042100005264', '0042100005264'],
    ['a GTIN-14 with a leading zero', '02000000000015', '2000000000015'],
    ['a UPC-E in mode 1', '04252614', '0042100005264'],
    ['a UPC-E in mode 3', '01234531', '0012300000451'],
    ['a UPC-E in mode 4', '01234543', '0012340000053'],
    ['spaces and hyphens', ' 2 000000-000015 ', '2000000000015'],
    ['Arabic digits', '٩٦٣٨٥٠٧٤', '96385074'],
    ['Persian digits', '۹۶۳۸۵۰۷۴', '96385074'],
  ])('normalizes %s', (_description, text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });

  it.each(['', '00000000', '2000000000016', '96385075', '123456784', '20000000000l5'])(
    'rejects "%s"',
    (text) => {
      expect(normalizeBarcode(text)).toBeNull();
    },
  );

  it('lists both readings of digits that are a valid EAN-8 and UPC-E', () => {
    expect(listBarcodeCandidates('01234565')).toEqual(['01234565', '0012345000065']);
  });
});

describe('createBarcodeFilter', () => {
  const BARCODE = '2000000000015';
  const OTHER_BARCODE = '2000000000022';
  let filter;

  const read = (digits, time, isBusy = false) => filter.acceptReading(digits, time, { isBusy });

  beforeEach(() => {
    filter = createBarcodeFilter();
    read(BARCODE, 0);
  });

  it('ignores a barcode for as long as it stays in view', () => {
    const times = [1000, 3000, 5000, 7000];
    expect(times.filter((time) => read(BARCODE, time))).toEqual([]);
  });

  it('accepts a barcode again after it was out of view', () => {
    expect(read(BARCODE, OUT_OF_VIEW_MILLISECONDS)).toBe(true);
  });

  it('does not count the time for which the camera was off', () => {
    filter.resume(60_000);
    expect(read(BARCODE, 61_000)).toBe(false);
  });

  it('ignores a second barcode in the same frame', () => {
    expect(read(OTHER_BARCODE, 0)).toBe(false);
  });

  it('accepts another barcode only when no request is under way', () => {
    expect([read(OTHER_BARCODE, 1000, true), read(OTHER_BARCODE, 1100)]).toEqual([false, true]);
  });

  it('ignores a misreading', () => {
    expect(read('2000000000016', 5000)).toBe(false);
  });
});
