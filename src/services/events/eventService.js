export function createEventService() {
  return {};
}
