import CodedError from '../../src/utils/CodedError';
import { shortenUuid } from './bleUuid';

/**
 * Starts to connect to `address`. `ready` settles with the attempt, which only `close` times out.
 * No MTU is requested: NimBLE has one preferred MTU, which would then also limit the phone's link.
 */
export function openBleLink(GATTClient, address, onDisconnect) {
  const { notify, write, writeWithoutResponse } = GATTClient.properties;
  const characteristicsByUuid = new Map();
  let client = null;
  let lastRequest = Promise.resolve();
  let onBytes = null;
  let isConnected = false;
  let isClosed = false;

  const ready = new Promise((resolve, reject) => {
    client = new GATTClient({
      address,
      onReady() {
        isConnected = !isClosed;
        resolve();
      },
      onError() {
        reject(new CodedError('connectFailed', `Cannot connect to ${address}`));
        if (isConnected) {
          isConnected = false;
          onDisconnect();
        }
      },
      onReadable(count) {
        for (let index = 0; index < count; index++) {
          const bytes = new Uint8Array(this.read());
          onBytes?.(bytes);
        }
      },
    });
  });

  async function sendRequest(methodName, ...parameters) {
    if (!isConnected) {
      throw new CodedError('notConnected', `No link to ${address}`);
    }
    lastRequest = new Promise((resolve, reject) => {
      client[methodName](...parameters, (error, result) =>
        error
          ? reject(
              new CodedError('gattError', `${methodName}: ${error.message}`),
            )
          : resolve(result),
      );
    });
    return lastRequest;
  }

  async function discoverCharacteristics({ serviceUuid, characteristicUuid }) {
    const [service] = await sendRequest('getPrimaryServices', [
      shortenUuid(serviceUuid),
    ]);
    return service
      ? sendRequest('getCharacteristics', service, [
          shortenUuid(characteristicUuid),
        ])
      : [];
  }

  /** Some JK modules have two characteristics with one UUID, so the properties decide. */
  async function findCharacteristic(characteristicAddress, propertyMask) {
    const uuid = characteristicAddress.characteristicUuid;
    if (!characteristicsByUuid.has(uuid)) {
      characteristicsByUuid.set(
        uuid,
        await discoverCharacteristics(characteristicAddress),
      );
    }
    const characteristic = characteristicsByUuid
      .get(uuid)
      .find(({ properties }) => properties & propertyMask);
    if (characteristic === undefined) {
      throw new CodedError(
        'characteristicNotFound',
        `${address} has no ${uuid} with properties ${propertyMask}`,
      );
    }
    return characteristic;
  }

  return {
    ready,

    async subscribe(characteristicAddress, listener) {
      const characteristic = await findCharacteristic(
        characteristicAddress,
        notify,
      );
      onBytes = listener;
      await sendRequest('subscribe', characteristic);
    },

    async write(characteristicAddress, bytes) {
      const characteristic = await findCharacteristic(
        characteristicAddress,
        write | writeWithoutResponse,
      );
      await sendRequest('write', characteristic, bytes, { response: false });
    },

    /** Waits for the last request first: the SDK throws if it is closed in the middle of `subscribe`. */
    async close() {
      isClosed = true;
      isConnected = false;
      onBytes = null;
      await Promise.allSettled([lastRequest]);
      if (client !== null) {
        await new Promise(resolve => client.close(resolve));
      }
    },
  };
}
