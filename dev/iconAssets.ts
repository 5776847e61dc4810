import { Asset } from 'expo-asset';

import type { IconName } from './phone/packages/iconNames';

const iconContext = require.context('./assets/icons', false, /\.png$/);

export function resolveIconUri(icon: IconName): string {
  return Asset.fromModule(iconContext<number>(`./${icon}.png`)).uri;
}
