import type { FakePlatform } from '@daymark/mobile/src/platform/fakes/create-fake-platform';
import type { SavedDatabaseFile } from '@daymark/mobile/src/platform/fakes/sql-database';

type PhoneSettings = ReturnType<typeof readSettings>;
export type SavedState = { clockOffsetMs: number; settings: PhoneSettings; databaseFiles: SavedDatabaseFile[] };

const STORE_NAME = 'phone';
const STATE_KEY = 'state';
const SAVE_INTERVAL_MS = 250;

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function requestFromStore<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const openRequest = indexedDB.open('daymark-preview');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  const request = createRequest(database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME));
  return awaitRequest(request).finally(() => database.close());
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- PhoneSettings is derived from it.
function readSettings({ secureStore, display, network, notifications, healthStore }: FakePlatform) {
  return {
    secrets: [...secureStore.values],
    display: display.getValues(),
    isConnected: network.isConnected(),
    notificationPermission: notifications.permission,
    healthStoreId: healthStore.id,
    requestedHealthPermissions: [...healthStore.requestedPermissions],
    deniedHealthPermissions: [...healthStore.deniedPermissions],
  };
}

export function restoreSettings(platform: FakePlatform, settings: PhoneSettings): void {
  platform.secureStore.values = new Map(settings.secrets);
  platform.display.setValues(settings.display);
  platform.network.setConnected(settings.isConnected);
  platform.notifications.permission = settings.notificationPermission;
  platform.healthStore.id = settings.healthStoreId;
  platform.healthStore.deniedPermissions = new Set(settings.deniedHealthPermissions);
  for (const key of settings.requestedHealthPermissions) platform.healthStore.requestedPermissions.add(key);
}

export function loadSavedState(): Promise<SavedState | undefined> {
  return requestFromStore((store) => store.get(STATE_KEY));
}

/** Saves the phone whenever it has changed. The returned function stops saving and deletes the saved state. */
export function startSavingState(platform: FakePlatform): () => Promise<void> {
  let writeCount = 0;
  let savedFingerprint = '';
  platform.databaseFiles.beforeWrite = () => (writeCount += 1);

  const interval = setInterval(() => {
    const settings = readSettings(platform);
    const clockOffsetMs = platform.clock.getNow().getTime() - Date.now();
    const fileNames = platform.databaseFiles.listNames();
    const fingerprint = JSON.stringify([settings, writeCount, fileNames, Math.round(clockOffsetMs / 10_000)]);
    if (fingerprint === savedFingerprint) return;
    savedFingerprint = fingerprint;
    const state: SavedState = { clockOffsetMs, settings, databaseFiles: platform.databaseFiles.exportFiles() };
    void requestFromStore((store) => store.put(state, STATE_KEY));
  }, SAVE_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    return requestFromStore((store) => store.delete(STATE_KEY));
  };
}
