import { useTranslation } from 'react-i18next';
import { describeOpenStatus } from '../utils/openStatusText.js';
import Badge from './Badge.js';

export default function OpenStatusBadge({ place, now }) {
  const { t } = useTranslation();
  return <Badge {...describeOpenStatus(place, now, t)} />;
}
