/** Each method rejects when Android has no activity for the request. */
export interface SystemLauncher {
  openDeveloperOptions(): Promise<void>;
  openShizuku(): Promise<void>;
  openAppInfo(packageName: string): Promise<void>;
}
