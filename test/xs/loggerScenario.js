import { createSimulatedCard } from '../../dev/devices/simulatedCard';
import { createStreamDecoder } from '../../src/protocol/jk/streamDecoder';
import { getDemoReading } from '../../src/simulator/demoPack';
import { createSimulatedFlash } from '../../src/simulator/simulatedStorage';
import {
  BLE_CONFIG,
  createHistory,
  createLoggerHarness,
} from '../support/loggerHarness';

async function syncWrappedLogWithCard() {
  const { syncLog } = createLoggerHarness({
    flash: createSimulatedFlash(4),
    card: createSimulatedCard(),
    history: createHistory(2000, { isTimeSet: false }),
  });
  return (await syncLog()).records;
}

async function recordOverUart() {
  const { clock, logger, syncLog } = createLoggerHarness({
    getUartReading: getDemoReading,
  });
  await clock.advanceTime(150000);
  logger.restart();
  await clock.advanceTime(90000);
  return (await syncLog()).records;
}

async function recordAndRelayOverBle() {
  const { clock, connectPhone, readLog } = createLoggerHarness({
    config: BLE_CONFIG,
  });
  const decoder = createStreamDecoder();
  const relayedTypes = new Set();
  await clock.advanceTime(35000);
  const phone = connectPhone({
    mtu: 23,
    onFrame: frame =>
      decoder.push(frame).forEach(({ type }) => relayedTypes.add(type)),
  });
  await phone.setRelay(true);
  await clock.advanceTime(1000);
  const refusalCode = await phone.eraseLog().catch(error => error.code);
  const { records } = await readLog(phone);
  return { records, relayedTypes: [...relayedTypes], refusalCode };
}

/** Exercises each part of the logger and returns what a phone received, as JSON. */
export async function runScenario() {
  return JSON.stringify({
    archivedRecords: await syncWrappedLogWithCard(),
    uartRecords: await recordOverUart(),
    ble: await recordAndRelayOverBle(),
  });
}
