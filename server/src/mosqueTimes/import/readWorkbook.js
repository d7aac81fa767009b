import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { formatClockTime, MINUTES_PER_DAY } from '../../../../domain/clockTime.js';
import { ApiError } from '../../errors.js';
import { assertWithinLimit, createUnreadableError } from './fileErrors.js';

// Deflate expands by a factor of 1,032 at most, so one chunk overshoots the limit by about 1 MB.
const CHUNK_BYTES = 1024;
const XML_PART_NAME = /\.(xml|rels)$/;
const SHEET_TAG = /<(?:\w{1,20}:)?sheet\s/g;
const POSITION_ATTRIBUTE = /(?<!xmlns:)\br\s*=\s*["']([^"']*)/g;

/** Counts the bytes as they inflate, since the sizes that an archive declares can be false. */
function unpackXmlParts(buffer) {
  const parts = {};
  let expandedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!XML_PART_NAME.test(entry.name)) return;
    const chunks = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      expandedBytes += chunk.length;
      assertWithinLimit('expandedBytes', expandedBytes);
      chunks.push(chunk);
      if (isLast) parts[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < buffer.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(buffer.subarray(offset, end), end >= buffer.length);
  }
  return parts;
}

/** read-excel-file allocates every row and column before a cell, however far away the cell is. */
function assertGridSize(xml) {
  for (const [, position] of xml.matchAll(POSITION_ATTRIBUTE)) {
    const [letters] = position.match(/^[A-Z]*/);
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    assertWithinLimit('columnCount', column);
    assertWithinLimit('rowCount', Number(position.slice(letters.length)));
  }
}

function assertWorkbookSize(parts) {
  const xmlTexts = Object.values(parts).map(String);
  const sheetCount = xmlTexts.join('').match(SHEET_TAG)?.length ?? 0;
  assertWithinLimit('sheetCount', sheetCount);
  for (const xml of xmlTexts.filter((text) => text.includes('sheetData'))) {
    // A workbook can list one part as each of its sheets, which is then read that many times.
    assertWithinLimit('expandedBytes', xml.length * sheetCount);
    assertGridSize(xml);
  }
}

/** A spreadsheet stores a time as a fraction of a day, which a time format turns into 1899. */
function formatCell(value) {
  if (value instanceof Date) {
    const minutes = Math.round(value.getTime() / 60_000);
    if (value.getUTCFullYear() <= 1904) return formatClockTime(minutes);
    return new Date(minutes * 60_000).toISOString().slice(0, 10);
  }
  if (typeof value === 'number' && value > 0 && value < 1) {
    return formatClockTime(Math.round(value * MINUTES_PER_DAY));
  }
  return String(value ?? '');
}

/** Returns `{ name, records }` for each sheet, with every cell as text. */
export async function readWorkbook(buffer) {
  try {
    const parts = unpackXmlParts(buffer);
    assertWorkbookSize(parts);
    // The reader has no limits of its own, so it gets an archive of the checked parts only.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheets.length > 1 ? sheet : undefined,
      records: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError(error.message);
  }
}
