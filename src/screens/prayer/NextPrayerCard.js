import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { openTab } from '../../navigation/navigationRef.js';
import { joinDetails } from '../../utils/format.js';
import { isFriday } from '../../utils/prayerSchedule.js';
import { PRAYERS } from '../../utils/prayerTimes.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import Countdown from './Countdown.js';
import PrayerProgress from './PrayerProgress.js';
import PrayerTimeStrip from './PrayerTimeStrip.js';
import { usePrayerFormat } from './usePrayerFormat.js';
import { usePrayerSchedule } from './usePrayerSchedule.js';

/** The card in Home's header. `nearestMosque` is undefined until the nearby places are known. */
export default function NextPrayerCard({ nearestMosque }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatName } = useFormat();
  const { formatTime } = usePrayerFormat();
  const { today, previousEvent, nextEvent, fastingEvent } = usePrayerSchedule();
  const hasJumuah = isFriday(today) && nearestMosque?.jumuahTimes.length > 0;
  const noteStyle = [styles.note, { borderTopColor: colors.headerControl }];

  return (
    <HeaderCard
      accessibilityHint={t('prayer.openHint')}
      onPress={() => openTab('Prayer')}
      style={styles.card}
    >
      <Column>
        <AppText variant="secondary" color="onHeaderSecondary">
          {t('prayer.next')}
        </AppText>
        <Row isSpread isWrapping style={styles.headline}>
          <Row>
            <AppText
              variant="hero"
              color="onHeader"
              maxFontSizeMultiplier={1.1}
              style={styles.hero}
            >
              {t(`prayerName.${nextEvent.prayer}`)}
            </AppText>
            <AppText
              variant="hero"
              weight="regular"
              color="onHeader"
              maxFontSizeMultiplier={1.1}
              style={styles.hero}
            >
              {formatTime(nextEvent.time)}
            </AppText>
          </Row>
          <View style={[styles.pill, { backgroundColor: colors.accent }]}>
            <Countdown time={nextEvent.time} variant="secondary" weight="bold" color="onAccent" />
          </View>
        </Row>
      </Column>
      <PrayerProgress startTime={previousEvent.time} endTime={nextEvent.time} />
      <PrayerTimeStrip date={nextEvent.date} names={PRAYERS} selectedName={nextEvent.prayer} />
      {fastingEvent && (
        <Row style={noteStyle}>
          <Icon name="star-crescent" size={18} color="sun" />
          <Countdown
            time={fastingEvent.time}
            subject={t(`prayer.fasting.${fastingEvent.prayer}`)}
            variant="label"
            color="onHeader"
            style={styles.noteText}
          />
          <AppText variant="label" weight="bold" color="onHeader">
            {formatTime(fastingEvent.time)}
          </AppText>
        </Row>
      )}
      {hasJumuah && (
        <Row style={noteStyle}>
          <Icon name="mosque" size={18} color="accent" />
          <Column isFlexible>
            <AppText variant="label" color="onHeader">
              {t('place.jumuahAt', {
                time: joinDetails(nearestMosque.jumuahTimes),
              })}
            </AppText>
            <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={1}>
              {formatName(nearestMosque)}
            </AppText>
          </Column>
        </Row>
      )}
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  headline: { rowGap: 2 },
  hero: { fontSize: 30, lineHeight: 42 },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.round },
  note: { paddingTop: SPACING.sm, borderTopWidth: 1 },
  noteText: { flex: 1 },
});
