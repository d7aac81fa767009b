import { applyNegation } from './applyNegation.js';
import { assignRoles } from './assignRoles.js';
import { attachContext } from './attachContext.js';
import { matchTerms } from './matchTerms.js';
import { resolveDashes } from './resolveDashes.js';
import { resolveMarkers } from './resolveMarkers.js';
import { splitArabicClitics } from './splitArabicClitics.js';
import { splitEntries } from './splitEntries.js';
import { cleanLabelText, tokenizeText } from './tokenize.js';

const TRIMMED_KINDS = ['quantity', 'footnoteMark', 'conjunction', 'alternative'];
const TRACE_WORDING_KINDS = ['trace', 'trace_suffix', 'contains', 'link', 'filler'];
const LINE_BREAK_HYPHEN = /(?<=\p{L})- ?\n ?(?!(?:en|und|and|et|of|oder)\b)/giu;

/** Returns the entry as the label spells it, without the percentage before or after it. */
function readSpelling({ parts, role }, text) {
  const isNamePart = ({ kind }) =>
    !TRIMMED_KINDS.includes(kind) && !(role === 'trace' && TRACE_WORDING_KINDS.includes(kind));
  const first = parts.find(isNamePart);
  if (!first) return '';
  const spelling = text.slice(first.start, parts.findLast(isNamePart).end);
  return spelling.replace(LINE_BREAK_HYPHEN, '').replace(/\s+/g, ' ');
}

/** Returns the entry's name with the entries that it absorbed: "gelatin (fish)". */
export function formatEntryName({ namePrefix, spelling, sourceEntries }) {
  const sources = sourceEntries.map((source) => source.spelling).join(', ');
  return `${namePrefix}${spelling}${sources && ` (${sources})`}`;
}

/** Returns the label's entries (see splitEntries.js) in label order. */
export function parseLabel(labelText, { isOcrText }) {
  const text = cleanLabelText(labelText);
  const tokens = splitArabicClitics(resolveDashes(tokenizeText(text), text));
  const parts = matchTerms(tokens, { isOcrText });
  resolveMarkers(parts, text);
  const sentences = splitEntries(parts);
  assignRoles(sentences);

  const entries = sentences.flatMap((sentence) => sentence.entries);
  for (const entry of entries) {
    entry.spelling = readSpelling(entry, text);
    entry.parts = applyNegation(entry.parts);
  }
  attachContext(entries, text);
  return {
    entries,
    hasListHeading: sentences.some(({ openingKind }) => openingKind === 'heading'),
  };
}
