import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import YAML from 'yaml';
import { OPENAPI_PATH } from '../../src/http/validation.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const documentsByUrl = new Map();

function readReference(url) {
  const [fileUrl, pointer = ''] = url.href.split('#');
  if (!documentsByUrl.has(fileUrl)) {
    documentsByUrl.set(fileUrl, YAML.parse(readFileSync(new URL(fileUrl), 'utf8')));
  }
  const keys = decodeURIComponent(pointer).split('/').slice(1);
  return keys.reduce((node, key) => node[key.replaceAll('~1', '/')], documentsByUrl.get(fileUrl));
}

function resolveReferences(node, baseUrl) {
  if (typeof node !== 'object' || node === null) return node;
  if (Array.isArray(node)) return node.map((child) => resolveReferences(child, baseUrl));
  if (node.$ref) {
    const url = new URL(node.$ref, baseUrl);
    return resolveReferences(readReference(url), url);
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, resolveReferences(child, baseUrl)]),
  );
}

/**
 * Returns every operation of openapi.yaml with its references resolved, its `method` and
 * `pathTemplate`, and the `parameters` of its path.
 */
export function listOperations() {
  const { paths } = resolveReferences({ $ref: pathToFileURL(OPENAPI_PATH).href });
  return Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
    HTTP_METHODS.filter((method) => pathItem[method]).map((method) => ({
      ...pathItem[method],
      method,
      pathTemplate,
      parameters: [...(pathItem.parameters ?? []), ...(pathItem[method].parameters ?? [])],
    })),
  );
}

function listNestedFields(path, schema) {
  const variants = [schema.allOf, schema.oneOf, schema.anyOf].flatMap((list) => list ?? []);
  return [
    { path, schema },
    ...variants.flatMap((variant) => listNestedFields(path, variant)),
    ...(schema.items ? listNestedFields([...path, 0], schema.items) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listNestedFields([...path, name], property),
    ),
  ];
}

/** Returns `{ path, schema }` for each input at any depth, as in `['body', 'menu', 0, 'name']`. */
export function listRequestFields({ parameters, requestBody }) {
  return [
    ...parameters.flatMap(({ in: location, name, schema }) =>
      listNestedFields([location, name], schema),
    ),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      listNestedFields(['body'], schema),
    ),
  ];
}
