import { UART_POLL_REQUEST, createUartDecoder } from '../../protocol/jk/uart';
import { createTimer } from '../../utils/timer';

const POLL_PERIOD_MS = 2500;
export const UART_RESPONSE_TIMEOUT_MS = 500;
const MAX_MISSED_POLL_COUNT = 4;

/** Polls the BMS over its GPS/P5 port until `close`. */
export function openUartBmsLink(
  { clock, openSerialPort },
  { onReading, onLinkLoss, onIdle },
) {
  const decoder = createUartDecoder();
  const pollTimer = createTimer(clock);
  const responseTimer = createTimer(clock);
  let missedPollCount = 0;

  const port = openSerialPort(bytes => {
    const event = decoder.push(bytes).find(({ type }) => type === 'reading');
    if (event !== undefined) {
      missedPollCount = 0;
      onReading(event.reading);
      endPoll();
    }
  });

  function startPoll() {
    decoder.reset();
    pollTimer.start(POLL_PERIOD_MS, startPoll);
    responseTimer.start(UART_RESPONSE_TIMEOUT_MS, handleTimeout);
    port.write(UART_POLL_REQUEST);
  }

  function handleTimeout() {
    if (++missedPollCount === MAX_MISSED_POLL_COUNT) {
      onLinkLoss();
    }
    endPoll();
  }

  function endPoll() {
    responseTimer.cancel();
    onIdle();
  }

  startPoll();

  return {
    /** A response is longer than the UART's 128-byte FIFO, so long tasks must wait for `onIdle`. */
    isBusy: responseTimer.isRunning,

    close() {
      pollTimer.cancel();
      responseTimer.cancel();
      port.close();
    },
  };
}
