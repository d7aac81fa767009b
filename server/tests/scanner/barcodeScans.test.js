import { beforeEach, expect, it } from 'vitest';
import { getReasonText } from '../../src/scanner/ingredients/reasons.js';
import { createTestProduct } from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = server.createClient(await createTestUser(server, { locale: 'nl' }));
});

async function scanProduct(overrides, body) {
  const { barcode } = await createTestProduct(server, overrides);
  const response = await client
    .post('/scans')
    .send({ barcode, ...body })
    .expect(201);
  return response.body;
}

function listVerdicts({ items }) {
  return items.map(({ ingredient, verdict }) => `${ingredient}: ${verdict}`);
}

it('returns 401 for a guest', async () => {
  await server.createClient().post('/scans').send({ barcode: '2000000000015' }).expect(401);
});

it('returns 403 for a suspended member', async () => {
  const user = await createTestUser(server, { suspendedAt: new Date(), suspensionReason: 'Spam' });
  await server.createClient(user).post('/scans').send({ barcode: '2000000000015' }).expect(403);
});

it('lists concern, then unknown, then ok', async () => {
  const scan = await scanProduct({ ingredientsText: 'Sugar, flavouring, salt, gelatin' });
  expect(listVerdicts(scan)).toEqual([
    'gelatin: concern',
    'flavouring: unknown',
    'Sugar: ok',
    'salt: ok',
  ]);
  expect(scan.verdictCounts).toEqual({ concern: 1, unknown: 1, ok: 2 });
});

it('lists a repeated ingredient once', async () => {
  const scan = await scanProduct({ ingredientsText: 'Salt, sugar, salt' });
  expect(listVerdicts(scan)).toEqual(['Salt: ok', 'sugar: ok']);
});

it.each([
  ['the locale of the member', {}, 'nl'],
  ['the requested language', { language: 'ar' }, 'ar'],
])('gives reasons in %s', async (_description, body, language) => {
  const scan = await scanProduct({ ingredientsText: 'Gelatin' }, body);
  expect(scan.items[0]).toMatchObject({
    reason: getReasonText('gelatin', language),
    concernGroups: ['gelatin'],
  });
});

it('returns a trace of something of concern as a note', async () => {
  const scan = await scanProduct({ ingredientsText: 'Potatoes. May contain traces of pork.' });
  expect(listVerdicts(scan)).toEqual(['Potatoes: ok']);
  expect(scan.notes).toMatchObject([{ concernGroups: ['pork'] }]);
});

it('leaves an unrecognized ingredient unknown without an AI model', async () => {
  const scan = await scanProduct({ ingredientsText: 'Quenepa' });
  expect(scan.items).toMatchObject([{ verdict: 'unknown', isAiAssessed: false }]);
});

it('flags an alcoholic drink whose list names no alcohol', async () => {
  const scan = await scanProduct({ name: 'Sample', ingredientsText: 'Grapes', isAlcoholic: true });
  expect(scan.items[0]).toMatchObject({ verdict: 'concern', concernGroups: ['alcohol'] });
});

it.each(['Ham sandwich', 'Cidre doux'])('does not show "%s" as all ok', async (name) => {
  const scan = await scanProduct({ name, ingredientsText: 'Water, apples' });
  expect(listVerdicts(scan)).toContain(`${name}: unknown`);
});

it('marks an approved submission as community text', async () => {
  expect((await scanProduct({ source: 'photo' })).source).toBe('community');
});

it.each([
  ['UPC-A', '042100005264', '0042100005264'],
  ['UPC-E', '04252614', '0042100005264'],
  ['a UPC-E that is also a valid EAN-8', '01234565', '0012345000065'],
  ['grouped digits', '2 000000 000015', '2000000000015'],
])('finds a product by %s', async (_format, printedBarcode, barcode) => {
  expect((await scanProduct({ barcode }, { barcode: printedBarcode })).barcode).toBe(barcode);
});

it('returns 400 for a wrong check digit', async () => {
  const { body } = await client.post('/scans').send({ barcode: '2000000000016' }).expect(400);
  expect(body.error.code).toBe('invalid_barcode');
});

it('returns 404 for an unknown barcode', async () => {
  const { body } = await client.post('/scans').send({ barcode: '2000000000015' }).expect(404);
  expect(body.error.code).toBe('product_not_found');
});

it.each(['', '...'])('returns 404 with the name when the list is "%s"', async (ingredientsText) => {
  const { barcode, name } = await createTestProduct(server, { ingredientsText });
  const { body } = await client.post('/scans').send({ barcode }).expect(404);
  expect(body.error).toMatchObject({ code: 'ingredients_missing', details: { productName: name } });
});
