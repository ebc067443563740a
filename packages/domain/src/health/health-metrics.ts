/** The types that are read from the phone's health store. */
export const HEALTH_STORE_TYPES = ['sleepMinutes', 'steps', 'bodyTempC', 'vitaminDIntakeMcg'] as const;
export type HealthStoreType = (typeof HEALTH_STORE_TYPES)[number];

/** `vitaminDngml` is a blood level, which neither store holds. The participant enters it from a lab result. */
export const HEALTH_SAMPLE_TYPES = [...HEALTH_STORE_TYPES, 'vitaminDngml'] as const;
export type HealthSampleType = (typeof HEALTH_SAMPLE_TYPES)[number];

export type HealthMetric = {
  label: string;
  /** The unit of `toDisplayValue`'s result. */
  displayUnit: string;
  /** The inclusive bounds of a stored value. A value outside them is a device or typing error. */
  minimum: number;
  maximum: number;
  /** Converts a stored value to `displayUnit`. */
  toDisplayValue(value: number): number;
  /** Formats a stored value with its unit. */
  formatValue(value: number): string;
};

const NMOL_PER_L_PER_NG_PER_ML = 2.496;

export function convertNmolPerLToNgPerMl(nmolPerL: number): number {
  return nmolPerL / NMOL_PER_L_PER_NG_PER_ML;
}

function convertCelsiusToFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

function formatDuration(minutes: number): string {
  const roundedMinutes = Math.round(minutes);
  return `${Math.floor(roundedMinutes / 60)} h ${roundedMinutes % 60} min`;
}

function formatUpToOneDecimal(value: number): string {
  return String(Math.round(value * 10) / 10);
}

export const HEALTH_METRICS: Record<HealthSampleType, HealthMetric> = {
  sleepMinutes: {
    label: 'Sleep',
    displayUnit: 'hours',
    minimum: 1,
    maximum: 25 * 60,
    toDisplayValue: (minutes) => minutes / 60,
    formatValue: formatDuration,
  },
  steps: {
    label: 'Steps',
    displayUnit: 'steps',
    minimum: 0,
    maximum: 200_000,
    toDisplayValue: (stepCount) => stepCount,
    formatValue: (stepCount) => `${Math.round(stepCount).toLocaleString('en-US')} steps`,
  },
  bodyTempC: {
    label: 'Body temperature',
    displayUnit: '°F',
    minimum: 25,
    maximum: 45,
    toDisplayValue: convertCelsiusToFahrenheit,
    formatValue: (celsius) => `${convertCelsiusToFahrenheit(celsius).toFixed(1)} °F`,
  },
  vitaminDIntakeMcg: {
    label: 'Vitamin D intake',
    displayUnit: 'mcg',
    minimum: 0,
    maximum: 25_000,
    toDisplayValue: (micrograms) => micrograms,
    formatValue: (micrograms) => `${formatUpToOneDecimal(micrograms)} mcg`,
  },
  vitaminDngml: {
    label: 'Vitamin D blood level',
    displayUnit: 'ng/mL',
    minimum: 1,
    maximum: 400,
    toDisplayValue: (level) => level,
    formatValue: (level) => `${formatUpToOneDecimal(level)} ng/mL`,
  },
};

export function isPlausibleHealthValue(type: HealthSampleType, value: number): boolean {
  return value >= HEALTH_METRICS[type].minimum && value <= HEALTH_METRICS[type].maximum;
}
