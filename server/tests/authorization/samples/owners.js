import { addReview, createTestPlace } from '../../support/fixtures/places.js';
import { createHours } from '../../support/hours.js';
import { addUploadRow, buildEmptyRequest, definePlaceSample } from './builders.js';

const MOSQUE = { name: 'Sample mosque', category: 'mosque' };
const DATE = '2027-01-14';
const TIMES = { fajr: '06:41', dhuhr: '12:50', asr: '14:37', maghrib: '16:55', isha: '18:52' };
const TIMETABLE_CSV = `date,${Object.keys(TIMES)}\n${DATE},${Object.values(TIMES)}\n`;
const REPLY = { text: 'Thank you, you are always welcome.' };

function defineEditSample(fields, overrides) {
  return definePlaceSample({ body: { version: 1, ...fields } }, overrides);
}

export const OWNER_SAMPLES = {
  createClaim: async (context) => ({
    id: (await createTestPlace(context.server)).id,
    body: { role: 'owner', proofKey: await addUploadRow(context, 'proof') },
  }),
  getClaimStatus: definePlaceSample(),
  getOwnership: buildEmptyRequest,

  getListing: definePlaceSample(),
  saveHours: defineEditSample({ hours: createHours({ fri: '09:00-12:00 14:00-18:00' }) }),
  saveDetails: defineEditSample({
    phone: '020 123 4567',
    website: 'https://sample.example',
    languages: ['ar'],
    facilities: ['parking'],
  }),
  saveMenu: defineEditSample({ menu: [{ name: 'Lentil soup', price: 6.5, note: 'With bread' }] }),
  saveOffers: defineEditSample({
    offers: [{ title: 'Iftar menu', validFrom: DATE, validTo: DATE }],
  }),
  saveAnnouncements: defineEditSample(
    { announcements: [{ title: 'Open day', body: 'Welcome', startsAt: DATE, expiresAt: DATE }] },
    MOSQUE,
  ),
  submitCertificate: async (context) => ({
    id: (await context.createPlace()).id,
    body: {
      version: 1,
      issuer: 'Sample issuer',
      validUntil: '2040-01-01',
      imageKey: await addUploadRow(context, 'certificate'),
    },
  }),

  createReply: async ({ server, createPlace }) => ({
    id: (await addReview(server, await createPlace())).id,
    body: REPLY,
  }),
  async updateReply({ server, createPlace }) {
    const reply = { ownerReply: 'Thanks.', replyAt: server.clock.now() };
    return { id: (await addReview(server, await createPlace(), reply)).id, body: REPLY };
  },

  getTimetableMonth: definePlaceSample({ query: { month: '2027-01' } }, MOSQUE),
  saveTimetable: defineEditSample({ kind: 'start', days: [{ date: DATE, ...TIMES }] }, MOSQUE),
  previewTimetable: definePlaceSample(
    { body: { kind: 'start' }, file: { buffer: Buffer.from(TIMETABLE_CSV), name: 'times.csv' } },
    MOSQUE,
  ),
  saveTimetableDay: definePlaceSample(
    { date: DATE, body: { version: 1, start: TIMES, iqama: {} } },
    MOSQUE,
  ),
  saveJumuahTimes: defineEditSample({ jumuahTimes: ['13:15'] }, MOSQUE),
  saveIqamaRules: defineEditSample({ iqamaRules: {} }, MOSQUE),
};
