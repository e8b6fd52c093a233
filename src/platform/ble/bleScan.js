import { ScanMode } from 'react-native-ble-plx';
import { assertAdapterIsOn } from './adapterState';
import { decodeBase64 } from './base64';
import { convertBleError } from './bleErrors';

// Without `allowDuplicates`, iOS reports a device once and its signal strength never updates.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

const createAdvertisement = device => ({
  bleId: device.id,
  // `name` is cached by the system and can be out of date.
  name: device.localName ?? device.name,
  rssi: device.rssi,
  serviceUuids: device.serviceUUIDs ?? [],
  manufacturerData: device.manufacturerData
    ? decodeBase64(device.manufacturerData)
    : null,
});

/** Starts a scan and returns the function that stops it. An error also stops it. */
export function startScan(manager, serviceUuids, onAdvertisement, onError) {
  let isStarted = false;
  let isStopped = false;

  function stopScan() {
    if (isStarted && !isStopped) {
      // Rejects only for a destroyed manager, which has no scan.
      manager.stopDeviceScan().catch(() => {});
    }
    isStopped = true;
  }

  function handleError(error) {
    if (!isStopped) {
      stopScan();
      onError(convertBleError(error, 'scanFailed'));
    }
  }

  async function startWhenAdapterIsOn() {
    await assertAdapterIsOn(manager);
    if (isStopped) {
      return;
    }
    isStarted = true;
    await manager.startDeviceScan(
      serviceUuids.length > 0 ? serviceUuids : null,
      SCAN_OPTIONS,
      (error, device) =>
        error
          ? handleError(error)
          : onAdvertisement(createAdvertisement(device)),
    );
  }

  startWhenAdapterIsOn().catch(handleError);
  return stopScan;
}
