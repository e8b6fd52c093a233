import { flushPromises } from '../support/simulatedClock';
import {
  createFakeBlePlx,
  loadBleTransport,
  SERVICE_UUID,
} from './fakes/blePlxModule';

const BLE_ID = 'C8:47:80:00:00:01';

let fake;
let transport;

beforeEach(() => {
  fake = createFakeBlePlx(BLE_ID);
  transport = loadBleTransport(fake);
});

async function startScan() {
  const onAdvertisement = jest.fn();
  const onError = jest.fn();
  const stopScan = transport.scan([SERVICE_UUID], onAdvertisement, onError);
  await flushPromises();
  return { onAdvertisement, onError, stopScan };
}

describe('adapter state', () => {
  it('creates the native manager, which prompts on iOS, only on first use', async () => {
    await transport.disconnect(BLE_ID);
    expect(fake.nativeModule.createClient).not.toHaveBeenCalled();

    await transport.getAdapterState();
    expect(fake.nativeModule.createClient).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
  ])('reports %s as %s', async (nativeState, expectedState) => {
    fake.adapterState = nativeState;
    expect(await transport.getAdapterState()).toBe(expectedState);
  });

  it('waits while the state is Unknown', async () => {
    fake.adapterState = 'Unknown';
    const statePromise = transport.getAdapterState();
    await flushPromises();
    fake.setAdapterState('PoweredOn');
    expect(await statePromise).toBe('on');
  });

  it('reports changes until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = transport.subscribeToAdapterState(listener);
    fake.setAdapterState('PoweredOff');
    unsubscribe();
    fake.setAdapterState('PoweredOn');
    expect(listener.mock.calls).toEqual([['off']]);
  });
});

describe('scan', () => {
  it('filters by service in low-latency mode', async () => {
    await startScan();
    expect(fake.nativeModule.startDeviceScan).toHaveBeenCalledWith(
      [SERVICE_UUID],
      { allowDuplicates: true, scanMode: 2 },
    );
  });

  it('reports the advertised name and the decoded manufacturer data', async () => {
    const { onAdvertisement } = await startScan();
    fake.advertise({
      id: BLE_ID,
      name: 'Cached name',
      localName: 'House',
      rssi: -60,
      serviceUUIDs: null,
      manufacturerData: 'ZQuIoA==',
    });
    expect(onAdvertisement).toHaveBeenCalledWith({
      bleId: BLE_ID,
      name: 'House',
      rssi: -60,
      serviceUuids: [],
      manufacturerData: Uint8Array.of(0x65, 0x0b, 0x88, 0xa0),
    });
  });

  it.each([
    [101, 'permissionDenied'],
    [102, 'bluetoothOff'],
    [600, 'scanFailed'],
    [601, 'locationServicesOff'],
  ])('reports native error %i as %s', async (errorCode, code) => {
    const { onError } = await startScan();
    fake.failScan(errorCode);
    expect(onError.mock.calls).toMatchObject([[{ code }]]);
  });

  it('fails without a native scan when Bluetooth is off', async () => {
    fake.adapterState = 'PoweredOff';
    const { onError } = await startScan();
    expect(onError.mock.calls).toMatchObject([[{ code: 'bluetoothOff' }]]);
    expect(fake.nativeModule.startDeviceScan).not.toHaveBeenCalled();
  });

  it('never starts when stopped before the adapter is ready', async () => {
    fake.adapterState = 'Unknown';
    const { stopScan } = await startScan();
    stopScan();
    fake.setAdapterState('PoweredOn');
    await flushPromises();
    expect(fake.nativeModule.startDeviceScan).not.toHaveBeenCalled();
  });

  it('keeps a new scan running when the replaced one is stopped', async () => {
    const firstScan = await startScan();
    const secondScan = await startScan();
    firstScan.stopScan();
    fake.advertise({ id: BLE_ID });
    expect(firstScan.onAdvertisement).not.toHaveBeenCalled();
    expect(secondScan.onAdvertisement).toHaveBeenCalledTimes(1);
  });
});
