const ALL_API_STATES = ['loading', 'error', 'offline'];
const LONG_NAME = 'Stichting Islamitisch Cultureel Centrum en Moskee Al-Muhsinin Amsterdam-West';
const CONTACT = { phone: '+31 20 123 4567', website: 'https://sofra.example/' };

async function createPlaces(backend) {
  const { place, owner } = await backend.createOwnedPlace({ name: 'Sofra Anadolu', ...CONTACT });
  await backend.addCertificate(place, { userId: owner.id });
  return {
    place,
    owner,
    duplicate: await backend.createTestPlace({ name: 'Anadolu Grill', metersNorth: 60 }),
    mosque: await backend.createTestPlace({ name: LONG_NAME, category: 'mosque', ...CONTACT }),
    member: await backend.createTestUser({ locale: 'nl' }),
    user: await backend.createTestModerator(),
  };
}

const QUEUE_FILLERS = {
  async reports(backend, { place, mosque, member }) {
    await backend.addMemberReport(mosque, member, { note: 'Closed between Fajr and Dhuhr.' });
    const note = 'The certificate in the window belongs to another restaurant.';
    await backend.addMemberReport(place, member, { reason: 'not_halal', note });
  },
  async flags(backend, { place, member, owner }) {
    const review = await backend.addReview(place, { rating: 1, text: 'Cheap phones, call me!' });
    await backend.addContentFlag({ reviewId: review.id }, member, { reason: 'spam' });
    await backend.addContentFlag({ reviewId: review.id }, owner);
    const photo = await backend.addPlacePhoto(place, member, { hue: 200 });
    await backend.addContentFlag({ photoId: photo.id }, owner, { createdAt: '2027-01-14' });
  },
  async claims(backend, { mosque, duplicate, member, user }) {
    const options = { purpose: 'proof', contentType: 'application/pdf' };
    const { key } = await backend.createTestMedia(member, options);
    const claim = { role: 'board_member', proofKey: key, createdAt: '2027-01-11' };
    await backend.addMemberClaim(mosque, member, claim);
    await backend.addMemberClaim(duplicate, user);
  },
  async certificates(backend, { place, owner }) {
    const { key } = await backend.createTestMedia(owner, { purpose: 'certificate', hue: 150 });
    const renewal = { status: 'pending', validUntil: '2028-06-30', imageKey: key };
    await backend.addCertificate(place, { ...renewal, userId: owner.id });
  },
  photos: (backend, { place, member }) =>
    backend.addPlacePhoto(place, member, { status: 'pending' }),
  async suggestions(backend, { member }) {
    const details = { name: 'Anadolu Bakkerij', note: 'Opened last week.', ...CONTACT };
    return { id: (await backend.addMemberSuggestion(member, details)).id };
  },
  products: (backend, { member }) => backend.addProductSubmission(member),
};

/** `arrange(backend, data)` may add rows, and returns the route params. */
function prepareRoute(route, arrange) {
  return async (backend) => {
    const data = await createPlaces(backend);
    return { route, user: data.user, params: await arrange?.(backend, data) };
  };
}

function prepareQueue(queue) {
  return prepareRoute('ModerationQueue', async (backend, data) => {
    await QUEUE_FILLERS[queue](backend, data);
    return { queue };
  });
}

function preparePlace(route) {
  return prepareRoute(route, (_backend, { place }) => ({ placeId: place.id }));
}

function prepareContent(kind) {
  return prepareRoute('ModeratePlaceContent', async (backend, { place, member }) => {
    await backend.addReview(place, { ownerReply: 'Thank you.', replyAt: '2027-01-13' });
    await backend.addReview(place, { status: 'hidden', hiddenReason: 'Spam or advertising' });
    await backend.addPlacePhoto(place, member);
    return { placeId: place.id, kind };
  });
}

function showHiddenContent({ page }) {
  return page.getByRole('radio', { name: 'Hidden' }).click();
}

async function fillQueues(backend, data) {
  for (const queue of ['reports', 'flags', 'claims', 'photos', 'products']) {
    await QUEUE_FILLERS[queue](backend, data);
  }
}

async function makeDecisions(backend, { user, member, mosque, duplicate }) {
  const decide = (path, body) => backend.submitTestDecision(user, `${path}/decisions`, body);
  const { id } = await backend.addProductSubmission(member);
  await decide(`product-submissions/${id}`, { action: 'approve_product', reason: 'Checked' });
  await decide(`members/${member.id}`, { action: 'suspend_member', reason: 'Spam in reviews' });
  await decide(`places/${mosque.id}`, { action: 'close_place', reason: 'Moved', version: 1 });
  await decide(`places/${duplicate.id}`, { action: 'hide_place', reason: 'Spam', version: 1 });
}

function pressButtons(...names) {
  return async ({ page }) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}

async function decideTwice({ page, backend }) {
  await pressButtons('Approve')({ page });
  await backend.queryRows("UPDATE claims SET status = 'rejected'");
  await pressButtons('Approve claim')({ page });
  await page.getByText('Go back').waitFor();
}

export const SCENES = [
  { name: 'overview', prepare: prepareRoute('Moderation', fillQueues), apiStates: ALL_API_STATES },
  { name: 'overview-empty', prepare: prepareRoute('Moderation') },
  ...Object.keys(QUEUE_FILLERS).map((queue) => ({
    name: `queue-${queue}`,
    prepare: prepareQueue(queue),
  })),
  {
    name: 'queue-empty',
    prepare: prepareRoute('ModerationQueue', () => ({ queue: 'claims' })),
    apiStates: ['error'],
  },
  {
    name: 'member-menu',
    prepare: prepareQueue('photos'),
    act: pressButtons('Options: Sample member'),
  },
  {
    name: 'decision',
    prepare: prepareRoute('ModerationDecision', (_backend, { member }) => ({
      action: 'suspend_member',
      id: member.id,
      subject: member.displayName,
      memberLocale: member.locale,
    })),
  },
  {
    name: 'decision-invalid',
    prepare: prepareQueue('reports'),
    act: pressButtons('Uphold', 'Uphold report'),
  },
  { name: 'decision-conflict', prepare: prepareQueue('claims'), act: decideTwice },
  {
    name: 'suggestion',
    prepare: prepareRoute('ApproveSuggestion', QUEUE_FILLERS.suggestions),
    apiStates: ['loading'],
  },
  { name: 'product', prepare: prepareQueue('products'), act: pressButtons('Check and add') },
  { name: 'place', prepare: preparePlace('ModeratePlace'), apiStates: ['error'] },
  { name: 'place-correction', prepare: preparePlace('CorrectPlace') },
  { name: 'place-merge', prepare: preparePlace('MergePlace') },
  {
    name: 'place-merged',
    prepare: prepareRoute('ModeratePlace', async (backend, { user, place, duplicate }) => {
      const merge = { action: 'merge_place', reason: 'Same', version: 1, targetId: place.id };
      await backend.submitTestDecision(user, `places/${duplicate.id}/merges`, merge);
      return { placeId: duplicate.id };
    }),
  },
  { name: 'place-reviews', prepare: prepareContent('reviews') },
  { name: 'place-reviews-hidden', prepare: prepareContent('reviews'), act: showHiddenContent },
  { name: 'place-photos', prepare: prepareContent('photos') },
  { name: 'place-photos-empty', prepare: prepareContent('photos'), act: showHiddenContent },
  { name: 'reply-removal', prepare: prepareContent('reviews'), act: pressButtons('Remove reply') },
  ...Object.entries({
    log: 'DecisionLog',
    suspensions: 'SuspendedMembers',
    unlisted: 'UnlistedPlaces',
  }).flatMap(([name, route]) => [
    { name, prepare: prepareRoute(route, makeDecisions) },
    { name: `${name}-empty`, prepare: prepareRoute(route) },
  ]),
];
