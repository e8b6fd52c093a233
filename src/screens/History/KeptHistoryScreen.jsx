export default function KeptHistoryScreen() {
  return null;
}
