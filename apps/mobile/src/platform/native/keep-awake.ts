import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../ports/keep-awake';

export function createNativeKeepAwake(): KeepAwake {
  let requestCount = 0;
  return {
    acquire() {
      requestCount += 1;
      const tag = `request-${requestCount}`;
      // On Android both calls reject when the activity is gone, which also ends the request.
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },
  };
}
