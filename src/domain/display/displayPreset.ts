import { z } from 'zod';

import {
  createIntegerFieldSchema,
  optionalNameSchema,
  type ValidationCode,
} from '@/domain/validation';

import { isSameSize, type DisplayMetrics, type DisplaySize } from './displayState';

const DENSITY_RANGE = { min: 120, max: 640 } as const;
const DIMENSION_RANGE = { min: 320, max: 4320 } as const;
export const NATIVE_PRESET_ID = 'native';

const BUILT_IN_SCALE_FACTORS = [5 / 6, 2 / 3, 1 / 2];

const densitySchema = z.int().min(DENSITY_RANGE.min).max(DENSITY_RANGE.max);
const dimensionSchema = z.int().min(DIMENSION_RANGE.min).max(DIMENSION_RANGE.max);

export const displayPresetSchema = z.object({
  id: z.string(),
  name: z.string(),
  width: dimensionSchema,
  height: dimensionSchema,
  density: densitySchema.optional(),
  builtIn: z.boolean(),
});
export type DisplayPreset = z.infer<typeof displayPresetSchema>;

export const densityFieldSchema = createIntegerFieldSchema(DENSITY_RANGE, 'densityRange');

const presetFieldsSchema = z.object({
  name: optionalNameSchema,
  width: createIntegerFieldSchema(DIMENSION_RANGE, 'dimensionRange'),
  height: createIntegerFieldSchema(DIMENSION_RANGE, 'dimensionRange'),
});
export type PresetFields = z.output<typeof presetFieldsSchema>;

/** The list selects a preset by its size, so each size may appear once. */
export function createPresetFormSchema(listedSizes: DisplaySize[]): typeof presetFieldsSchema {
  return presetFieldsSchema.refine(
    (size) => !listedSizes.some((listedSize) => isSameSize(listedSize, size)),
    { path: ['height'], error: 'presetDuplicate' satisfies ValidationCode },
  );
}

/** `wm size` leaves the density unchanged. This density keeps the interface at the same scale. */
export function getProportionalDensity(size: DisplaySize, physical: DisplayMetrics): number {
  const scaleFactor =
    Math.min(size.width, size.height) / Math.min(physical.size.width, physical.size.height);
  const density = Math.round(physical.density * scaleFactor);
  return Math.min(Math.max(density, DENSITY_RANGE.min), DENSITY_RANGE.max);
}

function roundToEven(value: number): number {
  return Math.round(value / 2) * 2;
}

/** The physical size first, then each smaller size that is within the limits. */
export function deriveBuiltInPresets(physical: DisplayMetrics): DisplayPreset[] {
  const scaledPresets = BUILT_IN_SCALE_FACTORS.map((scaleFactor) => {
    const size = {
      width: roundToEven(physical.size.width * scaleFactor),
      height: roundToEven(physical.size.height * scaleFactor),
    };
    const name = `${Math.round(scaleFactor * 100)}%`;
    const density = getProportionalDensity(size, physical);
    return { id: name, name, ...size, density, builtIn: true };
  });
  return [
    {
      id: NATIVE_PRESET_ID,
      name: '100%',
      ...physical.size,
      density: physical.density,
      builtIn: true,
    },
    ...scaledPresets.filter((preset) => displayPresetSchema.safeParse(preset).success),
  ];
}
