import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type Text as NativeText } from 'react-native';
import { SPACING, Stack, Text, useAccessibilityFocus } from '../../ui';

type CenteredMessageProps = {
  picture?: ReactNode;
  title: string;
  message: string;
  /** 1 on a screen that does not scroll. */
  maximumScale?: number;
  children?: ReactNode;
};

/** Fills the free height of its parent. The screen reader moves to `title` when it changes. */
export function CenteredMessage({
  picture,
  title,
  message,
  maximumScale,
  children,
}: CenteredMessageProps): ReactElement {
  const titleRef = useAccessibilityFocus<NativeText>(title);
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      {picture}
      <Stack gap="xs">
        <Text ref={titleRef} variant="title2" align="center" maximumScale={maximumScale}>
          {title}
        </Text>
        <Text color="textSecondary" align="center" maximumScale={maximumScale}>
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
