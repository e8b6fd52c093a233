import { BleErrorCode } from 'react-native-ble-plx';
import CodedError from '../../utils/CodedError';

const ADAPTER_ERROR_CODES = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothResetting]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationServicesOff',
};

const LINK_ERROR_CODES = {
  [BleErrorCode.CharacteristicNotFound]: 'characteristicNotFound',
  [BleErrorCode.DeviceDisconnected]: 'notConnected',
  [BleErrorCode.DeviceNotConnected]: 'notConnected',
  [BleErrorCode.ServiceNotFound]: 'characteristicNotFound',
};

/** Converts a library error. `defaultCode` applies unless the Bluetooth adapter is the cause. */
export function convertBleError(error, defaultCode) {
  if (error instanceof CodedError) {
    return error;
  }
  return new CodedError(
    ADAPTER_ERROR_CODES[error.errorCode] ?? defaultCode,
    error.reason ? `${error.message}: ${error.reason}` : error.message,
  );
}

/** Converts the error of an operation on an established link. */
export const convertLinkError = error =>
  convertBleError(error, LINK_ERROR_CODES[error.errorCode] ?? 'gattError');
