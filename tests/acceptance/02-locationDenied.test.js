import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressText, typeText } from '../support/userActions.js';

const backend = setUpBackend();
const ROTTERDAM = { lat: 51.922, lng: 4.479 };

it('2. Location denied: the list is centred on the chosen city, and no prompt appears again', async () => {
  await backend.createTestCity({ name: 'Rotterdam', ...ROTTERDAM });
  await backend.createTestPlace({ name: 'Bakery in Rotterdam', city: 'Rotterdam', ...ROTTERDAM });
  await backend.createTestPlace({ name: 'Bakery in Amsterdam' });
  const services = await renderApp(backend, {
    city: null,
    location: { status: 'undetermined', answer: 'denied' },
  });

  await pressText('Continue');
  await pressText('Use my location');
  await typeText('City or town', 'rotter');
  await pressText('Rotterdam');
  await screen.findByText('Bakery in Rotterdam');
  await restartApp(services);

  expect(await screen.findByText('Bakery in Rotterdam')).toBeOnTheScreen();
  expect(screen.queryByText('Bakery in Amsterdam')).not.toBeOnTheScreen();
  expect(services.location.requestCount).toBe(1);
});
