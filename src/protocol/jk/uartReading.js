import { ALARM_KEYS } from './alarms';
import { isBitSet, listSetBits, readBigEndian } from './bytes';
import { computePowerW } from './cellInfoDecoder';
import {
  getTagSize,
  UART_ALARM_KEYS,
  UART_STATUS_BITS,
  UART_TAGS,
} from './uartTable';

const CELL_ENTRY_SIZE = 3;
const MAX_CELL_COUNT = 32;
const MAX_POSITIVE_TEMPERATURE_C = 100;
const CHARGING_BIT = 15;
const CURRENT_MAGNITUDE_MASK = 0x7fff;
const SIGN_BIT_PROTOCOL_VERSION = 1;

/** Walks by size, since a value can equal a tag number. Stops at an undocumented tag. */
function splitTaggedValues(payload) {
  const valuesByTag = new Map();
  let offset = 0;
  while (offset + 1 < payload.length) {
    const tag = payload[offset];
    const isCellList = tag === UART_TAGS.cellV;
    const size = isCellList ? payload[offset + 1] : getTagSize(tag);
    const valueOffset = offset + (isCellList ? 2 : 1);
    if (size === null || valueOffset + size > payload.length) {
      break;
    }
    offset = valueOffset + size;
    valuesByTag.set(tag, payload.subarray(valueOffset, offset));
  }
  return valuesByTag;
}

/** Each entry is a one-based cell number and the voltage in mV. */
function decodeCellVoltages(cellList) {
  const cellCount = Math.floor(cellList.length / CELL_ENTRY_SIZE);
  return Array.from({ length: cellCount }, (_, index) => {
    const offset = index * CELL_ENTRY_SIZE;
    const voltageBytes = cellList.subarray(
      offset + 1,
      offset + CELL_ENTRY_SIZE,
    );
    return readBigEndian(voltageBytes) / 1000;
  });
}

function decodeTemperature(raw) {
  return raw > MAX_POSITIVE_TEMPERATURE_C
    ? MAX_POSITIVE_TEMPERATURE_C - raw
    : raw;
}

function decodeCurrent(raw) {
  const magnitudeA = (raw & CURRENT_MAGNITUDE_MASK) / 100;
  // Unary minus would give -0 for an idle pack.
  return isBitSet(raw, CHARGING_BIT) ? magnitudeA : 0 - magnitudeA;
}

function decodeAlarms(alarmWord) {
  const keys = listSetBits(alarmWord).map(bit => UART_ALARM_KEYS[bit]);
  return ALARM_KEYS.filter(key => keys.includes(key));
}

/**
 * @param {Uint8Array} payload The tagged values of a response.
 * @returns {import('../../types/battery').Reading|null} Null without the cell and pack voltages.
 */
export function decodeUartReading(payload) {
  const valuesByTag = splitTaggedValues(payload);
  const readTag = (tag, convert = raw => raw) =>
    valuesByTag.has(tag) ? convert(readBigEndian(valuesByTag.get(tag))) : null;
  const readStatusBit = bit =>
    readTag(UART_TAGS.status, status => isBitSet(status, bit));

  const packV = readTag(UART_TAGS.packV, raw => raw / 100);
  if (packV === null || !valuesByTag.has(UART_TAGS.cellV)) {
    return null;
  }
  const cellV = decodeCellVoltages(valuesByTag.get(UART_TAGS.cellV));
  if (cellV.length > MAX_CELL_COUNT) {
    return null;
  }
  // Other protocol versions encode the current differently.
  const currentA =
    readTag(UART_TAGS.protocolVersion) === SIGN_BIT_PROTOCOL_VERSION
      ? readTag(UART_TAGS.currentA, decodeCurrent)
      : null;

  return {
    packV,
    currentA,
    powerW: computePowerW(packV, currentA),
    socPct: readTag(UART_TAGS.socPct),
    sohPct: null,
    remainingAh: null,
    capacityAh: readTag(UART_TAGS.capacityAh),
    cycles: readTag(UART_TAGS.cycles),
    runtimeS: null,
    cellV,
    cellR: null,
    balancing: null,
    wireWarnings: null,
    tempsC: [UART_TAGS.temperature1, UART_TAGS.temperature2]
      .map(tag => readTag(tag, decodeTemperature))
      .filter(temperatureC => temperatureC !== null),
    mosTempC: readTag(UART_TAGS.mosTempC, decodeTemperature),
    chargeFet: readStatusBit(UART_STATUS_BITS.chargeFet),
    dischargeFet: readStatusBit(UART_STATUS_BITS.dischargeFet),
    balanceOn: readStatusBit(UART_STATUS_BITS.balanceOn) === true,
    balanceA: null,
    alarms: readTag(UART_TAGS.alarmWord, decodeAlarms),
  };
}
