import { OperationError } from '@/domain/failures/operationError';

import type { ArchiveApk } from './archiveLayout';
import type { DeviceConfiguration } from './deviceConfiguration';

const ABI_PATTERN = /^(?:armeabi|armeabi_v7a|arm64_v8a|x86|x86_64|mips|mips64|riscv64)$/;
const LANGUAGE_PATTERN = /^[a-z]{2,3}$/;

/** In ascending order. */
const DENSITIES = new Map([
  ['ldpi', 120],
  ['mdpi', 160],
  ['tvdpi', 213],
  ['hdpi', 240],
  ['xhdpi', 320],
  ['xxhdpi', 480],
  ['xxxhdpi', 640],
]);

/** One ABI serves all modules, because a process loads libraries of one ABI only. */
function selectAbi(apks: ArchiveApk[], deviceAbis: string[]): string | null {
  const offeredAbis = apks
    .map(({ qualifier }) => qualifier ?? '')
    .filter((qualifier) => ABI_PATTERN.test(qualifier));
  if (offeredAbis.length === 0) return null;
  const selectedAbi = deviceAbis
    .map((abi) => abi.replaceAll('-', '_'))
    .find((abi) => offeredAbis.includes(abi));
  if (selectedAbi === undefined) throw new OperationError('installNoMatchingAbis');
  return selectedAbi;
}

/** Android scales images down better than up, so the next higher density wins. */
function selectDensity(moduleApks: ArchiveApk[], deviceDensity: number): string | undefined {
  const offered = [...DENSITIES].filter(([name]) =>
    moduleApks.some((apk) => apk.qualifier === name),
  );
  return (offered.find(([, density]) => density >= deviceDensity) ?? offered.at(-1))?.[0];
}

/** Keeps every module, and a split whose qualifier is of an unknown kind. */
export function selectSplits(apks: ArchiveApk[], device: DeviceConfiguration): ArchiveApk[] {
  const selectedAbi = selectAbi(apks, device.abis);
  return apks.filter(({ moduleName, qualifier }) => {
    if (qualifier === null) return true;
    if (ABI_PATTERN.test(qualifier)) return qualifier === selectedAbi;
    if (LANGUAGE_PATTERN.test(qualifier)) return device.languages.includes(qualifier);
    if (!DENSITIES.has(qualifier)) return true;
    const moduleApks = apks.filter((apk) => apk.moduleName === moduleName);
    return qualifier === selectDensity(moduleApks, device.density);
  });
}
