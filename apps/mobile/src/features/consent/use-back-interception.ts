import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Calls `onBack` for the system's back button, in place of leaving the screen; it returns false to let the screen close.
 * The back swipe is turned off, because a signature can start at the screen's edge.
 */
export function useBackInterception(onBack: () => boolean): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' || !onBack()) navigation.dispatch(action);
  });
}
