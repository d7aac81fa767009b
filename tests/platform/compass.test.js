import * as Location from 'expo-location';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Platform } from 'react-native';
import { compass } from '../../src/platform/compass.js';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
});

async function startCompass() {
  const readings = [];
  compass.subscribe((reading) => readings.push(reading));
  await yieldToEventLoop();
  const [emitHeading, emitError] = Location.watchHeadingAsync.mock.calls[0] ?? [];
  return { readings, emitHeading, emitError };
}

describe('compass', () => {
  it.each([
    [
      { trueHeading: 125, accuracy: 3 },
      { heading: 125, isAccurate: true },
    ],
    [
      { trueHeading: 362, accuracy: 3 },
      { heading: 2, isAccurate: true },
    ],
    [
      { trueHeading: -8, accuracy: 3 },
      { heading: 352, isAccurate: true },
    ],
    [
      { trueHeading: 125, accuracy: 2 },
      { heading: 125, isAccurate: Platform.OS === 'android' },
    ],
    [
      { trueHeading: 125, accuracy: 1 },
      { heading: 125, isAccurate: false },
    ],
    [{ trueHeading: -1, accuracy: 3 }, null],
  ])('reports %j as %j', async (heading, expected) => {
    const { readings, emitHeading } = await startCompass();
    emitHeading({ magHeading: 121, ...heading });
    expect(readings).toEqual([expected]);
  });

  it('reports null and does not watch without location permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect((await startCompass()).readings).toEqual([null]);
    expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
  });

  it('reports null when the watch cannot start', async () => {
    Location.watchHeadingAsync.mockRejectedValue(new Error('Heading is unavailable'));
    expect((await startCompass()).readings).toEqual([null]);
  });

  it('reports null when the watch fails later', async () => {
    const { readings, emitError } = await startCompass();
    emitError('Heading is unavailable');
    expect(readings).toEqual([null]);
  });

  it('stops a watch that starts after the unsubscription', async () => {
    compass.subscribe(() => {})();
    await yieldToEventLoop();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
