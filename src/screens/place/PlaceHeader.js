import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeDistanceMeters } from '../../../domain/distance.js';
import { WIDE_RADIUS_METERS } from '../../../domain/searchRadius.js';
import { getServerUrl } from '../../api/client.js';
import AppText from '../../components/AppText.js';
import CategoryTile from '../../components/CategoryTile.js';
import Column from '../../components/Column.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import RatingText from '../../components/RatingText.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useServices } from '../../hooks/useServices.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import { formatFullAddress } from '../../utils/placeLinks.js';
import FavouriteButton from '../contributions/FavouriteButton.js';

function chooseTitleVariant(name) {
  if (name.length > 44) return 'section';
  return name.length > 24 ? 'subtitle' : 'title';
}

/** Until `place` has loaded, `preview` gives the name and category that the list already knew. */
export default function PlaceHeader({ place, preview }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { system } = useServices();
  const { formatDistance, formatName } = useFormat();
  const userLocation = useUserLocation();
  const shownPlace = place ?? preview;
  if (!shownPlace?.category) return <Header />;

  const distanceMeters = place ? computeDistanceMeters(userLocation, place) : Infinity;
  const whereabouts =
    distanceMeters <= WIDE_RADIUS_METERS ? formatDistance(distanceMeters) : place?.city;

  // A mosque's name and icon already give its category.
  const caption =
    (place?.category === 'mosque' && place.address && isolateLeftToRight(place.address)) ||
    t(`category.${shownPlace.category}`);

  function sharePlace() {
    system.shareText(
      [formatName(place), formatFullAddress(place), getServerUrl(`/place/${place.id}`)].join('\n'),
    );
  }

  return (
    <Header
      actions={
        place && (
          <>
            <IconButton
              icon="share-variant"
              variant="header"
              label={t('placeDetail.share')}
              onPress={sharePlace}
            />
            <FavouriteButton place={place} />
          </>
        )
      }
    >
      <Row gap="md">
        <CategoryTile
          category={shownPlace.category}
          size={60}
          style={{ backgroundColor: colors.card }}
        />
        <Column isFlexible>
          <AppText
            role="heading"
            variant={chooseTitleVariant(formatName(shownPlace))}
            color="onHeader"
            maxFontSizeMultiplier={1.5}
          >
            {formatName(shownPlace)}
          </AppText>
          <Row isWrapping style={styles.details}>
            <AppText variant="secondary" color="onHeader">
              {joinDetails([caption, whereabouts])}
            </AppText>
            {place && <RatingText place={place} color="onHeader" starColor="sun" />}
          </Row>
        </Column>
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0 },
});
