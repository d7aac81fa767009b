import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTimeoutError } from '../../support/createTestHttpAdapter.js';
import { AMSTERDAM } from '../../support/deviceOptions.js';
import { navigateTo, renderApp, restartApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../../support/userActions.js';

const backend = setUpBackend();
let place;
let user;

beforeEach(async () => {
  place = await backend.createTestPlace({ name: 'Sofra Anadolu' });
  user = await backend.createTestUser();
});

function openRoute(route) {
  return renderApp(backend, { user, route, params: { placeId: place.id } });
}

describe('favourites', () => {
  it('opens a favourite outside the saved city offline after a restart', async () => {
    const farPlace = await backend.createTestPlace({ name: 'Dar Dimashq', lat: 52.5, lng: 13.4 });
    await backend.addPlaceRow(farPlace, 'menu_items', { sortIndex: 0, name: 'Lentil soup' });
    await backend.addMemberFavourite(farPlace, user);
    const services = await openRoute('Favourites');
    await screen.findByText('Dar Dimashq');
    await act(async () => services.network.setConnected(false));
    await restartApp(services);

    await navigateTo('Favourites');
    await pressText('Dar Dimashq');

    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  });

  it('fills the heart at once and empties it when the request fails', async () => {
    const { httpAdapter } = await openRoute('PlaceDetail');
    let failRequest;
    httpAdapter.intercept = ({ method }, send) =>
      method === 'put' ? new Promise((_resolve, reject) => (failRequest = reject)) : send();

    await pressLabel('Add to favourites');
    await screen.findByLabelText('Remove from favourites');
    await act(async () => failRequest(createTimeoutError()));

    await screen.findByText('That took too long. Please try again.');
    expect(screen.getByLabelText('Add to favourites')).toBeOnTheScreen();
  });

  it('costs a guest no request', async () => {
    const { httpAdapter } = await renderApp(backend);

    await screen.findByText('Sofra Anadolu');

    expect(httpAdapter.requests.filter(({ url }) => url.startsWith('/me'))).toEqual([]);
  });
});

describe('confirmations', () => {
  it('lowers the status when the third confirmation is withdrawn', async () => {
    await backend.addConfirmations(place, 2);
    await backend.addPlaceRow(place, 'halal_confirmations', { userId: user.id });
    await openRoute('PlaceDetail');

    await pressText('Withdraw');

    await screen.findByText('Not verified yet');
    expect(await screen.findByText('2 people confirmed')).toBeOnTheScreen();
  });

  it("offers the place's owner neither a confirmation nor a review", async () => {
    user = await backend.createTestOwner(place);
    await openRoute('PlaceDetail');

    await screen.findByText('No photos yet');

    await waitFor(() => expect(screen.queryByText('Confirm halal')).not.toBeOnTheScreen());
    expect(screen.queryByText('Write a review')).not.toBeOnTheScreen();
  });
});

describe('reports', () => {
  it("asks for a note with 'Something else' and lists the sent report", async () => {
    await openRoute('ReportPlace');
    await pressText('Something else');
    await pressText('Send report');
    await screen.findByText('Please fill this in.');

    await typeText('Note', 'It has a new name.');
    await pressText('Send report');

    await screen.findByText(/You can follow your report/);
    await navigateTo('MyContributions');
    expect(await screen.findByText('It has a new name.')).toBeOnTheScreen();
    expect(screen.getByText('Being checked')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  async function fillSuggestion(position) {
    await openRoute('SuggestPlace');
    await typeText('Name of the place', 'Eethuis Marmara');
    await pressText('Restaurant');
    await typeText('Street and number', 'Dam 1');
    if (!position) return;
    await act(async () =>
      fireEvent(screen.getByLabelText(/Move it until the pin/), 'press', position),
    );
  }

  it('warns of a likely duplicate and still sends the suggestion', async () => {
    const position = { lat: AMSTERDAM.lat + 0.0002, lng: AMSTERDAM.lng };
    await fillSuggestion(position);
    await screen.findByText('Is it already listed?');

    await pressText('Send suggestion');

    await screen.findByText(/You can follow your suggestion/);
    expect(await backend.queryRows('SELECT name, lat, lng FROM suggestions')).toEqual([
      { name: 'Eethuis Marmara', ...position },
    ]);
  });

  it.each([
    ['was never placed', null, /Move or tap the map/],
    ['is in Paris', { lat: 48.86, lng: 2.35 }, /doesn’t cover this country/],
  ])('keeps the form when the pin %s', async (_name, position, message) => {
    await fillSuggestion(position);

    await pressText('Send suggestion');

    await screen.findAllByText(message);
    expect(screen.getByDisplayValue('Eethuis Marmara')).toBeOnTheScreen();
  });
});
