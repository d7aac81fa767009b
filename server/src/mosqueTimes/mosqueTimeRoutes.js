import { Router } from 'express';
import { requireActiveMember } from '../accounts/authorization.js';
import { createParameterError } from '../errors.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import {
  getEditableMosque,
  getTimetableMonth,
  previewTimetable,
  saveDay,
  saveIqamaRules,
  saveJumuahTimes,
  saveTimetable,
} from './mosqueTimeService.js';

const BASE_PATH = '/places/:id/mosque-times';
const PREVIEW_RATE_LIMIT = { name: 'timetable_previews', limit: 120, durationSeconds: 3600 };

export function createMosqueTimeRouter({ database, clock }) {
  const router = Router();
  const previewLimiter = createRateLimiter(database, PREVIEW_RATE_LIMIT);

  function readAccess(request) {
    return {
      user: requireActiveMember(request),
      placeId: request.params.id,
      now: clock.now(),
      idempotencyKey: request.get('Idempotency-Key'),
    };
  }

  router.get(BASE_PATH, async (request, response) => {
    response.json(await getTimetableMonth(database, readAccess(request), request.query.month));
  });

  router.patch(BASE_PATH, async (request, response) => {
    response.json(await saveTimetable(database, readAccess(request), request.body));
  });

  router.post(`${BASE_PATH}/previews`, async (request, response) => {
    const access = readAccess(request);
    const place = await getEditableMosque(database, access);
    const buffer = request.files?.[0]?.buffer;
    if (!buffer) throw createParameterError('file', 'must be an uploaded file');
    await previewLimiter.countRequest(access.user.id);
    // Multipart fields are text.
    const { kind, year, month } = request.body;
    const options = { kind, year: year && Number(year), month: month && Number(month) };
    response.json(await previewTimetable(database, place, { ...options, buffer, now: access.now }));
  });

  router.put(`${BASE_PATH}/days/:date`, async (request, response) => {
    response.json(await saveDay(database, readAccess(request), request.params.date, request.body));
  });

  router.put(`${BASE_PATH}/jumuah`, async (request, response) => {
    response.json(await saveJumuahTimes(database, readAccess(request), request.body));
  });

  router.put(`${BASE_PATH}/iqama-rules`, async (request, response) => {
    response.json(await saveIqamaRules(database, readAccess(request), request.body));
  });

  return router;
}
