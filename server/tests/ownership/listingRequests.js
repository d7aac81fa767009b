/** Returns request helpers for the listing of `place`, sent as `user`. */
export function createListingClient(server, place, user) {
  const client = server.createClient(user);
  return {
    putSection: (section, edit) =>
      client.put(`/places/${place.id}/${section}`).send({ version: place.version, ...edit }),
    fetchListing: async () => (await client.get(`/places/${place.id}/listing`).expect(200)).body,
    fetchPublicPlace: async () =>
      (await server.createClient().get(`/places/${place.id}`).expect(200)).body,
  };
}
