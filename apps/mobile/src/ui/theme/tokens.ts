export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 } as const;

export const RADII = { tag: 8, cell: 12, control: 16, card: 24, sheet: 32, pill: 999 } as const;

/** Minimum heights of touch targets. */
export const TARGET_SIZES = { minimum: 48, button: 56, row: 64 } as const;

export const ICON_SIZES = { small: 16, medium: 20, large: 24 } as const;

export const DURATIONS_MS = { short: 150, long: 250 } as const;
