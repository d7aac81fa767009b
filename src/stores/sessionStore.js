import { createPersistedStore } from './createStore.js';

// An expired session keeps `user` and loses `token`, so that the same member can resume.
export const useSessionStore = createPersistedStore(
  { token: null, user: null },
  { name: 'session', version: 1, isSecret: true, isMemberData: true },
);

export function selectMember({ token, user }) {
  return token && user?.displayName ? user : null;
}

/** Returns the signed-in, registered user, or null for a guest. */
export function useMember() {
  return useSessionStore(selectMember);
}

/** Stores a fresh copy of the user, unless its session ended while the request was under way. */
export function refreshUser(user) {
  useSessionStore.setState((state) => (state.user?.id === user.id ? { user } : state));
}

export function useHasSessionExpired() {
  return useSessionStore(({ token, user }) => !token && Boolean(user?.displayName));
}
