import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../domain/limits.js';
import { saveJumuahTimes } from '../../api/mosqueTimes.js';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import { parseTypedTime } from '../../utils/format.js';
import { SPACING } from '../../utils/theme.js';
import PrayerTimeField from './PrayerTimeField.js';
import TimetableEditor from './TimetableEditor.js';

const SLOT_INDEXES = Array.from({ length: LIMITS.jumuahTimeCount }, (_value, index) => index);

function toJumuahValues({ jumuahTimes }) {
  return { times: SLOT_INDEXES.map((index) => jumuahTimes[index] ?? '') };
}

function toJumuahTimes({ times }) {
  return { jumuahTimes: times.map(parseTypedTime).filter(Boolean) };
}

function describeJumuahTimes({ jumuahTimes }, t) {
  return jumuahTimes.map((time, index) => ({
    title: t('mosqueTimes.jumuah.field', { number: index + 1 }),
    subtitle: time,
  }));
}

export default function EditJumuahTimesScreen({ route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  return (
    <TimetableEditor
      placeId={placeId}
      title={t('mosqueTimes.jumuah.title')}
      toValues={toJumuahValues}
      toChanges={toJumuahTimes}
      describe={(timetable) => describeJumuahTimes(timetable, t)}
      saveChanges={(body, options) => saveJumuahTimes(placeId, body, options)}
    >
      {({ control }) => (
        <>
          <Card style={styles.card}>
            <ListRow
              leading={<IconTile icon="mosque" color="success" />}
              title={t('mosqueTimes.jumuah.heading')}
              subtitle={t('mosqueTimes.jumuah.hint')}
            />
            {SLOT_INDEXES.map((index) => (
              <PrayerTimeField
                key={index}
                control={control}
                name={`times.${index}`}
                prayer="jumuah"
                label={t('mosqueTimes.jumuah.field', { number: index + 1 })}
                validateTime={(time, { times }) =>
                  times.map(parseTypedTime).indexOf(time) < index
                    ? t('mosqueTimes.jumuah.duplicate')
                    : null
                }
              />
            ))}
          </Card>
          <Banner icon="clock-outline" message={t('mosqueTimes.jumuah.clockChange')} />
        </>
      )}
    </TimetableEditor>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.sm },
});
