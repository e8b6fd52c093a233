import {
  BLE_LOGGER_CONFIG,
  LOGGER_BLE_ID,
} from '../../../dev/devices/devLogger';
import { BLE_IDS } from '../../../dev/devices/presets';
import CodedError from '../../../src/utils/CodedError';
import { MINUTE_MS } from '../../../src/utils/timing';
import { createLoggerFixture } from '../../support/loggerFixture';

const HANDOVER_DURATION_MS = 10000;
const RELAYED = { state: 'connected', isRelayed: true };
const DIRECT = { state: 'connected', isRelayed: false };

/** The logger holds House, whose Dashboard is live through the relay. */
async function createRelayFixture() {
  const fixture = await createLoggerFixture({
    batteries: [{ name: 'House', autoConnect: false }],
    config: BLE_LOGGER_CONFIG,
    history: { recordCount: 40 },
  });
  const [batteryId] = fixture.batteryIds;
  const waitForHandover = () => fixture.clock.advanceTime(HANDOVER_DURATION_MS);
  await fixture.deviceService.updateDevice(batteryId, { autoConnect: true });
  fixture.connectionService.connect(batteryId);
  await waitForHandover();
  return Object.assign(fixture, {
    batteryId,
    waitForHandover,
    getStatus: () => fixture.connectionService.getStatus(batteryId),
    getBmsState: () => fixture.getState().status.bmsState,
  });
}

describe('the relay', () => {
  it('keeps the values live after the Logger screen is closed', async () => {
    const fixture = await createRelayFixture();

    fixture.closeScreen();
    await fixture.clock.advanceTime(MINUTE_MS);

    const { ts } = fixture.connectionService.getSnapshot(fixture.batteryId);
    expect(fixture.getStatus()).toMatchObject(RELAYED);
    expect(fixture.clock.now() - ts).toBeLessThan(1000);
  });

  it('shares its link with a sync', async () => {
    const fixture = await createRelayFixture();

    expect((await fixture.sync()).importedCount).toBe(41);
    expect(
      fixture.connectionService.getCounters(fixture.batteryId).linkLossCount,
    ).toBe(0);
  });

  it('is used after a relaunch, without an attempt on the BMS', async () => {
    const fixture = await createRelayFixture();
    const connect = jest.spyOn(fixture.environment.bleTransport, 'connect');

    await fixture.launch();
    await fixture.waitForHandover();

    expect(fixture.getStatus()).toMatchObject(RELAYED);
    expect(connect.mock.calls.map(([bleId]) => bleId)).toEqual([LOGGER_BLE_ID]);
  });

  it.each([
    ['the logger', LOGGER_BLE_ID],
    ['the BMS', BLE_IDS.JK02_32S],
  ])('recovers after losing %s', async (_, bleId) => {
    const fixture = await createRelayFixture();

    fixture.faults.dropLink(bleId);
    await fixture.clock.advanceTime(500);
    expect(fixture.getStatus().state).toBe('reconnecting');
    await fixture.waitForHandover();

    expect(fixture.getStatus()).toMatchObject(RELAYED);
  });

  it('ends when the logger is deleted', async () => {
    const fixture = await createRelayFixture();
    fixture.logger.powerOff();

    await fixture.deviceService.deleteDevice(fixture.loggerId, {
      keepHistory: false,
    });
    await fixture.waitForHandover();

    expect(fixture.getStatus()).toMatchObject(DIRECT);
  });

  it('serves a BMS that is saved again beside its kept history', async () => {
    const fixture = await createRelayFixture();
    const { deviceService, connectionService, batteryId } = fixture;
    const { name, kind, bleId, protocol, serialNumber } =
      deviceService.getDevice(batteryId);
    await deviceService.deleteDevice(batteryId, { keepHistory: true });

    const { id } = await deviceService.saveDevice({
      name,
      kind,
      bleId,
      protocol,
      serialNumber,
    });
    await fixture.waitForHandover();

    expect(connectionService.getStatus(id)).toMatchObject(RELAYED);
  });

  it('leaves no timer after the services stop', async () => {
    const fixture = await createRelayFixture();

    fixture.stop();
    fixture.logger.powerOff();
    await fixture.clock.advanceTime(0);

    expect(fixture.clock.getTimerCount()).toBe(0);
  });
});

describe('a direct link for editing', () => {
  async function createEditingFixture() {
    const fixture = await createRelayFixture();
    const endEditing = fixture.loggerService.retainDirectLink(
      fixture.batteryId,
    );
    await fixture.waitForHandover();
    return Object.assign(fixture, { endEditing });
  }

  it('stays released beyond the logger’s time limit', async () => {
    const fixture = await createEditingFixture();

    await fixture.clock.advanceTime(11 * MINUTE_MS);

    expect(fixture.getStatus()).toMatchObject(DIRECT);
    expect(fixture.getBmsState()).toBe('released');
  });

  it('is established although the logger missed the first request', async () => {
    const fixture = await createRelayFixture();
    jest
      .spyOn(fixture.environment.bleTransport, 'write')
      .mockRejectedValueOnce(new CodedError('gattError', 'Write failed'));

    fixture.loggerService.retainDirectLink(fixture.batteryId);
    await fixture.clock.advanceTime(MINUTE_MS);

    expect(fixture.getStatus()).toMatchObject(DIRECT);
  });

  it('is handed back afterwards', async () => {
    const fixture = await createEditingFixture();

    fixture.endEditing();
    await fixture.waitForHandover();

    expect(fixture.getStatus()).toMatchObject(RELAYED);
  });

  it('is handed back while the app is in the background', async () => {
    const fixture = await createEditingFixture();

    fixture.platformAdapters.appState.setForeground(false);
    await fixture.waitForHandover();

    expect(fixture.getBmsState()).toBe('connected');
  });

  it('is taken back by the next launch', async () => {
    const fixture = await createEditingFixture();

    await fixture.launch();
    await fixture.waitForHandover();

    expect(fixture.getStatus()).toMatchObject(RELAYED);
  });
});

describe('the choice to connect directly', () => {
  async function createBypassedFixture() {
    const fixture = await createRelayFixture();
    fixture.logger.powerOff();
    fixture.loggerService.setDirectChoice(fixture.batteryId, true);
    await fixture.waitForHandover();
    return fixture;
  }

  it('reaches the BMS without the logger', async () => {
    const fixture = await createBypassedFixture();

    expect(fixture.getStatus()).toMatchObject(DIRECT);
  });

  it('ends when the user disconnects', async () => {
    const fixture = await createBypassedFixture();

    await fixture.connectionService.disconnect(fixture.batteryId);

    expect(fixture.getStatus()).toMatchObject({
      state: 'idle',
      isRelayed: true,
    });
  });
});
