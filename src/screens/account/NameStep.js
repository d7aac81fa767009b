import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import ConsentCheckbox from './ConsentCheckbox.js';
import DisplayNameField from './DisplayNameField.js';
import LegalLinks from './LegalLinks.js';
import SignInFrame from './SignInFrame.js';

export default function NameStep({ signIn }) {
  const { t } = useTranslation();
  const { registration } = signIn;
  const { control, handleSubmit } = useForm({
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
        <>
          <ErrorBanner error={registration.error} onRetry={registration.retry} />
          <Button
            label={t('signIn.createAccount')}
            isLoading={registration.isPending}
            onPress={register}
          />
        </>
      }
    >
      <DisplayNameField control={control} />
      <ConsentCheckbox control={control} />
      <LegalLinks />
      <Button variant="text" label={t('signIn.otherAccount')} onPress={signIn.cancelRegistration} />
    </SignInFrame>
  );
}
