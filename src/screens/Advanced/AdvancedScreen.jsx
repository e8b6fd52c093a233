export default function AdvancedScreen() {
  return null;
}
