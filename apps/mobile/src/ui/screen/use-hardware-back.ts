import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button while the screen is focused. Without `onBack`, the navigator goes back. */
export function useHardwareBack(onBack?: () => void): void {
  const navigation = use(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    if (!onBack || !navigation?.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
