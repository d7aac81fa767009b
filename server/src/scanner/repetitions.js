/** Ignores case, spacing, `_allergen_` marks and the kind of bracket: "E 120" equals "e-120". */
function toComparableText(text) {
  return text
    .toLowerCase()
    .replace(/[\s_-]/g, '')
    .replaceAll('[', '(')
    .replaceAll(']', ')');
}

function toKey({ ingredient, reasonCode }) {
  return `${reasonCode} ${toComparableText(ingredient)}`;
}

/** Unrecognized names stay apart, since the AI model assesses each. */
function isSameRuleOutcome(first, second) {
  return (
    first.reasonCode !== 'not_recognized' &&
    first.reasonCode === second.reasonCode &&
    first.concernGroups.join() === second.concernGroups.join()
  );
}

/** Maps the content of each innermost bracket to the texts that precede it. */
function indexBrackets(text) {
  const segments = toComparableText(text).split('(');
  const prefixesByContent = new Map();
  for (let index = 1; index < segments.length; index += 1) {
    const [content, remainder] = segments[index].split(')', 2);
    if (remainder === undefined) continue;
    if (!prefixesByContent.has(content)) prefixesByContent.set(content, new Set());
    prefixesByContent.get(content).add(segments[index - 1]);
  }
  return prefixesByContent;
}

function isBracketedAfter(first, second, prefixesByContent) {
  const prefixes = prefixesByContent.get(toComparableText(second.ingredient)) ?? [];
  const firstName = toComparableText(first.ingredient);
  return [...prefixes].some((prefix) => prefix.endsWith(firstName));
}

/** Returns groups of one finding, or of two when the second is all that the first's bracket holds. */
function groupSynonyms(findings, text) {
  const prefixesByContent = indexBrackets(text);
  const groups = [];
  for (const finding of findings) {
    const previous = groups.at(-1)?.length === 1 ? groups.at(-1)[0] : null;
    const isSynonym =
      previous &&
      isSameRuleOutcome(previous, finding) &&
      isBracketedAfter(previous, finding, prefixesByContent);
    if (isSynonym) groups.at(-1).push(finding);
    else groups.push([finding]);
  }
  return groups;
}

/**
 * Returns the `findings` of the label `text` with each ingredient once. "karmijn (E120)" becomes one
 * finding, which also stands for a "karmijn" or an "E120" elsewhere on the label.
 */
export function mergeRepetitions(findings, text) {
  const groups = groupSynonyms(findings, text);
  const pairedKeys = new Set(
    groups.filter((group) => group.length === 2).flatMap((pair) => pair.map(toKey)),
  );
  const findingsByKey = new Map();
  for (const group of groups) {
    const [first, synonym] = group;
    const key = group.map(toKey).sort().join();
    if (findingsByKey.has(key) || pairedKeys.has(key)) continue;
    const ingredient = synonym ? `${first.ingredient} (${synonym.ingredient})` : first.ingredient;
    findingsByKey.set(key, { ...first, ingredient });
  }
  return [...findingsByKey.values()];
}
