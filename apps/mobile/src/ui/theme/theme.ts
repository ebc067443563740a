import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { DisplaySettingsValues } from '../../platform/ports/display-settings';
import { usePlatform } from '../../platform/ports/platform-context';
import { COLORS, type Colors } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.5;

export type Theme = DisplaySettingsValues & {
  colors: Colors;
  /** At large text sizes, rows stack and decorative illustrations hide. */
  isLargeText: boolean;
};

function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

const getTheme = memoizeByIdentity((settings: DisplaySettingsValues): Theme => ({
  ...settings,
  colors: COLORS[settings.colorScheme],
  isLargeText: settings.fontScale >= LARGE_TEXT_FONT_SCALE,
}));

export function useTheme(): Theme {
  const { display } = usePlatform();
  return getTheme(useSyncExternalStore(display.subscribe, display.getValues));
}

/** Returns a hook whose style sheet is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
