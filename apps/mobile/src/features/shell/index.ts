export { PrivacyCover } from './privacy-cover';
export { RecoveryScreen } from './recovery-screen';
export { SessionProvider } from './session-provider';
export { useHiddenSplashScreen } from './use-hidden-splash-screen';
export { useTimeZoneRecording } from './use-time-zone-recording';
export { useUploadNotices } from './use-upload-notices';
