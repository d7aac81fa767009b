import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat.js';
import { joinDetails } from '../utils/format.js';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Banner from './Banner.js';
import Card from './Card.js';
import Column from './Column.js';
import InitialAvatar from './InitialAvatar.js';
import MemberText from './MemberText.js';
import ReplyNote from './ReplyNote.js';
import Row from './Row.js';
import StarRating from './StarRating.js';

/**
 * A review with the owner's reply. All other props are elements: `header` opens the card,
 * `actions` (IconButtons) stand beside the author, children (screens/reviews/ReviewPhotos) follow
 * the text, and `footer` ends the card.
 */
export default function ReviewCard({ review, header, actions, footer, children }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  return (
    <Card>
      {header}
      <Row gap="md">
        <InitialAvatar name={review.authorName} />
        <Column isFlexible>
          <MemberText variant="label" numberOfLines={1}>
            {review.isOwn ? t('review.yours') : review.authorName}
          </MemberText>
          <Row isWrapping style={styles.details}>
            <StarRating rating={review.rating} />
            <AppText variant="secondary" color="textSecondary">
              {joinDetails([
                formatTimestamp(review.createdAt),
                review.editedAt && t('review.edited'),
              ])}
            </AppText>
          </Row>
        </Column>
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </Row>
      {review.status === 'hidden' && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('review.hidden')}
          message={review.hiddenReason}
          isMemberText
        />
      )}
      <MemberText>{review.text}</MemberText>
      {children}
      {review.ownerReply && <ReplyNote label={t('review.ownerReply')} text={review.ownerReply} />}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0 },
  actions: { marginEnd: -SPACING.sm },
});
