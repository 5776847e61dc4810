import type { CommandContext, CommandResult } from './command';

export interface PackageRequest {
  verb: string;
  /** Maps each given option to its value, or to an empty string when it takes none. */
  options: Map<string, string>;
  operands: string[];
}

export interface PackageVerb {
  /** Any other option is rejected. */
  optionNames: string[];
  /** Without `--user`, the verb acts on user 0 instead of the current user. */
  defaultsToOwner?: boolean;
  runVerb(request: PackageRequest, context: CommandContext): CommandResult | Promise<CommandResult>;
}
