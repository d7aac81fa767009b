import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, describe, expect, it } from 'vitest';

const directory = mkdtempSync(path.join(tmpdir(), 'mahalla-ingredients-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runScript(scriptName, content) {
  const filePath = path.join(directory, 'products.jsonl');
  writeFileSync(filePath, content);
  const scriptPath = fileURLToPath(new URL(`../../../scripts/${scriptName}`, import.meta.url));
  return spawnSync(process.execPath, [scriptPath, filePath], { encoding: 'utf8' });
}

function listVerdicts(output) {
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).items.map(({ verdict }) => verdict));
}

describe('classify:ingredients', () => {
  it('prints one line for each line of a file with a BOM, CRLF and a blank line', () => {
    const { status, stdout } = runScript(
      'classifyIngredients.js',
      '\uFEFF{"ingredients_text":"salt, ham"}\r\n\r\n{"ingredients_text":"zorblat"}\r\n',
    );
    expect(status).toBe(0);
    expect(listVerdicts(stdout)).toEqual([['ok', 'concern'], ['unknown']]);
  });

  it('keeps the output aligned and names the line that has no ingredients_text', () => {
    const { status, stdout, stderr } = runScript(
      'classifyIngredients.js',
      '{"code":"1"}\n{"ingredients_text":"salt"}\n',
    );
    expect(status).toBe(1);
    expect(listVerdicts(stdout)).toEqual([[], ['ok']]);
    expect(stderr).toContain('products.jsonl:1: ingredients_text must be a string');
  });
});

describe('evaluate:scanner', () => {
  it('prints the figures and the disagreements of a labelled file', () => {
    const products = [
      { code: 'found', ingredients_text: 'ham', expected_groups: ['pork'], is_vegan: false },
      { code: 'missed', ingredients_text: 'salt', expected_groups: ['pork'], is_vegan: false },
      { code: 'vegan', ingredients_text: 'rum, zorblat', expected_groups: [], is_vegan: true },
    ];
    const content = products.map((product) => JSON.stringify(product)).join('\n');

    const { stdout } = runScript('evaluateScanner.js', content);

    expect(stdout).toContain('pork recall: 50.00% (1 of 2)\n    missed: missed');
    expect(stdout).toContain('that are all ok: 50.00% (1 of 2)');
    expect(stdout).toContain('vegan products with a concern group: 100.00% (1 of 1)');
    expect(stdout).toContain('other than unknown: 75.00% (3 of 4)');
  });
});
