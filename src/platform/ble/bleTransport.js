import { BleManager } from 'react-native-ble-plx';
import CodedError from '../../utils/CodedError';
import { getAdapterState, subscribeToAdapterState } from './adapterState';
import { convertBleError, convertLinkError } from './bleErrors';
import { createBleLink } from './bleLink';
import { startScan } from './bleScan';

/** @returns {import('../../types/platform').BleTransport} */
export function createBleTransport() {
  const linksByBleId = new Map();
  let manager = null;
  let stopCurrentScan = null;

  // On iOS the constructor shows the permission prompt, so it runs on first use.
  const getManager = () => (manager ??= new BleManager());

  async function runOnLink(bleId, operation) {
    const link = linksByBleId.get(bleId);
    if (!link) {
      throw new CodedError('notConnected', `No link to ${bleId}`);
    }
    try {
      return await operation(link);
    } catch (error) {
      throw convertLinkError(error);
    }
  }

  return {
    getAdapterState: () => getAdapterState(getManager()),

    subscribeToAdapterState: listener =>
      subscribeToAdapterState(getManager(), listener),

    scan(serviceUuids, onAdvertisement, onError) {
      // The library supports one scan at a time.
      stopCurrentScan?.();
      stopCurrentScan = startScan(
        getManager(),
        serviceUuids,
        onAdvertisement,
        onError,
      );
      return stopCurrentScan;
    },

    async connect(bleId, { timeoutMs, onDisconnect }) {
      const previousLink = linksByBleId.get(bleId);
      const link = createBleLink(getManager(), bleId, onDisconnect);
      linksByBleId.set(bleId, link);
      try {
        await previousLink?.close();
        return await link.open(timeoutMs);
      } catch (error) {
        await link.close();
        throw convertBleError(error, 'connectFailed');
      }
    },

    subscribe: (bleId, address, onBytes) =>
      runOnLink(bleId, link => link.subscribe(address, onBytes)),

    write: (bleId, address, bytes, options) =>
      runOnLink(bleId, link => link.write(address, bytes, options)),

    readRssi: bleId => runOnLink(bleId, link => link.readRssi()),

    async disconnect(bleId) {
      await linksByBleId.get(bleId)?.close();
    },
  };
}
