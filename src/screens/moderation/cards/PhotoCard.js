import { useTranslation } from 'react-i18next';
import { useDecision, useOpenDecision } from '../decisions/useDecision.js';
import ContentBody from './ContentBody.js';
import DecisionButtons from './DecisionButtons.js';
import ItemCard from './ItemCard.js';
import PlaceRow from './PlaceRow.js';

/** Approval takes one tap, since most photos pass and hiding undoes it. */
export default function PhotoCard({ item: photo }) {
  const { t } = useTranslation();
  const openDecision = useOpenDecision();
  const approval = useDecision('approve_photo', { showsErrorToast: true });
  return (
    <ItemCard heading={<PlaceRow place={photo.place} />}>
      <ContentBody content={photo} type="photo" />
      <DecisionButtons
        decline={{ onPress: () => openDecision('reject_photo', photo) }}
        accept={{
          isLoading: approval.isPending,
          onPress: () =>
            approval.submit({ id: photo.id, reason: t('moderation.reason.followsRules') }),
        }}
      />
    </ItemCard>
  );
}
