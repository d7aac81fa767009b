import { hasKind } from './kindQueries.js';
import { isNearHeading } from './nearMisses.js';

const HEADING_COLON_DISTANCE = 4;
const MODAL_VERB_DISTANCE = 40;

function startsSentence(parts, index) {
  return index === 0 || parts[index - 1].kind === 'stop';
}

/** OCR loses periods, so a capital letter or a new line also starts a sentence. */
function mayStartSentence(parts, index, text) {
  const { start } = parts[index];
  return startsSentence(parts, index) || text[start - 1] === '\n' || /\p{Lu}/u.test(text[start]);
}

/** Tells "Ingredients: salt" from "*ingredients from organic farming". */
function isHeading(parts, index, text) {
  if (index === 0) return true;
  if (['footnoteMark', 'link', 'filler', 'open'].includes(parts[index - 1].kind)) {
    return parts[index + 1]?.kind === 'colon';
  }
  const nextParts = parts.slice(index + 1, index + 1 + HEADING_COLON_DISTANCE);
  if (hasKind(nextParts, ['colon']) || text[parts[index].end] === '\n') return true;
  const isDescribed = hasKind(nextParts.slice(0, 1), ['link', 'with', 'modifier', 'origin']);
  return !isDescribed && mayStartSentence(parts, index, text);
}

/** Dutch and German put the verb last: "Kann Milch und Soja enthalten". */
function precedesContainsVerb(parts, index) {
  const next = parts
    .slice(index + 1, index + MODAL_VERB_DISTANCE)
    .find(({ kind }) => ['stop', 'contains', 'trace', 'trace_suffix'].includes(kind));
  return next !== undefined && next.kind !== 'stop';
}

function resolveKind(parts, index, text) {
  const { kind, word } = parts[index];
  switch (kind) {
    case 'heading':
      return isHeading(parts, index, text) ? kind : 'modifier';
    case 'unrecognized':
      return parts[index + 1]?.kind === 'colon' && isNearHeading(word) ? 'heading' : kind;
    case 'end_of_list':
    case 'serving':
      return mayStartSentence(parts, index, text) ? kind : 'modifier';
    case 'statement':
      return startsSentence(parts, index) ? kind : 'modifier';
    case 'modal_verb':
      return precedesContainsVerb(parts, index) ? 'trace' : 'modifier';
    case 'trace':
      return parts[index - 1]?.kind === 'negation' ? 'filler' : kind;
    default:
      return kind;
  }
}

/** Keeps the kind of a word that structures the label only where it stands in that position. */
export function resolveMarkers(parts, text) {
  parts.forEach((part, index) => {
    part.kind = resolveKind(parts, index, text);
  });
}
