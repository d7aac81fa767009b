import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge.js';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'check' },
  closed: { tone: 'warning', icon: 'store-off-outline' },
  hidden: { tone: 'danger', icon: 'eye-off-outline' },
};

export default function PlaceStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_BADGES[status]} label={t(`moderation.status.${status}`)} />;
}
