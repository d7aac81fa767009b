import fc from 'fast-check';
import { encodeCursor } from '../../src/http/cursors.js';

const UUID = '00000000-0000-4000-8000-000000000000';
const INT4_OVERFLOW = 2 ** 31;

// Text that has a meaning in SQL, tsquery, JSON or a URL, or that changes length when normalized.
const SPECIAL_CHARACTERS = [...` \t\n\0'"\\%_:*&|!(){}<>,./-0aİßﷺم\u0301\u202e\u{1F54C}`];
const SPECIAL_TEXTS = ['', ' ', 'null', 'NaN', '__proto__', 'constructor', 'https://', '+31'];
const SPECIAL_NUMBERS = [0, -1, 0.5, 5e-324, INT4_OVERFLOW, Number.MAX_SAFE_INTEGER, 1e21, 1e308];
const SPECIAL_DATES = ['2000-01-01', '2027-02-29', '2028-02-29', '2027-03-28', '2999-12-31'];

const cursorArbitrary = fc
  .array(fc.constantFrom(...SPECIAL_NUMBERS, 5000), { minLength: 1, maxLength: 2 })
  .map((numbers) => encodeCursor([...numbers, UUID]));

function createTextArbitrary({ minLength = 0, maxLength = 50 }) {
  const unit = fc.constantFrom(...SPECIAL_CHARACTERS);
  return fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit, minLength, maxLength }),
    fc.string({ unit: 'binary', minLength, maxLength }),
    unit.map((character) => character.repeat(maxLength)),
  );
}

function createStringArbitrary(schema, name) {
  if (name === 'cursor') return cursorArbitrary;
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date') return fc.constantFrom(...SPECIAL_DATES);
  if (schema.pattern?.startsWith('^')) return fc.stringMatching(new RegExp(schema.pattern));
  return createTextArbitrary(schema);
}

function createNumberArbitrary({ type, minimum = -INT4_OVERFLOW, maximum = 1e21 }) {
  const numbers = fc.double({ min: minimum, max: maximum, noNaN: true });
  return fc.oneof(
    fc.constantFrom(minimum, maximum),
    type === 'integer' ? numbers.map(Math.round) : numbers,
  );
}

function createObjectArbitrary({ properties = {}, required = [] }) {
  const entries = Object.entries(properties).map(([name, property]) => [
    name,
    createSchemaArbitrary(property, name),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}

/** Generates values that mostly satisfy `schema`, with a bias towards its boundaries. */
function createSchemaArbitrary(schema, name) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'string') return createStringArbitrary(schema, name);
  if (schema.type === 'boolean') return fc.boolean();
  if (['integer', 'number'].includes(schema.type)) return createNumberArbitrary(schema);
  if (schema.type !== 'array') return createObjectArbitrary(schema);
  const item = createSchemaArbitrary(schema.items);
  return fc.oneof(
    fc.array(item, { maxLength: Math.min(schema.maxItems, 4) }),
    item.map((value) => Array(schema.maxItems).fill(value)),
  );
}

const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, [], [[]], {}, '\ud800', 'x'.repeat(5000)),
  fc.constantFrom(...SPECIAL_NUMBERS, ...SPECIAL_TEXTS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates `{ path, value }` for one of the `fields` of listRequestFields. */
export function createEditArbitrary(fields) {
  return fc.oneof(
    ...fields.map(({ path, schema }) =>
      fc.record({
        path: fc.constant(path),
        value: fc.oneof(
          { weight: 3, arbitrary: createSchemaArbitrary(schema, path.at(-1)) },
          { weight: 1, arbitrary: invalidValueArbitrary },
        ),
      }),
    ),
  );
}
