export const BALANCER_ACTIONS = {
  idle: 0,
  chargingLowestCell: 1,
  dischargingHighestCell: 2,
};

/** The value of a temperature field whose sensor is not fitted. */
export const ABSENT_SENSOR_C = -200;

/**
 * @typedef {object} CellInfoTable
 * @property {number} slotCount The length of the `cellV` and `cellR` arrays. Bit n of `cellMask` enables slot n.
 * @property {Object<string, import('./fields').Field>} fields Only those that the protocol supplies.
 * @property {TemperatureProbe[]|null} probes
 */

/**
 * A temperature field. One with a `presenceFlag` is valid only while that bit is set.
 *
 * @typedef {import('./fields').Field & {presenceFlag?: import('./fields').Field}} TemperatureProbe
 */

const PROBE_FLAGS_OFFSET = 294;

function defineProbe(offset) {
  return { offset, type: 'i16', scale: 10 };
}

function defineFlaggedProbe(offset, bit) {
  return {
    ...defineProbe(offset),
    presenceFlag: { offset: PROBE_FLAGS_OFFSET, type: 'bit', bit },
  };
}

/** @type {Object<import('../../types/battery').Protocol, CellInfoTable>} */
export const CELL_INFO_TABLES = {
  JK02_24S: {
    slotCount: 24,
    fields: {
      cellV: { offset: 6, type: 'u16', scale: 1000 },
      cellMask: { offset: 54, type: 'u32' },
      highestCellIndex: { offset: 62, type: 'u8' },
      lowestCellIndex: { offset: 63, type: 'u8' },
      cellR: { offset: 64, type: 'u16' },
      wireWarningMask: { offset: 114, type: 'u32' },
      packV: { offset: 118, type: 'u32', scale: 1000 },
      currentA: { offset: 126, type: 'i32', scale: 1000 },
      mosTempC: { offset: 134, type: 'i16', scale: 10 },
      alarmWord: { offset: 136, type: 'u16' },
      balanceA: { offset: 138, type: 'i16', scale: 1000 },
      balancerAction: { offset: 140, type: 'u8' },
      socPct: { offset: 141, type: 'u8' },
      remainingAh: { offset: 142, type: 'u32', scale: 1000 },
      capacityAh: { offset: 146, type: 'u32', scale: 1000 },
      cycles: { offset: 150, type: 'u32' },
      runtimeS: { offset: 162, type: 'u32' },
      chargeFet: { offset: 166, type: 'u8' },
      dischargeFet: { offset: 167, type: 'u8' },
    },
    probes: [defineProbe(130), defineProbe(132)],
  },
  JK02_32S: {
    slotCount: 32,
    fields: {
      cellV: { offset: 6, type: 'u16', scale: 1000 },
      cellMask: { offset: 70, type: 'u32' },
      highestCellIndex: { offset: 78, type: 'u8' },
      lowestCellIndex: { offset: 79, type: 'u8' },
      cellR: { offset: 80, type: 'u16' },
      mosTempC: { offset: 144, type: 'i16', scale: 10 },
      wireWarningMask: { offset: 146, type: 'u32' },
      packV: { offset: 150, type: 'u32', scale: 1000 },
      currentA: { offset: 158, type: 'i32', scale: 1000 },
      alarmWord: { offset: 166, type: 'u32' },
      balanceA: { offset: 170, type: 'i16', scale: 1000 },
      balancerAction: { offset: 172, type: 'u8' },
      socPct: { offset: 173, type: 'u8' },
      remainingAh: { offset: 174, type: 'u32', scale: 1000 },
      capacityAh: { offset: 178, type: 'u32', scale: 1000 },
      cycles: { offset: 182, type: 'u32' },
      sohPct: { offset: 190, type: 'u8' },
      runtimeS: { offset: 194, type: 'u32' },
      chargeFet: { offset: 198, type: 'u8' },
      dischargeFet: { offset: 199, type: 'u8' },
      // Non-zero in this layout. It identifies a frame that has no cells.
      layoutMarker: { offset: 287, type: 'u8' },
    },
    probes: [
      defineProbe(162),
      defineProbe(164),
      defineFlaggedProbe(254, 3),
      defineFlaggedProbe(256, 4),
      defineFlaggedProbe(258, 5),
    ],
  },
  JK04: {
    slotCount: 24,
    fields: {
      cellV: { offset: 6, type: 'f32' },
      cellR: { offset: 102, type: 'f32', scale: 0.001 },
      cellMask: { offset: 214, type: 'u32' },
      highestCellIndex: { offset: 218, type: 'u8' },
      lowestCellIndex: { offset: 219, type: 'u8' },
      balancerAction: { offset: 220, type: 'u8' },
      balanceA: { offset: 222, type: 'f32' },
    },
    probes: null,
  },
};
