import { pipeline } from 'node:stream/promises';
import { classifyIngredientFile } from './evaluation/ingredientFile.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

await runCommand(async () => {
  const filePath = resolveArgumentPath(process.argv[2], 'npm run classify:ingredients -- FILE');
  const errors = [];

  // A bad line still gets an output line, so that input and output stay aligned.
  async function* formatLines(results) {
    for await (const { items = [], notes = [], error } of results) {
      if (error) errors.push(error);
      yield `${JSON.stringify({ items, notes, error })}\n`;
    }
  }

  await pipeline(classifyIngredientFile(filePath), formatLines, process.stdout);
  if (errors.length > 0) {
    throw new Error(`${errors.length} line(s) could not be classified. First: ${errors[0]}`);
  }
});
