import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import { usePlace } from '../../../hooks/usePlace.js';
import { openSignIn } from '../../../navigation/signInFlow.js';
import { useMember } from '../../../stores/sessionStore.js';
import PlaceHeaderCard from '../PlaceHeaderCard.js';
import CertificateCard from './CertificateCard.js';
import CertificateImage from './CertificateImage.js';

/** A place's verified certificate. Its photo is for members only. */
export default function CertificateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const member = useMember();
  const query = usePlace(route.params.placeId);

  function renderPhoto(imageKey) {
    if (member) return <CertificateImage imageKey={imageKey} aspectRatio={1} />;
    return (
      <Button
        variant="secondary"
        icon="lock-outline"
        label={t('owner.certificate.signIn')}
        onPress={openSignIn}
      />
    );
  }

  function renderCertificate({ certificate }) {
    if (!certificate) {
      return (
        <EmptyState
          icon="certificate-outline"
          tone="info"
          title={t('owner.certificate.noneTitle')}
          message={t('owner.certificate.noneMessage')}
          action={{ label: t('owner.certificate.backToPlace'), onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <CertificateCard certificate={certificate} state="verified">
          {certificate.imageKey && renderPhoto(certificate.imageKey)}
        </CertificateCard>
        <Banner icon="shield-check-outline" message={t('owner.certificate.explanation')} />
      </>
    );
  }

  return (
    <Screen
      isHeaderScrolling
      compactTitle={t('owner.section.certificate')}
      header={
        <Header title={t('owner.section.certificate')}>
          {query.data && <PlaceHeaderCard place={query.data} />}
        </Header>
      }
    >
      <QueryView query={query} skeletonRowCount={2}>
        {renderCertificate}
      </QueryView>
    </Screen>
  );
}
