// An entry's role says how it is reported:
// - 'list': an ingredient.
// - 'trace': part of a "may contain" statement. A concern becomes a note.
// - 'aside': other label text. Only a concern is reported.
// - 'mention': probably no ingredient, as in a serving suggestion. A concern becomes unknown.
import { hasKind, isOkSubstance } from './kindQueries.js';
import { COORDINATOR_KINDS } from './rules/kinds.js';

const UNREAD_KINDS = ['unrecognized', 'near_miss'];
const OTHER_TEXT_KINDS = ['quantity', ...UNREAD_KINDS];
// A statement can name each of the EU's 14 allergens.
const MAX_ENUMERATION_LENGTH = 16;
const MAX_CLAIM_LENGTH = 6;
const MIN_LIST_LENGTH = 3;
const MIN_LIST_FOOD_SHARE = 0.5;

function setRole(entries, role) {
  for (const entry of entries) entry.role = role;
}

/** Recognizes an ingredient list that has no heading of its own, such as a translation. */
function looksLikeList(entries) {
  if (entries.slice(0, 2).some(({ parts }) => parts[0].kind === 'trace')) return false;
  const foodCount = entries.filter(
    ({ parts }) => parts.some(isOkSubstance) && !hasKind(parts, ['unrecognized']),
  ).length;
  return foodCount >= MIN_LIST_LENGTH && foodCount >= entries.length * MIN_LIST_FOOD_SHARE;
}

/** Returns the entries that the statement at `startIndex` may enumerate: "a, b and c". */
function findEnumeration(entries, startIndex) {
  const first = entries[startIndex];
  const maxIndex = first.bracket?.endIndex ?? entries.length;
  const candidates = entries.slice(
    startIndex,
    Math.min(maxIndex, startIndex + MAX_ENUMERATION_LENGTH),
  );
  const members = [];
  for (const entry of candidates) {
    // OCR loses the period between a statement and the text after it.
    const isOtherText = entry.precedesColon || hasKind(entry.parts, OTHER_TEXT_KINDS);
    if (entry !== first && isOtherText) break;
    members.push(entry);
    if (hasKind(entry.parts, COORDINATOR_KINDS)) return { members, isClosed: true };
  }
  return { members, isClosed: false };
}

function markTrace(entries, index) {
  const first = entries[index];
  const { members, isClosed } = findEnumeration(entries, index);
  const isDelimited = (first.isFirst && first.bracket?.endIndex !== null) || first.role === 'aside';
  if (isDelimited) setRole(members, 'trace');
  else if (isClosed) setRole(members, 'mention');
  // Without punctuation around it, a statement covers only what stands before the next comma.
  setRole(members.slice(0, first.precedesColon ? 2 : 1), 'trace');
  if (hasKind(first.parts, UNREAD_KINDS)) first.role = 'mention';
  if (first.isFirst && !first.bracket) setRole(entries.slice(index + members.length), 'aside');
}

/** "Free from pork, alcohol and gelatin" */
function markLeadingClaim(entries) {
  const { members, isClosed } = findEnumeration(entries, 0);
  const isIntroduced = entries[0].precedesColon && entries[0].parts.length === 1;
  if (isIntroduced || (isClosed && members.length <= MAX_CLAIM_LENGTH)) setRole(members, 'mention');
}

/** Turkish puts the verb last: "Domuz yağı, alkol ve jelatin içermez". */
function markTrailingClaim(entries) {
  const { parts } = entries.at(-1);
  if (entries.length > MAX_CLAIM_LENGTH || !hasKind(parts, COORDINATOR_KINDS)) return;
  if (hasKind(parts, ['negation_verb', 'trace_suffix'])) setRole(entries, 'mention');
}

function markStatements(entries, isFirstList) {
  if (entries.length === 0) return;
  if (entries[0].parts[0].kind === 'negation') markLeadingClaim(entries);
  if (!isFirstList) markTrailingClaim(entries);
  entries.forEach((entry, index) => {
    if (!isFirstList && entry.role === 'list' && hasKind(entry.parts, ['remark']))
      entry.role = 'aside';
    if (entry.parts[0].kind === 'trace') markTrace(entries, index);
    else if (entry.parts.at(-1).kind === 'trace_suffix') entry.role = 'trace';
  });
}

/** Sets `role` and `isBeforeList` on every entry of the label's sentences. */
export function assignRoles(sentences) {
  const headingIndex = sentences.findIndex(({ openingKind }) => openingKind === 'heading');
  let isInList = headingIndex === -1;
  sentences.forEach(({ openingKind, entries }, index) => {
    if (openingKind === 'heading') isInList = true;
    if (openingKind === 'end_of_list') isInList = false;
    const isFirstList = openingKind === 'heading' || (index === 0 && isInList);
    const isRemark = !isFirstList && ['statement', 'footnoteMark', 'serving'].includes(openingKind);
    if ((isRemark || !isInList) && !looksLikeList(entries)) {
      setRole(entries, openingKind === 'serving' ? 'mention' : 'aside');
    }
    markStatements(entries, isFirstList);
    for (const entry of entries) entry.isBeforeList = index < headingIndex;
  });
}
