/** Sends twenty requests at once and returns how many got each status, as `{ 201: 1, 409: 19 }`. */
export async function sendTwentyConcurrently(sendRequest) {
  const responses = await Promise.all(Array.from({ length: 20 }, (_, index) => sendRequest(index)));
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}
