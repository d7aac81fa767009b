import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import IconButton from '../../components/IconButton.js';
import MemberText from '../../components/MemberText.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { isolateLeftToRight } from '../../utils/format.js';
import Avatar from './Avatar.js';

const ROLE_ICONS = { owner: 'storefront-outline', moderator: 'shield-account-outline' };

export default function MemberCard({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormat();
  const { displayName, email, role, createdAt, suspendedAt } = member;
  return (
    <HeaderCard>
      <Row gap="md">
        <Avatar name={displayName} />
        <Column isFlexible>
          <MemberText variant="section" color="onHeader" numberOfLines={2}>
            {displayName}
          </MemberText>
          {email && (
            <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={1}>
              {isolateLeftToRight(email)}
            </AppText>
          )}
        </Column>
        {!suspendedAt && (
          <IconButton
            icon="pencil-outline"
            variant="header"
            label={t('profile.editName')}
            onPress={() => navigation.navigate('EditName')}
          />
        )}
      </Row>
      <Row isWrapping isSpread>
        <AppText variant="secondary" color="onHeaderSecondary">
          {t('profile.memberSince', { date: formatTimestamp(createdAt, 'monthYear') })}
        </AppText>
        {role !== 'member' && (
          <Badge tone="success" icon={ROLE_ICONS[role]} label={t(`profile.role.${role}`)} />
        )}
      </Row>
    </HeaderCard>
  );
}
