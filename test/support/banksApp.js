import { addBankPeripherals, BANK_PACKS, saveHouseBank } from './bankFixture';
import { CONNECTION_DURATION_MS, renderApp } from './renderApp';

/** Launches the App with `devices` and, unless `hasBank` is false, their bank "House". Opens Banks. */
export async function openBanks({ devices = BANK_PACKS, hasBank = true } = {}) {
  const app = await renderApp({
    seed: { devices },
    async prepare({ environment }, services) {
      addBankPeripherals(environment);
      if (hasBank) {
        await saveHouseBank(services);
      }
    },
  });
  await app.openFromMore(/^Banks/);
  return app;
}

export async function connectHouseBank(app) {
  await app.press('Connect to House');
  await app.advanceTime(CONNECTION_DURATION_MS);
}
