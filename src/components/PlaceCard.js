import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SERVICE_CATEGORIES } from '../../domain/categories.js';
import { useFormat } from '../hooks/useFormat.js';
import { useNow } from '../hooks/useNow.js';
import { isolateLeftToRight, joinDetails } from '../utils/format.js';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Badge from './Badge.js';
import Card from './Card.js';
import CategoryTile from './CategoryTile.js';
import Column from './Column.js';
import HalalBadge from './HalalBadge.js';
import OpenStatusBadge from './OpenStatusBadge.js';
import RatingText from './RatingText.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';

const FEATURE_BADGE_COUNT = 2;
const SHOWN_FIELDS = [
  'id',
  'name',
  'nameAr',
  'category',
  'address',
  'status',
  'hours',
  'languages',
  'facilities',
  'jumuahTimes',
  'certifiedUntil',
  'confirmationCount',
  'reviewCount',
  'averageRating',
  'distanceMeters',
];

function listFeatureLabels(place, t) {
  if (place.category === 'mosque')
    return place.facilities.map((facility) => t(`facility.${facility}`));
  if (!SERVICE_CATEGORIES.includes(place.category)) return [];
  return place.languages.map((language) => t(`language.${language}`, language));
}

/** A PlaceSummary in a list. `caption` replaces the category name. */
function PlaceCard({ place, caption, onPress }) {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const { formatDistance, formatName } = useFormat();
  const now = useNow();
  const featureLabels = listFeatureLabels(place, t).slice(0, FEATURE_BADGE_COUNT);
  // Few mosques list hours, so their facilities say more than "Hours unknown" does.
  const hasOpenStatus =
    place.category !== 'mosque' ||
    place.hours !== null ||
    place.status === 'closed' ||
    featureLabels.length === 0;
  const jumuahLabel =
    place.jumuahTimes.length > 0 &&
    t('place.jumuahAt', { time: isolateLeftToRight(place.jumuahTimes.join(', ')) });

  return (
    <Card
      stripeColor={categoryColors[place.category]}
      onPress={() => onPress(place)}
      style={styles.card}
    >
      <CategoryTile category={place.category} />
      <Column isFlexible>
        <Row style={styles.titleRow}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {formatName(place)}
          </AppText>
          {place.distanceMeters !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {formatDistance(place.distanceMeters)}
            </AppText>
          )}
        </Row>
        <Row>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.caption}
          >
            {joinDetails([
              caption ?? t(`category.${place.category}`),
              jumuahLabel || (place.reviewCount === 0 && place.address),
            ])}
          </AppText>
          {!jumuahLabel && <RatingText place={place} />}
        </Row>
        <Row isWrapping style={styles.badges}>
          {hasOpenStatus && <OpenStatusBadge place={place} now={now} />}
          <HalalBadge place={place} now={now} />
          {featureLabels.map((label) => (
            <Badge key={label} tone="outline" label={label} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

// Each search returns new objects, so rows are compared by what they show.
function arePropsEqual(previous, next) {
  return (
    previous.caption === next.caption &&
    previous.onPress === next.onPress &&
    (previous.place === next.place ||
      SHOWN_FIELDS.every(
        (field) => JSON.stringify(previous.place[field]) === JSON.stringify(next.place[field]),
      ))
  );
}

export default memo(PlaceCard, arePropsEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  titleRow: { alignItems: 'baseline' },
  name: { flex: 1, fontSize: 16 },
  caption: { flexShrink: 1 },
  badges: { gap: 6, marginTop: 6 },
});
