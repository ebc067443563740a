// Generates both native projects in a temporary directory and checks their configuration. It needs no SDK.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listMatches, listMergedPermissions } from './android-permissions';
import { runExpo } from './run-expo';

const EXPECTED_USAGE_KEYS = [
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMotionUsageDescription',
];

/** expo-dev-launcher adds this key, and its build phase removes it from a release build. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.READ_BODY_TEMPERATURE',
  'health.READ_NUTRITION',
  'health.READ_SLEEP',
  'health.READ_STEPS',
  'health.WRITE_EXERCISE',
  'health.WRITE_STEPS',
].map((name) => `android.permission.${name}`);

type ReadFile = (relativePath: string) => string;

function checkIosProject(readFile: ReadFile): void {
  const entitlements = listMatches(readFile('ios/Daymark/Daymark.entitlements'), /<key>(.+?)<\/key>/g);
  assert.deepEqual(entitlements, ['com.apple.developer.healthkit']);

  const infoPlist = readFile('ios/Daymark/Info.plist');
  const usageKeys = listMatches(infoPlist, /<key>(\w+UsageDescription)</g).filter(
    (key) => key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys, EXPECTED_USAGE_KEYS);
  assert.deepEqual(
    listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>\s*<string>Daymark /g),
    EXPECTED_USAGE_KEYS,
  );
  assert.match(infoPlist, /UIApplicationSceneManifest/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes|NSAllowsArbitraryLoads<\/key>\s*<true/);

  assert.match(readFile('ios/Daymark/PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypeHealth/);
  assert.match(readFile('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  assert.match(readFile('ios/Daymark/AppDelegate.swift'), /isExcludedFromBackup = true/);
}

function checkAndroidProject(readFile: ReadFile): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules=/);
  assert.match(manifest, /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

  const gradleProperties = readFile('android/gradle.properties');
  assert.match(gradleProperties, /^expo\.sqlite\.useSQLCipher=true$/m);
  assert.match(gradleProperties, /^android\.minSdkVersion=26$/m);

  const mainActivity = readFile('android/app/src/main/java/org/example/daymark/MainActivity.kt');
  assert.match(mainActivity, /daymark:\/\/privacy-policy/);
  assert.match(mainActivity, /setRecentsScreenshotEnabled\(false\)/);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-prebuild-'));
try {
  for (const name of ['package.json', 'app.config.ts', 'unused-maven-permissions.json', 'assets', 'plugins']) {
    cpSync(path.join('apps/mobile', name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  const readFile: ReadFile = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  checkIosProject(readFile);
  checkAndroidProject(readFile);
  console.log('The iOS and Android projects have the expected entitlements, permissions, encryption and backup rules');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
