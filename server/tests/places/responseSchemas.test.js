import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createValidationMiddleware } from '../../src/http/validation.js';
import { addCertificate, addReview, createTestPlace } from '../support/fixtures/places.js';
import { createVariedPlaces } from '../support/fixtures/variedPlaces.js';
import { AMSTERDAM } from '../support/positions.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

// The validator sees only response.json, and these operations send JSON text. So their body is
// sent once more, by an app that does use response.json.
it.each([
  ['/places', AMSTERDAM],
  ['/map-places', { south: 52, west: 4, north: 53, east: 6 }],
  ['/snapshot', AMSTERDAM],
])('answers %s as openapi.yaml describes', async (path, query) => {
  await createVariedPlaces(server, 30);
  const place = await createTestPlace(server, { name: 'Café "Sample" \\' });
  await addReview(server, place);
  await addCertificate(server, place);
  const { body } = await server.createClient().get(path).query(query).expect(200);

  const validatingApp = express()
    .use(createValidationMiddleware({ validateResponses: true }))
    .get(path, (_request, response) => response.json(body));
  const response = await supertest(validatingApp).get(path).query(query);
  expect(response.body).toEqual(body);
});
