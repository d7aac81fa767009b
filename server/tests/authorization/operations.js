import { readFileSync } from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';
import { OPENAPI_PATH } from '../../src/http/validation.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const documentsByPath = new Map();

function readYamlFile(filePath) {
  if (!documentsByPath.has(filePath)) {
    documentsByPath.set(filePath, YAML.parse(readFileSync(filePath, 'utf8')));
  }
  return documentsByPath.get(filePath);
}

/** Returns `{ operationId, method, pathTemplate }` for every operation of openapi.yaml. */
export function listOperations() {
  return Object.entries(readYamlFile(OPENAPI_PATH).paths).flatMap(([pathTemplate, entry]) => {
    const fileName = entry.$ref?.split('#')[0];
    const pathItem = fileName
      ? readYamlFile(path.join(path.dirname(OPENAPI_PATH), fileName)).paths[pathTemplate]
      : entry;
    return HTTP_METHODS.filter((method) => pathItem[method]).map((method) => ({
      operationId: pathItem[method].operationId,
      method,
      pathTemplate,
    }));
  });
}

/** Sends a request of SAMPLE_REQUESTS with a supertest `client`. */
export function sendOperation(client, { method, pathTemplate }, { query, body, file, ...params }) {
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name) => params[name]);
  const request = client[method](url).query(query ?? {});
  return file ? request.field(body).attach('file', file.buffer, file.name) : request.send(body);
}
