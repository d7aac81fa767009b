import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes, computePrayerTimes } from '../../src/utils/prayerTimes.js';
import { AMSTERDAM } from '../support/deviceOptions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressLabel, pressTab } from '../support/userActions.js';

const backend = setUpBackend();

it('12. schedules a Maghrib reminder 10 minutes before the computed time', async () => {
  const { notifier } = await renderApp(backend, { time: '2027-01-13T12:40:00Z' });
  await pressTab('Prayer');

  await pressLabel('Reminder for Maghrib');
  await pressLabel(/^Maghrib · /);
  fireEvent.press(screen.getByRole('radio', { name: '10' }));

  const { maghrib } = computePrayerTimes({ ...AMSTERDAM, date: '2027-01-13' });
  await waitFor(() =>
    expect(notifier.listScheduled()[0]).toMatchObject({
      time: addMinutes(maghrib, -10),
      title: 'Maghrib 16:53',
      body: 'In 10 minutes.',
    }),
  );
});
