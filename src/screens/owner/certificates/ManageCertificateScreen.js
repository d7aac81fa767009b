import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../../../domain/timeZones.js';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import { useNow } from '../../../hooks/useNow.js';
import PlaceTitleHeader from '../../place/PlaceTitleHeader.js';
import { useListing } from '../useListing.js';
import CertificateCard from './CertificateCard.js';
import CertificateImage from './CertificateImage.js';
import { getCertificateState } from './certificateState.js';

export default function ManageCertificateScreen({ navigation, route }) {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const query = useListing(placeId);
  const openForm = () => navigation.navigate('SubmitCertificate', { placeId });

  function renderCertificates({ certificates, timeZone }) {
    if (certificates.length === 0) {
      return (
        <EmptyState
          icon="certificate-outline"
          title={t('owner.certificate.emptyTitle')}
          message={t('owner.certificate.emptyMessage')}
          action={{ icon: 'plus', label: t('owner.certificate.add'), onPress: openForm }}
        />
      );
    }
    const today = getLocalTime(now, timeZone).date;
    return (
      <>
        <Banner message={t('owner.certificate.verificationNote')} />
        {certificates.map((certificate) => (
          <CertificateCard
            key={certificate.id}
            certificate={certificate}
            state={getCertificateState(certificate, today)}
          >
            {certificate.imageKey && (
              <CertificateImage imageKey={certificate.imageKey} aspectRatio={2} />
            )}
          </CertificateCard>
        ))}
      </>
    );
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={<PlaceTitleHeader placeId={placeId} title={t('owner.section.certificate')} />}
      footer={
        query.data?.certificates.length > 0 && (
          <Button label={t('owner.certificate.replace')} onPress={openForm} />
        )
      }
    >
      <QueryView query={query} skeletonRowCount={2}>
        {renderCertificates}
      </QueryView>
    </Screen>
  );
}
