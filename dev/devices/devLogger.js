import { createSimulatedLogger } from '../../src/simulator/simulatedLogger';
import { floorTs } from '../../src/utils/timeRange';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/timing';
import { BLE_IDS, BMS_PRESETS } from './presets';
import { createSimulatedCard } from './simulatedCard';

export const LOGGER_BLE_ID = '24:58:7C:C3:11:05';

/** The Device fields of the saved logger, for `seedStorage`. */
export const LOGGER_DEVICE = {
  name: 'Shed logger',
  kind: 'logger',
  protocol: 'none',
  bleId: LOGGER_BLE_ID,
  model: null,
  serialNumber: null,
};

const RECORD_COUNT = 2000;
const PREVIEW_INTERVAL_S = 300;

const { name, serialNumber, getReading } = BMS_PRESETS.JK02_32S;

/** As another phone configured it: the app matches the JK02_32S preset by its serial number. */
export const LOGGER_CONFIG = {
  linkMode: 'uart',
  intervalS: 60,
  target: { deviceId: 'other-phone', name, address: null, serialNumber },
};

/** LOGGER_CONFIG for a logger that holds the JK02_32S preset over Bluetooth. */
export const BLE_LOGGER_CONFIG = {
  ...LOGGER_CONFIG,
  linkMode: 'ble',
  target: { ...LOGGER_CONFIG.target, address: BLE_IDS.JK02_32S },
};

/**
 * Adds a logger with a microSD card and 2,000 records of the JK02_32S preset to `environment`, and
 * returns its controls. Its UART cable starts unplugged, so the number of records stays exact.
 * `history` and the other options override those of `createSimulatedLogger`.
 */
export function addDevLogger(environment, { clock, history, ...options }) {
  const card = createSimulatedCard();
  let isCablePlugged = false;
  const logger = createSimulatedLogger({
    clock,
    bleId: LOGGER_BLE_ID,
    peripherals: environment.peripherals,
    getUartReading: timeMs => (isCablePlugged ? getReading(timeMs) : null),
    config: LOGGER_CONFIG,
    history:
      history === null
        ? null
        : {
            recordCount: RECORD_COUNT,
            getReading,
            // On whole minutes, the records after a reload are duplicates of those already synced.
            endTs: floorTs(clock.now(), MINUTE_MS),
            ...history,
          },
    card,
    ...options,
  });
  environment.addPeripheral(logger);

  return {
    pressButton: logger.pressButton,
    powerOff: logger.powerOff,

    /** `pastHistory` is written first, as a boot between the two. */
    restart: pastHistory =>
      logger.restart(pastHistory && { getReading, ...pastHistory }),

    setCablePlugged(isPlugged) {
      isCablePlugged = isPlugged;
    },

    /** The logger mounts a card only at start-up, so inserting it also restarts the logger. */
    setCardInserted(isInserted) {
      card.isInserted = isInserted;
      if (isInserted) {
        logger.restart();
      }
    },
  };
}

/**
 * `addDevLogger` for the preview. Its cable is plugged in at the first connection, which adds the
 * 2,000th record, so that the Logger screen opens on a recording logger with an exact count.
 */
export function addPreviewLogger(environment, { clock }) {
  let isFirstConnection = true;

  function addPeripheral(peripheral) {
    function connect(central) {
      if (isFirstConnection) {
        isFirstConnection = false;
        logger.setCablePlugged(true);
        // A restart polls the BMS at once.
        logger.restart();
      }
      return peripheral.connect(central);
    }
    environment.addPeripheral({ ...peripheral, connect });
  }

  const logger = addDevLogger(
    { ...environment, addPeripheral },
    {
      clock,
      config: { ...LOGGER_CONFIG, intervalS: PREVIEW_INTERVAL_S },
      history: {
        recordCount: RECORD_COUNT - 1,
        endTs: floorTs(clock.now(), PREVIEW_INTERVAL_S * SECOND_MS),
      },
    },
  );
  return logger;
}
