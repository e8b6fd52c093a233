export function createLoggerService() {
  return {};
}
