import { JK_CHARACTERISTIC } from '../../../src/protocol/jk/gatt';

const PROPERTIES = { writeWithoutResponse: 4, write: 8, notify: 16 };
const LATENCY_MS = 10;

/** Two characteristics with one UUID: the layout that a lookup by UUID alone gets wrong. */
const JK_CHARACTERISTICS = [
  { uuid: 'ffe1', properties: PROPERTIES.writeWithoutResponse },
  { uuid: 'ffe1', properties: PROPERTIES.notify },
];

const toArrayBuffer = bytes => bytes.slice().buffer;

function assertState(isValid, message) {
  if (!isValid) {
    throw new Error(message);
  }
}

function createGattClientClass(clock, peripherals, radio) {
  const postEvent = callback => clock.setTimeout(callback, LATENCY_MS);

  return class GATTClient {
    static properties = PROPERTIES;
    values = [];
    link = null;

    constructor(options) {
      assertState(
        /^(\w\w:){5}\w\w\/\w\w$/.test(options.address),
        'invalid address',
      );
      assertState(radio.server?.isReady, 'NimBLE is not initialized');
      assertState(!radio.isConnecting, 'a connection attempt is pending');
      this.options = options;
      radio.isConnecting = true;
      radio.client = this;
      postEvent(() => this.attemptConnection());
    }

    /** As in the SDK, an attempt continues until `close`. */
    attemptConnection() {
      const peripheral = peripherals.find(
        ({ advertisement }) => advertisement.bleId === this.options.address,
      );
      if (this.isClosing) {
        radio.isConnecting = false;
        this.options.onError.call(this, new Error('9'));
      } else if (peripheral === undefined) {
        postEvent(() => this.attemptConnection());
      } else {
        radio.isConnecting = false;
        this.link = peripheral.connect({
          mtu: 23,
          notify: (address, bytes) => this.receiveValue(bytes),
        });
        this.options.onReady.call(this);
      }
    }

    receiveValue(bytes) {
      this.values.push(toArrayBuffer(bytes));
      this.options.onReadable.call(this, this.values.length);
    }

    dropLink() {
      this.link.close();
      this.link = null;
      this.options.onError.call(this);
    }

    queueRequest(callback, getResult) {
      assertState(!this.isClosing, 'closing');
      postEvent(() =>
        this.link === null
          ? callback(new Error('7'))
          : callback(null, getResult()),
      );
    }

    read() {
      return this.values.shift();
    }

    getPrimaryServices(uuids, callback) {
      this.queueRequest(callback, () =>
        uuids.includes('ffe0') ? [{ uuid: 'ffe0' }] : [],
      );
    }

    getCharacteristics(service, uuids, callback) {
      this.queueRequest(callback, () =>
        JK_CHARACTERISTICS.filter(({ uuid }) => uuids.includes(uuid)),
      );
    }

    /** As in the SDK, a descriptor discovery and then a write. */
    subscribe({ properties }, callback) {
      assertState(properties & PROPERTIES.notify, 'no notify or indicate');
      this.queueRequest(
        () =>
          this.queueRequest(callback, () =>
            this.link.subscribe(JK_CHARACTERISTIC),
          ),
        () => null,
      );
    }

    write({ properties }, bytes, { response }, callback) {
      assertState(
        properties & PROPERTIES.writeWithoutResponse && !response,
        'not writable',
      );
      this.queueRequest(callback, () =>
        this.link.write(JK_CHARACTERISTIC, bytes),
      );
    }

    close(callback) {
      this.isClosing = true;
      if (!radio.isStalled) {
        clock.setTimeout(() => {
          this.link?.close();
          callback(null);
        }, 2 * LATENCY_MS);
      }
    }
  };
}

function createGapClientClass(clock, peripherals, radio) {
  let instanceCount = 0;

  /** The service is in the advertisement, and the name only in the scan response. */
  const listPackets = () =>
    peripherals.flatMap(
      ({ advertisement: { bleId, name, rssi, serviceUuids } }) => [
        {
          address: bleId,
          rssi,
          name: '',
          services: serviceUuids.map(uuid => uuid.slice(4, 8)),
        },
        { address: bleId, rssi, name },
      ],
    );

  return class GAPClient {
    constructor({ onReadable, onError }) {
      const isFirstInstance = instanceCount++ === 0;
      const isBusy = radio.isConnecting;
      this.timerId = clock.setTimeout(() => {
        this.packets = listPackets();
        if (isBusy) {
          onError.call(this, 15);
        } else if (!isFirstInstance) {
          onReadable.call(this, this.packets.length);
        }
      }, LATENCY_MS);
    }

    read() {
      return this.packets.shift();
    }

    close() {
      clock.clearTimeout(this.timerId);
    }
  };
}

function createGattServerClass(clock, radio) {
  return class GATTServer {
    static properties = PROPERTIES;
    static advertise = { generalDiscoverable: 2, bleOnly: 4 };
    advertisement = null;

    constructor(options) {
      this.options = options;
      radio.server = this;
      clock.setTimeout(() => {
        this.isReady = true;
        options.onReady.call(this);
      }, LATENCY_MS);
    }

    startAdvertising(advertisement, scanResponse) {
      this.advertisement = { ...advertisement, ...scanResponse };
    }

    stopAdvertising() {
      this.advertisement = null;
    }

    /** Acts as a phone that connects and subscribes. */
    connectPhone(mtu, onPacket) {
      const { characteristics } = this.options.services[0];
      const { onWrite } = characteristics.find(
        ({ properties }) => properties & PROPERTIES.write,
      );
      const { onSubscribe, onUnsubscribe } = characteristics.find(
        ({ properties }) => properties & PROPERTIES.notify,
      );
      const handle = {};
      let isSubscribed = true;
      const connection = {
        maximumWrite: mtu - 3,
        notify(characteristic, bytes) {
          assertState(characteristic === handle && isSubscribed, 'disabled');
          onPacket(bytes.slice(0, connection.maximumWrite));
        },
      };
      this.options.onConnect.call(this, connection);
      onSubscribe.call(handle, connection);
      return {
        write: bytes => onWrite(toArrayBuffer(bytes), connection),
        unsubscribe() {
          isSubscribed = false;
          onUnsubscribe.call(handle, connection);
        },
        disconnect: () => {
          isSubscribed = false;
          this.options.onDisconnect.call(this, connection);
        },
      };
    }
  };
}

/** Fakes of the SDK's Bluetooth classes, written from its source. They reach simulated BMSs. */
export function createFakeBluetooth(clock, peripherals) {
  const radio = {
    server: null,
    client: null,
    isConnecting: false,
    isStalled: false,
  };
  return {
    radio,
    GATTServer: createGattServerClass(clock, radio),
    GATTClient: createGattClientClass(clock, peripherals, radio),
    GAPClient: createGapClientClass(clock, peripherals, radio),
  };
}
