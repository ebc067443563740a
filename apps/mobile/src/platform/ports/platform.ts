import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { DateTimePickers } from './date-time-pickers';
import type { DeviceInfo } from './device-info';
import type { DisplaySettings } from './display-settings';
import type { FileSharing } from './file-sharing';
import type { Haptics } from './haptics';
import type { LinkOpener } from './link-opener';
import type { NetworkMonitor } from './network-monitor';
import type { NotificationScheduler } from './notification-scheduler';
import type { RandomSource } from './random-source';
import type { SecureStore } from './secure-store';
import type { SplashScreen } from './splash-screen';
import type { SqlDatabaseFiles } from './sql-database';

/** Every device service that the app uses. The entry point passes it to `App`. */
export type Platform = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
  random: RandomSource;
  databaseFiles: SqlDatabaseFiles;
  secureStore: SecureStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  notifications: NotificationScheduler;
  display: DisplaySettings;
  device: DeviceInfo;
  haptics: Haptics;
  links: LinkOpener;
  files: FileSharing;
  pickers: DateTimePickers;
  splashScreen: SplashScreen;
};

/** The services that the data layer uses. */
export type DataPlatform = Pick<
  Platform,
  | 'apiUrl'
  | 'fetch'
  | 'clock'
  | 'random'
  | 'databaseFiles'
  | 'secureStore'
  | 'network'
  | 'lifecycle'
  | 'notifications'
  | 'files'
  | 'device'
>;
