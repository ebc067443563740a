import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/button';
import { SegmentedProgress, type SegmentedProgressProps } from '../components/segmented-progress';
import { Stack } from '../components/stack';
import { createStyleHook } from '../theme/theme';
import { SPACING, TARGET_SIZES } from '../theme/tokens';
import { useHardwareBack } from './use-hardware-back';

export type ScreenFrameProps = {
  /** A tab's root: the tab bar keeps it clear of the home bar, and `action` goes beside the title. */
  isTab?: boolean;
  onBack?(): void;
  backLabel?: string;
  onClose?(): void;
  /** The right side of the top bar, usually an inline `Button`. */
  action?: ReactNode;
  progress?: Omit<SegmentedProgressProps, 'variant'>;
  /** The main buttons, which stay above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
};

type ScrollState = {
  isUnderStatusBar?: boolean;

  hasContentAbove?: boolean;
  hasContentBelow?: boolean;
};

/** The parts of a screen that do not scroll. Use it directly only for content that must not scroll. */
export function ScreenFrame({
  isTab,
  onBack,
  backLabel = 'Back',
  onClose,
  action,
  progress,
  footer,
  isUnderStatusBar,
  hasContentAbove,
  hasContentBelow,
  children,
}: ScreenFrameProps & ScrollState): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(onBack);
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasTopBar = !isTab && Boolean(onBack ?? onClose ?? action);
  return (
    <View style={[styles.screen, { paddingTop: isUnderStatusBar ? 0 : insets.top, paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {hasTopBar && (
          <View style={styles.topBar}>
            <View>
              {onBack && (
                <Button variant="inline" icon={ChevronLeft} label={backLabel} style={styles.back} onPress={onBack} />
              )}
              {onClose && !onBack && <Button variant="inline" icon={X} label="Close" onPress={onClose} />}
            </View>
            {action}
          </View>
        )}
        {progress && (
          <View style={styles.progress}>
            <SegmentedProgress variant="steps" {...progress} />
          </View>
        )}
        <View style={styles.fill}>{children}</View>
        {footer ? <Stack style={[styles.footer, hasContentBelow && styles.dividedFooter]}>{footer}</Stack> : null}
      </KeyboardAvoidingView>
      {isUnderStatusBar && hasContentAbove && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  topBar: {
    minHeight: TARGET_SIZES.minimum,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  back: { marginLeft: -SPACING.xs, gap: SPACING.xs, maxWidth: undefined },
  progress: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.divider },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
