import { useEffect } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';

/** Hides the splash screen once the calling component has drawn, so that no blank frame shows between them. */
export function useHiddenSplashScreen(): void {
  const { splashScreen } = usePlatform();
  useEffect(() => splashScreen.hide(), [splashScreen]);
}
