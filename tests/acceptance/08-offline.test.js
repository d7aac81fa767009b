import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { restartOffline } from '../support/savedCity.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../support/userActions.js';

const backend = setUpBackend();
const REVIEW_TEXT = 'Written without a connection.';

async function openAppInAirplaneMode() {
  await backend.createTestPlace({ name: 'Sample grill' });
  await restartOffline(await renderApp(backend, { user: await backend.createTestUser() }));
}

describe('8. City saved, airplane mode on', () => {
  it('shows prayer times and the saved places with the offline banner', async () => {
    await openAppInAirplaneMode();

    expect(await screen.findByText('Offline – saved city')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Next prayer/ })).toHaveTextContent(/Asr\s*14:36/);
    expect(screen.getByText('Sample grill')).toBeOnTheScreen();
  });

  it('blocks submitting a review and keeps its text', async () => {
    await openAppInAirplaneMode();

    await pressText('Sample grill');
    await pressText('Write a review');
    await pressLabel('5 out of 5 stars');
    await typeText('Your experience', REVIEW_TEXT);
    await pressText('Post review');

    expect(await screen.findByText(/You’re offline, so this can’t be sent yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your experience')).toHaveDisplayValue(REVIEW_TEXT);
    expect(await backend.queryRows('SELECT id FROM reviews')).toEqual([]);
  });
});
