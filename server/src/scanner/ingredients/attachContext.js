// A label often says what an ingredient is made from in a neighbouring entry: "gelatin (fish)",
// "(E471, plantaardig)", "vegetable emulsifier: E471" or a footnote. These steps move such words
// into the entry that they describe.
import { hasKind, isSubstance } from './kindQueries.js';
import { LEXICON } from './lexicon.js';
import { ALCOHOL_KINDS, QUALIFIER_KINDS, SPECIES_KINDS } from './rules/kinds.js';

const LINK = { kind: 'link', languages: [] };
// Only these are cleared by a "vegetable" that stands in another entry.
const OFTEN_NON_ANIMAL_KINDS = ['possibly_animal', 'rennet'];
const ANIMAL_SOURCE_KINDS = ['pig', 'animal_origin', 'fish', ...SPECIES_KINDS];
const SOURCE_KINDS_BY_KIND = {
  gelatin: ANIMAL_SOURCE_KINDS,
  animal_part: ANIMAL_SOURCE_KINDS,
  meat: ANIMAL_SOURCE_KINDS,
  usually_pork: ANIMAL_SOURCE_KINDS,
  rennet: ANIMAL_SOURCE_KINDS,
  possibly_animal: [...ANIMAL_SOURCE_KINDS, 'oil_crop'],
  vinegar: ALCOHOL_KINDS,
};

function isQualifier({ kind }) {
  return QUALIFIER_KINDS.includes(kind);
}

function isQualifierOnly({ parts }) {
  return parts.some(isQualifier) && !parts.some(isSubstance);
}

function appendSources(entry, parts) {
  for (const part of parts) {
    if (isSubstance(part) || isQualifier(part)) entry.parts.push(LINK, part);
  }
}

/** Reads the numbers in "colour (120)", "E (100, 120)" and "colours: caramel, 120" as E-numbers. */
function resolveBareNumbers(entry, previous, followsClass) {
  const { parts, parent } = entry;
  const parentPart = parent?.parts.at(-1);
  let isExpected =
    parentPart?.kind === 'additive_class' ||
    parentPart?.word === 'e' ||
    (followsClass && entry.role === 'list' && parts.length === 1) ||
    /^e\d/.test(previous?.parts.at(-1)?.word);
  for (const part of parts) {
    const word = part.kind === 'number' ? `e${Number.parseInt(part.word, 10)}` : null;
    const meaning = isExpected && word && LEXICON.terms.get(word)?.meanings[0];
    if (meaning) {
      Object.assign(part, meaning, { word });
      if (parts.length === 1) entry.namePrefix = 'E';
    }
    if (isSubstance(part)) isExpected = part.kind === 'additive_class' || /^e\d/.test(part.word);
  }
}

/** Drops the place names of "origin: Nicaragua" and the country in "figs (Turkey)". */
function removePlaceNames(entry, isParentPlant) {
  const isOrigin = entry.parts[0]?.kind === 'origin' || entry.parent?.parts[0]?.kind === 'origin';
  if (!isOrigin && !isParentPlant) return;
  const substances = entry.parts.filter(isSubstance);
  const isPlaceName = (part) =>
    part.word === 'turkey' || (isOrigin && part.kind === 'unrecognized');
  if (substances.every(isPlaceName)) entry.parts = entry.parts.filter((part) => !isSubstance(part));
}

function absorbSourceChildren(entry) {
  const { children, parts } = entry;
  if (children.length === 0) return;
  const sourceKinds = SOURCE_KINDS_BY_KIND[parts.findLast(isSubstance)?.kind] ?? [];
  const isSource = (child) =>
    child.children.length === 0 &&
    child.role === entry.role &&
    !hasKind(child.parts, ['contains']) &&
    child.parts.every((part) => !isSubstance(part) || sourceKinds.includes(part.kind));
  const hasInformation = ({ parts }) => parts.some(isSubstance) || parts.some(isQualifier);
  if (!parts.some(isSubstance) || !children.every(isSource)) return;
  for (const child of children.filter(hasInformation)) absorbEntry(entry, child);
  entry.children = [];
}

function absorbEntry(entry, source) {
  appendSources(entry, source.parts);
  entry.sourceEntries.push(source);
  source.parts = [];
}

function isQualifierOfPrevious(entry, previous) {
  if (!previous?.parent || entry.children.length > 0 || !isQualifierOnly(entry)) return false;
  const isApplicable = hasKind(entry.parts, ['halal'])
    ? previous.parts.some(isSubstance)
    : hasKind(previous.parts, OFTEN_NON_ANIMAL_KINDS);
  return isApplicable && previous.bracket === entry.bracket;
}

/** Returns one qualifier of each kind, which bounds what an entry can pass on to many others. */
function listQualifiers(parts) {
  return QUALIFIER_KINDS.flatMap((kind) => parts.find((part) => part.kind === kind) ?? []);
}

function inheritClassQualifiers({ parts, children }) {
  const substances = parts.filter(isSubstance);
  if (substances.length === 0 || substances.some(({ kind }) => kind !== 'additive_class')) return;
  const qualifiers = listQualifiers(parts);
  for (const child of children) {
    if (hasKind(child.parts, OFTEN_NON_ANIMAL_KINDS)) appendSources(child, qualifiers);
  }
}

function applyFootnotes(entries, text) {
  const getMark = ({ start, end }) => text.slice(start, end);
  const footnotes = new Map(
    entries
      .filter((entry) => entry.parts[0]?.kind === 'footnoteMark' && isQualifierOnly(entry))
      .map(({ parts }) => [getMark(parts[0]), listQualifiers(parts)]),
  );
  if (footnotes.size === 0) return;
  for (const entry of entries) {
    const mark = entry.parts.findLast(({ kind }) => kind === 'footnoteMark');
    if (mark) appendSources(entry, footnotes.get(getMark(mark)) ?? []);
  }
}

/** Changes the entries in place. An absorbed entry is left without parts. */
export function attachContext(entries, text) {
  const plantEntries = new Set();
  let followsClass = false;
  entries.forEach((entry, index) => {
    resolveBareNumbers(entry, entries[index - 1], followsClass);
    followsClass ||= hasKind(entry.parts, ['additive_class']);
    removePlaceNames(entry, plantEntries.has(entry.parent));
    if (entry.parts.findLast(isSubstance)?.kind === 'plant') plantEntries.add(entry);
  });
  applyFootnotes(entries, text);
  entries.forEach((entry, index) => {
    absorbSourceChildren(entry);
    if (isQualifierOfPrevious(entry, entries[index - 1])) absorbEntry(entries[index - 1], entry);
  });
  entries.forEach(inheritClassQualifiers);
}
