import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { UnavailableError } from '../errors.js';

const FILE_SUFFIXES = { full: '', thumbnail: '.thumbnail' };

function throwUnavailableError(cause) {
  const error = new UnavailableError(
    'media_unavailable',
    `MEDIA_DIRECTORY is not usable: ${cause.code}`,
  );
  throw Object.assign(error, { cause });
}

/** A new file survives a power loss only once its directory entry is flushed too. */
async function flushDirectory(directory) {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores the files of each media key in MEDIA_DIRECTORY. A `size` is 'full' or 'thumbnail'. */
export function createMediaStorage({ config: { mediaDirectory } }) {
  const getFilePath = (key, size) => path.join(mediaDirectory, key + FILE_SUFFIXES[size]);

  async function writeFiles(key, buffersBySize) {
    await mkdir(mediaDirectory, { recursive: true });
    for (const [size, buffer] of Object.entries(buffersBySize)) {
      await writeFile(getFilePath(key, size), buffer, { mode: 0o600, flush: true });
    }
    await flushDirectory(mediaDirectory);
  }

  async function deleteFiles(key) {
    for (const size of Object.keys(FILE_SUFFIXES)) {
      await rm(getFilePath(key, size), { force: true });
    }
  }

  return {
    /** Resolves once the files are on disk. */
    writeFiles: (key, buffersBySize) => writeFiles(key, buffersBySize).catch(throwUnavailableError),
    readFile: (key, size) => readFile(getFilePath(key, size)).catch(throwUnavailableError),
    deleteFiles: (key) => deleteFiles(key).catch(throwUnavailableError),
  };
}
