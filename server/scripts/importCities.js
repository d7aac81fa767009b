import { importCities } from '../src/cities/importCities.js';
import { readTextFile } from '../src/cities/readTextFile.js';
import { formatImportCounts } from '../src/placeImport/importProgress.js';
import { resolveArgumentPath } from './runCommand.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (database) => {
  const filePath = resolveArgumentPath(process.argv[2], 'npm run import:cities -- FILE');
  const text = await readTextFile(filePath);
  const counts = await importCities(database, text, { reportProgress: console.log });
  console.log(formatImportCounts(counts));
});
