export default function CellsScreen() {
  return null;
}
