import { z } from 'zod';

import type { AnimationScaleKey } from '@/domain/settings/globalSettings';

export const ANIMATION_SCALE_STEPS = [0, 0.5, 1, 1.5, 2, 5, 10] as const;
export const animationScaleSchema = z.literal(ANIMATION_SCALE_STEPS);

export type AnimationScales = Record<AnimationScaleKey, number>;

const DEFAULT_SCALE = 1;

/** Another app can store any float, so the result need not be one of the steps. */
export function parseAnimationScale(settingValue: string | null): number {
  const scale = Number.parseFloat(settingValue ?? '');
  return Number.isNaN(scale) ? DEFAULT_SCALE : scale;
}

export function findNearestStepIndex(scale: number): number {
  const distances = ANIMATION_SCALE_STEPS.map((step) => Math.abs(step - scale));
  return distances.indexOf(Math.min(...distances));
}

/** Returns null when the three scales differ. */
export function getUniformScale(scales: AnimationScales): number | null {
  const scale = scales.window_animation_scale;
  return Object.values(scales).every((otherScale) => otherScale === scale) ? scale : null;
}

export function createUniformScales(scale: number): AnimationScales {
  return {
    window_animation_scale: scale,
    transition_animation_scale: scale,
    animator_duration_scale: scale,
  };
}
