import { readFile } from 'node:fs/promises';

/** Returns a UTF-8 file's text without its BOM. Other encodings throw, so no name is garbled. */
export async function readTextFile(filePath) {
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('The file is truncated, compressed or not UTF-8 text', { cause });
  }
}
