import { z } from 'zod';

const displaySizeSchema = z.object({ width: z.int(), height: z.int() });
export type DisplaySize = z.infer<typeof displaySizeSchema>;

/** Null means that the physical value applies. */
export interface DisplayOverrides {
  size: DisplaySize | null;
  density: number | null;
}

export const displayMetricsSchema = z.object({ size: displaySizeSchema, density: z.int() });
export type DisplayMetrics = z.infer<typeof displayMetricsSchema>;

export interface DisplayState {
  physical: DisplayMetrics;
  current: DisplayMetrics;
}

/** Android's smallest supported screen width. System UI is clipped below it. */
export const MIN_USABLE_WIDTH_DP = 320;

const BASELINE_DENSITY = 160;

export function isSameSize(first: DisplaySize, second: DisplaySize): boolean {
  return first.width === second.width && first.height === second.height;
}

export function isSameMetrics(first: DisplayMetrics, second: DisplayMetrics): boolean {
  return isSameSize(first.size, second.size) && first.density === second.density;
}

/** Android clears an override that equals the physical value. */
export function getOverrides({ physical, current }: DisplayState): DisplayOverrides {
  return {
    size: isSameSize(current.size, physical.size) ? null : current.size,
    density: current.density === physical.density ? null : current.density,
  };
}

export function getSmallestWidthDp({ size, density }: DisplayMetrics): number {
  return Math.floor((Math.min(size.width, size.height) * BASELINE_DENSITY) / density);
}

/** The metrics that `requested` results in, unless Android clamps the size. */
export function predictMetrics(
  { physical, current }: DisplayState,
  { size, density }: Partial<DisplayOverrides>,
): DisplayMetrics {
  return {
    size: size === undefined ? current.size : (size ?? physical.size),
    density: density === undefined ? current.density : (density ?? physical.density),
  };
}

/** The request that turns the current metrics into `target`, without the fields that are equal. */
export function createDisplayRequest(
  { physical, current }: DisplayState,
  target: DisplayMetrics,
): Partial<DisplayOverrides> {
  const overrides = getOverrides({ physical, current: target });
  return {
    ...(!isSameSize(current.size, target.size) && { size: overrides.size }),
    ...(current.density !== target.density && { density: overrides.density }),
  };
}

/** Android clamps a size silently, so any new size counts as the requested one. */
export function isRequestApplied(
  previous: DisplayState,
  requested: Partial<DisplayOverrides>,
  current: DisplayMetrics,
): boolean {
  const expected = predictMetrics(previous, requested);
  const isSizeApplied =
    isSameSize(current.size, expected.size) || !isSameSize(current.size, previous.current.size);
  return isSizeApplied && current.density === expected.density;
}
