import { createNanoEvents } from 'nanoevents';

import { createSimulatedTransport } from '../../src/simulator/simulatedTransport';
import CodedError from '../../src/utils/CodedError';

/**
 * Creates the phone's side of the simulation: a BleTransport to `peripherals` and a Permissions
 * stand-in, which share the adapter, permission and location state.
 */
export function createSimulatedPhone({ clock, peripherals, permission }) {
  const transport = createSimulatedTransport({ clock, peripherals });
  const emitter = createNanoEvents();
  const disconnectListeners = new Map();
  const counts = { transportCallCount: 0, promptCount: 0 };
  const openedSettingsPages = [];
  const state = { permission, isBluetoothOn: true, isLocationOn: true };

  const getAdapterState = () => (state.isBluetoothOn ? 'on' : 'off');

  function getAccessError() {
    if (state.permission !== 'granted') {
      return new CodedError('permissionDenied', 'No Bluetooth permission');
    }
    return state.isBluetoothOn
      ? null
      : new CodedError('bluetoothOff', 'The Bluetooth adapter is off');
  }

  function getScanError() {
    const locationError = state.isLocationOn
      ? null
      : new CodedError('locationServicesOff', 'Location services are off');
    return getAccessError() ?? locationError;
  }

  function scan(serviceUuids, onAdvertisement, onError) {
    const stopTransportScan = transport.scan(serviceUuids, onAdvertisement);
    const unsubscribe = emitter.on('changed', failIfBlocked);
    const timerId = clock.setTimeout(failIfBlocked, 0);

    function stopScan() {
      stopTransportScan();
      unsubscribe();
      clock.clearTimeout(timerId);
    }

    function failIfBlocked() {
      const error = getScanError();
      if (error) {
        stopScan();
        onError(error);
      }
    }

    return stopScan;
  }

  async function connect(bleId, { timeoutMs, onDisconnect }) {
    function throwIfBlocked() {
      const error = getAccessError();
      if (error) {
        transport.disconnect(bleId);
        throw error;
      }
    }

    function reportLinkLoss() {
      disconnectListeners.delete(bleId);
      onDisconnect();
    }

    throwIfBlocked();
    const link = await transport.connect(bleId, {
      timeoutMs,
      onDisconnect: reportLinkLoss,
    });
    throwIfBlocked();
    disconnectListeners.set(bleId, reportLinkLoss);
    return link;
  }

  function disconnect(bleId) {
    disconnectListeners.delete(bleId);
    return transport.disconnect(bleId);
  }

  /** Ends the phone's link to `bleId`, if there is one, and reports its loss. */
  function dropLink(bleId) {
    const reportLinkLoss = disconnectListeners.get(bleId);
    if (reportLinkLoss) {
      transport.disconnect(bleId);
      reportLinkLoss();
    }
  }

  function setState(changes) {
    const previousAdapterState = getAdapterState();
    Object.assign(state, changes);
    if (getAdapterState() !== previousAdapterState) {
      emitter.emit('adapterState', getAdapterState());
    }
    emitter.emit('changed');
    if (getAccessError()) {
      [...disconnectListeners.keys()].forEach(dropLink);
    }
  }

  const transportFunctions = {
    ...transport,
    getAdapterState: async () => getAdapterState(),
    subscribeToAdapterState: listener => emitter.on('adapterState', listener),
    scan,
    connect,
    disconnect,
  };
  const bleTransport = {};
  for (const [name, callTransport] of Object.entries(transportFunctions)) {
    bleTransport[name] = (...parameters) => {
      counts.transportCallCount += 1;
      return callTransport(...parameters);
    };
  }

  const createSettingsOpener = page => async () => {
    openedSettingsPages.push(page);
  };
  const permissions = {
    checkBluetooth: async () => state.permission === 'granted',
    async requestBluetooth() {
      if (state.permission !== 'granted') {
        counts.promptCount += 1;
      }
      if (state.permission === 'undetermined') {
        setState({ permission: 'granted' });
      }
      return state.permission === 'granted';
    },
    openSettings: createSettingsOpener('app'),
    openBluetoothSettings: createSettingsOpener('bluetooth'),
    openLocationSettings: createSettingsOpener('location'),
  };

  return {
    bleTransport,
    permissions,
    dropLink,
    setState,
    getUsage: () => ({
      ...counts,
      openedSettingsPages: [...openedSettingsPages],
    }),
  };
}
