import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/ports/platform-context';
import { createStyleHook, Illustration, RADII, SPACING, Text } from '../../ui';

const ICON_WIDTH = 96;

/** Hides health data from the picture that the system takes for the app switcher. */
export function PrivacyCover(): ReactElement | null {
  const styles = useStyles();
  const { lifecycle } = usePlatform();
  const state = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
  if (state === 'active') return null;
  return (
    <View aria-label="Daymark is hidden while you are away" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Illustration name="appIcon" width={ICON_WIDTH} style={styles.icon} />
      <Text variant="title2">Daymark</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, backgroundColor: colors.background },
  icon: { borderRadius: RADII.card, overflow: 'hidden' },
}));
