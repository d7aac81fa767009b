/**
 * Compares two results of an editor's `describe`. Returns the rows that are new or changed,
 * then the removed ones with `removedLabel`. A change of order alone gives every latest row.
 */
export function listChangedRows(previousRows, latestRows, removedLabel) {
  const changedRows = latestRows.filter(
    ({ title, subtitle }) =>
      !previousRows.some((row) => row.title === title && row.subtitle === subtitle),
  );
  const removedRows = previousRows
    .filter(({ title }) => !latestRows.some((row) => row.title === title))
    .map(({ title }) => ({ title, subtitle: removedLabel }));
  const rows = [...changedRows, ...removedRows];
  return rows.length > 0 ? rows : latestRows;
}
