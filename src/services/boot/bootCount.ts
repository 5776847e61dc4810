import { BOOT_COUNT_KEY } from '@/domain/settings/globalSettings';
import type { ShellChannel } from '@/ports/shellChannel';

export async function readBootCount(shellChannel: ShellChannel): Promise<number> {
  return Number(await shellChannel.getGlobalSetting(BOOT_COUNT_KEY)) || 0;
}
