export default function BmsSettingsScreen() {
  return null;
}
