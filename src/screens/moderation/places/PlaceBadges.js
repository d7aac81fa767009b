import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge.js';
import HalalBadge from '../../../components/HalalBadge.js';
import Row from '../../../components/Row.js';
import { useNow } from '../../../hooks/useNow.js';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'check' },
  closed: { tone: 'warning', icon: 'store-off-outline' },
  hidden: { tone: 'danger', icon: 'eye-off-outline' },
};

/** The status, halal status and ownership of a ModeratedPlace. */
export default function PlaceBadges({ place }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Row isWrapping>
      <Badge {...STATUS_BADGES[place.status]} label={t(`moderation.status.${place.status}`)} />
      {place.halalStatus !== 'unverified' && <HalalBadge place={place} now={now} />}
      {place.owner && (
        <Badge tone="info" icon="account-check" label={t('moderation.place.claimed')} />
      )}
    </Row>
  );
}
