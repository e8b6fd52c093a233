import { UART_RESPONSE_TIMEOUT_MS } from '../../src/logger/bms/uartBmsLink';

const BAUD_RATE = 115200;

/**
 * The SDK has no receive buffer beyond the 128-byte FIFO, which fills in 11 ms, and calls
 * `onReadable` only when that is nearly full. So the port is drained on a timer after each write.
 */
const DRAIN_PERIOD_MS = 2;

export function openSerialPort({ Serial, clock, uart }, onBytes) {
  const serial = new Serial({ ...uart, baud: BAUD_RATE, format: 'buffer' });
  let timerId = null;
  let drainEndMs = 0;

  function drainFifo() {
    if (clock.now() < drainEndMs) {
      timerId = clock.setTimeout(drainFifo, DRAIN_PERIOD_MS);
    }
    const buffer = serial.read();
    if (buffer !== undefined) {
      onBytes(new Uint8Array(buffer));
    }
  }

  return {
    write(bytes) {
      serial.write(bytes);
      drainEndMs = clock.now() + UART_RESPONSE_TIMEOUT_MS;
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(drainFifo, DRAIN_PERIOD_MS);
    },

    close() {
      clock.clearTimeout(timerId);
      serial.close();
    },
  };
}
