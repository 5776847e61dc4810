export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 12, hero: 16, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
