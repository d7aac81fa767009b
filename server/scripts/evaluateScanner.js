import { stat } from 'node:fs/promises';
import { evaluateIngredients } from './evaluation/ingredientFigures.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

const USAGE = 'npm run evaluate:scanner -- JSONL_FILE|PHOTO_DIRECTORY...';

await runCommand(async () => {
  const [firstArgument, ...otherArguments] = process.argv.slice(2);
  for (const argument of [firstArgument, ...otherArguments]) {
    const dataPath = resolveArgumentPath(argument, USAGE);
    if ((await stat(dataPath)).isDirectory()) {
      // Loaded on demand, since the OCR engine is slow to import.
      const { evaluateLabelPhotos } = await import('./evaluation/labelPhotos.js');
      await evaluateLabelPhotos(dataPath);
    } else {
      await evaluateIngredients(dataPath);
    }
  }
});
