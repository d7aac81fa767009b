import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../../../domain/timeZones.js';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Banner from '../../../components/Banner.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import DecisionButtons from './DecisionButtons.js';
import ImagePreview from './ImagePreview.js';
import ItemCard from './ItemCard.js';
import MemberRow from './MemberRow.js';
import PlaceRow from './PlaceRow.js';

export default function CertificateCard({ item: certificate }) {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormat();
  const now = useNow();
  const openDecision = useOpenDecision();
  const { place, validUntil, currentValidUntil, imageKey } = certificate;
  const isExpired = validUntil < getLocalTime(now, certificate.timeZone).date;
  const subject = formatName(place);

  return (
    <ItemCard heading={<PlaceRow place={place} />}>
      <MemberRow member={certificate.member} sentAt={certificate.createdAt} />
      {imageKey ? (
        <ImagePreview mediaKey={imageKey} label={t('owner.certificate.photo')} />
      ) : (
        <Banner tone="warning" message={t('moderation.fileMissing')} />
      )}
      <Column gap="xs">
        <AppText variant="section">{certificate.issuer}</AppText>
        <Row isWrapping>
          <Badge
            tone="info"
            icon="calendar-blank-outline"
            label={t('owner.certificate.validUntilDate', { date: formatDate(validUntil) })}
          />
          {isExpired && <Badge tone="danger" label={t('owner.certificateState.expired')} />}
        </Row>
        {currentValidUntil && (
          <AppText variant="secondary" color="textSecondary">
            {t('moderation.certificate.replaces', { date: formatDate(currentValidUntil) })}
          </AppText>
        )}
      </Column>
      {certificate.isReportedNotHalal && (
        <Banner tone="warning" message={t('moderation.certificate.reported')} />
      )}
      <DecisionButtons
        isOwn={certificate.isOwn}
        decline={{ onPress: () => openDecision('reject_certificate', certificate, { subject }) }}
        accept={
          !isExpired && {
            label: t('moderation.button.verify'),
            onPress: () => openDecision('verify_certificate', certificate, { subject }),
          }
        }
      />
    </ItemCard>
  );
}
