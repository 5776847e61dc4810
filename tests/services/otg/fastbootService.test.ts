import { connectTarget, createOtgContext } from '../../support/otgContext';
import { listHistory } from '../../support/testContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connectBootloader(scriptedFastbootReplies = {}) {
  const context = createOtgContext();
  const target = await connectTarget(context, 'qualcomm', { scriptedFastbootReplies });
  return { ...context, ...context.services, target, serial: target.profile.serial };
}

test('an unrecorded command leaves History empty', async () => {
  const { fastbootService, services, serial } = await connectBootloader();

  const reply = await fastbootService.sendCommand(serial, 'getvar:unlocked');

  expect(reply.status).toBe('okay');
  expect(listHistory(services)).toEqual([]);
});

test('a refused reboot is stored as failed, with the reason', async () => {
  const { fastbootService, services, serial } = await connectBootloader({ reboot: ['FAILno'] });

  await expect(fastbootService.rebootDevice(serial, 'reboot')).rejects.toThrow('commandFailed');

  expect(listHistory(services)).toMatchObject([
    { command: 'reboot', deviceSerial: serial, status: 'failed', stderr: 'no' },
  ]);
});

test('a command without a timeout waits until it is aborted', async () => {
  const { fastbootService, serial } = await connectBootloader({ 'oem x': [] });
  const abortController = new AbortController();

  const options = { timeoutMs: null, signal: abortController.signal };
  const reply = fastbootService.sendCommand(serial, 'oem x', options);
  await jest.advanceTimersByTimeAsync(600_000);
  abortController.abort();

  expect((await reply).status).toBe('aborted');
});

test('a command to an offline device rejects', async () => {
  const { fastbootService, usb, serial } = await connectBootloader();
  usb.detachTarget('qualcomm');

  await expect(fastbootService.sendCommand(serial, 'reboot')).rejects.toMatchObject({
    reason: 'targetDisconnected',
  });
});

test('a detach in place of OKAY completes a reboot', async () => {
  const { fastbootService, services, serial } = await connectBootloader({ reboot: 'detach' });

  await fastbootService.rebootDevice(serial, 'reboot');

  expect(listHistory(services)).toMatchObject([{ command: 'reboot', status: 'ok' }]);
});

test('a malformed reply does not complete a reboot', async () => {
  const { fastbootService, serial } = await connectBootloader({ reboot: ['garbage'] });

  await expect(fastbootService.rebootDevice(serial, 'reboot')).rejects.toMatchObject({
    reason: 'targetDisconnected',
  });
});

test('a detach does not complete a reboot that was still queued', async () => {
  const { fastbootService, usb, serial } = await connectBootloader({ 'oem x': [] });
  void fastbootService.sendCommand(serial, 'oem x');
  const failure = fastbootService.rebootDevice(serial, 'reboot').catch((error) => error);
  await jest.advanceTimersByTimeAsync(1_000);

  usb.detachTarget('qualcomm');

  expect(await failure).toMatchObject({ reason: 'targetDisconnected' });
});

test.each([
  ['MediaTek', 'INFO\timei1: 490154203237518'],
  ['MediaTek, second slot', 'INFOimei2:490154203237518'],
  ['Motorola', 'INFOimei: 490154203237518'],
  ['Motorola, MEID', 'INFOmeid: 49015420323751'],
])('History masks the IMEI in the %s form, and the panel gets it whole', async (_, response) => {
  const { fastbootService, services, serial } = await connectBootloader({
    'getvar:all': [response, 'OKAY'],
  });

  const { variables } = await fastbootService.readBootloaderState(serial);

  expect([...variables.values()][0]).toMatch(/^4901542032375/);
  expect(listHistory(services)[0].stdout).toMatch(/: ?\*+\d{4}$/);
});
