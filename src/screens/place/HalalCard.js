import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import ConfirmHalalRow from '../contributions/ConfirmHalalRow.js';

const APPEARANCES = {
  certified: { icon: 'check-decagram', color: 'success' },
  community_confirmed: { icon: 'account-group', color: 'info' },
  unverified: { icon: 'help-circle-outline', color: 'textSecondary' },
};

export default function HalalCard({ place }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { halalStatus, halalListing, certificate } = place;

  function describeStatus() {
    if (certificate)
      return t('placeDetail.certificate', {
        issuer: certificate.issuer,
        date: formatDate(certificate.validUntil),
      });
    if (halalListing) return t(`placeDetail.listing.${halalListing}`);
    return halalStatus === 'unverified'
      ? t('placeDetail.askStaff')
      : t('placeDetail.noCertificate');
  }

  const openCertificate = () =>
    requireSignIn(() => navigation.navigate('Certificate', { placeId: place.id }));

  return (
    <ListCard>
      <ListRow
        leading={<IconTile {...APPEARANCES[halalStatus]} />}
        title={t(`placeDetail.halalStatus.${halalStatus}`)}
        subtitle={describeStatus()}
        onPress={certificate ? openCertificate : undefined}
      />
      <ConfirmHalalRow place={place} />
    </ListCard>
  );
}
