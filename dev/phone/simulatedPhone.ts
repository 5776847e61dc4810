import type { KeyValueStorage } from '@/ports/storage';

import { createEmitter } from '../emitter';
import { loadState, saveState } from '../storedState';
import type { CommandResult } from './commands/command';
import { openFileWriter, type FileWriter } from './fileSystem';
import { createInitialState } from './initialState';
import { PHONE_PROFILES, type PhoneProfileId } from './phoneProfiles';
import { SHELL_UID, type FaultMode, type PhoneState, type RebootTarget } from './phoneState';
import { applyReboot } from './reboot';
import { createProcessTable, type RunShellOptions } from './shell/processTable';

export type ScriptedReply = CommandResult | 'hang';

const FAULT_REPLIES: Readonly<Record<FaultMode, ScriptedReply | null>> = {
  succeed: null,
  refuse: {
    exitCode: 255,
    stderr: '\nSecurity exception: Permission denial: the caller may not run this command\n',
  },
  hang: 'hang',
  nonzeroExit: { exitCode: 1, stderr: 'Error: the operation failed\n' },
};

export interface SimulatedPhoneOptions {
  profile: PhoneProfileId;
  /** Added to the profile's system properties, such as `ro.serialno`. */
  properties?: Record<string, string>;
  /** State found under `storageKey` takes precedence over `profile` and `properties`. */
  storage?: KeyValueStorage;
  storageKey?: string;
}

export interface SimulatedPhone {
  readonly state: PhoneState;
  /** The command lines that `runShell` received, oldest first. */
  readonly commandLog: string[];
  /** Runs `command` as `sh -c` does. Resolves 137 when `signal` aborts or the phone reboots. */
  runShell(command: string, options: RunShellOptions): Promise<number>;
  /** The next command line that contains or matches `pattern` gets `reply` and does not run. */
  scriptReply(pattern: string | RegExp, reply: ScriptedReply): void;
  /** Creates or truncates a file as the shell user. Throws a `FileSystemError` on refusal. */
  openFileWriter(path: string): FileWriter;
  /** `reason` is the argument of `reboot`, `shutdown` for power off, or empty for the system. */
  rebootPhone(reason?: string): void;
  /** Saves `state` and calls the change listeners. Only needed after a direct assignment. */
  notifyStateChanged(): void;
  subscribeToChanges(listener: () => void): () => void;
  /** `listener` runs after the state has changed and before running commands resolve. */
  subscribeToReboots(listener: (target: RebootTarget) => void): () => void;
}

export function createSimulatedPhone(options: SimulatedPhoneOptions): SimulatedPhone {
  const { profile, properties, storage, storageKey = 'phone' } = options;
  const storedState = loadState<PhoneState>(storage, storageKey);
  const state = storedState ?? createInitialState(PHONE_PROFILES[profile]);
  if (!storedState) Object.assign(state.properties, properties);

  const commandLog: string[] = [];
  const scriptedReplies: { pattern: string | RegExp; reply: ScriptedReply }[] = [];
  const changes = createEmitter();
  const reboots = createEmitter<RebootTarget>();
  const processTable = createProcessTable({ state, notifyStateChanged, rebootPhone });

  function notifyStateChanged(): void {
    saveState(storage, storageKey, state);
    changes.emitEvent();
  }

  function rebootPhone(reason = ''): void {
    const target = applyReboot(state, reason);
    processTable.killAllProcesses();
    notifyStateChanged();
    reboots.emitEvent(target);
  }

  function takeReply(command: string): ScriptedReply | null {
    const index = scriptedReplies.findIndex(({ pattern }) =>
      typeof pattern === 'string' ? command.includes(pattern) : pattern.test(command),
    );
    const [scripted] = index < 0 ? [] : scriptedReplies.splice(index, 1);
    return scripted?.reply ?? FAULT_REPLIES[state.faultMode];
  }

  processTable.resumeBackgroundJobs();

  return {
    state,
    commandLog,
    runShell(command, runOptions) {
      commandLog.push(command);
      changes.emitEvent();
      const reply = takeReply(command);
      return reply
        ? processTable.sendReply(reply, runOptions)
        : processTable.runScript(command, runOptions);
    },
    scriptReply(pattern, reply) {
      scriptedReplies.push({ pattern, reply });
    },
    openFileWriter: (path) => openFileWriter(state, path, { uid: SHELL_UID, isAppending: false }),
    rebootPhone,
    notifyStateChanged,
    subscribeToChanges: changes.addListener,
    subscribeToReboots: reboots.addListener,
  };
}
