import type { ExpoConfig } from 'expo/config';
import UNUSED_MAVEN_PERMISSIONS from './unused-maven-permissions.json';

const IS_PRODUCTION = process.env.APP_VARIANT === 'production';
const APPLICATION_ID = process.env.APP_APPLICATION_ID ?? 'org.example.daymark';

if (IS_PRODUCTION && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    `A production build needs an https EXPO_PUBLIC_API_URL; received "${process.env.EXPO_PUBLIC_API_URL ?? ''}"`,
  );
}

// The `primary` and `background` tokens of src/ui/theme/colors.ts.
const PRIMARY_COLOR = '#3A3690';
const BACKGROUND_COLORS = { light: '#F7F4EE', dark: '#14131F' };

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'Health',
  'Fitness',
  'SensitiveInfo',
  'OtherUserContent',
  'UserID',
];
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const HEALTH_PERMISSIONS = [
  'READ_SLEEP',
  'READ_STEPS',
  'READ_BODY_TEMPERATURE',
  'READ_NUTRITION',
  'WRITE_STEPS',
  'WRITE_EXERCISE',
];

/** Added by the template or a library's manifest, and not used. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.ACCESS_WIFI_STATE',
  ...Object.values(UNUSED_MAVEN_PERMISSIONS).flat(),
];

const config: ExpoConfig = {
  name: 'Daymark',
  slug: 'daymark',
  scheme: 'daymark',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLORS.light,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
          'NSPrivacyCollectedDataTypePurposeOther',
        ],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: [
      'android.permission.VIBRATE',
      // Without it, Android 12 and later deliver the accelerometer at about 5 Hz.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      ...HEALTH_PERMISSIONS.map((permission) => `android.permission.health.${permission}`),
    ],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/without-push-entitlement',
    './plugins/with-database-backup-exclusion',
    './plugins/with-main-activity',
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } }],
    ['expo-dev-client', { addGeneratedScheme: !IS_PRODUCTION }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: 'Daymark uses motion to count your steps during a walking test.' }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Daymark reads your sleep, steps, body temperature and vitamin D intake to show them beside your symptoms and to share them with the study.',
        NSHealthUpdateUsageDescription: 'Daymark saves the steps and duration of your walking tests to Health.',
      },
    ],
    'react-native-health-connect',
  ],
};

export default config;
