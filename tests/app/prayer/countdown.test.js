import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createStandIns } from '../../../dev/standIns/index.js';
import { ThemeContext } from '../../../src/components/ThemeContext.js';
import { ServicesContext } from '../../../src/hooks/useServices.js';
import { i18n } from '../../../src/locales/i18n.js';
import NextPrayerCard from '../../../src/screens/prayer/NextPrayerCard.js';
import { selectCity } from '../../../src/stores/locationStore.js';
import { LIGHT_THEME } from '../../../src/utils/theme.js';
import { AMSTERDAM } from '../../support/deviceOptions.js';

/** An element gets a new props object whenever its parent renders. */
function listTextProps() {
  return screen.getAllByText(/./).map((element) => element.props);
}

function advanceMinutes(minuteCount) {
  act(() => jest.advanceTimersByTime(minuteCount * 60_000));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:40:00Z') });
  selectCity(AMSTERDAM);
  render(
    <ServicesContext value={createStandIns({})}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={LIGHT_THEME}>
          <NextPrayerCard />
        </ThemeContext>
      </I18nextProvider>
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

describe('the countdown', () => {
  it('is the only text that renders again after a minute', () => {
    const previousProps = listTextProps();
    advanceMinutes(1);
    const renderedProps = listTextProps().filter((props) => !previousProps.includes(props));
    expect(renderedProps.map((props) => props.children)).toEqual(['in 51 min']);
  });

  it('moves on to the next prayer when it reaches zero', () => {
    advanceMinutes(52);
    expect(screen.getByText('in 2 h 17 min')).toBeOnTheScreen();
  });
});
