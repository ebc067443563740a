import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';
import type { DisplaySettings, DisplaySettingsValues } from '../ports/display-settings';
import { createEmitter } from '../ports/emitter';

function readValues(isReduceMotionEnabled: boolean): DisplaySettingsValues {
  const colorScheme = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
  return { colorScheme, fontScale: Dimensions.get('window').fontScale, isReduceMotionEnabled };
}

export function createNativeDisplaySettings(): DisplaySettings {
  const changes = createEmitter();
  let values = readValues(false);

  function refreshValues(isReduceMotionEnabled: boolean): void {
    const newValues = readValues(isReduceMotionEnabled);
    if (JSON.stringify(newValues) === JSON.stringify(values)) return;
    values = newValues;
    changes.emit();
  }

  Appearance.addChangeListener(() => refreshValues(values.isReduceMotionEnabled));
  Dimensions.addEventListener('change', () => refreshValues(values.isReduceMotionEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', refreshValues);
  void AccessibilityInfo.isReduceMotionEnabled().then(refreshValues);

  return { getValues: () => values, subscribe: changes.subscribe };
}
