import { BLE_IDS } from '../../../dev/devices/presets';
import { findTargetBattery } from '../../../src/battery/targetMatching';
import { MINUTE_MS } from '../../../src/utils/timing';
import { createLoggerFixture } from '../../support/loggerFixture';
import { waitForResult } from '../../support/loggerHarness';

const history = { recordCount: 10 };

const configureLogger = ({ loggerService, loggerId }, changes) =>
  loggerService.configureLogger(loggerId, changes);

const getConfig = fixture => fixture.getState().status.config;

describe('a closed setup window', () => {
  it('asks for the button, and applies the change after the press', async () => {
    const fixture = await createLoggerFixture({ history });
    const result = configureLogger(fixture, { intervalS: 10 });
    await fixture.waitForPrompt('button');
    expect(getConfig(fixture).intervalS).toBe(60);

    fixture.logger.pressButton();

    expect(await waitForResult(fixture.clock, result)).toBe(true);
    expect(getConfig(fixture).intervalS).toBe(10);
  });

  it('does not erase when the button is pressed after Cancel', async () => {
    const fixture = await createLoggerFixture({ history });
    fixture.loggerService.eraseLog(fixture.loggerId);
    await fixture.waitForPrompt('button');

    fixture.loggerService.cancelOperation(fixture.loggerId);
    fixture.logger.pressButton();
    await fixture.clock.advanceTime(10000);

    expect(fixture.getState()).toMatchObject({
      pendingCount: 10,
      prompt: null,
      errorCode: null,
    });
  });
});

describe('choosing the target', () => {
  it('hands the phone’s link to an unconfigured logger', async () => {
    const fixture = await createLoggerFixture({
      batteries: [{ name: 'House' }],
      config: null,
      history: null,
    });
    const [batteryId] = fixture.batteryIds;
    await fixture.clock.advanceTime(3000);

    configureLogger(fixture, { batteryId, linkMode: 'ble' });
    await fixture.clock.advanceTime(15000);

    expect(fixture.getState().status.bmsState).toBe('connected');
    expect(fixture.connectionService.getStatus(batteryId)).toMatchObject({
      state: 'connected',
      isRelayed: true,
    });
  });

  it('asks which BMS it is where the phone knows no address', async () => {
    const fixture = await createLoggerFixture({
      batteries: [{ name: 'House', bleId: 'ios-uuid', autoConnect: false }],
      history,
    });
    fixture.logger.pressButton();
    const result = configureLogger(fixture, { linkMode: 'ble' });
    await fixture.waitForPrompt('bms');

    fixture.answerPrompt(BLE_IDS.JK02_32S);
    await waitForResult(fixture.clock, result);

    expect(getConfig(fixture).target.address).toBe(BLE_IDS.JK02_32S);
  });

  it('leaves unsynced records with the earlier battery', async () => {
    const fixture = await createLoggerFixture({
      batteries: [
        { name: 'House', autoConnect: false },
        { name: 'Boat', protocol: 'JK02_24S', autoConnect: false },
      ],
      history,
    });
    const [houseId, boatId] = fixture.batteryIds;
    fixture.logger.pressButton();
    configureLogger(fixture, { batteryId: boatId, linkMode: 'ble' });
    await fixture.clock.advanceTime(1.5 * MINUTE_MS);

    await fixture.sync();

    expect(await fixture.loadTimestamps(houseId)).toHaveLength(10);
    expect(await fixture.loadTimestamps(boatId)).toHaveLength(2);
  });
});

describe('a wrongly chosen BMS', () => {
  async function createMismatchFixture() {
    const fixture = await createLoggerFixture({
      batteries: [{ name: 'House', bleId: 'ios-uuid' }],
      history,
    });
    fixture.logger.pressButton();
    configureLogger(fixture, { linkMode: 'ble' });
    await fixture.waitForPrompt('bms');
    fixture.answerPrompt(BLE_IDS.JK02_24S);
    await fixture.clock.advanceTime(15000);
    return Object.assign(fixture, { batteryId: fixture.batteryIds[0] });
  }

  async function assignRecords(fixture) {
    fixture.loggerService.syncLogger(fixture.loggerId);
    await fixture.waitForPrompt('battery');
    fixture.answerPrompt(fixture.batteryId);
    await fixture.clock.advanceTime(40000);
  }

  it('supplies no live values', async () => {
    const { getState, connectionService, batteryId } =
      await createMismatchFixture();

    expect(getState().batteryId).toBeNull();
    expect(connectionService.getSnapshot(batteryId)).toBeNull();
  });

  it('supplies no live values after its records are assigned', async () => {
    const fixture = await createMismatchFixture();

    await assignRecords(fixture);

    expect(fixture.connectionService.getSnapshot(fixture.batteryId)).toBeNull();
  });

  it('can be replaced after its records are assigned', async () => {
    const fixture = await createMismatchFixture();
    await assignRecords(fixture);

    configureLogger(fixture, { batteryId: fixture.batteryId });
    await fixture.clock.advanceTime(10000);

    expect(fixture.getState().prompt).toMatchObject({ type: 'bms' });
  });

  it('keeps its serial number when it is chosen again', async () => {
    const fixture = await createMismatchFixture();
    configureLogger(fixture, { batteryId: fixture.batteryId });
    await fixture.waitForPrompt('bms');

    fixture.answerPrompt(BLE_IDS.JK02_24S);
    await fixture.clock.advanceTime(15000);

    expect(fixture.getState().batteryId).toBeNull();
  });
});

describe('findTargetBattery', () => {
  const target = { deviceId: 'other', address: null, serialNumber: '' };

  it('does not match two empty serial numbers', () => {
    const batteries = [{ id: 'house', serialNumber: '' }];

    expect(findTargetBattery(target, batteries, {})).toBeNull();
  });

  it('does not guess between batteries with one serial number', () => {
    const batteries = ['house', 'boat'].map(id => ({ id, serialNumber: '1' }));

    expect(
      findTargetBattery({ ...target, serialNumber: '1' }, batteries, {}),
    ).toBeNull();
  });
});
