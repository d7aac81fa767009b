import supertest from 'supertest';

/** Returns a supertest agent, signed in as `user` from createTestUser or as a guest. */
export function createApiClient(url, user) {
  const agent = supertest.agent(url);
  return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
}
