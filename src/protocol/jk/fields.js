import { createDataView, isBitSet } from './bytes';

/**
 * The position and encoding of a value in a frame. Numbers are little-endian.
 *
 * @typedef {object} Field
 * @property {number} offset From the first header byte.
 * @property {'u8'|'i8'|'u16'|'i16'|'u32'|'i32'|'f32'|'bit'|'text'|'bitmap'} type
 *   A `bit` is 0 or 1, `text` is a string and a `bitmap` is the array of its set bits' indexes.
 * @property {number} [scale] value = raw / scale. The default is 1.
 * @property {number} [bit] The bit's index within the byte, for type `bit`.
 * @property {number} [size] In bytes, for types `text` and `bitmap`.
 */

const IS_LITTLE_ENDIAN = true;

function createNumberCodec(dataViewType, size, toRaw = Math.round) {
  const getterName = `get${dataViewType}`;
  const setterName = `set${dataViewType}`;
  return {
    read(frame, { offset, scale = 1 }, index) {
      const view = createDataView(frame);
      return view[getterName](offset + index * size, IS_LITTLE_ENDIAN) / scale;
    },
    write(frame, { offset, scale = 1 }, value, index) {
      const view = createDataView(frame);
      const raw = toRaw(value * scale);
      view[setterName](offset + index * size, raw, IS_LITTLE_ENDIAN);
    },
  };
}

const bitCodec = {
  read(frame, { offset, bit }) {
    return Number(isBitSet(frame[offset], bit));
  },
  write(frame, { offset, bit }, value) {
    frame[offset] = (frame[offset] & ~(1 << bit)) | (Number(value) << bit);
  },
};

const textCodec = {
  read(frame, { offset, size }) {
    const text = String.fromCharCode(...frame.subarray(offset, offset + size));
    return text.split('\0')[0];
  },
  write(frame, { offset, size }, text) {
    for (let index = 0; index < size; index += 1) {
      frame[offset + index] = index < text.length ? text.charCodeAt(index) : 0;
    }
  },
};

const bitmapCodec = {
  read(frame, { offset, size }) {
    const setBits = [];
    for (let bit = 0; bit < size * 8; bit += 1) {
      if (isBitSet(frame[offset + Math.floor(bit / 8)], bit % 8)) {
        setBits.push(bit);
      }
    }
    return setBits;
  },
  write(frame, { offset, size }, setBits) {
    frame.fill(0, offset, offset + size);
    for (const bit of setBits) {
      frame[offset + Math.floor(bit / 8)] |= 1 << bit % 8;
    }
  },
};

const CODECS = {
  u8: createNumberCodec('Uint8', 1),
  i8: createNumberCodec('Int8', 1),
  u16: createNumberCodec('Uint16', 2),
  i16: createNumberCodec('Int16', 2),
  u32: createNumberCodec('Uint32', 4),
  i32: createNumberCodec('Int32', 4),
  f32: createNumberCodec('Float32', 4, Math.fround),
  bit: bitCodec,
  text: textCodec,
  bitmap: bitmapCodec,
};

/**
 * @param {Uint8Array} frame
 * @param {Field} field
 * @param {number} [index] The slot, where `field` is the start of an array of numbers.
 */
export function readField(frame, field, index = 0) {
  return CODECS[field.type].read(frame, field, index);
}

/** The inverse of readField. Integers are rounded; the checksum is not updated. */
export function writeField(frame, field, value, index = 0) {
  CODECS[field.type].write(frame, field, value, index);
}
