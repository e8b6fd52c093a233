export default function DiagnosticsScreen() {
  return null;
}
