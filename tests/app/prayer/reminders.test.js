import { act, screen, waitFor } from '@testing-library/react-native';
import { selectCity } from '../../../src/stores/locationStore.js';
import { updatePrayerSettings } from '../../../src/stores/prayerSettingsStore.js';
import { updateSettings } from '../../../src/stores/settingsStore.js';
import { AMSTERDAM } from '../../support/deviceOptions.js';
import { renderApp, restartApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText } from '../../support/userActions.js';

const backend = setUpBackend();

const BERLIN = {
  ...AMSTERDAM,
  id: 2950159,
  name: 'Berlin',
  lat: 52.524,
  lng: 13.411,
  timeZone: 'Europe/Berlin',
};
// Reminders need no network.
const OFFLINE = { network: { isConnected: false } };

async function enableMaghribReminder(notifier = {}) {
  const services = await renderApp(backend, {
    ...OFFLINE,
    route: 'Tabs',
    params: { screen: 'Prayer' },
    notifier,
  });
  await pressLabel('Reminder for Maghrib');
  return services;
}

function expectFirstReminder(notifier, expected) {
  return waitFor(() => expect(notifier.listScheduled()[0]).toMatchObject(expected));
}

describe('permission', () => {
  it('is requested at the first toggle only', async () => {
    const { notifier } = await enableMaghribReminder();
    await pressLabel('Reminder for Fajr');
    expect(notifier.requestCount).toBe(1);
  });

  it('disables the toggles and links to settings when denied', async () => {
    const { system } = await enableMaghribReminder({ answer: 'denied' });
    await pressText('Open settings');
    expect(screen.getByRole('switch', { name: 'Reminder for Fajr' })).toBeDisabled();
    expect(system.settingsOpenCount).toBe(1);
  });

  it('enables the toggles when the user returns after granting it', async () => {
    const { notifier, system } = await enableMaghribReminder({ answer: 'denied' });
    notifier.status = 'granted';
    await act(async () => system.enterForeground());
    expect(screen.getByRole('switch', { name: 'Reminder for Fajr' })).toBeEnabled();
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('for exact alarms is offered once, at the first reminder', async () => {
    const { notifier } = await enableMaghribReminder({ hasExactAlarmSetting: true });
    await pressText('Open settings');
    await pressLabel('Reminder for Fajr');
    expect(notifier.exactAlarmSettingOpenCount).toBe(1);
    expect(screen.queryByText('Get reminders on time')).not.toBeOnTheScreen();
  });
});

describe('scheduling', () => {
  it.each([
    ['city', () => selectCity(BERLIN), { title: 'Maghrib 16:19' }],
    ['method', () => updatePrayerSettings({ method: 'Diyanet' }), { title: 'Maghrib 16:59' }],
    [
      'language',
      () => updateSettings({ language: 'tr' }),
      { title: 'Akşam 16:53', body: 'Vakit girdi.' },
    ],
  ])('follows a change of %s', async (_, applyChange, expected) => {
    const { notifier } = await enableMaghribReminder();
    await act(async () => applyChange());
    await expectFirstReminder(notifier, expected);
    expect(notifier.listScheduled()).toHaveLength(8);
  });

  it('moves the seven days forward when the app is opened again', async () => {
    const services = await enableMaghribReminder();
    services.clock.setTime('2027-01-18T12:00:00Z');
    await restartApp(services);
    await expectFirstReminder(services.notifier, { id: '2027-01-18-maghrib' });
    expect(services.notifier.listScheduled().at(-1).id).toBe('2027-01-24-maghrib');
  });

  it('moves the seven days forward on return from the background', async () => {
    const { clock, notifier, system } = await enableMaghribReminder();
    clock.setTime('2027-01-13T20:00:00Z');
    await act(async () => system.enterForeground());
    await expectFirstReminder(notifier, { id: '2027-01-14-maghrib' });
  });

  it('switches a reminder on when its offset is chosen', async () => {
    const { notifier } = await enableMaghribReminder();
    await pressLabel(/^Asr · /);
    await pressLabel('Increase Minutes before');
    await expectFirstReminder(notifier, { title: 'Asr 14:36', body: 'In 1 minute.' });
  });

  it('cancels everything when the last reminder is switched off', async () => {
    const { notifier } = await enableMaghribReminder();
    await expectFirstReminder(notifier, { id: '2027-01-13-maghrib' });
    await pressLabel('Reminder for Maghrib');
    await waitFor(() => expect(notifier.listScheduled()).toEqual([]));
  });

  it('shows a failure and recovers on retry', async () => {
    const { notifier } = await enableMaghribReminder({ isFailing: true });
    await screen.findByText('Your reminders could not be set.');
    notifier.isFailing = false;
    await pressText('Try again');
    await expectFirstReminder(notifier, { id: '2027-01-13-maghrib' });
  });
});

describe('a tap on a reminder', () => {
  it('opens Prayer times from another screen', async () => {
    const { notifier } = await renderApp(backend, { ...OFFLINE, route: 'Qibla' });
    await act(async () => notifier.tapNotification());
    expect(await screen.findByRole('heading', { name: 'Prayer times' })).toBeOnTheScreen();
  });

  it('opens Prayer times when it launches the app', async () => {
    await renderApp(backend, { ...OFFLINE, notifier: { isLaunchedByTap: true } });
    expect(await screen.findByRole('heading', { name: 'Prayer times' })).toBeOnTheScreen();
  });
});
