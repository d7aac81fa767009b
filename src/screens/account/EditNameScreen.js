import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateCurrentUser } from '../../api/accounts.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import { refreshUser, useMember } from '../../stores/sessionStore.js';
import DisplayNameField from './DisplayNameField.js';

export default function EditNameScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: member?.displayName ?? '' },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const nameChange = useWrite((displayName) => updateCurrentUser({ displayName }), {
    successMessage: t('profile.nameSaved'),
    onSuccess(user) {
      refreshUser(user);
      leaveScreen();
    },
  });
  const saveName = handleSubmit(({ displayName }) => nameChange.submit(displayName.trim()));

  return (
    <Screen
      header={<Header title={t('profile.editName')} />}
      footer={
        <SubmitFooter
          write={nameChange}
          label={t('action.save')}
          isDisabled={!formState.isDirty}
          onSubmit={saveName}
        />
      }
    >
      <DisplayNameField control={control} onSubmitEditing={saveName} />
    </Screen>
  );
}
