import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

// The largest products of the JSONL export have a few hundred kilobytes.
export const MAX_LINE_BYTES = 8 * 1024 * 1024;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const LINE_FEED = 0x0a;

async function openContent(filePath) {
  const file = await open(filePath);
  const { buffer: signature } = await file.read(Buffer.alloc(2), 0, 2, 0);
  const stream = file.createReadStream({ start: 0 });
  if (!signature.equals(GZIP_SIGNATURE)) return stream;
  const gunzip = createGunzip({ chunkSize: 64 * 1024 });
  return pipeline(stream, gunzip, (error) => error && gunzip.destroy(error));
}

/**
 * Yields the bytes of each line of a plain or gzip file, and null for a line that is longer than
 * MAX_LINE_BYTES. node:readline would buffer such a line whole.
 */
export async function* readLines(filePath) {
  let parts = [];
  let byteCount = 0;

  function appendPart(part) {
    byteCount += part.length;
    if (byteCount <= MAX_LINE_BYTES) parts.push(part);
  }

  function takeLine() {
    const line = byteCount <= MAX_LINE_BYTES ? Buffer.concat(parts) : null;
    parts = [];
    byteCount = 0;
    return line;
  }

  for await (const chunk of await openContent(filePath)) {
    let start = 0;
    for (let end = chunk.indexOf(LINE_FEED); end !== -1; end = chunk.indexOf(LINE_FEED, start)) {
      appendPart(chunk.subarray(start, end));
      yield takeLine();
      start = end + 1;
    }
    appendPart(chunk.subarray(start));
  }
  if (byteCount > 0) yield takeLine();
}
