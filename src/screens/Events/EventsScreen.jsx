export default function EventsScreen() {
  return null;
}
