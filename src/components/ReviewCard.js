import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat.js';
import { joinDetails } from '../utils/format.js';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Banner from './Banner.js';
import Card from './Card.js';
import Column from './Column.js';
import InitialAvatar from './InitialAvatar.js';
import Row from './Row.js';
import StarRating from './StarRating.js';
import { useTheme } from './ThemeContext.js';

/**
 * A review with the owner's reply. All other props are elements: `header` opens the card,
 * `actions` (IconButtons) stand beside the author, children (screens/reviews/ReviewPhotos) follow
 * the text, and `footer` ends the card.
 */
export default function ReviewCard({ review, header, actions, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormat();
  return (
    <Card>
      {header}
      <Row gap="md">
        <InitialAvatar name={review.authorName} />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={1}>
            {review.isOwn ? t('review.yours') : review.authorName}
          </AppText>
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
        />
      )}
      <AppText>{review.text}</AppText>
      {children}
      {review.ownerReply && (
        <Column style={[styles.reply, { backgroundColor: colors.muted }]}>
          <AppText variant="secondary" color="textSecondary">
            {t('review.ownerReply')}
          </AppText>
          <AppText>{review.ownerReply}</AppText>
        </Column>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0 },
  actions: { marginEnd: -SPACING.sm },
  reply: { padding: SPACING.md, borderRadius: RADIUS.chip },
});
