import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseEmail, parseSignInCode } from '../../../domain/account.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useMember } from '../../stores/sessionStore.js';
import { useSignInRequestStore } from '../../stores/signInRequestStore.js';
import EmailField from './EmailField.js';
import SignInFrame from './SignInFrame.js';

/**
 * Redeems the code of an opened link, but only together with an address that the user typed on
 * this phone. Otherwise anyone could send a link to their own account and watch what is saved in it.
 */
export default function LinkStep({ code, signIn, onDiscard }) {
  const { t } = useTranslation();
  const { codeSignIn } = signIn;
  const [requestedEmail] = useState(() => useSignInRequestStore.getState().email);
  const [initialMember] = useState(useMember());
  const { control, handleSubmit } = useForm({ defaultValues: { email: requestedEmail ?? '' } });

  function redeemCode(email) {
    codeSignIn.submit({ code: parseSignInCode(String(code)) ?? '', email });
  }

  const redeemRequestedLink = useEffectEvent(() => requestedEmail && redeemCode(requestedEmail));
  useEffect(() => {
    redeemRequestedLink();
  }, []);

  const confirmEmail = handleSubmit(
    ({ email }) => !codeSignIn.isPending && redeemCode(parseEmail(email)),
  );

  return (
    <SignInFrame
      icon="shield-key"
      title={t('signIn.linkTitle')}
      message={t('signIn.linkIntro')}
      footer={
        <SubmitFooter write={codeSignIn} label={t('signIn.confirmCode')} onSubmit={confirmEmail} />
      }
    >
      {initialMember && (
        <Banner message={t('signIn.alreadySignedIn', { name: initialMember.displayName })} />
      )}
      <EmailField control={control} onSubmitEditing={confirmEmail} />
      {!requestedEmail && <Banner tone="warning" message={t('signIn.linkWarning')} />}
      <Button variant="text" label={t('signIn.requestNewLink')} onPress={onDiscard} />
    </SignInFrame>
  );
}
