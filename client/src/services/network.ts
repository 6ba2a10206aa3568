import type { NetworkMonitor } from '@gcv/engine';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

const nameOf = ({ isConnected, type }: NetworkState) => (isConnected ? (type ?? 'unknown') : null);

export const network: NetworkMonitor = {
  onChange(listener) {
    // Both platforms begin by reporting the present network, and Android repeats it as its signal varies.
    let current: string | null | undefined;
    const subscription = addNetworkStateListener((state) => {
      const previous = current;
      current = nameOf(state);
      if (previous !== undefined && current !== null && current !== previous) listener();
    });
    return () => subscription.remove();
  },
};
