import { screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText } from '../../support/userActions.js';

const HEADER = 'Tarih;İmsak;Güneş;Öğle;İkindi;Akşam;Yatsı';
const TODAY_ROW = '13.01.2027;06:41;08:38;12:54;14:38;16:59;18:42';
const CALCULATED_ASR = '14:36';
const JUNE_WITHOUT_SUMMER_TIME = { firstDate: '2027-06-01', dayCount: 30, timeZone: 'Etc/GMT-1' };

const backend = setUpBackend();

/** Imports `file` as start times, from the hub up to the server's answer. */
async function chooseFile(file) {
  const { place, owner } = await backend.createOwnedMosque();
  const services = await renderApp(backend, {
    user: owner,
    route: 'ManageMosqueTimes',
    params: { placeId: place.id },
    documentPicker: { files: [file] },
  });
  await pressText('Import a timetable');
  await pressText('Start times');
  await pressText('Choose a file');
  return { place, services };
}

async function showFirstOfJune(place) {
  await screen.findByText('Timetable published');
  await navigateTo('MosqueTimetable', { placeId: place.id, month: '2027-06' });
  return screen.findByRole('button', { name: /^Tuesday,? 1 June/ });
}

it("shows an imported timetable on the mosque's page and leaves Home unchanged", async () => {
  const { place } = await chooseFile(await backend.createTextFile(`${HEADER}\r\n${TODAY_ROW}`));
  await pressText('Publish timetable');
  await screen.findByText('Timetable runs until');

  await navigateTo('PlaceDetail', { placeId: place.id });
  expect(await screen.findByLabelText('Asr, Begins 14:38, next prayer')).toBeOnTheScreen();
  expect(screen.getByText('From the mosque')).toBeOnTheScreen();

  await pressLabel('Back');
  await pressLabel('Back');
  expect(await screen.findAllByText(CALCULATED_ASR)).not.toHaveLength(0);
  expect(screen.queryByText('14:38')).not.toBeOnTheScreen();
});

it('asks for the year and month, names the dates an hour off, and corrects them', async () => {
  const { place } = await chooseFile(
    await backend.createTimetableFile({ ...JUNE_WITHOUT_SUMMER_TIME, hasDayNumbers: true }),
  );
  await pressText('2027');
  await pressText('June');
  await pressText('Continue');
  await screen.findByText('An hour too early');
  expect(screen.getAllByText('1 Jun – 30 Jun 2027')).toHaveLength(2);

  await pressText('Correct daylight saving');
  await pressText('Publish timetable');
  expect(await showFirstOfJune(place)).toHaveAccessibleName(/Dhuhr 13:43/);
});

it('publishes a suspicious table only after a confirmation', async () => {
  const { place, services } = await chooseFile(
    await backend.createTimetableFile(JUNE_WITHOUT_SUMMER_TIME),
  );
  await pressText('Publish anyway');
  expect(services.httpAdapter.requests.map(({ method }) => method)).not.toContain('patch');

  await pressText('I checked them, publish');
  expect(await showFirstOfJune(place)).toHaveAccessibleName(/Dhuhr 12:43/);
});

it('shows the row, column and cause of a refusal', async () => {
  await chooseFile(
    await backend.createTextFile(`${HEADER}\n${TODAY_ROW.replace('16:59', '14:30')}`),
  );
  expect(await screen.findByText('Row 2, column 6')).toBeOnTheScreen();
  expect(screen.getByText('Maghrib must be after Asr.')).toBeOnTheScreen();
});

it('refuses a file over the size limit', async () => {
  await chooseFile(await backend.createTextFile('a'.repeat(1024 * 1024 + 1)));
  expect(await screen.findByText('A timetable file can be up to 1 MB.')).toBeOnTheScreen();
});
