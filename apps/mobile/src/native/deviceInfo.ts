export interface DeviceInfo {
  getDeviceName(): Promise<string>;
}
