import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../app';
import type { AccountStore } from '../data';
import type { FakePlatform } from '../platform/fakes/create-fake-platform';
import { DOUBLE_TAP_INTERVAL_MS } from '../ui';
import { createTestPlatform, type TestPlatformOptions } from './create-test-platform';
import { seedAccount, type SeedOptions } from './seed-account';

const PRESSABLE_ROLES = /^(button|link|tab|radio|checkbox|switch)$/;

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the whole app on `platform`, and resolves when its first screen has drawn. Query it through `screen`. */
export async function renderApp(platform: FakePlatform) {
  let unmount = () => {};

  async function launchApp() {
    const hideSplashScreen = jest.fn();
    platform.splashScreen = { hide: hideSplashScreen };
    ({ unmount } = render(<App platform={platform} />));
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  }

  /** Changes a fake, such as the network or the lifecycle, and lets the app react. */
  const changeDevice = (change: () => void) => act(async () => change());

  await launchApp();
  return {
    platform,
    changeDevice,
    advanceClock: (durationMs: number) => changeDevice(() => platform.clock.advance(durationMs)),
    /** Waits for the control, and presses it DOUBLE_TAP_INTERVAL_MS later on the fake clock. */
    async press(name: string | RegExp) {
      const control = await screen.findByRole(PRESSABLE_ROLES, { name });
      await changeDevice(() => platform.clock.advance(DOUBLE_TAP_INTERVAL_MS));
      await act(async () => void fireEvent.press(control));
    },
    async type(label: string | RegExp, text: string) {
      const field = await screen.findByLabelText(label);
      await act(async () => void fireEvent.changeText(field, text));
    },
    /** Sends the app to the background and brings it back. */
    async reopen() {
      await changeDevice(() => platform.lifecycle.setState('background'));
      await changeDevice(() => platform.lifecycle.setState('active'));
    },
    /** Ends the app's process. Storage and scheduled notifications remain. */
    quit: () => changeDevice(unmount),
    /** Starts the app after `quit`. */
    launch: launchApp,
  };
}

export type ParticipantAppOptions = TestPlatformOptions &
  SeedOptions & {
    /** Writes history and sets up fakes before the launch. */
    prepare?(store: AccountStore, platform: FakePlatform): void | Promise<void>;
  };

/**
 * Launches the app on Home for an enrolled participant who is offline.
 * `store` reads what the app has saved; the running app does not see writes through it.
 */
export async function renderParticipantApp(options: ParticipantAppOptions = {}) {
  const platform = await createTestPlatform(options);
  const store = await seedAccount(platform, options);
  await options.prepare?.(store, platform);
  return { ...(await renderApp(platform)), store };
}
