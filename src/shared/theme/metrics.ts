export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const SCREEN_GUTTER = 12;
export const TOUCH_TARGET = 48;

/** `control` makes a pill at 48 points, and a rounded box when large text makes it taller. */
export const radii = { card: 28, control: 24, round: 999 } as const;

export const durations = { fast: 150, normal: 250 } as const;
export const TOAST_DURATION_MS = 5000;
