import { decodeText, encodeText } from '../bytes';
import type { BootloaderProfile } from '../profiles/targetProfile';
import type { TargetMode } from '../targetState';
import type { FunctionContext, UsbFunction } from '../usbFunction';
import { answerGetvar, listVariables } from './fastbootVariables';
import { runLockCommand, type LockAction, type LockPromptSlot } from './lockCommand';

const MAX_COMMAND_LENGTH = 64;
const OVERSIZED_RESPONSE_LENGTH = 5000;
const LOCK_ACTIONS: LockAction[] = ['lock', 'unlock'];

const REBOOT_MODES = new Map<string, TargetMode>([
  ['reboot', 'android'],
  ['continue', 'android'],
  ['reboot-bootloader', 'bootloader'],
  ['reboot-fastboot', 'fastbootd'],
  ['reboot-recovery', 'recovery'],
]);

interface FastbootDaemonOptions {
  context: FunctionContext;
  profile: BootloaderProfile;
  prompt: LockPromptSlot;
  serial: string;
  onCommand(command: string): void;
  rebootTarget(mode: TargetMode): void;
  scheduleReboot(mode: TargetMode): void;
  unplugTarget(): void;
}

export function createFastbootDaemon(options: FastbootDaemonOptions): UsbFunction {
  const { context, profile, prompt, rebootTarget } = options;
  /** The first command is running. The others arrived while it blocked. */
  const commandQueue: string[] = [];

  function sendResponse(response: string): void {
    const fault = context.takePacketFault();
    if (fault === 'malformedPacket') context.sendTransfer(encodeText('?#!?garbage'));
    else if (fault) context.sendTransfer(encodeText('INFO'.padEnd(OVERSIZED_RESPONSE_LENGTH, 'x')));
    else context.sendTransfer(encodeText(response));
  }

  function sendReply(responses: string[]): void {
    responses.forEach(sendResponse);
    commandQueue.shift();
    if (commandQueue[0] !== undefined) runCommand(commandQueue[0]);
  }

  function answerQuery(command: string): string[] {
    const state = context.getState();
    const { unlockAbilityLines } = profile;
    if (command.startsWith('getvar:')) {
      const variables = listVariables(profile, options.serial, state);
      return answerGetvar(profile, variables, command.slice('getvar:'.length));
    }
    if (command === 'flashing get_unlock_ability' && unlockAbilityLines) {
      const { allowed, notAllowed } = unlockAbilityLines;
      return [`INFO${state.isOemUnlockAllowed ? allowed : notAllowed}`, 'OKAY'];
    }
    if (command === 'oem device-info' && profile.hasDeviceInfoCommand) {
      return ['INFO\tDevice tampered: false', `INFO\tDevice unlocked: ${state.isUnlocked}`, 'OKAY'];
    }
    return [profile.formatUnknownCommand(command)];
  }

  function runCommand(command: string): void {
    const { locking } = profile;
    const scriptedReplies = new Map(Object.entries(context.getState().scriptedFastbootReplies));
    const scriptedReply = scriptedReplies.get(command);
    const rebootMode = REBOOT_MODES.get(command);
    const lockAction = LOCK_ACTIONS.find((action) => command === `${locking?.prefix} ${action}`);
    if (scriptedReply === 'detach') {
      options.unplugTarget();
    } else if (scriptedReply) {
      sendReply(scriptedReply);
    } else if (rebootMode) {
      sendReply(['OKAY']);
      options.scheduleReboot(rebootMode);
    } else if (locking && lockAction) {
      runLockCommand(lockAction, { context, locking, prompt, rebootTarget, sendReply });
    } else {
      sendReply(answerQuery(command));
    }
  }

  return {
    receiveTransfer(bytes) {
      const command = decodeText(bytes);
      options.onCommand(command);
      if (bytes.length === 0) {
        context.recordViolation('unexpectedZeroLengthPacket', 'it is parsed as an empty command');
      } else if (bytes.length > MAX_COMMAND_LENGTH || /[^\x20-\x7e]/.test(command)) {
        const detail = `command ${JSON.stringify(command)} is not ASCII of at most 64 bytes`;
        context.recordViolation('invalidFastbootCommand', detail);
      }
      commandQueue.push(command);
      if (commandQueue.length === 1) runCommand(command);
      else context.recordViolation('commandBeforeReply', `${command} follows ${commandQueue[0]}`);
    },
    stopFunction() {
      commandQueue.length = 0;
    },
  };
}
