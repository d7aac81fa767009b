import { parseArgs } from 'node:util';
import { formatImportCounts } from '../src/placeImport/importProgress.js';
import { importProducts } from '../src/productImport/importProducts.js';
import { resolveArgumentPath } from './runCommand.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

const USAGE = 'npm run import:products -- FILE [--country NL,BE,DE]';

await runDatabaseCommand(async (database) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { country: { type: 'string', multiple: true, default: [] } },
  });
  if (positionals.length > 1) throw new Error(`Expected one file. Usage: ${USAGE}`);
  const filePath = resolveArgumentPath(positionals[0], USAGE);
  const countries = values.country.flatMap((list) => list.split(',')).map((name) => name.trim());

  const counts = await importProducts(database, filePath, {
    countries,
    reportProgress: console.log,
  }).catch((cause) => {
    throw new Error(`Importing ${filePath} failed`, { cause });
  });
  console.log(formatImportCounts(counts));
  if (counts.createdCount + counts.updatedCount + counts.unchangedCount === 0) {
    throw new Error(
      `${filePath} has no usable product. It needs one product a line, with LF or CRLF line ends; ` +
        'also check the reasons for skipping and --country.',
    );
  }
});
