import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { DateTimePickers } from './date-time-pickers';
import type { DeviceInfo } from './device-info';
import type { DisplaySettings } from './display-settings';
import type { FileSharing } from './file-sharing';
import type { Haptics } from './haptics';
import type { HealthStore } from './health-store';
import type { KeepAwake } from './keep-awake';
import type { LinkOpener } from './link-opener';
import type { MotionSensor } from './motion-sensor';
import type { NetworkMonitor } from './network-monitor';
import type { NotificationScheduler } from './notification-scheduler';
import type { Printer } from './printer';
import type { RandomSource } from './random-source';
import type { SecureStore } from './secure-store';
import type { Speech } from './speech';
import type { SplashScreen } from './splash-screen';
import type { SqlDatabaseFiles } from './sql-database';
import type { ViewCapture } from './view-capture';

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
  healthStore: HealthStore;
  motionSensor: MotionSensor;
  speech: Speech;
  keepAwake: KeepAwake;
  printer: Printer;
  viewCapture: ViewCapture;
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
