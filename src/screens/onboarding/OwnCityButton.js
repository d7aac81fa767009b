import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';

/** Ends browsing another city. Unlike the city list, it works offline. */
export default function OwnCityButton({ onPress }) {
  const { t } = useTranslation();
  const { name } = useUserLocation();
  return (
    <Button
      icon="home-variant-outline"
      label={t('cityPicker.backTo', { name })}
      onPress={onPress}
    />
  );
}
