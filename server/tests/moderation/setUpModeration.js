import { beforeEach } from 'vitest';
import { createTestPlace } from '../support/fixtures/places.js';
import { createTestModerator, createTestUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

export const REASON = 'Checked by phone';

/**
 * Runs a test server with a new `moderator`, `member` and unowned `place` for each test. They are
 * properties of the returned `data`.
 */
export function setUpModeration() {
  const server = setUpTestServer();
  const data = {};
  beforeEach(async () => {
    data.moderator = await createTestModerator(server);
    data.member = await createTestUser(server);
    data.place = await createTestPlace(server);
  });

  /** Posts `action` with the further `fields` to a path below /moderation/. */
  function postAction(path, action, { moderator = data.moderator, ...fields } = {}) {
    const body = { action, reason: REASON, ...fields };
    return server.createClient(moderator).post(`/moderation/${path}`).send(body);
  }

  async function fetchBody(path, user) {
    return (await server.createClient(user).get(path).expect(200)).body;
  }

  return {
    server,
    data,
    postAction,
    fetchBody,
    postDecision: (resource, item, action, fields) =>
      postAction(`${resource}/${item.id}/decisions`, action, fields),
    fetchItems: async (path) => (await fetchBody(`/moderation/${path}`, data.moderator)).items,
    fetchPlace: (place = data.place) => fetchBody(`/moderation/places/${place.id}`, data.moderator),
  };
}

export function getErrorCode({ status, body }) {
  return `${status} ${body.error?.code}`;
}
