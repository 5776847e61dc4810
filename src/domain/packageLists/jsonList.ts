import { z } from 'zod';

import { OperationError } from '@/domain/failures/operationError';

import { isRemovedState, isValidPackageName } from './packageNames';

/** An object or an array at the start of a line. `[Title]` and the shell's `[ "$x" ]` are neither. */
const JSON_START_PATTERN = /^[ \t]*(?:\{\s*["']?\w+["']?\s*:|\[\s*(?:\{|"[\w.]+"\s*[,\]]))/m;

/** Canta's two forms, and ADB Application Manager's. An entry of another shape is dropped. */
const appSchema = z
  .union([
    z.string(),
    z.object({ packageName: z.string() }).transform((app) => app.packageName),
    z
      .object({ pkg: z.string(), state: z.string().default('disabled') })
      .transform((app) => (isRemovedState(app.state) ? app.pkg : null)),
  ])
  .catch(null);

/** A UAD-ng backup holds every system package, and an absent `state` means enabled. */
const backupPackageSchema = z
  .object({ name: z.string(), state: z.string() })
  .transform((app) => (isRemovedState(app.state) ? app.name : null))
  .catch(null);

const listSchema = z.union([
  z.object({ apps: z.array(appSchema) }).transform((preset) => preset.apps),
  z
    .object({ users: z.array(z.object({ packages: z.array(backupPackageSchema).catch([]) })) })
    .transform((backup) => backup.users.flatMap((user) => user.packages)),
  z.array(appSchema),
]);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperationError('listMalformedJson', { output: String(error) });
  }
}

/** Returns null when `text` holds no JSON. A title or a Markdown fence may surround the JSON. */
export function parseJsonList(text: string): string[] | null {
  const startIndex = text.trimStart().startsWith('{') ? 0 : text.search(JSON_START_PATTERN);
  if (startIndex < 0) return null;
  const endIndex = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']'));
  const names = listSchema.safeParse(parseJson(text.slice(startIndex, endIndex + 1))).data ?? [];
  return names.map((name) => name?.trim() ?? '').filter(isValidPackageName);
}
