import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseEmail } from '../../../domain/account.js';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import { useHasSessionExpired } from '../../stores/sessionStore.js';
import EmailField from './EmailField.js';
import PrivacyPromises from './PrivacyPromises.js';
import ProviderButtons from './ProviderButtons.js';
import SignInFrame from './SignInFrame.js';

export default function EmailStep({ signIn }) {
  const { t } = useTranslation();
  const { linkRequest, providerSignIn } = signIn;
  const hasExpired = useHasSessionExpired();
  const { control, handleSubmit } = useForm({ defaultValues: { email: signIn.email } });
  const sendLink = handleSubmit(({ email }) => linkRequest.submit(parseEmail(email)));
  const enterCode = handleSubmit(({ email }) => signIn.showCodeStep(parseEmail(email)));

  return (
    <SignInFrame
      icon={hasExpired ? 'lock-clock' : 'account-heart'}
      title={t('signIn.title')}
      message={hasExpired ? t('signIn.expired') : t('signIn.intro')}
      footer={
        <>
          <ErrorBanner error={linkRequest.error} onRetry={linkRequest.retry} />
          <Button
            label={t('signIn.sendLink')}
            isLoading={linkRequest.isPending}
            onPress={sendLink}
          />
        </>
      }
    >
      <EmailField control={control} hint={t('signIn.emailHint')} onSubmitEditing={sendLink} />
      <ProviderButtons providerSignIn={providerSignIn} />
      <PrivacyPromises />
      <Button variant="text" label={t('signIn.haveCode')} onPress={enterCode} />
    </SignInFrame>
  );
}
