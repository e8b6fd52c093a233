const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

/** NimBLE compares UUIDs by size first, so a 16-bit UUID must be given as 4 digits. */
export function shortenUuid(uuid) {
  const isShort = uuid.startsWith('0000') && uuid.endsWith(BASE_UUID_SUFFIX);
  return isShort ? uuid.slice(4, 8) : uuid;
}
