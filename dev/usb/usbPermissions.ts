export type PermissionMode = 'grant' | 'deny' | 'wait';

/** Android's USB permission, which lasts for one attach. */
export interface UsbPermissions {
  hasPermission(deviceName: string): boolean;
  requestPermission(deviceName: string, mode: PermissionMode): Promise<boolean>;
  answerRequest(deviceName: string, isGranted: boolean): void;
  /** Also resolves the device's pending requests with false. */
  revokePermission(deviceName: string): void;
  listPendingDeviceNames(): string[];
  getRequestCount(): number;
}

export function createUsbPermissions(onChange: () => void): UsbPermissions {
  const grantedDeviceNames = new Set<string>();
  const pendingRequests = new Map<string, ((isGranted: boolean) => void)[]>();
  let requestCount = 0;

  function answerRequest(deviceName: string, isGranted: boolean): void {
    if (isGranted) grantedDeviceNames.add(deviceName);
    else grantedDeviceNames.delete(deviceName);
    pendingRequests.get(deviceName)?.forEach((resolve) => resolve(isGranted));
    pendingRequests.delete(deviceName);
    onChange();
  }

  return {
    answerRequest,
    hasPermission: (deviceName) => grantedDeviceNames.has(deviceName),
    revokePermission: (deviceName) => answerRequest(deviceName, false),
    listPendingDeviceNames: () => [...pendingRequests.keys()],
    getRequestCount: () => requestCount,
    requestPermission(deviceName, mode) {
      requestCount += 1;
      return new Promise((resolve) => {
        pendingRequests.set(deviceName, [...(pendingRequests.get(deviceName) ?? []), resolve]);
        if (grantedDeviceNames.has(deviceName)) answerRequest(deviceName, true);
        else if (mode === 'wait') onChange();
        else answerRequest(deviceName, mode === 'grant');
      });
    },
  };
}
