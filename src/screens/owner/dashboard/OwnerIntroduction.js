import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState.js';
import PointList from '../../../components/PointList.js';
import { openTab } from '../../../navigation/navigationRef.js';

const BENEFIT_ICONS = {
  listing: 'clock-edit-outline',
  reviews: 'message-reply-text-outline',
  mosque: 'mosque',
};

/** The dashboard of a member who has neither a place nor a claim. */
export default function OwnerIntroduction() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="storefront-outline"
        title={t('owner.dashboard.emptyTitle')}
        message={t('owner.dashboard.emptyMessage')}
        action={{
          icon: 'magnify',
          label: t('owner.dashboard.findPlace'),
          onPress: () => openTab('Search'),
        }}
      />
      <PointList
        color="primary"
        points={Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => ({
          icon,
          text: t(`owner.benefit.${benefit}`),
        }))}
      />
    </>
  );
}
