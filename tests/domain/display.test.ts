import { deriveBuiltInPresets } from '@/domain/display/displayPreset';
import { createDisplayRequest } from '@/domain/display/displayState';
import { parseDisplayState } from '@/domain/display/wmOutput';

const PHYSICAL = { size: { width: 1080, height: 2400 }, density: 420 };

test('reads the physical values when no Override line is printed', () => {
  const state = parseDisplayState('Physical size: 1080x2400\r\nPhysical density: 420\r\n');

  expect(state).toEqual({ physical: PHYSICAL, current: PHYSICAL });
});

test('reads the Override lines as the current values', () => {
  const output =
    'Physical size: 1080x2400\nOverride size: 720x1600\nPhysical density: 420\nOverride density: 280';

  expect(parseDisplayState(output).current).toEqual({
    size: { width: 720, height: 1600 },
    density: 280,
  });
});

test('rejects output without the physical values', () => {
  expect(() => parseDisplayState("Can't find service: window")).toThrow('unexpectedOutput');
});

test('derives presets with a proportional density', () => {
  expect(
    deriveBuiltInPresets(PHYSICAL).map(({ width, height, density }) => [width, height, density]),
  ).toEqual([
    [1080, 2400, 420],
    [900, 2000, 350],
    [720, 1600, 280],
    [540, 1200, 210],
  ]);
});

test('omits a preset that is narrower than 320 pixels', () => {
  const presets = deriveBuiltInPresets({ size: { width: 480, height: 800 }, density: 240 });

  expect(presets.map(({ width }) => width)).toEqual([480, 400, 320]);
});

test('requests a reset for the physical density, and omits the unchanged size', () => {
  const state = { physical: PHYSICAL, current: { ...PHYSICAL, density: 400 } };

  expect(createDisplayRequest(state, PHYSICAL)).toStrictEqual({ density: null });
});
