import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Section from '../../components/Section.js';
import SkeletonList from '../../components/SkeletonList.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import ReviewItem from './ReviewItem.js';
import SectionNote from './SectionNote.js';
import { useReviewAction } from './useReviewAction.js';
import { useOwnReview, usePlaceReviews } from './useReviewQueries.js';

const PREVIEW_COUNT = 3;

export default function ReviewsSection({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { items, error, refetch } = usePlaceReviews(place.id);
  const ownReview = useOwnReview(place.id);
  const reviewAction = useReviewAction(place);

  function renderPlaceholder() {
    if (items || place.reviewCount === 0) {
      const message = reviewAction && t('review.emptyMessage');
      return <SectionNote icon="star-outline" title={t('review.emptyTitle')} message={message} />;
    }
    if (isOffline) return <SectionNote icon="cloud-off-outline" title={t('review.offline')} />;
    return error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonList rowCount={1} />;
  }

  const otherReviews = items?.filter((review) => review.id !== ownReview?.id) ?? [];
  const reviews = ownReview ? [ownReview, ...otherReviews] : otherReviews;
  return (
    <Section title={t('review.title')} action={reviewAction}>
      {reviews.length === 0 && renderPlaceholder()}
      {reviews.slice(0, PREVIEW_COUNT).map((review) => (
        <ReviewItem key={review.id} review={review} />
      ))}
      {reviews.length > PREVIEW_COUNT && (
        <Button
          variant="secondary"
          label={t('review.seeAll', { total: place.reviewCount })}
          onPress={() => navigation.navigate('PlaceReviews', { placeId: place.id })}
        />
      )}
    </Section>
  );
}
