import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type Text as NativeText } from 'react-native';
import { useAccessibilityFocus } from '../accessibility/use-accessibility-focus';
import { Row, Stack } from '../components/stack';
import { Text } from '../components/text';
import { SPACING, TARGET_SIZES } from '../theme/tokens';

export type ScreenHeadingProps = {
  title?: string;
  /** A short line above the title. */
  eyebrow?: string;
  subtitle?: string;
};

type Props = ScreenHeadingProps & { isLarge?: boolean; action?: ReactNode };

/** The screen reader moves to the title when it appears or changes. */
export function ScreenHeading({ title, eyebrow, subtitle, isLarge, action }: Props): ReactElement | null {
  const titleRef = useAccessibilityFocus<NativeText>(title);
  if (!title) return null;
  return (
    <Stack gap="xs" style={{ marginBottom: isLarge && !subtitle ? 0 : SPACING.xs }}>
      {eyebrow ? (
        <Row justify="space-between" gap="xs">
          <Text variant="captionStrong" color="textSecondary">
            {eyebrow}
          </Text>
          {action ? <View style={styles.eyebrowAction}>{action}</View> : null}
        </Row>
      ) : null}
      <Row justify="space-between" gap="xs" isWrapping style={isLarge && !eyebrow && styles.largeTitleRow}>
        <Text ref={titleRef} variant={isLarge ? 'title1' : 'title2'}>
          {title}
        </Text>
        {!eyebrow && action}
      </Row>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  largeTitleRow: { minHeight: TARGET_SIZES.minimum, alignContent: 'center' },
  eyebrowAction: { marginVertical: -SPACING.md },
});
