const PRAYER_TAB = { route: 'Tabs', params: { screen: 'Prayer' } };
const OFF = { enabled: false, offsetMin: 0 };
const WITH_REMINDERS = {
  notifier: { status: 'granted' },
  stores: {
    reminders: {
      reminders: {
        fajr: { enabled: true, offsetMin: 15 },
        dhuhr: OFF,
        asr: OFF,
        maghrib: { enabled: true, offsetMin: 10 },
        isha: OFF,
      },
    },
  },
};

function createScene(name, options, act) {
  return { name, prepare: async () => options, act };
}

function createQiblaScene(name, reading) {
  return createScene(name, { route: 'Qibla', compass: { reading } });
}

export const SCENES = [
  createScene('times', { ...PRAYER_TAB, ...WITH_REMINDERS }),
  createScene('times-tomorrow', PRAYER_TAB, ({ page }) => page.getByLabel('Next day').click()),
  createScene('times-isha-after-midnight', { ...PRAYER_TAB, time: '2027-06-21T22:01:00Z' }),
  createScene('times-ramadan', { ...PRAYER_TAB, ...WITH_REMINDERS, time: '2027-02-15T14:45:00Z' }),
  createScene('reminders-denied', { ...PRAYER_TAB, notifier: { status: 'denied' } }),
  createScene('reminders-failed', {
    ...PRAYER_TAB,
    ...WITH_REMINDERS,
    notifier: { status: 'granted', isFailing: true },
  }),
  createScene(
    'reminder-sheet',
    {
      ...PRAYER_TAB,
      ...WITH_REMINDERS,
      notifier: { status: 'granted', hasExactAlarmSetting: true },
    },
    ({ page }) => page.getByRole('button', { name: /^Maghrib ·/ }).click(),
  ),
  createScene(
    'exact-alarms',
    { ...PRAYER_TAB, notifier: { hasExactAlarmSetting: true } },
    ({ page }) => page.getByLabel('Reminder for Fajr').click(),
  ),
  createScene('month', { route: 'PrayerMonth' }),
  createScene('settings', { route: 'PrayerSettings' }),
  createScene(
    'settings-diyanet',
    { route: 'PrayerSettings', stores: { prayerSettings: { method: 'Diyanet' } } },
    ({ page }) => page.getByText('This method has its own rule').scrollIntoViewIfNeeded(),
  ),
  createScene(
    'settings-corrections',
    { route: 'PrayerSettings', stores: { prayerSettings: { adjustments: { fajr: -3, isha: 5 } } } },
    ({ page }) => page.getByText('Restore the defaults').scrollIntoViewIfNeeded(),
  ),
  createQiblaScene('qibla-turn', { heading: 102, isAccurate: true }),
  createQiblaScene('qibla-aligned', { heading: 125, isAccurate: true }),
  createQiblaScene('qibla-calibration', { heading: 200, isAccurate: false }),
  createQiblaScene('qibla-static', null),
  {
    name: 'home-friday-in-ramadan',
    async prepare(backend) {
      const mosque = await backend.createTestPlace({ name: 'Moskee An-Nour', category: 'mosque' });
      await backend.setJumuahTimes(mosque, ['13:15', '14:00']);
      return { time: '2027-02-12T10:20:00Z' };
    },
  },
];
