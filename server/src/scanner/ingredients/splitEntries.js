/**
 * An entry is the text between two separators or brackets.
 *
 * @typedef {object} Entry
 * @property {object[]} parts
 * @property {?Entry} parent The entry before the enclosing bracket, or before the colon.
 * @property {Entry[]} children
 * @property {?{ endIndex: ?number }} bracket The enclosing bracket and its end in the sentence.
 * @property {boolean} isFirst It opens its sentence or its bracket.
 * @property {boolean} followsColon
 * @property {boolean} precedesColon
 * @property {string} role See assignRoles.js.
 * @property {string} namePrefix 'E' for an E-number that the label writes as a bare number.
 * @property {Entry[]} sourceEntries Entries that only say what this one is made from.
 */

const SENTENCE_OPENING_KINDS = ['heading', 'end_of_list', 'serving'];

function splitSentences(parts) {
  const sentences = [[]];
  for (const part of parts) {
    if (part.kind === 'stop') sentences.push([]);
    else if (SENTENCE_OPENING_KINDS.includes(part.kind)) sentences.push([part]);
    else sentences.at(-1).push(part);
  }
  return sentences.filter((sentence) => sentence.length > 0);
}

function splitSentenceEntries(parts) {
  const entries = [];
  // One level for the sentence and one for each open bracket.
  const levels = [{ parent: null, bracket: null, lastEntry: null, isEmpty: true }];
  let current = null;
  let colonParent = null;

  function startEntry() {
    const level = levels.at(-1);
    current = {
      parts: [],
      parent: colonParent ?? level.parent,
      children: [],
      bracket: level.bracket,
      isFirst: level.isEmpty,
      followsColon: colonParent !== null,
      precedesColon: false,
      role: 'list',
      namePrefix: '',
      sourceEntries: [],
    };
    current.parent?.children.push(current);
    entries.push(current);
    level.lastEntry = current;
    level.isEmpty = false;
    colonParent = null;
  }

  for (const part of parts) {
    const { lastEntry, bracket } = levels.at(-1);
    if (part.kind === 'open') {
      const parent = colonParent ?? lastEntry;
      levels.push({ parent, bracket: { endIndex: null }, lastEntry: null, isEmpty: true });
      current = colonParent = null;
    } else if (part.kind === 'close' && bracket) {
      levels.pop().bracket.endIndex = entries.length;
      current = colonParent = null;
    } else if (part.kind === 'close' || part.kind === 'separator') {
      levels.at(-1).lastEntry = current = colonParent = null;
    } else if (part.kind === 'colon') {
      // A label does not mark where the items of a colon end, so only the first is its child.
      if (lastEntry) lastEntry.precedesColon = true;
      colonParent = lastEntry;
      current = null;
    } else {
      const startsTrace = part.kind === 'trace' && current?.parts[0].kind !== 'trace';
      if (!current || startsTrace) startEntry();
      current.parts.push(part);
    }
  }
  return entries;
}

/** Returns the label's sentences as `{ openingKind, entries }`, with the entries in label order. */
export function splitEntries(parts) {
  return splitSentences(parts).map((sentenceParts) => {
    const openingKind = sentenceParts[0].kind;
    const listParts = openingKind === 'heading' ? sentenceParts.slice(1) : sentenceParts;
    return { openingKind, entries: splitSentenceEntries(listParts) };
  });
}
