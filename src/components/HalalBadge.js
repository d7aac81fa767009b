import { useTranslation } from 'react-i18next';
import { getHalalStatus } from '../../domain/halalStatus.js';
import { getLocalTime } from '../../domain/timeZones.js';
import Badge from './Badge.js';

/** Evaluates the status at `now`, since a stored place can outlive its certificate. */
export default function HalalBadge({ place, now }) {
  const { t } = useTranslation();
  const halalStatus = getHalalStatus(place, getLocalTime(now, place.timeZone).date);
  if (halalStatus === 'certified')
    return <Badge tone="solid" icon="check-decagram" label={t('halal.certified')} />;
  if (halalStatus === 'community_confirmed') {
    return (
      <Badge
        tone="info"
        icon="account-group"
        label={t('halal.confirmedBy', { total: place.confirmationCount })}
      />
    );
  }
  return halalStatus && <Badge tone="outline" label={t('halal.unverified')} />;
}
