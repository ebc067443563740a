import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';

export function useOnReconnect(callback: () => void): void {
  const { network } = usePlatform();
  const handleReconnect = useEffectEvent(callback);
  useEffect(() => network.subscribe((isConnected) => isConnected && handleReconnect()), [network]);
}
