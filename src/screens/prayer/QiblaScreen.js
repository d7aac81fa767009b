import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { computeDistanceMeters } from '../../../domain/distance.js';
import AppText from '../../components/AppText.js';
import BackButton from '../../components/BackButton.js';
import Column from '../../components/Column.js';
import GradientBackground from '../../components/GradientBackground.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import { computeQiblaBearing, KAABA } from '../../utils/qibla.js';
import { SPACING } from '../../utils/theme.js';
import QiblaCompass from './QiblaCompass.js';

export default function QiblaScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const insets = useSafeAreaInsets();
  const location = useUserLocation();
  const bearing = computeQiblaBearing(location);
  const kilometers = Math.round(computeDistanceMeters(location, KAABA) / 1000);

  return (
    <GradientBackground style={[styles.screen, { paddingTop: insets.top + SPACING.sm }]}>
      <Row gap="md" style={styles.bar}>
        <BackButton />
        <Column isFlexible>
          <AppText role="heading" variant="subtitle" color="onHeader" maxFontSizeMultiplier={1.4}>
            {t('qibla.title')}
          </AppText>
          <AppText variant="secondary" color="onHeaderSecondary">
            {t('qibla.distance', { distance: formatNumber(kilometers) })}
          </AppText>
        </Column>
      </Row>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      >
        <Column>
          <AppText color="onHeader" isCentered maxFontSizeMultiplier={1.2} style={styles.bearing}>
            {isolateLeftToRight(`${Math.round(bearing) % 360}°`)}
          </AppText>
          <AppText color="onHeaderSecondary" isCentered>
            {joinDetails([t('qibla.fromNorth'), location.name])}
          </AppText>
        </Column>
        <QiblaCompass bearing={bearing} />
      </ScrollView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  bearing: { fontSize: 56, lineHeight: 68 },
});
