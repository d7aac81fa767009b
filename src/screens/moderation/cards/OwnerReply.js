import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { ACTIONS } from '../decisions/actions.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import Quote from './Quote.js';

/** The reply to a ModeratedReview, which can be removed without hiding the review. */
export default function OwnerReply({ review: { id, place, ownerReply } }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const openDecision = useOpenDecision();
  const params = { subject: formatName(place), fields: { replyText: ownerReply } };
  return (
    <Column>
      <Quote label={t('review.ownerReply')} text={ownerReply} />
      <Button
        variant="text"
        icon={ACTIONS.remove_reply.icon}
        label={t('moderation.action.remove_reply')}
        onPress={() => openDecision('remove_reply', { id }, params)}
      />
    </Column>
  );
}
