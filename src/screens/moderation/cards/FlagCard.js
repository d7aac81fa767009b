import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge.js';
import Row from '../../../components/Row.js';
import { joinDetails } from '../../../utils/format.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import ContentBody from './ContentBody.js';
import DecisionButtons from './DecisionButtons.js';
import ItemCard from './ItemCard.js';
import PlaceRow from './PlaceRow.js';

export default function FlagCard({ item: { id, review, photo, reasonCounts } }) {
  const { t } = useTranslation();
  const openDecision = useOpenDecision();
  const content = review ?? photo;
  const flag = { id, member: content.member };
  return (
    <ItemCard heading={<PlaceRow place={content.place} />}>
      <Row isWrapping>
        {Object.entries(reasonCounts).map(([reason, flagCount]) => (
          <Badge
            key={reason}
            tone="warning"
            icon="flag"
            label={joinDetails([t(`flag.reason.${reason}`), flagCount])}
          />
        ))}
      </Row>
      <ContentBody content={content} type={review ? 'review' : 'photo'} />
      <DecisionButtons
        decline={{
          label: t('moderation.button.hide'),
          onPress: () => openDecision('uphold_flag', flag),
        }}
        accept={{
          label: t('moderation.button.keep'),
          onPress: () => openDecision('dismiss_flag', flag),
        }}
      />
    </ItemCard>
  );
}
