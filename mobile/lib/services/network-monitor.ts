import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Reports the current state, then each change, until the returned function is called. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Android reports a transport that it cannot name, such as USB, as reachable but not connected. */
function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false || isInternetReachable === true;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasChanged = false;
    const subscription = addNetworkStateListener((state) => {
      hasChanged = true;
      listener(isOnline(state));
    });
    // An unknown state counts as online: a request that fails costs less than one never sent.
    void getNetworkStateAsync()
      .then(isOnline, () => true)
      .then((wasOnline) => {
        // On iOS the answer can take 5 s, and is then "not connected" whatever the state.
        if (!hasChanged) listener(wasOnline);
      });
    return () => subscription.remove();
  },
};
