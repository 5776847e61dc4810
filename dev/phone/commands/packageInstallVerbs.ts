import { appendBytes, findFile, resolvePath, TEMPORARY_DIRECTORY } from '../fileSystem';
import { installApks } from '../packages/apkInstaller';
import {
  getOwnValue,
  type InstallOptions,
  type InstallSession,
  type PhoneState,
  type SimulatedFile,
} from '../phoneState';
import {
  createError,
  createException,
  createPackageFailure,
  createSuccess,
  type CommandContext,
  type CommandResult,
} from './command';
import type { PackageRequest, PackageVerb } from './packageVerb';

const BYPASS_OPTION = '--bypass-low-target-sdk-block';
const INSTALL_OPTION_NAMES = ['-r', '-t', '-d', '-g', '-i', '-S', '--user', BYPASS_OPTION];

function parseInstallOptions({ options }: PackageRequest, state: PhoneState): InstallOptions {
  return {
    canReplace: options.has('-r') || state.behavior.replacesByDefault,
    allowsTestOnly: options.has('-t'),
    allowsDowngrade: options.has('-d'),
    bypassesTargetSdkBlock: options.has(BYPASS_OPTION),
  };
}

/** Reads stdin for no path or `-`. Resolves null when `system_server` cannot read `path`. */
async function readApk(
  path: string | undefined,
  context: CommandContext,
): Promise<SimulatedFile | null> {
  if (path !== undefined && path !== '-') {
    const file = findFile(context.state, path);
    return file && resolvePath(path).startsWith(`${TEMPORARY_DIRECTORY}/`) ? { ...file } : null;
  }
  const file = { sizeBytes: 0, head: '' };
  for (let chunk = await context.stdin(); chunk; chunk = await context.stdin()) {
    appendBytes(file, chunk);
  }
  return file;
}

function createOpenError(path: string | undefined): CommandResult {
  const lines = [
    `Error: Unable to open file: ${path}`,
    `Consider using a file under ${TEMPORARY_DIRECTORY}/`,
    `Error: Can't open file: ${path}`,
  ];
  return createError(lines.join('\n'), 255);
}

function commitInstall(
  state: PhoneState,
  files: SimulatedFile[],
  options: InstallOptions,
): CommandResult {
  const failure = installApks(state, files, options);
  return failure === null ? createSuccess('Success') : createPackageFailure(failure);
}

const installPackage: PackageVerb['runVerb'] = async (request, context) => {
  const [path] = request.operands;
  if (path === undefined && !request.options.has('-S')) {
    return createError('Error: must either specify a package size or an APK file');
  }
  const file = await readApk(path, context);
  if (!file) return createOpenError(path);
  return commitInstall(context.state, [file], parseInstallOptions(request, context.state));
};

const createSession: PackageVerb['runVerb'] = (request, { state }) => {
  const sessionId = state.nextInstallSessionId++;
  state.installSessions[sessionId] = { options: parseInstallOptions(request, state), files: {} };
  return createSuccess(`Success: created install session [${sessionId}]`);
};

type SessionVerb = (
  session: InstallSession & { id: string },
  request: PackageRequest,
  context: CommandContext,
) => ReturnType<PackageVerb['runVerb']>;

/** Resolves the session that the first operand names. */
function requireSession(runSessionVerb: SessionVerb): PackageVerb['runVerb'] {
  return (request, context) => {
    const [id = ''] = request.operands;
    const session = getOwnValue(context.state.installSessions, id);
    return session
      ? runSessionVerb({ ...session, id }, request, context)
      : createException(request.verb, `SecurityException: Caller has no access to session ${id}`);
  };
}

const writeSession: SessionVerb = async (
  session,
  { verb, operands: [, name = '', path] },
  context,
) => {
  if (!/^[\w.-]+$/.test(name)) {
    return createException(verb, `IllegalArgumentException: Invalid name: ${name}`);
  }
  const file = await readApk(path, context);
  if (!file) return createOpenError(path);
  session.files[name] = file;
  return createSuccess(`Success: streamed ${file.sizeBytes} bytes`);
};

const commitSession: SessionVerb = (session, _, { state }) => {
  delete state.installSessions[session.id];
  return commitInstall(state, Object.values(session.files), session.options);
};

const abandonSession: SessionVerb = (session, _, { state }) => {
  delete state.installSessions[session.id];
  return createSuccess('Success');
};

export const INSTALL_VERBS: Readonly<Record<string, PackageVerb>> = {
  install: { optionNames: INSTALL_OPTION_NAMES, runVerb: installPackage },
  'install-create': { optionNames: INSTALL_OPTION_NAMES, runVerb: createSession },
  'install-write': { optionNames: ['-S'], runVerb: requireSession(writeSession) },
  'install-commit': { optionNames: [], runVerb: requireSession(commitSession) },
  'install-abandon': { optionNames: [], runVerb: requireSession(abandonSession) },
};
