import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { densityFieldSchema } from '@/domain/display/displayPreset';
import {
  createDisplayRequest,
  type DisplayMetrics,
  type DisplaySize,
} from '@/domain/display/displayState';
import { ANIMATION_SCALE_KEYS } from '@/domain/settings/globalSettings';
import type { AnimationScales } from '@/domain/speed/animationScale';

import type { SpeedRequest, SpeedState } from './useSpeed';

export type DensityControl = Control<{ density: string }, unknown, { density: number }>;

export interface SpeedDraft {
  /** The current values with the edits applied. */
  scales: AnimationScales;
  size: DisplaySize;
  /** Null while the field is invalid. */
  density: number | null;
  densityControl: DensityControl;
  changeCount: number;
  editScales(scales: Partial<AnimationScales>): void;
  editDensity(density: number): void;
  editMetrics(metrics: DisplayMetrics): void;
  discardScaleEdits(): void;
  discardEdits(): void;
  /** Shows the field's error, and does not call `onValid`, when the density is invalid. */
  submitDraft(onValid: (request: SpeedRequest) => void): Promise<void>;
}

/** The unapplied edits of the Speed screen. A value without an edit follows the system. */
export function useSpeedDraft({ scales, display }: SpeedState): SpeedDraft {
  const [editedScales, setEditedScales] = useState<Partial<AnimationScales>>({});
  const [editedSize, setEditedSize] = useState<DisplaySize | null>(null);
  const currentValues = { density: String(display.current.density) };
  // The system's own values are always accepted, also outside the range that a user may type.
  const densitySchema = z.union(
    [
      densityFieldSchema,
      z.literal([currentValues.density, String(display.physical.density)]).transform(Number),
    ],
    'densityRange',
  );
  const form = useForm({
    resolver: zodResolver(z.object({ density: densitySchema })),
    values: currentValues,
    mode: 'onTouched',
  });
  const density =
    densitySchema.safeParse(useWatch({ control: form.control, name: 'density' })).data ?? null;
  const size = editedSize ?? display.current.size;

  const draftScales = { ...scales, ...editedScales };
  const changedScaleKeys = ANIMATION_SCALE_KEYS.filter((key) => draftScales[key] !== scales[key]);
  const request: SpeedRequest = {
    scales: Object.fromEntries(changedScaleKeys.map((key) => [key, draftScales[key]])),
    display: createDisplayRequest(display, { size, density: density ?? display.current.density }),
  };
  const invalidFieldCount = density === null ? 1 : 0;

  function editDensity(newDensity: number): void {
    form.setValue('density', String(newDensity), { shouldValidate: true });
  }

  return {
    scales: draftScales,
    size,
    density,
    densityControl: form.control,
    changeCount: changedScaleKeys.length + Object.keys(request.display).length + invalidFieldCount,
    editScales: (newScales) => setEditedScales((previous) => ({ ...previous, ...newScales })),
    editDensity,
    editMetrics(metrics) {
      setEditedSize(metrics.size);
      editDensity(metrics.density);
    },
    discardScaleEdits: () => setEditedScales({}),
    discardEdits() {
      setEditedScales({});
      setEditedSize(null);
      form.reset();
    },
    submitDraft: (onValid) => form.handleSubmit(() => onValid(request))(),
  };
}
