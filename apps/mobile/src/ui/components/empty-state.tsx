import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration, type IllustrationName } from '../illustrations/illustration';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './button';
import { Stack } from './stack';
import { Text } from './text';

type EmptyStateProps = {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** What is missing, such as a `SegmentedProgress`. */
  children?: ReactNode;
};

const ILLUSTRATION_WIDTH = 200;

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <Stack style={styles.container}>
      {illustration && (
        <Illustration name={illustration} width={ILLUSTRATION_WIDTH} isRounded style={styles.centered} />
      )}
      <Text variant="title3" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // It takes the height that a screen's other content leaves, and sits just above the middle of it.
  container: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xxl },
  centered: { alignSelf: 'center' },
  action: { alignSelf: 'center', maxWidth: '100%', marginTop: SPACING.xs, paddingHorizontal: SPACING.xxl },
});
