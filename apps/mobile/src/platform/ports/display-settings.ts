export type DisplaySettingsValues = {
  colorScheme: 'light' | 'dark';
  /** The system text size; 1 is the default. */
  fontScale: number;
  isReduceMotionEnabled: boolean;
};

export interface DisplaySettings {
  /** Returns the same object until a value changes. */
  getValues(): DisplaySettingsValues;
  subscribe(listener: () => void): () => void;
}
