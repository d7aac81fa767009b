import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resolveJumuahTimes } from '../../../domain/mosqueSchedule.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import Divider from '../../components/Divider.js';
import Row from '../../components/Row.js';
import Section from '../../components/Section.js';
import { useNow } from '../../hooks/useNow.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';
import { findNextEntry, resolveSurroundingSchedules } from './mosqueDay.js';
import Note from './Note.js';
import ScheduleHeading from './ScheduleHeading.js';
import ScheduleRow from './ScheduleRow.js';

const SOURCE_BADGES = {
  published: { tone: 'success', icon: 'check' },
  partial: { tone: 'info', icon: 'circle-half-full' },
  calculated: { tone: 'neutral', icon: 'calculator-variant-outline' },
};

function getOverallSource(entries) {
  if (entries.every(({ start }) => start.source === 'published')) return 'published';
  const times = entries.flatMap(({ start, iqama }) => [start, iqama]);
  return times.some((time) => time?.source === 'published') ? 'partial' : 'calculated';
}

/** Today's times on a mosque's page. It needs nothing but `place`, so it works offline. */
export default function MosqueTimesSection({ place }) {
  const { t } = useTranslation();
  const settings = usePrayerSettings();
  const { date: today, minuteOfDay } = getLocalTime(useNow(), place.timeZone);
  const schedules = resolveSurroundingSchedules(place, today, settings);

  const [, todayEntries] = schedules;
  const nextEntry = findNextEntry(schedules, minuteOfDay);
  const entries = schedules.flat().filter((entry) => entry.dayOffset === 0 || entry === nextEntry);
  const times = entries.flatMap(({ start, iqama }) => [start, iqama]).filter(Boolean);
  const hasSource = (source) => times.some((time) => time.source === source);
  const overallSource = getOverallSource(todayEntries);
  const isMixed = hasSource('published') && hasSource('calculated');
  const hasIqama = entries.some((entry) => entry.iqama);
  const jumuahTimes = resolveJumuahTimes(place, today);

  return (
    <Section
      title={t('mosqueTimes.today.title')}
      trailing={
        <Badge label={t(`mosqueTimes.source.${overallSource}`)} {...SOURCE_BADGES[overallSource]} />
      }
    >
      <Card style={styles.card}>
        <ScheduleHeading hasIqama={hasIqama} />
        {entries.map((entry) => (
          <ScheduleRow
            key={`${entry.dayOffset} ${entry.prayer}`}
            entry={entry}
            isNext={entry === nextEntry}
            hasIqama={hasIqama}
            marksCalculated={isMixed}
          />
        ))}
        {jumuahTimes.length > 0 && (
          <Column gap="xs" style={styles.jumuah}>
            <Divider />
            <Row accessible isSpread isWrapping style={styles.jumuahRow}>
              <AppText variant="label">{t('prayerName.jumuah')}</AppText>
              <AppText weight="bold">{isolateLeftToRight(joinDetails(jumuahTimes))}</AppText>
            </Row>
          </Column>
        )}
      </Card>
      {isMixed && <Note text={t('mosqueTimes.today.mixedNote')} />}
      {!hasSource('published') && <Note text={t('mosqueTimes.today.calculatedNote')} />}
      {hasSource('withheld') && <Note text={t('mosqueTimes.today.withheldNote')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  jumuah: { marginTop: SPACING.xs },
  jumuahRow: { minHeight: 40, paddingHorizontal: 10, rowGap: 0 },
});
