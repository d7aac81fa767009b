import { sendOperation } from '../authorization/operations.js';

function replaceValue(node, [key, ...childPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [node ?? []].flat() : { ...node };
  copy[key] = replaceValue(copy[key], childPath, value);
  return copy;
}

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object ?? {}).map(([key, value]) => [key, mapValue(value)]),
  );
}

/**
 * Sends a request of SAMPLE_REQUESTS after applying `edits`, each `{ path, value }` with a path of
 * listRequestFields. Whatever is not in a JSON body is sent as text.
 */
export function sendEditedRequest(client, operation, { query, body, file, ...path }, edits) {
  const input = edits.reduce((node, edit) => replaceValue(node, edit.path, edit.value), {
    path,
    query,
    body,
  });
  const toQueryText = (value) => [value].flat().map(toText).join(',');
  const toEncodedText = (value) => encodeURIComponent(toText(value));
  const request = sendOperation(client, operation, {
    ...mapValues(input.path, toEncodedText),
    query: mapValues(input.query, toQueryText),
    body: file ? mapValues(input.body, toText) : JSON.stringify(input.body),
    file,
  });
  if (!file && input.body !== undefined) request.type('json');
  return request.set(mapValues(input.header, toEncodedText));
}
