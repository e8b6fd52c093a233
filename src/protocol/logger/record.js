import { decodeAlarmWord, encodeAlarmWord } from '../jk/alarms';
import { createDataView } from '../jk/bytes';

/** Byte offsets. Values are little-endian; temperatures (i16) and cells (u16) follow at `samples`. */
const OFFSETS = Object.freeze({
  byteCount: 0,
  flags: 1,
  sequence: 2,
  bootId: 6,
  targetId: 8,
  timestampS: 10,
  intervalS: 14,
  packMv: 16,
  currentMa: 20,
  socPct: 24,
  alarmWord: 25,
  temperatureCount: 29,
  samples: 30,
});

const FLAGS = Object.freeze({
  isUptime: 0x01,
  isTimeEstimated: 0x02,
  isFirstAfterLinkLoss: 0x04,
  hasProtection: 0x08,
  chargeFet: 0x10,
  dischargeFet: 0x20,
});

const NULL_U8 = 0xff;
const NULL_I32 = -0x80000000;

/** Rounds `value × scale` and saturates it, so that an out-of-range value cannot wrap. */
const toInteger = (value, scale, min, max) =>
  Math.min(max, Math.max(min, Math.round(value * scale)));

function encodeFlags(record) {
  const values = { ...record, hasProtection: record.alarms !== null };
  return Object.keys(FLAGS).reduce(
    (flags, name) => (values[name] ? flags | FLAGS[name] : flags),
    0,
  );
}

/** @param {import('../../types/logger').LoggerRecord} record */
export function encodeRecord(record) {
  const { currentA, socPct, tempsC, cellV, alarms } = record;
  const samples = [
    ...(tempsC ?? []).map(value => toInteger(value, 10, -0x8000, 0x7fff)),
    ...cellV.map(value => toInteger(value, 1000, 0, 0xffff)),
  ];
  const bytes = new Uint8Array(OFFSETS.samples + 2 * samples.length);
  const view = createDataView(bytes);
  const packMv = toInteger(record.packV, 1000, 0, 0xffffffff);
  const currentMa =
    currentA === null
      ? NULL_I32
      : toInteger(currentA, 1000, -0x7fffffff, 0x7fffffff);

  view.setUint8(OFFSETS.byteCount, bytes.length);
  view.setUint8(OFFSETS.flags, encodeFlags(record));
  view.setUint32(OFFSETS.sequence, record.sequence, true);
  view.setUint16(OFFSETS.bootId, record.bootId, true);
  view.setUint16(OFFSETS.targetId, record.targetId, true);
  view.setUint32(OFFSETS.timestampS, Math.floor(record.ts / 1000), true);
  view.setUint16(OFFSETS.intervalS, record.intervalS, true);
  view.setUint32(OFFSETS.packMv, packMv, true);
  view.setInt32(OFFSETS.currentMa, currentMa, true);
  view.setUint8(OFFSETS.socPct, socPct ?? NULL_U8);
  view.setUint32(OFFSETS.alarmWord, encodeAlarmWord(alarms ?? []), true);
  view.setUint8(OFFSETS.temperatureCount, tempsC?.length ?? NULL_U8);
  samples.forEach((sample, index) =>
    view.setUint16(OFFSETS.samples + 2 * index, sample, true),
  );
  return bytes;
}

/** Decodes the fields that locate and date a record, which is cheaper than `decodeRecord`. */
export function decodeRecordHeader(bytes) {
  const view = createDataView(bytes);
  return {
    sequence: view.getUint32(OFFSETS.sequence, true),
    bootId: view.getUint16(OFFSETS.bootId, true),
    targetId: view.getUint16(OFFSETS.targetId, true),
    ts: view.getUint32(OFFSETS.timestampS, true) * 1000,
    isUptime: (bytes[OFFSETS.flags] & FLAGS.isUptime) !== 0,
  };
}

/** @returns {import('../../types/logger').LoggerRecord} */
export function decodeRecord(bytes) {
  const view = createDataView(bytes);
  const hasFlag = flag => (bytes[OFFSETS.flags] & flag) !== 0;
  const hasProtection = hasFlag(FLAGS.hasProtection);
  const currentMa = view.getInt32(OFFSETS.currentMa, true);
  const socPct = bytes[OFFSETS.socPct];
  const temperatureCount = bytes[OFFSETS.temperatureCount];

  let offset = OFFSETS.samples;
  const tempsC = temperatureCount === NULL_U8 ? null : [];
  for (; tempsC !== null && tempsC.length < temperatureCount; offset += 2) {
    tempsC.push(view.getInt16(offset, true) / 10);
  }
  const cellV = [];
  for (; offset < bytes.length; offset += 2) {
    cellV.push(view.getUint16(offset, true) / 1000);
  }

  const { sequence, bootId, targetId, ts, isUptime } =
    decodeRecordHeader(bytes);
  return {
    sequence,
    bootId,
    targetId,
    ts,
    isUptime,
    isTimeEstimated: hasFlag(FLAGS.isTimeEstimated),
    isFirstAfterLinkLoss: hasFlag(FLAGS.isFirstAfterLinkLoss),
    intervalS: view.getUint16(OFFSETS.intervalS, true),
    packV: view.getUint32(OFFSETS.packMv, true) / 1000,
    currentA: currentMa === NULL_I32 ? null : currentMa / 1000,
    socPct: socPct === NULL_U8 ? null : socPct,
    tempsC,
    cellV,
    chargeFet: hasProtection ? hasFlag(FLAGS.chargeFet) : null,
    dischargeFet: hasProtection ? hasFlag(FLAGS.dischargeFet) : null,
    alarms: hasProtection
      ? decodeAlarmWord(view.getUint32(OFFSETS.alarmWord, true))
      : null,
  };
}

/** Returns the byte count of the record that starts at `offset`, or null if none can start there. */
export function getRecordLength(bytes, offset) {
  const byteCount = bytes[offset + OFFSETS.byteCount];
  const isValid =
    byteCount >= OFFSETS.samples &&
    byteCount % 2 === 0 &&
    offset + byteCount <= bytes.length;
  return isValid ? byteCount : null;
}

/** Decodes concatenated records. Throws a RangeError if `bytes` holds anything else. */
export function decodeRecords(bytes) {
  const records = [];
  for (let offset = 0; offset < bytes.length; ) {
    const byteCount = getRecordLength(bytes, offset);
    if (byteCount === null) {
      throw new RangeError(`No record starts at offset ${offset}`);
    }
    records.push(decodeRecord(bytes.subarray(offset, offset + byteCount)));
    offset += byteCount;
  }
  return records;
}

/** Returns a copy of an encoded record with the Unix time `ts` in place of its uptime. */
export function setRecordTime(bytes, ts, isTimeEstimated) {
  const result = bytes.slice();
  result[OFFSETS.flags] &= ~FLAGS.isUptime;
  result[OFFSETS.flags] |= isTimeEstimated ? FLAGS.isTimeEstimated : 0;
  createDataView(result).setUint32(
    OFFSETS.timestampS,
    Math.floor(ts / 1000),
    true,
  );
  return result;
}
