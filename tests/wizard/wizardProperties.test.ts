import * as fc from 'fast-check';

import { listAvailableActions } from '@/domain/wizard/availableActions';
import { buildLockCommand, hasResult } from '@/domain/wizard/wizardSession';

import { AUTHORIZED_STATE, listLockCommands, openWizard } from './wizardDriver';

/** Longer than the fastboot timeout plus a command timeout. */
const QUIESCENCE_MS = 100_000;

const scenarioArbitrary = fc.record({
  targetId: fc.constantFrom('pixel', 'qualcomm', 'mediatek', 'android6', 'fastbootd'),
  isUnlocked: fc.boolean(),
  steps: fc.array(
    fc.record({
      action: fc.oneof(
        { weight: 12, arbitrary: fc.constant('advanceWizard') },
        { weight: 2, arbitrary: fc.constantFrom('confirmPrompt', 'tapConfirm') },
        {
          weight: 4,
          arbitrary: fc.constantFrom(
            'declinePrompt',
            'detach',
            'detachMidTransfer',
            'replug',
            'restartApp',
            'stopWaiting',
            'readAgain',
          ),
        },
      ),
      delayMs: fc.constantFrom(0, 10, 100, 1_500, 4_000),
      transferCount: fc.nat(60),
    }),
    { minLength: 8, maxLength: 24 },
  ),
});

/** Performs random steps on one session, and remembers each command that the user confirmed. */
async function createUser(targetId, isUnlocked) {
  const wizard = await openWizard(targetId, { isUnlocked });
  const { target, usb, getSession } = wizard;
  const confirmedCommands = new Set<string>();
  const dispatchEvent = (event) => wizard.dispatchEvent(event, 0);

  function tapConfirm() {
    const session = getSession();
    const command = buildLockCommand(session);
    const isOffered = session.message === 'readyToSend' || session.message === 'oemCommandOffered';
    if (isOffered) confirmedCommands.add(command);
    return dispatchEvent({ type: 'commandConfirmed', command });
  }

  async function answerPrompt(answer) {
    if (target.lockPrompt.getSubject()) target.lockPrompt.answerPrompt(answer);
  }

  async function advanceWizard() {
    const session = getSession();
    if (!target.getState().isPluggedIn) return usb.attachTarget(targetId);
    if (session.message === 'waitingForKeys') return answerPrompt('confirm');
    if (session.step === 1) return dispatchEvent({ type: 'warningAccepted' });
    if (session.step === 2) return dispatchEvent({ type: 'rebootConfirmed' });
    if (session.step === 5) return Promise.all([tapConfirm(), tapConfirm()]);
    if (session.step === 6) {
      return wizard.replugTarget({ ...AUTHORIZED_STATE, isUsbDebuggingEnabled: true });
    }
    const [action = 'lock'] = listAvailableActions(session);
    return dispatchEvent({ type: 'actionChosen', action });
  }

  const actions = {
    advanceWizard,
    tapConfirm,
    confirmPrompt: () => answerPrompt('confirm'),
    declinePrompt: () => answerPrompt('decline'),
    detach: () => usb.detachTarget(targetId),
    detachMidTransfer: (count) => target.updateState({ detachAfterTransferCount: count }),
    replug: () => wizard.replugTarget(),
    restartApp: () => wizard.restartApp(),
    stopWaiting: () => dispatchEvent({ type: 'waitingStopped' }),
    readAgain: () => dispatchEvent({ type: 'readRequested' }),
  };
  return { wizard, actions, confirmedCommands };
}

function expectSafeAndTruthful({ wizard, confirmedCommands }, wasUnlocked) {
  const sentCommands = listLockCommands(wizard.target);
  const { message } = wizard.getSession();
  const hasChanged = wizard.target.getState().isUnlocked !== wasUnlocked;
  const hasOkRecord = wizard.listLockRecords().some(({ status }) => status === 'ok');

  expect(sentCommands.filter((command) => !confirmedCommands.has(command))).toEqual([]);
  expect(sentCommands).toEqual([...new Set(sentCommands)]);
  expect(hasOkRecord).toBe(message === 'changed');
  if (message === 'changed') expect(hasChanged).toBe(true);
}

beforeEach(() => jest.useFakeTimers());

test('random actions, detaches and restarts never hang, resend or misreport', async () => {
  const finalMessages = new Set<string>();

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ targetId, isUnlocked, steps }) => {
      jest.clearAllTimers();
      const user = await createUser(targetId, isUnlocked);
      for (const { action, delayMs, transferCount } of steps) {
        await user.actions[action](transferCount);
        await jest.advanceTimersByTimeAsync(delayMs);
        expectSafeAndTruthful(user, isUnlocked);
      }

      await user.actions.stopWaiting();
      await jest.advanceTimersByTimeAsync(QUIESCENCE_MS);
      await user.wizard.dispatchEvent({ type: 'waitingStopped' }, QUIESCENCE_MS);
      expectSafeAndTruthful(user, isUnlocked);
      expect(user.wizard.getSession().state).not.toBe('running');
      finalMessages.add(user.wizard.getSession().message);

      await user.wizard.dispatchEvent({ type: 'cancelled' });
      expect(hasResult(user.wizard.getSession())).toBe(true);
    }),
    { numRuns: 120 },
  );

  expect([...finalMessages]).toEqual(
    expect.arrayContaining(['changed', 'unchanged', 'unconfirmed']),
  );
});
