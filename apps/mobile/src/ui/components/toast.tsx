import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../accessibility/use-announcement';
import { createStyleHook, useTheme } from '../theme/theme';
import { DURATIONS_MS, RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

const TOAST_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };
type ToastType = keyof typeof TOAST_ICONS;

/** An error stays until it is dismissed. One that belongs to a field or a button goes in an `InlineError`. */
export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, autoHide: type !== 'error' });
}

function ToastBody({ type, message }: { type: ToastType; message?: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row gap="sm" style={[styles.toast, type === 'error' && styles.dismissibleToast]}>
      <Icon icon={TOAST_ICONS[type]} color="background" size="medium" />
      <Text variant="bodyStrong" color="background">
        {message}
      </Text>
      {type === 'error' && (
        <IconButton icon={X} color="background" accessibilityLabel="Dismiss" onPress={() => Toast.hide()} />
      )}
    </Row>
  );
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  return isVisible ? <ToastBody type={type as ToastType} message={text1} /> : null;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Mount once, after the navigator. Toasts appear at the top, clear of the main button. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { isReduceMotionEnabled } = useTheme();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SPACING.xs}
      animationConfig={{ type: 'timing', duration: isReduceMotionEnabled ? 0 : DURATIONS_MS.long }}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    minHeight: TARGET_SIZES.minimum,
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dismissibleToast: { paddingRight: SPACING.xs, pointerEvents: 'auto' },
}));
