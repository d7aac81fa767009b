import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState.js';
import IconTile from '../../../components/IconTile.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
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
      <ListCard>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            leading={<IconTile icon={icon} size={36} />}
            title={t(`owner.benefit.${benefit}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
