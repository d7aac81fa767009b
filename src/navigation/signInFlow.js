import { createMemoryStore } from '../stores/createStore.js';
import { selectMember, useSessionStore } from '../stores/sessionStore.js';
import { navigationRef } from './navigationRef.js';

const useSignInFlowStore = createMemoryStore({ pendingAction: null });

/** Opens Sign-in over the current screen. `pendingAction` runs after a successful sign-in. */
export function openSignIn(pendingAction = null) {
  useSignInFlowStore.setState({ pendingAction });
  if (navigationRef.isReady()) navigationRef.navigate('SignIn');
}

/** Runs `action` at once for a member, and after signing in for a guest. */
export function requireSignIn(action) {
  if (selectMember(useSessionStore.getState())) action();
  else openSignIn(action);
}

/** Returns the action that led to Sign-in, or null, and forgets it. */
export function takePendingAction() {
  const { pendingAction } = useSignInFlowStore.getState();
  useSignInFlowStore.setState({ pendingAction: null });
  return pendingAction;
}
