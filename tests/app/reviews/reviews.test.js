import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { createNetworkError, createTimeoutError } from '../../support/createTestHttpAdapter.js';
import { navigateTo, renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { signInByEmail } from '../../support/signIn.js';
import { pressLabel, pressText, typeText } from '../../support/userActions.js';

const TEXT = 'Fresh bread every morning.';
const SAVED_MESSAGE = 'Thank you. Your review is saved.';

const backend = setUpBackend();
let place;
let user;

beforeEach(async () => {
  place = await backend.createTestPlace();
  user = await backend.createTestUser({ displayName: 'Sample author' });
});

function openPlace(options = {}) {
  return renderApp(backend, {
    user,
    route: 'PlaceDetail',
    params: { placeId: place.id },
    ...options,
  });
}

async function openFilledForm({ photoCount = 0 } = {}) {
  const files = Array(photoCount).fill(await backend.createTestImage());
  const services = await openPlace({ imagePicker: { files } });
  await pressText('Write a review');
  await pressLabel('4 out of 5 stars');
  await typeText('Your experience', TEXT);
  for (let index = 0; index < photoCount; index += 1) {
    await pressText('Add a photo');
    await pressText('Choose from library');
  }
  return services;
}

function countRows() {
  return backend.queryRows(`SELECT (SELECT count(*) FROM reviews) AS review_count,
    (SELECT count(*) FROM photos) AS photo_count, (SELECT count(*) FROM media) AS media_count`);
}

describe('the review form', () => {
  it('posts a review with a photo and shows it on the place', async () => {
    await openFilledForm({ photoCount: 1 });
    expect(screen.getByText(/Reviews are public.*Sample author/)).toBeOnTheScreen();

    await pressText('Post review');

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Rated 4.0 out of 5. Reviews: 1')).toBeOnTheScreen();
    await screen.findAllByLabelText('Photo by Sample author · Waiting for a moderator');
  });

  it('counts characters as the server does', async () => {
    await openFilledForm();
    await typeText('Your experience', ` ${'𞸀'.repeat(9)} `);

    await pressText('Post review');

    expect(await screen.findByText('Write at least 10 characters.')).toBeOnTheScreen();
  });

  it.each([
    ['the second upload', 2],
    ['the review', 3],
  ])('retries without duplicates when the response to %s is lost', async (_name, failingPost) => {
    const { httpAdapter } = await openFilledForm({ photoCount: 2 });
    let postCount = 0;
    httpAdapter.intercept = async ({ method }, send) => {
      const response = await send();
      if (method === 'post' && ++postCount === failingPost) throw createTimeoutError();
      return response;
    };
    await pressText('Post review');

    await pressText('Try again');

    await screen.findByText(SAVED_MESSAGE);
    expect(await countRows()).toEqual([{ reviewCount: 1, photoCount: 2, mediaCount: 2 }]);
    expect(postCount).toBe(4);
  });

  it('shows the progress of an upload', async () => {
    const { httpAdapter } = await openFilledForm({ photoCount: 2 });
    let failUpload;
    httpAdapter.intercept = (config, send) => {
      if (config.url !== '/media') return send();
      config.onUploadProgress({ progress: 0.5 });
      return new Promise((_resolve, reject) => (failUpload = reject));
    };

    await pressText('Post review');

    await screen.findByRole('progressbar', { name: 'Uploading', value: { now: 25 } });
    await act(async () => failUpload(createNetworkError()));
    await waitFor(() => expect(screen.queryByLabelText('Uploading')).not.toBeOnTheScreen());
  });

  it('sends the kept input after an expired session is renewed', async () => {
    await openFilledForm({ photoCount: 1 });
    await backend.revokeAllSessions();
    await pressText('Post review');

    await signInByEmail(backend, user.email);

    await screen.findByText(SAVED_MESSAGE);
    expect(await countRows()).toEqual([{ reviewCount: 1, photoCount: 1, mediaCount: 1 }]);
  });

  it('offers to replace a review that was written elsewhere meanwhile', async () => {
    await openFilledForm();
    await backend.addReview(place, { userId: user.id });
    await pressText('Post review');
    await screen.findByText(/You already reviewed this place/);

    await pressText('Save');

    await screen.findByText(SAVED_MESSAGE);
    expect(await backend.queryRows('SELECT rating, text FROM reviews')).toEqual([
      { rating: 4, text: TEXT },
    ]);
  });

  it('edits the existing review and removes its photo', async () => {
    const review = await backend.addReview(place, { userId: user.id });
    await backend.addPlacePhoto(place, user, { reviewId: review.id });
    await openPlace();
    await pressText('Edit your review');
    await typeText('Your experience', TEXT);
    await pressLabel('Remove photo 1');

    await pressText('Save');

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
    expect(await countRows()).toEqual([{ reviewCount: 1, photoCount: 0, mediaCount: 0 }]);
  });
});

describe('My reviews', () => {
  it('shows why a review was hidden, and deletes it after confirmation', async () => {
    await backend.addReview(place, {
      userId: user.id,
      status: 'hidden',
      hiddenReason: 'Insulting',
    });
    await renderApp(backend, { user, route: 'MyReviews' });
    await screen.findByText('Insulting');

    await pressLabel('Options: Your review');
    await pressText('Delete review');
    await pressText('Delete');

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('swipes through the gallery in the viewer', async () => {
    const author = await backend.createTestUser({ displayName: 'Sample neighbour' });
    await backend.addPlacePhoto(place, author);
    await backend.addPlacePhoto(place, user, { createdAt: '2027-01-01' });
    await openPlace();
    await pressLabel('Photo by Sample neighbour');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('zoomable-pan'), [{ translationX: -120 }]),
    );

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Delete photo')).toBeOnTheScreen();
  });

  it('leads to the settings when the camera is denied', async () => {
    const { system } = await openPlace({ imagePicker: { isDenied: true } });
    await pressText('Add photos');
    await pressText('Add a photo');
    await pressText('Take a photo');

    await pressText('Open settings');

    expect(system.settingsOpenCount).toBe(1);
  });
});

describe('Blocked members', () => {
  it("shows a member's reviews again after unblocking", async () => {
    const author = await backend.createTestUser();
    await backend.addReview(place, { userId: author.id, text: TEXT });
    await backend.addUserBlock(user, author);
    await renderApp(backend, { user, route: 'BlockedMembers' });

    await pressText('Unblock');

    await screen.findByText('You haven’t blocked anyone');
    await navigateTo('PlaceDetail', { placeId: place.id });
    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });
});

it('stays on the place when a flag is accepted after the member has gone back', async () => {
  const review = await backend.addReview(place, { text: TEXT });
  const { httpAdapter } = await openPlace();
  await navigateTo('FlagContent', { reviewId: review.id });
  await pressText('Spam or advertising');
  let resumeRequest;
  const resumption = new Promise((resolve) => (resumeRequest = resolve));
  httpAdapter.intercept = (_config, send) => resumption.then(send);
  await pressText('Send to a moderator');
  await act(async () => navigationRef.goBack());

  resumeRequest();

  await screen.findByText('Thank you. A moderator will take a look.');
  expect(navigationRef.getCurrentRoute().name).toBe('PlaceDetail');
});
