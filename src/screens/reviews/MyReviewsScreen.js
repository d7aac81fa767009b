import { useTranslation } from 'react-i18next';
import { fetchOwnReviews } from '../../api/reviews.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import PagedList from '../../components/PagedList.js';
import Screen from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { openTab } from '../../navigation/navigationRef.js';
import PlaceLabelRow from '../contributions/PlaceLabelRow.js';
import ReviewItem from './ReviewItem.js';

export default function MyReviewsScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['ownReviews'], fetchPage: fetchOwnReviews });
  return (
    <Screen isScrollable={false} header={<Header title={t('myReviews.title')} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ReviewItem review={item} header={<PlaceLabelRow place={item.place} />} />
        )}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t('review.emptyTitle')}
            message={t('myReviews.emptyMessage')}
            action={{ label: t('contribution.findPlace'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}
