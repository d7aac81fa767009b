import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resolveSchedule } from '../../../domain/mosqueSchedule.js';
import { TIMETABLE_LIMITS } from '../../../domain/mosqueTimes.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import Row from '../../components/Row.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Stepper from '../../components/Stepper.js';
import { useNow } from '../../hooks/useNow.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { parseTypedTime } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';
import { TIME_ICONS } from '../prayer/timeIcons.js';
import { computeClockTimes } from './mosqueDay.js';
import PrayerTimeField from './PrayerTimeField.js';

const MODES = ['none', 'time', 'minutesAfter'];

/** Returns today's start of `prayer`, and the iqama that `rule` gives for it. */
function useRuleOutcome(place, prayer, rule) {
  const settings = usePrayerSettings();
  const now = useNow();
  if (!place) return {};
  const today = getLocalTime(now, place.timeZone).date;
  const mosqueTimes = place.mosqueTimes.filter(({ kind }) => kind === 'start');
  const calculatedTimes = computeClockTimes(place, today, settings);
  const schedule = resolveSchedule(
    { mosqueTimes, iqamaRules: { [prayer]: rule } },
    today,
    calculatedTimes,
  );
  return schedule.find((entry) => entry.prayer === prayer);
}

/** The rule for one prayer. `place` is undefined while it loads. */
export default function IqamaRuleCard({ control, place, prayer }) {
  const { t } = useTranslation();
  const { field: mode } = useController({ control, name: `${prayer}.mode` });
  const { field: minutesAfter } = useController({ control, name: `${prayer}.minutesAfter` });
  const timeText = useWatch({ control, name: `${prayer}.time` });
  // A half-typed time is not judged yet.
  const time = timeText.length >= 4 && parseTypedTime(timeText);
  const rules = { time: time && { time }, minutesAfter: { minutesAfter: minutesAfter.value } };
  const { start, iqama } = useRuleOutcome(place, prayer, rules[mode.value]);
  const name = t(`prayerName.${prayer}`);
  const label = t('mosqueTimes.day.field.iqama', { prayer: name });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={TIME_ICONS[prayer]} size={40} />}
        title={name}
        subtitle={start && t(`mosqueTimes.iqama.start.${start.source}`, { time: start.time })}
      />
      <SegmentedControl
        label={name}
        options={MODES.map((value) => ({ value, label: t(`mosqueTimes.iqama.mode.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'time' && (
        <PrayerTimeField
          control={control}
          name={`${prayer}.time`}
          prayer={prayer}
          label={label}
          isRequired
        />
      )}
      {mode.value === 'minutesAfter' && (
        <Row isSpread>
          <Column isFlexible>
            <AppText variant="secondary">{t('mosqueTimes.iqama.afterStart')}</AppText>
          </Column>
          <Stepper
            label={label}
            value={minutesAfter.value}
            valueLabel={t('unit.minutes', { value: minutesAfter.value })}
            min={0}
            max={TIMETABLE_LIMITS.iqamaMinutesAfter}
            // Maghrib follows its start within a few minutes.
            step={prayer === 'maghrib' ? 1 : 5}
            onChange={minutesAfter.onChange}
          />
        </Row>
      )}
      {iqama?.source === 'withheld' && (
        <Banner tone="warning" message={t('mosqueTimes.iqama.withheld')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
});
