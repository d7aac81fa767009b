import { countByReason, saveInBatches } from '../placeImport/importProgress.js';
import { saveCities } from './cityWrites.js';
import { parseGeoNames } from './geoNamesFile.js';

/** Imports the text of a GeoNames dump in one transaction and returns the counts. */
export async function importCities(database, text, { reportProgress }) {
  const { cities, skipReasons } = parseGeoNames(text);
  const writtenIds = [];

  return database.runTransaction(async (transaction) => {
    const storedCities = await transaction.queryRows('SELECT id FROM cities');
    const storedIds = new Set(storedCities.map((city) => city.id));
    const saveBatch = async (batch) => writtenIds.push(...(await saveCities(transaction, batch)));
    await saveInBatches(cities, saveBatch, { label: 'Saving cities', reportProgress });
    await transaction.queryRows('ANALYZE cities');

    const updatedCount = writtenIds.filter((id) => storedIds.has(id)).length;
    return {
      createdCount: writtenIds.length - updatedCount,
      updatedCount,
      unchangedCount: cities.length - writtenIds.length,
      skippedCounts: countByReason(skipReasons),
    };
  });
}
