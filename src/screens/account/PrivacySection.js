import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore.js';
import ExportRow from './ExportRow.js';

export default function PrivacySection({ isMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCrashReportingEnabled = useSettingsStore((state) => state.isCrashReportingEnabled);
  // The export row stays mounted through an expired session, so that it can resume.
  const hasAccount = useSessionStore((state) => Boolean(state.user?.displayName));
  return (
    <Section title={t('profile.privacy')}>
      <ListCard>
        <SwitchRow
          icon="bug-outline"
          title={t('profile.crashReports')}
          subtitle={t('profile.crashReportsHint')}
          isOn={isCrashReportingEnabled}
          onChange={(isOn) => updateSettings({ isCrashReportingEnabled: isOn })}
        />
        {isMember && (
          <ListRow
            icon="account-cancel-outline"
            title={t('block.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        )}
        {hasAccount && <ExportRow />}
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.hint')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
}
