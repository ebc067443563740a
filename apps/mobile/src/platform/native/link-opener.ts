import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { LinkOpener } from '../ports/link-opener';

export function createNativeLinkOpener(): LinkOpener {
  let isLaunchUrlDelivered = false;
  return {
    openPage: async (url) => void (await openBrowserAsync(url)),
    openExternal: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    subscribeToIncomingUrls(listener) {
      if (!isLaunchUrlDelivered) void Linking.getInitialURL().then((url) => url && listener(url));
      isLaunchUrlDelivered = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
