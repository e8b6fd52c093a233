import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_DEVICE_NAME_LENGTH } from '../config/devices';
import {
  restoreKeptDevice,
  saveDevice,
  selectKeptDevices,
} from '../store/slices/devicesSlice';
import { findKeptDevices } from '../utils/findKeptDevices';
import useDeviceNameForm from './useDeviceNameForm';

/** The `historyChoice` that restores no kept device. Any other choice is the id of one. */
export const NEW_HISTORY = 'newHistory';

function getDeviceFields({ bleId }, identity) {
  if (identity === null) {
    return { bleId, kind: 'logger', protocol: 'none' };
  }
  const { model, serialNumber, hwVersion, fwVersion } = identity.deviceInfo;
  return {
    bleId,
    kind: 'bms',
    protocol: identity.protocol,
    model,
    serialNumber,
    hwVersion,
    fwVersion,
  };
}

/**
 * The form that saves `scanResult`. `identity` is null for a logger. `canSave` requires
 * the detected protocol and, if there are `keptDevices`, a `historyChoice`.
 */
export default function useAddDeviceForm({
  scanResult,
  identity,
  onSaved,
  onClose,
}) {
  const dispatch = useDispatch();
  const fields = getDeviceFields(scanResult, identity);
  const keptDevices = findKeptDevices(useSelector(selectKeptDevices), fields);
  const [protocolChoice, setProtocolChoice] = useState(null);
  const [historyChoice, setHistoryChoice] = useState(null);
  const selectedProtocol = protocolChoice ?? fields.protocol;

  async function storeDevice(name) {
    const isRestoring = keptDevices.some(({ id }) => id === historyChoice);
    const device = await dispatch(
      isRestoring
        ? restoreKeptDevice(historyChoice, { ...fields, name })
        : saveDevice({ ...fields, name }),
    );
    onSaved(device);
  }

  const nameForm = useDeviceNameForm({
    defaultName: (scanResult.name ?? '').slice(0, MAX_DEVICE_NAME_LENGTH),
    onSave: storeDevice,
    onClose,
  });

  return {
    ...nameForm,
    selectedProtocol,
    setProtocolChoice,
    keptDevices,
    historyChoice,
    setHistoryChoice,
    canSave:
      !nameForm.hasNameError &&
      selectedProtocol === fields.protocol &&
      (keptDevices.length === 0 || historyChoice !== null),
  };
}
