import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../support/renderApp.js';
import { restartOffline } from '../../support/savedCity.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../../support/userActions.js';

const backend = setUpBackend();
let place;
let owner;

beforeEach(async () => {
  ({ place, owner } = await backend.createOwnedMosque());
});

function openScreen(route, params) {
  return renderApp(backend, { user: owner, route, params: { placeId: place.id, ...params } });
}

async function pressMode(prayerName, modeName) {
  const group = await screen.findByLabelText(prayerName);
  await act(async () => {
    fireEvent.press(within(group).getByText(modeName));
  });
}

describe("a mosque's page", () => {
  it('says that the times are calculated when the mosque has published none', async () => {
    await openScreen('PlaceDetail');
    expect(await screen.findByText('Calculated')).toBeOnTheScreen();
  });

  it('marks a single time that falls back to the calculation', async () => {
    const times = { fajr: '06:41', dhuhr: '12:54', asr: '14:38', maghrib: '16:59' };
    await backend.addPlaceRow(place, 'mosque_times', {
      date: '2027-01-13',
      kind: 'start',
      ...times,
    });
    await openScreen('PlaceDetail');
    expect(await screen.findByText('Partly calculated')).toBeOnTheScreen();
    expect(screen.getAllByText(/≈\d/)).toHaveLength(1);
  });

  it("shows the mosque's own times offline, ten days after the city was saved", async () => {
    const times = { fajr: '06:31', dhuhr: '12:57', asr: '14:52', maghrib: '17:16', isha: '19:05' };
    await backend.addPlaceRow(place, 'mosque_times', {
      date: '2027-01-23',
      kind: 'start',
      ...times,
    });
    await backend.setIqamaRules(place, { dhuhr: { minutesAfter: 10 } });
    await restartOffline(await renderApp(backend), { time: '2027-01-23T09:00:00Z' });
    await pressText('Sample mosque');
    expect(await screen.findByText('From the mosque')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Dhuhr, Begins 12:57, Iqama 13:07/)).toBeOnTheScreen();
  });

  it('withholds a fixed iqama that is before the start', async () => {
    await backend.setIqamaRules(place, { asr: { time: '14:15' } });
    await openScreen('PlaceDetail');
    expect(await screen.findByText('Ask')).toBeOnTheScreen();
    expect(screen.queryByText('14:15')).not.toBeOnTheScreen();
  });
});

describe('the day editor', () => {
  it('shows a corrected day in the month', async () => {
    await backend.publishTimetable(place);
    await openScreen('MosqueTimetable', { month: '2027-01' });
    await pressLabel(/^Friday,? 15 January/);
    await typeText('Fajr begins', '645');
    await pressText('Save');
    expect(await screen.findByLabelText(/15 January, Fajr 06:45, Sunrise/)).toBeOnTheScreen();
  });

  it('shows an iqama before its start beside the field', async () => {
    await openScreen('EditMosqueDay', { date: '2027-01-15' });
    await typeText('Asr begins', '14:40');
    await typeText('Asr iqama', '14:30');
    await pressText('Save');
    expect(await screen.findByText('The iqama can’t be before Asr begins.')).toBeOnTheScreen();
  });

  it('asks before it saves a Maghrib before sunset', async () => {
    await openScreen('EditMosqueDay', { date: '2027-01-15' });
    await typeText('Maghrib begins', '16:20');
    await pressText('Save');
    await screen.findByText('Are these times right?');
    await pressText('Save anyway');
    expect(await screen.findByText('Times saved')).toBeOnTheScreen();
  });
});

describe("the Jumu'ah and iqama editors", () => {
  it("shows saved Jumu'ah times on the mosque's page", async () => {
    await openScreen('EditJumuahTimes');
    await typeText('Jumu‘ah 1', '1400');
    await typeText('Jumu‘ah 3', '13.15');
    await pressText('Save');
    await screen.findByText('Times saved');
    await navigateTo('PlaceDetail', { placeId: place.id });
    expect(await screen.findByText(/13:15 · 14:00/)).toBeOnTheScreen();
  });

  it('applies a fixed iqama and one that follows the start', async () => {
    await backend.publishTimetable(place);
    await openScreen('ManageMosqueTimes');
    await pressText('Iqama times');
    await pressMode('Fajr', 'Fixed time');
    await typeText('Fajr iqama', '715');
    await pressMode('Dhuhr', 'After start');
    await pressText('Save');
    expect(await screen.findByLabelText(/^Fajr, .*Iqama 07:15$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Dhuhr, Begins 12:54, Iqama 13:04')).toBeOnTheScreen();
  });

  it('drops an unfinished fixed time when its rule is switched off', async () => {
    await openScreen('EditIqamaRules');
    await pressMode('Fajr', 'Fixed time');
    await pressText('Save');
    await screen.findByText('Enter a time such as 09:30.');
    await pressMode('Fajr', 'None');
    await pressMode('Dhuhr', 'After start');
    await pressText('Save');
    expect(await screen.findByText('Times saved')).toBeOnTheScreen();
  });

  it('retries a failed save with the times that the form holds now', async () => {
    const { network } = await openScreen('EditJumuahTimes');
    await typeText('Jumu‘ah 1', '13:00');
    await act(async () => network.setConnected(false));
    await pressText('Save');
    await screen.findByText(/You’re offline/);
    await act(async () => network.setConnected(true));
    await typeText('Jumu‘ah 1', '13:30');
    await pressText('Try again');
    await screen.findByText('Times saved');
    await navigateTo('PlaceDetail', { placeId: place.id });
    expect(await screen.findByText(/^\W?13:30\W?$/)).toBeOnTheScreen();
  });

  it('asks before it discards typed times', async () => {
    await openScreen('EditJumuahTimes');
    await typeText('Jumu‘ah 1', '13:00');
    await pressLabel('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a save from a stale copy', () => {
  it('shows the other edit and can continue from it', async () => {
    await openScreen('EditJumuahTimes');
    await typeText('Jumu‘ah 1', '13:00');
    await backend.saveJumuahTimesAs(owner, place, ['13:45']);
    await pressText('Save');
    await pressText('Load the latest version');
    await screen.findByText('13:45');
    await pressText('Discard mine and use the latest');
    expect(await screen.findByDisplayValue('13:45')).toBeOnTheScreen();
  });

  it('keeps the typed times when the other edit was to other times', async () => {
    await openScreen('EditMosqueDay', { date: '2027-01-14' });
    await typeText('Fajr begins', '06:45');
    await backend.saveJumuahTimesAs(owner, place, ['13:45']);
    await pressText('Save');
    await pressText('Load the latest version');
    await screen.findByText(/The other change doesn’t affect yours/);
    await pressText('Save');
    await screen.findByText('Times saved');
    await navigateTo('MosqueTimetable', { placeId: place.id, month: '2027-01' });
    expect(await screen.findByLabelText(/14 January, Fajr 06:45/)).toBeOnTheScreen();
  });
});
