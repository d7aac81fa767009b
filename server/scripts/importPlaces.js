import { readTextFile } from '../src/cities/readTextFile.js';
import { importPlaces } from '../src/placeImport/importPlaces.js';
import { formatImportCounts } from '../src/placeImport/importProgress.js';
import { resolveArgumentPath } from './runCommand.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

function printCityCounts({ taggedCount, agreeingCount, missingCount }) {
  if (taggedCount > 0) {
    const percentage = ((100 * agreeingCount) / taggedCount).toFixed(1);
    console.log(
      `City from addr:city: ${taggedCount} elements (the position gives the same for ${percentage}%)`,
    );
  }
  if (missingCount > 0) {
    console.warn(
      `Warning: ${missingCount} elements are near no imported city, so the city picker does not ` +
        'count them. If cities are missing, run import:cities and then this import again.',
    );
  }
}

await runDatabaseCommand(async (database) => {
  const filePath = resolveArgumentPath(process.argv[2], 'npm run import:places -- FILE');
  const text = await readTextFile(filePath);
  const result = await importPlaces(database, text, {
    now: new Date(),
    reportProgress: console.log,
  });
  printCityCounts(result.cityCounts);
  console.log(formatImportCounts(result));
});
