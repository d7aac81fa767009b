import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  sendSignInLink,
  signInWithCode,
  signInWithProvider,
  updateCurrentUser,
} from '../../api/accounts.js';
import { useToast } from '../../components/ToastProvider.js';
import { useWrite } from '../../hooks/useWrite.js';
import { takePendingAction } from '../../navigation/signInFlow.js';
import { refreshUser, useSessionStore } from '../../stores/sessionStore.js';
import { useSignInRequestStore } from '../../stores/signInRequestStore.js';
import { useSignOut } from './useSignOut.js';

function getInitialStep() {
  const { token, user } = useSessionStore.getState();
  return token && !user.displayName ? 'name' : 'email';
}

/** The state and requests of the Sign-in screen. `step` is 'email', 'code' or 'name'. */
export function useSignIn() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { signOut } = useSignOut();
  const [step, setStep] = useState(getInitialStep);
  const [email, setEmail] = useState(
    () => useSignInRequestStore.getState().email ?? useSessionStore.getState().user?.email ?? '',
  );
  const hasMemberChangedRef = useRef(false);

  // An abandoned action must not run after some later sign-in.
  useEffect(() => navigation.addListener('beforeRemove', takePendingAction), [navigation]);

  function storeSession(session) {
    const previousUser = useSessionStore.getState().user;
    if (previousUser?.displayName && previousUser.id !== session.user.id) {
      hasMemberChangedRef.current = true;
      signOut();
    }
    useSessionStore.setState(session);
    useSignInRequestStore.setState({ email: null });
    return session.user;
  }

  function continueAsUser({ displayName }) {
    if (!displayName) {
      navigation.setParams({ code: undefined });
      return setStep('name');
    }
    showToast(t('signIn.done', { name: displayName }));
    if (!navigation.isFocused()) return;
    const pendingAction = takePendingAction();
    // The open screens and the pending action hold the previous member's input.
    if (hasMemberChangedRef.current) {
      return navigation.dispatch({ ...StackActions.popToTop(), discardsChanges: true });
    }
    navigation.goBack();
    pendingAction?.();
  }

  const linkRequest = useWrite(
    (address) => sendSignInLink({ email: address, locale: i18n.language }),
    {
      isPublic: true,
      onSuccess(_result, address) {
        useSignInRequestStore.setState({ email: address });
        setEmail(address);
        if (step === 'code') showToast(t('signIn.resent'));
        setStep('code');
      },
    },
  );

  // The session is stored before useWrite refetches the open screens' queries.
  const options = { isPublic: true, onSuccess: continueAsUser };
  const codeSignIn = useWrite(async (input) => storeSession(await signInWithCode(input)), options);
  const providerSignIn = useWrite(
    async (input) => storeSession(await signInWithProvider({ ...input, locale: i18n.language })),
    options,
  );
  const registration = useWrite(
    async (changes) => {
      const user = await updateCurrentUser(changes);
      refreshUser(user);
      return user;
    },
    { ...options, onError: (error) => error.status === 401 && showEmailStep() },
  );

  function showEmailStep() {
    for (const write of [linkRequest, codeSignIn, providerSignIn]) write.reset();
    setStep('email');
  }

  function cancelRegistration() {
    signOut();
    showEmailStep();
  }

  function showCodeStep(address) {
    linkRequest.reset();
    setEmail(address);
    setStep('code');
  }

  return {
    step,
    email,
    linkRequest,
    codeSignIn,
    providerSignIn,
    registration,
    showEmailStep,
    showCodeStep,
    cancelRegistration,
  };
}
