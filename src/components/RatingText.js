import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat.js';
import { isolateLeftToRight } from '../utils/format.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** A star with the average and the review count, or nothing for a place without reviews. */
export default function RatingText({ place, color = 'textSecondary', starColor = 'rating' }) {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  if (place.reviewCount === 0) return null;

  const rating = formatRating(place.averageRating);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('place.rating', { rating, total: place.reviewCount })}
    >
      <Icon name="star" size={14} color={starColor} />
      <AppText variant="secondary" color={color}>
        {isolateLeftToRight(`${rating} (${place.reviewCount})`)}
      </AppText>
    </Row>
  );
}
