import { getOwnValue } from '../phoneState';
import { createError, createException, createUnknownVerbError, type Command } from './command';
import { INSTALL_VERBS } from './packageInstallVerbs';
import { QUERY_VERBS } from './packageQueryVerbs';
import { STATE_VERBS } from './packageStateVerbs';
import type { PackageRequest, PackageVerb } from './packageVerb';

const VERBS: Readonly<Record<string, PackageVerb>> = {
  ...QUERY_VERBS,
  ...STATE_VERBS,
  ...INSTALL_VERBS,
};

const OPTIONS_WITH_VALUE = ['--user', '-S', '-a', '-c', '-i'];

/** Options end at the first operand, so a later `--user` has no effect, as on a phone. */
function parseRequest(verb: string, verbArguments: string[]): PackageRequest {
  const options = new Map<string, string>();
  const operands = [...verbArguments];
  while (operands[0]?.startsWith('-')) {
    const name = operands.shift() ?? '';
    options.set(name, OPTIONS_WITH_VALUE.includes(name) ? (operands.shift() ?? '') : '');
  }
  return { verb, options, operands };
}

export const runPm: Command = (commandArguments, context) => {
  const { userId, behavior } = context.state;
  const verbLength = commandArguments[0] === 'list' ? 2 : 1;
  const verb = commandArguments.slice(0, verbLength).join(' ');
  const definition = getOwnValue(VERBS, verb);
  if (!definition || behavior.unsupportedFeatures.includes(verb)) {
    return createUnknownVerbError(verb);
  }

  const request = parseRequest(verb, commandArguments.slice(verbLength));
  const unknownOption = [...request.options.keys()].find(
    (name) => !definition.optionNames.includes(name) || behavior.unsupportedFeatures.includes(name),
  );
  if (unknownOption !== undefined) {
    return createException(verb, `IllegalArgumentException: Unknown option ${unknownOption}`);
  }

  // Only the current user is simulated, so every other one is inaccessible.
  const user = request.options.get('--user') ?? (definition.defaultsToOwner ? '0' : 'current');
  if (![String(userId), 'current', 'all'].includes(user)) {
    const message = `Shell does not have permission to access user ${user}`;
    return createException(verb, `SecurityException: ${message}`);
  }
  return definition.runVerb(request, context);
};

export const runCmd: Command = ([service = '', ...serviceArguments], context) =>
  service === 'package'
    ? runPm(serviceArguments, context)
    : createError(`cmd: Can't find service: ${service}`, 20);
