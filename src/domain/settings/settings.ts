import { z } from 'zod';

import { createIntegerFieldSchema } from '@/domain/validation';

const HISTORY_LIMIT_RANGE = { min: 50, max: 5000 } as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ACCENT_NAMES = ['blue', 'teal', 'green', 'orange', 'red', 'pink'] as const;
export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  historyLimit: z.int().min(HISTORY_LIMIT_RANGE.min).max(HISTORY_LIMIT_RANGE.max),
  confirmDestructive: z.boolean(),
  theme: z.enum(THEME_MODES),
  accent: z.enum(ACCENT_NAMES),
  haptics: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  historyLimit: 500,
  confirmDestructive: true,
  theme: 'system',
  accent: 'blue',
  haptics: true,
  language: 'system',
};

export const historyLimitFormSchema = z.object({
  historyLimit: createIntegerFieldSchema(HISTORY_LIMIT_RANGE, 'historyLimitRange'),
});
