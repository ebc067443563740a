/** `inactive`, which only iOS has, is an interruption that leaves the app visible: a call, the notification shade, the app switcher. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Calls `listener` when the state changes, and returns a function that unsubscribes. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
  /** Android stays `active` under the notification shade or a dialog, the app's own included, and reports this instead. */
  subscribeToFocusLoss(listener: () => void): () => void;
}
