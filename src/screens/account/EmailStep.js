import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseEmail } from '../../../domain/account.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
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
    >
      <EmailField control={control} hint={t('signIn.emailHint')} onSubmitEditing={sendLink} />
      <Column gap="sm">
        <ErrorBanner error={linkRequest.error} />
        <Button
          icon="email-outline"
          label={t('signIn.sendLink')}
          isLoading={linkRequest.isPending}
          onPress={sendLink}
        />
        <Button variant="text" label={t('signIn.haveCode')} onPress={enterCode} />
      </Column>
      <ProviderButtons providerSignIn={providerSignIn} />
      <PrivacyPromises />
    </SignInFrame>
  );
}
