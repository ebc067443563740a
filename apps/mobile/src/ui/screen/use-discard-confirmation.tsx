import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/sheet';

type DiscardConfirmation = { discardDialog: ReactElement; leaveWithoutConfirmation(action: NavigationAction): void };

/** Asks before any navigation, the system's back gesture included, removes a screen that has unsaved changes. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isLeavingAllowed.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function leaveWithoutConfirmation(action: NavigationAction): void {
    isLeavingAllowed.current = true;
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    leaveWithoutConfirmation,
    discardDialog: (
      <ConfirmDialog
        isDestructive
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="They haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => blockedAction && leaveWithoutConfirmation(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
