import { createTestImage } from '../../support/fixtures/media.js';
import { addPlacePhoto } from '../../support/fixtures/reviews.js';
import { createTestUser } from '../../support/fixtures/users.js';
import { AMSTERDAM } from '../../support/positions.js';
import { buildEmptyRequest, definePlaceSample } from './builders.js';

export const DIRECTORY_SAMPLES = {
  getHealth: buildEmptyRequest,
  searchCities: () => ({ query: { q: 'Amster' } }),
  searchPlaces: () => ({ query: AMSTERDAM }),
  searchMapPlaces: () => ({ query: { south: 52.3, west: 4.8, north: 52.4, east: 5 } }),
  getPlace: definePlaceSample(),
  getSnapshot: () => ({ query: AMSTERDAM }),
  async uploadMedia() {
    const { base64, name } = await createTestImage();
    return { body: { purpose: 'photo' }, file: { buffer: Buffer.from(base64, 'base64'), name } };
  },
  async getMedia({ server, createPlace }) {
    const photo = await addPlacePhoto(server, await createPlace(), await createTestUser(server));
    return { id: photo.key };
  },
};
