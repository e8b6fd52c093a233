import { readField } from './fields';
import {
  getSettingDefinitions,
  SUPPORTED_REGISTERS_FIELD,
} from './settingsTable';

const FLOAT32_SIGNIFICANT_DIGITS = 7;

function readSetting(frame, definition) {
  const value = readField(frame, definition);
  // A stored 2.7 would otherwise read as 2.700000047683716.
  return definition.type === 'f32'
    ? Number(value.toPrecision(FLOAT32_SIGNIFICANT_DIGITS))
    : value;
}

/**
 * JK02_32S firmware lists its supported registers in the settings frame and its writable ones in
 * the device info. Without `deviceInfo` nothing is writable there.
 *
 * @param {import('../../types/battery').DeviceInfo|null} deviceInfo
 * @returns {{values: import('../../types/battery').SettingValues, writableKeys: string[]}}
 */
export function decodeSettings(frame, protocol, deviceInfo) {
  const hasBitmaps = protocol === 'JK02_32S';
  const supportedRegisters = readField(frame, SUPPORTED_REGISTERS_FIELD);
  const writableRegisters = deviceInfo?.writableRegisters ?? [];
  const isSupported = ({ register }) =>
    !hasBitmaps || supportedRegisters.includes(register);
  const isWritable = ({ register }) =>
    hasBitmaps ? writableRegisters.includes(register) : register !== null;

  const definitions = getSettingDefinitions(protocol)
    .filter(isSupported)
    .filter(definition => Number.isFinite(readField(frame, definition)));
  return {
    values: Object.fromEntries(
      definitions.map(definition => [
        definition.key,
        readSetting(frame, definition),
      ]),
    ),
    writableKeys: definitions.filter(isWritable).map(({ key }) => key),
  };
}
