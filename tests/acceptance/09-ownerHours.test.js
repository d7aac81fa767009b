import { screen } from '@testing-library/react-native';
import { WEEKDAYS } from '../../domain/openingHours.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../support/userActions.js';

const backend = setUpBackend();

const FRIDAY_EVENING = '2027-01-15T20:00:00+01:00';
const OFFICE_HOURS = Object.fromEntries(
  WEEKDAYS.map((weekday) => [weekday, [{ open: '09:00', close: '18:00' }]]),
);

it('9. shows the changed Friday hours on the place page and under "Open now"', async () => {
  await backend.setServerTime(FRIDAY_EVENING);
  const { owner } = await backend.createOwnedPlace({ name: 'Sofra', hours: OFFICE_HOURS });
  await renderApp(backend, { user: owner, time: FRIDAY_EVENING });
  await pressText('Open now');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();

  await navigateTo('OwnerDashboard');
  await pressText('Sofra');
  await pressText('Opening hours');
  await pressText('Friday');
  await typeText('Closes', '2300');
  await pressText('Save');

  await pressLabel('View the public page');
  await screen.findByText('Directions');
  await pressText('Open until 23:00');
  expect(screen.getByText(/09:00–23:00/)).toBeOnTheScreen();

  await pressLabel('Back');
  await pressLabel('Back');
  await pressLabel('Back');
  expect(await screen.findByRole('checkbox', { name: 'Open now' })).toBeChecked();
  expect(await screen.findByText('Sofra')).toBeOnTheScreen();
});
