import { sumBytes } from './bytes';

export const FRAME_LENGTH = 300;
export const FRAME_HEADER = [0x55, 0xaa, 0xeb, 0x90];
export const FRAME_TYPES = { settings: 1, cellInfo: 2, deviceInfo: 3 };

/** Commands and acknowledgements share one format. */
export const COMMAND_LENGTH = 20;
export const COMMAND_HEADER = [0xaa, 0x55, 0x90, 0xeb];
export const COMMAND_OFFSETS = { register: 4, valueLength: 5, value: 6 };
export const ACKNOWLEDGEMENT_REGISTER = 0xc8;

/** The headers of everything that a BMS sends. */
export const MESSAGE_HEADERS = [FRAME_HEADER, COMMAND_HEADER];

/** `processed` does not prove that a value was stored; only a read-back does. */
export const ACKNOWLEDGEMENT_STATUSES = {
  invalidParameter: 0,
  processed: 1,
  unsupportedSetting: 2,
};

const FRAME_TYPE_OFFSET = 4;

function computeChecksum(frame) {
  return sumBytes(frame, frame.length - 1) & 0xff;
}

export function getFrameType(frame) {
  return frame[FRAME_TYPE_OFFSET];
}

/** A frame with its header and type, zeros elsewhere and no checksum yet. */
export function createFrame(type) {
  const frame = new Uint8Array(FRAME_LENGTH);
  frame.set(FRAME_HEADER);
  frame[FRAME_TYPE_OFFSET] = type;
  return frame;
}

/** Writes the checksum of a frame or a command in place, and returns `frame`. */
export function sealFrame(frame) {
  frame[frame.length - 1] = computeChecksum(frame);
  return frame;
}

/** Accepts a frame or a command. */
export function hasValidChecksum(frame) {
  return frame[frame.length - 1] === computeChecksum(frame);
}

export function createCommand(register, valueBytes = []) {
  const command = new Uint8Array(COMMAND_LENGTH);
  command.set(COMMAND_HEADER);
  command[COMMAND_OFFSETS.register] = register;
  command[COMMAND_OFFSETS.valueLength] = valueBytes.length;
  command.set(valueBytes, COMMAND_OFFSETS.value);
  return sealFrame(command);
}
