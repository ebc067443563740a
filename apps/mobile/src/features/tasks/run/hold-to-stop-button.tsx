import type { ReactElement } from 'react';
import { usePlatform } from '../../../platform/ports/platform-context';
import { createStyleHook, RADII, TARGET_SIZES, Text, Touchable } from '../../../ui';

const HOLD_DURATION_MS = 1500;
const LABEL = 'Press and hold to stop';

/** Ignores short touches, which a pocket causes. A screen reader activates it directly. */
export function HoldToStopButton({ onHold }: { onHold(): void }): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();

  function handleHold(): void {
    haptics.play('selection');
    onHold();
  }

  return (
    <Touchable
      role="button"
      aria-label={LABEL}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={handleHold}
      // VoiceOver's double tap does not send the activate action.
      onAccessibilityTap={handleHold}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={handleHold}
      style={styles.button}
    >
      <Text variant="label" color="primary" maximumScale={1.3}>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    height: TARGET_SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
}));
