import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekdayIndex } from '../../../domain/calendarDate.js';
import { findPublishedTimes } from '../../../domain/mosqueSchedule.js';
import {
  findEarlyIqama,
  findTimeFault,
  FRIDAY_INDEX,
  IQAMA_PRAYERS,
  TIME_NAMES_BY_KIND,
} from '../../../domain/mosqueTimes.js';
import { saveTimetableDay } from '../../api/mosqueTimes.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { parseTypedTime } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';
import PrayerTimeField from './PrayerTimeField.js';
import TimetableEditor from './TimetableEditor.js';
import { getTimeFaultMessage, getTimetableErrorMessage } from './timetableMessages.js';

function listTimeNames(kind, date) {
  const isFriday = getWeekdayIndex(date) === FRIDAY_INDEX;
  return [...TIME_NAMES_BY_KIND[kind], ...(isFriday && kind === 'iqama' ? ['jumuah'] : [])];
}

function toDayValues({ mosqueTimes }, date) {
  const start = findPublishedTimes(mosqueTimes, date, 'start');
  // A file of either kind can bring a Jumu'ah time; the form has one field for it.
  const iqama = { jumuah: start.jumuah, ...findPublishedTimes(mosqueTimes, date, 'iqama') };
  const toTexts = (times, kind) =>
    Object.fromEntries(listTimeNames(kind, date).map((name) => [name, times[name] ?? '']));
  return { start: toTexts(start, 'start'), iqama: toTexts(iqama, 'iqama') };
}

function parseTimes(texts) {
  const entries = Object.entries(texts).map(([name, text]) => [name, parseTypedTime(text)]);
  return Object.fromEntries(entries.filter(([, time]) => time));
}

function toDayTimes({ start, iqama }) {
  return { start: parseTimes(start), iqama: parseTimes(iqama) };
}

function getFieldLabel(kind, prayer, t) {
  const name = t(`prayerName.${prayer}`);
  const hasBothKinds = IQAMA_PRAYERS.includes(prayer);
  return hasBothKinds ? t(`mosqueTimes.day.field.${kind}`, { prayer: name }) : name;
}

function describeDayValues(values, t) {
  return Object.entries(values).flatMap(([kind, times]) =>
    Object.entries(times)
      .filter(([, time]) => time)
      .map(([prayer, time]) => ({ title: getFieldLabel(kind, prayer, t), subtitle: time })),
  );
}

export default function EditMosqueDayScreen({ route }) {
  const { placeId, date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function findFieldError(kind, prayer, values) {
    const times = toDayTimes(values);
    const fault = findTimeFault(times[kind], kind);
    if (fault?.prayer === prayer) return getTimeFaultMessage(fault, t);
    if (kind === 'start' || findEarlyIqama(times.start, times.iqama) !== prayer) return null;
    return getTimetableErrorMessage({ code: 'iqama_before_start', details: { prayer } }, t);
  }

  function renderField(control, kind, prayer) {
    return (
      <PrayerTimeField
        control={control}
        name={`${kind}.${prayer}`}
        prayer={prayer}
        label={getFieldLabel(kind, prayer, t)}
        hint={prayer === 'jumuah' ? t('mosqueTimes.day.jumuahHint') : undefined}
        validateTime={(_time, values) => findFieldError(kind, prayer, values)}
        style={styles.field}
      />
    );
  }

  return (
    <TimetableEditor
      placeId={placeId}
      month={date.slice(0, 7)}
      title={formatDate(date, 'weekdayDayMonth')}
      toValues={(timetable) => toDayValues(timetable, date)}
      toChanges={toDayTimes}
      describe={(timetable) => describeDayValues(toDayValues(timetable, date), t)}
      saveChanges={(body, options) => saveTimetableDay(placeId, date, body, options)}
    >
      {({ control }) => (
        <>
          <AppText color="textSecondary">{t('mosqueTimes.day.hint')}</AppText>
          <Card style={styles.card}>
            {TIME_NAMES_BY_KIND.start.map((prayer) => (
              <Row key={prayer} gap="md" style={styles.row}>
                {renderField(control, 'start', prayer)}
                {prayer === 'sunrise' ? (
                  <View style={styles.field} />
                ) : (
                  renderField(control, 'iqama', prayer)
                )}
              </Row>
            ))}
            {listTimeNames('iqama', date).includes('jumuah') && (
              <Row>{renderField(control, 'iqama', 'jumuah')}</Row>
            )}
          </Card>
        </>
      )}
    </TimetableEditor>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { alignItems: 'flex-start' },
  field: { flex: 1, minWidth: 0 },
});
