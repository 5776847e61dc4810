import { OperationError } from '@/domain/failures/operationError';

import type { DisplaySize, DisplayState } from './displayState';

export function formatSize({ width, height }: DisplaySize): string {
  return `${width}x${height}`;
}

/** The inverse of `formatSize`. */
export function parseSize(text: string): DisplaySize {
  const [width, height] = text.split('x');
  return { width: Number(width), height: Number(height) };
}

/** Parses `wm size` and `wm density`. An Override line appears only while an override is set. */
export function parseDisplayState(output: string): DisplayState {
  const physicalSize = /Physical size: (\d+x\d+)/.exec(output)?.[1];
  const physicalDensity = /Physical density: (\d+)/.exec(output)?.[1];
  if (physicalSize === undefined || physicalDensity === undefined) {
    throw new OperationError('unexpectedOutput', { output });
  }
  const size = /Override size: (\d+x\d+)/.exec(output)?.[1] ?? physicalSize;
  const density = /Override density: (\d+)/.exec(output)?.[1] ?? physicalDensity;
  return {
    physical: { size: parseSize(physicalSize), density: Number(physicalDensity) },
    current: { size: parseSize(size), density: Number(density) },
  };
}
