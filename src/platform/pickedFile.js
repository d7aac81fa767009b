/**
 * A file that the user picked. `formPart` is what FormData uploads; images also have `width` and
 * `height`, and documents `size` in bytes.
 *
 * @typedef {{ uri: string, name: string, type: string, formPart: object }} PickedFile
 */

/** @returns {PickedFile} */
export function createPickedFile({ uri, name, type, ...dimensions }) {
  return { uri, name, type, ...dimensions, formPart: { uri, name, type } };
}
