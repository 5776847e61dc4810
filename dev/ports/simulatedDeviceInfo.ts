import type { DeviceInfo } from '@/ports/deviceInfo';

import { getApiLevel } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { APP_PACKAGE, APP_VERSION } from '../simulatedAccess';

export function createSimulatedDeviceInfo({ state }: SimulatedPhone): DeviceInfo {
  return {
    getDeviceInfo: () => ({
      model: state.properties['ro.product.model'] ?? '',
      manufacturer: state.properties['ro.product.manufacturer'] ?? '',
      androidVersion: state.properties['ro.build.version.release'] ?? '',
      apiLevel: getApiLevel(state),
      userId: state.userId,
      appPackageName: APP_PACKAGE,
      appVersion: APP_VERSION,
    }),
    async getDisplayInfo() {
      const { physicalSize, physicalDensity, sizeOverride, densityOverride } = state.display;
      return {
        physical: { size: { ...physicalSize }, density: physicalDensity },
        current: {
          size: { ...(sizeOverride ?? physicalSize) },
          density: densityOverride ?? physicalDensity,
        },
      };
    },
  };
}
