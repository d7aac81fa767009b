import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLocalTime } from '../../../domain/timeZones.js';
import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import Row from '../../components/Row.js';
import Section from '../../components/Section.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { useSavedPrayerTimesStore } from '../../stores/savedCityStore.js';
import { PRAYERS } from '../../utils/prayerTimes.js';
import { SPACING } from '../../utils/theme.js';

function TableRow({ cells, color }) {
  return (
    <Row accessible style={styles.row}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="badge"
          color={index === 0 ? 'textSecondary' : color}
          isCentered={index > 0}
          maxFontSizeMultiplier={1.2}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

export default function SavedPrayerTimes() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useUserLocation();
  const days = useSavedPrayerTimesStore((state) => state.days);
  return (
    <Section title={t('savedCity.prayerTimes')}>
      <AppText variant="secondary" color="textSecondary">
        {t('savedCity.prayerTimesNote')}
      </AppText>
      <ListCard style={styles.table}>
        <TableRow
          cells={['', ...PRAYERS.map((prayer) => t(`prayerName.${prayer}`))]}
          color="textSecondary"
        />
        {days.map((day) => (
          <TableRow
            key={day.date}
            cells={[
              formatDate(day.date, 'short'),
              ...PRAYERS.map((prayer) => getLocalTime(new Date(day[prayer]), timeZone).time),
            ]}
            color="text"
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SPACING.md },
  row: { gap: 0, paddingVertical: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: 0, fontSize: 11 },
});
