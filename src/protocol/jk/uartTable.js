/** The tags that a Reading uses. */
export const UART_TAGS = {
  cellV: 0x79,
  mosTempC: 0x80,
  temperature1: 0x81,
  temperature2: 0x82,
  packV: 0x83,
  currentA: 0x84,
  socPct: 0x85,
  cycles: 0x87,
  alarmWord: 0x8b,
  status: 0x8c,
  capacityAh: 0xaa,
  protocolVersion: 0xc0,
};

/** Rows of first tag, last tag and value size in bytes. The cell list carries its own size. */
const TAG_SIZE_ROWS = [
  [0x80, 0x84, 2],
  [0x85, 0x86, 1],
  [0x87, 0x87, 2],
  [0x89, 0x89, 4],
  [0x8a, 0x8c, 2],
  [0x8e, 0x9c, 2],
  [0x9d, 0x9d, 1],
  [0x9e, 0xa8, 2],
  [0xa9, 0xa9, 1],
  [0xaa, 0xaa, 4],
  [0xab, 0xac, 1],
  [0xad, 0xad, 2],
  [0xae, 0xaf, 1],
  [0xb0, 0xb0, 2],
  [0xb1, 0xb1, 1],
  [0xb2, 0xb2, 10],
  [0xb3, 0xb3, 1],
  [0xb4, 0xb4, 8],
  [0xb5, 0xb6, 4],
  [0xb7, 0xb7, 15],
  [0xb8, 0xb8, 1],
  [0xb9, 0xb9, 4],
  [0xba, 0xba, 24],
  [0xc0, 0xc0, 1],
];

/** Null for an undocumented tag. */
export function getTagSize(tag) {
  const row = TAG_SIZE_ROWS.find(
    ([firstTag, lastTag]) => tag >= firstTag && tag <= lastTag,
  );
  return row ? row[2] : null;
}

export const UART_STATUS_BITS = { chargeFet: 0, dischargeFet: 1, balanceOn: 2 };

/**
 * The Bluetooth alarm key of each UART alarm bit. Bit 0 is a low-SOC notice and no fault. A fault
 * without a Bluetooth equivalent (cell difference at bit 7, bits 12 to 15) is an unknown alarm.
 */
export const UART_ALARM_KEYS = [
  null,
  'mosfetOvertemperature',
  'packOvervoltage',
  'packUndervoltage',
  'batteryOvertemperature',
  'chargeOvercurrent',
  'dischargeOvercurrent',
  'unknown30',
  'batteryOvertemperature',
  'chargeUndertemperature',
  'cellOvervoltage',
  'cellUndervoltage',
  'unknown31',
  'unknown31',
  'unknown31',
  'unknown31',
];
