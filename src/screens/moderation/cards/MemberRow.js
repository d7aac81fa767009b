import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/ActionSheet.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import IconButton from '../../../components/IconButton.js';
import InitialAvatar from '../../../components/InitialAvatar.js';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useMember } from '../../../stores/sessionStore.js';
import { joinDetails } from '../../../utils/format.js';
import { ACTIONS } from '../decisions/actions.js';
import { useOpenDecision } from '../decisions/useDecision.js';

/** Who sent an item and when, with a menu to suspend them. `member` is null for a deleted account. */
export default function MemberRow({ member, sentAt, detail }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const moderator = useMember();
  const openDecision = useOpenDecision();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const name = member?.displayName ?? t('moderation.member.deleted');
  const action = member?.isSuspended ? 'lift_suspension' : 'suspend_member';

  return (
    <Row gap="md">
      <InitialAvatar name={name} />
      <Column isFlexible>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([
            member?.isSuspended && t('moderation.member.suspended'),
            detail,
            formatTimestamp(sentAt),
          ])}
        </AppText>
      </Column>
      {member && member.id !== moderator?.id && (
        <>
          <IconButton
            icon="dots-vertical"
            label={t('review.options', { title: name })}
            onPress={() => setIsMenuVisible(true)}
          />
          <ActionSheet
            title={t('moderation.member.menuTitle', {
              name,
              date: formatTimestamp(member.createdAt),
            })}
            actions={[
              {
                icon: ACTIONS[action].icon,
                label: t(`moderation.action.${action}`),
                isDestructive: ACTIONS[action].isDestructive,
                onPress: () => openDecision(action, { id: member.id, member }),
              },
            ]}
            isVisible={isMenuVisible}
            onClose={() => setIsMenuVisible(false)}
          />
        </>
      )}
    </Row>
  );
}
