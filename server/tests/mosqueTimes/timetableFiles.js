import { strToU8, zipSync } from 'fflate';
import { parseTimetable } from '../../src/mosqueTimes/import/parseTimetable.js';

export const HEADER = 'Date,Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha';
export const TIMES = '06:40,08:36,12:54,14:40,17:02,18:45';
export const EXPECTED_TIMES = {
  fajr: '06:40',
  sunrise: '08:36',
  dhuhr: '12:54',
  asr: '14:40',
  maghrib: '17:02',
  isha: '18:45',
};

export function parseLines(lines, options) {
  return parseTimetable(Buffer.from(lines.join('\n')), { kind: 'start', ...options });
}

/** Returns the refusal's code and details in one object. */
export function getRefusal(promise) {
  return promise.then(
    () => null,
    (error) => ({ code: error.code, ...error.details }),
  );
}

const STYLE_INDEXES = { date: 1, time: 2 };
const STYLES_XML =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>';

function formatCell(value, position) {
  if (typeof value === 'string') {
    return `<c r="${position}" t="inlineStr"><is><t>${value}</t></is></c>`;
  }
  const [format, number] = typeof value === 'number' ? [null, value] : Object.entries(value)[0];
  return `<c r="${position}" s="${STYLE_INDEXES[format] ?? 0}"><v>${number}</v></c>`;
}

function formatSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) =>
      formatCell(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns:r="urn:sample"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/**
 * Returns an XLSX file. A sheet is its XML or its rows; a cell is text, a number, or
 * `{ date: serial }` or `{ time: fraction }` for a number with that format.
 */
export function createWorkbook(sheetsByName) {
  const names = Object.keys(sheetsByName);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetTags = names.map(
    (name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`,
  );
  const relationships = [
    ...names.map(
      (_name, id) => `<Relationship Id="s${id}" Type="${type}/worksheet" Target="s${id}.xml"/>`,
    ),
    `<Relationship Id="styles" Type="${type}/styles" Target="styles.xml"/>`,
  ];
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${type}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ['xl/styles.xml', STYLES_XML],
    ...Object.values(sheetsByName).map((sheet, id) => [
      `xl/s${id}.xml`,
      typeof sheet === 'string' ? sheet : formatSheet(sheet),
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)]))));
}
