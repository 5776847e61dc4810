import { z } from 'zod';

import { ICON_NAMES } from './packages/iconNames';

const apkManifestSchema = z.object({
  package: z.string(),
  label: z.string(),
  icon: z.enum(ICON_NAMES),
  versionName: z.string(),
  versionCode: z.int(),
  minSdk: z.int(),
  targetSdk: z.int(),
  signer: z.string(),
  isTestOnly: z.boolean(),
  /** The ABIs of the native code in this file. Empty when it has none. */
  abis: z.array(z.string()),
  /** Null for a base APK. */
  split: z.string().nullable(),
  /** A base APK whose native code is in a configuration split. */
  requiresAbiSplit: z.boolean(),
  /** The size of the whole file, so that a truncated upload does not install. */
  sizeBytes: z.int(),
});

/** A simulated APK is this object as one line of JSON, followed by padding. */
export type ApkManifest = z.infer<typeof apkManifestSchema>;

export function formatApkHeader(manifest: ApkManifest): string {
  return `${JSON.stringify(manifest)}\n`;
}

/** Returns null unless `head` starts with a manifest line that declares `sizeBytes`. */
export function parseApkHeader(head: string, sizeBytes: number): ApkManifest | null {
  let json: unknown;
  try {
    json = JSON.parse(head.split('\n', 1)[0] ?? '');
  } catch {
    return null;
  }
  const manifest = apkManifestSchema.safeParse(json).data;
  return manifest?.sizeBytes === sizeBytes ? manifest : null;
}
