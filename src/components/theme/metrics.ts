export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 14, md: 20, lg: 28, pill: 999 } as const;
export const MIN_TARGET_SIZE = 64;

/** A second tap this soon after a screen or sheet changes was aimed at what was there before. */
export const INPUT_DELAY_MS = 350;
