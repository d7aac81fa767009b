import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import OfflineBanner from '../savedCity/OfflineBanner.js';

/** Says how far the pins can be trusted, and offers to search the area in view. */
export default function MapStatus({ mapPlaces, hasMoved, onSearchArea }) {
  const { t } = useTranslation();
  const { places, isSavedCopy, isTruncated, isLoading, error, refetch } = mapPlaces;
  if (isSavedCopy) return <OfflineBanner />;
  if (error && !hasMoved) return <ErrorBanner error={error} onRetry={refetch} />;

  return (
    <>
      {(hasMoved || isLoading) && (
        <Button
          icon="magnify"
          label={t('map.searchArea')}
          isLoading={isLoading}
          onPress={onSearchArea}
          style={styles.button}
        />
      )}
      {isTruncated && !isLoading && (
        <Banner tone="warning" message={t('map.truncated', { total: places.length })} />
      )}
      {places.length === 0 && !isLoading && !hasMoved && <Banner message={t('map.empty')} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.round },
});
