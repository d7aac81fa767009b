import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../../domain/calendarDate.js';
import AppText from '../../components/AppText.js';
import HeaderCard from '../../components/HeaderCard.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

/** Says in the header how far the published start times run. */
export default function CoverageCard({ today, coverage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { publishedUntil, lastDate, dayCount } = coverage;
  const runDayCount = publishedUntil ? countDaysBetween(today, publishedUntil) + 1 : 0;
  const laterDayCount = dayCount - runDayCount;

  return (
    <HeaderCard style={styles.card}>
      <AppText variant="secondary" color="onHeaderSecondary">
        {t(publishedUntil ? 'mosqueTimes.coverage.until' : 'mosqueTimes.coverage.calculated')}
      </AppText>
      <Row isSpread isWrapping>
        <AppText variant="title" color="onHeader" maxFontSizeMultiplier={1.3}>
          {publishedUntil ? formatDate(publishedUntil) : t('mosqueTimes.coverage.none')}
        </AppText>
        {publishedUntil && (
          <View style={[styles.pill, { backgroundColor: colors.accent }]}>
            <AppText variant="secondary" weight="bold" color="onAccent">
              {t('mosqueTimes.dayCount', { count: runDayCount })}
            </AppText>
          </View>
        )}
      </Row>
      {laterDayCount > 0 && (
        <AppText variant="secondary" color="onHeaderSecondary">
          {t('mosqueTimes.coverage.later', { total: laterDayCount, date: formatDate(lastDate) })}
        </AppText>
      )}
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.round },
});
