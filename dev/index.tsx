import '@expo/metro-runtime';

import { registerRootComponent, reloadAppAsync } from 'expo';
import { getLinkingURL, parse } from 'expo-linking';
import type { ReactElement } from 'react';

import { createExpoRandomSource } from '@/adapters/expoRandomSource';
import { createMmkvStorage } from '@/adapters/mmkvStorage';
import { App } from '@/App';
import { createServices } from '@/services/createServices';

import { createSimulator } from './createSimulator';
import { resolveIconUri } from './iconAssets';
import { SimulatorFrame } from './SimulatorFrame';
import { prepareStartState, scheduleReset, type StartState } from './startState';

const LATENCY_MS = 60;

const storage = createMmkvStorage('sysdeck-simulator');
const launchUrl = getLinkingURL();
const startState = prepareStartState(storage, (launchUrl && parse(launchUrl).queryParams) || {});
const simulator = createSimulator({
  ...startState,
  storage,
  latencyMs: LATENCY_MS,
  randomSource: createExpoRandomSource(),
  resolveIconUri,
});
simulator.files.savePrompt.clearPresetAnswer();
const services = createServices(simulator.ports);

function restartApp(): void {
  void reloadAppAsync();
}

function resetSimulator(nextStartState: StartState): void {
  scheduleReset(storage, nextStartState);
  restartApp();
}

function SimulatorRoot(): ReactElement {
  return (
    <SimulatorFrame
      simulator={simulator}
      startState={startState}
      onReset={resetSimulator}
      onRestartApp={restartApp}
    >
      <App services={services} />
    </SimulatorFrame>
  );
}

registerRootComponent(SimulatorRoot);
