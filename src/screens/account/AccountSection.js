import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/DialogProvider.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useToast } from '../../components/ToastProvider.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { useSignOut } from './useSignOut.js';

export default function AccountSection({ isMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const { signOut } = useSignOut();
  // An expired session leaves the member's data on the phone, and signing out removes it.
  const hasStoredUser = useSessionStore((state) => state.user !== null);
  if (!hasStoredUser) return null;

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOutConfirm'),
    });
    if (!isConfirmed) return;
    signOut();
    showToast(t('profile.signedOut'));
  }

  return (
    <Section title={t('profile.account')}>
      <ListCard>
        <ListRow
          icon="logout"
          title={t('profile.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
        {isMember && (
          <ListRow
            isDestructive
            icon="delete-outline"
            title={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListCard>
    </Section>
  );
}
