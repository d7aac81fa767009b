import { act, screen } from '@testing-library/react-native';
import { AMSTERDAM } from '../../support/deviceOptions.js';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText } from '../../support/userActions.js';

const backend = setUpBackend();

// Prayer times and Qibla need no network.
function renderOffline(options) {
  return renderApp(backend, {
    network: { isConnected: false },
    time: '2027-01-10T12:40:00Z',
    ...options,
  });
}

function openPrayerTimes(options) {
  return renderOffline({ route: 'Tabs', params: { screen: 'Prayer' }, ...options });
}

describe('Prayer times', () => {
  it('uses the date and time zone of a picked city on a phone in New York', async () => {
    await openPrayerTimes({
      time: '2027-01-10T02:00:00Z',
      system: { timeZone: 'America/New_York' },
    });
    expect(screen.getByText('Today, 10 January')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fajr · 06:43 · Next prayer')).toBeOnTheScreen();
  });

  it('uses the time zone of the phone for the current position', async () => {
    const position = { lat: AMSTERDAM.lat, lng: AMSTERDAM.lng };
    await openPrayerTimes({
      stores: { location: { position, city: AMSTERDAM } },
      system: { timeZone: 'Europe/Istanbul' },
    });
    expect(screen.getByLabelText('Asr · 16:32 · Next prayer')).toBeOnTheScreen();
  });

  it('shows the Isha that is still to come after midnight', async () => {
    await openPrayerTimes({ time: '2027-06-21T22:01:00Z' });
    expect(screen.getByText('in 8 min')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Isha · Still to come tonight · 00:09 · Next prayer'),
    ).toBeOnTheScreen();
  });

  it('shows the current day and prayer on return from the background', async () => {
    const { clock, system } = await openPrayerTimes();
    await pressLabel('Previous day');
    clock.setTime('2027-01-13T15:50:00Z');
    await act(async () => system.enterForeground());
    expect(screen.getByText('Today, 13 January')).toBeOnTheScreen();
    expect(screen.getByText('in 3 min')).toBeOnTheScreen();
  });

  it('switches to the next day', async () => {
    await openPrayerTimes();
    await pressLabel('Next day');
    expect(screen.getByText('3 Sha‘ban 1448 · Amsterdam')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maghrib · 16:50')).toBeOnTheScreen();
  });

  it('lists every day of the next month in the table', async () => {
    await openPrayerTimes();
    await pressLabel('Month table');
    await pressLabel('Next month');
    expect(screen.getAllByLabelText(/February · .* Isha \d\d:\d\d$/)).toHaveLength(28);
  });

  it('previews a method and an adjustment, and says that Diyanet is calculated', async () => {
    await renderOffline({ route: 'PrayerSettings' });
    await pressText('Diyanet');
    await pressLabel('Increase Dhuhr');
    // The header's preview and the adjustment's own row.
    expect(screen.getAllByText('12:54')).toHaveLength(2);
    expect(screen.getByText('Calculated, not the official table')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it.each([
    ['2027-02-08T04:00:00Z', /^Suhoor ends in 1 h \d+ min$/],
    ['2027-02-08T16:00:00Z', /^Iftar in \d+ min$/],
  ])('counts down in Ramadan at %s', async (time, expectedText) => {
    await renderOffline({ time });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the Jumu‘ah times of the nearest mosque on a Friday', async () => {
    const mosque = await backend.createTestPlace({ category: 'mosque' });
    await backend.setJumuahTimes(mosque, ['13:15', '14:00']);
    await renderApp(backend, { time: '2027-01-15T09:00:00Z' });
    expect(await screen.findByText('Jumu‘ah 13:15 · 14:00')).toBeOnTheScreen();
  });
});

describe('Qibla', () => {
  const openQibla = (compass) => renderOffline({ route: 'Qibla', compass });
  const emitHeading = (compass, heading) =>
    act(async () => compass.emitReading({ heading, isAccurate: true }));

  it('says which way to turn and asks for calibration when accuracy is poor', async () => {
    await openQibla({ reading: { heading: 350, isAccurate: false } });
    expect(screen.getByText('Turn 136° to the right')).toBeOnTheScreen();
    expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  });

  it('ticks once on alignment despite sensor noise', async () => {
    const { compass, haptics } = await openQibla({ reading: { heading: 90, isAccurate: true } });
    for (const heading of [124, 121, 125]) await emitHeading(compass, heading);
    expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
    expect(haptics.events).toEqual(['tick']);
  });

  it('returns the dial to north up when the compass fails', async () => {
    const { compass } = await openQibla({ reading: { heading: 90, isAccurate: true } });
    await act(async () => compass.emitReading(null));
    expect(screen.getByTestId('qibla-dial', { hidden: true })).toHaveStyle({
      transform: [{ rotate: '0deg' }],
    });
  });

  it('explains the static bearing, without a prompt, when no reading arrives', async () => {
    const { location } = await openQibla({ isSilent: true });
    expect(await screen.findByText(/follow the needle, 126° clockwise/)).toBeOnTheScreen();
    expect(location.requestCount).toBe(0);
  });
});
