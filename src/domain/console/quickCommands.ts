import { buildGetPropertyCommand } from '@/domain/commands/settingsCommands';

export const QUICK_COMMANDS = {
  getprop: 'getprop',
  model: buildGetPropertyCommand('ro.product.model'),
  battery: 'dumpsys battery',
} as const;
