import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import PagedList from '../../components/PagedList.js';
import Screen from '../../components/Screen.js';
import { usePlace } from '../../hooks/usePlace.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import RatingSummary from './RatingSummary.js';
import ReviewItem from './ReviewItem.js';
import { usePlaceReviews } from './useReviewQueries.js';

export default function PlaceReviewsScreen({ route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { data: place } = usePlace(placeId);
  const query = usePlaceReviews(placeId);
  return (
    <Screen
      isScrollable={false}
      header={<PlaceTitleHeader placeId={placeId} title={t('review.title')} />}
    >
      <PagedList
        query={query}
        header={place && <RatingSummary place={place} />}
        renderItem={({ item }) => <ReviewItem review={item} />}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
