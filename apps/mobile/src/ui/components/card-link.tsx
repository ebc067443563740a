import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { createStyleHook, useTheme } from '../theme/theme';
import { SPACING, TARGET_SIZES } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type CardLinkProps = { icon: LucideIcon; label: string; accessibilityLabel?: string; onPress(): void };

/** A link under a divider, at the bottom of a flush `Card`. */
export function CardLink({ icon, label, accessibilityLabel = label, onPress }: CardLinkProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable role="link" aria-label={accessibilityLabel} style={styles.link} onPress={() => onPress()}>
      {!isLargeText && <Icon icon={icon} size="medium" />}
      <Text variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} color="border" size="medium" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  link: {
    minHeight: TARGET_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flex: 1 },
}));
