import { createMemoryStore } from './createStore.js';

export const useConnectionStore = createMemoryStore({ isConnected: true, isServerReachable: true });

export function selectIsOffline(state) {
  return !state.isConnected || !state.isServerReachable;
}

/** True without a connection, and also when the phone is connected but the server is unreachable. */
export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}
