import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { findConnectionProblem, type ConnectionProblem } from '@/domain/otg/connectionProblem';
import type { OtgDevice } from '@/domain/otg/otgDevice';
import { useServices } from '@/providers/ServicesProvider';

interface OtgDevices {
  devices: OtgDevice[];
  isHostSupported: boolean;
  enumeration: UseQueryResult<null>;
}

/** Enumerates the bus again when the screen gains focus and when the app resumes. */
export function useOtgDevices(): OtgDevices {
  const { otgDeviceService } = useServices();
  const { devices } = useStore(otgDeviceService.deviceStore);
  const enumeration = useQuery({
    queryKey: ['usbEnumeration'],
    queryFn: () => otgDeviceService.refreshDevices().then(() => null),
    subscribed: useIsFocused(),
  });
  return { devices, enumeration, isHostSupported: otgDeviceService.isHostSupported() };
}

interface OtgConnection {
  /** Undefined for a device that is neither attached nor remembered. */
  device: OtgDevice | undefined;
  problem: ConnectionProblem | null;
  isHostSupported: boolean;
}

export function useOtgConnection(serial: string, expectedMode: 'adb' | 'fastboot'): OtgConnection {
  const { devices, isHostSupported } = useOtgDevices();
  return {
    isHostSupported,
    device: devices.find((device) => device.serial === serial),
    problem: findConnectionProblem(devices, serial, expectedMode),
  };
}
