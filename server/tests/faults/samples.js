import { ACCESS_TABLE, ALLOWED } from '../authorization/accessTable.js';
import { createCaller } from '../authorization/callers.js';
import { SAMPLE_REQUESTS } from '../authorization/sampleRequests.js';

/** Returns a valid `request` for the operation, and a new `user` who may send it with `client`. */
export async function prepareSample(server, operationId, { identityServer } = {}) {
  const role = ['member', 'owner', 'moderator'].find(
    (candidate) => ACCESS_TABLE[operationId][candidate] === ALLOWED,
  );
  const caller = await createCaller(server, role, { identityServer });
  const request = await SAMPLE_REQUESTS[operationId](caller);
  return { user: caller.user, client: caller.client, request };
}
