import { open } from 'node:fs/promises';
import { classifyIngredients } from '../../src/scanner/ingredients/classifyIngredients.js';

function classifyLine(line) {
  const product = JSON.parse(line);
  if (typeof product?.ingredients_text !== 'string') {
    throw new TypeError('ingredients_text must be a string');
  }
  return { product, ...classifyIngredients(product.ingredients_text) };
}

/**
 * Yields `{ product, items, notes }` for each line of a JSONL file with `ingredients_text`, or
 * `{ error }` with the file and line for one that cannot be classified. Skips blank lines.
 */
export async function* classifyIngredientFile(filePath) {
  const file = await open(filePath);
  let lineNumber = 0;
  for await (const sourceLine of file.readLines()) {
    lineNumber += 1;
    // trim() also removes a byte order mark.
    const line = sourceLine.trim();
    if (line === '') continue;
    try {
      yield classifyLine(line);
    } catch (error) {
      yield { error: `${filePath}:${lineNumber}: ${error.message}` };
    }
  }
}
