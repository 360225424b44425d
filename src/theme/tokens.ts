export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { xs: 4, sm: 8, md: 16, lg: 24, full: 999 } as const;

export const iconSizes = { sm: 20, md: 24, lg: 32 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

export const durationsMs = { press: 80, release: 180 } as const;
