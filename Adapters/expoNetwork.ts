// Connection state from expo-network.
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../Services/Network';

export function createExpoNetwork(): Network {
  return {
    watchConnection(listener) {
      const reportState = (state: NetworkState) => listener(state.isConnected !== false);
      void getNetworkStateAsync().then(reportState);
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
