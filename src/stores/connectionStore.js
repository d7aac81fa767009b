import { createMemoryStore } from './createStore.js';

export const useConnectionStore = createMemoryStore({ isConnected: true, isServerReachable: true });

/** A new connection is assumed to reach the server until a request shows otherwise. */
export function setConnected(isConnected) {
  if (isConnected === useConnectionStore.getState().isConnected) return;
  useConnectionStore.setState({ isConnected, isServerReachable: true });
}

export function selectIsOffline(state) {
  return !state.isConnected || !state.isServerReachable;
}

/** True without a connection, and also when the phone is connected but the server is unreachable. */
export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}
