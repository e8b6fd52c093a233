import { sum } from 'd3-array';

import { getDemoReading } from '../../src/simulator/demoPack';
import { createSimulatedBms } from '../../src/simulator/simulatedBms';
import { createFaultInjector } from './faultInjector';
import { BMS_PRESETS, OTHER_VENDOR_PERIPHERAL } from './presets';
import { createSimulatedPhone } from './simulatedPhone';

function applyOverride(reading, override) {
  const changes = typeof override === 'function' ? override(reading) : override;
  const packV = changes?.cellV ? sum(changes.cellV) : reading.packV;
  return { ...reading, packV, ...changes };
}

/**
 * Creates a phone's Bluetooth adapters and the devices around it, for the preview and tests.
 * A fault's last parameter, `bleId`, is optional: without it the fault applies to every device.
 *
 * @param {object} options
 * @param {import('../../src/types/platform').Clock} options.clock
 * @param {'granted'|'undetermined'|'denied'} [options.permission] A prompt grants `undetermined`.
 * @param {boolean} [options.hasPresets] Adds one BMS per protocol and another vendor's device.
 */
export function createSimulatedEnvironment({
  clock,
  permission = 'granted',
  hasPresets = true,
}) {
  const injectors = new Map();
  const readingOverrides = new Map();
  const peripherals = [];
  const peripheralsInRange = [];
  const phone = createSimulatedPhone({
    clock,
    peripherals: peripheralsInRange,
    permission,
  });

  function getInjector(bleId) {
    if (!injectors.has(bleId)) {
      throw new RangeError(`No simulated device has bleId ${bleId}`);
    }
    return injectors.get(bleId);
  }

  const selectBleIds = bleId => (bleId ? [bleId] : [...injectors.keys()]);

  function addPeripheral(device) {
    const injector = createFaultInjector(clock, device);
    injectors.set(device.advertisement.bleId, injector);
    peripherals.push(injector.peripheral);
    peripheralsInRange.push(injector.peripheral);
    return injector.peripheral;
  }

  function addBms({ getReading = getDemoReading, ...options }) {
    return addPeripheral(
      createSimulatedBms({
        ...options,
        clock,
        getReading: (timeMs, frameIndex) =>
          applyOverride(
            getReading(timeMs, frameIndex),
            readingOverrides.get(options.bleId),
          ),
      }),
    );
  }

  function setDeviceInRange(isInRange, bleId) {
    const { peripheral } = getInjector(bleId);
    const index = peripheralsInRange.indexOf(peripheral);
    if (isInRange && index === -1) {
      peripheralsInRange.push(peripheral);
    }
    if (!isInRange && index !== -1) {
      peripheralsInRange.splice(index, 1);
      phone.dropLink(bleId);
    }
  }

  /** Makes `bleId` optional in a function of a value and a `bleId`. */
  const createFault = applyToDevice => (value, bleId) =>
    selectBleIds(bleId).forEach(id => applyToDevice(value, id));

  const createStateFault = stateKey =>
    createFault((value, bleId) => {
      getInjector(bleId).state[stateKey] = value;
    });

  const faults = {
    setBluetoothOn: isBluetoothOn => phone.setState({ isBluetoothOn }),
    setLocationOn: isLocationOn => phone.setState({ isLocationOn }),
    setPermission: value => phone.setState({ permission: value }),
    setInRange: createFault(setDeviceInRange),
    dropLink: bleId =>
      selectBleIds(bleId).forEach(id => getInjector(id).dropLink()),
    stall: createStateFault('stall'),
    corruptFrames: createStateFault('corruptFrameCount'),
    loseNotifications: createStateFault('lostNotificationCount'),
    overrideReading: createFault((override, bleId) =>
      readingOverrides.set(bleId, override),
    ),
    failWrites: createFault((fault, bleId) => {
      getInjector(bleId).state.writeFault = fault && {
        skipCount: 0,
        count: 1,
        ...fault,
      };
    }),
  };

  if (hasPresets) {
    Object.values(BMS_PRESETS).forEach(addBms);
    addPeripheral(OTHER_VENDOR_PERIPHERAL);
  }

  return {
    bleTransport: phone.bleTransport,
    permissions: phone.permissions,
    peripherals,
    faults,
    addPeripheral,
    addBms,
    getUsage: phone.getUsage,
    getPeripheral: bleId => getInjector(bleId).peripheral,
    getCommands: bleId => [...getInjector(bleId).commands],
    getSettingWrites: bleId =>
      getInjector(bleId).commands.filter(({ type }) => type === 'settingWrite'),
  };
}
