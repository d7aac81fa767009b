export { listOperations } from '../support/contract.js';

/** Sends a request of SAMPLE_REQUESTS with a supertest `client`. */
export function sendOperation(client, { method, pathTemplate }, { query, body, file, ...params }) {
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name) => params[name]);
  const request = client[method](url).query(query ?? {});
  return file ? request.field(body).attach('file', file.buffer, file.name) : request.send(body);
}
