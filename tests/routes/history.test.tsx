import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, typeText } from '../support/renderApp';
import { appendRecords, createTestContext, listHistory } from '../support/testContext';

describe('History and Settings', () => {
  function createContextWithRecords(recordCount) {
    const context = createTestContext();
    appendRecords(context.services.historyStore, recordCount);
    return context;
  }

  test('acceptance check 12: at the limit of 500 a new command removes the oldest entry', async () => {
    const { services } = await renderApp('/battery', createContextWithRecords(500));

    await pressControl('Force Doze');

    const commands = listHistory(services).map(({ command }) => command);
    expect(commands).toHaveLength(500);
    expect([commands[0], commands[499]]).toEqual(['dumpsys deviceidle force-idle', 'echo 1']);
  });

  test('filters by text', async () => {
    await renderApp('/history', createContextWithRecords(3));

    await typeText('Search commands and output', ' ECHO 1 ');

    expect(screen.getAllByText(/^echo/)).toHaveLength(1);
  });

  test('labels a bootloader command without a result as not confirmed', async () => {
    const context = createContextWithRecords(1);
    const [record] = listHistory(context.services);
    context.services.historyStore.updateRecord({
      ...record,
      status: 'timeout',
      failureReason: 'resultUnconfirmed',
    });

    await renderApp('/history', context);

    expect(screen.getByText(/Not confirmed$/)).toBeOnTheScreen();
  });

  test('deletes one entry from its detail screen', async () => {
    await renderApp('/history', createContextWithRecords(2));

    await pressControl(/^echo 1/);
    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.getByText('1 of 500 commands')).toBeOnTheScreen();
  });

  test('clears all entries', async () => {
    await renderApp('/history', createContextWithRecords(2));

    await pressControl('Clear History');
    await pressControl('Clear all');

    expect(screen.getByText('No commands yet')).toBeOnTheScreen();
  });

  test('lowering the retention trims History', async () => {
    const { services } = await renderApp('/settings', createContextWithRecords(60));

    await pressControl('History retention');
    await typeText('Entries to keep (50 to 5000)', '50');
    await pressControl('Save');

    expect(listHistory(services)).toHaveLength(50);
  });

  test('a retention outside the range shows an inline error and saves nothing', async () => {
    const { services } = await renderApp('/settings');

    await pressControl('History retention');
    await typeText('Entries to keep (50 to 5000)', '5001');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 50 to 5000.')).toBeOnTheScreen();
    expect(services.settingsStore.getState().historyLimit).toBe(500);
  });
});
