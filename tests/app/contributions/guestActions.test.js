import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { signInByEmail } from '../../support/signIn.js';
import { pressLabel, pressText } from '../../support/userActions.js';

const backend = setUpBackend();
let guest;

function signIn() {
  return signInByEmail(backend, guest.email);
}

beforeEach(async () => {
  guest = await backend.createTestUser();
});

describe('a guest who signs in on a place returns to', () => {
  beforeEach(async () => {
    const place = await backend.createTestPlace();
    const author = await backend.createTestUser({ displayName: 'Sample neighbour' });
    await backend.addReview(place, { userId: author.id });
    await backend.addPlacePhoto(place, author);
    const imagePicker = { files: [await backend.createTestImage()] };
    await renderApp(backend, { route: 'PlaceDetail', params: { placeId: place.id }, imagePicker });
  });

  it('saving a favourite', async () => {
    await pressLabel('Add to favourites');

    await signIn();

    await screen.findByLabelText('Remove from favourites');
    await waitFor(async () =>
      expect(await backend.queryRows('SELECT * FROM favourites')).toHaveLength(1),
    );
  });

  it('confirming halal, also as a new member', async () => {
    await pressText('Confirm halal');

    await signInByEmail(backend, 'newcomer@mahalla.example');

    expect(await screen.findByText('You confirmed')).toBeOnTheScreen();
  });

  it('writing a review', async () => {
    await pressText('Write a review');

    await signIn();

    expect(await screen.findByText('How was your visit?')).toBeOnTheScreen();
  });

  it('adding photos', async () => {
    await pressText('Add photos');

    await signIn();

    await pressText('Add a photo');
    await pressText('Take a photo');
    await pressText('Send photos');
    await screen.findByLabelText('Photo by Sample member · Waiting for a moderator');
  });

  it('reporting the place', async () => {
    await pressLabel('More');
    await pressText('Report wrong information');

    await signIn();

    expect(await screen.findByText('What is wrong?')).toBeOnTheScreen();
  });

  it('flagging a photo', async () => {
    await pressLabel('Photo by Sample neighbour');
    await pressLabel('Flag this photo');

    await signIn();

    await pressText('Spam or advertising');
    await pressText('Send to a moderator');
    await screen.findByText('Thank you. A moderator will take a look.');
    expect(await backend.queryRows('SELECT reason FROM content_flags')).toEqual([
      { reason: 'spam' },
    ]);
  });

  it('blocking a member', async () => {
    await pressLabel('Options: Review by Sample neighbour');
    await pressText('Block Sample neighbour');

    await signIn();

    await pressText('Block');
    await screen.findByText('No photos yet');
    await waitFor(() => expect(screen.queryByText('Sample neighbour')).not.toBeOnTheScreen());
  });
});

it('a guest who signs in from the empty directory returns to suggesting a place', async () => {
  await renderApp(backend);
  await pressText('Suggest a place');

  await signIn();

  expect(await screen.findByLabelText('Name of the place')).toBeOnTheScreen();
});
