import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { modelName, osVersion } from 'expo-device';
import * as SplashScreen from 'expo-splash-screen';
import { Platform as ReactNativePlatform } from 'react-native';
import type { DeviceInfo } from '../ports/device-info';
import type { Platform } from '../ports/platform';
import { createNativeAppLifecycle } from './app-lifecycle';
import { createNativeClock } from './clock';
import { createNativeDateTimePickers } from './date-time-pickers';
import { createNativeDisplaySettings } from './display-settings';
import { createNativeFileSharing } from './file-sharing';
import { createNativeHaptics } from './haptics';
import { createNativeHealthStore } from './health-store';
import { createNativeKeepAwake } from './keep-awake';
import { createNativeLinkOpener } from './link-opener';
import { createNativeMotionSensor } from './motion-sensor';
import { createNativeNetworkMonitor } from './network-monitor';
import { createNativeNotificationScheduler } from './notification-scheduler';
import { createNativePrinter } from './printer';
import { createNativeSecureStore } from './secure-store';
import { createNativeSpeech } from './speech';
import { createNativeDatabaseFiles } from './sql-database';
import { createNativeViewCapture } from './view-capture';

/** Expo inlines the variable when it bundles. app.config.ts refuses a production build without an `https` address. */
function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  if (!__DEV__ && !apiUrl.startsWith('https://'))
    throw new Error(`EXPO_PUBLIC_API_URL must use https; received "${apiUrl}"`);
  return apiUrl.replace(/\/$/, '');
}

function getDeviceInfo(): DeviceInfo {
  return {
    operatingSystem: ReactNativePlatform.OS === 'ios' ? 'ios' : 'android',
    operatingSystemVersion: osVersion ?? 'unknown',
    model: modelName ?? 'unknown',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}

export function createNativePlatform(): Platform {
  void SplashScreen.preventAutoHideAsync();
  return {
    apiUrl: getApiUrl(),
    fetch: (url, init) => fetch(url, init),
    clock: createNativeClock(),
    random: { getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
    databaseFiles: createNativeDatabaseFiles(),
    secureStore: createNativeSecureStore(),
    network: createNativeNetworkMonitor(),
    lifecycle: createNativeAppLifecycle(),
    notifications: createNativeNotificationScheduler(),
    display: createNativeDisplaySettings(),
    device: getDeviceInfo(),
    haptics: createNativeHaptics(),
    links: createNativeLinkOpener(),
    files: createNativeFileSharing(),
    pickers: createNativeDateTimePickers(),
    splashScreen: { hide: SplashScreen.hide },
    healthStore: createNativeHealthStore(),
    motionSensor: createNativeMotionSensor(),
    speech: createNativeSpeech(),
    keepAwake: createNativeKeepAwake(),
    printer: createNativePrinter(),
    viewCapture: createNativeViewCapture(),
  };
}
