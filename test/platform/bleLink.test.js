import { flushPromises } from '../support/simulatedClock';
import {
  CHARACTERISTIC_UUID,
  createFakeBlePlx,
  createNativeError,
  loadBleTransport,
  NOTIFIABLE_ID,
  SERVICE_UUID,
  WRITABLE_ID,
} from './fakes/blePlxModule';

const BLE_ID = 'C8:47:80:00:00:01';
const ADDRESS = {
  serviceUuid: SERVICE_UUID,
  characteristicUuid: CHARACTERISTIC_UUID,
};
const BYTES = Uint8Array.of(0xaa, 0x55, 0x90, 0xeb);
const BASE64_BYTES = 'qlWQ6w==';

let fake;
let transport;
let onDisconnect;

beforeEach(() => {
  fake = createFakeBlePlx(BLE_ID);
  transport = loadBleTransport(fake);
  onDisconnect = jest.fn();
});

const connectDevice = () =>
  transport.connect(BLE_ID, { timeoutMs: 10000, onDisconnect });

const createRejection = errorCode => () =>
  Promise.reject(createNativeError(errorCode));

describe('connect', () => {
  it('resolves with the negotiated MTU', async () => {
    expect(await connectDevice()).toEqual({ mtu: 131 });
  });

  it('passes the timeout to the native module, whose timers run in the background', async () => {
    await connectDevice();
    expect(fake.nativeModule.connectToDevice).toHaveBeenCalledWith(BLE_ID, {
      timeout: 10000,
    });
  });

  it('uses the default MTU when the device refuses a larger one', async () => {
    fake.nativeModule.requestMTUForDevice = createRejection(206);
    expect(await connectDevice()).toEqual({ mtu: 23 });
  });

  it('rejects with bluetoothOff when the adapter is off', async () => {
    fake.adapterState = 'PoweredOff';
    await expect(connectDevice()).rejects.toHaveProperty(
      'code',
      'bluetoothOff',
    );
  });

  it('does not report a failed attempt as a link loss', async () => {
    fake.isInRange = false;
    const connection = connectDevice();
    await flushPromises();
    fake.failConnection(201);
    await expect(connection).rejects.toHaveProperty('code', 'connectFailed');
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('releases the device when service discovery fails', async () => {
    fake.nativeModule.servicesForDevice = createRejection(300);
    await expect(connectDevice()).rejects.toHaveProperty(
      'code',
      'connectFailed',
    );
    expect(fake.isConnected).toBe(false);
  });

  it('ignores the disconnection of a native connection that it replaces', async () => {
    fake.isConnected = true;
    await connectDevice();
    expect(onDisconnect).not.toHaveBeenCalled();
    expect(fake.isConnected).toBe(true);
  });
});

describe('disconnect', () => {
  it('cancels a pending attempt', async () => {
    fake.isInRange = false;
    const connection = connectDevice();
    await flushPromises();
    transport.disconnect(BLE_ID);
    await expect(connection).rejects.toHaveProperty('code', 'connectFailed');
  });

  it('releases a device that connects after the cancellation', async () => {
    fake.nativeModule.isDeviceConnected = async () => {
      await transport.disconnect(BLE_ID);
      return false;
    };
    await expect(connectDevice()).rejects.toHaveProperty(
      'code',
      'connectFailed',
    );
    expect(fake.isConnected).toBe(false);
  });

  it('is not reported as a link loss, nor is the cancelled monitor', async () => {
    await connectDevice();
    await transport.subscribe(BLE_ID, ADDRESS, jest.fn());
    await transport.disconnect(BLE_ID);
    await flushPromises();
    expect(fake.isConnected).toBe(false);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describe('an established link', () => {
  let onBytes;

  beforeEach(async () => {
    onBytes = jest.fn();
    await connectDevice();
    await transport.subscribe(BLE_ID, ADDRESS, onBytes);
  });

  it('receives from the FFE1 characteristic that notifies', () => {
    fake.notify(NOTIFIABLE_ID, BASE64_BYTES);
    expect(onBytes.mock.calls).toEqual([[BYTES]]);
  });

  it('writes without response to the FFE1 characteristic that is writable', async () => {
    await transport.write(BLE_ID, ADDRESS, BYTES);
    expect(fake.writes).toEqual([
      {
        characteristicId: WRITABLE_ID,
        value: BASE64_BYTES,
        withResponse: false,
      },
    ]);
  });

  it('writes with response on request', async () => {
    await transport.write(BLE_ID, ADDRESS, BYTES, { withResponse: true });
    expect(fake.writes).toMatchObject([{ withResponse: true }]);
  });

  it.each([
    [128, false],
    [129, true],
  ])(
    'writes %i bytes at MTU 131 with withResponse %s',
    async (byteCount, withResponse) => {
      await transport.write(BLE_ID, ADDRESS, new Uint8Array(byteCount));
      expect(fake.writes).toMatchObject([{ withResponse }]);
    },
  );

  it('rejects an unknown characteristic', async () => {
    const address = { ...ADDRESS, characteristicUuid: SERVICE_UUID };
    await expect(
      transport.write(BLE_ID, address, BYTES),
    ).rejects.toHaveProperty('code', 'characteristicNotFound');
  });

  it.each([
    [102, 'bluetoothOff'],
    [201, 'notConnected'],
    [401, 'gattError'],
  ])('reports native write error %i as %s', async (errorCode, code) => {
    fake.nativeModule.writeCharacteristic = createRejection(errorCode);
    await expect(
      transport.write(BLE_ID, ADDRESS, BYTES),
    ).rejects.toHaveProperty('code', code);
  });

  it('sends nothing when the link is lost during a write', async () => {
    const write = transport.write(BLE_ID, ADDRESS, BYTES);
    fake.dropLink();
    await expect(write).rejects.toHaveProperty('code', 'notConnected');
    expect(fake.writes).toEqual([]);
  });

  it('reads the signal strength', async () => {
    expect(await transport.readRssi(BLE_ID)).toBe(-58);
  });

  it('reports a link loss once', async () => {
    fake.dropLink();
    fake.emitDisconnection();
    await flushPromises();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('ends when its notifications fail', async () => {
    fake.failMonitors(403);
    await flushPromises();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(fake.isConnected).toBe(false);
  });

  it('leaves no native listener after it ends', async () => {
    fake.dropLink();
    await flushPromises();
    expect(fake.emitter.eventNames()).toEqual([]);
  });

  it('does not receive the notifications of the next link', async () => {
    await connectDevice();
    await transport.subscribe(BLE_ID, ADDRESS, jest.fn());
    fake.notify(NOTIFIABLE_ID, BASE64_BYTES);
    expect(onBytes).not.toHaveBeenCalled();
  });
});
