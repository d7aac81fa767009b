import { useTranslation } from 'react-i18next';
import { deleteCurrentUser } from '../../api/accounts.js';
import { useConfirmation } from '../../components/DialogProvider.js';
import Header from '../../components/Header.js';
import ListCard from '../../components/ListCard.js';
import PointList from '../../components/PointList.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useWrite } from '../../hooks/useWrite.js';
import ExportRow from './ExportRow.js';
import { useSignOut } from './useSignOut.js';

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { clearMemberData } = useSignOut();
  // The token is forgotten before useWrite refetches the open screens' queries.
  const deletion = useWrite(() => deleteCurrentUser().then(clearMemberData), {
    successMessage: t('deleteAccount.done'),
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.submit();
  }

  return (
    <Screen
      header={<Header title={t('deleteAccount.title')} />}
      footer={
        <SubmitFooter
          write={deletion}
          variant="danger"
          icon="delete-outline"
          label={t('deleteAccount.submit')}
          onSubmit={confirmDeletion}
        />
      }
    >
      <Section title={t('deleteAccount.removedTitle')}>
        <PointList
          color="danger"
          stripeColor="danger"
          points={[
            { icon: 'account-outline', text: t('deleteAccount.removedAccount') },
            { icon: 'star-outline', text: t('deleteAccount.removedContent') },
            { icon: 'heart-outline', text: t('deleteAccount.removedLists') },
            { icon: 'storefront-outline', text: t('deleteAccount.removedClaims') },
          ]}
        />
      </Section>
      <Section title={t('deleteAccount.keptTitle')}>
        <PointList
          color="info"
          stripeColor="info"
          points={[
            { icon: 'flag-outline', text: t('deleteAccount.keptReports') },
            { icon: 'clock-outline', text: t('deleteAccount.keptListings') },
          ]}
        />
      </Section>
      <ListCard>
        <ExportRow />
      </ListCard>
    </Screen>
  );
}
