import { createTestContext, listHistory } from '../support/testContext';

const ADGUARD = { mode: 'hostname', hostname: 'dns.adguard-dns.com' };

function listCommands(services) {
  return listHistory(services)
    .map(({ command }) => command)
    .reverse();
}

test('writes through the secure-settings grant without a shell command', async () => {
  const { services, shell, phone } = createTestContext({ scenario: 'secure-settings' });

  await services.animationService.applyScales(shell, { window_animation_scale: 0.5 });

  expect(phone.state.settings.window_animation_scale).toBe('0.5');
  expect(phone.commandLog).toEqual([]);
});

test('falls back to the elevated channel when the Android API refuses the write', async () => {
  const { services, shell, phone, ports, access } = createTestContext();
  access.setSecureSettingsGrant(true);
  jest.spyOn(ports.shellChannel, 'putGlobalSetting').mockResolvedValue(false);

  await services.animationService.applyScales(shell, { window_animation_scale: 0 });

  expect(phone.commandLog).toEqual(['settings put global window_animation_scale 0']);
});

test('keeps no snapshot for a write that had no access', async () => {
  const { services, shell } = createTestContext({ scenario: 'fresh' });

  await expect(services.dnsService.applyDns(shell, ADGUARD)).rejects.toMatchObject({
    reason: 'secureSettingsUnavailable',
  });

  expect(services.snapshotStore.getState().snapshots).toEqual([]);
});

test('rejects a scale that is not a step', async () => {
  const { services, shell } = createTestContext();

  await expect(
    services.animationService.applyScales(shell, { window_animation_scale: 0.7 }),
  ).rejects.toThrow();

  expect(listHistory(services)).toEqual([]);
});

test('keeps the first value of a key as its snapshot', async () => {
  const { services, shell, phone } = createTestContext();
  phone.state.settings.window_animation_scale = '2';

  await services.animationService.applyScales(shell, { window_animation_scale: 0.5 });
  await services.animationService.applyScales(shell, { window_animation_scale: 0 });

  expect(services.snapshotStore.getState().snapshots).toMatchObject([{ originalValue: '2' }]);
});

test('writes the specifier before it enters hostname mode', async () => {
  const { services, shell } = createTestContext();

  await services.dnsService.applyDns(shell, ADGUARD);

  expect(listCommands(services)).toEqual([
    'settings put global private_dns_specifier dns.adguard-dns.com',
    'settings put global private_dns_mode hostname',
  ]);
});

test('leaves hostname mode before it unsets the specifier', async () => {
  const { services, shell } = createTestContext();
  const undoAssignments = await services.dnsService.applyDns(shell, ADGUARD);

  await services.globalSettingsService.writeSettings(shell, undoAssignments);

  expect(listCommands(services).slice(2)).toEqual([
    'settings delete global private_dns_mode',
    'settings delete global private_dns_specifier',
  ]);
});

test('keeps the hostname when Private DNS is turned off', async () => {
  const { services, shell } = createTestContext();
  await services.dnsService.applyDns(shell, ADGUARD);

  await services.dnsService.applyDns(shell, { mode: 'off' });

  expect(await services.dnsService.readDnsState(shell)).toEqual({
    mode: 'off',
    hostname: ADGUARD.hostname,
  });
});

test('does not interleave two DNS changes', async () => {
  const { services, shell, phone } = createTestContext();

  await Promise.all([
    services.dnsService.applyDns(shell, ADGUARD),
    services.dnsService.applyDns(shell, { mode: 'off' }),
  ]);

  expect(phone.commandLog.at(-1)).toBe('settings put global private_dns_mode off');
});

test('field case 18: "Unable to go deep idle" with exit 0 is a failure, in History too', async () => {
  const { services, shell } = createTestContext({ profile: 'xiaomi' });

  await expect(services.batteryService.setDozeForced(shell, true)).rejects.toMatchObject({
    reason: 'dozeDisabled',
  });

  expect(listHistory(services)).toMatchObject([{ status: 'failed', exitCode: 0 }]);
});
