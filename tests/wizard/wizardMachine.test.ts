import { inspectProperties } from '@/domain/wizard/androidInspection';
import { listAvailableActions, listLockBlockers } from '@/domain/wizard/availableActions';
import { evaluateLockChecks } from '@/domain/wizard/lockChecks';
import type { WizardEffect, WizardEvent } from '@/domain/wizard/wizardEvent';
import { reduceWizard } from '@/domain/wizard/wizardMachine';
import { createSession } from '@/domain/wizard/wizardSession';

const CONFIRMED: WizardEvent = { type: 'commandConfirmed', command: 'flashing unlock' };

function createInspection(changes = {}): WizardEvent {
  const lockChecks = evaluateLockChecks(new Map());
  const defaults = { mode: 'bootloader', lockState: 'locked', oemUnlock: 'allowed' } as const;
  return { type: 'inspected', inspection: { ...defaults, lockChecks, ...changes } };
}

function createReading(lockState, source): WizardEvent {
  return { type: 'lockStateRead', lockState, source };
}

/** Accepts the warning and then applies `events`. */
function runEvents(...events: WizardEvent[]) {
  const identity = { id: '1', deviceSerial: 'SERIAL1', deviceLabel: 'Phone', startedAt: 0 };
  let session = createSession({ ...identity, hasRealSerial: true });
  const effects: WizardEffect[] = [];
  for (const event of [{ type: 'warningAccepted' } as const, ...events]) {
    const transition = reduceWizard(session, event, 1_000);
    session = transition?.session ?? session;
    effects.push(...(transition?.effects ?? []));
  }
  return {
    session,
    effects,
    sendCount: effects.filter(({ type }) => type === 'sendCommand').length,
  };
}

function listSendEvents(action = 'unlock' as 'lock' | 'unlock', changes = {}): WizardEvent[] {
  return [
    createInspection(changes),
    { type: 'actionChosen', action },
    { type: 'commandConfirmed', command: `flashing ${action}` },
    createInspection(changes),
  ];
}

describe('sending', () => {
  test('a confirmation sends the command after one more inspection', () => {
    const { effects } = runEvents(...listSendEvents());

    expect(effects.slice(-2)).toMatchObject([
      { type: 'inspectDevice' },
      { type: 'sendCommand', attempt: { command: 'flashing unlock' } },
    ]);
  });

  test('a second confirmation sends nothing', () => {
    expect(runEvents(...listSendEvents(), CONFIRMED, createInspection()).sendCount).toBe(1);
  });

  test.each<WizardEvent>([
    { type: 'disconnected' },
    { type: 'appRestarted' },
    { type: 'cancelled' },
  ])('a confirmation does not outlive $type', (interruption) => {
    const { sendCount } = runEvents(
      ...listSendEvents().slice(0, 3),
      interruption,
      { type: 'connected', mode: 'fastboot' },
      createInspection(),
    );

    expect(sendCount).toBe(0);
  });

  test('a confirmation does not hold for a device that is now in fastbootd', () => {
    const inspection = createInspection({ mode: 'fastbootd' });

    expect(runEvents(...listSendEvents().slice(0, 3), inspection).sendCount).toBe(0);
  });

  test('a sent command cannot be cancelled', () => {
    const { session } = runEvents(...listSendEvents(), { type: 'cancelled' });

    expect(session.message).toBe('waitingForKeys');
  });

  test('an unknown `oem` command fails instead of being offered again', () => {
    const reply = { exitCode: 1, stdout: '', stderr: 'unknown command' };
    const unknownCommand: WizardEvent = { type: 'commandAnswered', reply, isUnknownCommand: true };

    const { session } = runEvents(
      ...listSendEvents(),
      unknownCommand,
      { type: 'commandConfirmed', command: 'oem unlock' },
      createInspection(),
      unknownCommand,
    );

    expect(session.message).toBe('commandFailed');
  });
});

describe('results', () => {
  test('a change is not claimed when the state before the command is unknown', () => {
    const { session } = runEvents(
      ...listSendEvents('unlock', { lockState: 'unknown' }),
      createReading('unlocked', 'bootloader'),
    );

    expect(session.message).toBe('unconfirmed');
  });

  test('Android is not believed after it has contradicted the bootloader', () => {
    const { session } = runEvents(
      createInspection({ mode: 'android', lockState: 'locked' }),
      { type: 'rebootConfirmed' },
      { type: 'connected', mode: 'fastboot' },
      ...listSendEvents('lock', { lockState: 'unlocked' }),
      { type: 'disconnected' },
      { type: 'connected', mode: 'adb' },
      createReading('locked', 'android'),
    );

    expect(session.message).toBe('unconfirmed');
  });

  test('a lock is not claimed from an Android that has never reported "unlocked"', () => {
    const { session } = runEvents(
      ...listSendEvents('lock', { lockState: 'unlocked' }),
      { type: 'disconnected' },
      { type: 'connected', mode: 'adb' },
      createReading('locked', 'android'),
    );

    expect(session.message).toBe('unconfirmed');
  });

  test('a lock is claimed from an Android that reported "unlocked" before', () => {
    const { session } = runEvents(
      createInspection({ mode: 'android', lockState: 'unlocked' }),
      { type: 'connected', mode: 'fastboot' },
      ...listSendEvents('lock', { lockState: 'unlocked' }),
      { type: 'disconnected' },
      { type: 'connected', mode: 'adb' },
      createReading('locked', 'android'),
    );

    expect(session.message).toBe('changed');
  });

  test('a dismissed session ignores a re-attach', () => {
    const { effects } = runEvents(
      ...listSendEvents(),
      { type: 'disconnected' },
      { type: 'dismissed' },
      { type: 'connected', mode: 'fastboot' },
    );

    expect(effects).not.toContainEqual({ type: 'readLockState' });
  });
});

describe('step 3', () => {
  const rebootEvents: WizardEvent[] = [
    createInspection({ mode: 'android' }),
    { type: 'rebootConfirmed' },
  ];

  test('an overdue timer after an attach changes nothing', () => {
    const { session } = runEvents(
      ...rebootEvents,
      { type: 'fastbootAttached', attachedAt: 9_000 },
      { type: 'deadlineReached' },
    );

    expect(session.message).toBe('waitingForPermission');
  });

  test('the original deadline applies again when the attach was another device', () => {
    const { effects } = runEvents(
      ...rebootEvents,
      { type: 'fastbootAttached', attachedAt: 9_000 },
      { type: 'fastbootUnmatched', otherDeviceSerial: 'SERIAL2' },
    );

    expect(effects.at(-1)).toEqual({ type: 'startTimer', deadline: 61_000 });
  });

  test('a target that returns in Android has not met the step', () => {
    const { session } = runEvents(...rebootEvents, { type: 'connected', mode: 'adb' });

    expect(session.message).toBe('waitingForFastboot');
  });
});

describe('checks', () => {
  test.each([
    ['update', { 'snapshot-update-status': 'merging' }],
    ['update', { 'snapshot-update-status': 'snapshotted' }],
    ['slot', { 'current-slot': '_b', 'slot-unbootable:_b': 'Yes' }],
    ['battery', { 'battery-soc-ok': 'no' }],
  ])('the %s check refuses Lock for %j', (blocker, variables) => {
    const lockChecks = evaluateLockChecks(new Map(Object.entries(variables)));

    const { session } = runEvents(createInspection({ lockState: 'unlocked', lockChecks }));

    expect(listLockBlockers(session)).toEqual([blocker]);
    expect(listAvailableActions(session)).toEqual([]);
  });

  test('both actions are offered for an unknown lock state', () => {
    const { session } = runEvents(createInspection({ lockState: 'unknown' }));

    expect(listAvailableActions(session)).toEqual(['unlock', 'lock']);
  });

  test.each([
    ['Xiaomi', 'xiaomi'],
    ['motorola', 'motorola'],
    ['Sony', 'sony'],
    ['HUAWEI', 'huawei'],
    ['Google', undefined],
  ])('the manufacturer %s is the vendor %s', (manufacturer, vendor) => {
    const properties = new Map([['ro.product.manufacturer', manufacturer]]);

    expect(inspectProperties(properties).vendor).toBe(vendor);
  });
});
