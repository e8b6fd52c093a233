import { getDemoReading } from '../../src/simulator/demoPack';
import { HOUR_MS } from '../../src/utils/timing';

export const START_TIME_MS = Date.UTC(2027, 0, 11, 12);

/** One reading an hour through a charge and discharge cycle, then a frozen pack with alarms. */
export const READINGS = [
  ...Array.from({ length: 12 }, (_, hour) =>
    getDemoReading(START_TIME_MS + hour * HOUR_MS),
  ),
  {
    ...getDemoReading(START_TIME_MS),
    tempsC: [-12.5, -0.1],
    alarms: ['cellOvervoltage', 'unknown31'],
  },
];
