import { BLE_IDS } from '../../../../dev/devices/presets';
import { createSimulatedEnvironment } from '../../../../dev/devices/simulatedEnvironment';
import { encodeSettingWrite } from '../../../../src/protocol/jk/commands';
import { openBmsSession } from '../../../../src/protocol/jk/session/bmsSession';
import { createSimulatedClock } from '../../../support/simulatedClock';

const BLE_ID = BLE_IDS.JK02_32S;
const BALANCE_START = encodeSettingWrite('JK02_32S', 'balanceStartV', 3.42);

let clock;
let environment;
let events;
let failureCodes;

function openSession({ transport, ...options } = {}) {
  return openBmsSession({
    clock,
    transport: { ...environment.bleTransport, ...transport },
    bleId: BLE_ID,
    onEvent: event => events.push(event),
    onFailure: error => failureCodes.push(error.code),
    ...options,
  });
}

async function openStreamingSession(options) {
  const session = openSession(options);
  await clock.advanceTime(1500);
  return session;
}

const getRegisters = (bleId = BLE_ID) =>
  environment.getCommands(bleId).map(({ bytes }) => bytes[4]);

const countReadings = () =>
  events.filter(({ type }) => type === 'reading').length;

beforeEach(() => {
  clock = createSimulatedClock();
  environment = createSimulatedEnvironment({ clock });
  events = [];
  failureCodes = [];
});

test.each(['JK02_24S', 'JK02_32S', 'JK04'])(
  'a %s device streams after two commands and is not polled',
  async protocol => {
    openSession({ bleId: BLE_IDS[protocol] });
    await clock.advanceTime(60000);
    expect(getRegisters(BLE_IDS[protocol])).toEqual([0x97, 0x96]);
    expect(countReadings()).toBeGreaterThan(110);
  },
);

test('an unanswered device-info request is repeated', async () => {
  const write = jest
    .fn(environment.bleTransport.write)
    .mockResolvedValueOnce(undefined);
  openSession({ transport: { write } });
  await clock.advanceTime(5000);
  expect(write.mock.calls.map(call => call[2][4])).toEqual([0x97, 0x97, 0x96]);
  expect(countReadings()).toBeGreaterThan(0);
});

test("another vendor's device gets only device-info requests", async () => {
  openSession({ bleId: BLE_IDS.otherVendor });
  await clock.advanceTime(10000);
  expect(getRegisters(BLE_IDS.otherVendor)).toEqual([0x97, 0x97, 0x97]);
  expect(failureCodes).toEqual(['notSupportedBms']);
});

test('a subscription that never completes fails the session', async () => {
  openSession({ transport: { subscribe: () => new Promise(() => {}) } });
  await clock.advanceTime(20000);
  expect(failureCodes).toEqual(['connectFailed']);
});

test('a stalled stream is requested again after 10 s', async () => {
  await openStreamingSession();
  environment.faults.stall('untilRequest');
  await clock.advanceTime(9000);
  expect(getRegisters()).toEqual([0x97, 0x96]);
  await clock.advanceTime(30000);
  expect(getRegisters()).toEqual([0x97, 0x96, 0x96]);
  expect(failureCodes).toEqual([]);
});

test('a stream that stays stalled for 5 s more fails the session', async () => {
  await openStreamingSession();
  environment.faults.stall('untilReconnect');
  await clock.advanceTime(14000);
  expect(failureCodes).toEqual([]);
  await clock.advanceTime(1000);
  expect(failureCodes).toEqual(['streamStalled']);
});

test('a write queued between two reads is stored and read back', async () => {
  const session = await openStreamingSession();
  const results = Promise.all([
    session.readSettings(),
    session.sendCommand(BALANCE_START),
    session.readSettings(),
  ]);
  await clock.advanceTime(3000);
  const [, status, { values }] = await results;
  expect(status).toBe(1);
  expect(values.balanceStartV).toBe(3.42);
});

test('a read-only session refuses a write', async () => {
  const session = await openStreamingSession({ isReadOnly: true });
  await expect(session.sendCommand(BALANCE_START)).rejects.toMatchObject({
    code: 'linkReadOnly',
  });
  await clock.advanceTime(3000);
  expect(getRegisters()).toEqual([0x97, 0x96]);
});

test('link loss rejects the command in progress', async () => {
  const session = await openStreamingSession();
  const settings = session.readSettings();
  environment.faults.dropLink();
  await expect(settings).rejects.toMatchObject({ code: 'notConnected' });
  expect(session.isOpen()).toBe(false);
  expect(failureCodes).toEqual(['linkLost']);
});

test.each([0, 100, 400, 500, 1500])(
  'closing after %i ms leaves no timer and calls no callback',
  async elapsedMs => {
    const session = openSession();
    await clock.advanceTime(elapsedMs);
    await session.close();
    events = [];
    expect(clock.getTimerCount()).toBe(0);
    await clock.advanceTime(30000);
    expect([...events, ...failureCodes]).toEqual([]);
  },
);
