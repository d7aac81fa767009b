const BATCH_SIZE = 2000;

/** Calls `saveBatch` for each slice of `items`, and reports the progress under `label`. */
export async function saveInBatches(items, saveBatch, { label, reportProgress }) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    await saveBatch(batch);
    reportProgress(`${label}: ${start + batch.length} of ${items.length}`);
  }
}

/** Returns the number of times that each reason occurs. */
export function countByReason(reasons) {
  const counts = {};
  for (const reason of reasons) counts[reason] = (counts[reason] ?? 0) + 1;
  return counts;
}

export function formatImportCounts({ createdCount, updatedCount, unchangedCount, skippedCounts }) {
  const skippedEntries = Object.entries(skippedCounts).sort(
    (first, second) => second[1] - first[1],
  );
  const skippedCount = skippedEntries.reduce((sum, [, count]) => sum + count, 0);
  return [
    `Created: ${createdCount}`,
    `Updated: ${updatedCount}`,
    `Unchanged: ${unchangedCount}`,
    `Skipped: ${skippedCount}`,
    ...skippedEntries.map(([reason, count]) => `  ${reason}: ${count}`),
  ].join('\n');
}
