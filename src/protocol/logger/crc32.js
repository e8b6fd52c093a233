import { createDataView } from '../jk/bytes';

export const CRC_LENGTH = 4;
const POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Object.freeze(
  Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8; bit++) {
      remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    }
    return remainder;
  }),
);

/** CRC-32 as in IEEE 802.3. */
function computeCrc32(bytes) {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[index]) & 0xff];
  }
  return ~crc >>> 0;
}

/** Returns `bytes` followed by their little-endian CRC-32. */
export function appendCrc32(bytes) {
  const result = new Uint8Array(bytes.length + CRC_LENGTH);
  result.set(bytes);
  createDataView(result).setUint32(bytes.length, computeCrc32(bytes), true);
  return result;
}

/** Returns `bytes` without their trailing CRC-32, or null if it does not match. */
export function stripCrc32(bytes) {
  const length = bytes.length - CRC_LENGTH;
  if (length < 0) {
    return null;
  }
  const content = bytes.subarray(0, length);
  const storedCrc = createDataView(bytes).getUint32(length, true);
  return storedCrc === computeCrc32(content) ? content : null;
}
