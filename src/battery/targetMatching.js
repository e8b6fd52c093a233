/** The logger starts a new target whenever one of these two fields changes. */
export const getTargetKey = ({ deviceId, address }) => `${deviceId}/${address}`;

const hasSerialNumbers = (target, battery) =>
  Boolean(target.serialNumber && battery.serialNumber);

/** The logger reports the serial number that it reads, which reveals a wrongly chosen address. */
export const isOtherBms = (target, battery) =>
  hasSerialNumbers(target, battery) &&
  battery.serialNumber !== target.serialNumber;

/**
 * Returns the battery that a logger's `target` stands for, or null. In order: the user's
 * assignment, the Device that it was configured with, a Device with its serial number.
 *
 * @param {import('../types/logger').LoggerTarget} target
 * @param {import('../types/device').Device[]} batteries
 * @param {Object<string, string>} batteryIdsByTarget
 */
export function findTargetBattery(target, batteries, batteryIdsByTarget) {
  const assignedId = batteryIdsByTarget[getTargetKey(target)];
  const serialMatches = batteries.filter(
    battery =>
      hasSerialNumbers(target, battery) && !isOtherBms(target, battery),
  );

  return (
    batteries.find(({ id }) => id === assignedId) ??
    batteries.find(
      battery => battery.id === target.deviceId && !isOtherBms(target, battery),
    ) ??
    (serialMatches.length === 1 ? serialMatches[0] : null)
  );
}
