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

test('a recorded command resolves a FAIL reply and stores it as failed', async () => {
  const { fastbootService, services, serial } = await connectBootloader({ 'oem x': ['FAILno'] });

  const reply = await fastbootService.sendRecordedCommand(serial, 'oem x');

  expect(reply).toMatchObject({ status: 'fail', message: 'no' });
  expect(listHistory(services)).toMatchObject([
    { command: 'oem x', deviceSerial: serial, status: 'failed', stderr: 'no' },
  ]);
});

test('a command without a timeout waits until it is aborted', async () => {
  const { fastbootService, serial } = await connectBootloader({ 'oem x': [] });
  const abortController = new AbortController();

  const options = { timeoutMs: null, signal: abortController.signal };
  const reply = fastbootService.sendRecordedCommand(serial, 'oem x', options);
  await jest.advanceTimersByTimeAsync(600_000);
  abortController.abort();

  expect((await reply).status).toBe('aborted');
});

test('a recorded command to an offline device rejects', async () => {
  const { fastbootService, usb, serial } = await connectBootloader();
  usb.detachTarget('qualcomm');

  await expect(fastbootService.sendRecordedCommand(serial, 'reboot')).rejects.toMatchObject({
    reason: 'targetDisconnected',
  });
});

test('a detach in place of OKAY completes a reboot', async () => {
  const { fastbootService, services, serial } = await connectBootloader({ reboot: 'detach' });

  await fastbootService.rebootDevice(serial, 'reboot');

  expect(listHistory(services)).toMatchObject([{ command: 'reboot', status: 'ok' }]);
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
