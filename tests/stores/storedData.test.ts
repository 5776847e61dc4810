import { createServices } from '@/services/createServices';

import { createSimulator } from '../../dev/createSimulator';
import { listHistory } from '../support/testContext';
import STORED_DATA from './storedDataVersion1.json';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openStoredData() {
  const { ports } = createSimulator({ scenario: 'fresh' });
  for (const [key, envelope] of Object.entries(STORED_DATA))
    ports.storage.setItem(key, JSON.stringify(envelope));
  return createServices(ports);
}

test('opens every value of format version 1 without quarantining one', () => {
  const services = openStoredData();

  listHistory(services);

  expect(services.storage.quarantineStore.getState().keys).toEqual([]);
});

test.each([
  ['settings', 'settingsStore'],
  ['snapshots', 'snapshotStore'],
  ['pendingDisplayChange', 'pendingDisplayStore'],
  ['displayPresets', 'displayPresetStore'],
  ['dnsProviders', 'dnsProviderStore'],
  ['debloat', 'debloatStore'],
  ['packageBatches', 'batchStore'],
  ['wizardSessions', 'wizardStore'],
])('opens %s whole', (key, storeName) => {
  expect(openStoredData()[storeName].getState()).toEqual(STORED_DATA[key].value);
});

test('opens every History record whole', () => {
  const expectedRecords = Object.entries(STORED_DATA)
    .filter(([key]) => key.startsWith('history/'))
    .map(([, { value }]) => value);

  expect(listHistory(openStoredData()).reverse()).toEqual(expectedRecords);
});
