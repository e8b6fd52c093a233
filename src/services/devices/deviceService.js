export function createDeviceService() {
  return { loadDevices: async () => {} };
}
