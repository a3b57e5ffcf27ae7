import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Reports the current state, then each change, until the returned function is called. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An unknown state counts as online: a request that fails costs less than one never sent.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(reportState, () => listener(true));
    return () => subscription.remove();
  },
};
