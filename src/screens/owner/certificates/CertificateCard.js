import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Banner from '../../../components/Banner.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../hooks/useFormat.js';

const STATE_STYLES = {
  verified: { tone: 'success', icon: 'check-decagram' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  rejected: { tone: 'danger', icon: 'close-octagon-outline' },
  revoked: { tone: 'danger', icon: 'close-octagon-outline' },
};

/** `state` comes from getCertificateState. */
export default function CertificateCard({ certificate, state, children }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { tone, icon } = STATE_STYLES[state];
  return (
    <Card stripeColor={tone}>
      <Row gap="md">
        <IconTile icon={icon} color={tone} />
        <Column isFlexible>
          <AppText variant="section">{certificate.issuer}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('owner.certificate.validUntilDate', { date: formatDate(certificate.validUntil) })}
          </AppText>
        </Column>
      </Row>
      <Row>
        <Badge tone={tone} label={t(`owner.certificateState.${state}`)} />
      </Row>
      {certificate.decisionReason ? (
        <Banner tone="danger" message={certificate.decisionReason} isMemberText />
      ) : null}
      {children}
    </Card>
  );
}
