import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import ClaimProof from './ClaimProof.js';
import ContactChips from './ContactChips.js';
import DecisionButtons from './DecisionButtons.js';
import ItemCard from './ItemCard.js';
import MemberRow from './MemberRow.js';
import PlaceRow from './PlaceRow.js';

export default function ClaimCard({ item: claim }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const openDecision = useOpenDecision();
  const { place, member } = claim;
  const subject = joinDetails([formatName(place), member.displayName]);
  return (
    <ItemCard heading={<PlaceRow place={place} />}>
      <MemberRow member={member} sentAt={claim.createdAt} detail={t(`owner.role.${claim.role}`)} />
      <ClaimProof claim={claim} />
      <ContactChips place={place} />
      {claim.hasReviewed && <Banner tone="warning" message={t('moderation.claim.hasReviewed')} />}
      <DecisionButtons
        isOwn={claim.isOwn}
        decline={{ onPress: () => openDecision('reject_claim', claim, { subject }) }}
        accept={{ onPress: () => openDecision('approve_claim', claim, { subject }) }}
      />
    </ItemCard>
  );
}
