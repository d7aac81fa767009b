import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import IconTile from '../../../components/IconTile.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';

/** Takes the place of the claim form in every `state` but 'available'. */
export default function ClaimOutcome({ placeId, state, claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormat();

  if (state === 'owned') {
    return (
      <EmptyState
        icon="check-decagram-outline"
        title={t('owner.claim.ownedTitle')}
        message={t('owner.claim.ownedMessage')}
        action={{
          label: t('owner.manage.title'),
          onPress: () => navigation.replace('ManagePlace', { placeId }),
        }}
      />
    );
  }

  if (state === 'pending') {
    return (
      <>
        <EmptyState
          icon="timer-sand"
          tone="warning"
          title={t('owner.claim.pendingTitle')}
          message={t('owner.claim.pendingMessage')}
        />
        <ListCard>
          <ListRow
            leading={<IconTile icon="check" color="success" size={36} />}
            title={t('owner.claim.sentStep')}
            subtitle={joinDetails([
              t(`owner.role.${claim.role}`),
              formatTimestamp(claim.createdAt),
            ])}
          />
          <ListRow
            leading={<IconTile icon="file-search-outline" color="warning" size={36} />}
            title={t('owner.claim.checkStep')}
          />
          <ListRow
            leading={<IconTile icon="key-outline" color="textSecondary" size={36} />}
            title={t('owner.claim.manageStep')}
          />
        </ListCard>
        <Button
          variant="secondary"
          label={t('owner.claim.openDashboard')}
          onPress={() => navigation.popTo('OwnerDashboard')}
        />
      </>
    );
  }

  const isOwned = state === 'owned_by_other';
  return (
    <>
      {claim?.status === 'rejected' && (
        <Banner
          tone="danger"
          title={t('owner.claim.rejectedTitle')}
          message={claim.decisionReason}
          isMemberText
        />
      )}
      <EmptyState
        icon={isOwned ? 'account-check-outline' : 'account-clock-outline'}
        tone="info"
        title={isOwned ? t('owner.claim.takenTitle') : t('owner.claim.otherPendingTitle')}
        message={isOwned ? t('owner.claim.takenMessage') : t('owner.claim.otherPendingMessage')}
        action={{
          label: t('owner.claim.report'),
          onPress: () => navigation.replace('ReportPlace', { placeId }),
        }}
      />
    </>
  );
}
