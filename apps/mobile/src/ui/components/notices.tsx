import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Button } from './button';
import { Icon, TONE_COLORS, type Tone } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

type TagProps = { label: string; tone?: Tone; icon?: LucideIcon };

/** A short status that cannot be pressed. The success tone has no background. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.tag, tone === 'success' ? styles.plainTag : { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size="small" />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

type BannerProps = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; isBusy?: boolean; onPress(): unknown };
  children?: ReactNode;
};

/** A state that lasts and needs attention. */
export function Banner({ title, message, tone = 'accent', icon = Info, action, children }: BannerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isLargeText && <Icon icon={icon} color={foreground} />}
      <Stack gap="xs" style={styles.fill}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && <Button variant="inline" style={styles.bannerAction} {...action} />}
      </Stack>
    </Row>
  );
}

/** A quiet footnote with an icon. */
export function Note({ icon = Info, children }: { icon?: LucideIcon; children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="flex-start" style={styles.note}>
      <Icon icon={icon} color="textSecondary" size="medium" />
      <Text variant="caption" color="textSecondary">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.tag },
  plainTag: { paddingHorizontal: 0 },
  banner: { padding: SPACING.lg, borderRadius: RADII.card },
  bannerAction: { marginBottom: -SPACING.sm },
  fill: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs },
});
