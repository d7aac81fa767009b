// For large responses whose parts are already JSON text, which is several times faster to join
// than to parse and serialize again.

/** Returns the JSON object `json` with `fields` added. Neither may be empty. */
export function appendJsonFields(json, fields) {
  return `${json.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;
}

/** Returns `{ items, ...fields }` as JSON text, given the JSON text of each item. */
export function formatJsonList(items, fields) {
  return `{"items":[${items.join(',')}],${JSON.stringify(fields).slice(1)}`;
}
