import { LINK_MODES, RECORD_INTERVALS_S } from '../protocol/logger/limits';

const CONFIG_KEY = 'config';
const DEFAULT_CONFIG = Object.freeze({
  linkMode: 'ble',
  intervalS: 60,
  targetId: 0,
});
const MAX_TEXT_LENGTH = 64;

const getTargetStorageKey = targetId => `target${targetId}`;
const isText = value =>
  typeof value === 'string' &&
  value.length > 0 &&
  value.length <= MAX_TEXT_LENGTH;

export function isValidConfig(config) {
  const target = config?.target;
  return (
    LINK_MODES.includes(config?.linkMode) &&
    RECORD_INTERVALS_S.includes(config.intervalS) &&
    isText(target?.deviceId) &&
    isText(target.name) &&
    (isText(target.serialNumber) || target.serialNumber === null) &&
    (isText(target.address) ||
      (target.address === null && config.linkMode === 'uart'))
  );
}

/** Stores the configuration, and every earlier target so that its records keep their BMS. */
export function createConfigStore(keyValueStorage) {
  const loadTarget = targetId =>
    keyValueStorage.get(getTargetStorageKey(targetId));
  let stored = keyValueStorage.get(CONFIG_KEY) ?? DEFAULT_CONFIG;
  let currentTarget = loadTarget(stored.targetId);

  return {
    loadTarget,
    getTargetId: () => stored.targetId,

    /** @returns {import('../types/logger').LoggerConfig} */
    getConfig: () => ({
      linkMode: stored.linkMode,
      intervalS: stored.intervalS,
      target: currentTarget,
    }),

    setConfig({
      linkMode,
      intervalS,
      target: { deviceId, name, address, serialNumber },
    }) {
      const isSameTarget =
        deviceId === currentTarget?.deviceId &&
        address === currentTarget.address;
      const targetId = stored.targetId + (isSameTarget ? 0 : 1);
      // The serial number that the BMS reported takes precedence over the phone's.
      const knownSerialNumber = isSameTarget
        ? currentTarget.serialNumber
        : null;
      const target = {
        deviceId,
        name,
        address,
        serialNumber: knownSerialNumber ?? serialNumber,
      };
      keyValueStorage.set(getTargetStorageKey(targetId), target);
      keyValueStorage.set(CONFIG_KEY, { linkMode, intervalS, targetId });
      stored = { linkMode, intervalS, targetId };
      currentTarget = target;
    },

    setSerialNumber(serialNumber) {
      if (serialNumber !== '' && serialNumber !== currentTarget.serialNumber) {
        currentTarget = { ...currentTarget, serialNumber };
        keyValueStorage.set(
          getTargetStorageKey(stored.targetId),
          currentTarget,
        );
      }
    },
  };
}
