import {
  buildCancelWatchdogCommand,
  buildGuardedDisplayCommand,
  getRevertMarkerPath,
} from '@/domain/commands/displayCommands';

import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { createMemoryStorage } from '../../dev/ports/memoryStorage';
import { runCommand } from './runCommand';

const markerPath = getRevertMarkerPath('token');

async function startGuardedChange() {
  const storage = createMemoryStorage();
  const phone = createSimulatedPhone({ profile: 'pixel8', storage });
  const command = buildGuardedDisplayCommand({
    markerPath,
    previous: { size: null, density: 480 },
    requested: { density: 400 },
    delaySeconds: 17,
  });
  await runCommand(phone, command);
  return { phone, storage };
}

beforeEach(() => jest.useFakeTimers());

test('the watchdog restores the previous density after its delay', async () => {
  const { phone } = await startGuardedChange();

  await jest.advanceTimersByTimeAsync(16_999);
  expect(phone.state.display.densityOverride).toBe(400);
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.state.display.densityOverride).toBe(480);
});

test('removing the marker cancels the watchdog', async () => {
  const { phone } = await startGuardedChange();

  await runCommand(phone, buildCancelWatchdogCommand(markerPath));
  await jest.advanceTimersByTimeAsync(17_000);

  expect(phone.state.display.densityOverride).toBe(400);
});

test('the watchdog keeps its deadline across a page reload', async () => {
  const { storage } = await startGuardedChange();
  await jest.advanceTimersByTimeAsync(10_000);
  // A reload drops the timers of the page and keeps the clock.
  jest.useFakeTimers({ now: Date.now() });

  const reloadedPhone = createSimulatedPhone({ profile: 'pixel8', storage });

  await jest.advanceTimersByTimeAsync(6999);
  expect(reloadedPhone.state.display.densityOverride).toBe(400);
  await jest.advanceTimersByTimeAsync(1);
  expect(reloadedPhone.state.display.densityOverride).toBe(480);
});

test('a reboot ends the watchdog', async () => {
  const { phone } = await startGuardedChange();

  phone.rebootPhone();
  await jest.advanceTimersByTimeAsync(17_000);

  expect(phone.state.display.densityOverride).toBe(400);
});
