import { isBitSet } from './bytes';
import { readEnabledSlots, sumVoltages } from './cellInfoDecoder';
import { BALANCER_ACTIONS, CELL_INFO_TABLES } from './cellInfoTable';
import { readField } from './fields';

const MIN_CELL_V = 0.5;
const MAX_CELL_V = 5;
const PACK_TOLERANCE_RATIO = 0.15;
const PACK_TOLERANCE_V = 1;
const MAX_SOC_PCT = 100;

/** The smallest step of a cell voltage. JK02 bytes read as JK04 floats are far below it. */
const CELL_RESOLUTION_V = 0.001;

/** 0 V is a broken sense wire. */
function isCellPlausible(voltage) {
  return voltage === 0 || (voltage >= MIN_CELL_V && voltage <= MAX_CELL_V);
}

function hasValidCellMask(frame, { fields, slotCount }) {
  const cellMask = readField(frame, fields.cellMask);
  return cellMask > 0 && cellMask < 2 ** slotCount;
}

function readAllSlots(frame, { fields, slotCount }) {
  return Array.from({ length: slotCount }, (_, slot) =>
    readField(frame, fields.cellV, slot),
  );
}

/** True also if the layout has no such field. */
function isFieldAtMost(frame, field, maximum) {
  return !field || readField(frame, field) <= maximum;
}

/** In the layout of `protocol`, each cell voltage is plausible and the pack voltage agrees. */
export function hasConsistentVoltages(frame, protocol) {
  const table = CELL_INFO_TABLES[protocol];
  if (!hasValidCellMask(frame, table)) {
    return false;
  }
  const { fields } = table;
  const cellV = readEnabledSlots(frame, table).map(slot =>
    readField(frame, fields.cellV, slot),
  );
  const sumV = sumVoltages(cellV);
  const packV = fields.packV ? readField(frame, fields.packV) : sumV;
  return (
    cellV.every(isCellPlausible) &&
    sumV >= MIN_CELL_V &&
    Math.abs(packV - sumV) <= sumV * PACK_TOLERANCE_RATIO + PACK_TOLERANCE_V
  );
}

/** A valid frame from a JK02_32S device that detects no cell. */
export function isFrameWithoutCells(frame) {
  const table = CELL_INFO_TABLES.JK02_32S;
  return (
    readField(frame, table.fields.cellMask) === 0 &&
    readField(frame, table.fields.layoutMarker) !== 0 &&
    readAllSlots(frame, table).every(voltage => voltage === 0)
  );
}

/** False for a corrupt frame that passed the checksum, and also for a real fault of the pack. */
export function isFramePlausible(frame, protocol) {
  const { fields } = CELL_INFO_TABLES[protocol];
  return (
    isFieldAtMost(frame, fields.socPct, MAX_SOC_PCT) &&
    (hasConsistentVoltages(frame, protocol) ||
      (protocol === 'JK02_32S' && isFrameWithoutCells(frame)))
  );
}

/**
 * The frame has the structure of `protocol`, whatever its voltages: the mask matches the occupied
 * slots, and the enumerated fields are in range. A dead cell or broken sense wires pass this test.
 */
export function hasLayoutStructure(frame, protocol) {
  const table = CELL_INFO_TABLES[protocol];
  const { fields, slotCount } = table;
  const cellMask = readField(frame, fields.cellMask);
  const isSlotValid = (voltage, slot) =>
    voltage === 0 || (isBitSet(cellMask, slot) && voltage >= CELL_RESOLUTION_V);
  const slotVoltages = readAllSlots(frame, table);
  // JK04 has so few fields that a JK02 frame of mostly zeros would pass the other tests.
  const hasEvidence = protocol !== 'JK04' || sumVoltages(slotVoltages) > 0;
  const maximums = {
    highestCellIndex: slotCount - 1,
    lowestCellIndex: slotCount - 1,
    balancerAction: BALANCER_ACTIONS.dischargingHighestCell,
    socPct: MAX_SOC_PCT,
    chargeFet: 1,
    dischargeFet: 1,
  };
  return (
    hasValidCellMask(frame, table) &&
    slotVoltages.every(isSlotValid) &&
    hasEvidence &&
    Object.entries(maximums).every(([key, maximum]) =>
      isFieldAtMost(frame, fields[key], maximum),
    )
  );
}
