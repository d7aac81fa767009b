import { screen, waitFor } from '@testing-library/react-native';
import { AMSTERDAM } from '../../support/deviceOptions.js';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressTab, pressText, typeText } from '../../support/userActions.js';
import { movePin, pressButton, submitWithReason } from './moderatorActions.js';

const backend = setUpBackend();

function switchPhone(options) {
  screen.unmount();
  return renderApp(backend, options);
}

function getPlaceRoute(route, place) {
  return { route, params: { placeId: place.id } };
}

async function openQueueAsModerator(queueName) {
  await switchPhone({ user: await backend.createTestModerator() });
  await pressTab('Profile');
  await pressText('Moderation');
  await pressText(queueName);
}

it('lets a member edit a place once a moderator has approved their claim', async () => {
  const [place, user] = [await backend.createTestPlace(), await backend.createTestUser()];
  const documentPicker = { files: [await backend.createTestPdf()] };
  await renderApp(backend, { ...getPlaceRoute('ClaimPlace', place), user, documentPicker });
  await pressText('Manager');
  await pressText('Add a photo or PDF');
  await pressText('Choose a PDF');
  await screen.findByText('proof.pdf');
  await pressText('Send claim');
  await screen.findByText('Your claim is pending');

  await openQueueAsModerator('Claims');
  await pressText('Approve');
  await pressButton('Approve claim');
  await screen.findByText('Claim approved');

  await switchPhone({ user, ...getPlaceRoute('ManagePlace', place) });
  await pressText('Details');
  await typeText(/^Website/, 'sofra.example');
  await pressText('Save');
  await screen.findByText('Changes saved');

  await switchPhone(getPlaceRoute('PlaceDetail', place));
  expect(await screen.findByText('sofra.example')).toBeOnTheScreen();
});

it('shows a place as certified from the verification until the expiry', async () => {
  const { place, owner } = await backend.createOwnedPlace();
  const imagePicker = { files: [await backend.createTestImage()] };
  const route = getPlaceRoute('ManageCertificate', place);
  await renderApp(backend, { ...route, user: owner, imagePicker });
  await pressText('Add a certificate');
  await typeText('Issued by', 'Sample issuer');
  await pressText('Choose a date');
  await typeText('YYYY-MM-DD', '2027-01-20');
  await pressText('Add a photo');
  await pressText('Take a photo');
  await screen.findByText('Photo added');
  await pressText('Send for verification');
  await screen.findByText('Waiting for verification');

  await openQueueAsModerator('Certificates');
  await pressText('Verify');
  await pressButton('Verify certificate');
  await screen.findByText('Certificate verified');

  await switchPhone(getPlaceRoute('PlaceDetail', place));
  expect(await screen.findByText('Certified halal')).toBeOnTheScreen();

  const time = '2027-01-21T09:00:00Z';
  await backend.setServerTime(time);
  await switchPhone({ ...getPlaceRoute('PlaceDetail', place), time });
  await screen.findByText('Confirm halal');
  expect(screen.queryByText('Certified halal')).not.toBeOnTheScreen();
});

it('finds a suggested place in Search once a moderator has added it', async () => {
  await renderApp(backend, { route: 'SuggestPlace', user: await backend.createTestUser() });
  await typeText('Name of the place', 'eethuis marmra');
  await pressText('Restaurant');
  await typeText('Street and number', 'Dam 1');
  await movePin({ lat: AMSTERDAM.lat + 0.001, lng: AMSTERDAM.lng });
  await pressText('Send suggestion');
  await screen.findByText(/You can follow your suggestion/);

  await openQueueAsModerator('Suggested places');
  await pressText('Check and add');
  await typeText('Name of the place', 'Eethuis Marmara');
  await pressButton('Add place');
  await screen.findByText('Place added');

  await switchPhone({ route: 'Tabs', params: { screen: 'Search' } });
  await typeText('Name, street or kind of place', 'Marmara');
  expect(await screen.findByText('Eethuis Marmara')).toBeOnTheScreen();
});

it('shows a photo to a guest only once a moderator has approved it', async () => {
  const [place, user] = [await backend.createTestPlace(), await backend.createTestUser()];
  const imagePicker = { files: [await backend.createTestImage()] };
  await renderApp(backend, { ...getPlaceRoute('AddPhotos', place), user, imagePicker });
  await pressText('Add a photo');
  await pressText('Choose from library');
  await screen.findByLabelText('Remove photo 1');
  await pressText('Send photos');
  await screen.findByText(/A moderator will check/);

  await switchPhone(getPlaceRoute('PlacePhotos', place));
  await screen.findByText('No photos yet');

  await openQueueAsModerator('New photos');
  await pressText('Approve');
  await screen.findByText('All caught up');

  await switchPhone(getPlaceRoute('PlaceDetail', place));
  expect(await screen.findByLabelText(/Photo by Sample member/)).toBeOnTheScreen();
});

describe("from a place's page", () => {
  let place;
  let author;
  beforeEach(async () => {
    place = await backend.createTestPlace();
    author = await backend.createTestUser({ displayName: 'Sample neighbour' });
  });

  async function openAsModerator(route, params) {
    const user = await backend.createTestModerator();
    return renderApp(backend, { user, route, params: { placeId: place.id, ...params } });
  }

  it("hides a review from the review's menu", async () => {
    const review = await backend.addReview(place, { userId: author.id });
    await openAsModerator('PlaceDetail');
    await pressLabel('Options: Review by Sample neighbour');
    await pressText('Hide review');
    await submitWithReason('Hide review', 'Spam or advertising');
    await waitFor(() => expect(screen.queryByText(review.text)).not.toBeOnTheScreen());
  });

  it('hides a photo from the viewer', async () => {
    await backend.addPlacePhoto(place, author);
    await openAsModerator('PlacePhotos');
    await pressLabel('Photo by Sample neighbour');
    await pressLabel('Hide photo');
    await submitWithReason('Hide photo', 'Not about this place');
    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it("removes an owner's reply, and shows the owner why", async () => {
    const owner = await backend.createTestOwner(place);
    const reply = { ownerReply: 'Never come back.', replyAt: '2027-01-13', replyUserId: owner.id };
    const review = await backend.addReview(place, reply);
    await openAsModerator('ModeratePlaceContent', { kind: 'reviews' });
    await pressText('Remove reply');
    await submitWithReason('Remove reply', 'Offensive or hateful');

    await switchPhone({ user: owner, ...getPlaceRoute('ReviewInbox', place) });
    await screen.findByText(review.text);
    expect(screen.queryByText('Never come back.')).not.toBeOnTheScreen();
    expect(screen.getByText('Offensive or hateful')).toBeOnTheScreen();
  });
});
