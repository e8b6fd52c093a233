export function createDiagnosticsService() {
  return {};
}
