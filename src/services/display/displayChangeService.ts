import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildSetDisplayCommand, getRevertMarkerPath } from '@/domain/commands/displayCommands';
import type { DisplayOverrides } from '@/domain/display/displayState';
import {
  isChangeInEffect,
  KEEP_CHANGES_TIMEOUT_MS,
  type PendingDisplayChange,
} from '@/domain/display/pendingDisplayChange';
import { OperationError, toOperationError } from '@/domain/failures/operationError';
import type { DeviceShell } from '@/ports/deviceShell';
import type { RandomSource } from '@/ports/randomSource';
import type { CommandExecutor } from '@/services/commands/commandExecutor';
import { isThisPhone } from '@/services/targetDevice';
import type { PendingDisplayStore } from '@/stores/pendingDisplayStore';

import type { DisplayService } from './displayService';
import { createDisplayWatchdog } from './displayWatchdog';

/** This long after the deadline, the watchdog has finished if it is still alive. */
const WATCHDOG_COMPLETION_DELAY_MS = 4000;

export type DisplayChangeOutcome =
  { kind: 'kept' | 'reverted' } | { kind: 'revertFailed'; error: OperationError };

export interface DisplayChangeService {
  /** How the last change ended. It is outside React because a density change remounts the app. */
  outcomeStore: StoreApi<{ outcome: DisplayChangeOutcome | null }>;
  /** Applies `requested`, and reverts it after `KEEP_CHANGES_TIMEOUT_MS` unless it is kept. */
  applyDisplayChange(shell: DeviceShell, requested: Partial<DisplayOverrides>): Promise<void>;
  keepDisplayChange(): Promise<void>;
  /** Never rejects: a failure becomes the outcome. */
  revertDisplayChange(): Promise<void>;
  /** Resolves once no change is pending: it was kept, reverted or abandoned. */
  waitForAnswer(): Promise<void>;
  /** Stops tracking a change whose revert failed. */
  abandonDisplayChange(): void;
  /** Continues the countdown of a stored change, or reverts an expired one. */
  resumeDisplayChange(): void;
}

interface Dependencies {
  displayService: DisplayService;
  executor: CommandExecutor;
  localShell: DeviceShell;
  pendingDisplayStore: PendingDisplayStore;
  randomSource: RandomSource;
}

export function createDisplayChangeService(dependencies: Dependencies): DisplayChangeService {
  const { displayService, executor, localShell, pendingDisplayStore, randomSource } = dependencies;
  const watchdog = createDisplayWatchdog(executor);
  const outcomeStore: DisplayChangeService['outcomeStore'] = createStore(() => ({ outcome: null }));
  const changeLock = new Mutex();
  let changeShell = localShell;
  let revertTimer: ReturnType<typeof setTimeout> | undefined;

  function clearChange(outcome: DisplayChangeOutcome | null): void {
    clearTimeout(revertTimer);
    pendingDisplayStore.setState({ change: null });
    outcomeStore.setState({ outcome });
  }

  /** Snapshots outlive the countdown, because an undo that is not kept needs them again. */
  function finishChange(change: PendingDisplayChange, outcome: DisplayChangeOutcome | null): void {
    const { deviceSerial, physical, previous, applied } = change;
    const current = outcome?.kind === 'kept' && applied ? applied : previous;
    displayService.deleteRestoredSnapshots(deviceSerial, { physical, current });
    clearChange(outcome);
  }

  function scheduleRevert(revertTime: number): void {
    clearTimeout(revertTimer);
    revertTimer = setTimeout(() => void revertDisplayChange(), revertTime - Date.now());
  }

  async function readChangeInEffect(change: PendingDisplayChange): Promise<boolean> {
    return isChangeInEffect(change, (await displayService.readDisplayState(changeShell)).current);
  }

  async function revertChange(change: PendingDisplayChange): Promise<void> {
    const watchdogEndTime = change.deadline + WATCHDOG_COMPLETION_DELAY_MS;
    const isWatchdogPending = Date.now() < watchdogEndTime;
    try {
      if (isWatchdogPending || (await readChangeInEffect(change))) {
        await watchdog.revertChange(changeShell, change);
      }
      finishChange(change, { kind: 'reverted' });
    } catch (error) {
      if (isWatchdogPending) scheduleRevert(watchdogEndTime);
      // The watchdog is about to revert, and the scheduled check reports whether it did.
      if (isWatchdogPending && Date.now() >= change.deadline) return;
      outcomeStore.setState({ outcome: { kind: 'revertFailed', error: toOperationError(error) } });
    }
  }

  function revertDisplayChange(): Promise<void> {
    return changeLock.runExclusive(async () => {
      const { change } = pendingDisplayStore.getState();
      if (change) await revertChange(change);
    });
  }

  /** A failed command can have changed the size and not the density. */
  async function rollBackFailedChange(change: PendingDisplayChange): Promise<void> {
    const isInEffect = await readChangeInEffect(change).catch(() => true);
    if (isInEffect) return revertChange(change);
    finishChange(change, null);
    // A failure here is in History, and the watchdog would only set the current values again.
    await Promise.allSettled([watchdog.cancelWatchdog(changeShell, change)]);
  }

  async function startChange(
    shell: DeviceShell,
    requested: Partial<DisplayOverrides>,
  ): Promise<void> {
    if (pendingDisplayStore.getState().change) throw new OperationError('displayChangePending');
    const { physical, current } = await displayService
      .prepareDisplayChange(shell)
      .catch((error: unknown) =>
        executor.recordFailure(shell, buildSetDisplayCommand(requested), error),
      );
    const change: PendingDisplayChange = {
      markerPath: getRevertMarkerPath(randomSource.generateUuid()),
      deviceSerial: shell.deviceSerial,
      deadline: Date.now() + KEEP_CHANGES_TIMEOUT_MS,
      physical,
      previous: current,
      applied: null,
    };
    changeShell = shell;
    outcomeStore.setState({ outcome: null });
    pendingDisplayStore.setState({ change });
    try {
      const applied = await watchdog.startChange(shell, change, requested);
      pendingDisplayStore.setState({ change: { ...change, applied } });
      scheduleRevert(change.deadline);
    } catch (error) {
      void changeLock.runExclusive(() => rollBackFailedChange(change));
      throw error;
    }
  }

  function waitForAnswer(): Promise<void> {
    if (!pendingDisplayStore.getState().change) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = pendingDisplayStore.subscribe(({ change }) => {
        if (change) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    outcomeStore,
    waitForAnswer,
    revertDisplayChange,
    abandonDisplayChange: () => clearChange(null),
    applyDisplayChange: (shell, requested) =>
      changeLock.runExclusive(() => startChange(shell, requested)),
    keepDisplayChange: () =>
      changeLock.runExclusive(async () => {
        const { change } = pendingDisplayStore.getState();
        if (!change) throw new OperationError('keepTooLate');
        await watchdog.cancelWatchdog(changeShell, change);
        finishChange(change, { kind: 'kept' });
      }),
    resumeDisplayChange() {
      const { change } = pendingDisplayStore.getState();
      if (!change || changeLock.isLocked()) return;
      // After a relaunch a second phone is not connected, and its own watchdog reverts it.
      if (!isThisPhone(change) && isThisPhone(changeShell)) return clearChange(null);
      scheduleRevert(change.applied ? change.deadline : Date.now());
    },
  };
}
