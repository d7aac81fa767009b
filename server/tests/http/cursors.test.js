import { expect, it } from 'vitest';
import { queryPage } from '../../src/http/cursors.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

it.each(['newest', 'oldest'])('pages through rows a microsecond apart, %s first', async (order) => {
  const sql = `SELECT md5(row_index::text)::uuid AS id, row_index,
      timestamptz '2027-01-13 12:00Z' + row_index * interval '1 microsecond' AS created_at
    FROM generate_series(0, $1::int - 1) AS row_index`;
  const firstPage = await queryPage(server.database, sql, [30], { order });
  const lastPage = await queryPage(server.database, sql, [30], {
    order,
    cursor: firstPage.nextCursor,
  });

  const rowIndexes = [...firstPage.items, ...lastPage.items].map((row) => row.rowIndex);
  const ascendingIndexes = [...Array(30).keys()];
  expect(rowIndexes).toEqual(order === 'oldest' ? ascendingIndexes : ascendingIndexes.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});
