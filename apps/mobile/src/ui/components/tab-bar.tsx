import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { createStyleHook, useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

/** Five labels fit a 320-point screen up to this scale. */
const LABEL_MAXIMUM_SCALE = 1.4;

/** VoiceOver says "tab, 1 of 5" only inside the tabbar trait, which Android rejects. */
const BAR_ROLE: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Use as `tabBar={(props) => <TabBar {...props} />}`. It reads each screen's `title` and `tabBarIcon`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View {...BAR_ROLE} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textSecondary';

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarAccessibilityLabel ?? title}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZES.large })}
            </View>
            <Text variant="axisStrong" color={color} numberOfLines={1} maximumScale={LABEL_MAXIMUM_SCALE}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tab: { flex: 1, minHeight: TARGET_SIZES.button, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  focusedPill: { backgroundColor: colors.primaryContainer },
}));
