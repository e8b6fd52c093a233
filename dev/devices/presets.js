import { sum } from 'd3-array';

import { JK_SERVICE_UUID } from '../../src/protocol/jk/gatt';
import { getDemoReading } from '../../src/simulator/demoPack';
import { HOUR_MS } from '../../src/utils/timing';

export const BLE_IDS = {
  JK02_32S: 'C8:47:80:1A:32:01',
  JK02_24S: 'C8:47:8C:E4:24:02',
  JK04: '3C:A5:49:D2:04:03',
  otherVendor: 'AA:BB:CC:A1:23:04',
};

/**
 * Returns a `getReading` that rescales the demo pack to another size and chemistry.
 * `emptyV` and `fullV` are the cell voltages that replace the demo pack's 3.20 and 3.45 V.
 */
function createPackModel({ cellCount, capacityAh, emptyV, fullV, leadMs }) {
  return timeMs => {
    const reading = getDemoReading(timeMs + leadMs);
    const sizeRatio = capacityAh / reading.capacityAh;
    const cellV = reading.cellV
      .slice(0, cellCount)
      .map(voltage => emptyV + ((voltage - 3.2) / 0.25) * (fullV - emptyV));
    return {
      ...reading,
      cellV,
      packV: sum(cellV),
      capacityAh,
      currentA: reading.currentA * sizeRatio,
      remainingAh: reading.remainingAh * sizeRatio,
      // Alarms on these devices come from fault injection only.
      alarms: [],
      chargeFet: true,
    };
  };
}

/** The options of `createSimulatedBms` for one device per protocol. */
export const BMS_PRESETS = {
  JK02_32S: {
    bleId: BLE_IDS.JK02_32S,
    protocol: 'JK02_32S',
    name: 'JK_PB2A16S20P',
    serialNumber: '40729492166',
    rssi: -58,
    settings: {
      designCapacityAh: 280,
      maxChargeCurrentA: 140,
      maxDischargeCurrentA: 200,
    },
    getReading: createPackModel({
      cellCount: 16,
      capacityAh: 280,
      emptyV: 3.2,
      fullV: 3.45,
      leadMs: 0,
    }),
  },
  JK02_24S: {
    bleId: BLE_IDS.JK02_24S,
    protocol: 'JK02_24S',
    name: 'JK-B2A24S15P',
    serialNumber: '2032816012',
    rssi: -71,
    settings: {
      cellCount: 13,
      designCapacityAh: 60,
      maxChargeCurrentA: 30,
      cellOvervoltageProtectionV: 4.2,
      cellOvervoltageRecoveryV: 4.1,
      balanceStartV: 3.7,
      cellUndervoltageRecoveryV: 3.2,
      cellUndervoltageProtectionV: 3,
      powerOffV: 2.8,
    },
    getReading: createPackModel({
      cellCount: 13,
      capacityAh: 60,
      emptyV: 3.6,
      fullV: 4.15,
      leadMs: 7 * HOUR_MS,
    }),
  },
  JK04: {
    bleId: BLE_IDS.JK04,
    protocol: 'JK04',
    name: 'JK-B2A16S',
    serialNumber: '',
    rssi: -80,
    settings: { cellCount: 6, powerOffV: 2, balanceTriggerDeltaV: 0.01 },
    getReading: createPackModel({
      cellCount: 6,
      capacityAh: 40,
      emptyV: 2.15,
      fullV: 2.65,
      leadMs: 2 * HOUR_MS,
    }),
  },
};

/** Another vendor's BMS on the same service. It accepts a link and never answers. */
export const OTHER_VENDOR_PERIPHERAL = {
  advertisement: {
    bleId: BLE_IDS.otherVendor,
    name: 'ANT-BLE16ZMUB',
    rssi: -49,
    serviceUuids: [JK_SERVICE_UUID],
    manufacturerData: null,
  },
  connect: () => ({ subscribe() {}, write() {}, close() {} }),
};
