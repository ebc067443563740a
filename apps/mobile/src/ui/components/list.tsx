import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { Card } from './card';
import { Icon, IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

type RowContentProps = {
  title: string;
  /** A short accent line above the title. */
  eyebrow?: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces the tile of `icon`. */
  leading?: ReactNode;
  /** Follows the text, or goes under it at large text sizes. */
  trailing?: ReactNode;
  isDanger?: boolean;
};

function RowContent({
  title,
  eyebrow,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDanger,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <>
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={isDanger ? 'danger' : 'primary'} />))}
      <View style={styles.content}>
        <View style={styles.titles}>
          {eyebrow ? (
            <Text variant="captionStrong" color="accentText">
              {eyebrow}
            </Text>
          ) : null}
          <Text variant={subtitle ? 'label' : 'bodyStrong'} color={isDanger ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    </>
  );
}

type ListRowProps = RowContentProps & {
  /** Defaults to the row's eyebrow, title, subtitle and value, joined by commas. */
  accessibilityLabel?: string;
  /** Replaces the chevron of a pressable row; null shows none. */
  accessoryIcon?: LucideIcon | null;
  role?: 'button' | 'link';
  onPress?(): void;
};

export function ListRow({
  accessibilityLabel,
  accessoryIcon = ChevronRight,
  role = 'button',
  onPress,
  ...content
}: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  const label =
    accessibilityLabel ?? [content.eyebrow, content.title, content.subtitle, content.value].filter(Boolean).join(', ');
  return (
    <Touchable role={role} aria-label={label} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {accessoryIcon && <Icon icon={accessoryIcon} color="border" size="medium" />}
    </Touchable>
  );
}

type SwitchRowProps = Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> & {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch's target. */
export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={[styles.thumb, isOn && styles.onThumb]}>
          {isOn && <Check color={colors.primary} size={ICON_SIZES.small} strokeWidth={3} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.divider },
  row: {
    minHeight: TARGET_SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: isLargeText
    ? { flex: 1, alignItems: 'flex-start', gap: SPACING.xs }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: isLargeText ? { alignSelf: 'stretch' } : { flex: 1, gap: 2 },
  value: isLargeText ? {} : { maxWidth: '55%', textAlign: 'right' },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.pill,
  },
  onTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  onThumb: { backgroundColor: colors.onPrimary },
}));
