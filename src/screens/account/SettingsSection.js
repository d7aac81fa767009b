import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_LANGUAGES } from '../../../domain/languages.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import OptionList from '../../components/OptionList.js';
import Section from '../../components/Section.js';
import Sheet from '../../components/Sheet.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { useSavedCityStore } from '../../stores/savedCityStore.js';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore.js';
import { LANGUAGE_NAMES } from '../../utils/languageNames.js';

const THEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

/** A row that shows the selected option and opens a sheet with all of them. */
function OptionRow({ icon, title, options, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOption(selectedValue) {
    setIsSheetVisible(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value).label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <OptionList label={title} options={options} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}

export default function SettingsSection() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const location = useUserLocation();
  const { formatTimestamp } = useFormat();
  const themeMode = useSettingsStore((state) => state.themeMode);
  const savedAt = useSavedCityStore((state) => state.savedCity?.savedAt);
  return (
    <Section title={t('profile.settings')}>
      <ListCard>
        <OptionRow
          icon="translate"
          title={t('profile.language')}
          options={UI_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={i18n.language}
          onChange={(language) => updateSettings({ language })}
        />
        <OptionRow
          icon="theme-light-dark"
          title={t('profile.theme')}
          options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`profile.themeMode.${value}`),
          }))}
          value={themeMode}
          onChange={(value) => updateSettings({ themeMode: value })}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('profile.location')}
          value={location.name}
          onPress={() => navigation.navigate('CityPicker')}
        />
        <ListRow
          icon="cloud-download-outline"
          title={t('savedCity.title')}
          subtitle={
            savedAt
              ? t('savedCity.savedOn', { date: formatTimestamp(savedAt) })
              : t('savedCity.noCopy')
          }
          onPress={() => navigation.navigate('SavedCity')}
        />
      </ListCard>
    </Section>
  );
}
