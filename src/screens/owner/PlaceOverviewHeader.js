import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import PlaceHeaderCard from './PlaceHeaderCard.js';

/** Names `place` once it has loaded, with `children` below it, and links to its public page. */
export default function PlaceOverviewHeader({ title, placeId, place, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      actions={
        <IconButton
          icon="eye-outline"
          variant="header"
          label={t('owner.manage.viewPage')}
          onPress={() => navigation.navigate('PlaceDetail', { placeId })}
        />
      }
    >
      {place && <PlaceHeaderCard place={place}>{children}</PlaceHeaderCard>}
    </Header>
  );
}
