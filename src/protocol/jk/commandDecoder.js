import { hasBytesAt } from './bytes';
import { getWriteValueField, REQUEST_REGISTERS } from './commands';
import { readField } from './fields';
import {
  COMMAND_HEADER,
  COMMAND_LENGTH,
  COMMAND_OFFSETS,
  hasValidChecksum,
} from './frame';
import { getSettingDefinitions } from './settingsTable';

const REQUEST_TYPES = {
  [REQUEST_REGISTERS.deviceInfo]: 'deviceInfoRequest',
  [REQUEST_REGISTERS.settings]: 'settingsRequest',
};

/**
 * Decodes a command as a BMS of `protocol` does, or returns null for malformed bytes.
 * `key` and `value` are null for a request, for a register outside the protocol's table,
 * and without a `protocol`.
 *
 * @returns {{type: 'deviceInfoRequest'|'settingsRequest'|'settingWrite', register: number, key: string|null, value: number|null}|null}
 */
export function decodeCommand(bytes, protocol) {
  const isValid =
    bytes.length === COMMAND_LENGTH &&
    hasBytesAt(bytes, 0, COMMAND_HEADER) &&
    hasValidChecksum(bytes);
  if (!isValid) {
    return null;
  }
  const register = bytes[COMMAND_OFFSETS.register];
  const type = REQUEST_TYPES[register] ?? 'settingWrite';
  const definitions = protocol ? getSettingDefinitions(protocol) : [];
  const definition = definitions.find(row => row.register === register);
  if (!definition) {
    return { type, register, key: null, value: null };
  }
  const valueBytes = bytes.subarray(COMMAND_OFFSETS.value);
  const value = readField(valueBytes, getWriteValueField(definition));
  return { type, register, key: definition.key, value };
}
