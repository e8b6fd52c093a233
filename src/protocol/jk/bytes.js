/** The sum of the bytes before `endIndex`, without truncation. */
export function sumBytes(bytes, endIndex) {
  let sum = 0;
  for (let index = 0; index < endIndex; index += 1) {
    sum += bytes[index];
  }
  return sum;
}

export function concatBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

export function hasBytesAt(bytes, offset, expectedBytes) {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

function findHeader(bytes, startOffset, header) {
  let offset = bytes.indexOf(header[0], startOffset);
  while (offset !== -1) {
    if (hasBytesAt(bytes, offset, header.slice(0, bytes.length - offset))) {
      return offset;
    }
    offset = bytes.indexOf(header[0], offset + 1);
  }
  return bytes.length;
}

/**
 * The first offset from `startOffset` at which one of `headers` begins, or `bytes.length`.
 * A header that the end of `bytes` truncates also counts: its remainder can still arrive.
 */
export function findNextHeader(bytes, startOffset, headers) {
  return Math.min(
    ...headers.map(header => findHeader(bytes, startOffset, header)),
  );
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** `bit` is 0 to 31; bit 0 is the least significant. */
export function isBitSet(word, bit) {
  return ((word >>> bit) & 1) === 1;
}

/** The indexes of the set bits of a 32-bit word, ascending. */
export function listSetBits(word) {
  const bits = [];
  for (let bit = 0; bit < 32; bit += 1) {
    if (isBitSet(word, bit)) {
      bits.push(bit);
    }
  }
  return bits;
}

/** `bytes` as one unsigned integer, most significant byte first. */
export function readBigEndian(bytes) {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}
