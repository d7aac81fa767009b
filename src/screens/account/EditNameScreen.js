import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateCurrentUser } from '../../api/accounts.js';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Header from '../../components/Header.js';
import HeaderCard from '../../components/HeaderCard.js';
import MemberText from '../../components/MemberText.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import { refreshUser, useMember } from '../../stores/sessionStore.js';
import Avatar from './Avatar.js';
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

  const typedName = useWatch({ control, name: 'displayName' }).trim();

  const header = (
    <Header title={t('profile.editName')}>
      <HeaderCard>
        <Row gap="md">
          <Avatar name={typedName} />
          <Column isFlexible>
            <AppText variant="secondary" color="onHeaderSecondary">
              {t('profile.namePreview')}
            </AppText>
            <MemberText variant="section" color="onHeader" numberOfLines={1}>
              {typedName}
            </MemberText>
          </Column>
        </Row>
      </HeaderCard>
    </Header>
  );

  return (
    <Screen
      isHeaderScrolling
      header={header}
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
