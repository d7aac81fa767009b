import { createHash } from 'node:crypto';

/** Returns the same uuid for the same parts, so that a later run finds the rows of the first. */
export function createSampleId(...parts) {
  const hex = createHash('sha256')
    .update(['mahalla-sample', ...parts].join('/'))
    .digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
