import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressText } from '../support/userActions.js';

const backend = setUpBackend();

it('6. a third confirmation makes a restaurant without a certificate community-confirmed', async () => {
  const place = await backend.createTestPlace();
  await backend.addConfirmations(place, 2);
  const user = await backend.createTestUser();
  await renderApp(backend, { user, route: 'PlaceDetail', params: { placeId: place.id } });
  await screen.findByText('Not verified yet');

  await pressText('Confirm halal');

  expect(await screen.findByText('Confirmed by the community')).toBeOnTheScreen();
  expect(await screen.findByText('You and 2 others confirmed')).toBeOnTheScreen();
});
