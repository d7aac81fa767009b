import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestPdf, listMediaFiles } from '../support/fixtures/media.js';
import { createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createSidewaysPhoto,
  createSolidImage,
  createSquarePng,
  createTruncatedJpeg,
} from './images.js';

const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const PDF = Buffer.from(createTestPdf().base64, 'base64');
const JPEG = await createSolidImage(40, 30).jpeg().toBuffer();

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = server.createClient(await createTestUser(server));
});

function uploadFile(buffer, fields = {}) {
  return client.post('/media').field(fields).attach('file', buffer, 'photo.jpg');
}

async function uploadAndDownload(buffer, query = {}) {
  const { body } = await uploadFile(buffer).expect(201);
  return (await client.get(`/media/${body.key}`).query(query).expect(200)).body;
}

describe('POST /media', () => {
  it('strips EXIF and GPS tags', async () => {
    const photo = await createSidewaysPhoto();
    const gpsDirectoryTag = Buffer.from([0x25, 0x88]);
    expect((await sharp(photo).metadata()).exif.includes(gpsDirectoryTag)).toBe(true);

    const { exif, xmp, iptc } = await sharp(await uploadAndDownload(photo)).metadata();

    expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const stored = await uploadAndDownload(await createSidewaysPhoto());

    const { data, info } = await sharp(stored).raw().toBuffer({ resolveWithObject: true });

    expect(info).toMatchObject({ width: 100, height: 200 });
    const [topLeftBlue, bottomRightBlue] = [data[2], data.at(-1)];
    expect(topLeftBlue).toBeGreaterThan(240);
    expect(bottomRightBlue).toBeLessThan(15);
  });

  it.each([
    ['full', 1600, 800],
    ['thumbnail', 480, 240],
  ])('stores a large PNG as a %s JPEG of %i x %i', async (size, width, height) => {
    const png = await createSolidImage(2000, 1000).png().toBuffer();

    const stored = await uploadAndDownload(png, { size });

    expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  it.each([
    ['a renamed SVG', () => SVG, 415, 'invalid_image'],
    ['a truncated JPEG', createTruncatedJpeg, 415, 'invalid_image'],
    ['an empty file', () => Buffer.alloc(0), 415, 'invalid_image'],
    ['a PDF as a photo', () => PDF, 415, 'invalid_image'],
    ['a 9 MB file', () => Buffer.alloc(9 * 1024 * 1024), 413, 'payload_too_large'],
    ['a 30,000 x 30,000 PNG', () => createSquarePng(30_000), 413, 'image_too_large'],
  ])('refuses %s and stores nothing', async (_name, createFile, status, code) => {
    const response = await uploadFile(await createFile());

    expect([response.status, response.body.error.code]).toEqual([status, code]);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('serves a PDF proof unchanged, as an attachment', async () => {
    const { body } = await uploadFile(PDF, { purpose: 'proof' }).expect(201);

    const response = await client.get(`/media/${body.key}`).responseType('blob');

    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename=proof.pdf',
    });
    expect(response.body).toEqual(PDF);
  });

  it('refuses a proof that is named .pdf but lacks the signature', async () => {
    await client.post('/media').field('purpose', 'proof').attach('file', SVG, 'a.pdf').expect(415);
  });

  it('returns 400 when file is a text field', async () => {
    await client.post('/media').field('file', 'text').expect(400);
  });

  it('returns 400 when the multipart body is cut off', async () => {
    await client
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc')
      .expect(400);
  });

  it('returns 401 for a guest', async () => {
    await server.createClient().post('/media').attach('file', JPEG, 'photo.jpg').expect(401);
  });

  it('stores one upload when the idempotency key repeats', async () => {
    const idempotencyKey = randomUUID();
    const first = await uploadFile(JPEG).set('Idempotency-Key', idempotencyKey);

    const second = await uploadFile(JPEG).set('Idempotency-Key', idempotencyKey);

    expect(second.body).toEqual(first.body);
    expect(await listMediaFiles(server)).toHaveLength(2);
  });

  it('returns 503 and adds no row when the media directory is unwritable', async () => {
    // A file in the directory's path blocks writes even for root, which ignores permissions.
    const { mediaDirectory } = server.config;
    await rm(mediaDirectory, { recursive: true });
    await writeFile(mediaDirectory, '');
    onTestFinished(() => rm(mediaDirectory).then(() => mkdir(mediaDirectory)));

    const response = await uploadFile(JPEG);

    expect([response.status, response.body.error.code]).toEqual([503, 'media_unavailable']);
    expect(await server.database.queryRows('SELECT key FROM media')).toEqual([]);
  });
});
