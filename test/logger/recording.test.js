import { createStreamDecoder } from '../../src/protocol/jk/streamDecoder';
import { getDemoReading } from '../../src/simulator/demoPack';
import { MINUTE_MS } from '../../src/utils/timing';
import { BLE_CONFIG, createLoggerHarness } from '../support/loggerHarness';

const IDLE_CENTRAL = { mtu: 23, notify() {}, dropLink() {} };
const SECOND_TARGET = {
  deviceId: 'boat',
  name: 'Łódź',
  address: 'bms-2',
  serialNumber: null,
};

const getIntervalsS = records =>
  records.slice(1).map(({ ts }, index) => (ts - records[index].ts) / 1000);

async function createBleHarness() {
  const harness = createLoggerHarness({ config: BLE_CONFIG });
  await harness.clock.advanceTime(35000);
  return harness;
}

describe('over Bluetooth', () => {
  test('one record is written each interval', async () => {
    const { records } = await (await createBleHarness()).syncLog();

    expect(getIntervalsS(records)).toEqual([10, 10, 10]);
  });

  test('the target gets the serial number that the BMS reports', async () => {
    const { batches } = await (await createBleHarness()).syncLog();

    expect(batches[0].target.serialNumber).toBe('serial-1');
  });

  test('the reported serial number outlasts a change of the interval', async () => {
    const { logger, connectPhone } = await createBleHarness();
    logger.pressButton();

    const { config } = await connectPhone().setConfig({
      ...BLE_CONFIG,
      intervalS: 5,
    });

    expect(config.target.serialNumber).toBe('serial-1');
  });

  test('the logger connects once another central has left the BMS', async () => {
    const { clock, peripherals, connectPhone } = createLoggerHarness({
      config: BLE_CONFIG,
    });
    const otherLink = peripherals[0].connect(IDLE_CENTRAL);
    const phone = connectPhone();
    await clock.advanceTime(MINUTE_MS);
    expect(await phone.getStatus()).toMatchObject({
      bmsState: 'connecting',
      newestSequence: 0,
    });

    otherLink.close();
    await clock.advanceTime(10000);

    expect(await phone.getStatus()).toMatchObject({
      bmsState: 'connected',
      newestSequence: 1,
    });
  });

  test('a changed target leaves the earlier records with the earlier BMS', async () => {
    const { clock, logger, connectPhone, readLog } = await createBleHarness();
    const phone = connectPhone();
    logger.pressButton();
    await phone.setConfig({ ...BLE_CONFIG, target: SECOND_TARGET });
    await clock.advanceTime(15000);

    const { batches } = await readLog(phone);

    expect(
      batches.map(({ target, records }) => [
        target.name,
        target.serialNumber,
        records.length,
      ]),
    ).toEqual([
      ['House', 'serial-1', 4],
      ['Łódź', 'serial-2', 2],
    ]);
  });

  test('a changed interval applies at once and keeps the link', async () => {
    const { clock, logger, connectPhone, readLog } = await createBleHarness();
    const phone = connectPhone();
    logger.pressButton();
    await phone.setConfig({ ...BLE_CONFIG, intervalS: 5 });
    await clock.advanceTime(8000);

    const { records } = await readLog(phone, { cursor: 4 });

    expect(records).toMatchObject(
      Array(2).fill({ intervalS: 5, isFirstAfterLinkLoss: false }),
    );
  });
});

describe('the relay', () => {
  async function readRelayedFrames() {
    const { clock, connectPhone } = await createBleHarness();
    const frames = [];
    await connectPhone({
      mtu: 23,
      onFrame: frame => frames.push(frame),
    }).setRelay(true);
    await clock.advanceTime(1500);
    return frames;
  }

  test('gives the decoder device info, settings and readings', async () => {
    const { push } = createStreamDecoder();

    const events = (await readRelayedFrames()).flatMap(frame => push(frame));

    expect(events.slice(0, 4).map(({ type }) => type)).toEqual([
      'deviceInfo',
      'settings',
      'reading',
      'reading',
    ]);
  });

  test('blanks both passcodes', async () => {
    const [deviceInfoFrame] = await readRelayedFrames();

    expect([
      ...deviceInfoFrame.slice(62, 78),
      ...deviceInfoFrame.slice(118, 134),
    ]).toEqual(Array(32).fill(0));
  });

  test('sends nothing unless it is enabled', async () => {
    const { clock, connectPhone } = await createBleHarness();
    const onFrame = jest.fn();

    connectPhone({ onFrame });
    await clock.advanceTime(2000);

    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('releaseBms', () => {
  test('lets another central connect', async () => {
    const { peripherals, connectPhone } = await createBleHarness();
    expect(() => peripherals[0].connect(IDLE_CENTRAL)).toThrow();

    await connectPhone().releaseBms(60);

    expect(() => peripherals[0].connect(IDLE_CENTRAL)).not.toThrow();
  });

  test('ends by itself, and the next record marks the gap', async () => {
    const { clock, connectPhone, readLog } = await createBleHarness();
    const states = [];
    const phone = connectPhone({ onBmsState: state => states.push(state) });

    await phone.releaseBms(60);
    await clock.advanceTime(65000);

    expect(states).toEqual(['released', 'connecting', 'connected']);
    expect((await readLog(phone, { cursor: 4 })).records).toMatchObject([
      { isFirstAfterLinkLoss: true },
    ]);
  });

  test('ends early with a duration of 0', async () => {
    const { clock, connectPhone } = await createBleHarness();
    const phone = connectPhone();

    await phone.releaseBms(600);
    await phone.releaseBms(0);
    await clock.advanceTime(3000);

    expect((await phone.getStatus()).bmsState).toBe('connected');
  });
});

describe('over the UART', () => {
  function createUartHarness() {
    const bms = {
      reading: {
        ...getDemoReading(0),
        packV: 52.5,
        currentA: -12.34,
        tempsC: [-5, 21],
        alarms: [],
      },
    };
    return {
      ...createLoggerHarness({ getUartReading: () => bms.reading }),
      bms,
    };
  }

  test('a record holds the polled values', async () => {
    const { clock, syncLog } = createUartHarness();
    await clock.advanceTime(1000);

    expect((await syncLog()).records).toMatchObject([
      { packV: 52.5, currentA: -12.34, tempsC: [-5, 21] },
    ]);
  });

  test('an alarm between two records appears in the second only', async () => {
    const { clock, syncLog, bms } = createUartHarness();
    await clock.advanceTime(10000);
    bms.reading.alarms = ['cellOvervoltage'];
    await clock.advanceTime(5000);
    bms.reading.alarms = [];
    await clock.advanceTime(2 * MINUTE_MS);

    expect((await syncLog()).records.map(({ alarms }) => alarms)).toEqual([
      [],
      ['cellOvervoltage'],
      [],
    ]);
  });

  test('an unplugged cable leaves a gap, and no repeated values', async () => {
    const { clock, syncLog, bms } = createUartHarness();
    const { reading } = bms;
    await clock.advanceTime(1000);
    bms.reading = null;
    await clock.advanceTime(10 * MINUTE_MS);
    bms.reading = reading;
    await clock.advanceTime(5000);

    expect((await syncLog()).records).toMatchObject(
      Array(2).fill({ isFirstAfterLinkLoss: true }),
    );
  });
});
