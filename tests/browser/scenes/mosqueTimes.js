const IQAMA_RULES = {
  fajr: { time: '07:15' },
  dhuhr: { time: '13:15' },
  asr: { minutesAfter: 10 },
  maghrib: { minutesAfter: 5 },
  isha: { time: '19:15' },
};
const JUNE_WITHOUT_SUMMER_TIME = { firstDate: '2027-06-01', dayCount: 30, timeZone: 'Etc/GMT-1' };
const LONDON = { position: { lat: 51.5, lng: -0.12 }, timeZone: 'Europe/London', dayCount: 365 };
const OUT_OF_ORDER_TEXT = `Date,Fajr,Dhuhr,Asr,Maghrib,Isha
2027-01-01,06:42,12:49,14:23,16:44,18:38
2027-01-02,06:42,12:49,17:24,16:45,18:39`;

/** Opens `route` as the owner of a mosque that has published `dayCount` days from 1 January. */
function prepareMosque(route, { dayCount = 90, iqamaRules = IQAMA_RULES, params, ...device } = {}) {
  return async (backend) => {
    const { place, owner } = await backend.createOwnedMosque({ name: 'Moskee An-Nour' });
    await backend.publishTimetable(place, { dayCount });
    if (iqamaRules) {
      await backend.setIqamaRules(place, iqamaRules);
      await backend.setJumuahTimes(place, ['13:15', '14:00']);
    }
    return { route, params: { placeId: place.id, ...params }, user: owner, ...device };
  };
}

function createImportScene(name, createFile, buttonNames = []) {
  return {
    name: `import-${name}`,
    async prepare(backend) {
      const documentPicker = { files: [await createFile(backend)] };
      return prepareMosque('ImportTimetable', { documentPicker })(backend);
    },
    async act({ page }) {
      await page.getByRole('radio', { name: 'Start times' }).click();
      for (const buttonName of ['Choose a file', ...buttonNames]) {
        await page.getByRole('button', { name: buttonName }).click();
      }
    },
  };
}

function createDayScene(name, maghrib) {
  return {
    name: `day-${name}`,
    prepare: prepareMosque('EditMosqueDay', { params: { date: '2027-01-15' } }),
    async act({ page }) {
      await page.getByLabel('Maghrib begins').fill(maghrib);
      await page.getByRole('button', { name: 'Save' }).click();
    },
  };
}

const createJuneFile = (backend) => backend.createTimetableFile(JUNE_WITHOUT_SUMMER_TIME);

export const SCENES = [
  { name: 'page-published', prepare: prepareMosque('PlaceDetail') },
  {
    name: 'page-calculated',
    prepare: prepareMosque('PlaceDetail', { dayCount: 0, iqamaRules: null }),
  },
  {
    name: 'page-mixed',
    prepare: prepareMosque('PlaceDetail', {
      dayCount: 0,
      iqamaRules: { ...IQAMA_RULES, dhuhr: { time: '12:30' } },
      time: '2027-01-13T21:00:00Z',
    }),
  },
  {
    name: 'hub',
    prepare: prepareMosque('ManageMosqueTimes'),
    apiStates: ['loading', 'error', 'offline'],
  },
  {
    name: 'hub-empty',
    prepare: prepareMosque('ManageMosqueTimes', { dayCount: 0, iqamaRules: null }),
  },
  { name: 'hub-ending', prepare: prepareMosque('ManageMosqueTimes', { dayCount: 18 }) },
  {
    name: 'month',
    prepare: prepareMosque('MosqueTimetable', { params: { month: '2027-01' } }),
    apiStates: ['loading', 'error'],
  },
  {
    name: 'month-empty',
    prepare: prepareMosque('MosqueTimetable', { params: { month: '2027-06' } }),
  },
  { name: 'day', prepare: prepareMosque('EditMosqueDay', { params: { date: '2027-01-15' } }) },
  createDayScene('invalid', '14:05'),
  createDayScene('warning', '16:20'),
  { name: 'jumuah', prepare: prepareMosque('EditJumuahTimes'), apiStates: ['error'] },
  {
    name: 'jumuah-conflict',
    prepare: prepareMosque('EditJumuahTimes'),
    async act({ page, backend }) {
      await page.getByLabel('Jumu‘ah 1').fill('13:00');
      await backend.queryRows("UPDATE places SET version = version + 1, jumuah_times = '{13:45}'");
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByRole('button', { name: 'Load the latest version' }).click();
    },
  },
  {
    name: 'iqama',
    prepare: prepareMosque('EditIqamaRules', {
      iqamaRules: { fajr: { minutesAfter: 20 }, dhuhr: { time: '12:30' } },
    }),
  },
  { name: 'import', prepare: prepareMosque('ImportTimetable') },
  createImportScene('refused', (backend) => backend.createTextFile(OUT_OF_ORDER_TEXT)),
  createImportScene('period', (backend) => backend.createTimetableFile({ hasDayNumbers: true })),
  createImportScene('preview', (backend) => backend.createTimetableFile({ dayCount: 365 })),
  createImportScene('other-city', (backend) => backend.createTimetableFile(LONDON)),
  createImportScene('daylight-saving', createJuneFile),
  createImportScene('corrected', createJuneFile, ['Correct daylight saving']),
  createImportScene('confirm', createJuneFile, ['Publish anyway']),
];
