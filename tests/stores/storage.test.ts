import { createServices } from '@/services/createServices';

import { appendRecords, createTestContext, listHistory } from '../support/testContext';

const PROVIDER = { id: 'home', name: 'Home', hostname: 'dns.example.net', builtIn: false };

test.each([
  ['malformed JSON', '{"version":1,'],
  ['null', 'null'],
  ['a value that fails its schema', '{"version":1,"value":{"historyLimit":"many"}}'],
  ['an unknown version', '{"version":99,"value":{}}'],
])('moves %s to quarantine unchanged', (_, storedText) => {
  const { ports } = createTestContext();
  ports.storage.setItem('settings', storedText);

  const { storage } = createServices(ports);

  expect(Object.values(JSON.parse(storage.exportQuarantinedValues()))).toEqual([storedText]);
});

test('a corrupt store leaves the other stores intact', () => {
  const { ports, services } = createTestContext();
  services.dnsProviderStore.saveItem(PROVIDER);
  ports.storage.setItem('snapshots', '[');

  expect(createServices(ports).dnsProviderStore.getState().items).toEqual([PROVIDER]);
});

test('a corrupt History record leaves the other records intact', () => {
  const { ports, services } = createTestContext();
  appendRecords(services.historyStore, 3);
  ports.storage.setItem('history/2', '{}');

  const commands = listHistory(createServices(ports)).map(({ command }) => command);

  expect(commands).toEqual(['echo 2', 'echo 0']);
});

test('corrupt settings do not trim History to the default limit', () => {
  const { ports, services } = createTestContext();
  services.settingsStore.setState({ historyLimit: 1000 });
  appendRecords(services.historyStore, 600);
  ports.storage.setItem('settings', '{');

  const relaunchedServices = createServices(ports);
  appendRecords(relaunchedServices.historyStore, 1);

  expect(listHistory(relaunchedServices).length).toBeGreaterThanOrEqual(600);
});

test('History keeps its order after a relaunch', () => {
  const { ports, services } = createTestContext();
  appendRecords(services.historyStore, 12);

  expect(listHistory(createServices(ports))).toEqual(listHistory(services));
});

test('a record that was deleted while it ran does not return when it ends', async () => {
  const { services, shell } = createTestContext();

  const execution = services.executor.executeCommand(shell, 'true');
  services.historyStore.deleteAllRecords();
  await execution;

  expect(listHistory(services)).toEqual([]);
});
