/** Returns the `keptDevices` that may be the same BMS: an equal `bleId`, or an equal non-empty `serialNumber`. */
export function findKeptDevices(keptDevices, { bleId, serialNumber }) {
  return keptDevices.filter(
    device =>
      device.bleId === bleId ||
      (Boolean(serialNumber) && device.serialNumber === serialNumber),
  );
}
