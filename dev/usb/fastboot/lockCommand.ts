import type { LockingProfile } from '../profiles/targetProfile';
import type { PromptSlot } from '../promptSlot';
import type { TargetMode } from '../targetState';
import type { FunctionContext } from '../usbFunction';

export type LockAction = 'lock' | 'unlock';
export type LockPromptAnswer = 'confirm' | 'decline';
export type LockPromptSlot = PromptSlot<{ action: LockAction }, LockPromptAnswer>;

interface LockCommandOptions {
  context: FunctionContext;
  locking: LockingProfile;
  prompt: LockPromptSlot;
  rebootTarget(mode: TargetMode): void;
  /** Called once, at the moment that the bootloader replies. */
  sendReply(responses: string[]): void;
}

export function runLockCommand(action: LockAction, options: LockCommandOptions): void {
  const { context, locking, prompt, sendReply } = options;
  const state = context.getState();
  const isUnlocked = action === 'unlock';

  function changeLockState(): void {
    context.updateState({ isUnlocked, authorizedKeys: [], isUsbDebuggingEnabled: false });
  }

  function showMenuAndReply(): void {
    prompt.showPrompt({ action }, (answer) => {
      if (answer === 'decline') return;
      changeLockState();
      if (locking.confirmation === 'menuThenReboot') options.rebootTarget('android');
    });
    sendReply(['OKAY']);
  }

  function waitForKeyPress(): void {
    const subject = { action };
    const timeoutTimer = setTimeout(() => {
      if (prompt.getSubject() === subject) prompt.answerPrompt('decline');
    }, state.lockPromptTimeoutMs);
    prompt.showPrompt(subject, (answer) => {
      clearTimeout(timeoutTimer);
      if (answer === 'confirm') changeLockState();
      sendReply([`INFOStart ${action} flow\n`, 'OKAY']);
    });
  }

  if (state.isUnlocked === isUnlocked) {
    sendReply([locking.unchangedResponses[action]]);
  } else if (isUnlocked && !state.isOemUnlockAllowed) {
    sendReply(locking.refusalResponses);
  } else if (locking.confirmation === 'none') {
    changeLockState();
    sendReply(['INFOErasing userdata', 'OKAY']);
  } else if (locking.confirmation === 'blocking') {
    waitForKeyPress();
  } else {
    showMenuAndReply();
  }
}
