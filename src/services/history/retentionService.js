export function createRetentionService() {
  return {};
}
