import { router } from 'expo-router';

import type { TargetDevice } from '@/services/targetDevice';

function getRoutePrefix({ shell: { deviceSerial } }: TargetDevice): string {
  return deviceSerial === undefined ? '' : `/otg/${encodeURIComponent(deviceSerial)}`;
}

export function openAppDetail(device: TargetDevice, packageName: string): void {
  router.navigate(`${getRoutePrefix(device)}/apps/${packageName}`);
}

export function openDebloatHistory(device: TargetDevice): void {
  router.navigate(`${getRoutePrefix(device)}/debloat-history`);
}
