import { createServices } from '@/services/createServices';

import { createTestContext, listHistory } from '../support/testContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Leaves the record running, as the death of the process does. */
async function startUnansweredReboot() {
  const context = createTestContext();
  context.phone.scriptReply('reboot', 'hang');
  void context.services.bootService.rebootPhone(context.shell, 'recovery');
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

async function listHistoryAfterRelaunch(ports) {
  const services = createServices(ports);
  await jest.advanceTimersByTimeAsync(0);
  return listHistory(services);
}

test.each([
  ['system', 'system'],
  ['recovery', 'recovery'],
  ['bootloader', 'bootloader'],
  ['fastbootd', 'fastboot'],
  ['powerOff', 'powerOff'],
])('target %s reboots the phone to %s', async (target, expectedTarget) => {
  const { services, shell, phone } = createTestContext();

  await services.bootService.rebootPhone(shell, target);

  expect(phone.state.lastRebootTarget).toBe(expectedTarget);
});

test('does not reboot when the safe-mode property is refused', async () => {
  const { services, shell, phone } = createTestContext();

  await expect(services.bootService.rebootPhone(shell, 'safeMode')).rejects.toMatchObject({
    reason: 'safeModeNeedsRoot',
  });

  expect(phone.state.lastRebootTarget).toBeNull();
});

test('root stays available after a reboot through su', async () => {
  const { services, shell } = createTestContext({ scenario: 'root' });
  await services.privilegeService.checkRoot();

  await services.bootService.rebootPhone(shell, 'system');

  expect(await services.privilegeService.getChannel()).toBe('root');
});

test('closes a running reboot record as ok when boot_count has risen', async () => {
  const { phone, ports } = await startUnansweredReboot();

  phone.state.settings.boot_count = String(Number(phone.state.settings.boot_count) + 1);

  expect(await listHistoryAfterRelaunch(ports)).toMatchObject([{ status: 'ok' }]);
});

test('closes a running reboot record as failed when boot_count is unchanged', async () => {
  const { ports } = await startUnansweredReboot();

  expect(await listHistoryAfterRelaunch(ports)).toMatchObject([{ status: 'failed' }]);
});
