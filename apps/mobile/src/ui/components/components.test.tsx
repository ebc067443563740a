import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PlatformContext } from '../../platform/ports/platform-context';
import { createTestPlatform } from '../../testing/create-test-platform';
import { ANNOUNCEMENT_DELAY_MS } from '../accessibility/use-announcement';
import { DOUBLE_TAP_INTERVAL_MS } from '../accessibility/use-single-press';
import { Button } from './button';
import { InlineError } from './inline-error';
import { ConfirmDialog } from './sheet';
import { Text } from './text';
import { showToast, ToastHost } from './toast';

async function renderComponent(element: ReactElement) {
  const platform = await createTestPlatform();
  render(<PlatformContext value={platform}>{element}</PlatformContext>);
  return platform;
}

async function pressTwice(onPress: () => unknown, intervalMs: number) {
  const { clock } = await renderComponent(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  clock.advance(intervalMs);
  fireEvent.press(screen.getByRole('button'));
}

test.each([
  [DOUBLE_TAP_INTERVAL_MS - 1, 1],
  [DOUBLE_TAP_INTERVAL_MS, 2],
])('two presses of a button %i ms apart count as %i', async (intervalMs, expectedCount) => {
  const onPress = jest.fn();

  await pressTwice(onPress, intervalMs);

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a button ignores presses while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));

  await pressTwice(onPress, 10_000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the double tap that opens a dialog does not confirm it', async () => {
  const onConfirm = jest.fn();
  await renderComponent(
    <ConfirmDialog
      isVisible
      title="Delete?"
      message="It is erased."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).not.toHaveBeenCalled();
});

test.each([
  ['body', 34],
  ['title1', 51.2],
] as const)('at 200%% text size, %s text is %d points', async (variant, fontSize) => {
  const { display } = await renderComponent(<Text variant={variant}>Fatigue</Text>);

  act(() => display.setValues({ fontScale: 2 }));

  expect(screen.getByText('Fatigue')).toHaveStyle({ fontSize });
});

test('an inline error is announced', async () => {
  const { clock } = await renderComponent(<InlineError message="Enter your name." />);

  clock.advance(ANNOUNCEMENT_DELAY_MS);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter your name.', {
    queue: true,
  });
});

describe('an error toast', () => {
  const MESSAGE = 'We couldn’t save that.';

  async function showErrorToast() {
    await renderComponent(<ToastHost />);
    jest.useFakeTimers();
    act(() => showToast(MESSAGE, 'error'));
  }
  afterEach(() => jest.useRealTimers());

  test('does not time out', async () => {
    await showErrorToast();

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('closes when it is dismissed', async () => {
    await showErrorToast();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
