import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet.js';
import IconButton from '../../components/IconButton.js';
import ReviewCard from '../../components/ReviewCard.js';
import ReviewPhotos from './ReviewPhotos.js';
import { useContentActions } from './useContentActions.js';

/** A review with its photos and its menu: edit and delete for the author, else flag and block. */
export default function ReviewItem({ review, header, footer }) {
  const { t } = useTranslation();
  const { listReviewActions } = useContentActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const title = review.isOwn ? t('review.yours') : t('review.by', { name: review.authorName });
  return (
    <>
      <ReviewCard
        review={review}
        header={header}
        footer={footer}
        actions={
          <IconButton
            icon="dots-vertical"
            label={t('review.options', { title })}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      >
        <ReviewPhotos review={review} />
      </ReviewCard>
      <ActionSheet
        title={title}
        actions={listReviewActions(review)}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
