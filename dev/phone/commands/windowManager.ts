import type { PhoneState } from '../phoneState';
import {
  createError,
  createSuccess,
  createUnknownVerbError,
  type Command,
  type CommandResult,
} from './command';

const MIN_SIZE_PIXELS = 200;
const MIN_DENSITY = 72;

function clampSize(pixels: number, maxPixels: number): number {
  return Math.min(Math.max(pixels, MIN_SIZE_PIXELS), maxPixels);
}

function runSize(value: string | undefined, { display, behavior }: PhoneState): CommandResult {
  const { physicalSize, sizeOverride } = display;
  if (value === undefined) {
    const lines = [`Physical size: ${physicalSize.width}x${physicalSize.height}`];
    if (sizeOverride) lines.push(`Override size: ${sizeOverride.width}x${sizeOverride.height}`);
    return createSuccess(lines);
  }
  if (value === 'reset') {
    display.sizeOverride = null;
    return createSuccess();
  }
  const match = /^(\d+)x(\d+)$/.exec(value);
  if (!match) return createError(`Error: bad size ${value}`, 255);
  const width = clampSize(Number(match[1]), behavior.maxDisplaySize.width);
  const height = clampSize(Number(match[2]), behavior.maxDisplaySize.height);
  const isPhysical = width === physicalSize.width && height === physicalSize.height;
  display.sizeOverride = isPhysical ? null : { width, height };
  return createSuccess();
}

function runDensity(value: string | undefined, { display }: PhoneState): CommandResult {
  const { physicalDensity, densityOverride } = display;
  if (value === undefined) {
    const lines = [`Physical density: ${physicalDensity}`];
    if (densityOverride !== null) lines.push(`Override density: ${densityOverride}`);
    return createSuccess(lines);
  }
  if (value !== 'reset' && !/^-?\d+$/.test(value)) {
    const exception = `java.lang.NumberFormatException: For input string: "${value}"`;
    return createError(`Error: bad number ${exception}`, 255);
  }
  const density = value === 'reset' ? physicalDensity : Number(value);
  if (density < MIN_DENSITY) return createError(`Error: density must be >= ${MIN_DENSITY}`, 255);
  display.densityOverride = density === physicalDensity ? null : density;
  return createSuccess();
}

export const runWm: Command = ([verb = '', value], { state }) => {
  if (verb === 'size') return runSize(value, state);
  if (verb === 'density') return runDensity(value, state);
  return createUnknownVerbError(verb);
};
