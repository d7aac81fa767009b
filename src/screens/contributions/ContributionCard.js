import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import ReplyNote from '../../components/ReplyNote.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';

const STATUS_BADGES = {
  open: { tone: 'warning', icon: 'clock-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  resolved: { tone: 'success', icon: 'check' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' },
};

/** A report or suggestion with its outcome. `header` names its place. */
export default function ContributionCard({ contribution, header, children }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { status, decisionReason, createdAt } = contribution;
  return (
    <Card>
      {header}
      {children}
      <Row isSpread isWrapping>
        <Badge {...STATUS_BADGES[status]} label={t(`contribution.status.${status}`)} />
        <AppText variant="secondary" color="textSecondary">
          {formatTimestamp(createdAt)}
        </AppText>
      </Row>
      {decisionReason ? (
        <ReplyNote label={t('contribution.moderatorNote')} text={decisionReason} />
      ) : null}
    </Card>
  );
}
