import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import { useMember } from '../../stores/sessionStore.js';
import AccountSection from './AccountSection.js';
import ActivitySection from './ActivitySection.js';
import GuestCard from './GuestCard.js';
import MemberCard from './MemberCard.js';
import PrivacySection from './PrivacySection.js';
import SettingsSection from './SettingsSection.js';
import { useOpenPage } from './useOpenPage.js';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const openPage = useOpenPage();
  return (
    <Screen
      isHeaderScrolling
      header={
        <Header title={t('tab.Profile')} hasBackButton={false}>
          {member ? <MemberCard member={member} /> : <GuestCard />}
        </Header>
      }
    >
      {member?.suspendedAt && (
        <Banner
          tone="danger"
          icon="account-cancel-outline"
          title={t('profile.suspended')}
          message={member.suspensionReason}
          isMemberText
          action={{ label: t('about.contact'), onPress: () => openPage('/contact') }}
        />
      )}
      {member && <ActivitySection member={member} />}
      <SettingsSection />
      <PrivacySection isMember={member !== null} />
      <AccountSection isMember={member !== null} />
    </Screen>
  );
}
