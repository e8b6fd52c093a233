export function createConnectionService() {
  return {};
}
