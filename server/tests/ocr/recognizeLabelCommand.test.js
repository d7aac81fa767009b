import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { renderLabel } from './labelImages.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/recognizeLabel.js', import.meta.url));

let directory;
beforeEach(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'recognize-label-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function runOnFile(content) {
  await writeFile(path.join(directory, 'label.png'), content);
  const options = { cwd: directory, env: { TMPDIR: directory } };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, 'label.png'], options);
}

it('prints the text of a label and leaves no file behind', async () => {
  const { stdout } = await runOnFile(await renderLabel('Ingredients: sugar, milk and salt.'));

  expect(stdout).toBe('Ingredients: sugar, milk and salt.\n');
  expect(await readdir(directory)).toEqual(['label.png']);
});

it('exits with status 1 and names the cause when the file is not an image', async () => {
  await expect(runOnFile('sugar, salt')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('must be a JPEG or PNG image'),
  });
});
