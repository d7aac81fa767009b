import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton.js';

export default function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      variant="header"
      label={t('action.back')}
      onPress={navigation.goBack}
    />
  );
}
