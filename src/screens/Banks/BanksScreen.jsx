export default function BanksScreen() {
  return null;
}
