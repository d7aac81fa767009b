import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import Row from '../../components/Row.js';
import StarRating from '../../components/StarRating.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useReviewAction } from './useReviewAction.js';

/** The average and the count of a place's reviews, above the action to write one. */
export default function RatingSummary({ place }) {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const reviewAction = useReviewAction(place);
  return (
    <Card>
      {place.reviewCount > 0 && (
        <Row gap="lg">
          <AppText variant="hero">{formatRating(place.averageRating)}</AppText>
          <Column isFlexible>
            <StarRating rating={Math.round(place.averageRating)} size={20} />
            <AppText variant="secondary" color="textSecondary">
              {t('review.count', { count: place.reviewCount })}
            </AppText>
          </Column>
        </Row>
      )}
      {reviewAction && <Button variant="secondary" icon="pencil-outline" {...reviewAction} />}
    </Card>
  );
}
