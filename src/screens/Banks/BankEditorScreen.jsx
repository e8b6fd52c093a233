export default function BankEditorScreen() {
  return null;
}
