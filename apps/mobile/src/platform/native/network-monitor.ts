import { addNetworkStateListener } from 'expo-network';
import type { NetworkMonitor } from '../ports/network-monitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
      return () => subscription.remove();
    },
  };
}
