import { createServices } from '@/services/createServices';

import {
  bindDevice,
  FEED,
  listDebloatRecords,
  USER_APP,
  WEATHER,
  withholdResult,
} from '../support/packageContext';
import { createTestContext } from '../support/testContext';

function createContext(options = {}) {
  const context = createTestContext(options);
  const { batchService, thisPhone } = context.services;
  return { ...context, ...bindDevice(context.services), batchService, thisPhone };
}

function listStatuses(batch) {
  return batch.items.map((item) => item.status);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('field case 3: a batch goes on after a refusal, which gets no record', async () => {
  const { services, startBatch, getBatch } = createContext();

  await startBatch('uninstall', ['com.example.workprofile', FEED]);

  expect(listStatuses(getBatch())).toEqual(['failed', 'done']);
  expect(listDebloatRecords(services)).toMatchObject([{ package: FEED }]);
});

test('field case 1: a batch removes no blocked or unacknowledged package', async () => {
  const { phone, startBatch, getBatch } = createContext();

  await startBatch('uninstall', ['android', 'com.android.systemui']);

  expect(getBatch().items.map((item) => item.failure.reason)).toEqual([
    'packageBlocked',
    'criticalUnconfirmed',
  ]);
  expect(phone.commandLog).toEqual([]);
});

test('Cancel completes the running command and skips the rest', async () => {
  const { batchService, thisPhone, startBatch, getBatch } = createContext({ latencyMs: 100 });
  void startBatch('disable', [FEED, WEATHER]);
  await jest.advanceTimersByTimeAsync(150);

  batchService.cancelBatch(thisPhone);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getBatch().status).toBe('finished');
  expect(listStatuses(getBatch())).toEqual(['done', 'cancelled']);
});

test('resumes after the app was killed, without repeating a command', async () => {
  const context = createContext();
  withholdResult(context, FEED);
  void context.startBatch('uninstall', [FEED, WEATHER]);
  await jest.advanceTimersByTimeAsync(1);
  const services = createServices(context.ports);

  await services.batchService.resumeBatch(services.thisPhone);

  expect(listStatuses(bindDevice(services).getBatch())).toEqual(['done', 'done']);
  expect(context.phone.commandLog).toHaveLength(2);
  expect(listDebloatRecords(services)).toHaveLength(2);
});

test('does not replace a paused batch', async () => {
  const { startBatch, getBatch } = createContext({ scenario: 'fresh' });
  await startBatch('disable', [FEED]);

  await expect(startBatch('disable', [WEATHER])).rejects.toThrow('status paused');
  expect(getBatch().items).toMatchObject([{ package: FEED, status: 'pending' }]);
});

test('Undo of an uninstall leaves a disabled app disabled', async () => {
  const { batchService, thisPhone, startBatch, getState } = createContext();
  await startBatch('uninstall', ['com.example.games', FEED]);

  await batchService.undoBatch(thisPhone);

  expect([await getState('com.example.games'), await getState(FEED)]).toEqual([
    'disabled',
    'enabled',
  ]);
});

test('Undo leaves out a deleted user app', async () => {
  const { batchService, thisPhone, startBatch, getBatch } = createContext();
  await startBatch('uninstall', [USER_APP, FEED]);

  await batchService.undoBatch(thisPhone);

  expect(getBatch().items).toMatchObject([{ package: FEED, status: 'done' }]);
});

test('a cancelled batch is finished after the app was killed', async () => {
  const context = createContext();
  withholdResult(context, FEED);
  void context.startBatch('disable', [FEED, WEATHER]);
  await jest.advanceTimersByTimeAsync(1);
  context.batchService.cancelBatch(context.thisPhone);

  const services = createServices(context.ports);

  expect(bindDevice(services).getBatch().status).toBe('finished');
});
