import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address. The app learns reachability from its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change. An unknown state counts as connected. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  /** Reads the state again and tells the listeners. iOS reports no changes in the background. */
  refresh: () => NetInfo.refresh(),
};
