// Connection state from expo-network.
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Network } from '../Services/Network';

export function createExpoNetwork(): Network {
  return {
    watchConnection(listener) {
      const reportState = (state: NetworkState) => listener(state.isConnected !== false);
      const refreshState = () => void getNetworkStateAsync().then(reportState);
      refreshState();
      const networkSubscription = addNetworkStateListener(reportState);
      // Android reports no network to an app whose background data is blocked. expo-network emits no event on unblocking.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refreshState();
      });
      return () => {
        networkSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
