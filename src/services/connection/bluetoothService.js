export function createBluetoothService() {
  return {};
}
