import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '../ports/secure-store';

// iOS can start the app while the phone is locked, so values must be readable after the first unlock.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecureStore(): SecureStore {
  return {
    get: (key) => getItemAsync(key, OPTIONS),
    set: (key, value) => setItemAsync(key, value, OPTIONS),
    delete: (key) => deleteItemAsync(key, OPTIONS),
  };
}
