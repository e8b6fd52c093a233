export function createSettingsService() {
  return {};
}
