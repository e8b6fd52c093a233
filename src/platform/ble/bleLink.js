import { ATT_HEADER_LENGTH } from '../../utils/attHeader';
import CodedError from '../../utils/CodedError';
import { assertAdapterIsOn } from './adapterState';
import { decodeBase64, encodeBase64 } from './base64';

const DEFAULT_MTU = 23;
const REQUESTED_MTU = 512;

/**
 * Creates one connection attempt to `bleId` and the link that results. A closed link is never
 * reopened, and reports no further notification or link loss.
 */
export function createBleLink(manager, bleId, onLinkLoss) {
  const subscriptions = [];
  let state = 'connecting';
  let mtu = DEFAULT_MTU;

  function assertNotCancelled() {
    if (state === 'closed') {
      throw new CodedError('connectFailed', `Connection to ${bleId} ended`);
    }
  }

  function assertIsOpen() {
    if (state !== 'open') {
      throw new CodedError('notConnected', `Link to ${bleId} is ${state}`);
    }
  }

  // The library rejects when the device is already disconnected.
  const cancelConnection = () =>
    manager.cancelDeviceConnection(bleId).catch(() => {});

  async function close() {
    if (state !== 'closed') {
      state = 'closed';
      subscriptions.forEach(subscription => subscription.remove());
      await cancelConnection();
    }
  }

  function handleLinkLoss() {
    const wasOpen = state === 'open';
    close();
    if (wasOpen) {
      onLinkLoss();
    }
  }

  /** Android negotiates, iOS reports the current value. A refusal leaves the link usable. */
  const negotiateMtu = () =>
    manager.requestMTUForDevice(bleId, REQUESTED_MTU).then(
      device => device.mtu,
      () => DEFAULT_MTU,
    );

  /** Some JK modules have two characteristics with one UUID: one to write and one to notify. */
  async function findCharacteristic(address, isSuitable) {
    const { serviceUuid, characteristicUuid } = address;
    assertIsOpen();
    const characteristics = await manager.characteristicsForDevice(
      bleId,
      serviceUuid,
    );
    assertIsOpen();
    const characteristic = characteristics.find(
      candidate =>
        candidate.uuid === characteristicUuid && isSuitable(candidate),
    );
    if (!characteristic) {
      throw new CodedError(
        'characteristicNotFound',
        `Service ${serviceUuid} has no characteristic ${characteristicUuid} for this operation`,
      );
    }
    return characteristic;
  }

  return {
    close,

    async open(timeoutMs) {
      await assertAdapterIsOn(manager);
      assertNotCancelled();
      await manager.connectToDevice(bleId, { timeout: timeoutMs });
      if (state === 'closed') {
        // On Android a cancellation can arrive before the native attempt starts.
        await cancelConnection();
      }
      assertNotCancelled();
      // Not earlier: Android also emits disconnections for failed and replaced attempts.
      subscriptions.push(manager.onDeviceDisconnected(bleId, handleLinkLoss));
      await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
      mtu = await negotiateMtu();
      assertNotCancelled();
      state = 'open';
      return { mtu };
    },

    async subscribe(address, onBytes) {
      const characteristic = await findCharacteristic(
        address,
        candidate => candidate.isNotifiable,
      );
      const subscription = characteristic.monitor((error, update) => {
        if (error) {
          // An error ends the notifications. After `close` it is only OperationCancelled.
          handleLinkLoss();
        } else if (state === 'open') {
          onBytes(decodeBase64(update.value ?? ''));
        }
      });
      subscriptions.push(subscription);
    },

    async write(address, bytes, { withResponse = false } = {}) {
      // A write without response is silently truncated to one packet.
      const needsResponse =
        withResponse || bytes.length > mtu - ATT_HEADER_LENGTH;
      const canOmitResponse = candidate =>
        !needsResponse && candidate.isWritableWithoutResponse;
      const characteristic = await findCharacteristic(
        address,
        candidate =>
          canOmitResponse(candidate) || candidate.isWritableWithResponse,
      );
      if (canOmitResponse(characteristic)) {
        await characteristic.writeWithoutResponse(encodeBase64(bytes));
      } else {
        await characteristic.writeWithResponse(encodeBase64(bytes));
      }
    },

    async readRssi() {
      assertIsOpen();
      const device = await manager.readRSSIForDevice(bleId);
      return device.rssi;
    },
  };
}
