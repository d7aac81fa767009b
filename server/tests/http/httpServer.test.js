import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createHttpServer } from '../../src/http/httpServer.js';

it('creates requests and responses with the prototypes that Express gives them', async () => {
  const app = express().get('/', (request, response) => response.json(request.query));
  const server = createHttpServer(app);
  let prototypes;
  server.prependListener('request', (...messages) => {
    prototypes = messages.map(Object.getPrototypeOf);
  });
  await supertest(server).get('/?name=value').expect(200, { name: 'value' });
  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});
