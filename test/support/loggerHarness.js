import { createLoggerClient } from '../../src/protocol/logger/client';
import { LOGGER_REQUEST_CHARACTERISTIC } from '../../src/protocol/logger/gatt';
import { getDemoReading } from '../../src/simulator/demoPack';
import { createSimulatedBms } from '../../src/simulator/simulatedBms';
import { createSimulatedLogger } from '../../src/simulator/simulatedLogger';
import { createSimulatedClock, flushPromises } from './simulatedClock';

const STEP_MS = 30;
const TIMEOUT_MS = 120000;

export const UART_CONFIG = {
  linkMode: 'uart',
  intervalS: 60,
  target: {
    deviceId: 'house',
    name: 'House',
    address: null,
    serialNumber: null,
  },
};

export const BLE_CONFIG = {
  linkMode: 'ble',
  intervalS: 10,
  target: { ...UART_CONFIG.target, address: 'bms-1' },
};

export const createHistory = (recordCount, options) => ({
  recordCount,
  getReading: getDemoReading,
  ...options,
});

export const listSequences = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const getSequences = records => records.map(({ sequence }) => sequence);

/** Advances `clock` until `promise` settles. */
export async function waitForResult(clock, promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await flushPromises();
  for (let elapsedMs = 0; !isSettled; elapsedMs += STEP_MS) {
    if (elapsedMs >= TIMEOUT_MS) {
      throw new Error(`The promise did not settle within ${TIMEOUT_MS} ms`);
    }
    await clock.advanceTime(STEP_MS);
  }
  return promise;
}

/** Wraps a logger client so that each request advances `clock` until it is answered. */
export function createAwaitedClient(clock, client) {
  return Object.fromEntries(
    Object.entries(client).map(([name, sendRequest]) => [
      name,
      (...parameters) => waitForResult(clock, sendRequest(...parameters)),
    ]),
  );
}

/**
 * Creates a simulated logger with two BMSs in range, `bms-1` and `bms-2`.
 * By default it is in UART mode with no cable, so it adds no record of its own.
 */
export function createLoggerHarness(loggerOptions) {
  const clock = createSimulatedClock();
  const peripherals = [1, 2].map(number =>
    createSimulatedBms({
      clock,
      bleId: `bms-${number}`,
      name: `Pack ${number}`,
      serialNumber: `serial-${number}`,
      protocol: 'JK02_32S',
      getReading: getDemoReading,
    }),
  );
  const logger = createSimulatedLogger({
    clock,
    bleId: 'logger',
    peripherals,
    config: UART_CONFIG,
    ...loggerOptions,
  });

  /**
   * Returns a client whose requests advance the clock. `alterPacket` sees each packet from the
   * logger, and drops it by returning null.
   */
  function connectPhone({
    mtu = 247,
    alterPacket = packet => packet,
    ...listeners
  } = {}) {
    let airByteCount = 0;
    const client = createLoggerClient({
      clock,
      mtu,
      ...listeners,
      async writePacket(packet) {
        // An ATT header of 3 bytes, and a write response of 1.
        airByteCount += packet.length + 4;
        link.write(LOGGER_REQUEST_CHARACTERISTIC, packet);
      },
    });
    const link = logger.connect({
      mtu,
      notify(address, packet) {
        airByteCount += packet.length + 3;
        const receivedPacket = alterPacket(packet);
        if (receivedPacket !== null) {
          client.receivePacket(receivedPacket);
        }
      },
      dropLink: () => link.close(),
    });
    return {
      ...createAwaitedClient(clock, client),
      client,
      link,
      getAirByteCount: () => airByteCount,
    };
  }

  /** Sets the time and reads every batch after `cursor`, as the app does. */
  async function readLog(phone, { cursor = 0, skipCard } = {}) {
    await phone.setTime(clock.now());
    const { logId } = await phone.getStatus();
    const batches = [];
    let batch = { cursor, hasMore: true };
    while (batch.hasMore) {
      batch = await phone.readBatch({ logId, cursor: batch.cursor, skipCard });
      batches.push(batch);
    }
    return {
      batches,
      records: batches.flatMap(({ records }) => records),
      lostCount: batches.reduce((sum, { lostCount }) => sum + lostCount, 0),
    };
  }

  /** Connects, reads the log and disconnects. */
  async function syncLog(options) {
    const phone = connectPhone();
    try {
      return await readLog(phone, options);
    } finally {
      phone.link.close();
    }
  }

  return {
    clock,
    logger,
    peripherals,
    connectPhone,
    readLog,
    syncLog,
  };
}
