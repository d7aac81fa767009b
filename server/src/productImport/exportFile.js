import { isUtf8 } from 'node:buffer';
import { readLines } from './readLines.js';

const MAX_LINES_BEFORE_DATA = 10;
const REQUIRED_COLUMNS = ['code', 'ingredients_text'];
const USED_COLUMNS =
  /^(code|lang|(product_name|ingredients_text)(_[a-z]{2})?|(countries|categories)_tags|alcohol_100g)$/;
const FORMAT_MESSAGE =
  'The file must be an Open Food Facts export in UTF-8: JSONL with one product a line, or ' +
  `tab-separated CSV whose header has the columns ${REQUIRED_COLUMNS.join(' and ')}`;

function parseJsonLine(line) {
  try {
    const record = JSON.parse(line);
    return record?.constructor === Object ? { record } : { skipReason: 'not a JSON object' };
  } catch {
    return { skipReason: 'invalid JSON' };
  }
}

/** The export has one product a line and stray quotes, which a CSV parser would join lines over. */
function unquoteCell(cell) {
  const text = cell.trim();
  const isQuoted = text.length > 1 && text.startsWith('"') && text.endsWith('"');
  return isQuoted ? text.slice(1, -1).replaceAll('""', '"') : text;
}

/** Returns the parser for the rows below `line`, or null if `line` is not the header. */
function createRowParser(line) {
  const names = line.split('\t').map((cell) => unquoteCell(cell).toLowerCase());
  if (!REQUIRED_COLUMNS.every((name) => names.includes(name))) return null;
  const usedColumns = [...names.entries()].filter(([, name]) => USED_COLUMNS.test(name));

  return function parseRow(row) {
    const cells = row.split('\t');
    if (cells.length !== names.length) return { skipReason: 'wrong number of columns' };
    // The rest of such a cell is on the next line, and half an ingredient list must not be stored.
    if (/^"[^"]*$/.test(cells.at(-1).replaceAll('""', ''))) return { skipReason: 'unclosed quote' };
    const entries = usedColumns.map(([index, name]) => [name, unquoteCell(cells[index])]);
    return { record: Object.fromEntries(entries) };
  };
}

/** Yields `{ record }` or `{ skipReason }` for each product line of an export. */
export async function* readExportRecords(filePath) {
  let parseLine = null;
  let leadingLineCount = 0;

  for await (const bytes of readLines(filePath)) {
    const isText = bytes !== null && isUtf8(bytes);
    const line = isText ? bytes.toString().replace(/^\ufeff/, '') : '';
    if (isText && line.trim() === '') continue;
    if (!parseLine && line.trimStart().startsWith('{')) parseLine = parseJsonLine;

    if (parseLine) {
      yield isText ? parseLine(line) : { skipReason: bytes ? 'not UTF-8' : 'line too long' };
      continue;
    }
    parseLine = createRowParser(line);
    if (parseLine) continue;
    leadingLineCount += 1;
    if (leadingLineCount > MAX_LINES_BEFORE_DATA) break;
    yield { skipReason: 'before the header or first product' };
  }
  if (!parseLine) throw new Error(FORMAT_MESSAGE);
}
