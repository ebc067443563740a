import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/ports/platform-context';
import { useSinglePress } from '../accessibility/use-single-press';
import { useScrollEdges } from '../screen/use-scroll-edges';
import { createStyleHook, useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Button, IconButton } from './button';
import { InlineError } from './inline-error';
import { Row, Stack } from './stack';
import { Text } from './text';

function Backdrop({ onPress }: { onPress(): void }): ReactElement {
  const handlePress = useSinglePress(onPress, { isMountedByTap: true });
  return (
    <Pressable accessible={false} aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={handlePress} />
  );
}

type SheetProps = { isVisible: boolean; title: string; footer?: ReactNode; children: ReactNode; onClose(): void };

/** A modal panel at the bottom of the screen, whose content scrolls. */
export function Sheet({ isVisible, title, footer, children, onClose }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { isReduceMotionEnabled, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const { lifecycle } = usePlatform();
  // A modal is above every other view, so it turns transparent to let the privacy cover show.
  const opacity = useSyncExternalStore(lifecycle.subscribe, () => (lifecycle.getState() === 'active' ? 1 : 0));
  const { scrollProps, hasContentBelow } = useScrollEdges();
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { opacity, paddingTop: insets.top + SPACING.md }]}>
        <Backdrop onPress={onClose} />
        <View onAccessibilityEscape={onClose} style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Row justify="space-between" align="flex-start" style={styles.header}>
              <Text variant="title3" maximumScale={1.5} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
            </Row>
            {children}
            {isLargeText && footer}
          </ScrollView>
          {footer && !isLargeText ? (
            <Stack style={[styles.footer, hasContentBelow && styles.dividedFooter]}>{footer}</Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  onConfirm(): unknown;
  onCancel(): void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <InlineError message={error} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isMountedByTap
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  header: { marginRight: -SPACING.sm },
  title: { paddingTop: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
