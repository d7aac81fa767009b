import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressText } from '../support/userActions.js';

const backend = setUpBackend();

it('7. Certificate with validUntil yesterday: the place is not shown as certified', async () => {
  const place = await backend.createTestPlace({ name: 'Sample grill' });
  await backend.addCertificate(place, { validUntil: '2027-01-12' });
  await renderApp(backend, { time: '2027-01-13T12:40:00Z' });

  await pressText('Sample grill');

  expect(await screen.findByText('Not verified yet')).toBeOnTheScreen();
  expect(screen.queryByText(/Certified/)).not.toBeOnTheScreen();
});
