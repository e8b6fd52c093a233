import { decodeAlarmWord } from './alarms';
import { isBitSet, listSetBits } from './bytes';
import {
  ABSENT_SENSOR_C,
  BALANCER_ACTIONS,
  CELL_INFO_TABLES,
} from './cellInfoTable';
import { readField } from './fields';

/** The slots that the cell mask enables, ascending. */
export function readEnabledSlots(frame, { fields, slotCount }) {
  const cellMask = readField(frame, fields.cellMask);
  return listSetBits(cellMask).filter(slot => slot < slotCount);
}

export function sumVoltages(voltages) {
  return voltages.reduce((sum, voltage) => sum + voltage, 0);
}

export function computePowerW(packV, currentA) {
  // `|| 0` replaces the -0 that 0 V gives with a negative current.
  return currentA === null ? null : packV * currentA || 0;
}

function readProbeTemperatures(frame, probes) {
  return probes
    .filter(
      probe => !probe.presenceFlag || readField(frame, probe.presenceFlag),
    )
    .map(probe => readField(frame, probe))
    .filter(temperatureC => temperatureC !== ABSENT_SENSOR_C);
}

/** No protocol reports the balancing cell; it is inferred from the balancer's phase. */
function readBalancingSlot(frame, fields) {
  switch (readField(frame, fields.balancerAction)) {
    case BALANCER_ACTIONS.chargingLowestCell:
      return readField(frame, fields.lowestCellIndex);
    case BALANCER_ACTIONS.dischargingHighestCell:
      return readField(frame, fields.highestCellIndex);
    default:
      return null;
  }
}

/** @returns {import('../../types/battery').Reading} */
export function decodeCellInfo(frame, protocol) {
  const table = CELL_INFO_TABLES[protocol];
  const { fields, probes } = table;
  const readOptional = (field, convert = value => value) =>
    field ? convert(readField(frame, field)) : null;

  const slots = readEnabledSlots(frame, table);
  const cellV = slots.map(slot => readField(frame, fields.cellV, slot));
  const packV = readOptional(fields.packV) ?? sumVoltages(cellV);
  const currentA = readOptional(fields.currentA);
  const balancingSlot = readBalancingSlot(frame, fields);

  return {
    packV,
    currentA,
    powerW: computePowerW(packV, currentA),
    socPct: readOptional(fields.socPct),
    sohPct: readOptional(fields.sohPct),
    remainingAh: readOptional(fields.remainingAh),
    capacityAh: readOptional(fields.capacityAh),
    cycles: readOptional(fields.cycles),
    runtimeS: readOptional(fields.runtimeS),
    cellV,
    cellR: slots.map(slot => readField(frame, fields.cellR, slot)),
    balancing: slots.map(slot => slot === balancingSlot),
    wireWarnings: readOptional(fields.wireWarningMask, mask =>
      slots.map(slot => isBitSet(mask, slot)),
    ),
    tempsC: probes ? readProbeTemperatures(frame, probes) : null,
    mosTempC: readOptional(fields.mosTempC, temperatureC =>
      temperatureC === ABSENT_SENSOR_C ? null : temperatureC,
    ),
    chargeFet: readOptional(fields.chargeFet, Boolean),
    dischargeFet: readOptional(fields.dischargeFet, Boolean),
    balanceOn:
      readField(frame, fields.balancerAction) !== BALANCER_ACTIONS.idle,
    balanceA: readField(frame, fields.balanceA),
    alarms: readOptional(fields.alarmWord, decodeAlarmWord),
  };
}
