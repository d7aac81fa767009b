import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import { ACTIONS } from '../decisions/actions.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import ContentBody from './ContentBody.js';
import ItemCard from './ItemCard.js';

/** A visible or hidden review or photo, by `type`, with the button that reverses that. */
export default function ContentCard({ item: content, type }) {
  const { t } = useTranslation();
  const openDecision = useOpenDecision();
  const isHidden = content.status === 'hidden';
  const action = isHidden ? `restore_${type}` : `hide_${type}`;
  return (
    <ItemCard>
      <ContentBody content={content} type={type} />
      {isHidden && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('review.hidden')}
          message={content.hiddenReason}
          isMemberText
        />
      )}
      <Button
        variant="secondary"
        icon={ACTIONS[action].icon}
        label={t(`moderation.action.${action}`)}
        onPress={() => openDecision(action, content)}
      />
    </ItemCard>
  );
}
