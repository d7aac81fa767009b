import { useTranslation } from 'react-i18next';
import PointList from '../../components/PointList.js';

export default function PrivacyPromises() {
  const { t } = useTranslation();
  return (
    <PointList
      color="success"
      points={[
        { icon: 'eye-off-outline', text: t('promise.email') },
        { icon: 'shield-check-outline', text: t('promise.neverSold') },
        { icon: 'delete-outline', text: t('promise.deletion') },
      ]}
    />
  );
}
