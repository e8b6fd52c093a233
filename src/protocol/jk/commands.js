import { writeField } from './fields';
import {
  ACKNOWLEDGEMENT_REGISTER,
  ACKNOWLEDGEMENT_STATUSES,
  createCommand,
} from './frame';
import { clampSettingValue, findSettingDefinition } from './settingsTable';

export const REQUEST_REGISTERS = { settings: 0x96, deviceInfo: 0x97 };

export function encodeDeviceInfoRequest() {
  return createCommand(REQUEST_REGISTERS.deviceInfo);
}

/** Also starts the stream of cell frames. */
export function encodeSettingsRequest() {
  return createCommand(REQUEST_REGISTERS.settings);
}

/** The Field of a setting's value within the value bytes of its write command. */
export function getWriteValueField({ type, scale }) {
  return { offset: 0, type: type === 'bit' ? 'u32' : type, scale };
}

/**
 * Rounds `value` to the setting's step and clamps it to its range.
 *
 * @throws {RangeError} If `key` has no register in `protocol`, or `value` is not a finite number.
 */
export function encodeSettingWrite(protocol, key, value) {
  const definition = findSettingDefinition(protocol, key);
  if (definition === null || definition.register === null) {
    throw new RangeError(`Setting "${key}" has no register in ${protocol}`);
  }
  if (!Number.isFinite(value)) {
    throw new RangeError(
      `Value of setting "${key}" must be a finite number, received ${value}`,
    );
  }
  const valueBytes = new Uint8Array(definition.length);
  writeField(
    valueBytes,
    getWriteValueField(definition),
    clampSettingValue(definition, value),
  );
  return createCommand(definition.register, valueBytes);
}

export function encodeAcknowledgement(
  status = ACKNOWLEDGEMENT_STATUSES.processed,
) {
  return createCommand(ACKNOWLEDGEMENT_REGISTER, [status]);
}
