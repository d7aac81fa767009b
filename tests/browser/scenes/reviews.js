import { setApiState } from '../openScene.js';

const ALL_API_STATES = ['loading', 'error', 'offline'];
const REPLY = { ownerReply: 'Thank you, you are always welcome.', replyAt: '2027-01-12T10:00:00Z' };
const LONG_NAME = 'Sample member with a rather long name';
const LONG_TEXT =
  'We came with the whole family after Jumu‘ah. The lentil soup was excellent, the staff showed ' +
  'us the certificate without being asked, and there is a quiet corner to pray in.';

async function createEmptyPlace(backend) {
  const place = await backend.createTestPlace({ name: 'Sofra Anadolu' });
  return { place, user: await backend.createTestUser() };
}

/** Four reviews and five photos. The review and two of the photos are the signed-in member's. */
async function createReviewedPlace(backend, ownReviewFields = {}) {
  const { place, user } = await createEmptyPlace(backend);
  const author = await backend.createTestUser({ displayName: LONG_NAME });
  const review = await backend.addReview(place, { userId: author.id, text: LONG_TEXT, ...REPLY });
  const ownReview = await backend.addReview(place, {
    userId: user.id,
    rating: 4,
    ...ownReviewFields,
  });
  const createdAt = '2026-12-20T12:00:00Z';
  await backend.addReview(place, { rating: 3, createdAt, editedAt: createdAt });
  await backend.addReview(place, { text: 'طعام لذيذ ومكان هادئ للعائلات.', createdAt });
  for (const hue of [20, 150, 210]) {
    await backend.addPlacePhoto(place, author, { hue, reviewId: review.id, createdAt });
  }
  await backend.addPlacePhoto(place, user, { hue: 280, reviewId: ownReview.id, status: 'pending' });
  await backend.addPlacePhoto(place, user, {
    hue: 340,
    status: 'hidden',
    hiddenReason: 'It shows faces.',
  });
  return { place, user, review };
}

function createHiddenReview(backend) {
  return createReviewedPlace(backend, {
    status: 'hidden',
    hiddenReason: 'It names a member of staff.',
  });
}

function prepareRoute(route, createData = createReviewedPlace, options = {}) {
  return async (backend) => {
    const { place, user } = await createData(backend);
    const files = await Promise.all([40, 190].map((hue) => backend.createTestImage({ hue })));
    return { route, params: { placeId: place.id }, user, imagePicker: { files }, ...options };
  };
}

const prepareNewReview = prepareRoute('WriteReview', createEmptyPlace);

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function scrollToPhotos({ page }) {
  return page.getByRole('heading', { name: 'Photos' }).evaluate((node) => node.scrollIntoView());
}

async function pickPhotos({ page }) {
  for (const position of [1, 2]) {
    await pressButton(page, 'Add a photo');
    await pressButton(page, 'Choose from library');
    await page.getByLabel(`Remove photo ${position}`).waitFor();
  }
}

async function fillReview({ page }) {
  await page.getByRole('radio', { name: '4 out of 5 stars' }).click();
  await page.getByLabel('Your experience').fill(LONG_TEXT);
  await pickPhotos({ page });
}

function submitReviewWith(apiState) {
  return async ({ page, backend }) => {
    await fillReview({ page });
    await setApiState(page, backend, apiState);
    await pressButton(page, 'Post review');
  };
}

export const SCENES = [
  { name: 'sections', prepare: prepareRoute('PlaceDetail'), act: scrollToPhotos },
  {
    name: 'sections-empty',
    prepare: prepareRoute('PlaceDetail', createEmptyPlace),
    act: scrollToPhotos,
  },
  { name: 'list', prepare: prepareRoute('PlaceReviews'), apiStates: ALL_API_STATES },
  {
    name: 'menu',
    prepare: prepareRoute('PlaceReviews'),
    act: ({ page }) => pressButton(page, `Options: Review by ${LONG_NAME}`),
  },
  {
    name: 'block-dialog',
    prepare: prepareRoute('PlaceReviews'),
    async act({ page }) {
      await pressButton(page, `Options: Review by ${LONG_NAME}`);
      await pressButton(page, `Block ${LONG_NAME}`);
    },
  },
  { name: 'gallery', prepare: prepareRoute('PlacePhotos'), apiStates: ['offline'] },
  { name: 'gallery-empty', prepare: prepareRoute('PlacePhotos', createEmptyPlace) },
  {
    name: 'viewer',
    prepare: prepareRoute('PlacePhotos'),
    act: ({ page }) => pressButton(page, `Photo by ${LONG_NAME}`),
  },
  {
    name: 'viewer-hidden',
    prepare: prepareRoute('PlacePhotos'),
    act: ({ page }) => pressButton(page, 'Hidden by a moderator'),
  },
  { name: 'write', prepare: prepareNewReview },
  {
    name: 'write-invalid',
    prepare: prepareNewReview,
    act: ({ page }) => pressButton(page, 'Post review'),
  },
  { name: 'write-uploading', prepare: prepareNewReview, act: submitReviewWith('loading') },
  { name: 'write-offline', prepare: prepareNewReview, act: submitReviewWith('offline') },
  { name: 'edit-hidden', prepare: prepareRoute('WriteReview', createHiddenReview) },
  { name: 'add-photos', prepare: prepareRoute('AddPhotos', createEmptyPlace), act: pickPhotos },
  {
    name: 'camera-denied',
    prepare: prepareRoute('AddPhotos', createEmptyPlace, { imagePicker: { isDenied: true } }),
    async act({ page }) {
      await pressButton(page, 'Add a photo');
      await pressButton(page, 'Take a photo');
    },
  },
  {
    name: 'flag',
    async prepare(backend) {
      const { user, review } = await createReviewedPlace(backend);
      return { route: 'FlagContent', params: { reviewId: review.id }, user };
    },
    act: ({ page }) => page.getByRole('radio', { name: 'Spam or advertising' }).click(),
  },
  { name: 'mine', prepare: prepareRoute('MyReviews', createHiddenReview), apiStates: ['error'] },
  { name: 'mine-empty', prepare: prepareRoute('MyReviews', createEmptyPlace) },
  {
    name: 'blocked',
    async prepare(backend) {
      const user = await backend.createTestUser();
      for (const displayName of ['Sample member', LONG_NAME]) {
        await backend.addUserBlock(user, await backend.createTestUser({ displayName }));
      }
      return { route: 'BlockedMembers', user };
    },
  },
  { name: 'blocked-empty', prepare: prepareRoute('BlockedMembers', createEmptyPlace) },
];
