export default function DashboardEditorScreen() {
  return null;
}
