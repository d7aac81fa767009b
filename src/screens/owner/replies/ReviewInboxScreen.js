import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPlaceReviews } from '../../../api/reviews.js';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import PagedList from '../../../components/PagedList.js';
import Screen from '../../../components/Screen.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import PlaceTitleHeader from '../../place/PlaceTitleHeader.js';
import ReviewItem from '../../reviews/ReviewItem.js';

export default function ReviewInboxScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const [unanswered, setUnanswered] = useState(route.params.unanswered ?? false);
  const query = usePagedQuery({
    queryKey: ['reviewInbox', placeId, unanswered],
    fetchPage: (page) => fetchPlaceReviews(placeId, { unanswered, ...page }),
    staleTime: 0,
  });

  function renderReview({ item: review }) {
    const replyButton = (
      <Button
        variant={review.ownerReply ? 'text' : 'secondary'}
        icon={review.ownerReply ? 'pencil-outline' : 'reply'}
        label={review.ownerReply ? t('owner.reply.edit') : t('owner.reply.write')}
        onPress={() => navigation.navigate('ReplyToReview', { review })}
      />
    );
    const footer = (
      <>
        {review.replyRemovalReason ? (
          <Banner
            tone="warning"
            icon="message-off-outline"
            title={t('moderation.done.remove_reply')}
            message={review.replyRemovalReason}
            isMemberText
          />
        ) : null}
        {replyButton}
      </>
    );
    return <ReviewItem review={review} footer={footer} />;
  }

  const emptyState = unanswered ? (
    <EmptyState
      icon="check-all"
      title={t('owner.inbox.answeredTitle')}
      message={t('owner.inbox.answeredMessage')}
      action={{ label: t('owner.inbox.showAll'), onPress: () => setUnanswered(false) }}
    />
  ) : (
    <EmptyState
      icon="message-star-outline"
      title={t('review.emptyTitle')}
      message={t('owner.inbox.emptyMessage')}
      action={{
        label: t('owner.manage.viewPage'),
        onPress: () => navigation.navigate('PlaceDetail', { placeId }),
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <PlaceTitleHeader placeId={placeId} title={t('owner.section.reviews')}>
          <SegmentedControl
            variant="header"
            label={t('owner.section.reviews')}
            options={[
              { value: false, label: t('owner.inbox.all') },
              { value: true, label: t('owner.inbox.unanswered') },
            ]}
            value={unanswered}
            onChange={setUnanswered}
          />
        </PlaceTitleHeader>
      }
    >
      <PagedList query={query} renderItem={renderReview} emptyState={emptyState} />
    </Screen>
  );
}
