import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import { requireSignIn } from '../../navigation/signInFlow.js';

export default function NoPlacesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="map-marker-plus-outline"
      title={t('search.noPlacesTitle')}
      message={t('search.noPlacesMessage')}
      action={{
        label: t('search.suggestPlace'),
        onPress: () => requireSignIn(() => navigation.navigate('SuggestPlace')),
      }}
    />
  );
}
