export default function SettingsBackupsScreen() {
  return null;
}
