export function createBankService() {
  return {};
}
