import type { Session } from '@daymark/contracts';
import { App } from '@daymark/mobile/src/app';
import type { FakePlatform } from '@daymark/mobile/src/platform/fakes/create-fake-platform';
import type { Root } from 'react-dom/client';
import { startClockDriver, type ClockDriver } from './clock-driver';
import { createPreviewPlatform } from './create-preview-platform';
import { installSession } from './install-session';
import './phone.css';
import { loadSavedState, startSavingState } from './saved-state';
import { SystemBars } from './system-bars';

/** What the workbench and the screenshot scenarios control. */
export type Phone = FakePlatform & {
  clockDriver: ClockDriver;
  /** Starts the app, or restarts it with the same storage. */
  launchApp(): void;
  /** Call it before `launchApp`. */
  installSession(session: Session): Promise<void>;
  /** Deletes everything that is stored, as a new phone. */
  erase(): Promise<void>;
};

declare global {
  interface Window {
    phone: Phone;
  }
}

export async function startPhone(root: Root): Promise<Phone> {
  const platform = await createPreviewPlatform(await loadSavedState());
  const deleteSavedState = startSavingState(platform);
  let launchCount = 0;
  document.body.classList.add('phone');
  return {
    ...platform,
    clockDriver: startClockDriver(platform.clock),
    launchApp() {
      launchCount += 1;
      root.render(
        <>
          <App key={launchCount} platform={platform} />
          <SystemBars platform={platform} />
        </>,
      );
    },
    installSession: (session) => installSession(platform, session),
    async erase() {
      await deleteSavedState();
      location.reload();
    },
  };
}
