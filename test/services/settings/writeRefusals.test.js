import { DEMO_DEVICE_ID } from '../../../src/config/devices';
import { STARTUP_DURATION_MS } from '../../support/connectionFixture';
import { createSettingsFixture } from '../../support/settingsFixture';

const NEW_BALANCE_START = { balanceStartV: 3.4 };

describe('the service sends nothing', () => {
  async function expectRefusal(
    fixture,
    failureCode,
    targetValues = NEW_BALANCE_START,
    requestFields = {},
  ) {
    const report = await fixture.writeValues(targetValues, requestFields);
    expect(report).toMatchObject({ state: 'failed', failureCode });
    expect(fixture.getSentValues()).toEqual([]);
  }

  test('in read-only mode', async () => {
    await expectRefusal(
      await createSettingsFixture({ deviceFields: { readOnly: true } }),
      'readOnly',
    );
  });

  test('when the saved protocol contradicts the frames', async () => {
    const fixture = await createSettingsFixture();
    await fixture.deviceService.updateDevice(fixture.deviceId, {
      protocol: 'JK02_24S',
    });

    await expectRefusal(fixture, 'protocolMismatch');
  });

  test('when disconnected', async () => {
    const fixture = await createSettingsFixture();
    await fixture.connectionService.disconnect(fixture.deviceId);

    await expectRefusal(fixture, 'disconnected');
  });

  test('until the frames have confirmed the protocol', async () => {
    const fixture = await createSettingsFixture();
    await fixture.connectionService.disconnect(fixture.deviceId);
    fixture.faults.overrideReading({ cellV: [] });
    fixture.connectionService.connect(fixture.deviceId);
    await fixture.clock.advanceTime(STARTUP_DURATION_MS);

    await expectRefusal(fixture, 'protocolUnconfirmed');
  });

  test('over a relayed link', async () => {
    const fixture = await createSettingsFixture();
    fixture.connectionService.setRelayTransport(
      fixture.deviceId,
      fixture.bleTransport,
    );
    await fixture.clock.advanceTime(STARTUP_DURATION_MS);

    await expectRefusal(fixture, 'relayed');
  });

  test('to the demo battery', async () => {
    const { clock, deviceService, settingsService } =
      await createSettingsFixture();
    await deviceService.setDemoMode(true);
    await deviceService.updateDevice(DEMO_DEVICE_ID, { readOnly: false });
    await clock.advanceTime(STARTUP_DURATION_MS);

    const report = await settingsService.writeSettings(DEMO_DEVICE_ID, {
      baseValues: {},
      targetValues: NEW_BALANCE_START,
      origin: 'edit',
    });

    expect(report).toMatchObject({ failureCode: 'demo', changes: [] });
  });

  test.each([
    ['a value above its maximum', { maxChargeCurrentA: 601 }],
    ['a value that is not a number', { maxChargeCurrentA: NaN }],
    ['a broken protection order', { cellOvervoltageRecoveryV: 4.3 }],
    [
      'a setting that is read-only in the protocol',
      { shortCircuitDelayUs: 100 },
    ],
    ['a setting of another protocol', { socFullV: 4.1 }],
    ['an unknown key', { factoryReset: 1 }],
  ])('for %s', async (description, targetValues) => {
    const fixture = await createSettingsFixture({ protocol: 'JK02_24S' });

    await expectRefusal(fixture, 'invalidValue', {
      balanceStartV: 3.8,
      ...targetValues,
    });
  });

  test.each([
    ['liIon', 'chemistryDiffers'],
    [null, 'chemistryUnknown'],
  ])(
    'for a copy from a pack with chemistry %s',
    async (chemistry, failureCode) => {
      const fixture = await createSettingsFixture();
      const sourceDeviceId = await fixture.saveBms('JK02_24S', { chemistry });
      fixture.deviceService.selectDevice(fixture.deviceId);
      await fixture.clock.advanceTime(STARTUP_DURATION_MS);

      await expectRefusal(fixture, failureCode, NEW_BALANCE_START, {
        origin: 'copy',
        sourceDeviceId,
      });
    },
  );

  test('when the backup cannot be stored', async () => {
    const fixture = await createSettingsFixture();
    await fixture.database.executeSql('DROP TABLE settings_backup');

    await expectRefusal(fixture, 'internalError');
  });

  test('when no two reads are identical', async () => {
    const fixture = await createSettingsFixture();
    let prechargeTimeS = 0;
    fixture.connectionService.on('settings', () =>
      fixture.bms.setSettings({ prechargeTimeS: ++prechargeTimeS }),
    );

    await expectRefusal(fixture, 'unstableRead');
  });

  test('when read-only mode is switched on while the command waits', async () => {
    const fixture = await createSettingsFixture();
    fixture.runOnReport(
      report => report.changes[0]?.status === 'writing',
      () =>
        fixture.deviceService.updateDevice(fixture.deviceId, {
          readOnly: true,
        }),
    );

    await expectRefusal(fixture, 'readOnly');
  });

  test('when the BMS has changed since the diff was shown', async () => {
    const { bms, getSentValues, writeValues } = await createSettingsFixture();
    bms.setSettings({ maxChargeCurrentA: 20 });

    const report = await writeValues(NEW_BALANCE_START);

    expect(report).toMatchObject({
      state: 'settingsChanged',
      unexpectedChanges: [
        { key: 'maxChargeCurrentA', oldValue: 140, newValue: 20 },
      ],
    });
    expect(getSentValues()).toEqual([]);
  });
});
