import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStyleHook,
  Icon,
  RADII,
  Row,
  SPACING,
  TARGET_SIZES,
  Text,
  Touchable,
  useImmediateAnnouncement,
  useSinglePress,
} from '../../../ui';

type PillButtonProps = { label: string; icon?: LucideIcon; isPrimary?: boolean; onPress(): void };

function PillButton({ label, icon, isPrimary, onPress }: PillButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={useSinglePress(onPress)}
      style={[styles.pill, isPrimary && styles.primaryPill]}
    >
      {icon && <Icon icon={icon} color="text" size="medium" />}
      <Text variant="label" color={isPrimary ? 'onPrimary' : 'text'} maximumScale={1}>
        {label}
      </Text>
    </Touchable>
  );
}

type RunHeaderProps = { title: string; subtitle: string; onStop?(): void };

export function RunHeader({ title, subtitle, onStop }: RunHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.header}>
      <View style={styles.fill}>
        <Text variant="label" maximumScale={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maximumScale={1}>
          {subtitle}
        </Text>
      </View>
      {onStop && <PillButton label="Stop" icon={X} onPress={onStop} />}
    </Row>
  );
}

/**
 * Replaces the header, so that it covers no stimulus while the clock runs. "No" takes the position of "Stop", so that
 * a double tap does not end the task.
 */
export function StopQuestion({ onConfirm, onCancel }: { onConfirm(): void; onCancel(): void }): ReactElement {
  const styles = useStyles();
  useImmediateAnnouncement('Stop now?');
  return (
    <Row gap="sm" style={styles.header}>
      <Text variant="label" maximumScale={1} style={styles.fill}>
        Stop now?
      </Text>
      <PillButton label="Yes, stop" isPrimary onPress={onConfirm} />
      <PillButton label="No" onPress={onCancel} />
    </Row>
  );
}

const PILL_MINIMUM_WIDTH = 96;

const useStyles = createStyleHook(({ colors }) => ({
  header: { height: TARGET_SIZES.button, paddingHorizontal: SPACING.xl },
  fill: { flex: 1 },
  pill: {
    minWidth: PILL_MINIMUM_WIDTH,
    height: TARGET_SIZES.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
  },
  primaryPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
