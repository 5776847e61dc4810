import { listHistory } from '../support/testContext';
import {
  AUTHORIZED_STATE,
  listLockCommands,
  openWizard,
  REBOOT_MS,
  sendFromWizard,
} from './wizardDriver';

const POLL_MS = 1_100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function answerPrompt({ target }, answer) {
  target.lockPrompt.answerPrompt(answer);
  await jest.advanceTimersByTimeAsync(POLL_MS);
}

describe('a Pixel', () => {
  test('waits after OKAY, with no timeout', async () => {
    const wizard = await sendFromWizard('pixel');

    await jest.advanceTimersByTimeAsync(180_000);

    expect(wizard.getSession()).toMatchObject({ step: 5, state: 'waiting_user' });
    expect(wizard.listLockRecords()).toMatchObject([{ status: 'running' }]);
  });

  test.each([false, true])('reports the change from isUnlocked %s', async (isUnlocked) => {
    const wizard = await sendFromWizard('pixel', { isUnlocked });

    await answerPrompt(wizard, 'confirm');

    expect(wizard.getSession()).toMatchObject({ step: 6, state: 'done', message: 'changed' });
    expect(wizard.target.getState().isUnlocked).toBe(!isUnlocked);
    expect(wizard.target.violations).toEqual([]);
  });

  test('logs the reboot and the command, and no poll', async () => {
    const wizard = await sendFromWizard('pixel');

    await answerPrompt(wizard, 'confirm');

    expect(listHistory(wizard.getServices())).toMatchObject([
      { command: 'flashing unlock', status: 'ok', deviceSerial: wizard.target.profile.serial },
      { command: 'reboot bootloader', status: 'ok' },
    ]);
  });

  test('is unchanged after a declined prompt and "Stop waiting"', async () => {
    const wizard = await sendFromWizard('pixel');
    await answerPrompt(wizard, 'decline');

    await wizard.dispatchEvent({ type: 'waitingStopped' });

    expect(wizard.getSession().message).toBe('unchanged');
    expect(wizard.listLockRecords()).toMatchObject([{ status: 'failed', exitCode: 0 }]);
  });

  test('stops polling after "Stop waiting"', async () => {
    const wizard = await sendFromWizard('pixel');
    await wizard.dispatchEvent({ type: 'waitingStopped' });
    const commandCount = wizard.target.fastbootCommands.length;

    await jest.advanceTimersByTimeAsync(10_000);

    expect(wizard.target.fastbootCommands).toHaveLength(commandCount);
  });

  test('corrects the result when the prompt is confirmed after "Stop waiting"', async () => {
    const wizard = await sendFromWizard('pixel');
    await wizard.dispatchEvent({ type: 'waitingStopped' });
    await answerPrompt(wizard, 'confirm');

    await wizard.dispatchEvent({ type: 'readRequested' });

    expect(wizard.getSession().message).toBe('changed');
    expect(wizard.listLockRecords()).toMatchObject([{ status: 'ok', failureReason: undefined }]);
  });

  test('reads the result after an app restart, and does not resend', async () => {
    const wizard = await sendFromWizard('pixel');
    wizard.target.lockPrompt.answerPrompt('confirm');

    await wizard.restartApp();

    expect(wizard.getSession().message).toBe('changed');
    expect(wizard.listLockRecords()).toMatchObject([{ status: 'ok' }]);
    expect(listLockCommands(wizard.target)).toEqual(['flashing unlock']);
  });

  test('keeps the record unconfirmed after an app restart without the target', async () => {
    const wizard = await sendFromWizard('pixel');
    const restart = wizard.restartApp();
    wizard.usb.detachTarget('pixel');

    await restart;

    expect(wizard.listLockRecords()).toMatchObject([{ failureReason: 'resultUnconfirmed' }]);
  });

  test('has the attempt in storage before the command arrives', async () => {
    const wizard = await openWizard('pixel');
    await wizard.reachBootloader();
    let storedAtPrompt;
    wizard.usb.subscribeToChanges(() => {
      if (!wizard.target.lockPrompt.getSubject()) return;
      storedAtPrompt ??= wizard.ports.storage.getItem('wizardSessions');
    });

    await wizard.sendCommand('unlock');

    expect(JSON.parse(storedAtPrompt).value.sessions).toMatchObject([
      { message: 'waitingForKeys', attempt: { command: 'flashing unlock' } },
    ]);
  });
});

describe('a Qualcomm bootloader', () => {
  test('is unconfirmed when confirming reboots it', async () => {
    const wizard = await sendFromWizard('qualcomm');

    await answerPrompt(wizard, 'confirm');
    await jest.advanceTimersByTimeAsync(REBOOT_MS);

    expect(wizard.getSession().message).toBe('unconfirmed');
    expect(wizard.listLockRecords()).toMatchObject([
      { status: 'timeout', failureReason: 'resultUnconfirmed' },
    ]);
  });

  test('is confirmed over ADB once USB debugging is on again', async () => {
    const wizard = await sendFromWizard('qualcomm');
    await answerPrompt(wizard, 'confirm');
    await jest.advanceTimersByTimeAsync(REBOOT_MS);

    await wizard.replugTarget({ ...AUTHORIZED_STATE, isUsbDebuggingEnabled: true });

    expect(wizard.getSession()).toMatchObject({
      message: 'changed',
      reading: { source: 'android' },
    });
    expect(wizard.listLockRecords()).toMatchObject([{ status: 'ok' }]);
  });
});

describe('a MediaTek bootloader', () => {
  test('reports the change when the blocked command returns', async () => {
    const wizard = await sendFromWizard('mediatek');

    await answerPrompt(wizard, 'confirm');

    expect(wizard.getSession().message).toBe('changed');
    expect(wizard.target.violations).toEqual([]);
  });

  test('does not take the OKAY after its own timeout for a change', async () => {
    const wizard = await sendFromWizard('mediatek');
    await jest.advanceTimersByTimeAsync(10_000);

    await wizard.dispatchEvent({ type: 'waitingStopped' });

    expect(wizard.getSession().message).toBe('unchanged');
  });

  test('is unconfirmed after "Stop waiting" while it still blocks', async () => {
    const wizard = await sendFromWizard('mediatek', { lockPromptTimeoutMs: 600_000 });

    await wizard.dispatchEvent({ type: 'waitingStopped' }, 5_000);

    expect(wizard.getSession().message).toBe('unconfirmed');
    expect(wizard.target.violations).toEqual([]);
  });
});

describe('an Android 6 phone', () => {
  test('is not sent `oem unlock` without a confirmation of its own', async () => {
    const wizard = await sendFromWizard('android6');

    await wizard.dispatchEvent({ type: 'commandConfirmed', command: 'flashing unlock' }, 60_000);

    expect(wizard.getSession().message).toBe('oemCommandOffered');
    expect(listLockCommands(wizard.target)).toEqual(['flashing unlock']);
  });

  test('is unlocked by the confirmed `oem unlock`', async () => {
    const wizard = await sendFromWizard('android6');

    await wizard.confirmCommand();

    expect(wizard.getSession().message).toBe('changed');
    expect(wizard.listLockRecords()).toMatchObject([
      { command: 'oem unlock', status: 'ok' },
      { command: 'flashing unlock', status: 'failed', stderr: 'unknown command' },
    ]);
  });

  test('is unchanged when it answers "feature disabled" with OKAY', async () => {
    const wizard = await sendFromWizard('android6', { isOemUnlockAllowed: false });
    await wizard.confirmCommand();

    await wizard.dispatchEvent({ type: 'waitingStopped' });

    expect(wizard.getSession()).toMatchObject({
      message: 'unchanged',
      attempt: { reply: { stdout: 'feature disabled' } },
    });
  });
});

describe('a refusal or a detach', () => {
  test.each(['flashing unlock is not allowed', 'Flashing Unlock is not allowed\n'])(
    'field case 16: FAIL %j fails with the reason',
    async (reason) => {
      const scriptedFastbootReplies = { 'flashing unlock': [`FAIL${reason}`] };

      const wizard = await sendFromWizard('pixel', { scriptedFastbootReplies });

      expect(wizard.getSession()).toMatchObject({
        state: 'failed',
        attempt: { reply: { stderr: reason.trim() } },
      });
      expect(wizard.listLockRecords()).toMatchObject([{ status: 'failed', exitCode: 1 }]);
    },
  );

  test('field case 16: a detach before any reply is unconfirmed, and is read on re-attach', async () => {
    const wizard = await sendFromWizard('pixel', {
      scriptedFastbootReplies: { 'flashing unlock': 'detach' },
    });
    expect(wizard.getSession().message).toBe('unconfirmed');

    await wizard.replugTarget();

    expect(wizard.getSession().message).toBe('unchanged');
    expect(listLockCommands(wizard.target)).toEqual(['flashing unlock']);
  });
});
