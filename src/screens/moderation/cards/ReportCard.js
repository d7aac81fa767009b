import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { joinDetails } from '../../../utils/format.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import ContactChips from './ContactChips.js';
import DecisionButtons from './DecisionButtons.js';
import ItemCard from './ItemCard.js';
import MemberRow from './MemberRow.js';
import PlaceRow from './PlaceRow.js';
import Quote from './Quote.js';

const EFFECTS_BY_REASON = { closed: 'close_place', not_halal: 'uphold_not_halal' };

export default function ReportCard({ item: group }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const openDecision = useOpenDecision();
  const { place, reason, isUrgent } = group;
  const reasonLabel = t(`report.reason.${reason}`);
  const subject = joinDetails([formatName(place), reasonLabel]);
  const effect = EFFECTS_BY_REASON[reason];
  return (
    <ItemCard heading={<PlaceRow place={place} />} stripeColor={isUrgent ? 'danger' : undefined}>
      <Row isWrapping>
        <AppText variant="section">{reasonLabel}</AppText>
        {isUrgent && <Badge tone="danger" icon="alert" label={t('moderation.report.urgent')} />}
        <Badge label={t('moderation.report.count', { total: group.reportCount })} />
      </Row>
      {group.reports.map((report) => (
        <Column key={report.id} gap="sm">
          <MemberRow member={report.member} sentAt={report.createdAt} />
          <Quote text={report.note} />
        </Column>
      ))}
      <ContactChips place={place} />
      <DecisionButtons
        isOwn={group.isOwn}
        decline={{
          variant: 'secondary',
          label: t('moderation.button.dismiss'),
          onPress: () => openDecision('dismiss_report', group, { subject }),
        }}
        accept={{
          label: t('moderation.button.uphold'),
          onPress: () => openDecision('uphold_report', group, { subject, effect }),
        }}
      />
    </ItemCard>
  );
}
