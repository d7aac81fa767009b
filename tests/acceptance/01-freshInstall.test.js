import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressText } from '../support/userActions.js';

const backend = setUpBackend();

async function finishOnboardingWithLocation() {
  await renderApp(backend, { city: null, location: { status: 'undetermined', answer: 'granted' } });
  await pressText('Continue');
  await pressText('Use my location');
}

describe('1. Fresh install, location granted', () => {
  it('shows the nearest mosque and the next prayer on Home', async () => {
    await backend.createTestPlace({ name: 'Near mosque', category: 'mosque', metersNorth: 400 });
    await backend.createTestPlace({ name: 'Far mosque', category: 'mosque', metersNorth: 900 });

    await finishOnboardingWithLocation();

    expect(await screen.findByRole('button', { name: /Near mosque/ })).toHaveTextContent(
      /Nearest mosque/,
    );
    expect(screen.getByRole('button', { name: /Next prayer/ })).toHaveTextContent(/Asr\s*14:36/);
  });

  it('shows "No places yet nearby" with an empty database', async () => {
    await finishOnboardingWithLocation();

    expect(await screen.findByText('No places yet nearby')).toBeOnTheScreen();
  });
});
