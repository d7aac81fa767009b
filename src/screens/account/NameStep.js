import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import ConsentCheckbox from './ConsentCheckbox.js';
import DisplayNameField from './DisplayNameField.js';
import LegalLinks from './LegalLinks.js';
import SignInFrame from './SignInFrame.js';

export default function NameStep({ signIn }) {
  const { t } = useTranslation();
  const { registration } = signIn;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: '', acceptsTerms: false },
  });
  const register = handleSubmit(({ displayName, acceptsTerms }) =>
    registration.submit({ displayName: displayName.trim(), acceptsTerms }),
  );

  return (
    <SignInFrame
      icon="hand-wave"
      title={t('signIn.nameTitle')}
      message={t('signIn.nameIntro')}
      footer={
        <SubmitFooter
          write={registration}
          label={t('signIn.createAccount')}
          fieldErrors={formState.errors}
          onSubmit={register}
        />
      }
    >
      <DisplayNameField control={control} />
      <ConsentCheckbox control={control} />
      <LegalLinks />
      <Button variant="text" label={t('signIn.otherAccount')} onPress={signIn.cancelRegistration} />
    </SignInFrame>
  );
}
