import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SPACING, Text } from '../../ui';

/** The right side of the top bar. */
export function PageControls({ position, onClose }: { position?: string; onClose(): void }): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      {position ? (
        <Text variant="captionStrong" color="textSecondary" maximumScale={1.3}>
          {position}
        </Text>
      ) : null}
      <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACING.md } });
