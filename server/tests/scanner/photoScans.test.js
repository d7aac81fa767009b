import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { classifyReading } from '../../src/scanner/labelFindings.js';
import { createScanService, HOURLY_LIMITS } from '../../src/scanner/scanService.js';
import { renderLabel } from '../ocr/labelImages.js';
import { listMediaFiles } from '../support/fixtures/media.js';
import {
  createTestProduct,
  createTestScan,
  warmUpLabelRecognizer,
} from '../support/fixtures/scanner.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const BARCODE = '2000000000015';
const LABEL_PHOTO = await renderLabel('Ingredients: sugar, gelatin,\nwater, citric acid.');
const server = setUpTestServer();
let user;
let client;

beforeEach(async () => {
  user = await createTestUser(server);
  client = server.createClient(user);
});

function postPhoto(photo, fields = {}) {
  return client.post('/scans').field(fields).attach('file', photo, 'label.png');
}

function listSubmissions() {
  return server.database.queryRows('SELECT * FROM product_submissions');
}

async function getRemainingCount() {
  return (await client.get('/scan-quota')).body.remainingCount;
}

describe('a label photo', () => {
  beforeAll(() => warmUpLabelRecognizer(server));

  it('gives the text that was read and its verdicts', async () => {
    const { body } = await postPhoto(LABEL_PHOTO).expect(201);
    expect(body).toMatchObject({ source: 'photo', barcode: null });
    expect(body.ingredientsText).toContain('citric acid');
    expect(body.items[0]).toMatchObject({ ingredient: 'gelatin', verdict: 'concern' });
  });

  it('is not kept', async () => {
    await postPhoto(LABEL_PHOTO).expect(201);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('of an unknown barcode waits for a moderator before other members get it', async () => {
    const { body } = await postPhoto(LABEL_PHOTO, { barcode: BARCODE }).expect(201);
    expect(await listSubmissions()).toMatchObject([
      { barcode: BARCODE, status: 'pending', ingredientsText: body.ingredientsText },
    ]);
    const otherClient = server.createClient(await createTestUser(server));
    await otherClient.post('/scans').send({ barcode: BARCODE }).expect(404);
  });

  it('of a product that has ingredients is not submitted', async () => {
    await createTestProduct(server, { barcode: BARCODE });
    await postPhoto(LABEL_PHOTO, { barcode: BARCODE }).expect(201);
    expect(await listSubmissions()).toEqual([]);
  });

  it('without a list returns 422 and uses up no scan', async () => {
    const { body } = await postPhoto(await renderLabel('Fresh tomatoes')).expect(422);
    expect(body.error.code).toBe('label_unreadable');
    expect(await getRemainingCount()).toBe(30);
  });

  it('that is no image returns 415', async () => {
    await postPhoto(Buffer.from('plain text')).expect(415);
  });

  it('is refused once the hourly limit is reached', async () => {
    for (let index = 0; index < HOURLY_LIMITS.scanPhoto; index += 1) {
      await postPhoto(Buffer.from('plain text')).expect(415);
    }
    await postPhoto(LABEL_PHOTO).expect(429);
  });

  it('that misses the deadline fails and uses up no scan', async () => {
    const request = { userId: user.id, barcodes: [], photo: LABEL_PHOTO, language: 'en' };
    await expect(
      createScanService(server).createScan({ ...request, signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ code: 'scan_timeout' });
    expect(await getRemainingCount()).toBe(30);
  });
});

describe('classifyReading', () => {
  it.each([
    ['no text', '', 0],
    ['a low confidence', 'Ingredients: sugar, water, salt', 40],
    ['mostly garbled words', 'Ingredients: sugar, xqzt, wvvk, plmnb', 80],
    ['a nutrition table', 'Nutrition per 100 g\nFat 3 g\nSugars 4 g\nProtein 3 g\nSalt 1 g', 95],
    ['text past the length limit', 'salt, '.repeat(2000), 95],
  ])('rejects %s', (_description, text, confidence) => {
    expect(classifyReading({ text, confidence })).toBeNull();
  });

  it.each([
    ['a concern among garbled words', 'xqzt, pork, wvvk, plmnb', 30],
    ['one ingredient under a heading', 'Ingredients: rice', 90],
    ['a list whose heading is cropped off', 'wheat flour, water, yeast, salt', 90],
  ])('accepts %s', (_description, text, confidence) => {
    expect(classifyReading({ text, confidence })).not.toBeNull();
  });
});

describe('a correction', () => {
  let scan;

  beforeEach(async () => {
    scan = await createTestScan(server, user, { source: 'photo', ingredientsText: 'Sugar' });
  });

  function correctText(ingredientsText, { id } = scan) {
    return client.patch(`/scans/${id}`).send({ ingredientsText });
  }

  it('replaces the result and uses up no scan', async () => {
    const { body } = await correctText('Sugar, pork').expect(200);
    expect(body.items[0]).toMatchObject({ ingredient: 'pork', verdict: 'concern' });
    await client.get(`/scans/${scan.id}`).expect(200, body);
    expect(await getRemainingCount()).toBe(30);
  });

  it('replaces the submission under a new id', async () => {
    await correctText('Sugar, salt');
    const [firstSubmission] = await listSubmissions();
    await correctText('Sugar, pork');
    const submissions = await listSubmissions();
    expect(submissions).toMatchObject([{ ingredientsText: 'Sugar, pork', status: 'pending' }]);
    expect(submissions[0].id).not.toBe(firstSubmission.id);
  });

  it('without ingredients returns 422', async () => {
    expect((await correctText(' , ').expect(422)).body.error.code).toBe('no_ingredients');
  });

  it('of a barcode scan returns 409', async () => {
    await correctText('Salt', await createTestScan(server, user)).expect(409);
  });

  it('is refused once the hourly limit is reached', async () => {
    for (let index = 0; index < HOURLY_LIMITS.correctScan; index += 1) {
      await correctText('Salt').expect(200);
    }
    await correctText('Salt').expect(429);
  });
});
