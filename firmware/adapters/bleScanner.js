import CodedError from '../../src/utils/CodedError';
import { shortenUuid } from './bleUuid';

/** The SDK's getter throws for a name that is not valid UTF-8. */
function readName(advertisement) {
  try {
    return advertisement.name || null;
  } catch {
    return null;
  }
}

/** Creates a `scan` function as in BleTransport. */
export function createBleScanner(GAPClient) {
  let isInitialized = false;

  return function scan(serviceUuids, onAdvertisement, onError) {
    // The first GAPClient waits for a NimBLE start-up event that the server has already consumed.
    if (!isInitialized) {
      isInitialized = true;
      new GAPClient({}).close();
    }
    const expectedUuids = serviceUuids.map(shortenUuid);
    const matchedAddresses = new Set();

    /** The SDK's own service filter would drop the scan response, which carries the name. */
    function handleAdvertisement(advertisement) {
      const { address, rssi = null, services = [] } = advertisement;
      if (services.some(uuid => expectedUuids.includes(uuid))) {
        matchedAddresses.add(address);
      }
      if (matchedAddresses.has(address)) {
        onAdvertisement({
          bleId: address,
          name: readName(advertisement),
          rssi,
        });
      }
    }

    const client = new GAPClient({
      onReadable(count) {
        for (let index = 0; index < count; index++) {
          handleAdvertisement(this.read());
        }
      },
      onError: status =>
        onError(new CodedError('scanFailed', `NimBLE status ${status}`)),
    });
    return () => client.close();
  };
}
