import { classifyIngredientFile } from './ingredientFile.js';

const RECALL_GROUPS = ['pork', 'gelatin', 'alcohol', 'carmine'];

function formatShare(matches, population) {
  const matchCount = population.filter(matches).length;
  const percentage = ((100 * matchCount) / population.length).toFixed(2);
  return `${percentage}% (${matchCount} of ${population.length})`;
}

function printShare(name, matches, population) {
  if (population.length > 0) console.log(`  ${name}: ${formatShare(matches, population)}`);
}

function printProducts(title, results) {
  if (results.length === 0) return;
  const names = results.map(({ product }) => product.code ?? product.ingredients_text);
  console.log(`    ${title}: ${names.join(', ')}`);
}

function printRecall(results) {
  for (const group of RECALL_GROUPS) {
    const expected = results.filter(({ product }) => product.expected_groups.includes(group));
    const isFound = ({ groups }) => groups.has(group);
    printShare(`${group} recall`, isFound, expected);
    printProducts(
      'missed',
      expected.filter((result) => !isFound(result)),
    );
  }
}

function printFaultShare(name, isFault, population) {
  printShare(name, isFault, population);
  printProducts('products', population.filter(isFault));
}

function printLabelledFigures(results) {
  printRecall(results);
  printFaultShare(
    'products with an expected group that are all ok',
    ({ items }) => items.every(({ verdict }) => verdict === 'ok'),
    results.filter(({ product }) => product.expected_groups.length > 0),
  );
  printFaultShare(
    'vegan products with a concern group',
    ({ groups }) => groups.size > 0,
    results.filter(({ product }) => product.is_vegan),
  );
}

function printCaseFigures(results) {
  const isExact = ({ product, groups }) =>
    groups.size === product.expected_groups.length &&
    product.expected_groups.every((group) => groups.has(group));
  printShare('cases with exactly the expected groups', isExact, results);
  printProducts(
    'wrong',
    results.filter((result) => !isExact(result)),
  );
}

function printCoverage(results) {
  const printItems = (name, selected) =>
    printShare(
      name,
      ({ verdict }) => verdict !== 'unknown',
      selected.flatMap(({ items }) => items),
    );
  printItems('items with a verdict other than unknown', results);
  for (const language of new Set(results.flatMap(({ product }) => product.lang ?? []))) {
    printItems(
      `  ${language}`,
      results.filter(({ product }) => product.lang === language),
    );
  }
}

/**
 * Prints the rule list's figures for a JSONL file. Products with `is_vegan` have a partial
 * reference in `expected_groups`, and cases without it have an exact one.
 */
export async function evaluateIngredients(filePath) {
  const results = [];
  let skippedCount = 0;
  for await (const result of classifyIngredientFile(filePath)) {
    if (result.error) {
      skippedCount += 1;
      continue;
    }
    const groups = new Set(result.items.flatMap(({ concernGroups }) => concernGroups));
    results.push({ ...result, groups });
  }
  if (results.length === 0) throw new Error(`${filePath} has no line with ingredients_text`);

  console.log(`${filePath}: ${results.length} lines, ${skippedCount} skipped`);
  const labelled = results.filter(({ product }) => product.expected_groups);
  printLabelledFigures(labelled.filter(({ product }) => 'is_vegan' in product));
  printCaseFigures(labelled.filter(({ product }) => !('is_vegan' in product)));
  printCoverage(results);
}
