export function createRecordingService() {
  return {};
}
