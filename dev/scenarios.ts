import type { SimulatedAccess } from './simulatedAccess';

export const SCENARIOS = ['default', 'fresh', 'secure-settings', 'shizuku', 'root'] as const;

export type Scenario = (typeof SCENARIOS)[number];

/** Expects `access` in its initial state, which is the `fresh` scenario. */
export function applyScenario(scenario: Scenario, access: SimulatedAccess): void {
  if (scenario === 'secure-settings') access.setSecureSettingsGrant(true);
  if (scenario === 'root') access.setRootPolicy('granted');
  if (scenario === 'shizuku' || scenario === 'default') {
    access.installShizuku();
    access.startShizuku();
    access.setShizukuPermission('granted');
  }
}
