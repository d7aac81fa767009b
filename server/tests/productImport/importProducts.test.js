import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { importProducts } from '../../src/productImport/importProducts.js';
import { convertRecord } from '../../src/productImport/productFields.js';
import { MAX_LINE_BYTES } from '../../src/productImport/readLines.js';
import { createTestProduct } from '../support/fixtures/scanner.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/importProducts.js', import.meta.url));
const RECORD = { code: '2000000000015', product_name: 'Pâté', ingredients_text: 'Porc, "sel"' };
const OTHER_RECORD = { ...RECORD, code: '2000000000022' };
const PRODUCT = { barcode: RECORD.code, name: 'Pâté', ingredientsText: 'Porc, "sel"' };
const CSV_HEADER = 'code\tproduct_name\tingredients_text';
const CSV = `${CSV_HEADER}\n${Object.values(RECORD).join('\t')}\n`;

const server = setUpTestServer();

function toJsonLines(...records) {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}

async function writeExport(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'mahalla-products-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'export');
  await writeFile(filePath, content);
  return filePath;
}

async function importContent(content, options = {}) {
  return importProducts(server.database, await writeExport(content), options);
}

function listProducts() {
  return server.database.queryRows('SELECT barcode, name, ingredients_text FROM products');
}

describe('importProducts', () => {
  it.each([
    ['JSONL', toJsonLines(RECORD)],
    ['gzip JSONL', gzipSync(toJsonLines(RECORD))],
    ['JSONL without a last line break', JSON.stringify(RECORD)],
    ['CSV', CSV],
    ['gzip CSV', gzipSync(CSV)],
    ['CSV with a BOM, CRLF and empty lines', `\ufeff${CSV.replaceAll('\n', '\r\n\r\n')}`],
    ['CSV with a title row', `Products\n${CSV}`],
    ['CSV with quoted cells', `${CSV_HEADER}\n"${RECORD.code}"\t"Pâté"\t"Porc, ""sel"""`],
  ])('reads %s', async (_format, content) => {
    await importContent(content);
    expect(await listProducts()).toEqual([PRODUCT]);
  });

  it.each([
    ['invalid JSON', '{"code": '],
    ['not a JSON object', 'null'],
    ['not UTF-8', Buffer.from(JSON.stringify(OTHER_RECORD), 'latin1')],
    ['line too long', Buffer.alloc(MAX_LINE_BYTES + 1, ' ')],
    ['invalid barcode', JSON.stringify({ ...RECORD, code: '2000000000016' })],
    ['no name and no ingredients', JSON.stringify({ code: RECORD.code })],
    [
      'ingredient list too long',
      JSON.stringify({ ...RECORD, ingredients_text: 'a'.repeat(10_001) }),
    ],
  ])('counts and skips a line: %s', async (reason, line) => {
    const parts = [toJsonLines(RECORD), line, '\n', toJsonLines(OTHER_RECORD)];
    const counts = await importContent(Buffer.concat(parts.map((part) => Buffer.from(part))));
    expect(counts).toMatchObject({ createdCount: 2, skippedCounts: { [reason]: 1 } });
  });

  it('stores no part of an ingredient list that spans two CSV lines', async () => {
    await importContent(`${CSV_HEADER}\n${RECORD.code}\tSweets\t"Sugar,\ngelatin"\n`);
    expect(await listProducts()).toEqual([]);
  });

  it('changes nothing when it runs again', async () => {
    await importContent(CSV);
    expect(await importContent(CSV)).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
  });

  it('keeps the later record of a repeated barcode', async () => {
    await importContent(toJsonLines({ ...RECORD, ingredients_text: 'Sel' }, RECORD));
    expect(await listProducts()).toEqual([PRODUCT]);
  });

  it('keeps an approved submission when the export has no ingredients', async () => {
    const { ingredientsText } = await createTestProduct(server, { source: 'photo' });
    await importContent(toJsonLines({ ...RECORD, ingredients_text: '' }));
    expect(await server.database.queryRows('SELECT * FROM products')).toMatchObject([
      { name: 'Pâté', ingredientsText, source: 'photo' },
    ]);
  });

  it.each([
    ['comma-separated CSV', CSV.replaceAll('\t', ','), 'tab-separated'],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'UTF-8'],
    ['an empty file', '', 'Open Food Facts export'],
    ['a truncated gzip file', gzipSync(CSV).subarray(0, 40), 'unexpected end of file'],
  ])('names the cause for %s', async (_format, content, cause) => {
    await expect(importContent(content)).rejects.toThrow(cause);
  });
});

describe('convertRecord', () => {
  it.each([
    ['pads a UPC-A', { code: '042100005264' }, { barcode: '0042100005264' }],
    ['restores the zeros of a numeric code', { code: 42100005264 }, { barcode: '0042100005264' }],
    ['replaces NUL', { ingredients_text: 'a\0b' }, { ingredientsText: 'a b' }],
    [
      'falls back to a translated list',
      { ingredients_text: '', ingredients_text_nl: 'Zout' },
      { ingredientsText: 'Zout' },
    ],
    [
      'prefers a language that the rules know',
      { lang: 'pl', ingredients_text: 'Wieprzowina', ingredients_text_de: 'Schwein' },
      { ingredientsText: 'Schwein' },
    ],
    ['reads typed alcohol digits', { alcohol_100g: '５,２' }, { isAlcoholic: true }],
    ['reads the alcohol content', { nutriments: { alcohol_100g: 5 } }, { isAlcoholic: true }],
    [
      'reads the alcoholic category',
      { categories_tags: 'en:beverages,en:alcoholic-beverages' },
      { isAlcoholic: true },
    ],
    [
      'does not call an alcohol-free drink alcoholic',
      { categories_tags: ['en:alcoholic-beverages', 'en:non-alcoholic-beverages'] },
      { isAlcoholic: false },
    ],
  ])('%s', (_description, fields, expected) => {
    expect(convertRecord({ ...RECORD, ...fields }, []).product).toMatchObject(expected);
  });
});

describe('import:products', () => {
  const content = toJsonLines(
    { ...RECORD, countries_tags: ['en:france', 'en:netherlands'] },
    { ...OTHER_RECORD, countries_tags: ['en:spain'] },
  );

  async function runScript(...options) {
    const env = { ...process.env, DATABASE_URL: server.config.databaseUrl };
    const filePath = await writeExport(content);
    return promisify(execFile)(process.execPath, [SCRIPT_PATH, filePath, ...options], { env });
  }

  it('filters by country and prints a summary', async () => {
    const { stdout } = await runScript('--country', 'nl,BE');
    expect(stdout).toBe('Created: 1\nUpdated: 0\nUnchanged: 0\nSkipped: 1\n  other country: 1\n');
  });

  it('fails when the file has no usable product', async () => {
    await expect(runScript('--country', 'DE')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('no usable product'),
    });
  });
});
