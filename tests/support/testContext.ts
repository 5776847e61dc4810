import { EMPTY_HISTORY_FILTER } from '@/domain/history/historyFilter';
import { createServices } from '@/services/createServices';

import { createSimulator, type SimulatorOptions } from '../../dev/createSimulator';

/** The app's services on a fresh simulated phone. */
export function createTestContext(options: Partial<SimulatorOptions> = {}) {
  const simulator = createSimulator({ scenario: 'shizuku', ...options });
  const services = createServices(simulator.ports);
  return { ...simulator, services, shell: services.thisPhone.shell };
}

/** Newest first. */
export function listHistory(services) {
  return services.historyStore.listRecords(EMPTY_HISTORY_FILTER, Infinity);
}

export function appendRecords(historyStore, recordCount) {
  for (let index = 0; index < recordCount; index += 1) {
    historyStore.appendRecord({
      target: 'local',
      command: `echo ${index}`,
      exitCode: 0,
      stdout: '',
      stderr: '',
      status: 'ok',
      startedAt: Date.now(),
      durationMs: 1,
    });
  }
}
