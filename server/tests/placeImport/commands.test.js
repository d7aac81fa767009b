import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createNode, listPlaces, MOSQUE_TAGS } from './importSupport.js';

const server = setUpTestServer();

const OVERPASS_TEXT = JSON.stringify({
  elements: [createNode(1, { ...MOSQUE_TAGS, name: 'Mosquée' }), createNode(2, { shop: 'toys' })],
});

async function runScript(scriptName, fileContent) {
  const directory = await mkdtemp(path.join(tmpdir(), 'mahalla-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'input');
  await writeFile(filePath, fileContent);
  const scriptPath = fileURLToPath(new URL(`../../scripts/${scriptName}`, import.meta.url));
  const env = { ...process.env, DATABASE_URL: server.config.databaseUrl };
  return promisify(execFile)(process.execPath, [scriptPath, filePath], { env });
}

it('import:places prints its counts, and warns when there are no cities', async () => {
  const { stdout, stderr } = await runScript('importPlaces.js', `\ufeff${OVERPASS_TEXT}`);
  expect(stdout).toContain(
    'Created: 1\nUpdated: 0\nUnchanged: 0\nSkipped: 1\n  other kind of place: 1',
  );
  expect(stderr).toContain('run import:cities');
});

it.each([
  ['truncated or not JSON', OVERPASS_TEXT.slice(0, -20)],
  ['not UTF-8', Buffer.from(OVERPASS_TEXT, 'latin1')],
])('import:places changes nothing and fails for a file that is %s', async (cause, fileContent) => {
  await expect(runScript('importPlaces.js', fileContent)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
  expect(await listPlaces(server)).toEqual([]);
});

it('import:cities fails for a file of places', async () => {
  await expect(runScript('importCities.js', OVERPASS_TEXT)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not a GeoNames dump'),
  });
});

it('evaluateOpeningHours weights the converted values by count', async () => {
  const lines = '{"value":"Su 18:00-02:00","count":3}\n{"value":"17:00+","count":1}\n';
  const { stdout } = await runScript('evaluateOpeningHours.js', lines);
  expect(stdout).toMatch(/1 of 2 values, 75.00% by count\n.*half hour: 0/);
});
