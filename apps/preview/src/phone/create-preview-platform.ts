import { getTrailingRange } from '@daymark/domain';
import { createFakePlatform, type FakePlatform } from '@daymark/mobile/src/platform/fakes/create-fake-platform';
import { createFakeDatabaseFiles } from '@daymark/mobile/src/platform/fakes/sql-database';
import { toPng } from 'html-to-image';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { browserPickers } from './browser-pickers';
import { restoreSettings, type SavedState } from './saved-state';

const HEALTH_HISTORY_DAY_COUNT = 60;

function getApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with `npm run dev`');
  return new URL(url, location.href).href.replace(/\/$/, '');
}

export function generateHealthHistory({ healthStore, clock }: FakePlatform): void {
  healthStore.generateData(getTrailingRange(clock.getLocalNow().date, HEALTH_HISTORY_DAY_COUNT));
}

/** Returns the fakes of the tests, with the browser's network, pickers and view capture. */
export async function createPreviewPlatform(savedState?: SavedState): Promise<FakePlatform> {
  const sql = await initSqlJs();
  const fakes = createFakePlatform({
    sql,
    now: new Date(Date.now() + (savedState?.clockOffsetMs ?? 0)),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    server: { url: getApiUrl(), fetch: (url, init) => fetch(url, init) },
  });
  const platform: FakePlatform = {
    ...fakes,
    databaseFiles: createFakeDatabaseFiles(sql, savedState?.databaseFiles),
    pickers: browserPickers,
    viewCapture: {
      ...fakes.viewCapture,
      capturePng: (viewRef) => toPng(viewRef.current as unknown as HTMLElement, { pixelRatio: 2 }),
    },
  };
  if (savedState) restoreSettings(platform, savedState.settings);
  generateHealthHistory(platform);
  return platform;
}
