/**
 * A `prepare` function of `openPreview`: stores three days of the first device's history, with a one-hour gap
 * and a spike of cell 7, and takes the device out of range so that no live point changes it.
 */
export async function prepareHistory(
  { environment, platformAdapters },
  { deviceService, historyService },
) {
  const INTERVAL_S = 120;
  const POINTS_PER_HOUR = 3600 / INTERVAL_S;
  const POINT_COUNT = 72 * POINTS_PER_HOUR;
  const endTs = platformAdapters.clock.now();

  const createPoint = age => {
    const phase = (age / (14 * POINTS_PER_HOUR)) * 2 * Math.PI + 1;
    const currentA =
      38 * Math.sin(phase) + 5 * Math.sin(age * 2.6) * Math.sin(age / 23);
    const cellV = Array.from({ length: 16 }, (_, index) => {
      const spikeV = index === 6 && age === 8 * POINTS_PER_HOUR ? 0.12 : 0;
      return (
        3.3 +
        0.05 * Math.cos(phase) +
        currentA / 900 +
        ((index * 7) % 16) / 700 +
        spikeV
      );
    });
    return {
      ts: endTs - age * INTERVAL_S * 1000,
      intervalS: INTERVAL_S,
      isFirstAfterLinkLoss: false,
      isTimeEstimated: false,
      packV: cellV.reduce((sum, voltage) => sum + voltage),
      currentA,
      socPct: Math.round(62 + 30 * Math.cos(phase)),
      tempsC: [22 + 4 * Math.sin(phase * 2), 20 + 3 * Math.sin(phase * 2)],
      cellV,
    };
  };

  environment.faults.setInRange(false);
  await historyService.importPoints(
    deviceService.getDevices()[0].id,
    'phone',
    Array.from({ length: POINT_COUNT }, (_, index) => POINT_COUNT - 1 - index)
      .filter(age => Math.floor(age / POINTS_PER_HOUR) !== 19)
      .map(createPoint),
  );
}
