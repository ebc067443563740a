import { AppState, Platform } from 'react-native';
import type { AppLifecycle, AppLifecycleState } from '../ports/app-lifecycle';
import { createEmitter } from '../ports/emitter';

export function createNativeAppLifecycle(): AppLifecycle {
  const changes = createEmitter<AppLifecycleState>();
  const getState = (): AppLifecycleState => {
    const { currentState } = AppState;
    return currentState === 'background' || currentState === 'inactive' ? currentState : 'active';
  };
  AppState.addEventListener('change', () => changes.emit(getState()));
  return {
    getState,
    subscribe: changes.subscribe,
    subscribeToFocusLoss(listener) {
      if (Platform.OS !== 'android') return () => {};
      const subscription = AppState.addEventListener('blur', listener);
      return () => subscription.remove();
    },
  };
}
