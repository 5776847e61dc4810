import { MAX_STORED_OUTPUT_BYTES, TRUNCATION_MARKER } from '@/domain/history/storedOutput';
import { createServices } from '@/services/createServices';

import { createTestContext, listHistory } from '../support/testContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stores the record as running before the command ends', async () => {
  const { services, shell } = createTestContext();

  void services.executor.executeCommand(shell, 'sleep 5');
  await jest.advanceTimersByTimeAsync(0);

  expect(listHistory(services)).toMatchObject([{ command: 'sleep 5', status: 'running' }]);
});

test('marks a command that runs for 30 s as timeout and keeps its record', async () => {
  const { services, shell, phone } = createTestContext();
  phone.state.faultMode = 'hang';

  const failure = services.executor.executeCommand(shell, 'true').catch((error) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({ reason: 'timeout' });
  expect(listHistory(services)).toMatchObject([{ status: 'timeout', durationMs: 30_000 }]);
});

test.each([
  ['refuse', 'permissionDenied'],
  ['nonzeroExit', 'commandFailed'],
])('records fault mode %s as a failure with reason %s', async (faultMode, reason) => {
  const { services, shell, phone } = createTestContext();
  phone.state.faultMode = faultMode;

  await expect(services.executor.executeCommand(shell, 'true')).rejects.toMatchObject({ reason });

  expect(listHistory(services)).toMatchObject([{ status: 'failed', failureReason: reason }]);
});

test('fails a command that exits 0 when the state read back is unchanged', async () => {
  const { services, shell } = createTestContext();

  const execution = services.executor.executeCommand(shell, 'true', {
    verifyChange: async () => false,
  });

  await expect(execution).rejects.toMatchObject({ reason: 'noEffect' });
});

test('queues a command behind another one with the same resourceKey', async () => {
  const { services, shell } = createTestContext();

  void services.executor.executeCommand(shell, 'sleep 5', { resourceKey: 'doze' });
  void services.executor.executeCommand(shell, 'true', { resourceKey: 'doze' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(listHistory(services).map(({ status }) => status)).toEqual(['queued', 'running']);
});

test('ends a running command, and sets the channel to none, when Shizuku stops', async () => {
  const { services, shell, access } = createTestContext();
  const failure = services.executor.executeCommand(shell, 'sleep 5').catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);

  access.stopShizuku();

  expect(await failure).toMatchObject({ reason: 'channelLost' });
  expect(services.privilegeStore.getState().channel).toBe('none');
});

test('stores at most 16 KiB of a stream, with a marker', async () => {
  const { services, shell, phone } = createTestContext();
  phone.scriptReply('cat', { exitCode: 0, stdout: 'x'.repeat(100_000) });

  await services.executor.executeCommand(shell, 'cat large');

  const [{ stdout }] = listHistory(services);
  expect(stdout).toHaveLength(MAX_STORED_OUTPUT_BYTES);
  expect(stdout.endsWith(TRUNCATION_MARKER)).toBe(true);
});

test('closes a record that the previous process left running as interrupted', async () => {
  const { services, shell, ports } = createTestContext();
  void services.executor.executeCommand(shell, 'sleep 20');
  await jest.advanceTimersByTimeAsync(0);

  const relaunchedServices = createServices(ports);

  expect(listHistory(relaunchedServices)).toMatchObject([
    { status: 'failed', failureReason: 'interrupted' },
  ]);
});
