import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'mahalla-table-'));
afterAll(() => rmSync(directory, { recursive: true }));

function evaluateTable(rows) {
  const tablePath = join(directory, 'table.tsv');
  const lines = ['date fajr sunrise dhuhr asr maghrib isha', ...rows];
  writeFileSync(tablePath, lines.join('\n').replaceAll(' ', '\t'));
  return spawnSync(
    process.execPath,
    ['scripts/evaluatePrayerTimes.mjs', tablePath, '--lat', '52.374', '--lng', '4.89'],
    { encoding: 'utf8' },
  );
}

describe('evaluatePrayerTimes', () => {
  it('prints the mean and maximum error, measured across midnight', () => {
    // The computed Isha of 21 June is 00:09.
    const { stdout } = evaluateTable([
      '2027-01-10 06:43 08:47 12:49 14:32 16:49 18:47',
      '2027-06-21 03:08 05:18 13:43 18:07 22:06 23:59',
    ]);
    expect(stdout).toContain('maghrib\t0.00\t0\nisha\t5.00\t10\n');
  });

  it('fails with the number of a malformed line', () => {
    expect(evaluateTable(['2027-01-10 06:43'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('line 2 must hold'),
    });
  });
});
