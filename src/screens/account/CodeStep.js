import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseSignInCode, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../domain/account.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import FormTextField from '../../components/FormTextField.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { isolateLeftToRight } from '../../utils/format.js';
import SignInFrame from './SignInFrame.js';

const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX';

export default function CodeStep({ signIn }) {
  const { t } = useTranslation();
  const { email, linkRequest, codeSignIn } = signIn;
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });

  // A second request with the same code would fail and hide the first one's success.
  const redeemCode = handleSubmit(({ code }) => {
    if (codeSignIn.isPending) return;
    linkRequest.reset();
    codeSignIn.submit({ code: parseSignInCode(code), email });
  });

  function resendLink() {
    if (linkRequest.isPending) return;
    codeSignIn.reset();
    linkRequest.submit(email);
  }

  return (
    <SignInFrame
      icon="email-fast"
      title={t('signIn.codeTitle')}
      message={t('signIn.codeIntro', { email: isolateLeftToRight(email) })}
      footer={
        <>
          <ErrorBanner error={linkRequest.error} onRetry={resendLink} />
          <SubmitFooter write={codeSignIn} label={t('signIn.confirmCode')} onSubmit={redeemCode} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="code"
        rules={{ validate: (value) => parseSignInCode(value) !== null || t('signIn.codeFormat') }}
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        placeholder={CODE_PLACEHOLDER}
        isLeftToRight
        keyboardType="ascii-capable"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={redeemCode}
      />
      <Section title={t('signIn.noMail')}>
        <ListCard>
          <ListRow
            icon="email-sync-outline"
            title={t('signIn.resend')}
            subtitle={linkRequest.isPending ? t('signIn.sending') : t('signIn.checkSpam')}
            onPress={resendLink}
          />
          <ListRow
            icon="email-edit-outline"
            title={t('signIn.changeEmail')}
            onPress={signIn.showEmailStep}
          />
        </ListCard>
      </Section>
    </SignInFrame>
  );
}
