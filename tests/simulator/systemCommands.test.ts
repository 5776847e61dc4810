import { READ_DISPLAY_COMMAND } from '@/domain/commands/displayCommands';
import { FORCE_DOZE_COMMAND } from '@/domain/commands/dozeCommands';
import { parseDisplayState } from '@/domain/display/wmOutput';

import { ROOT_UID } from '../../dev/phone/phoneState';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { runCommand } from './runCommand';

const SAFE_MODE_COMMAND = 'setprop persist.sys.safemode 1 && reboot';

test('a deleted setting reads as null', async () => {
  const phone = createSimulatedPhone({ profile: 'pixel8' });

  const { stdout } = await runCommand(
    phone,
    'settings delete global window_animation_scale; settings get global window_animation_scale',
  );

  expect(stdout).toBe('Deleted 1 rows\nnull\n');
});

test('the Samsung profile ships with display overrides', async () => {
  const phone = createSimulatedPhone({ profile: 'samsung' });

  const { stdout } = await runCommand(phone, READ_DISPLAY_COMMAND);

  expect(parseDisplayState(stdout)).toEqual({
    physical: { size: { width: 1440, height: 3120 }, density: 600 },
    current: { size: { width: 1080, height: 2340 }, density: 450 },
  });
});

test('wm size clamps without an error', async () => {
  const phone = createSimulatedPhone({ profile: 'xiaomi' });

  const { exitCode } = await runCommand(phone, 'wm size 4320x100');

  expect([exitCode, phone.state.display.sizeOverride]).toEqual([0, { width: 2160, height: 200 }]);
});

test('setting the physical density clears the override', async () => {
  const phone = createSimulatedPhone({ profile: 'samsung' });

  await runCommand(phone, 'wm density 600');

  expect(phone.state.display.densityOverride).toBeNull();
});

test.each([
  ['pixel8', 'Now forced in to deep idle mode\n', true],
  ['xiaomi', 'Unable to go deep idle; not enabled\n', false],
] as const)('force-idle on %s prints %j and exits 0', async (profile, stdout, isForced) => {
  const phone = createSimulatedPhone({ profile });

  expect(await runCommand(phone, FORCE_DOZE_COMMAND)).toMatchObject({ stdout, exitCode: 0 });
  expect(phone.state.doze.forced).toBe(isForced);
});

test('a reboot increments boot_count and clears forced Doze', async () => {
  const phone = createSimulatedPhone({ profile: 'pixel8' });
  phone.state.settings.boot_count = '3';

  await runCommand(phone, `${FORCE_DOZE_COMMAND}; reboot`);

  expect(phone.state).toMatchObject({ settings: { boot_count: '4' }, doze: { forced: false } });
});

test.each([
  ['pixel8', 'reboot fastboot', 'fastboot'],
  ['android6', 'reboot fastboot', 'bootloader'],
  ['pixel8', 'reboot -p', 'powerOff'],
  ['pixel8', SAFE_MODE_COMMAND, null],
] as const)('on %s, %j reboots to %s', async (profile, command, target) => {
  const phone = createSimulatedPhone({ profile });

  await runCommand(phone, command);

  expect(phone.state.lastRebootTarget).toBe(target);
});

test('root can reboot to safe mode', async () => {
  const phone = createSimulatedPhone({ profile: 'pixel8' });

  await runCommand(phone, SAFE_MODE_COMMAND, { uid: ROOT_UID });

  expect(phone.state.lastRebootTarget).toBe('safeMode');
});
