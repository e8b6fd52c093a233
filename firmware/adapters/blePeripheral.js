import {
  LOGGER_REQUEST_CHARACTERISTIC,
  LOGGER_RESPONSE_CHARACTERISTIC,
  LOGGER_SERVICE_UUID,
} from '../../src/protocol/logger/gatt';
import { ATT_HEADER_LENGTH } from '../../src/utils/attHeader';

const ADVERTISED_NAME = 'Cellvane Logger';
const PREFERRED_MTU = 247;

/**
 * Serves the logger's GATT service to one phone at a time, since the second connection is the BMS's.
 *
 * @param {() => {openSession: Function}} startLogger Called once the server is ready. The SDK cannot
 *   register a service during a scan or a connection, and only the server initializes NimBLE.
 */
export function startBlePeripheral({ GATTServer, clock }, startLogger) {
  let logger = null;
  let session = null;

  function startAdvertising(server) {
    const { generalDiscoverable, bleOnly } = GATTServer.advertise;
    server.startAdvertising(
      { flags: generalDiscoverable | bleOnly, services: [LOGGER_SERVICE_UUID] },
      { name: ADVERTISED_NAME },
    );
  }

  function closeSession() {
    session?.close();
    session = null;
  }

  const requestCharacteristic = {
    uuid: LOGGER_REQUEST_CHARACTERISTIC.characteristicUuid,
    properties: GATTServer.properties.write,

    /** The NimBLE task is blocked until this returns, so the packet is handled afterwards. */
    onWrite(buffer) {
      const writtenSession = session;
      clock.setTimeout(() => {
        if (writtenSession === session) {
          session?.receivePacket(new Uint8Array(buffer));
        }
      }, 0);
    },
  };

  const responseCharacteristic = {
    uuid: LOGGER_RESPONSE_CHARACTERISTIC.characteristicUuid,
    properties: GATTServer.properties.notify,

    /** A session lasts as long as the subscription, because `notify` throws without one. */
    onSubscribe(connection) {
      closeSession();
      session = logger.openSession({
        getMtu: () => connection.maximumWrite + ATT_HEADER_LENGTH,
        sendPacket: packet => connection.notify(this, packet),
      });
    },
    onUnsubscribe: closeSession,
  };

  return new GATTServer({
    mtu: PREFERRED_MTU,
    services: [
      {
        uuid: LOGGER_SERVICE_UUID,
        characteristics: [requestCharacteristic, responseCharacteristic],
      },
    ],
    onReady() {
      logger = startLogger();
      startAdvertising(this);
    },
    onConnect() {
      this.stopAdvertising();
    },
    onDisconnect() {
      closeSession();
      startAdvertising(this);
    },
  });
}
