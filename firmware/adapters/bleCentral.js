import CodedError from '../../src/utils/CodedError';
import { openBleLink } from './bleLink';
import { createBleScanner } from './bleScanner';
import { restartOnStall } from './watchdog';

/**
 * NimBLE refuses a scan or a connection while an earlier attempt is being cancelled,
 * so both wait until the previous link has closed.
 *
 * @returns {import('../../src/types/logger').LoggerPlatform['bleCentral']} For one link at a time.
 */
export function createBleCentral({ GAPClient, GATTClient, clock }) {
  const startScan = createBleScanner(GAPClient);
  let link = null;
  let closing = Promise.resolve();
  let disconnectCount = 0;

  function disconnect() {
    disconnectCount++;
    if (link !== null) {
      closing = restartOnStall(clock, 'Closing the BMS link', link.close());
      link = null;
    }
    return closing;
  }

  function getLink(address) {
    if (link === null) {
      throw new CodedError('notConnected', `No link to ${address}`);
    }
    return link;
  }

  return {
    disconnect,
    subscribe: async (address, ...parameters) =>
      getLink(address).subscribe(...parameters),
    write: async (address, ...parameters) =>
      getLink(address).write(...parameters),

    async connect(address, { timeoutMs, onDisconnect }) {
      const initialDisconnectCount = disconnectCount;
      await closing;
      if (disconnectCount !== initialDisconnectCount) {
        throw new CodedError(
          'connectFailed',
          `Connecting to ${address} was cancelled`,
        );
      }
      link = openBleLink(GATTClient, address, onDisconnect);
      const timerId = clock.setTimeout(disconnect, timeoutMs);
      await link.ready.finally(() => clock.clearTimeout(timerId));
    },

    scan(serviceUuids, onAdvertisement, onError) {
      const scanning = closing
        .then(() => startScan(serviceUuids, onAdvertisement, onError))
        .catch(onError);
      return () => scanning.then(stopScan => stopScan?.());
    },
  };
}
