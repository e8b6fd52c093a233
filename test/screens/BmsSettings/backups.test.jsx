import { screen } from '@testing-library/react-native';
import { BLE_IDS, BMS_PRESETS } from '../../../dev/devices/presets';
import { createBmsSettingRepository } from '../../../src/database/bmsSettingRepository';
import { CONNECTION_DURATION_MS } from '../../support/renderApp';
import {
  openSettingsEditor,
  SINGLE_WRITE_DURATION_MS,
} from '../../support/settingsApp';
import { createStoredSettings } from '../../support/storedSettings';

const getReviewButton = () => screen.getByRole('button', { name: /^Review/ });

async function openBackupsAfterWrite() {
  const app = await openSettingsEditor();
  await app.enterText('Power-off voltage', '2.4');
  await app.saveAndConfirm();
  await app.press('Backups and changes');
  return app;
}

test('restoring the automatic backup takes a change back', async () => {
  const app = await openBackupsAfterWrite();

  await app.press(/^Before a change/);
  await app.press('Review 1 change');
  await app.confirmWrite();

  expect(app.bms.getSettings().powerOffV).toBe(2.5);
});

test('a restore includes a value that changed in the BMS since the diff was shown', async () => {
  const app = await openBackupsAfterWrite();
  await app.press(/^Before a change/);
  await app.press('Review 1 change');
  app.bms.setSettings({ maxChargeCurrentA: 45 });

  await app.confirmWrite();

  expect(screen.getByText('Write 2 changes to House?')).toBeOnTheScreen();
});

test('the change log lists a written value', async () => {
  const app = await openBackupsAfterWrite();

  await app.press('Change log', 'radio');

  expect(screen.getByText('2.500 V → 2.400 V')).toBeOnTheScreen();
});

test('a backup is deleted after a question', async () => {
  const app = await openBackupsAfterWrite();

  await app.press('Delete backup Before a change');
  await app.press('Delete');

  expect(screen.getByText('No backups yet')).toBeOnTheScreen();
});

describe('a named backup', () => {
  let app;

  async function saveBackup() {
    await app.press('Save');
    await app.advanceTime(SINGLE_WRITE_DURATION_MS);
  }

  beforeEach(async () => {
    app = await openSettingsEditor();
    await app.press('Backups and changes');
    await app.press('Back up now');
    await app.enterText('Backup name', ' Winter ');
  });

  test('is listed once it is saved', async () => {
    await saveBackup();

    expect(
      screen.getByRole('button', { name: /^Winter, Today/ }),
    ).toBeOnTheScreen();
  });

  test('keeps its name for another attempt when the link is lost', async () => {
    await app.perform(() => app.faults.dropLink());
    await saveBackup();
    expect(screen.getByText(/^The backup was not saved/)).toBeOnTheScreen();

    await saveBackup();

    expect(
      screen.getByRole('button', { name: /^Winter, Today/ }),
    ).toBeOnTheScreen();
  });
});

describe('copying from another battery', () => {
  const HOUSE = { name: 'House', readOnly: false, chemistry: 'lifepo4' };

  async function openCopyFromBoat(app) {
    await app.press('Backups and changes');
    await app.press('Copy', 'radio');
    await app.press(/^Copy from Boat/);
  }

  async function openCopy(chemistry, sourceValues, isVerified = true) {
    const app = await openSettingsEditor({
      seed: {
        devices: [HOUSE, { name: 'Boat', bleId: BLE_IDS.JK02_24S, chemistry }],
      },
      prepare: ({ platformAdapters }, { deviceService }) =>
        createBmsSettingRepository(platformAdapters.database).replaceSettings(
          deviceService.getDevices().find(({ name }) => name === 'Boat').key,
          {
            ...createStoredSettings('JK02_32S', {
              ...BMS_PRESETS.JK02_32S.settings,
              ...sourceValues,
            }),
            isVerified,
          },
        ),
    });
    await openCopyFromBoat(app);
    return app;
  }

  test('leaves out cell count, capacity and the MOSFET switches', async () => {
    const app = await openCopy('lifepo4', {
      balanceStartV: 3.4,
      cellCount: 8,
      designCapacityAh: 100,
      chargeEnabled: 0,
      dischargeEnabled: 0,
    });

    await app.press('Review 1 change');
    await app.confirmWrite();

    expect(app.getSentValues()).toEqual([['balanceStartV', 3.4]]);
  });

  test('includes the capacity when it is ticked', async () => {
    const app = await openCopy('lifepo4', { designCapacityAh: 100 });

    await app.press(/^Battery capacity/, 'checkbox');

    expect(
      screen.getByRole('button', { name: 'Review 1 change' }),
    ).toBeEnabled();
  });

  test('names a conflict and lets the user leave that value out', async () => {
    const app = await openCopy('lifepo4', {
      balanceStartV: 3.55,
      powerOffV: 2.4,
    });
    expect(
      screen.getByText('Must be below “Overvoltage recovery” (3.500 V)'),
    ).toBeOnTheScreen();
    expect(getReviewButton()).toBeDisabled();

    await app.press(/^Balance start/, 'checkbox');

    expect(getReviewButton()).toBeEnabled();
  });

  test('reads a source that has no stored settings, and releases it on leaving', async () => {
    const app = await openSettingsEditor({
      seed: {
        devices: [
          HOUSE,
          { name: 'Boat', protocol: 'JK02_24S', chemistry: 'lifepo4' },
        ],
      },
      prepare: ({ environment }) => environment.addBms(BMS_PRESETS.JK02_24S),
    });
    await openCopyFromBoat(app);

    await app.press('Connect');
    await app.advanceTime(CONNECTION_DURATION_MS);
    await app.advanceTime(SINGLE_WRITE_DURATION_MS);
    expect(getReviewButton()).toBeOnTheScreen();

    await app.press('Back');
    const source = app.environment.getPeripheral(BLE_IDS.JK02_24S);
    // A simulated BMS refuses a second link.
    expect(() =>
      source.connect({ mtu: 23, notify() {} }).close(),
    ).not.toThrow();
  });

  test('offers no value from a single read', async () => {
    await openCopy('lifepo4', { maxChargeCurrentA: 599 }, false);

    expect(screen.getByText('One more read is needed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
  });

  test('refuses a different chemistry', async () => {
    await openCopy('liIon', { cellOvervoltageProtectionV: 4.2 });

    expect(screen.getByText(/different cell chemistries/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
  });
});
