import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { useConfirmation } from '../../components/DialogProvider.js';
import Header from '../../components/Header.js';
import HeaderCard from '../../components/HeaderCard.js';
import OptionList from '../../components/OptionList.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { updatePrayerSettings } from '../../stores/prayerSettingsStore.js';
import { joinDetails } from '../../utils/format.js';
import {
  ASR_SCHOOLS,
  DEFAULT_PRAYER_SETTINGS,
  HIGH_LATITUDE_RULES,
  METHODS,
  METHODS_WITH_OWN_HIGH_LATITUDE_RULE,
  TIME_NAMES,
} from '../../utils/prayerTimes.js';
import { SPACING } from '../../utils/theme.js';
import CorrectionsSection from './CorrectionsSection.js';
import PrayerTimeStrip from './PrayerTimeStrip.js';

export default function PrayerSettingsScreen() {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const settings = usePrayerSettings();
  const location = useUserLocation();
  const today = useToday(location.timeZone);

  async function resetSettings() {
    const isConfirmed = await askConfirmation({
      title: t('prayerSettings.resetTitle'),
      message: t('prayerSettings.resetMessage'),
      confirmLabel: t('prayerSettings.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) updatePrayerSettings(DEFAULT_PRAYER_SETTINGS);
  }

  // The header stays in view, so that each change shows in today's times at once.
  const header = (
    <Header
      title={t('prayerSettings.title')}
      subtitle={joinDetails([t('prayer.showToday'), location.name])}
    >
      <HeaderCard style={styles.preview}>
        <PrayerTimeStrip date={today} names={TIME_NAMES} />
      </HeaderCard>
    </Header>
  );

  return (
    <Screen header={header}>
      <Section title={t('prayerSettings.method')}>
        <AppText variant="secondary" color="textSecondary">
          {t('prayerSettings.methodHelp')}
        </AppText>
        <OptionList
          label={t('prayerSettings.method')}
          options={METHODS.map((value) => ({
            value,
            label: t(`prayerSettings.methods.${value}.name`),
            description: t(`prayerSettings.methods.${value}.description`),
          }))}
          value={settings.method}
          onChange={(method) => updatePrayerSettings({ method })}
        />
        {settings.method === 'Diyanet' && (
          <Banner
            title={t('prayerSettings.notOfficial')}
            message={t('prayerSettings.diyanetNote')}
          />
        )}
      </Section>
      <Section title={t('prayerSettings.asr')}>
        <OptionList
          label={t('prayerSettings.asr')}
          options={ASR_SCHOOLS.map((value) => ({
            value,
            label: t(`prayerSettings.asrSchools.${value}.name`),
            description: t(`prayerSettings.asrSchools.${value}.description`),
          }))}
          value={settings.asrSchool}
          onChange={(asrSchool) => updatePrayerSettings({ asrSchool })}
        />
      </Section>
      <Section title={t('prayerSettings.summer')}>
        <AppText variant="secondary" color="textSecondary">
          {t('prayerSettings.summerHelp')}
        </AppText>
        {METHODS_WITH_OWN_HIGH_LATITUDE_RULE.includes(settings.method) ? (
          <Banner message={t('prayerSettings.ownSummerRule')} />
        ) : (
          <OptionList
            label={t('prayerSettings.summer')}
            options={HIGH_LATITUDE_RULES.map((value) => ({
              value,
              label: t(`prayerSettings.rules.${value}.name`),
              description: t(`prayerSettings.rules.${value}.description`),
            }))}
            value={settings.highLatitudeRule}
            onChange={(highLatitudeRule) => updatePrayerSettings({ highLatitudeRule })}
          />
        )}
      </Section>
      <CorrectionsSection date={today} />
      <Button
        variant="text"
        icon="restore"
        label={t('prayerSettings.reset')}
        onPress={resetSettings}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sm },
});
