import { BLE_IDS } from '../../../dev/devices/presets';
import {
  createSettingsFixture,
  listStatuses,
  WRITE_DURATION_MS,
} from '../../support/settingsFixture';

const NEW_BALANCE_START = { balanceStartV: 3.4 };

describe('a successful write', () => {
  test.each([
    ['JK02_32S', 'balanceStartV', 3.4],
    ['JK02_32S', 'heatingEnabled', 1],
    ['JK02_32S', 'dischargeUndertemperatureProtectionC', -20],
    ['JK02_24S', 'balanceStartV', 3.8],
    ['JK04', 'balanceTriggerDeltaV', 0.007],
  ])('on %s stores %s = %d', async (protocol, key, value) => {
    const { bms, writeValues } = await createSettingsFixture({ protocol });

    const report = await writeValues({ [key]: value });

    expect(report.state).toBe('applied');
    expect(bms.getSettings()[key]).toBeCloseTo(value, 5);
  });

  test('updates the stored settings', async () => {
    const { deviceId, settingsService, writeValues } =
      await createSettingsFixture();

    await writeValues(NEW_BALANCE_START);

    const { values } = await settingsService.getStoredSettings(deviceId);
    expect(values.balanceStartV).toBe(3.4);
  });

  test('triggers one haptic', async () => {
    const { haptics, writeValues } = await createSettingsFixture();

    await writeValues({ balanceStartV: 3.4, maxChargeCurrentA: 45 });

    expect(haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('skips unchanged values', async () => {
    const { getSentValues, writeValues } = await createSettingsFixture();

    await writeValues({ designCapacityAh: 280, balanceStartV: 3.4 });

    expect(getSentValues()).toEqual([['balanceStartV', 3.4]]);
  });

  test('lowers a recovery voltage before the protection that passes it', async () => {
    const { getSentValues, writeValues } = await createSettingsFixture({
      protocol: 'JK02_24S',
    });

    await writeValues({
      cellOvervoltageProtectionV: 4.05,
      cellOvervoltageRecoveryV: 4,
    });

    expect(getSentValues()).toEqual([
      ['cellOvervoltageRecoveryV', 4],
      ['cellOvervoltageProtectionV', 4.05],
    ]);
  });

  test('is preceded by a backup of the old values', async () => {
    const { deviceId, settingsService, writeValues } =
      await createSettingsFixture();

    await writeValues(NEW_BALANCE_START);

    expect(await settingsService.listBackups(deviceId)).toMatchObject([
      { name: null, values: { balanceStartV: 3.3 } },
    ]);
  });

  test('is in the change log', async () => {
    const { deviceId, settingsService, writeValues } =
      await createSettingsFixture();

    await writeValues(NEW_BALANCE_START, { origin: 'restore' });

    expect(await settingsService.listChanges(deviceId)).toMatchObject([
      {
        key: 'balanceStartV',
        oldValue: 3.3,
        newValue: 3.4,
        origin: 'restore',
        status: 'applied',
      },
    ]);
  });
});

test('a second request during a write is rejected', async () => {
  const { clock, deviceId, getSentValues, settingsService } =
    await createSettingsFixture();
  const request = {
    baseValues: {},
    targetValues: NEW_BALANCE_START,
    origin: 'edit',
  };

  settingsService.writeSettings(deviceId, request);
  await expect(
    settingsService.writeSettings(deviceId, request),
  ).rejects.toMatchObject({ code: 'writeInProgress' });
  await clock.advanceTime(WRITE_DURATION_MS);

  expect(getSentValues()).toEqual([['balanceStartV', 3.4]]);
});

describe('a damaged frame with a valid checksum', () => {
  /** Makes only the next settings frame report a wrong charge current limit. */
  function damageNextFrame({ bms, connectionService }) {
    bms.setSettings({ maxChargeCurrentA: 599 });
    const unsubscribe = connectionService.on('settings', () => {
      unsubscribe();
      bms.setSettings({ maxChargeCurrentA: 140 });
    });
  }

  test('does not enter the backup', async () => {
    const fixture = await createSettingsFixture();
    damageNextFrame(fixture);

    await fixture.writeValues(NEW_BALANCE_START);

    const [backup] = await fixture.settingsService.listBackups(
      fixture.deviceId,
    );
    expect(backup.values.maxChargeCurrentA).toBe(140);
  });

  test('is not verified until a later read agrees', async () => {
    const fixture = await createSettingsFixture();
    damageNextFrame(fixture);
    const reads = [];
    fixture.settingsService.on('settings', (id, { values, isVerified }) =>
      reads.push([values.maxChargeCurrentA, isVerified]),
    );

    fixture.settingsService.refreshSettings(fixture.deviceId);
    await fixture.clock.advanceTime(WRITE_DURATION_MS);

    expect(reads).toEqual([
      [599, false],
      [140, false],
      [140, true],
    ]);
  });

  test('does not decide an unconfirmed write', async () => {
    const fixture = await createSettingsFixture();
    const { bms, clock, deviceId, settingsService } = fixture;
    fixture.faults.failWrites({ kind: 'storedThenLinkLoss' });
    fixture.runOnReport(
      report => report.state === 'failed',
      () => bms.setSettings({ balanceStartV: 1.234 }),
    );
    await fixture.writeValues(NEW_BALANCE_START);

    bms.setSettings(NEW_BALANCE_START);
    settingsService.refreshSettings(deviceId);
    await clock.advanceTime(WRITE_DURATION_MS);

    expect(await settingsService.listChanges(deviceId)).toMatchObject([
      { key: 'balanceStartV', status: 'applied' },
    ]);
  });

  test('is not reported as a side effect', async () => {
    const fixture = await createSettingsFixture();
    fixture.runOnReport(
      report => report.changes[0]?.status === 'writing',
      () => damageNextFrame(fixture),
    );

    const report = await fixture.writeValues(NEW_BALANCE_START);

    expect(report.state).toBe('applied');
    expect(listStatuses(report)).toEqual([['balanceStartV', 'applied']]);
  });
});

test('repeated reads through the logger do not verify the settings', async () => {
  const { bleTransport, clock, connectionService, deviceId, settingsService } =
    await createSettingsFixture();

  connectionService.setRelayTransport(deviceId, bleTransport);
  await clock.advanceTime(WRITE_DURATION_MS);

  expect(await settingsService.getStoredSettings(deviceId)).toMatchObject({
    isVerified: false,
  });
});

test('a named backup works in read-only mode and only reads', async () => {
  const { clock, deviceId, getSettingWrites, settingsService } =
    await createSettingsFixture({
      deviceFields: { readOnly: true },
    });

  settingsService.createBackup(deviceId, 'Winter');
  await clock.advanceTime(WRITE_DURATION_MS);

  expect(await settingsService.listBackups(deviceId)).toMatchObject([
    { name: 'Winter', values: { designCapacityAh: 280 } },
  ]);
  expect(getSettingWrites(BLE_IDS.JK02_32S)).toEqual([]);
});
