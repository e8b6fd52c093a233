import { EventEmitter } from 'events';

export const SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';
export const CHARACTERISTIC_UUID = '0000ffe1-0000-1000-8000-00805f9b34fb';
export const WRITABLE_ID = 3;
export const NOTIFIABLE_ID = 5;

const OPERATION_CANCELLED = 2;
const DEVICE_DISCONNECTED = 201;
const DEVICE_NOT_CONNECTED = 205;

const serializeError = errorCode => JSON.stringify({ errorCode });
export const createNativeError = errorCode =>
  new Error(serializeError(errorCode));

/**
 * Creates a fake of the Android native module under react-native-ble-plx, with one JK device that
 * has two FFE1 characteristics. The library's own JavaScript runs on top of it.
 */
export function createFakeBlePlx(bleId) {
  const emitter = new EventEmitter();
  const monitors = new Map();
  let pendingConnection = null;

  const emitDisconnection = () =>
    emitter.emit('DisconnectionEvent', [null, { id: bleId }]);

  const fake = {
    emitter,
    emitDisconnection,
    adapterState: 'PoweredOn',
    isConnected: false,
    isInRange: true,
    writes: [],

    setAdapterState(state) {
      fake.adapterState = state;
      emitter.emit('StateChangeEvent', state);
    },

    advertise: device => emitter.emit('ScanEvent', [null, device]),

    failScan: errorCode =>
      emitter.emit('ScanEvent', [serializeError(errorCode), null]),

    notify(characteristicId, value) {
      monitors.forEach((monitor, transactionId) => {
        if (monitor.characteristicId === characteristicId) {
          emitter.emit('ReadEvent', [null, { value }, transactionId]);
        }
      });
    },

    failMonitors(errorCode) {
      monitors.forEach(({ reject }) => reject(createNativeError(errorCode)));
      monitors.clear();
    },

    /** Android emits a disconnection for a failed attempt too. */
    failConnection(errorCode) {
      pendingConnection.reject(createNativeError(errorCode));
      pendingConnection = null;
      emitDisconnection();
    },

    dropLink() {
      fake.isConnected = false;
      emitDisconnection();
      fake.failMonitors(DEVICE_DISCONNECTED);
    },
  };

  fake.nativeModule = {
    DisconnectionEvent: 'DisconnectionEvent',
    ReadEvent: 'ReadEvent',
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    createClient: jest.fn(),
    state: async () => fake.adapterState,
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: async () => fake.isConnected,

    connectToDevice: jest.fn(async () => {
      if (!fake.isInRange) {
        await new Promise((resolve, reject) => {
          pendingConnection = { reject };
        });
      }
      fake.isConnected = true;
      return { id: bleId, mtu: 23 };
    }),

    async cancelDeviceConnection() {
      if (pendingConnection) {
        fake.failConnection(OPERATION_CANCELLED);
      } else if (fake.isConnected) {
        fake.dropLink();
      } else {
        throw createNativeError(DEVICE_NOT_CONNECTED);
      }
      return { id: bleId };
    },

    discoverAllServicesAndCharacteristicsForDevice: async () => ({ id: bleId }),
    servicesForDevice: async () => [{ uuid: SERVICE_UUID }],
    requestMTUForDevice: async () => ({ id: bleId, mtu: 131 }),
    readRSSIForDevice: async () => ({ id: bleId, rssi: -58 }),

    characteristicsForDevice: async () => [
      {
        id: WRITABLE_ID,
        uuid: CHARACTERISTIC_UUID,
        isWritableWithResponse: true,
        isWritableWithoutResponse: true,
      },
      { id: NOTIFIABLE_ID, uuid: CHARACTERISTIC_UUID, isNotifiable: true },
    ],

    async writeCharacteristic(characteristicId, value, withResponse) {
      fake.writes.push({ characteristicId, value, withResponse });
      return { id: characteristicId };
    },

    monitorCharacteristic: (characteristicId, transactionId) =>
      new Promise((resolve, reject) => {
        monitors.set(transactionId, { characteristicId, reject });
      }),

    cancelTransaction(transactionId) {
      monitors
        .get(transactionId)
        ?.reject(createNativeError(OPERATION_CANCELLED));
      monitors.delete(transactionId);
    },
  };

  return fake;
}

/** Loads a new BleTransport, and a new copy of the library, over `fake`. */
export function loadBleTransport(fake) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: 'android' },
    NativeModules: { BlePlx: fake.nativeModule },
    NativeEventEmitter: class {
      addListener(eventName, listener) {
        fake.emitter.on(eventName, listener);
        return { remove: () => fake.emitter.off(eventName, listener) };
      }
    },
  }));
  return require('../../../src/platform/ble/bleTransport').createBleTransport();
}
