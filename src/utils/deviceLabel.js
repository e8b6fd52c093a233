const SERIAL_SUFFIX_LENGTH = 4;

/** Returns the last characters of `serialNumber`, or null if it is empty or null. */
export function getSerialSuffix(serialNumber) {
  return serialNumber ? serialNumber.slice(-SERIAL_SUFFIX_LENGTH) : null;
}

const getBleIdSuffix = ({ bleId }) =>
  bleId.replace(/[:-]/g, '').slice(-SERIAL_SUFFIX_LENGTH);

/**
 * Returns the name of `device`. If another of `devices` has the same name, it appends
 * the end of the serial number, or the end of `bleId` where that is empty or shared too.
 */
export function getDeviceLabel(device, devices) {
  const collidingDevices = devices.filter(
    ({ id, name }) =>
      id !== device.id && name.toLowerCase() === device.name.toLowerCase(),
  );
  if (collidingDevices.length === 0) {
    return device.name;
  }
  const serialSuffix = getSerialSuffix(device.serialNumber);
  const isSerialSuffixUnique =
    serialSuffix !== null &&
    collidingDevices.every(
      ({ serialNumber }) => getSerialSuffix(serialNumber) !== serialSuffix,
    );
  const suffix = isSerialSuffixUnique ? serialSuffix : getBleIdSuffix(device);
  return `${device.name} (${suffix})`;
}
