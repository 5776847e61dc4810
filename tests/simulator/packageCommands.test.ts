import { buildGrantSecureSettingsCommand } from '@/domain/commands/accessCommands';

import { createSimulator } from '../../dev/createSimulator';
import { PHONE_PROFILES, type PhoneProfileId } from '../../dev/phone/phoneProfiles';
import { ROOT_UID } from '../../dev/phone/phoneState';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { runCommand } from './runCommand';

const UNINSTALL = 'pm uninstall --user 0';

test.each(Object.keys(PHONE_PROFILES) as PhoneProfileId[])(
  'profile %s has a package for each role',
  (profile) => {
    const { packages, roles } = createSimulatedPhone({ profile }).state;

    expect(Object.keys(packages)).toEqual(expect.arrayContaining(Object.values(roles)));
  },
);

test.each([
  ['samsung', `${UNINSTALL} com.example.feed`, 'only root can delete system app', 1],
  ['pixel8', `${UNINSTALL} com.example.parental`, 'DELETE_FAILED_USER_RESTRICTED', 1],
  ['pixel8', `${UNINSTALL} com.example.workprofile`, 'DELETE_FAILED_DEVICE_POLICY_MANAGER', 1],
  ['xiaomi', `${UNINSTALL} com.example.market`, 'Success', 0],
  ['xiaomi', 'pm disable-user com.example.feed', 'Cannot disable system packages.', 255],
  ['pixel8', 'pm enable com.example.demo', 'Shell cannot change component state', 255],
  ['pixel8', 'pm disable-user --user 10 com.example.feed', 'permission to access user 10', 255],
  [
    'android6',
    'pm install-existing com.example.stickers',
    'Unknown command: install-existing',
    255,
  ],
  ['android6', 'cmd package install-existing com.example.stickers', 'not found', 127],
] as const)('on %s, %j prints %j and changes nothing', async (profile, command, text, exitCode) => {
  const phone = createSimulatedPhone({ profile });

  const result = await runCommand(phone, `${command} 2>&1`);

  expect(result).toMatchObject({ stdout: expect.stringContaining(text), exitCode });
  expect(phone.state.packages).toEqual(createSimulatedPhone({ profile }).state.packages);
});

test('root uninstalls a system app on the Samsung profile', async () => {
  const phone = createSimulatedPhone({ profile: 'samsung' });

  await runCommand(phone, `${UNINSTALL} com.example.feed`, { uid: ROOT_UID });

  expect(phone.state.packages['com.example.feed']?.installedForUser).toBe(false);
});

test.each([
  ['com.example.feed', 0],
  ['com.example.notes', 1],
])('restoring the uninstalled %s exits %i', async (name, exitCode) => {
  const phone = createSimulatedPhone({ profile: 'pixel8' });
  await runCommand(phone, `${UNINSTALL} ${name}`);

  const result = await runCommand(phone, `cmd package install-existing ${name} && pm path ${name}`);

  expect(result.exitCode).toBe(exitCode);
});

test.each([
  ['-d -3', 'package:com.example.farm\n'],
  ['stickers', ''],
  ['-u -s stickers', 'package:com.example.stickers\n'],
  ['-e --show-versioncode example.notes', 'package:com.example.notes versionCode:30200\n'],
])('pm list packages %s prints %j', async (options, stdout) => {
  const phone = createSimulatedPhone({ profile: 'pixel8' });

  expect((await runCommand(phone, `pm list packages ${options}`)).stdout).toBe(stdout);
});

test('HOME resolves to the fallback while the launcher is disabled', async () => {
  const phone = createSimulatedPhone({ profile: 'pixel8' });
  await runCommand(phone, `pm disable-user ${phone.state.roles.launcher}`);

  const { stdout } = await runCommand(
    phone,
    'cmd package resolve-activity --brief -c android.intent.category.HOME',
  );

  expect(stdout).toContain('com.android.settings/.FallbackHome');
});

test.each([
  ['allowed', 0, true],
  ['blocked', 255, false],
  ['ignored', 0, false],
] as const)('a grant that is %s exits %i', async (permissionGrant, exitCode, isGranted) => {
  const { phone, access } = createSimulator({ scenario: 'shizuku' });
  phone.state.behavior.permissionGrant = permissionGrant;

  const result = await runCommand(phone, buildGrantSecureSettingsCommand('app.sysdeck', 0));

  expect([result.exitCode, access.hasSecureSettingsGrant()]).toEqual([exitCode, isGranted]);
});
