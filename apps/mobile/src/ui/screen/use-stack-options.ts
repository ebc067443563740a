import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTheme } from '../theme/theme';

/** Returns the `screenOptions` of every stack navigator. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { isReduceMotionEnabled } = useTheme();
  return {
    headerShown: false,
    animation: isReduceMotionEnabled ? 'none' : 'default',
    // By default iOS 26 goes back on any rightward drag, such as one on a slider. The edge swipe remains.
    fullScreenGestureEnabled: false,
  };
}
